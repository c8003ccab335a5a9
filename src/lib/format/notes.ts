import type { Note } from '@porchnote/core/model';

import { t } from '../../i18n';

/** A note in one run of words, also when it is only a log entry or photos. */
export function previewOf({ body, logKind, logFor, photoCount }: Note): string {
  const tag = logKind ? [t.notes.logKinds[logKind], t.schedule.list(logFor)] : [];
  const words = body.trim().replace(/\s+/g, ' ') || (photoCount > 0 && t.notes.photos(photoCount));
  return [...tag, words].filter(Boolean).join(' · ');
}
