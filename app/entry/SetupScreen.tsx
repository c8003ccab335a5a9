// The first screen of someone with no household. From Settings, it adds another.
import type { ReactElement } from 'react';

import { InviteLinkForm } from '../../src/components/entry/InviteLinkForm';
import { NewHouseholdForm } from '../../src/components/entry/NewHouseholdForm';
import { Greeting } from '../../src/components/entry/Porch';
import { AccountCard } from '../../src/components/settings/AccountCard';
import { useUser } from '../../src/hooks';
import { t } from '../../src/i18n';
import { Screen, Section } from '../../src/ui';
import { rootNavigation } from '../routes';

const words = t.entry.setup;

function openTemplates(): void {
  rootNavigation.resetRoot({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Templates' }] });
}

export function SetupScreen(): ReactElement {
  const { displayName, households } = useUser();
  const first = households.length === 0;
  return (
    <Screen title={first ? undefined : words.addTitle} testID="setup">
      {first && <Greeting title={words.title(displayName)} text={words.text} />}
      <NewHouseholdForm onCreated={openTemplates} />
      <InviteLinkForm />
      {first && (
        <Section title={t.settings.account}>
          <AccountCard />
        </Section>
      )}
    </Screen>
  );
}
