// One text that couldn't be sent: why, and ways to copy it or let it go.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { showFailure, useSession } from '../../hooks';
import { useItemsHousehold } from '../../hooks/useItemsHousehold';
import { t } from '../../i18n';
import type { UnsentText } from '../../lib/sync/context';
import { Button, Caption, Card, Column, confirm, Row, Text } from '../../ui';
import { copyText } from '../notes/copyText';

const words = t.sync.unsent;

export function UnsentCard({
  id,
  text,
  reason,
  itemId,
}: UnsentText & { id: string }): ReactElement {
  const navigation = useNavigation();
  const { unsent } = useSession();
  const itemIsHere = useItemsHousehold(itemId ?? undefined) !== undefined;

  const dismiss = async () => {
    const sure = await confirm({
      title: words.dismissTitle,
      message: words.dismissMessage,
      confirmLabel: t.common.dismiss,
      danger: true,
    });
    if (sure) await unsent.set(id, undefined).catch(showFailure);
  };

  return (
    <Card testID="unsent-card">
      <Column>
        <Caption icon="alert-circle-outline" tone="alert">
          {reason}
        </Caption>
        <Text selectable testID="unsent-text">
          {text}
        </Text>
        <Row wrap>
          <Button
            variant="tonal"
            icon="content-copy"
            label={words.copy}
            testID="unsent-copy"
            onPress={() => copyText(text)}
          />
          {itemId !== null && itemIsHere && (
            <Button
              variant="text"
              label={words.openItem}
              testID="unsent-item"
              onPress={() => navigation.navigate('Item', { itemId })}
            />
          )}
          <Button
            variant="text"
            label={t.common.dismiss}
            testID="unsent-dismiss"
            onPress={dismiss}
          />
        </Row>
      </Column>
    </Card>
  );
}
