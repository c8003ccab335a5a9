import { DEFAULT_CATEGORIES } from '@porchnote/core/ops/household';
import { call, signUp } from '../support/client';
import { byId, byText, expect, expectAccessible, test } from './fixtures';
import { enter, newAddress } from './signingIn';

test('acceptance 1: setup from empty', async ({ open, server }) => {
  const email = newAddress('Maya');
  const page = await open(null, '/', { timezoneId: 'America/New_York' });
  await enter(page, 'sign-in-email', 'maya@');
  await expect(byId(page, 'sign-in-email-error')).toContainText('like name@example.com');
  await expectAccessible(page);
  await enter(page, 'sign-in-email', `x${email}`);
  await byId(page, 'sign-in-change-address').click();
  await expect(byId(page, 'sign-in-email')).toHaveValue(`x${email}`);
  await enter(page, 'sign-in-email', ` ${email.toUpperCase()} `);
  const first = await server.mailbox.code(email);
  await byId(page, 'sign-in-code').fill(first === '000000' ? '111111' : '000000');
  await expect(byId(page, 'sign-in-code-error')).toContainText('wrong or has expired');
  await byId(page, 'sign-in-resend').click();
  const code = await server.mailbox.code(email);
  await expect(byId(page, 'sign-in-code')).toBeEmpty();
  await byId(page, 'sign-in-code').fill(` ${code.slice(0, 3)} ${code.slice(3)} `);

  const chooser = page.waitForEvent('filechooser');
  await byId(page, 'portrait-pick').click();
  await (await chooser).setFiles('assets/logo.png');
  await expect(byId(page, 'portrait-remove')).toBeVisible();
  await byId(page, 'welcome-name').fill(' Maya ');
  await enter(page, 'welcome-password', 'porch light');

  await expect(byId(page, 'setup-zone')).toContainText('New York');
  await byId(page, 'setup-zone').click();
  await byId(page, 'zones-search').fill('são paulo');
  await byId(page, 'zone-America/Sao_Paulo').click();
  await expect(byId(page, 'zones')).toHaveCount(0);
  await enter(page, 'setup-name', 'Home');
  await byId(page, 'templates-skip').click();
  await expect(byId(page, 'today-empty')).toContainText('Nothing planned');
  await byId(page, 'tab-lists').click();
  await expect(byId(page, 'category-row')).toContainText(
    DEFAULT_CATEGORIES.map(({ name }) => name),
  );
  await expect(byId(page, 'category-row')).toHaveCount(DEFAULT_CATEGORIES.length);
  await expect(byId(page, 'item-row')).toHaveCount(0);

  const maya = await signUp(server, 'Unused', { email });
  expect(maya.session.user).toMatchObject({
    displayName: 'Maya',
    hasPassword: true,
    photoUrl: expect.any(String),
  });
  expect((await maya.sync()).changes.households).toMatchObject([
    { name: 'Home', timeZone: 'America/Sao_Paulo' },
  ]);
});

test('the code step survives a reload, with the link that led to it', async ({ open, server }) => {
  const maya = await signUp(server, 'Maya');
  await maya.createHousehold();
  const page = await open(null, '/members');
  await enter(page, 'sign-in-email', maya.email);
  await expect(page).toHaveURL(/sign-in\/code/);
  await page.reload();
  await byId(page, 'sign-in-code').fill(await server.mailbox.code(maya.email));
  await expect(byId(page, 'members')).toContainText('Maya (you)');
  await expect(page).toHaveURL('/members');
});

test('a forgotten password is replaced with a code, which signs other devices out', async ({
  open,
  server,
}) => {
  const maya = await signUp(server, 'Maya', { password: 'the old one' });
  await maya.createHousehold();
  const [laptop, phone] = await Promise.all([open(maya, '/settings'), open(null, '/members')]);
  await expect(byId(laptop, 'settings-profile')).toBeVisible();

  await byId(phone, 'sign-in-email').fill(maya.email);
  await byId(phone, 'sign-in-use-password').click();
  await enter(phone, 'sign-in-password', 'a wrong guess');
  await expect(byId(phone, 'sign-in-password-error')).toContainText('don’t match');
  await byId(phone, 'sign-in-forgot').click();
  await byId(phone, 'sign-in-code').fill(await server.mailbox.code(maya.email));
  await expect(byId(phone, 'sign-in-new-password')).toBeFocused();
  await enter(phone, 'sign-in-new-password', 'the new one');
  await expect(byId(phone, 'members')).toContainText('Maya (you)');

  await expect(byId(laptop, 'session-ended')).toBeVisible();
  await expect(byId(laptop, 'sign-in-email')).toHaveValue(maya.email);
  await byId(laptop, 'sign-in-use-password').click();
  await enter(laptop, 'sign-in-password', 'the new one');
  await expect(byId(laptop, 'today')).toBeVisible();
});

test('Settings changes a password with the current one, or with a code', async ({
  open,
  server,
}) => {
  const maya = await signUp(server, 'Maya', { password: 'the first one' });
  await maya.createHousehold();
  const works = async (password) =>
    (await call(server, 'POST', '/auth/verify', { email: maya.email, password })).status === 200;
  const page = await open(maya, '/password');
  await byId(page, 'password-current').fill('a wrong guess');
  await enter(page, 'password-new', 'the second one');
  await expect(byId(page, 'password-current-error')).toContainText('not your current password');
  await byId(page, 'password-current').fill('the first one');
  await byId(page, 'password-save').click();
  await byId(page, 'settings-password').click();
  expect(await works('the second one')).toBe(true);

  await byId(page, 'password-forgot').click();
  await byId(page, 'sign-in-code').fill(await server.mailbox.code(maya.email));
  await enter(page, 'sign-in-new-password', 'the third one');
  await expect(byId(page, 'today-empty')).toBeVisible();
  expect(await works('the third one')).toBe(true);
});

test('changes made offline are kept, and signing out warns of them', async ({ open, family }) => {
  const page = await open(family.owner, '/household');
  await byId(page, 'household-name').click();
  await page.context().setOffline(true);
  await enter(page, 'rename-name', 'The Parkers');
  await byId(page, 'household-zone').click();
  await byId(page, 'zones-search').fill('kyiv');
  await byId(page, 'zone-Europe/Kiev').click();
  await expect(byText(page, 'All-day items keep their date')).toBeVisible();
  await byId(page, 'confirm-yes').click();
  await byId(page, 'household-back').click();
  await byId(page, 'tab-settings').click();
  await byId(page, 'account-sign-out').click();
  await expect(byText(page, '2 changes haven’t been sent')).toBeVisible();
  await byId(page, 'confirm-no').click();

  await byId(page, 'settings-profile').click();
  await byId(page, 'profile-name').fill('Mum');
  await byId(page, 'profile-save').click();
  await expect(byId(page, 'profile-error')).toContainText('Check your connection');
  await page.context().setOffline(false);
  await byId(page, 'profile-retry').click();
  await expect(byId(page, 'settings-profile')).toContainText('Mum');
  await expect
    .poll(async () => (await family.copilot.sync()).changes.households)
    .toMatchObject([{ name: 'The Parkers', timeZone: 'Europe/Kiev' }]);

  await byId(page, 'account-sign-out').click();
  await byId(page, 'confirm-yes').click();
  await expect(byId(page, 'sign-in-email')).toBeEmpty();
});
