import { signUp } from '../support/client';
import { byId, byText, expect, expectAccessible, test } from './fixtures';
import { enter, inviteOnScreen, newAddress, signUpOnScreen } from './signingIn';

async function pick(page, row, choice) {
  await byId(page, row).click();
  await byId(page, `choice-${choice}`).click();
}

test('acceptance 4: invite copilot, with a link that survives sign-up and a reload', async ({
  open,
  server,
}) => {
  const owner = await signUp(server, 'Maya');
  await owner.createHousehold();
  const maya = await open(owner);
  const email = newAddress('Dan');
  const link = await inviteOnScreen(maya, server, email, 'copilot');
  await expect(byId(maya, `invited-${email}`)).toContainText('Copilot');
  await expectAccessible(maya);

  const dan = await open(null, link);
  await expect(byId(dan, 'invitation')).toContainText(/Maya invited you to.*Home.*a copilot/);
  await byId(dan, 'invitation-sign-in').click();
  await expect(dan).toHaveURL(/sign-in/);
  await dan.reload();
  await expect(byId(dan, 'sign-in-email')).toHaveValue(email);
  await signUpOnScreen(dan, server, 'Dan');
  await expect(byId(dan, 'invitation')).toContainText(`This was sent to ${email}`);
  await byId(dan, 'invitation-accept').click();
  await expect(byId(maya, /^member-/)).toHaveText([/Maya.*Owner/, /Dan.*Copilot/]);
  await expect(byId(maya, `invited-${email}`)).toHaveCount(0);

  const titles = async () => ((await owner.sync()).changes.items ?? []).map(({ title }) => title);
  await pick(dan, 'add-item', 'item');
  await byId(dan, 'item-title').fill('Book the dentist');
  await byId(dan, 'item-editor-save').click();
  await expect.poll(titles).toEqual(['Book the dentist']);
  await pick(dan, 'item-menu', 'delete');
  await expect.poll(titles).toEqual([]);
});

test('an invitation is resent, declined, renewed and withdrawn, and its link says which', async ({
  open,
  server,
  family,
}) => {
  const email = newAddress('Sam');
  const row = `invited-${email}`;
  const nextLink = async () => `/invite/${await server.mailbox.inviteToken(email)}`;
  const dan = await open(family.copilot, '/members');
  await byId(dan, 'members-invite').click();
  await expect(byId(dan, /^invite-role-(helper|copilot)$/)).toHaveText([/Helper/]);
  await enter(dan, 'invite-email', email);
  const replaced = await nextLink();
  await pick(dan, row, 'send');
  const resent = await nextLink();

  const sam = await open(null, replaced);
  await expect(byId(sam, 'invitation-unknown')).toContainText('latest invitation');
  await sam.goto(resent);
  await byId(sam, 'invitation-decline').click();
  await byId(sam, 'confirm-yes').click();
  await expect(byId(sam, 'invitation-declined')).toContainText('ask Dan for a new one');
  await expect(byId(dan, row)).toContainText('Declined');

  await pick(dan, row, 'send');
  const renewed = await nextLink();
  await expect(byId(dan, row)).toContainText('Invited');
  await pick(dan, row, 'revoke');
  await expect(byId(dan, row)).toHaveCount(0);
  await sam.goto(renewed);
  await expect(byId(sam, 'invitation-revoked')).toBeVisible();
  await byId(sam, 'invitation-continue').click();
  await expect(sam).toHaveURL(/sign-in$/);

  await dan.context().setOffline(true);
  await expect(byId(dan, 'members-offline')).toContainText('need a connection');
  await expect(byId(dan, 'members-invite')).toBeDisabled();
});

