// Turns the alerts that core's rules raise into letters to people.
import { canSee, isManager } from '@porchnote/core/access';
import { briefingVersion } from '@porchnote/core/briefing';
import { derivedId } from '@porchnote/core/ids';
import type { CaregiverInfo, Instant } from '@porchnote/core/model';
import type { Alert, Context } from '@porchnote/core/ops/transaction';
import type { RowReader } from '@porchnote/core/tables';
import { addMs, MINUTE_MS } from '@porchnote/core/time';
import type { Connection } from '../../db/database';
import { holdLetter, queueMail, type Letter } from '../../repos/mailQueue';

/** The time that someone has to see a thing in the app before it is e-mailed. */
const GRACE_MS = 10 * MINUTE_MS;

export function versionOf(info: CaregiverInfo): string {
  return Object.values(briefingVersion(info)).join();
}

export function lettersFor(rows: RowReader, alerts: Alert[], context: Context): Letter[] {
  const { householdId } = context;
  return alerts.flatMap((alert): Letter[] => {
    if (alert.kind === 'mention') return [{ ...alert, householdId }];
    const item = rows.get('items', alert.itemId);
    const others = rows
      .find('memberships', 'householdId', householdId)
      .filter((member) => member.userId !== context.userId && item && canSee(member, item));
    if (alert.kind === 'incident') {
      return others.filter(isManager).map(({ userId }) => ({ ...alert, householdId, userId }));
    }
    // To everyone who sees it: a "Got it" for the old version may still be in someone's outbox.
    const info = rows.get('caregiverInfo', alert.itemId);
    return info
      ? others.map(({ userId }) => ({ ...alert, householdId, userId, version: versionOf(info) }))
      : [];
  });
}

export function postLetters(connection: Connection, letters: Letter[], now: Instant): void {
  for (const letter of letters) {
    if (letter.kind === 'incident') queueMail(connection, { letter });
    else
      holdLetter(
        connection,
        derivedId(...Object.values(letter).sort()),
        letter,
        addMs(now, GRACE_MS),
      );
  }
}
