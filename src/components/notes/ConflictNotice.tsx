import type { Item, TextVersion } from '@porchnote/core/model';
import { daysBetween } from '@porchnote/core/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFind, useMe, useSetting, useToday } from '../../hooks';
import { t } from '../../i18n';
import { Notice } from '../../ui';

const words = t.items.versions;

/** Dismissal is kept on the device, so a new phone shouldn't bring up last year's clashes. */
const NEWS_FOR_DAYS = 14;

/** Tells an author that their description or briefing text lost to an edit made meanwhile. */
export function ConflictNotice({ item }: { item: Item }): ReactElement {
  const { userId } = useMe();
  const today = useToday();
  const latest = new Map<TextVersion['field'], TextVersion>();
  for (const version of useFind('textVersions', 'itemId', item.id)) {
    const { conflict, authorId, field, replacedAt } = version;
    if (!conflict || authorId !== userId || daysBetween(replacedAt, today) > NEWS_FOR_DAYS)
      continue;
    if (replacedAt > (latest.get(field)?.replacedAt ?? '')) latest.set(field, version);
  }
  return (
    <>
      {[...latest.values()].map((version) => (
        <LostText key={version.id} {...version} />
      ))}
    </>
  );
}

function LostText({ id, itemId, field }: TextVersion): ReactElement | null {
  const navigation = useNavigation();
  const [dismissed, setDismissed] = useSetting(`conflict/${id}`, false);
  if (dismissed) return null;
  const compare = (): void => navigation.navigate('Versions', { itemId, field });
  return (
    <Notice
      tone="note"
      icon="history"
      title={words.conflictTitle(words.fields[field])}
      text={words.conflictText}
      actions={[{ label: words.compare, testID: 'conflict-open', onPress: compare }]}
      onDismiss={() => setDismissed(true)}
      testID="conflict-notice"
    />
  );
}
