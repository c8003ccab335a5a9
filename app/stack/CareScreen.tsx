import { isManager } from '@porchnote/core/access';
import { useState, type ReactElement } from 'react';

import { AddressSheet } from '../../src/components/care/AddressSheet';
import { CareUnavailable } from '../../src/components/care/CareUnavailable';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { useAll, useMe, useRow, useSyncStatus, useToday } from '../../src/hooks';
import { t } from '../../src/i18n';
import { allergyLine, describeContact, nameAndAge } from '../../src/lib/format/care';
import { byName, orderContacts } from '../../src/lib/views/briefing';
import { Card, ListRow, Screen, Section, Text } from '../../src/ui';
import type { ScreenProps } from '../routes';

export function CareScreen({ navigation }: ScreenProps<'Care'>): ReactElement {
  const me = useMe();
  const today = useToday();
  const people = [...useAll('carePeople')].sort(byName);
  const contacts = orderContacts([...useAll('careContacts')].sort(byName));
  const address = useRow('homes', me.householdId)?.address ?? '';
  const [editingAddress, setEditingAddress] = useState(false);
  const title = t.sync.pages.Care;
  if (!useSyncStatus().firstSyncDone || !isManager(me)) return <CareUnavailable title={title} />;
  return (
    <Screen title={title} testID="care" banner={<SyncBanner />}>
      <Text tone="secondary">{t.care.intro}</Text>
      <Section title={t.care.person.list}>
        <Card rows>
          {people.map((person) => (
            <ListRow
              key={person.id}
              icon={person.isPet ? 'paw' : 'account-heart-outline'}
              title={nameAndAge(person, today)}
              meta={allergyLine(person)}
              chevron
              testID={`care-${person.id}`}
              onPress={() => navigation.navigate('PersonEditor', { personId: person.id })}
            />
          ))}
          <ListRow
            icon="plus"
            tone="primary"
            title={t.care.person.add}
            testID="add-person"
            onPress={() => navigation.navigate('PersonEditor')}
          />
        </Card>
      </Section>
      <Section title={t.care.contact.list}>
        <Card rows>
          {contacts.map((contact) => (
            <ListRow
              key={contact.id}
              icon="phone-outline"
              title={contact.name}
              meta={describeContact(contact)}
              chevron
              testID={`care-${contact.id}`}
              onPress={() => navigation.navigate('ContactEditor', { contactId: contact.id })}
            />
          ))}
          <ListRow
            icon="plus"
            tone="primary"
            title={t.care.contact.add}
            testID="add-contact"
            onPress={() => navigation.navigate('ContactEditor')}
          />
        </Card>
      </Section>
      <Section title={t.care.home.address}>
        <Card rows>
          <ListRow
            {...(address
              ? { icon: 'home-outline', title: address, chevron: true }
              : { icon: 'plus', title: t.care.home.add, tone: 'primary' })}
            testID="care-address"
            onPress={() => setEditingAddress(true)}
          />
        </Card>
      </Section>
      {editingAddress && (
        <AddressSheet address={address} onClose={() => setEditingAddress(false)} />
      )}
    </Screen>
  );
}
