import { useState } from 'react';

import {
  briefingForm,
  changedFields,
  draftChanges,
  edited,
  EMPTY_DRAFT,
  fieldsOf,
  reverted,
} from '../lib/briefing/draft';
import type { BriefingForm } from '../lib/briefing/draft';
import type { Job } from '../lib/views/job';
import { useRow } from './useRows';
import { useSend } from './useSend';
import { useNewId } from './useSession';

export interface BriefingDraft {
  values: BriefingForm;
  /** What the household's rows say now. */
  stored: BriefingForm;
  /** What each touched field held when it was first touched. */
  before: Partial<BriefingForm>;
  dirty: boolean;
  /** Empty until a save is tried. */
  errors: Partial<Record<keyof BriefingForm, string>>;
  set: (patch: Partial<BriefingForm>) => void;
  revert: (key: keyof BriefingForm) => void;
  /** False when a field needs mending first. */
  save: () => Promise<boolean>;
}

export function useBriefingDraft(job: Job): BriefingDraft {
  const { id, householdId, assigneeIds, visibility } = job.item;
  const send = useSend();
  const [partId] = useState(useNewId());
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [tried, setTried] = useState(false);
  const address = useRow('homes', householdId)?.address ?? '';
  const stored = { ...fieldsOf(useRow('caregiverInfo', id)), address, assigneeIds, visibility };
  const values = { ...stored, ...draft.edits };
  const issues = (tried && briefingForm.safeParse(values).error?.issues) || [];
  return {
    values,
    stored,
    before: draft.before,
    dirty: Object.keys(changedFields(draft.edits, draft.before)).length > 0,
    errors: Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
    set: (patch) => setDraft((held) => edited(held, stored, patch)),
    revert: (key) => setDraft((held) => reverted(held, key)),
    async save() {
      setTried(true);
      if (!briefingForm.safeParse(values).success) return false;
      const changes = draftChanges(draft, job, partId);
      if (changes.length > 0) await send(changes);
      return true;
    },
  };
}
