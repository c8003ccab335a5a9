import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type ColourName } from '../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text, type TextProps } from './Text';

interface SectionProps {
  title: string;
  tone?: ColourName;
  action?: Action;
  testID?: string;
  children?: ReactNode;
}

/** A heading over its cards. */
export function Section({ title, tone, action, testID, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm" testID={testID} style={styles.section}>
      <Row wrap justify="space-between">
        <Text weight="bold" tone={tone} heading={2}>
          {title}
        </Text>
        {action && <Button {...action} variant="text" style={styles.action} />}
      </Row>
      {children}
    </Column>
  );
}

/** The same heading as a row of a virtualised list, with the spacing that a page would give it. */
export function SectionHeading(props: Omit<SectionProps, 'children'>): ReactElement {
  return (
    <View style={styles.listed}>
      <Section {...props} />
    </View>
  );
}

/** A small line led by an icon: a card's label, or a status such as "Waiting to send". */
export function Caption({
  icon,
  tone = 'secondary',
  ...rest
}: TextProps & { icon: IconName }): ReactElement {
  return (
    <Row gap="xs" style={styles.caption}>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="meta" tone={tone} {...rest} />
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: space.xs },
  listed: { paddingTop: space.md, paddingBottom: space.sm },
  action: { marginVertical: -space.sm, marginRight: -space.sm },
  caption: { flexShrink: 1 },
});
