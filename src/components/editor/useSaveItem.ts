import { useState } from 'react';

import { useClient, useNewId, useReplica, useSend } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { useQueuePhotos } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { creationChanges, editChanges, heldNow, type Edit } from '../../lib/editor/changes';
import type { ItemForm } from '../../lib/editor/form';
import { linkAfter } from '../../lib/editor/reach';
import { buildEventCopyChanges, isReusingEvent } from '../../lib/editor/reuse';
import type { Job, JobLink } from '../../lib/views/job';
import { showToast } from '../../ui';
import { askCopyOrMove, askScope, confirmNewReaders } from './questions';

/** What the editor opened on. It stays as it was, whatever arrives later. */
export interface Opened {
  /** Null for a new item. */
  job: Job | null;
  form: ItemForm;
}

/** Resolves to where the saved item is, or to null if the person went back to the form. */
export function useSaveItem(opened: Opened): (to: ItemForm) => Promise<JobLink | null> {
  const replica = useReplica();
  const send = useSend();
  const queuePhotos = useQueuePhotos();
  const { zone } = useHere();
  const { now } = useClient();
  const [newId] = useState(useNewId());

  async function sendChanges(to: ItemForm): Promise<JobLink | null> {
    const { rows } = replica;
    // Notes load last, and the question about new readers counts them.
    if (opened.job) await replica.loaded;
    const job = opened.job && heldNow(rows, opened.job);
    if (!job) {
      await send(creationChanges(newId, to, zone));
      return { itemId: newId };
    }
    const edit: Edit = { job, from: opened.form, to, zone, newId };
    if (isReusingEvent(rows, edit, now.getState())) {
      const choice = await askCopyOrMove();
      if (!choice) return null;
      if (choice === 'copy') {
        await send(buildEventCopyChanges(rows, edit));
        return { itemId: newId };
      }
    }
    const scope = await askScope(rows, edit);
    if (!scope || !(await confirmNewReaders(rows, edit, scope))) return null;
    await send(editChanges(rows, edit, scope));
    return linkAfter(rows, edit, scope);
  }

  return async (to) => {
    const link = await sendChanges(to);
    if (link && to.photos.length > 0) {
      // The item is saved by now, so a failure here must not bring the form back.
      await queuePhotos(to.photos, { itemId: link.itemId, noteId: null }).catch(() =>
        showToast({ text: t.editor.photos.notKept, sticky: true }),
      );
    }
    return link;
  };
}