test('a sitter pastes links until one works, then switches households', async ({
  open,
  server,
  family,
}) => {
  const { helper, householdId } = family;
  const ana = await signUp(server, 'Ana');
  await ana.createHousehold('Next door');
  const expired = await ana.invite(newAddress('Late'), 'helper');
  await server.database.sql(`update invites set expires_at = '2020-01-01' where id = $1`, [
    expired.id,
  ]);
  const used = await ana.invite(family.copilot.email, 'helper');
  await family.copilot.ok('POST', '/invites/accept', { token: used.token });
  const good = await ana.invite(helper.email, 'helper');

  const page = await open(helper, '/setup');
  const paste = ({ token }) => enter(page, 'setup-link', `Join us: ${server.url}/invite/${token}.`);
  for (const [invite, state] of [
    [expired, 'expired'],
    [used, 'accepted'],
  ]) {
    await paste(invite);
    await expect(byId(page, `invitation-${state}`)).toContainText('ask Ana');
    await byId(page, 'invitation-back').click();
  }
  await page.context().setOffline(true);
  await paste(good);
  await expect(byId(page, 'invitation-failed')).toContainText('Check your connection');
  await page.context().setOffline(false);
  await byId(page, 'invitation-accept').click();
  await expect(byId(page, 'today')).toContainText('Next door');

  await byId(page, 'tab-settings').click();
  await byId(page, `settings-switch-${householdId}`).click();
  await byId(page, 'tab-today').click();
  await expect(byId(page, 'today')).toContainText('Home');
  await page.goto(`/invite/${good.token}`);
  await expect(byId(page, 'invitation-member')).toContainText('already in Next door');
  await byId(page, 'invitation-continue').click();
  await byId(page, 'tab-settings').click();
  await byId(page, 'settings-household').click();
  await byId(page, 'household-leave').click();
  await expect(byText(page, 'Leave Next door?')).toBeVisible();
  await byId(page, 'confirm-yes').click();
  await byId(page, 'tab-today').click();
  await expect(byId(page, 'today')).toContainText('Home');
});

test('the owner hands over, leaves and deletes their account; the new one winds up', async ({
  open,
  family,
}) => {
  const { owner, copilot, helper } = family;
  const [maya, dan] = await Promise.all([open(owner, '/settings'), open(copilot, '/members')]);
  await pick(maya, 'account-delete', 'Household');
  await byId(maya, 'household-leave').click();
  await expect(byText(maya, 'Hand over before you leave')).toBeVisible();
  await byId(maya, 'confirm-yes').click();
  await pick(maya, `member-${copilot.id}`, 'owner');
  await byId(maya, 'confirm-yes').click();
  await expect(byId(maya, `member-${owner.id}`)).toContainText('Copilot');
  await byId(maya, 'members-back').click();
  await byId(maya, 'household-leave').click();
  await byId(maya, 'confirm-yes').click();
  await expect(byId(maya, 'setup')).toBeVisible();
  await expect(byId(dan, /^member-/)).toHaveText([/Dan.*Owner/, /Rosa.*Helper/]);

  await byId(maya, 'account-delete').click();
  await byId(maya, 'confirm-yes').click();
  await expect(byId(maya, 'sign-in-email')).toBeEmpty();
  expect((await owner.call('GET', '/me')).status).toBe(401);

  await pick(dan, `member-${helper.id}`, 'copilot');
  await byId(dan, 'confirm-yes').click();
  await expect(byId(dan, `member-${helper.id}`)).toContainText('Copilot');
  await pick(dan, `member-${helper.id}`, 'remove');
  await byId(dan, 'confirm-yes').click();
  await expect(byId(dan, /^member-/)).toHaveCount(1);

  await dan.goto('/household');
  await byId(dan, 'household-delete').click();
  await byId(dan, 'delete-household-confirm').click();
  await expect(byId(dan, 'delete-household-name-error')).toContainText('Type “Home”');
  await byId(dan, 'delete-household-name').fill('home ');
  await byId(dan, 'delete-household-confirm').click();
  await expect(byId(dan, 'setup')).toBeVisible();
  expect((await copilot.ok('GET', '/me')).households).toEqual([]);
});

test('the browser’s back button asks before it discards text typed in a sheet', async ({
  open,
  family,
}) => {
  const page = await open(family.owner, '/settings');
  await page.getByRole('button', { name: /^Members/ }).click();
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await byId(page, 'invite-email').fill('gran@example.com');
  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(byId(page, 'invite-email')).toHaveValue('gran@example.com');
});
