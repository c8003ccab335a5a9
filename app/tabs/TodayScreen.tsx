import { isManager } from '@porchnote/core/access';
import type { ReactElement } from 'react';

import { AddButton } from '../../src/components/items/AddButton';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { TodayList } from '../../src/components/today/TodayList';
import { useMe, useSetting, useToday } from '../../src/hooks';
import { useZoneLabel } from '../../src/hooks/useHasZoneMismatch';
import { useHouseholdName } from '../../src/hooks/useHouseholdName';
import { t } from '../../src/i18n';
import { formatDay } from '../../src/lib/format/dates';
import { Segments, TabScreen } from '../../src/ui';

const SCOPES = [
  { key: 'mine', label: t.today.mine },
  { key: 'everyone', label: t.today.everyone },
] as const;

export function TodayScreen(): ReactElement {
  const today = useToday();
  const eyebrow = useZoneLabel(useHouseholdName());
  const [scope, setScope] = useSetting<(typeof SCOPES)[number]['key']>('todayScope', 'everyone');
  return (
    <TabScreen
      eyebrow={eyebrow}
      title={formatDay(today, 'long')}
      testID="today"
      scroll={false}
      banner={<SyncBanner />}
      toolbar={<Segments options={SCOPES} value={scope} onChange={setScope} testID="today-scope" />}
      fab={isManager(useMe()) && <AddButton date={today} />}
    >
      <TodayList mine={scope === 'mine'} />
    </TabScreen>
  );
}
