// The way in, through the screens.
import { randomUUID } from 'node:crypto';
import { byId } from './fixtures';

export const newAddress = (name) => `${name.toLowerCase()}-${randomUUID().slice(0, 8)}@example.com`;

export async function enter(page, testId, text) {
  await byId(page, testId).fill(text);
  await byId(page, testId).press('Enter');
}

export async function signUpOnScreen(page, server, name, email = newAddress(name)) {
  await enter(page, 'sign-in-email', email);
  await byId(page, 'sign-in-code').fill(await server.mailbox.code(email));
  await enter(page, 'welcome-name', name);
}

/** Starts on a tab, ends on Members, and gives the path in the e-mail. */
export async function inviteOnScreen(page, server, email, role) {
  await byId(page, 'tab-settings').click();
  await byId(page, 'settings-members').click();
  await byId(page, 'members-invite').click();
  await byId(page, `invite-role-${role}`).click();
  await enter(page, 'invite-email', email);
  return `/invite/${await server.mailbox.inviteToken(email)}`;
}
