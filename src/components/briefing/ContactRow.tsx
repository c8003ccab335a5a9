import type { ContactCard } from '@porchnote/core/model';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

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
    <Row wrap justify="flex-end" testID={`contact-${id}`}>
      <Column gap="none" style={styles.details}>
        <Text variant={variant} weight="medium">
          {name}
          {!!relation && <Text tone="secondary">{` · ${relation}`}</Text>}
        </Text>
        <Text variant={variant} selectable>
          {phone}
        </Text>
      </Column>
      <Row>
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
    </Row>
  );
}

const styles = StyleSheet.create({
  // Sized by its content, so the buttons wrap below a long name instead of breaking its words.
  details: { flexGrow: 1, flexShrink: 1 },
});
