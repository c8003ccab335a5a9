import { isManager } from '@porchnote/core/access';
import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { MemberAvatar, MemberAvatars } from '../../src/components/members/MemberAvatar';
import { AccountCard } from '../../src/components/settings/AccountCard';
import { HouseholdSwitcher } from '../../src/components/settings/HouseholdSwitcher';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { useMe, useMembers, useUser } from '../../src/hooks';
import { useHouseholdName } from '../../src/hooks/useHouseholdName';
import { t } from '../../src/i18n';
import { Card, ListRow, Section, TabScreen, Text, type ListRowProps } from '../../src/ui';

const words = t.settings;

interface LinkRowProps extends Partial<Omit<ListRowProps, 'onPress' | 'testID'>> {
  to:
    | 'Profile'
    | 'Password'
    | 'Notifications'
    | 'Members'
    | 'Care'
    | 'Categories'
    | 'Templates'
    | 'Household';
}

function LinkRow({ to, title = t.sync.pages[to], ...row }: LinkRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      {...row}
      title={title}
      chevron
      testID={`settings-${to.toLowerCase()}`}
      onPress={() => navigation.navigate(to)}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { id, displayName, email, hasPassword } = useUser();
  const householdName = useHouseholdName();
  const me = useMe();
  const manages = isManager(me);
  const memberIds = useMembers().map(({ userId }) => userId);
  return (
    <TabScreen title={t.sync.pages.Settings} testID="settings" banner={<SyncBanner />}>
      <Card rows>
        <LinkRow
          to="Profile"
          leading={<MemberAvatar userId={id} size={52} />}
          title={displayName}
          meta={email}
          label={words.editProfile(displayName, email)}
        />
        <LinkRow to="Notifications" icon="bell-outline" />
        <LinkRow
          to="Password"
          icon="lock-outline"
          value={hasPassword ? undefined : words.password.notSet}
        />
      </Card>
      <Section title={householdName}>
        <Card rows>
          <LinkRow
            to="Members"
            icon="account-group-outline"
            trailing={<MemberAvatars userIds={memberIds} />}
          />
          {manages && (
            <LinkRow
              to="Care"
              icon="shield-home-outline"
              title={words.care}
              meta={words.careHint}
            />
          )}
          {manages && <LinkRow to="Categories" icon="tag-outline" />}
          {manages && <LinkRow to="Templates" icon="clipboard-list-outline" />}
          <LinkRow to="Household" icon="home-outline" meta={words.householdHint} />
        </Card>
      </Section>
      <HouseholdSwitcher />
      <Section title={words.account}>
        <AccountCard />
      </Section>
      <Text variant="meta" centred testID="settings-version">
        {words.version(Constants.expoConfig?.version ?? '')}
      </Text>
    </TabScreen>
  );
}
