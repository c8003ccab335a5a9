import { isManager } from '@porchnote/core/access';
import { useState, type ReactElement } from 'react';

import { DeleteSheet, RenameSheet } from '../../src/components/settings/HouseholdSheets';
import { ZoneRow } from '../../src/components/settings/ZoneRow';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { useHousehold, useMe, useTrySend } from '../../src/hooks';
import { useHouseholdExits } from '../../src/hooks/useHouseholdExits';
import { t } from '../../src/i18n';
import type { Zone } from '../../src/lib/timeZones';
import { Card, confirm, ListRow, Screen, Text } from '../../src/ui';

const { household: words, zone: zoneWords } = t.settings;

export function HouseholdScreen(): ReactElement {
  const { id, name, timeZone } = useHousehold();
  const me = useMe();
  const manages = isManager(me);
  const trySend = useTrySend();
  const { leave, erase } = useHouseholdExits();
  const [sheet, setSheet] = useState<'rename' | 'delete'>();
  const closeSheet = (): void => setSheet(undefined);

  const changeZone = async (zone: Zone): Promise<void> => {
    const sure = await confirm({
      title: zoneWords.changeTitle(zone.city),
      message: zoneWords.changeMessage,
      confirmLabel: zoneWords.change,
    });
    if (!sure) return;
    await trySend({ table: 'households', op: 'update', payload: { id, timeZone: zone.id } });
  };

  return (
    <Screen title={t.sync.pages.Household} testID="household" banner={<SyncBanner />}>
      <Card rows>
        <ListRow
          icon="home-outline"
          title={words.name}
          meta={name}
          chevron={manages}
          testID="household-name"
          onPress={manages ? () => setSheet('rename') : undefined}
        />
        <ZoneRow
          value={timeZone}
          onChange={manages ? changeZone : undefined}
          testID="household-zone"
        />
      </Card>
      <Text variant="meta">{manages ? zoneWords.hint : words.managersOnly}</Text>
      <Card rows>
        <ListRow
          icon="door-open"
          tone="alert"
          title={words.leave}
          testID="household-leave"
          onPress={leave}
        />
        {me.role === 'owner' && (
          <ListRow
            icon="delete-outline"
            tone="alert"
            title={words.delete}
            testID="household-delete"
            onPress={() => setSheet('delete')}
          />
        )}
      </Card>
      {sheet === 'rename' && <RenameSheet onClose={closeSheet} />}
      {sheet === 'delete' && <DeleteSheet onDelete={erase} onClose={closeSheet} />}
    </Screen>
  );
}
