import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useSessionPhotos } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { inOrder, type QueuedPhoto } from '../../lib/photos/places';
import { Banner } from '../../ui';
import { PhotoViewer } from './PhotoViewer';
import { placedSlide } from './slides';

function Refused({ photos }: { photos: QueuedPhoto[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const slides = useMemo(() => photos.map(placedSlide), [photos]);
  return (
    <>
      <Banner
        tone="note"
        icon="image-off-outline"
        text={t.photos.unsentBanner(photos.length)}
        testID="refused-photos"
        action={{
          label: t.photos.view,
          testID: 'refused-photos-open',
          onPress: () => setOpen(true),
        }}
      />
      {open && <PhotoViewer slides={slides} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Keeps refused photos within reach, also when their item is gone, until the person decides. */
export function RefusedPhotosBanner(): ReactElement | null {
  const photos = useStore(
    useSessionPhotos().queue.saved.store,
    useShallow((queue) => inOrder(queue).filter((photo) => photo.refusal && !photo.orphanedAt)),
  );
  return photos.length > 0 ? <Refused photos={photos} /> : null;
}
