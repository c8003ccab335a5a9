import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../theme';
import { layout, Row } from './Layout';
import { Text } from './Text';

interface DividerProps {
  /** Stops short of a card's edges. */
  inset?: boolean;
  tone?: 'plain' | 'note' | 'alert';
  /** Words in the middle of the line, such as a date. */
  label?: string;
  testID?: string;
}

export function Divider({ inset, tone = 'plain', label, testID }: DividerProps): ReactElement {
  const styles = useStyles();
  if (!label) return <View testID={testID} style={[styles[tone], inset && styles.inset]} />;
  const line = <View style={[styles[tone], layout.fill]} />;
  return (
    <Row testID={testID} style={inset && styles.inset}>
      {line}
      <Text variant="meta" weight="medium" tone={tone === 'plain' ? 'secondary' : tone}>
        {label}
      </Text>
      {line}
    </Row>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  plain: { height: 1, backgroundColor: colours.hairline },
  note: { height: 1, backgroundColor: colours.noteBadge },
  alert: { height: 1, backgroundColor: colours.alertBorder },
  inset: { marginHorizontal: space.lg },
}));
