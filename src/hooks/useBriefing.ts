import { isManager } from '@porchnote/core/access';
import { briefingVersion, changedSections, isOccurrenceOver } from '@porchnote/core/briefing';
import type { BriefingRead, BriefingSection, CaregiverInfo, Item } from '@porchnote/core/model';
import { useState } from 'react';

import { briefingOf, lastEdit } from '../lib/views/briefing';
import { placeOf, type Job } from '../lib/views/job';
import { useNow } from './useNow';
import { useFind, useHousehold, useMe, useRows } from './useRows';
import { useTrySend } from './useSend';

/** One occurrence of an event, with its briefing. */
export interface Briefed {
  job: Job;
  info: CaregiverInfo;
}

export interface MyReading {
  read: BriefingRead | undefined;
  /** The sections that differ from `read`, or without one, from the version first rendered. */
  changed: BriefingSection[];
  upToDate: boolean;
  /** False for the briefing's last editor, unless they confirmed an earlier version. */
  needsConfirmation: boolean;
  /** Confirms the version that was drawn, not one that may have arrived since. */
  confirm: () => void;
}

export function useBriefing(item: Item | undefined): CaregiverInfo | undefined {
  return useRows((rows) => item && briefingOf(rows, item));
}

export function useIsOver({ item, occurrence }: Job): boolean {
  return isOccurrenceOver(item, occurrence, useHousehold().timeZone, useNow());
}

export function useMyReading({ job, info }: Briefed): MyReading {
  const send = useTrySend();
  const me = useMe();
  const reads = useFind('briefingReads', 'occurrenceId', job.occurrence.id);
  const read = reads.find(({ userId }) => userId === me.userId);
  const [firstVersion] = useState(briefingVersion(info));
  const isExempt = !read && isManager(me) && lastEdit(info)?.by === me.userId;
  const changed = isExempt ? [] : changedSections(info, read ?? { version: firstVersion });
  const upToDate = read !== undefined && changed.length === 0;
  const payload = { ...placeOf(job), version: briefingVersion(info) };
  return {
    read,
    changed,
    upToDate,
    needsConfirmation: !upToDate && !isExempt,
    confirm: () => void send({ table: 'briefingReads', op: 'insert', payload }),
  };
}
