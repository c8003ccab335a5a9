// A photo as the thumbnails and the viewer need it, wherever it came from.
import { fullRef, thumbRef, type PhotoRef, type PickedPhoto } from '../../lib/photos/names';
import { isQueued, type PlacedPhoto, type QueuedPhoto } from '../../lib/photos/places';

export interface Slide {
  id: string;
  thumb: PhotoRef;
  full: PhotoRef;
  queued?: QueuedPhoto;
}

export function pickedSlide({ id, file }: PickedPhoto): Slide {
  return { id, thumb: { file }, full: { file } };
}

export function placedSlide(photo: PlacedPhoto): Slide {
  if (isQueued(photo)) return { ...pickedSlide(photo), queued: photo };
  return { id: photo.id, thumb: thumbRef(photo), full: fullRef(photo) };
}
