// With no push service, a closed app can't learn of a new reminder. So a reminder that none of its
// person's devices held when it was due is e-mailed instead.
import type { Instant } from '@porchnote/core/model';
import { afterQuietHours } from '@porchnote/core/reminderTimes';
import { addMs, HOUR_MS, MINUTE_MS } from '@porchnote/core/time';
import { passedReminders, type PassedReminder } from '../repos/households';
import { queueMail } from '../repos/mailQueue';
import { heldReminders } from '../repos/sessions';
import type { Deps } from '../services/deps';
import { withWriter } from '../services/write/householdWriter';
import { eachInTurn } from './each';

/** Time for an open browser to report that it showed the reminder. */
const WAIT_MS = MINUTE_MS;

async function settleReminder(deps: Deps, passed: PassedReminder, now: Instant): Promise<void> {
  const { id, householdId, itemId, userId, fireAt, prefs, timeZone } = passed;
  const awake = (at: Instant): Instant => afterQuietHours(at, prefs, timeZone);
  const dueAt = awake(fireAt);
  if (now < addMs(dueAt, WAIT_MS)) return;

  const wasHeld = (await heldReminders(deps.db, 'userId', userId)).some(
    (held) => held.id === id && held.fireAt === fireAt && (held.releasedAt ?? dueAt) >= dueAt,
  );
  const expiresAt = addMs(awake(addMs(dueAt, WAIT_MS)), HOUR_MS - WAIT_MS);
  const needsMail = !wasHeld && prefs.reminderEmails && awake(now) <= expiresAt;
  if (needsMail && awake(now) > now) return;

  await withWriter(deps, { householdId, userId: null }, async (writer) => {
    // Looked at again under the lock, so that only one process settles it.
    const settled = await writer.run((tx) => {
      const reminder = tx.get('reminders', id);
      if (reminder?.state !== 'scheduled' || reminder.fireAt !== fireAt) return null;
      return tx.derive('reminders', {
        ...reminder,
        state: wasHeld || needsMail ? 'sent' : 'failed',
      });
    });
    if (!settled || !needsMail) return;
    queueMail(writer.connection, {
      letter: { kind: 'reminder', householdId, itemId, userId, reminderId: id, expiresAt },
    });
  });
}

export async function settleReminders(deps: Deps): Promise<void> {
  const now = deps.clock.now();
  const passed = await passedReminders(deps.db, addMs(now, -WAIT_MS));
  await eachInTurn(deps, 'reminders', passed, (reminder) => settleReminder(deps, reminder, now));
}
