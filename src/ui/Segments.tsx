import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Key extends string> {
  options: readonly { key: Key; label: string }[];
  value: Key;
  onChange: (key: Key) => void;
  /** Each tab gets `<testID>-<key>`. */
  testID: string;
}

/** More tabs than this take the width that their words need, so that no word is broken. */
const MOST_EQUAL_TABS = 3;

export function Segments<Key extends string>({
  options,
  value,
  onChange,
  testID,
}: SegmentsProps<Key>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" testID={testID} style={styles.list}>
      {options.map(({ key, label }) => {
        const selected = key === value;
        return (
          <Touchable
            key={key}
            role="tab"
            label={label}
            testID={`${testID}-${key}`}
            selected={selected}
            onPress={() => onChange(key)}
            style={[
              styles.tab,
              options.length > MOST_EQUAL_TABS ? styles.fitted : styles.equal,
              selected && styles.selected,
            ]}
          >
            <Text
              centred
              tone={selected ? 'primary' : 'secondary'}
              weight={selected ? 'medium' : 'regular'}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderColor: colours.border,
  },
  equal: { flex: 1 },
  fitted: { flexGrow: 1 },
  tab: {
    justifyContent: 'center',
    padding: space.xs,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colours.primary },
}));
