import type { Item } from '@porchnote/core/model';
import type { ReactElement } from 'react';

import { useNoteTally } from '../../hooks/useNoteTally';
import { t } from '../../i18n';
import { Badge } from '../../ui';

/**
 * A row's note count, highlighted while any note is unread. A highlighted total would be taken
 * for the unread count, so a partly read thread shows "1 new" instead.
 */
export function NoteCount({ item }: { item: Item }): ReactElement | null {
  const { count, unread } = useNoteTally(item);
  if (count === 0) return null;
  return (
    <Badge
      icon="message-text-outline"
      text={unread > 0 && unread < count ? t.notes.unreadShort(unread) : count}
      tone={unread > 0 ? 'note' : 'bare'}
      label={t.notes.tally(count, unread)}
      testID="note-count"
    />
  );
}
