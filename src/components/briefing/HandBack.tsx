// What happened: folded to one line while the event runs, and open once it has ended.
import { useState, type ReactElement } from 'react';

import { useNow } from '../../hooks';
import { useHandBack } from '../../hooks/useHandBack';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { hasEnded } from '../../lib/views/briefing';
import type { HandBackSummary, LogEntry } from '../../lib/views/handBack';
import type { Job } from '../../lib/views/job';
import { LOG_ICONS } from '../../lib/views/logKinds';
import type { StepState } from '../../lib/views/routine';
import { Card, Column, ListRow, Text } from '../../ui';
import { Photos } from '../photos/Photos';
import { LogFact, StepFact } from './Facts';
import { CardLine } from './parts';

const words = t.briefing.handBack;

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
  const { zone } = useHere();
  const summary = useHandBack(job);
  const hasIncident = summary.log.some(({ logKind }) => logKind === 'incident');
  const ended = hasEnded(job, zone, useNow());
  const [chosen, setOpen] = useState<boolean>();
  const open = chosen ?? ended;
  if (summary.log.length + (ended ? summary.stepCount : summary.stepsDone) === 0) return null;
  return (
    <Card rows testID="hand-back">
      <ListRow
        icon={hasIncident ? LOG_ICONS.incident : 'clipboard-check-outline'}
        tone={hasIncident ? 'alert' : undefined}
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
