// The entries belong to the item, and their ticks to one date of it.
import type { ChecklistEntry, ChecklistTick } from '@porchnote/core/model';
import { memo, type ReactElement } from 'react';

import { useFind, useMember, useTrySend } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { describeMoment } from '../../lib/format/dates';
import { nameOf } from '../../lib/format/people';
import { byPosition } from '../../lib/views/checklist';
import { placeOf, type Job } from '../../lib/views/job';
import { Badge, Card, CheckMark, Column, ListRow, Row, Section } from '../../ui';

export function Checklist({ job }: { job: Job }): ReactElement | null {
  const ticks = useFind('checklistTicks', 'occurrenceId', job.occurrence.id);
  const lines = [...useFind('checklistEntries', 'itemId', job.item.id)]
    .sort(byPosition)
    .map((entry) => ({
      entry,
      tick: ticks.find(({ entryKey, done }) => done && entryKey === entry.entryKey),
    }));
  if (lines.length === 0) return null;
  const done = lines.filter(({ tick }) => tick).length;
  return (
    <Column gap="sm">
      <Row justify="space-between" align="flex-end">
        <Section title={t.items.checklist} />
        <Badge
          tone={done === lines.length ? 'primary' : 'neutral'}
          text={t.items.progress(done, lines.length)}
          label={t.items.progressSpoken(done, lines.length)}
          testID="checklist-progress"
        />
      </Row>
      <Card rows>
        {lines.map((line) => (
          <Line key={line.entry.id} job={job} {...line} />
        ))}
      </Card>
    </Column>
  );
}

interface LineProps {
  job: Job;
  entry: ChecklistEntry;
  tick: ChecklistTick | undefined;
}

const Line = memo(function Line({ job, entry, tick }: LineProps): ReactElement {
  const here = useHere();
  const trySend = useTrySend();
  const name = nameOf(useMember(tick?.userId));
  const payload = { ...placeOf(job), id: entry.id, done: !tick };
  return (
    <ListRow
      role="checkbox"
      selected={!!tick}
      struck={!!tick}
      leading={<CheckMark checked={!!tick} />}
      title={entry.text}
      meta={tick && t.items.signed(name, describeMoment(tick.tickedAt, here))}
      testID="checklist-entry"
      onPress={() => void trySend({ table: 'checklistEntries', op: 'update', payload })}
    />
  );
});
