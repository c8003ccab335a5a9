import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useReplica, useSession } from '../../hooks';
import { t } from '../../i18n';
import { formatHouseholdName } from '../../lib/format/households';
import { Card, ListRow, Section, showToast } from '../../ui';

const words = t.settings;

export function HouseholdSwitcher(): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const currentId = useReplica().id;
  const state = useStore(session.store);
  const households = state.user.households.map((household) => ({
    ...household,
    name: formatHouseholdName(state, household),
  }));
  const show = (id: string, name: string): void => {
    session.switchHousehold(id);
    showToast({ text: words.switched(name), key: 'household' });
  };
  return (
    <Section title={words.households}>
      {households.length > 1 && (
        <Card rows role="radiogroup" aria-label={words.households}>
          {households.map(({ id, name, role }) => (
            <ListRow
              key={id}
              role="radio"
              selected={id === currentId}
              icon="home-variant-outline"
              title={name}
              meta={t.members.roles[role]}
              testID={`settings-switch-${id}`}
              onPress={() => show(id, name)}
            />
          ))}
        </Card>
      )}
      <Card rows>
        <ListRow
          icon="home-plus-outline"
          title={t.entry.setup.addTitle}
          meta={words.addHint}
          chevron
          testID="settings-add-household"
          onPress={() => navigation.navigate('Setup')}
        />
      </Card>
    </Section>
  );
}
