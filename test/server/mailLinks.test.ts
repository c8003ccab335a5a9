import { addDays } from '@porchnote/core/time';
import { expect, test } from 'vitest';
import { signUp } from '../support/client';
import { serverForFile } from './harness';

const server = serverForFile();

/** Triggers the day-before reminder of a daily chore while today's occurrence is still open. */
async function receiveReminderMail() {
  const today = addDays(server.clock.now().slice(0, 10), 1);
  server.clock.set(`${today}T12:00:00Z`);
  const user = await signUp(server);
  await user.createHousehold();
  const itemId = await user.insert('items', {
    title: 'Bins',
    dueAt: `${today}T13:00:00Z`,
    recurrence: 'FREQ=DAILY',
    reminderOffsets: [1440],
  });
  server.clock.set(`${today}T13:02:00Z`);
  await server.runJobs();
  const mail = await server.mailbox.take(user.email, /^Reminder/);
  return { mail, itemId, tomorrow: addDays(today, 1) };
}

test('a reminder e-mail links to the occurrence that it is about', async () => {
  const { mail, itemId, tomorrow } = await receiveReminderMail();
  expect(mail.text).toContain(`http://porchnote.test/item/${itemId}?day=${tomorrow}`);
});

test('a reminder e-mail links to the notification settings', async () => {
  const { mail } = await receiveReminderMail();
  expect(mail.html).toContain('href="http://porchnote.test/notifications"');
});
