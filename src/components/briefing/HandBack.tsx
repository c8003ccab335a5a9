// What happened: folded to one line while the event runs, and open once it has ended.
import { startOf } from '@porchnote/core/schedule';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { useMember, useNow, useRowsShallow } from '../../hooks';
import { useBriefing } from '../../hooks/useBriefing';
import { useHere } from '../../hooks/useHere';
import { useDescribeTick, useStepTicks } from '../../hooks/useStepTicks';
import { t } from '../../i18n';
import { describeMoment, formatClock } from '../../lib/format/dates';
import { nameOf } from '../../lib/format/people';
import { hasEnded } from '../../lib/views/briefing';
import { summarise, type HandBackSummary, type LogEntry } from '../../lib/views/handBack';
import type { Job } from '../../lib/views/job';
import { LOG_ICONS } from '../../lib/views/logKinds';
import { notesOf } from '../../lib/views/notes';
import { orderSteps, routineStart, type StepState } from '../../lib/views/routine';
import type { ColourName } from '../../theme';
import { Card, Column, Icon, ListRow, Row, Text, type IconName } from '../../ui';
import { LinkedText } from '../notes/LinkedText';
import { Photos } from '../photos/Photos';
import { CardLine } from './parts';

const words = t.briefing.handBack;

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

function StepFact({ step, ticks, ended }: StepState & { ended: boolean }): ReactElement {
  const who = t.schedule.list(ticks.map(useDescribeTick()));
  const { text, isMedicine, time } = step;
  if (ticks.length === 0) {
    const meta = [time && formatClock(time), isMedicine && words.notGiven]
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

function LogFact({ entry }: { entry: LogEntry }): ReactElement {
  const { logKind, logFor, body } = entry;
  const when = describeMoment(entry.loggedAt ?? entry.createdAt, useHere());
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

function headline({ stepsDone, stepCount, log }: HandBackSummary): string {
  const incidents = log.filter(({ logKind }) => logKind === 'incident').length;
  return [
    stepCount > 0 && words.progress(stepsDone, stepCount),
    log.length > 0 && words.entries(log.length),
    incidents > 0 && words.incidents(incidents),
  ]
    .filter(Boolean)
    .join(' · ');
}

function groupsOf(summary: HandBackSummary, ended: boolean): ReactElement[] {
  const steps = (states: StepState[]): ReactElement[] =>
    states.map((state) => <StepFact key={state.step.id} {...state} ended={ended} />);
  const entries = (log: LogEntry[]): ReactElement[] =>
    log.map((entry) => <LogFact key={entry.id} entry={entry} />);
  const doses = summary.log.filter(({ logKind }) => logKind === 'medicine');
  const photos = summary.withPhotos.map(({ id, itemId, photoCount }) => (
    <Photos key={id} itemId={itemId} noteId={id} expected={photoCount} />
  ));
  const groups = [
    // A dose outside the routine is in the log too, but a parent looks for every dose here.
    ['medicine', [...steps(summary.medicine), ...entries(doses)]],
    ['done', steps(summary.done)],
    [ended ? 'notDone' : 'toDo', steps(summary.notDone)],
    ['log', entries(summary.log)],
    ['photos', photos],
  ] as const;
  return groups
    .filter(([, facts]) => facts.length > 0)
    .map(([name, facts]) => (
      <CardLine key={name}>
        <Text variant="meta" weight="bold">
          {words[name]}
        </Text>
        <Column gap="sm" testID={`hand-back-${name}`}>
          {facts}
        </Column>
      </CardLine>
    ));
}

export function HandBack({ job }: { job: Job }): ReactElement | null {
  const { item, occurrence } = job;
  const { zone } = useHere();
  const steps = orderSteps(useBriefing(item)?.steps ?? [], routineStart(job, zone));
  const notes = useRowsShallow(
    useCallback(
      (rows) => notesOf(rows, item).filter((note) => note.occurrenceId === occurrence.id),
      [item, occurrence.id],
    ),
  );
  const summary = summarise(steps, useStepTicks(job), notes, startOf(occurrence));
  const ended = hasEnded(job, zone, useNow());
  const [chosen, setOpen] = useState<boolean>();
  const open = chosen ?? ended;
  if (summary.log.length + (ended ? summary.stepCount : summary.stepsDone) === 0) return null;
  return (
    <Card rows testID="hand-back">
      <ListRow
        icon="clipboard-check-outline"
        title={ended ? words.title : words.soFar}
        meta={headline(summary)}
        expanded={open}
        testID="hand-back-toggle"
        onPress={() => setOpen(!open)}
      />
      {open && groupsOf(summary, ended)}
    </Card>
  );
}
