// The photos that this device holds. Each is fetched when it is first shown, and then kept.
import { createStore } from 'zustand/vanilla';

import type { Session } from '../../auth/session';
import type { Stop } from '../../ports/device';
import type { PhotoFiles } from '../../ports/photos';
import { isRefusal, storageFailure } from '../errors';
import { Job } from '../sync/job';
import type { PhotoRef } from './names';

/** Undefined while it loads, and null when it can't be had for now. */
export type PhotoUri = string | null | undefined;

export class Album {
  /** By file name. */
  readonly uris = createStore<Record<string, PhotoUri>>(() => ({}));
  readonly files: PhotoFiles;
  private readonly shown = new Map<string, { places: number; loading: Job }>();

  constructor(private readonly session: Session) {
    this.files = session.ports.photoFilesOf(session.user.id);
  }

  /** Gets a photo's address into `uris`, and keeps trying for as long as it is on a screen. */
  show(ref: PhotoRef): Stop {
    const entry = this.shown.get(ref.file) ?? {
      places: 0,
      loading: new Job(this.session.ports.clock, () => this.load(ref)),
    };
    this.shown.set(ref.file, entry);
    if (entry.places++ === 0) entry.loading.request();
    return () => {
      if (--entry.places > 0) return;
      entry.loading.stop();
      this.shown.delete(ref.file);
    };
  }

  retry(): void {
    for (const { loading } of this.shown.values()) loading.request();
  }

  async keep(file: string, jpeg: ArrayBuffer): Promise<void> {
    await this.files.write(file, jpeg).catch(storageFailure);
    // The session ended meanwhile, and its wipe may have missed this file.
    if (this.session.shelves.all.isClosed()) return this.files.remove([file]);
    this.uris.setState({ [file]: await this.files.uri(file) });
  }

  async remove(isUnwanted: (file: string) => boolean): Promise<void> {
    // Another tab may have removed a file whose address this one still holds.
    const held = new Set([...(await this.files.names()), ...Object.keys(this.uris.getState())]);
    const unwanted = [...held].filter(isUnwanted);
    if (unwanted.length === 0) return;
    const uris = { ...this.uris.getState() };
    for (const file of unwanted) delete uris[file];
    this.uris.setState(uris, true);
    await this.files.remove(unwanted);
  }

  stop(): void {
    for (const { loading } of this.shown.values()) loading.stop();
  }

  private async load({ file, path, orFile }: PhotoRef): Promise<void> {
    if (this.uris.getState()[file]) return;
    try {
      const uri = (await this.files.uri(file)) ?? (orFile ? await this.files.uri(orFile) : null);
      if (uri || !path) this.uris.setState({ [file]: uri });
      else await this.keep(file, await this.session.backend.downloadPhoto(path));
    } catch (error) {
      this.uris.setState({ [file]: null });
      if (!isRefusal(error)) throw error;
    }
  }
}
