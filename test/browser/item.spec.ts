import { randomUUID } from 'node:crypto';
import { at, byId, byText, day, expect, expectAccessible, test } from './fixtures';

const daily = () => ({ title: 'Feed the cat', dueAt: at(0, '18:00'), recurrence: 'FREQ=DAILY' });

test('each date has its own ticks, and the next one says how it went last time', async ({
  family: { owner, helper },
  open,
}) => {
  const itemId = await owner.insert('items', { ...daily(), assigneeIds: [helper.id] });
  await owner.insert('checklistEntries', { itemId, text: 'Fresh water' });
  await helper.insert('notes', { itemId, day: day(0), body: 'One tin left' });
  const page = await open(helper, `/item/${itemId}`);
  await byId(page, 'checklist-entry').click();
  await byId(page, 'item-check').click();
  await expect(byId(page, 'item-history')).toContainText('Done by Rosa');
  await expect(byId(page, 'last-time')).toHaveCount(0);

  await byId(page, 'item-next').click();
  await expect(byId(page, 'item-when')).toContainText('Tomorrow');
  await expect(byId(page, 'item-check')).not.toBeChecked();
  await expect(byId(page, 'checklist-progress')).toHaveText('0/1');
  await expect(byId(page, 'last-time')).toContainText(/Done by Rosa.*One tin left/);
  await expectAccessible(page);
  await byId(page, 'item-previous').click();
  await expect(byId(page, 'checklist-progress')).toHaveText('1/1');
});

test('B4: a later part’s viewer gets the pins and their links, and is told why they can’t write', async ({
  family: { owner, helper },
  open,
}) => {
  const itemId = await owner.insert('items', daily());
  const pin = await owner.insert('notes', { itemId, body: 'Vet (202) 555-0142, gate 4821' });
  await owner.insert('notes', { itemId, body: 'Between us' });
  await owner.write('notes', 'update', { id: pin, pinned: true });
  const newId = randomUUID();
  await owner.write('items', 'split', {
    id: itemId,
    newId,
    day: day(1),
    sharedWithIds: [helper.id],
  });

  const rosa = await open(helper, `/item/${newId}`);
  const links = byId(rosa, 'need-to-know').getByRole('link');
  await expect(links).toHaveAttribute('href', 'tel:+12025550142');
  await expect(byText(rosa, 'Between us')).toHaveCount(0);
  await expect(byId(rosa, 'note-read-only')).toContainText('assign it to you');
  await expect(byId(rosa, /^(note-input|item-edit)$/)).toHaveCount(0);

  const maya = await open(owner, `/item/${newId}?day=${day(0)}`);
  await expect(byId(maya, 'note-audience')).toHaveText('Dan will see this');
  await byId(maya, 'item-next').click();
  await expect(byId(maya, 'note-audience')).toHaveText(
    /^(Dan and Rosa|Rosa and Dan) will see this/,
  );
});

test('one date or the whole series is deleted, with Undo', async ({ family: { owner }, open }) => {
  const itemId = await owner.insert('items', daily());
  const page = await open(owner, `/item/${itemId}`);
  const remove = async (scope: string) => {
    for (const id of ['item-menu', 'choice-delete', scope]) await byId(page, id).click();
  };
  const stored = async () => (await owner.sync()).changes;
  const skipped = async () =>
    (await stored()).occurrences.filter(({ status }) => status === 'skipped').map((o) => o.day);

  await remove('choice-one');
  await expect.poll(skipped).toEqual([day(0)]);
  await byId(page, 'toast-action').click();
  await expect.poll(skipped).toEqual([]);

  await page.goto(`/item/${itemId}`);
  await remove('choice-series');
  await expect.poll(async () => (await stored()).items ?? []).toHaveLength(0);
  await byId(page, 'toast-action').click();
  await expect.poll(async () => (await stored()).items ?? []).toHaveLength(1);
});

test('B2: the author of a text that lost is told, and can restore it', async ({
  family: { owner, copilot },
  open,
}) => {
  const itemId = await owner.insert('items', { title: 'Out', kind: 'event', startAt: at(1) });
  await owner.write('caregiverInfo', 'update', { itemId, emergencyNote: 'Ring us' });
  const before = { emergencyNote: 'Ring us' };
  await owner.write('caregiverInfo', 'update', { itemId, emergencyNote: 'Hall drawer', before });
  await copilot.write('caregiverInfo', 'update', { itemId, emergencyNote: 'Red bag', before });

  const page = await open(owner, `/item/${itemId}`);
  await byId(page, 'conflict-open').click();
  await expect(byId(page, 'version-current')).toContainText('Red bag');
  await expectAccessible(page);
  await byId(page, 'version-restore').first().click();
  await expect(byId(page, 'version-current')).toContainText('Hall drawer');
  await expect(byId(page, 'version').first()).toContainText('Red bag');
});
