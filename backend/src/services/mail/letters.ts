// Words a letter from how things stand now. One that is no longer wanted, or whose reader can no
// longer see its item, comes to nothing.
import { canRead } from '@porchnote/core/access';
import type { Prefs } from '@porchnote/core/api';
import { changedSections, isOccurrenceOver } from '@porchnote/core/briefing';
import type { Item } from '@porchnote/core/model';
import type { Transaction } from '@porchnote/core/ops/transaction';
import { afterQuietHours } from '@porchnote/core/reminderTimes';
import { startOf } from '@porchnote/core/schedule';
import { ascending } from '@porchnote/core/time';
import type { Queries } from '../../db/database';
import type { Mail } from '../../ports';
import type { Letter } from '../../repos/mailQueue';
import { findAccount } from '../../repos/users';
import type { Deps } from '../deps';
import { consult } from '../write/householdWriter';
import { versionOf } from './alerts';
import { briefingMail, incidentMail, mentionMail, reminderMail, type About } from './wording';

interface Reading {
  tx: Transaction;
  item: Item;
  prefs: Prefs;
  about: About;
}

function wantsAlerts({ tx, item, prefs }: Reading): boolean {
  return (
    prefs.mentionEmails &&
    !tx.find('mutes', 'itemId', item.id).some(({ userId }) => userId === tx.actor.userId)
  );
}

function aboutNote(
  reading: Reading,
  kind: 'mention' | 'incident',
  noteId: string,
): Mail | undefined {
  const { tx, about } = reading;
  const note = tx.get('notes', noteId);
  if (!note || note.deletedAt) return;
  const author = tx.member(note.authorId)?.displayName;
  if (kind === 'incident') return incidentMail(about, note, author);
  const { userId } = tx.actor;
  const isUnread = note.mentionIds.includes(userId) && !note.seenBy.includes(userId);
  return isUnread && wantsAlerts(reading) ? mentionMail(about, note, author) : undefined;
}

function aboutBriefing(reading: Reading, version: string): Mail | undefined {
  const { tx, item, about } = reading;
  const info = tx.get('caregiverInfo', item.id);
  // A later version has a letter of its own.
  if (!info || versionOf(info) !== version || !wantsAlerts(reading)) return;
  const [firstStale] = tx
    .find('briefingReads', 'itemId', item.id)
    .filter((read) => read.userId === tx.actor.userId && changedSections(info, read).length > 0)
    .flatMap((read) => tx.get('occurrences', read.occurrenceId) ?? [])
    .filter((occurrence) => !isOccurrenceOver(item, occurrence, tx.zone, tx.at))
    .sort((a, b) => ascending(a.day ?? '', b.day ?? ''));
  return firstStale && briefingMail(about, firstStale.day);
}

function aboutReminder({ tx, item, prefs, about }: Reading, reminderId: string): Mail | undefined {
  if (!prefs.reminderEmails || afterQuietHours(tx.at, prefs, tx.zone) > tx.at) return;
  const reminder = tx.get('reminders', reminderId);
  const occurrence =
    reminder?.state === 'sent' ? tx.get('occurrences', reminder.occurrenceId) : undefined;
  const start = occurrence?.status === 'open' && startOf(occurrence);
  if (!start) return;
  return reminderMail(about, {
    start,
    allDay: item.allDay,
    timeZone: tx.zone,
    day: occurrence.day,
  });
}

export async function wordLetter(
  deps: Deps,
  queries: Queries,
  letter: Letter,
): Promise<Mail | undefined> {
  const account = await findAccount(queries, 'id', letter.userId);
  if (!account) return;
  const word = (tx: Transaction): Mail | undefined => {
    const [member, item] = [tx.member(letter.userId), tx.get('items', letter.itemId)];
    if (!member || !item || !canRead(tx, member, 'items', item)) return;
    const about = {
      to: account.email,
      title: item.title,
      itemId: item.id,
      publicUrl: deps.publicUrl,
    };
    const reading = { tx, item, prefs: account.prefs, about };
    switch (letter.kind) {
      case 'mention':
      case 'incident':
        return aboutNote(reading, letter.kind, letter.noteId);
      case 'briefingChanged':
        return aboutBriefing(reading, letter.version);
      case 'reminder':
        return tx.at <= letter.expiresAt ? aboutReminder(reading, letter.reminderId) : undefined;
    }
  };
  return consult(deps, letter, word, queries);
}
