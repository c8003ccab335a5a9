// Words a piece of news from how things stand now. What was read, muted or undone comes to nothing.
import { changedSections, isOccurrenceOver } from '@porchnote/core/briefing';
import type { Day, Item, Note } from '@porchnote/core/model';
import { ascending } from '@porchnote/core/time';

import { t } from '../../i18n';
import type { Destination } from '../../ports/push';
import { formatTime } from '../format/dates';
import { previewOf } from '../format/notes';
import { nameOf } from '../format/people';
import { isUnread } from '../views/notes';
import { doubleDoses } from '../views/routine';
import type { Scene } from './plan';
import type { News } from './spotNews';

export interface Telling {
  title: string;
  body: string;
  opens: Destination;
  /** Those of the news' subjects that still stand. */
  subjects: string[];
}

type Teller = (scene: Scene, item: Item, subjects: string[]) => Telling | null;

/** These come through mute and quiet hours. */
export function isUrgent({ kind }: News): boolean {
  return kind === 'incident' || kind === 'doubleDose';
}

function nameIn({ rows }: Scene, userId: string): string {
  return nameOf(rows.all('memberships').find((member) => member.userId === userId));
}

function onDay(itemId: string, day: Day | null | undefined): { itemId: string; day?: Day } {
  return day ? { itemId, day } : { itemId };
}

function atNote({ id, itemId, day }: Note): Destination {
  return { screen: 'Item', params: { ...onDay(itemId, day), noteId: id } };
}

function stillUnread({ rows, me }: Scene, noteIds: string[]): Note[] {
  return noteIds
    .flatMap((id) => rows.get('notes', id) ?? [])
    .filter((note) => isUnread(note, me))
    .sort((a, b) => ascending(a.createdAt, b.createdAt));
}

const notes: Teller = (scene, item, noteIds) => {
  const unread = stillUnread(scene, noteIds);
  const mention = unread.filter(({ mentionIds }) => mentionIds.includes(scene.me.userId)).pop();
  const [first] = unread;
  const quoted = mention ?? unread[unread.length - 1];
  if (!first || !quoted) return null;
  const author = nameIn(scene, quoted.authorId);
  return {
    title: mention
      ? t.alerts.notes.mention(author, item.title)
      : t.alerts.notes.title(unread.length, item.title),
    body: mention ? previewOf(quoted) : t.alerts.notes.line(author, previewOf(quoted)),
    opens: atNote(mention ?? first),
    subjects: unread.map(({ id }) => id),
  };
};

const incident: Teller = (scene, item, subjects) => {
  const [note] = stillUnread(scene, subjects);
  if (!note) return null;
  const title = t.alerts.incident(nameIn(scene, note.authorId), item.title);
  return { title, body: previewOf(note), opens: atNote(note), subjects };
};

const briefing: Teller = ({ rows, me, household, now }, item, subjects) => {
  const info = rows.get('caregiverInfo', item.id);
  const [stale] = rows
    .find('briefingReads', 'itemId', item.id)
    .flatMap((read) => {
      const occurrence = read.userId === me.userId && rows.get('occurrences', read.occurrenceId);
      if (!occurrence || isOccurrenceOver(item, occurrence, household.timeZone, now)) return [];
      const changed = info ? changedSections(info, read) : [];
      return changed.length > 0 ? [{ day: occurrence.day, changed }] : [];
    })
    .sort((a, b) => ascending(a.day ?? '', b.day ?? ''));
  if (!stale) return null;
  const sections = t.schedule.list(stale.changed.map((section) => t.briefing.sections[section]));
  return {
    title: t.alerts.briefingChanged(item.title),
    body: t.briefing.changedSince(sections),
    opens: { screen: 'Briefing', params: onDay(item.id, stale.day) },
    subjects,
  };
};

const doubleDose: Teller = (scene, item, tickIds) => {
  const { rows, household } = scene;
  const [double] = doubleDoses(tickIds.flatMap((id) => rows.get('stepTicks', id) ?? []));
  if (!double) return null;
  const [occurrence] = double.ticks.map((tick) => rows.get('occurrences', tick.occurrenceId));
  const ticks = double.ticks.map(({ userId, tickedAt }) =>
    t.alerts.doubleDose.tick(nameIn(scene, userId), formatTime(tickedAt, household.timeZone)),
  );
  return {
    title: t.alerts.doubleDose.title(item.title),
    body: t.alerts.doubleDose.body(double.step.text, t.schedule.list(ticks)),
    opens: { screen: 'Briefing', params: onDay(item.id, occurrence?.day) },
    subjects: double.ticks.map(({ id }) => id),
  };
};

const TELLERS: Record<News['kind'], Teller> = { notes, incident, briefing, doubleDose };

export function tellNews(scene: Scene, news: News): Telling | null {
  const item = scene.rows.get('items', news.itemId);
  if (!item || item.deletedAt) return null;
  const isMuted = scene.rows.find('mutes', 'itemId', item.id).length > 0;
  return isMuted && !isUrgent(news) ? null : TELLERS[news.kind](scene, item, news.subjects);
}
