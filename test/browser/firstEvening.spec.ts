// The product's main job from an empty database, with nothing set up behind the screens.
import { byId, expect, test } from './fixtures';
import { enter, inviteOnScreen, newAddress, signUpOnScreen } from './signingIn';

const CARE_NOTES = {
  emergencyNote: 'The auto-injector is in the hall drawer.',
  contactsNote: 'Ana next door has a key.',
  routinesNote: 'One chapter, then lights out.',
};

test('a parent hands an evening to a new sitter, who answers from offline', async ({
  open,
  server,
}) => {
  const maya = await open(null, '/');
  await signUpOnScreen(maya, server, 'Maya');
  await enter(maya, 'setup-name', 'Home');
  await byId(maya, 'templates-skip').click();
  const email = newAddress('Sam');

  const sam = await open(null, await inviteOnScreen(maya, server, email, 'helper'));
  await byId(sam, 'invitation-sign-in').click();
  await signUpOnScreen(sam, server, 'Sam', email);
  await byId(sam, 'invitation-accept').click();
  await expect(byId(sam, 'today-empty')).toBeVisible();

  await byId(maya, 'members-back').click();
  await byId(maya, 'tab-today').click();
  await byId(maya, 'add-item').click();
  await byId(maya, 'choice-event').click();
  await byId(maya, 'item-title').fill('Date night');
  await byId(maya, 'item-tomorrow').click();
  await byId(maya, 'item-time').fill('18:30');
  await byId(maya, /^item-assignee-/)
    .filter({ hasText: 'Sam' })
    .click();
  for (const [field, text] of Object.entries(CARE_NOTES))
    await byId(maya, `item-${field}`).fill(text);
  await byId(maya, 'item-editor-save').click();

  await byId(sam, 'item-open').filter({ hasText: 'Date night' }).click();
  await byId(sam, 'briefing-open').click();
  for (const text of Object.values(CARE_NOTES))
    await expect(byId(sam, 'briefing')).toContainText(text);
  await byId(sam, 'briefing-back').click();

  await sam.context().setOffline(true);
  await byId(sam, 'note-input').fill('Both asleep by eight.');
  await byId(sam, 'note-send').click();
  await byId(sam, 'item-check').click();
  await expect(byId(sam, 'item-check')).toBeChecked();
  await expect(byId(sam, 'note')).toContainText('Waiting to send');
  await expect(byId(maya, 'item-check')).not.toBeChecked();
  await expect(byId(maya, 'note')).toHaveCount(0);

  await sam.context().setOffline(false);
  await expect(byId(maya, 'note')).toContainText('Both asleep by eight.');
  await expect(byId(maya, 'item-check')).toBeChecked();
  await expect(byId(maya, 'item-status')).toContainText('Sam');
});
