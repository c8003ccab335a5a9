// Photos on their way to the server. They have a queue of their own, so that a slow upload never
// holds up a note or a tick. A photo leaves it once its row has come back through a pull.
import { derivedId } from '@porchnote/core/ids';
import type { Attachment } from '@porchnote/core/model';
import { partsOf } from '@porchnote/core/schedule';
import { createStore } from 'zustand/vanilla';

import type { Session } from '../../auth/session';
import { t } from '../../i18n';
import { SavedMap } from '../../store/savedMap';
import type { Shelf } from '../../store/shelf';
import { errorMessage, ignore, isRefusal } from '../errors';
import { Job } from '../sync/job';
import type { Replica } from '../sync/replica';
import type { Album } from './album';
import { fullRef, type PickedPhoto } from './names';
import { holderState, inOrder, laterParts, type PhotoPlace, type QueuedPhoto } from './places';

/** Far longer than any Undo is on offer. */
const UNDO_MS = 10 * 60_000;

export class PhotoQueue {
  readonly saved: SavedMap<QueuedPhoto>;
  readonly progress = createStore<{ id: string; fraction: number } | null>(() => null);
  readonly loaded: Promise<void>;
  readonly job: Job;

  constructor(
    private readonly session: Session,
    private readonly album: Album,
    private readonly shelf: Shelf,
  ) {
    this.saved = new SavedMap(shelf);
    this.loaded = this.saved.load();
    this.job = new Job(session.ports.clock, async () => {
      await this.loaded;
      if (this.all().length > 0) await shelf.exclusive(() => this.drain());
    });
  }

  all(): QueuedPhoto[] {
    return inOrder(this.saved.store.getState());
  }

  /** Resolves once they are on disk. Adding a photo twice has the effect of once. */
  async add(replica: Replica, photos: readonly PickedPhoto[], place: PhotoPlace): Promise<void> {
    await this.loaded;
    const { itemId, noteId } = place;
    const item = replica.rows.get('items', itemId);
    const partIds = item ? partsOf(replica.rows, item).map(({ id }) => id) : [itemId];
    const shared = { householdId: replica.id, itemId, noteId, partIds, stage: 'waiting' as const };
    const next = (this.all().pop()?.position ?? 0) + 1;
    await Promise.all(
      photos.map(({ id, file }, index) =>
        this.saved.set(id, this.saved.get(id) ?? { ...shared, id, file, position: next + index }),
      ),
    );
    this.job.request();
  }

  async withdraw(id: string): Promise<void> {
    await this.change(id, { withdrawn: true, refusal: undefined });
    this.job.request();
  }

  async retry(id: string): Promise<void> {
    await this.change(id, { refusal: undefined });
    this.job.request();
  }

  /** Call it on every change of a household: a deletion shows in its rows only for a moment. */
  follow({ id: householdId, rows }: Replica): void {
    for (const photo of this.all().filter((each) => each.householdId === householdId)) {
      const holder = holderState(rows, photo);
      if (holder === 'deleted' && !photo.orphanedAt) {
        this.change(photo.id, { orphanedAt: this.session.ports.clock.now() }).catch(ignore);
      } else if (holder === 'there' && photo.orphanedAt) {
        this.change(photo.id, { orphanedAt: undefined }).catch(ignore);
        this.job.request();
      }
    }
  }

  /** One photo's trouble doesn't stop those behind it, unless the server is out of reach. */
  private async drain(): Promise<void> {
    const failures: unknown[] = [];
    for (const { id } of this.all()) {
      await this.advance(id).catch((error) => failures.push(error));
      if (failures.length > 0 && this.session.reachability.store.getState() === 'offline') break;
    }
    if (failures.length > 0) throw failures[0];
  }

  private async advance(id: string): Promise<void> {
    const replica = this.session.replica(this.saved.get(id)?.householdId ?? '');
    await replica?.loaded;
    const photo = this.saved.get(id);
    if (!photo || this.shelf.isClosed()) return;
    if (!replica)
      return photo.withdrawn || photo.orphanedAt
        ? this.drop(photo)
        : this.refuse(photo, t.sync.notAMember);
    const { lateLoaded, pendingIds } = replica.store.getState();
    if (!lateLoaded) return;
    if (photo.withdrawn || photo.stage === 'sent') return this.settle(replica, id);
    if (photo.orphanedAt) return this.expire(replica, photo, photo.orphanedAt);
    if (photo.refusal || pendingIds.has(photo.noteId ?? photo.itemId)) return;
    if (replica.rows.get('attachments', id) || (await this.upload(replica, photo))) {
      await this.settle(replica, id);
    }
  }

