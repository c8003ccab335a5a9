import { ascending } from '@porchnote/core/time';
import type { ReactElement } from 'react';

import { UnsentCard } from '../../src/components/sync/UnsentCard';
import { useUnsent } from '../../src/hooks';
import { t } from '../../src/i18n';
import { EmptyState, Screen, Text } from '../../src/ui';

const words = t.sync.unsent;

export function UnsentScreen(): ReactElement {
  const newestFirst = Object.entries(useUnsent()).sort(([, a], [, b]) =>
    ascending(b.writtenAt, a.writtenAt),
  );
  return (
    <Screen title={t.sync.pages.Unsent} testID="unsent">
      {newestFirst.length === 0 ? (
        <EmptyState icon="check-all" title={words.emptyTitle} text={words.emptyText} />
      ) : (
        <Text tone="secondary">{words.intro}</Text>
      )}
      {newestFirst.map(([id, unsent]) => (
        <UnsentCard key={id} id={id} {...unsent} />
      ))}
    </Screen>
  );
}
