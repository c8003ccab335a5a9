// The deep green card that opens a briefing, and says who has read it.
import { isManager } from '@porchnote/core/access';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAll, useFind, useMe } from '../../hooks';
import { useIsOver, useMyReading, type Briefed } from '../../hooks/useBriefing';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { describeMoment, type Here } from '../../lib/format/dates';
import { nameOf } from '../../lib/format/people';
import { readersOf, type Reader } from '../../lib/views/briefing';
import { linkTo } from '../../lib/views/job';
import { Caption, CardButton, Column, Icon, Row, Text, type IconName } from '../../ui';
import { describeReading } from './GotIt';

interface Line {
  icon: IconName;
  text: string;
}

const ICONS: Record<Reader['state'], IconName> = {
  read: 'check-all',
  stale: 'update',
  unread: 'eye-off-outline',
};

function describeReader({ member, read, state }: Reader, isOver: boolean, here: Here): Line {
  const words = t.briefing.reader;
  const name = nameOf(member);
  if (!read) return { icon: ICONS.unread, text: words[isOver ? 'unconfirmed' : 'unread'](name) };
  return { icon: ICONS[state], text: words[state](name, describeMoment(read.readAt, here)) };
}

function useStatusLines({ job, info }: Briefed): Line[] {
  const me = useMe();
  const here = useHere();
  const isOver = useIsOver(job);
  const reading = useMyReading({ job, info });
  const reads = useFind('briefingReads', 'occurrenceId', job.occurrence.id);
  const readers = readersOf(job.item, info, useAll('memberships'), reads);
  const mine: Line = {
    icon: reading.read ? ICONS[reading.upToDate ? 'read' : 'stale'] : 'eye-outline',
    text: (reading.read && describeReading(reading, here)) ?? t.briefing.pleaseRead,
  };
  if (!isManager(me)) return [isOver ? { icon: 'history', text: t.briefing.over } : mine];
  const lines = readers.map((reader) =>
    reader.member.userId === me.userId && !isOver ? mine : describeReader(reader, isOver, here),
  );
  if (isOver || readers.some(({ isCaregiver }) => isCaregiver)) return lines;
  return [{ icon: 'account-question-outline', text: t.briefing.noCaregiver }, ...lines];
}

interface BriefingCardProps extends Briefed {
  title: string;
  /** When the event is, where the screen doesn't say so. */
  when?: string;
  testID: string;
}

export function BriefingCard({ title, when, testID, ...briefed }: BriefingCardProps): ReactElement {
  const navigation = useNavigation();
  const status = useStatusLines(briefed);
  const lines: Line[] = when ? [{ icon: 'clock-outline', text: when }, ...status] : status;
  return (
    <CardButton
      tone="primary"
      label={[title, ...lines.map(({ text }) => text)].join('. ')}
      testID={testID}
      onPress={() => navigation.navigate('Briefing', linkTo(briefed.job))}
    >
      <Row gap="md">
        <Icon name="shield-home-outline" size={28} tone="onPrimaryCard" />
        <Column gap="xs" fill>
          <Text variant="row" tone="onPrimaryCard">
            {title}
          </Text>
          {lines.map(({ icon, text }, index) => (
            <Caption key={index} icon={icon} tone="onPrimaryCardSoft">
              {text}
            </Caption>
          ))}
        </Column>
        <Icon name="chevron-right" tone="onPrimaryCard" />
      </Row>
    </CardButton>
  );
}
