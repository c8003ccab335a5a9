// Picks out of a pull the things that this person should be told of.
import { isManager } from '@porchnote/core/access';
import { briefingVersion } from '@porchnote/core/briefing';
import { seriesKey } from '@porchnote/core/ids';
import type { CaregiverInfo, Instant, Note, StepTick } from '@porchnote/core/model';
import { readsDifferently } from '@porchnote/core/ops/briefingCopies';

import type { RowChange } from '../sync/context';
import { isUnread, notesOf } from '../views/notes';
import { doubleDoses } from '../views/routine';
import type { Scene } from './plan';

export interface News {
  /** Its notification's. Later news with the same id joins it. */
  id: string;
  kind: 'notes' | 'incident' | 'briefing' | 'doubleDose';
  itemId: string;
  /** The ids of its notes or ticks, or the briefing's version. */
  subjects: string[];
  /** One of its notes mentions this person. */
  mentions?: boolean;
  heardAt: Instant;
}

type Spotted = Omit<News, 'heardAt'>;

/** For each item that came to the device in this pull, the time before which its notes are old. */
export type Gained = ReadonlyMap<string, Instant>;

const BRIEFING_SOURCES = ['caregiverInfo', 'carePeople', 'careContacts', 'homes'];

function inNote(scene: Scene, note: Note, before: Note | undefined, gained: Gained): Spotted[] {
  const { rows, me } = scene;
  const item = rows.get('items', note.itemId);
  if (!item || note.copyOf || !isUnread(note, me)) return [];
  const about = { itemId: item.id, subjects: [note.id] };
  if (!before && note.logKind === 'incident' && isManager(me)) {
    return [{ id: `incident/${note.id}`, kind: 'incident', ...about }];
  }
  const mentions = note.mentionIds.includes(me.userId) && !before?.mentionIds.includes(me.userId);
  // An item that was just shared brings its whole thread along.
  const isNew = !before && note.createdAt >= (gained.get(item.id) ?? '');
  const follows = (): boolean =>
    [item.createdBy, ...item.assigneeIds].includes(me.userId) ||
    notesOf(rows, item).some(({ authorId }) => authorId === me.userId);
  const id = `notes/${seriesKey(item)}`;
  return mentions || (isNew && follows()) ? [{ id, kind: 'notes', mentions, ...about }] : [];
}

function inBriefing({ rows, me }: Scene, info: CaregiverInfo): Spotted[] {
  const { itemId } = info;
  const confirmedAt = rows
    .find('briefingReads', 'itemId', itemId)
    .flatMap(({ userId, readAt }) => (userId === me.userId ? [readAt] : []))
    .sort()
    .pop();
  if (!confirmedAt) return [];
  const version = [confirmedAt, ...Object.values(briefingVersion(info))].join();
  return [{ id: `briefing/${itemId}`, kind: 'briefing', itemId, subjects: [version] }];
}

function inTick({ rows, me }: Scene, { itemId, occurrenceId, stepId }: StepTick): Spotted[] {
  return doubleDoses(rows.find('stepTicks', 'occurrenceId', occurrenceId))
    .filter(({ step }) => step.id === stepId)
    .filter(({ ticks }) => isManager(me) || ticks.some(({ userId }) => userId === me.userId))
    .map(({ ticks }) => ({
      id: `doubleDose/${occurrenceId}/${stepId}`,
      kind: 'doubleDose',
      itemId,
      subjects: ticks.map(({ id }) => id),
    }));
}

/** Whether this person alone made the edits from which briefings are put together. */
function areOwnBriefingEdits(changes: readonly RowChange[], userId: string): boolean {
  const editors = changes.flatMap(({ table, before, after }) => {
    if (!BRIEFING_SOURCES.includes(table) || !after || !('edits' in after)) return [];
    const earlier = before && 'edits' in before ? before.edits : {};
    return Object.entries(after.edits).filter(([field, { at }]) => earlier[field]?.at !== at);
  });
  return editors.length > 0 && editors.every(([, { by }]) => by === userId);
}

export function spotNews(scene: Scene, changes: readonly RowChange[], gained: Gained): News[] {
  const byOthers = !areOwnBriefingEdits(changes, scene.me.userId);
  const spotted = changes.flatMap(({ table, before, after }) => {
    if (table === 'notes' && after) return inNote(scene, after, before, gained);
    if (table === 'stepTicks' && after && !before) return inTick(scene, after);
    if (table !== 'caregiverInfo' || !before || !after) return [];
    return byOthers && readsDifferently(before, after) ? inBriefing(scene, after) : [];
  });
  return spotted.map((each) => ({ ...each, heardAt: scene.now }));
}
