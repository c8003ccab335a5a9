// Chromium's own notifications, the card that offers them, and their settings.
import type { Page } from '@playwright/test';
import { at, byId, byText, expect, expectAccessible, test } from './fixtures';

const ALLOWED = { permissions: ['notifications'] };
const MINUTE = 60_000;

const shown = (page: Page) =>
  page.evaluate(async () => {
    const notifications = await (await navigator.serviceWorker.ready).getNotifications();
    return notifications.map(({ title }) => title);
  });

/** Nothing can click the system's notification, so this gives the worker the event of a click. */
async function clickNotification(page: Page) {
  const [worker] = page.context().serviceWorkers();
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const click = new NotificationEvent('notificationclick', { notification });
    // Only a real click may keep the worker alive or move the focus.
    click.waitUntil = (work) => work.catch(() => {});
    self.dispatchEvent(click);
  });
}

const returnToApp = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('acceptance 8: the reminder shows five minutes later, and opens Item Detail', async ({
  family,
  open,
  server,
}) => {
  const { owner, helper } = family;
  const page = await open(helper, '/today', ALLOWED);
  await page.clock.install();
  await page.reload();
  const itemId = await owner.insert('items', {
    title: 'Pick up Noa',
    dueAt: new Date(Date.now() + 15 * MINUTE).toISOString(),
    reminderOffsets: [10],
    assigneeIds: [helper.id],
  });
  await expect(byText(page, 'Pick up Noa')).toBeVisible();

  await page.clock.fastForward(4 * MINUTE);
  expect(await shown(page)).toEqual([]);
  await page.clock.fastForward(MINUTE);
  await expect.poll(() => shown(page)).toEqual(['Pick up Noa']);
  const reports = () =>
    server.database.sql(
      `select platform, jsonb_array_length(reminders) as held
       from devices join sessions on id = session_id where user_id = $1`,
      [helper.id],
    );
  await expect.poll(reports).toEqual([{ platform: 'web', held: 1 }]);

  await clickNotification(page);
  await expect(page).toHaveURL(`/item/${itemId}`);
  await expect(byId(page, 'item-title')).toHaveText('Pick up Noa');
});

test('a note’s notification opens that note', async ({ family: { owner, helper }, open }) => {
  const task = { title: 'Swimming', dueAt: at(0, '17:00'), assigneeIds: [helper.id] };
  const itemId = await owner.insert('items', task);
  const page = await open(helper, '/today', ALLOWED);
  await expect(byText(page, 'Swimming')).toBeVisible();
  expect(await shown(page)).toEqual([]);

  const noteId = await owner.insert('notes', { itemId, body: 'Bring goggles' });
  await expect.poll(() => shown(page)).toEqual(['New note on Swimming']);
  await clickNotification(page);
  await expect(page).toHaveURL(`/item/${itemId}?noteId=${noteId}`);
  await expect(byId(page, 'note')).toContainText('Bring goggles');
});

test('a refusal is said on Today until dismissed, and an incident still gets through', async ({
  family: { owner, helper },
  open,
}) => {
  const page = await open(owner);
  await expect(byText(page, 'Nothing planned')).toBeVisible();
  await expect(byId(page, /^reminders-/)).toHaveCount(0);
  const event = { kind: 'event', title: 'Date night', startAt: at(0, '18:00') };
  const itemId = await owner.insert('items', { ...event, assigneeIds: [helper.id] });
  await expect(byId(page, 'reminders-ask')).toBeVisible();
  await expectAccessible(page);

  await byId(page, 'reminders-turn-on').click();
  // Granting one permission makes Chromium refuse all the others.
  await page.context().grantPermissions(['clipboard-read']);
  await returnToApp(page);
  await expect(byId(page, 'reminders-off')).toContainText('Reminders are off on this device');
  await byId(page, 'reminders-off-dismiss').click();
  await owner.insert('notes', { itemId, body: 'Back by eleven' });
  await page.reload();
  await expect(byText(page, 'Date night')).toBeVisible();
  await expect(byId(page, /^reminders-/)).toHaveCount(0);

  await helper.insert('notes', { itemId, body: 'Bumped his head', logKind: 'incident' });
  await expect(byId(page, 'toast')).toContainText('Rosa logged an incident on Date night');
  await byId(page, 'toast-action').click();
  await expect(byId(page, 'note').last()).toContainText('Bumped his head');
});

test('a partly typed digest time blocks Save', async ({ open, family }) => {
  const page = await open(family.owner, '/notifications');
  await byId(page, 'prefs-digest').click();
  await byId(page, 'prefs-digestTime').press('Backspace');
  await byId(page, 'notifications-save').click();
  await expect(byId(page, 'prefs-digestTime-error')).toHaveText('Choose a time.');
});

test('settings survive a failed save, and follow the device’s permission', async ({
  family: { owner },
  open,
}) => {
  const page = await open(owner, '/notifications');
  await byId(page, 'prefs-digest').click();
  await byId(page, 'prefs-digestTime').fill('06:15');
  await byId(page, 'prefs-quiet').click();
  await expect(byText(page, /so it comes at 7:00\sAM/)).toBeVisible();
  await byId(page, 'prefs-mentionEmails').click();
  await byId(page, 'prefs-quietEnd').fill('22:00');
  await byId(page, 'notifications-save').click();
  await expect(byId(page, 'prefs-quietEnd-error')).toContainText('differs from the start');
  await expectAccessible(page);

  await page.context().grantPermissions(['notifications']);
  await returnToApp(page);
  await expect(byId(page, 'this-device')).toContainText('Reminders are on');

  await byId(page, 'prefs-quietEnd').fill('06:00');
  await page.context().setOffline(true);
  await byId(page, 'notifications-save').click();
  await expect(byId(page, 'notifications-error')).toBeVisible();
  await page.context().setOffline(false);
  await byId(page, 'notifications-retry').click();
  await expect(byId(page, 'notifications')).toBeHidden();
  expect((await owner.ok('GET', '/me')).prefs).toEqual({
    digestTime: '06:15',
    quietStart: '22:00',
    quietEnd: '06:00',
    mentionEmails: false,
    reminderEmails: true,
  });
});
