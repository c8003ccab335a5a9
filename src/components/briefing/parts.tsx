// What the sections of a briefing are made of.
import type { BriefingSection } from '@porchnote/core/model';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Briefed } from '../../hooks/useBriefing';
import { t } from '../../i18n';
import { space } from '../../theme';
import { Badge, Column, Row, Text } from '../../ui';
import { LinkedText } from '../notes/LinkedText';
import { useReadingSize } from './readingSize';

export interface SectionProps extends Briefed {
  /** It differs from what this reader confirmed. */
  changed: boolean;
}

export function ChangedBadge({ section }: { section: BriefingSection }): ReactElement {
  return <Badge text={t.briefing.changed} testID={`changed-${section}`} />;
}

interface ReadingSectionProps {
  section: BriefingSection;
  changed: boolean;
  empty: boolean;
  children: ReactNode;
}

/** An empty section is left out, unless emptying it is the change that the reader must see. */
export function ReadingSection({
  section,
  changed,
  empty,
  children,
}: ReadingSectionProps): ReactElement | null {
  const variant = useReadingSize();
  if (empty && !changed) return null;
  return (
    <Column gap="sm" testID={`briefing-${section}`} style={styles.section}>
      <Row justify="space-between" wrap>
        <Text variant={variant} weight="bold" heading={2}>
          {t.briefing.sections[section]}
        </Text>
        {changed && <ChangedBadge section={section} />}
      </Row>
      {empty ? <Text tone="secondary">{t.briefing.emptied}</Text> : children}
    </Column>
  );
}

/** What a parent wrote, under an optional label. Nothing when they wrote nothing. */
export function Written({
  label,
  text,
  bold,
}: {
  label?: string;
  text: string;
  bold?: boolean;
}): ReactElement | null {
  const variant = useReadingSize();
  if (!text.trim()) return null;
  return (
    <Column gap="none">
      {!!label && <Text variant="meta">{label}</Text>}
      <LinkedText text={text.trim()} variant={variant} weight={bold ? 'bold' : undefined} />
    </Column>
  );
}

/** Pads one child of a `Card rows`. */
export function CardLine({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={styles.line}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: space.xs },
  line: { paddingHorizontal: space.lg, paddingVertical: 10 },
});
