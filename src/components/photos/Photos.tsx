import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { usePlacedPhotos, useSessionPhotos } from '../../hooks/usePhotos';
import type { PhotoPlace } from '../../lib/photos/places';
import { PhotoStrip } from './PhotoStrip';
import { placedSlide } from './slides';
import { ComingPhoto } from './Thumbnail';
import { useWithdraw } from './useQueued';

interface PhotosProps extends PhotoPlace {
  /** A note's `photoCount`. Places are held for the photos that haven't arrived. */
  expected?: number;
  /** Gets a stored photo's id. One that is still queued is removed here, after a question. */
  onRemove?: (id: string) => void;
  hiddenIds?: readonly string[];
}

/** The photos of a note, or with `noteId` null the item's own. */
export function Photos({
  itemId,
  noteId,
  expected = 0,
  onRemove,
  hiddenIds,
}: PhotosProps): ReactElement | null {
  const photos = usePlacedPhotos(itemId, noteId);
  const all = useMemo(() => photos.map(placedSlide), [photos]);
  const withdraw = useWithdraw();
  const slides = all.filter(({ id }) => !hiddenIds?.includes(id));
  // The note counts a photo that was taken back until the server has been asked about it.
  const withdrawn = useStore(
    useSessionPhotos().queue.saved.store,
    (queue) =>
      Object.values(queue).filter((each) => each.withdrawn && each.noteId === noteId).length,
  );
  const coming = Math.max(0, expected - all.length - withdrawn);
  if (slides.length + coming === 0) return null;
  return (
    <PhotoStrip
      slides={slides}
      testID="photo"
      onRemove={onRemove && (({ id, queued }) => (queued ? void withdraw(id) : onRemove(id)))}
    >
      {Array.from({ length: coming }, (_, index) => (
        <ComingPhoto key={index} reason="onItsWay" />
      ))}
    </PhotoStrip>
  );
}
