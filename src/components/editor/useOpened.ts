import { isManager } from '@porchnote/core/access';
import type { Day, Kind } from '@porchnote/core/model';
import type { RowStore } from '@porchnote/core/rowStore';
import { useState } from 'react';

import { useMe, useReplica, useSyncStatus } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { useJob } from '../../hooks/useJob';
import { BLANK_FORM, formOf, type ItemForm } from '../../lib/editor/form';
import { templateForm, TEMPLATES } from '../../lib/editor/templates';
import { withDay } from '../../lib/editor/when';
import type { JobLink } from '../../lib/views/job';
import type { Opened } from './useSaveItem';

/** What a new item starts with, from the place where it was added. */
interface Presets {
  templateId?: string;
  categoryId?: string;
  folderId?: string;
  kind?: Kind;
  date?: Day;
}

function newForm(
  rows: RowStore,
  { templateId, categoryId = '', folderId = '', kind, date = '' }: Presets,
): ItemForm {
  const template = TEMPLATES.find(({ id }) => id === templateId);
  const form = template ? templateForm(template, rows.all('categories')) : BLANK_FORM;
  return {
    ...form,
    kind: kind ?? form.kind,
    categoryId: rows.get('categories', categoryId)?.id ?? form.categoryId,
    folderId: rows.get('folders', folderId)?.id ?? null,
    when: withDay(form.when, date),
  };
}

/** Null until there is something that this person may edit. From then on it never changes. */
export function useOpened({
  itemId = '',
  day,
  occurrenceId,
  ...presets
}: Partial<JobLink> & Presets): Opened | null {
  const { rows } = useReplica();
  const { zone } = useHere();
  const { firstSyncDone } = useSyncStatus();
  const mayEdit = isManager(useMe());
  const job = useJob({ itemId, day, occurrenceId });
  const [opened, setOpened] = useState<Opened | null>(null);
  if (!opened && mayEdit && (!itemId || (job && firstSyncDone))) {
    setOpened({ job, form: job ? formOf(rows, job, zone) : newForm(rows, presets) });
  }
  return opened;
}
