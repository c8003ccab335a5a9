import { isManager } from '@porchnote/core/access';
import type { ReactElement } from 'react';

import { RemovedItem } from '../../src/components/detail/RemovedItem';
import { Versions } from '../../src/components/detail/Versions';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { useMe, useRow } from '../../src/hooks';
import { t } from '../../src/i18n';
import { EmptyState, Screen } from '../../src/ui';
import type { ScreenProps } from '../routes';

export function VersionsScreen({ route }: ScreenProps<'Versions'>): ReactElement {
  const { itemId, field } = route.params;
  const item = useRow('items', itemId);
  const manages = isManager(useMe());
  const { managersOnly, managersOnlyText } = t.items.versions;

  function body(): ReactElement {
    if (!item || item.deletedAt) return <RemovedItem itemId={itemId} lastSeries={null} />;
    if (manages) return <Versions item={item} field={field} />;
    return <EmptyState icon="lock-outline" title={managersOnly} text={managersOnlyText} />;
  }

  return (
    <Screen title={t.sync.pages.Versions} testID="versions" banner={<SyncBanner />}>
      {body()}
    </Screen>
  );
}