  /** Says whether the server took it. */
  private async upload(replica: Replica, photo: QueuedPhoto): Promise<boolean> {
    const { id, itemId, noteId } = photo;
    const { backend, reachability } = this.session;
    const jpeg = await this.album.files.read(photo.file);
    // Another tab may be ahead of this one, with the note or with the photo itself.
    if (!jpeg || holderState(replica.rows, photo) === 'missing') await replica.sync();
    if (!jpeg) {
      if (replica.rows.get('attachments', id) || !this.saved.get(id)) return true;
      this.session.notices.emit({ text: t.photos.lost });
      await this.withdraw(id);
      return false;
    }
    await this.change(id, { stage: 'tried' });
    const asSent = this.saved.get(id);
    let ended = false;
    // Reports are throttled, so the last one may come after a failure.
    const onProgress = (fraction: number): void => {
      if (!ended) this.progress.setState({ id, fraction }, true);
    };
    try {
      await reachability.watch(backend.uploadPhoto({ id, itemId, noteId, jpeg, onProgress }));
      await this.change(id, { stage: 'sent' });
      return true;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // If the person deleted its note meanwhile, that was the cause, and it is no news to them.
      if (this.saved.get(id) === asSent && !asSent?.orphanedAt) {
        await this.refuse(photo, error.status === 413 ? t.photos.tooLarge : errorMessage(error));
      }
      return false;
    } finally {
      ended = true;
      this.progress.setState(null, true);
    }
  }

  private async settle(replica: Replica, id: string): Promise<void> {
    if (this.saved.get(id)?.stage !== 'waiting') await replica.sync();
    const photo = this.saved.get(id);
    if (!photo || this.shelf.isClosed()) return;
    const row = replica.rows.get('attachments', id);
    if (photo.withdrawn) await this.takeBack(replica, photo, row);
    else if (row) {
      const jpeg = await this.album.files.read(photo.file);
      if (jpeg) await this.album.keep(fullRef(row).file, jpeg).catch(ignore);
      await this.passOn(replica, photo, row);
    }
    await this.drop(photo);
  }

  private async takeBack(replica: Replica, photo: QueuedPhoto, row?: Attachment): Promise<void> {
    const note = photo.noteId ? replica.rows.get('notes', photo.noteId) : undefined;
    const wasAllOfIt = note?.photoCount === 1 && !note.body.trim() && !note.logKind;
    // These fail only when the item is no longer the person's to change.
    if (note && (wasAllOfIt || !row)) {
      const op = wasAllOfIt ? 'delete' : 'withdrawPhoto';
      await replica.send([{ table: 'notes', op, payload: { id: note.id } }]).catch(ignore);
    } else if (row) {
      const payload = { id: row.id };
      await replica.send([{ table: 'attachments', op: 'delete', payload }]).catch(ignore);
    }
  }

  private async passOn(replica: Replica, photo: QueuedPhoto, row: Attachment): Promise<void> {
    for (const { id: itemId } of laterParts(replica.rows, photo)) {
      const held = replica.rows.find('attachments', 'itemId', itemId);
      if (held.some(({ storagePath }) => storagePath === row.storagePath)) continue;
      const copy = { id: derivedId('photo', itemId, photo.id), file: photo.file };
      await this.add(replica, [copy], { itemId, noteId: null });
    }
  }

  private async expire(replica: Replica, photo: QueuedPhoto, since: number): Promise<void> {
    if (this.session.ports.clock.now() - since < UNDO_MS) return;
    // An Undo may still be in the outbox.
    await replica.sync();
    if (holderState(replica.rows, photo) !== 'there') await this.drop(photo);
  }

  private async refuse(photo: QueuedPhoto, refusal: string): Promise<void> {
    if (photo.refusal) return;
    await this.change(photo.id, { refusal, stage: 'waiting' });
    this.session.notices.emit({ text: t.photos.refused(refusal) });
  }

  private async drop({ id, file }: QueuedPhoto): Promise<void> {
    if (this.shelf.isClosed()) return;
    await this.saved.set(id, undefined);
    if (this.all().every((other) => other.file !== file)) {
      await this.album.remove((each) => each === file);
    }
  }

  private async change(id: string, change: Partial<QueuedPhoto>): Promise<void> {
    const photo = this.saved.get(id);
    if (photo) await this.saved.set(id, { ...photo, ...change });
  }
}
