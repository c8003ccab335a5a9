import { useStore } from 'zustand';

import { showFailure } from '../../hooks';
import { useSessionPhotos } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import type { QueuedPhoto } from '../../lib/photos/places';
import { confirm } from '../../ui';

/** How far an unsent photo has come. `percent` is null unless it is being sent. */
export function useSending(photo?: QueuedPhoto): { percent: number | null; words: string | null } {
  const live = useStore(useSessionPhotos().queue.progress, (progress) =>
    progress && progress.id === photo?.id ? Math.round(progress.fraction * 100) : null,
  );
  const percent = photo?.stage === 'sent' ? 100 : live;
  if (!photo) return { percent, words: null };
  if (photo.refusal) return { percent: null, words: t.photos.notSent };
  return { percent, words: percent === null ? t.sync.pending : t.photos.sending(percent) };
}

/** Asks first, since a photo taken with the camera exists nowhere else. */
export function useWithdraw(): (id: string) => Promise<void> {
  const { queue } = useSessionPhotos();
  return async (id) => {
    const sure = await confirm({
      title: t.photos.withdrawTitle,
      message: t.photos.withdrawMessage,
      confirmLabel: t.common.remove,
      danger: true,
    });
    if (sure) await queue.withdraw(id).catch(showFailure);
  };
}
