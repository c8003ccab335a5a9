// The whole row is the switch, for thumbs and screen readers. Paper's Switch only draws it.
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useTheme } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'meta' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

const OUT_OF_TAB_ORDER = Platform.OS === 'web' ? { inert: true } : undefined;

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const { colours } = useTheme();
  return (
    <ListRow
      {...row}
      role="switch"
      selected={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden {...OUT_OF_TAB_ORDER} style={styles.picture}>
          <Switch value={value} color={colours.done} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
