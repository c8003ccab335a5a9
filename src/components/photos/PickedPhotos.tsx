import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSessionPhotos, type PickedPhoto } from '../../hooks/usePhotos';
import { PhotoStrip } from './PhotoStrip';
import { pickedSlide } from './slides';
import { ComingPhoto } from './Thumbnail';

interface PickedPhotosProps {
  photos: readonly PickedPhoto[];
  onRemove: (photo: PickedPhoto) => void;
}

/** Photos on something unsaved. Render it when there are none too: it shows those being resized. */
export function PickedPhotos({ photos, onRemove }: PickedPhotosProps): ReactElement | null {
  const slides = useMemo(() => photos.map(pickedSlide), [photos]);
  const preparing = useStore(useSessionPhotos().preparing);
  if (photos.length + preparing === 0) return null;
  return (
    <PhotoStrip
      scroll
      slides={slides}
      testID="picked-photo"
      onRemove={(slide) => photos.forEach((photo) => photo.id === slide.id && onRemove(photo))}
    >
      {Array.from({ length: preparing }, (_, index) => (
        <ComingPhoto key={index} reason="preparing" />
      ))}
    </PhotoStrip>
  );
}
