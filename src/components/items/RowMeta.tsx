import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RowFacts } from '../../hooks/useRowFacts';
import { space } from '../../theme';
import { Icon, Text } from '../../ui';

/** The line under a title. The time and the status are never cut; the rest gets the room left. */
export function RowMeta({
  lead,
  isOverdue,
  status,
  repeats,
  categoryName,
}: RowFacts): ReactElement {
  const second = status ?? repeats ?? categoryName;
  return (
    <View style={styles.line}>
      <Text variant="meta" tone={isOverdue ? 'alert' : 'secondary'}>
        {second ? `${lead} •` : lead}
      </Text>
      {!!status && (
        <View style={styles.status}>
          <Text variant="meta" style={styles.statusText}>
            {status}
          </Text>
          {!!repeats && <Icon name="repeat" size={14} tone="secondary" />}
        </View>
      )}
      {!status && !!second && (
        <Text variant="meta" numberOfLines={1} style={styles.rest}>
          {second}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  rest: { flexGrow: 1, flexBasis: 48 },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  statusText: { flexShrink: 1 },
});
