import { isManager } from '@porchnote/core/access';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMe } from '../../hooks';
import { useMyReading, type Briefed, type MyReading } from '../../hooks/useBriefing';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { describeMoment, type Here } from '../../lib/format/dates';
import { lastEdit } from '../../lib/views/briefing';
import { Button, Caption, Column, Row } from '../../ui';

export function describeReading({ read, changed }: MyReading, here: Here): string {
  if (!read) return t.briefing.pleaseRead;
  if (changed.length === 0) return t.briefing.youRead(describeMoment(read.readAt, here));
  return t.briefing.changedSince(
    t.schedule.list(changed.map((section) => t.briefing.sections[section])),
  );
}

interface GotItProps extends Briefed {
  beside?: ReactNode;
  /** Takes the button's place while there is nothing to confirm. */
  instead?: ReactNode;
}

/** Asks the reader to confirm, and again after each change. Its last writer isn't asked. */
export function GotIt({ beside, instead, ...briefed }: GotItProps): ReactElement {
  const me = useMe();
  const here = useHere();
  const reading = useMyReading(briefed);
  const wroteIt = isManager(me) && lastEdit(briefed.info)?.by === me.userId;
  const { read, upToDate } = reading;
  return (
    <Column gap="sm">
      {read && !wroteIt && (
        <Row justify="center" role="status" testID="my-reading">
          <Caption
            icon={upToDate ? 'check-all' : 'update'}
            tone={upToDate ? 'secondary' : 'note'}
            weight={upToDate ? 'regular' : 'medium'}
          >
            {describeReading(reading, here)}
          </Caption>
        </Row>
      )}
      <Row wrap>
        {beside}
        {upToDate || wroteIt ? (
          instead
        ) : (
          <Button
            label={t.briefing.gotIt}
            testID="got-it"
            onPress={reading.confirm}
            style={styles.confirm}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ confirm: { flexGrow: 6 } });
