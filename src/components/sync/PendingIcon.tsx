import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePending } from '../../hooks';
import { t } from '../../i18n';
import { Icon } from '../../ui';

/** A small clock while a row, or anything on an item, has not reached the server. */
export function PendingIcon({ id }: { id: string }): ReactElement | null {
  if (!usePending(id)) return null;
  return (
    <View accessible role="img" aria-label={t.sync.pending} testID="pending">
      <Icon name="clock-outline" size={16} tone="secondary" />
    </View>
  );
}
