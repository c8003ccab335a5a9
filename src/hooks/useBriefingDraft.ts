import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';

import {
  briefingForm,
  changedFields,
  draftChanges,
  edited,
  EMPTY_DRAFT,
  fieldsOf,
  reverted,
} from '../lib/briefing/draft';
import type { BriefingForm, Draft } from '../lib/briefing/draft';
import { ignore } from '../lib/errors';
import type { Job } from '../lib/views/job';
import { useRow } from './useRows';
import { useSend } from './useSend';
import { useNewId, useSession } from './useSession';

export interface BriefingDraft {
  values: BriefingForm;
  /** What the household's rows say now. */
  stored: BriefingForm;
  /** What each touched field held when it was first touched. */
  before: Partial<BriefingForm>;
  dirty: boolean;
  /** True if the form opened with edits from a run of the app that was terminated. */
  isRestored: boolean;
  /** Empty until a save is tried. */
  errors: Partial<Record<keyof BriefingForm, string>>;
  set: (patch: Partial<BriefingForm>) => void;
  revert: (key: keyof BriefingForm) => void;
  /** False when a field needs mending first. */
  save: () => Promise<boolean>;
}

function isDirty({ edits, before }: Draft): boolean {
  return Object.keys(changedFields(edits, before)).length > 0;
}

/**
 * Keeps the draft on disk while the editor is mounted, since a phone may terminate the app while
 * its user copies a message from another app.
 */
function usePersistedDraft(itemId: string): {
  draft: Draft;
  setDraft: Dispatch<SetStateAction<Draft>>;
  isRestored: boolean;
} {
  const { drafts } = useSession();
  const key = `briefing/${itemId}`;
  const [restoredJson] = useState(() => drafts.get(key));
  const [draft, setDraft] = useState<Draft>(() =>
    restoredJson ? JSON.parse(restoredJson) : EMPTY_DRAFT,
  );
  // Storage errors are ignored: the draft stays in memory, and Save reports its own failure.
  useEffect(() => {
    drafts.set(key, isDirty(draft) ? JSON.stringify(draft) : undefined).catch(ignore);
  }, [drafts, key, draft]);
  useEffect(() => {
    return () => void drafts.set(key, undefined).catch(ignore);
  }, [drafts, key]);
  return { draft, setDraft, isRestored: restoredJson !== undefined };
}

export function useBriefingDraft(job: Job): BriefingDraft {
  const { id, householdId, assigneeIds, visibility } = job.item;
  const send = useSend();
  const [partId] = useState(useNewId());
  const { draft, setDraft, isRestored } = usePersistedDraft(id);
  const [tried, setTried] = useState(false);
  const address = useRow('homes', householdId)?.address ?? '';
  const stored = { ...fieldsOf(useRow('caregiverInfo', id)), address, assigneeIds, visibility };
  const values = { ...stored, ...draft.edits };
  const issues = (tried && briefingForm.safeParse(values).error?.issues) || [];
  return {
    values,
    stored,
    before: draft.before,
    dirty: isDirty(draft),
    isRestored,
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
