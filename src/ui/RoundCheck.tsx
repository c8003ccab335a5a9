import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The circle alone, for a row that is itself the check box. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.centre, styles.circle, checked && styles.checked]}>
      {checked && <Icon name="check" size={18} tone="onPrimary" />}
    </View>
  );
}

interface RoundCheckProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  label: string;
  testID: string;
  disabled?: boolean;
}

export function RoundCheck({ checked, onChange, ...rest }: RoundCheckProps): ReactElement {
  return (
    <Touchable
      {...rest}
      role="checkbox"
      selected={checked}
      onPress={() => onChange(!checked)}
      style={useStyles().centre}
    >
      <CheckMark checked={checked} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  centre: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  circle: { width: 26, height: 26, borderWidth: 2, borderColor: colours.ring },
  checked: { backgroundColor: colours.done, borderColor: colours.done },
}));
