import { useMemo, type ReactElement } from 'react';

import { usePlacedPhotos } from '../../hooks/usePhotos';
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
  const coming = Math.max(0, expected - all.length);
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
