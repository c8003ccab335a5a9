// Two taps: what it was, then "Add to the log". Entries are tagged notes in the event's thread.
import { canWorkOn } from '@porchnote/core/access';
import { LOG_KINDS, type LogKind } from '@porchnote/core/model';
import { useState, type ReactElement } from 'react';

import { useMe } from '../../hooks';
import type { Briefed } from '../../hooks/useBriefing';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { dayHasCome } from '../../lib/views/briefing';
import { LOG_ICONS } from '../../lib/views/logKinds';
import { Chip, ChipRow, Section } from '../../ui';
import { LogSheet } from './LogSheet';

/** `oneLine` takes less room, for someone who is unlikely to be the one logging. */
export function QuickLog({
  job,
  info,
  oneLine,
}: Briefed & { oneLine?: boolean }): ReactElement | null {
  const [open, setOpen] = useState<LogKind>();
  const me = useMe();
  const here = useHere();
  if (!canWorkOn(me, job.item) || !dayHasCome(job, here)) return null;
  return (
    <Section title={t.briefing.log.title} testID="quick-log">
      <ChipRow label={t.briefing.log.title} scroll={oneLine}>
        {LOG_KINDS.map((kind) => (
          <Chip
            key={kind}
            icon={LOG_ICONS[kind]}
            label={t.notes.logKinds[kind]}
            spokenLabel={t.briefing.log.add(t.notes.logKinds[kind])}
            testID={`log-${kind}`}
            onPress={() => setOpen(kind)}
          />
        ))}
      </ChipRow>
      {open && <LogSheet job={job} info={info} kind={open} onClose={() => setOpen(undefined)} />}
    </Section>
  );
}
