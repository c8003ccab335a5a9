import { canWorkOn } from '@porchnote/core/access';
import { canReopen } from '@porchnote/core/ops/occurrences';
import { useNavigation } from '@react-navigation/native';
import { impactAsync } from 'expo-haptics';
import { useStore } from 'zustand';

import { t } from '../i18n';
import { ignore } from '../lib/errors';
import { linkTo, type Job } from '../lib/views/job';
import { showToast } from '../ui';
import { useMe } from './useRows';
import { useTrySend } from './useSend';
import { useClient } from './useSession';

export interface Completion {
  done: boolean;
  /** When it isn't allowed, this says why and changes nothing. */
  toggle: () => void;
}

const TOAST = 'completion';

export function useCompletion(job: Job): Completion {
  const { item, occurrence } = job;
  const navigation = useNavigation();
  const trySend = useTrySend();
  const done = occurrence.status === 'done';
  const inTime = useStore(useClient().now, (now) => canReopen(occurrence, now));
  const allowed = canWorkOn(useMe(), item) && inTime;

  const set = (status: 'open' | 'done'): Promise<boolean> =>
    trySend({
      table: 'occurrences',
      op: 'update',
      payload: { id: occurrence.id, itemId: item.id, day: occurrence.day, status },
    });

  const reopen = async (): Promise<void> => {
    if (await set('open')) showToast({ key: TOAST, text: t.items.reopened });
  };

  const complete = async (): Promise<void> => {
    if (allowed) impactAsync().catch(ignore);
    if (!(await set('done'))) return;
    const write = (): void => navigation.navigate('Item', { ...linkTo(job), write: true });
    showToast({
      key: TOAST,
      text: t.items.completed,
      actions: [
        { label: t.notes.add, testID: 'toast-add-note', onPress: write },
        { label: t.common.undo, testID: 'toast-undo', onPress: () => void set('open') },
      ],
    });
  };

  return { done, toggle: () => void (done ? reopen() : complete()) };
}
