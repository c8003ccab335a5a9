import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOver, useMyReading, type Briefed, type MyReading } from '../../hooks/useBriefing';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { describeMoment, type Here } from '../../lib/format/dates';
import { Button, Caption, Column, Row } from '../../ui';

/** Undefined while the briefing is neither confirmed nor changed. */
export function describeReading({ read, changed }: MyReading, here: Here): string | undefined {
  if (changed.length === 0) return read && t.briefing.youRead(describeMoment(read.readAt, here));
  const sections = t.schedule.list(changed.map((section) => t.briefing.sections[section]));
  return read ? t.briefing.changedSince(sections) : t.briefing.changedWhileOpen(sections);
}

interface GotItProps extends Briefed {
  beside?: ReactNode;
  /** Takes the button's place while there is nothing to confirm. */
  instead?: ReactNode;
}

/** Asks the reader to confirm, and again after each change, until the occurrence is over. */
export function GotIt({ beside, instead, ...briefed }: GotItProps): ReactElement {
  const reading = useMyReading(briefed);
  const status = describeReading(reading, useHere());
  const isOver = useIsOver(briefed.job);
  const { upToDate, needsConfirmation } = reading;
  return (
    <Column gap="sm">
      {!!status && (
        <Row justify="center" role="status" testID="my-reading">
          <Caption
            icon={upToDate ? 'check-all' : 'update'}
            tone={upToDate ? 'secondary' : 'note'}
            weight={upToDate ? 'regular' : 'medium'}
          >
            {status}
          </Caption>
        </Row>
      )}
      <Row wrap>
        {beside}
        {needsConfirmation && !isOver ? (
          <Button
            label={t.briefing.gotIt}
            testID="got-it"
            onPress={reading.confirm}
            style={styles.confirm}
          />
        ) : (
          instead
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ confirm: { flexGrow: 6 } });
