import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { at, byId, byText, expect, expectAccessible, test } from './fixtures';

const note = (page: Page, text: string) => byId(page, 'note').filter({ hasText: text });

async function write(page: Page, text: string) {
  await byId(page, 'note-input').fill(text);
  await byId(page, 'note-send').click();
  await expect(byId(page, 'note-input')).toHaveValue('');
}

async function fromMenu(page: Page, text: string, action: string) {
  await note(page, text).getByTestId('note-menu').click();
  await byId(page, action).first().click();
}

const today = () => ({ dueAt: at(0, '18:00') });

test('acceptance 10, N2: a parent, a copilot and a helper who is offline for a while', async ({
  family: { owner, copilot, helper },
  open,
}) => {
  const fields = { title: 'Pick up prescription', assigneeIds: [helper.id], ...today() };
  const path = `/item/${await owner.insert('items', fields)}`;
  const [maya, dan, rosa] = await Promise.all([
    open(owner, path),
    open(copilot),
    open(helper, path),
  ]);

  await expect(byId(maya, 'note-audience')).toHaveText(
    /^(Dan and Rosa|Rosa and Dan) will see this/,
  );
  await write(maya, '@rosa it is under Joe’s name');
  await expect(byId(rosa, 'mention')).toHaveText('@rosa');
  await expect(byId(maya, 'note-seen')).toHaveText('Seen by Rosa');
  await expect(byId(dan, 'note-count')).toHaveAccessibleName('1 note, 1 new');

  await rosa.context().setOffline(true);
  await byId(rosa, 'item-check').click();
  await byId(rosa, 'toast-add-note').click();
  await expect(byId(rosa, 'note-input')).toBeFocused();
  await byId(rosa, 'note-input').fill('They only had half');
  await byId(rosa, 'note-send').dblclick();
  await expect(note(rosa, 'They only had half')).toContainText('Waiting to send');
  await fromMenu(maya, 'Joe’s name', 'note-pin');
  await expect(byId(maya, 'note')).toHaveCount(1);

  await rosa.context().setOffline(false);
  await expect(byId(maya, 'item-status')).toContainText('Done by Rosa');
  await expect(byId(maya, 'activity')).toContainText('Rosa completed this');
  await expect(note(maya, 'They only had half')).toHaveCount(1);
  await expect(byId(rosa, 'need-to-know')).toContainText('Joe’s name');
  await fromMenu(maya, 'They only had half', 'react');
  await expect(byId(rosa, 'reaction')).toHaveAccessibleName('Thumbs up from Maya');
  await expectAccessible(rosa);

  await expect(byId(dan, 'unread-notes')).toContainText('2 new notes');
  await byId(dan, 'unread-thread').click();
  await expect(byId(rosa, 'note-seen')).toHaveText(/Seen by (Maya and Dan|Dan and Maya)/);
  await expect(byId(dan, 'new-line')).toBeVisible();
  await byId(dan, 'item-back').click();
  await expect(byId(dan, 'note-count')).toHaveAccessibleName('2 notes');
  await expect(byId(dan, 'unread-notes')).toHaveCount(0);
});

test('N1: a draft stays with its item through a restart, and when the item is removed', async ({
  family: { owner, copilot },
  open,
}) => {
  const first = await owner.insert('items', { title: 'Forest school' });
  await owner.insert('items', { title: 'Dentist', ...today() });
  const page = await open(owner, `/item/${first}`);
  await byId(page, 'note-input').fill('bring boots');
  await byId(page, 'item-back').click();
  await byText(page, 'Dentist').click();
  await expect(byId(page, 'note-input')).toHaveValue('');
  await page.goto(`/item/${first}`);
  await expect(byId(page, 'note-input')).toHaveValue('bring boots');

  await copilot.write('items', 'delete', { id: first });
  await expect(byId(page, 'item-removed')).toContainText('This item was removed');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await byId(page, 'left-draft-copy').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('bring boots');
});

test('N3: the limit counts characters, and a note over it stays in the field', async ({
  family: { owner },
  open,
}) => {
  const page = await open(owner, `/item/${await owner.insert('items', { title: 'Packing' })}`);
  const fits = `${'a'.repeat(999)}🙂`;
  await byId(page, 'note-input').fill(fits);
  await expect(byId(page, 'note-counter')).toHaveText('0 left');
  await write(page, fits);

  await byId(page, 'note-input').fill(`a${fits}`);
  await byId(page, 'note-send').click();
  await expect(byId(page, 'note-problem')).toContainText('1 character too many');
  await expect(byId(page, 'note-input')).toHaveValue(`a${fits}`);
  await write(page, 'shorter');
  const bodies = async () => (await owner.sync()).changes.notes?.map(({ body }) => body).sort();
  await expect.poll(bodies).toEqual([fits, 'shorter']);
});

test('N8: a note that arrives late is unread, though later ones were read', async ({
  family: { owner, copilot },
  open,
}) => {
  const itemId = await owner.insert('items', { title: 'Swimming', ...today() });
  const writtenAt = (time: string, body: string, id = randomUUID()) =>
    owner.send(owner.op('notes', 'insert', { id, itemId, body }, at(-1, time))).then(() => id);
  await copilot.write('notes', 'see', { ids: [await writtenAt('18:30', 'Towel is dry')] });
  const page = await open(copilot);
  await expect(byId(page, 'note-count')).toHaveAccessibleName('1 note');

  await writtenAt('18:00', 'Goggles are in the car');
  await expect(byId(page, 'note-count')).toHaveAccessibleName('2 notes, 1 new');
  await expect(byId(page, 'note-count')).toContainText('1 new');
  await byId(page, 'unread-thread').click();
  await expect(note(page, 'Goggles')).toHaveAttribute('aria-current', 'true');
});

