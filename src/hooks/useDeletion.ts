import type { Change } from '@porchnote/core/ops/apply';
import { useNavigation } from '@react-navigation/native';

import { t } from '../i18n';
import { formatDay } from '../lib/format/dates';
import type { Job } from '../lib/views/job';
import { choose, showToast } from '../ui';
import { useTrySend } from './useSend';

const words = t.items.deletion;

/** Deletes the job, leaves its page and offers Undo. Of a series, it first asks how much. */
export function useDeletion({ item, occurrence }: Job): () => Promise<void> {
  const navigation = useNavigation();
  const trySend = useTrySend();

  async function remove(change: (op: 'delete' | 'restore') => Change, text: string): Promise<void> {
    navigation.goBack();
    if (!(await trySend(change('delete')))) return;
    const undo = (): void => void trySend(change('restore'));
    showToast({ text, actions: [{ label: t.common.undo, onPress: undo }] });
  }

  const removeAll = (): Promise<void> =>
    remove((op) => ({ table: 'items', op, payload: { id: item.id } }), words.deleted(item.title));

  return async () => {
    const { id, day } = occurrence;
    if (!item.seriesId) return removeAll();
    const date = day ? formatDay(day, 'long') : undefined;
    const scope = await choose({
      title: words.title(item.title),
      options: [
        { key: 'one', label: words.one, hint: date, icon: 'calendar-remove-outline', danger: true },
        {
          key: 'series',
          label: words.series,
          hint: words.seriesHint,
          icon: 'repeat',
          danger: true,
        },
      ],
    });
    if (scope === 'series') await removeAll();
    if (scope === 'one') {
      await remove(
        (op) => ({ table: 'occurrences', op, payload: { id, itemId: item.id, day } }),
        date ? words.deletedDate(item.title, date) : words.deleted(item.title),
      );
    }
  };
}
