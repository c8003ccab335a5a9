// Read-only rows for step ticks and log entries.
import type { ReactElement, ReactNode } from 'react';

import { useMember } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { useDescribeTick } from '../../hooks/useStepTicks';
import { t } from '../../i18n';
import { describeMoment, formatClock } from '../../lib/format/dates';
import { nameOf } from '../../lib/format/people';
import type { LogEntry, MedicineRecords } from '../../lib/views/handBack';
import { LOG_ICONS } from '../../lib/views/logKinds';
import { getLogTime } from '../../lib/views/notes';
import type { StepState } from '../../lib/views/routine';
import type { ColourName } from '../../theme';
import { Card, Column, Icon, Row, Text, type IconName } from '../../ui';
import { LinkedText } from '../notes/LinkedText';

interface FactProps {
  icon: IconName;
  tone: ColourName;
  title: string;
  meta: string;
  children?: ReactNode;
}

function Fact({ icon, tone, title, meta, children }: FactProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} tone={tone} />
      <Column gap="none" fill>
        <Text variant="row">{title}</Text>
        {children}
        {!!meta && (
          <Text variant="meta" tone={tone === 'alert' ? tone : undefined}>
            {meta}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function StepFact({ step, ticks, ended }: StepState & { ended: boolean }): ReactElement {
  const who = t.schedule.list(ticks.map(useDescribeTick()));
  const { text, isMedicine, time } = step;
  if (ticks.length === 0) {
    const meta = [time && formatClock(time), isMedicine && t.briefing.handBack.notGiven]
      .filter(Boolean)
      .join(' · ');
    return (
      <Fact
        icon={ended ? 'close-circle-outline' : 'clock-outline'}
        tone={isMedicine && ended ? 'alert' : 'secondary'}
        title={text}
        meta={meta}
      />
    );
  }
  const double = isMedicine && ticks.length > 1;
  return (
    <Fact
      icon={double ? 'pill-multiple' : 'check-circle'}
      tone={double ? 'alert' : 'done'}
      title={text}
      meta={isMedicine ? t.briefing.given(who) : who}
    />
  );
}

export function LogFact({ entry }: { entry: LogEntry }): ReactElement {
  const { logKind, logFor, body } = entry;
  const when = describeMoment(getLogTime(entry), useHere());
  return (
    <Fact
      icon={LOG_ICONS[logKind]}
      tone={logKind === 'incident' ? 'alert' : 'secondary'}
      title={[t.notes.logKinds[logKind], t.schedule.list(logFor)].filter(Boolean).join(' · ')}
      meta={t.briefing.tick(nameOf(useMember(entry.authorId)), when)}
    >
      {!!body && <LinkedText text={body} />}
    </Fact>
  );
}

interface MedicineCardProps extends MedicineRecords {
  title: string;
  testID: string;
}

export function MedicineCard({
  title,
  steps,
  entries,
  testID,
}: MedicineCardProps): ReactElement | null {
  if (steps.length + entries.length === 0) return null;
  return (
    <Card tone="note" testID={testID}>
      <Text variant="meta" weight="bold" tone="note">
        {title}
      </Text>
      {steps.map((state) => (
        <StepFact key={state.step.id} {...state} ended={false} />
      ))}
      {entries.map((entry) => (
        <LogFact key={entry.id} entry={entry} />
      ))}
    </Card>
  );
}
