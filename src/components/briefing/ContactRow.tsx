import type { ContactCard } from '@porchnote/core/model';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { t } from '../../i18n';
import { dialable } from '../../lib/briefing/dial';
import { relationOf } from '../../lib/format/care';
import { Column, IconButton, Row, showToast, Text } from '../../ui';
import { useReadingSize } from './readingSize';

export function ContactRow({ contact }: { contact: ContactCard }): ReactElement {
  const variant = useReadingSize();
  const { id, name, phone } = contact;
  const relation = relationOf(contact);
  const open = (url: string): void =>
    void Linking.openURL(url).catch(() => showToast({ text: t.briefing.cannotDial(phone) }));
  return (
    <Row testID={`contact-${id}`}>
      <Column gap="none" fill>
        <Text variant={variant} weight="medium">
          {name}
          {!!relation && <Text tone="secondary">{` · ${relation}`}</Text>}
        </Text>
        <Text variant={variant} selectable>
          {phone}
        </Text>
      </Column>
      <IconButton
        icon="message-outline"
        variant="tinted"
        label={t.briefing.text(name)}
        testID={`text-${id}`}
        onPress={() => open(`sms:${dialable(phone).replace(/,.*/, '')}`)}
      />
      <IconButton
        icon="phone"
        variant={contact.kind === 'parent' ? 'filled' : 'tinted'}
        label={t.briefing.call(name)}
        testID={`call-${id}`}
        onPress={() => open(`tel:${dialable(phone)}`)}
      />
    </Row>
  );
}
