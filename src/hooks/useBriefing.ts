import { briefingVersion, changedSections } from '@porchnote/core/briefing';
import type { BriefingRead, BriefingSection, CaregiverInfo, Item } from '@porchnote/core/model';

import { briefingOf } from '../lib/views/briefing';
import { placeOf, type Job } from '../lib/views/job';
import { useFind, useMe, useRows } from './useRows';
import { useTrySend } from './useSend';

/** One occurrence of an event, with its briefing. */
export interface Briefed {
  job: Job;
  info: CaregiverInfo;
}

export interface MyReading {
  read: BriefingRead | undefined;
  /** The sections that differ from what I confirmed. */
  changed: BriefingSection[];
  upToDate: boolean;
  /** Confirms the version that was drawn, not one that may have arrived since. */
  confirm: () => void;
}

export function useBriefing(item: Item | undefined): CaregiverInfo | undefined {
  return useRows((rows) => item && briefingOf(rows, item));
}

export function useMyReading({ job, info }: Briefed): MyReading {
  const send = useTrySend();
  const me = useMe();
  const reads = useFind('briefingReads', 'occurrenceId', job.occurrence.id);
  const read = reads.find(({ userId }) => userId === me.userId);
  const changed = read ? changedSections(info, read) : [];
  const payload = { ...placeOf(job), version: briefingVersion(info) };
  return {
    read,
    changed,
    upToDate: read !== undefined && changed.length === 0,
    confirm: () => void send({ table: 'briefingReads', op: 'insert', payload }),
  };
}
