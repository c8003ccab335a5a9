import type { Item } from '@porchnote/core/model';
import type { ReactElement } from 'react';

import { useNoteTally } from '../../hooks/useNoteTally';
import { t } from '../../i18n';
import { Badge } from '../../ui';

/** A row's number of notes, lit while any is unread. `t.notes.tally` says it in words. */
export function NoteCount({ item }: { item: Item }): ReactElement | null {
  const { count, unread } = useNoteTally(item);
  if (count === 0) return null;
  return (
    <Badge
      icon="message-text-outline"
      text={count}
      tone={unread > 0 ? 'note' : 'bare'}
      label={t.notes.tally(count, unread)}
      testID="note-count"
    />
  );
}
