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
      {!!second && (
        <Text variant="meta" numberOfLines={status ? undefined : 1} style={!status && styles.rest}>
          {second}
        </Text>
      )}
      {!!status && !!repeats && (
        <View style={styles.ifRoom}>
          <Icon name="repeat" size={14} tone="secondary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  rest: { flexGrow: 1, flexBasis: 48 },
  // It may reach into the gap beside the words, and so never takes a line of its own.
  ifRoom: { marginRight: -18 },
});
