// A session's photos: those it holds, those it is sending, and those in drafts. Files that nothing
// refers to any more are removed at each start, and whenever a pull takes something away.
import { LIMITS } from '@porchnote/core/limits';
import { DAY_MS } from '@porchnote/core/time';
import { createStore } from 'zustand/vanilla';

import type { Ending, Extension } from '../../auth/extension';
import type { Session } from '../../auth/session';
import { t } from '../../i18n';
import type { Stop } from '../../ports/device';
import type { Original } from '../../ports/photos';
import { SavedMap } from '../../store/savedMap';
import { ReadableError } from '../errors';
import type { RowChange } from '../sync/context';
import { Job } from '../sync/job';
import type { JobLink } from '../views/job';
import { Album } from './album';
import { fullRef, kindOf, ownFile, portraitRef, type PickedPhoto } from './names';
import { PhotoQueue } from './queue';

/** The note draft that the picker was opened for, and the item page that shows it. */
export interface PickerTarget {
  draftKey: string;
  link: JobLink;
}

const PICKER_TARGET_KEY = 'photoPickerTarget';

function freesAFile({ table, before, after }: RowChange): boolean {
  if (table === 'memberships') return !!before?.photoUrl && before.photoUrl !== after?.photoUrl;
  return table === 'attachments' && !after;
}

export class SessionPhotos implements Extension {
  readonly album: Album;
  readonly queue: PhotoQueue;
  readonly drafts: SavedMap<PickedPhoto[]>;
  /** How many picked photos are still being resized. */
  readonly preparing = createStore(() => 0);

  private readonly tidying: Job;
  private readonly subscriptions: Stop[];
  private following: Stop[] = [];

  constructor(private readonly session: Session) {
    const shelf = session.shelves.all.within('photos/v1');
    this.album = new Album(session);
    this.queue = new PhotoQueue(session, this.album, shelf.within('queue'));
    this.drafts = new SavedMap(shelf.within('drafts'));
    const loaded = Promise.all([this.queue.loaded, this.drafts.load()]);
    this.tidying = new Job(session.ports.clock, () => loaded.then(() => this.tidy()));
    this.subscriptions = [
      this.queue.saved.followOtherTabs(),
      this.drafts.followOtherTabs(),
      session.store.subscribe(() => this.followHouseholds()),
      session.pulled.listen(({ changes, fresh }) => {
        if (fresh || changes.some(freesAFile)) this.tidying.request();
      }),
    ];
    this.followHouseholds();
  }

  /** Resizes a picked picture and stores it on the device. */
  async prepare(original: Original): Promise<PickedPhoto> {
    const { photoPicker, clock, newId } = this.session.ports;
    const jpeg = await photoPicker.toJpeg(original).catch((cause) => {
      throw new ReadableError(t.photos.notAPicture, { cause });
    });
    const id = newId();
    const file = ownFile(id, clock.now());
    await this.album.keep(file, jpeg);
    return { id, file, uri: this.album.uris.getState()[file] ?? undefined };
  }

  /** Persists at most `LIMITS.photos` of `photos`. An empty list removes the draft. */
  saveDraft(draftKey: string, photos: readonly PickedPhoto[]): Promise<void> {
    const stored = photos.slice(0, LIMITS.photos).map(({ id, file }) => ({ id, file }));
    return this.drafts.set(draftKey, stored.length > 0 ? stored : undefined);
  }

  /** Call before opening the picker. `target` is undefined for a form that has no saved draft. */
  savePickerTarget(target: PickerTarget | undefined): Promise<void> {
    return this.session.settings.set(PICKER_TARGET_KEY, target);
  }

  /** Adds the picker's pending result to its target draft. Returns null if there is none. */
  async recoverPendingPhotos(): Promise<JobLink | null> {
    const originals = await this.session.ports.photoPicker.takePendingResult();
    const target = this.session.settings.get(PICKER_TARGET_KEY) as PickerTarget | undefined;
    if (!target || originals.length === 0) return null;
    await this.drafts.load();
    for (const original of originals) {
      const photo = await this.prepare(original);
      await this.saveDraft(target.draftKey, [...(this.drafts.get(target.draftKey) ?? []), photo]);
    }
    return target.link;
  }

  /** Needs a connection, like the rest of a profile. */
  async setPortrait(photo: PickedPhoto | null): Promise<void> {
    const jpeg = photo && (await this.album.files.read(photo.file));
    if (photo && !jpeg) throw new ReadableError(t.photos.lost);
    const user = await this.session.backend.setProfilePhoto(jpeg);
    this.session.setUser(user);
    for (const replica of this.session.replicas) replica.request('pull');
  }

  unsentCount(): number {
    return this.queue
      .all()
      .filter(({ stage, withdrawn, orphanedAt }) => stage !== 'sent' && !withdrawn && !orphanedAt)
      .length;
  }

  flush(): Promise<void> {
    this.album.retry();
    return this.queue.job.run();
  }

  stop(): void {
    for (const unsubscribe of [...this.subscriptions, ...this.following]) unsubscribe();
    for (const part of [this.album, this.queue.job, this.tidying]) part.stop();
  }

  wipe(ending: Ending): Promise<void> {
    return this.album.remove((file) => ending === 'signedOut' || kindOf(file).kind !== 'own');
  }

  private followHouseholds(): void {
    for (const unsubscribe of this.following) unsubscribe();
    this.following = this.session.replicas.map((replica) =>
      replica.store.subscribe((now, before) => {
        this.queue.follow(replica);
        const answered = now.pendingCount < before.pendingCount;
        if (answered || now.lateLoaded !== before.lateLoaded) this.queue.job.request();
      }),
    );
    this.tidying.request();
  }

  private async tidy(): Promise<void> {
    await Promise.all(this.session.replicas.map(({ loaded }) => loaded));
    let used: Set<string> | undefined;
    await this.album.remove((file) => {
      const found = kindOf(file);
      if (found.kind === 'own') {
        // An open editor, in this tab or another, may hold a photo that nothing else knows of.
        if (this.session.ports.clock.now() - found.pickedAt < DAY_MS) return false;
      } else if (found.kind === 'attachment') {
        const replica = this.session.replica(found.householdId);
        if (!replica?.store.getState().lateLoaded) return !replica;
      }
      used ??= this.filesInUse();
      return !used.has(found.kind === 'attachment' ? found.fullFile : file);
    });
  }

  private filesInUse(): Set<string> {
    const { replicas, user } = this.session;
    const people = [user, ...replicas.flatMap(({ rows }) => rows.all('memberships'))];
    const photos = [
      ...this.queue.all(),
      ...Object.values(this.drafts.store.getState()).flat(),
      ...people.flatMap(({ photoUrl }) => (photoUrl ? [portraitRef(photoUrl)] : [])),
      ...replicas.flatMap(({ rows }) => rows.all('attachments').map(fullRef)),
    ];
    return new Set(photos.map(({ file }) => file));
  }
}

export const startPhotos = (session: Session): SessionPhotos => new SessionPhotos(session);
