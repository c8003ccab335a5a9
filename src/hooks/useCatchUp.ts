import type { Change } from '@porchnote/core/ops/apply';
import { impactAsync } from 'expo-haptics';

import { t } from '../i18n';
import { ignore } from '../lib/errors';
import type { Job } from '../lib/views/job';
import { choose, showToast } from '../ui';
import { useTrySend } from './useSend';

interface Missed {
  title: string;
  jobs: readonly Job[];
  /** When the latest one was due, in words. */
  latest: string;
  completeLatest: () => void;
}

function withStatus(jobs: readonly Job[], status: 'open' | 'done'): Change[] {
  return jobs.map(({ occurrence: { id, itemId, day } }) => ({
    table: 'occurrences',
    op: 'update',
    payload: { id, itemId, day, status },
  }));
}

/** A tick on a row of several missed dates asks which of them it is for. */
export function useCatchUp(): (missed: Missed) => Promise<void> {
  const trySend = useTrySend();
  const words = t.today.catchUp;
  return async ({ title, jobs, latest, completeLatest }) => {
    const choice = await choose({
      title,
      message: words.message(jobs.length),
      options: [
        { key: 'all', label: words.all(jobs.length), icon: 'check-all' },
        { key: 'latest', label: words.latest, hint: latest, icon: 'check' },
      ],
    });
    if (choice === 'latest') completeLatest();
    if (choice !== 'all' || !(await trySend(withStatus(jobs, 'done')))) return;
    impactAsync().catch(ignore);
    const undo = (): void => void trySend(withStatus(jobs, 'open'));
    showToast({
      key: 'completion',
      text: words.done(jobs.length),
      actions: [{ label: t.common.undo, testID: 'toast-undo', onPress: undo }],
    });
  };
}
