// Picking, sending and showing photos.
import { LIMITS } from '@porchnote/core/limits';
import { useCallback, useEffect, useMemo } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { Session } from '../auth/session';
import { t } from '../i18n';
import type { PhotoUri } from '../lib/photos/album';
import type { PhotoRef, PickedPhoto } from '../lib/photos/names';
import { startPhotos, type PickerTarget, type SessionPhotos } from '../lib/photos/photos';
import { photosAt, type PhotoPlace, type PlacedPhoto } from '../lib/photos/places';
import type { Original, PhotoPicker } from '../ports/photos';
import { choose, confirm, showToast } from '../ui';
import { useRowsShallow } from './useRows';
import { showFailure } from './useSend';
import { required, useClient, useReplica, useSession } from './useSession';

export type { PickedPhoto };

const NO_PHOTOS: PickedPhoto[] = [];

export function useSessionPhotos(): SessionPhotos {
  return useSession().extension(startPhotos);
}

async function explainDenial(): Promise<void> {
  const wanted = await confirm({
    title: t.photos.deniedTitle,
    message: t.photos.deniedMessage,
    confirmLabel: t.common.openSettings,
    cancelLabel: t.photos.notNow,
  });
  if (wanted) await Linking.openSettings().catch(showFailure);
}

async function askForPictures(picker: PhotoPicker, most: number): Promise<Original[]> {
  const options = [
    { key: 'camera', label: t.photos.camera, icon: 'camera-outline' },
    { key: 'library', label: t.photos.library, icon: 'image-multiple-outline' },
  ] as const;
  const source = picker.hasCamera() ? await choose({ title: t.photos.add, options }) : 'library';
  if (!source) return [];
  const picked = await picker.pick(source, most).catch(() => {
    showToast({ text: source === 'camera' ? t.photos.noCamera : t.photos.notAPicture });
    return [];
  });
  if (picked === 'denied') return explainDenial().then(() => []);
  if (picked.length > most) showToast({ text: t.photos.roomFor(most) });
  return picked.slice(0, most);
}

async function pickPhotos(
  session: Session,
  most: number,
  target?: PickerTarget,
): Promise<PickedPhoto[]> {
  if (most < 1) {
    showToast({ text: t.photos.full(LIMITS.photos) });
    return [];
  }
  const photos = session.extension(startPhotos);
  // Not awaited: a browser opens its file dialog only during the user's gesture.
  photos.savePickerTarget(target).catch(showFailure);
  const originals = await askForPictures(session.ports.photoPicker, most);
  const picked: PickedPhoto[] = [];
  photos.preparing.setState((count) => count + originals.length);
  // One at a time: each takes some 50 MB of memory while it is resized.
  for (const original of originals) {
    await photos.prepare(original).then((photo) => picked.push(photo), showFailure);
  }
  photos.preparing.setState((count) => count - originals.length);
  return picked;
}

/** Asks for up to `most` photos. It explains whatever goes wrong, and gives those that worked. */
export function usePickPhotos(): (most: number, target?: PickerTarget) => Promise<PickedPhoto[]> {
  const client = useClient();
  return useCallback(
    (most, target) => pickPhotos(required(client.session, 'a session'), most, target),
    [client],
  );
}

/** Call it after `send`. Resolves once the photos are queued on disk. */
export function useQueuePhotos(): (
  photos: readonly PickedPhoto[],
  place: PhotoPlace,
) => Promise<void> {
  const { queue } = useSessionPhotos();
  const replica = useReplica();
  return useCallback((photos, place) => queue.add(replica, photos, place), [queue, replica]);
}

type PhotosUpdate = readonly PickedPhoto[] | ((held: PickedPhoto[]) => readonly PickedPhoto[]);

/** Photos on something that is still being written, kept through restarts. */
export function useDraftPhotos(key: string): [PickedPhoto[], (update: PhotosUpdate) => void] {
  const sessionPhotos = useSessionPhotos();
  const { drafts } = sessionPhotos;
  const write = useCallback(
    (update: PhotosUpdate) => {
      const photos = typeof update === 'function' ? update(drafts.get(key) ?? []) : update;
      sessionPhotos.saveDraft(key, photos).catch(showFailure);
    },
    [sessionPhotos, drafts, key],
  );
  return [useStore(drafts.store, (all) => all[key] ?? NO_PHOTOS), write];
}

/** Rejects when the server can't be reached. */
export function useSetProfilePhoto(): (photo: PickedPhoto | null) => Promise<void> {
  const client = useClient();
  return useCallback(
    (photo) => required(client.session, 'a session').extension(startPhotos).setPortrait(photo),
    [client],
  );
}

/** The stored photos of a note or an item, then those that are still to be sent. */
export function usePlacedPhotos(itemId: string, noteId: string | null): PlacedPhoto[] {
  const queue = useStore(useSessionPhotos().queue.saved.store);
  return useRowsShallow(
    useCallback((rows) => photosAt(rows, queue, { itemId, noteId }), [queue, itemId, noteId]),
  );
}

export function usePhotoCount(itemId: string, noteId: string | null): number {
  return usePlacedPhotos(itemId, noteId).length;
}

/** Fetches what the device lacks. Keep the list's identity between renders. */
export function usePhotoUris(refs: readonly (PhotoRef | null)[]): PhotoUri[] {
  const { album } = useSessionPhotos();
  useEffect(() => {
    const stops = refs.map((ref) => ref && album.show(ref));
    return () => stops.forEach((stop) => stop?.());
  }, [album, refs]);
  return useStore(
    album.uris,
    useShallow((uris) => refs.map((ref) => ref && uris[ref.file])),
  );
}

/** Also takes a PickedPhoto. Keep the argument's identity between renders. */
export function usePhotoUri(photo: PhotoRef | null): PhotoUri {
  return usePhotoUris(useMemo(() => [photo], [photo]))[0];
}