test('editing keeps the draft, deleting can be undone, and the menu works by keyboard', async ({
  family: { owner, copilot },
  open,
}) => {
  const itemId = await owner.insert('items', { title: 'Party' });
  await copilot.insert('notes', { itemId, body: 'Cake is ordered' });
  const page = await open(owner, `/item/${itemId}`);
  const input = byId(page, 'note-input');
  await input.pressSequentially('Ask @');
  await expect(byId(page, 'mention-option')).toHaveAccessibleName('Mention Dan');
  await byId(page, 'mention-option').click();
  await expect(input).toHaveValue('Ask @Dan ');
  await input.fill('@Rosa');
  await expect(byId(page, 'note-problem')).toContainText('Rosa can’t see this item');
  await write(page, 'Ten baloons');

  await input.fill('half a thought');
  await note(page, 'baloons').getByTestId('note-menu').press('Enter');
  await expectAccessible(page);
  await byId(page, 'note-edit').press('Enter');
  await expect(input).toHaveValue('Ten baloons');
  await expect(input).toBeFocused();
  await input.fill('Ten balloons');
  await input.press('Control+Enter');
  await expect(note(page, 'Ten balloons')).toContainText('edited');
  await expect(input).toHaveValue('half a thought');

  await note(page, 'Cake').getByTestId('note-menu').click();
  await expect(byId(page, 'note-edit')).toHaveCount(0);
  await byId(page, 'note-delete').click();
  await expect.poll(async () => (await copilot.sync()).changes.notes).toHaveLength(1);
  await byId(page, 'toast-action').click();
  await expect(note(page, 'Cake')).toBeVisible();
});

test('a long thread opens at the top, and only what was on screen counts as read', async ({
  family: { owner, copilot },
  open,
}) => {
  const itemId = await owner.insert('items', { title: 'Grandpa’s week' });
  const ids = Array.from({ length: 400 }, () => randomUUID());
  const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();
  const add = (id: string, body: string, age: number) =>
    copilot.op('notes', 'insert', { id, itemId, body }, minutesAgo(age));
  await copilot.send(...ids.map((id, n) => add(id, `Note ${n}.`, 400 - n)));
  await owner.write('notes', 'see', { ids: ids.slice(0, 300) });
  const isSeen = async (n: number) =>
    (await copilot.sync()).changes.notes.find(({ id }) => id === ids[n]).seenBy.length > 0;

  const page = await open(owner, `/item/${itemId}`);
  await expect(byId(page, 'jump-new')).toHaveAccessibleName('100 new notes');
  await expect(byId(page, 'item-title')).toBeInViewport();
  await byId(page, 'jump-new').click();
  await expect(byId(page, 'new-line')).toBeInViewport();
  await expect.poll(() => isSeen(300)).toBe(true);
  expect(await isSeen(320)).toBe(false);

  const place = async () => (await note(page, 'Note 302.').boundingBox()).y;
  const before = await place();
  const waiting = await byId(page, 'jump-new').getAttribute('aria-label');
  await copilot.send(add(randomUUID(), 'Sent late', 103.5), add(randomUUID(), 'Just now', 0));
  await expect(byId(page, 'jump-new')).not.toHaveAccessibleName(waiting);
  await expect.poll(place).toBeCloseTo(before, -1);

  await write(page, 'All caught up');
  await expect(note(page, 'All caught up')).toBeInViewport({ ratio: 1 });
  await byId(page, 'jump-top').click();
  await expect(byId(page, 'item-title')).toBeInViewport();

  await page.goto(`/item/${itemId}?noteId=${ids[280]}`);
  await expect(note(page, 'Note 280.')).toBeInViewport();
});

test('the last visible note stays in the viewport when the keyboard opens', async ({
  family: { owner },
  open,
}) => {
  const description = 'Line\n'.repeat(10);
  const itemId = await owner.insert('items', { title: 'Pharmacy', description });
  await owner.insert('notes', { itemId, body: 'They only had half' });
  const page = await open(owner, `/item/${itemId}`, { viewport: { width: 390, height: 844 } });
  await expect(byId(page, 'note')).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 390, height: 480 });
  await expect(byId(page, 'item-title')).not.toBeInViewport();
  await expect(byId(page, 'note')).toBeInViewport({ ratio: 1 });
});

test('a helper who is unassigned while typing can copy the draft', async ({
  family: { owner, helper },
  open,
}) => {
  const fields = { title: 'Pharmacy', visibility: 'household', assigneeIds: [helper.id] };
  const id = await owner.insert('items', fields);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(helper, `/item/${id}`, { permissions });
  await byId(page, 'note-input').fill('They only had half');

  await owner.write('items', 'update', { id, assigneeIds: [] });
  await byId(page, 'note-copy-draft').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('They only had half');
});

test('typing continues after a mention inserted in the middle of the text', async ({
  family: { owner },
  open,
}) => {
  const page = await open(owner, `/item/${await owner.insert('items', { title: 'Party' })}`);
  const input = byId(page, 'note-input');
  await input.fill(' bring cake');
  await input.press('Home');
  await page.keyboard.type('@d');
  await byId(page, 'mention-option').click();
  await page.keyboard.type('please ');
  await expect(input).toHaveValue('@Dan please bring cake');
});
