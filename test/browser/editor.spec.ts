import sharp from 'sharp';
import { expectSynced, save, tap } from './editorSteps';
import { at, byId, byText, day, expect, expectAccessible, test } from './fixtures';

test('S2: five fast taps on Save make one item', async ({ family, open }) => {
  const page = await open(family.owner, '/edit');
  await tap(page, 'item-editor-save');
  await expect(byId(page, 'item-title-error')).toHaveText('Give it a title.');
  await byId(page, 'item-title').fill('Buy stamps');
  await expect(byId(page, 'item-editor-error')).toHaveCount(0);
  await byId(page, 'item-editor-save').evaluate(async (button: HTMLElement) => {
    for (let taps = 0; taps < 5; taps++) {
      button.click();
      await new Promise(requestAnimationFrame);
    }
  });
  await expect(byId(page, 'item')).toBeVisible();
  await expect(byId(page, 'pending')).toHaveCount(0);
  await expectSynced(family.copilot, 'items').toMatchObject([{ title: 'Buy stamps' }]);
});

test('a partly typed time blocks Save until it is completed', async ({ family, open }) => {
  const page = await open(family.owner, `/edit?date=${day(1)}`);
  await byId(page, 'item-title').fill('Dentist');
  await byId(page, 'item-time').pressSequentially('08');
  await tap(page, 'item-editor-save');
  await expect(byId(page, 'item-editor-error')).toContainText('unfinished date or time');
  await expect(byId(page, 'item-time-error')).toBeVisible();
  await byId(page, 'item-time').fill('08:30');
  await save(page);
  await expectSynced(family.owner, 'items').toMatchObject([{ dueAt: at(1, '08:30') }]);
});

test('a failed save keeps the checklist and photos, and Retry saves them', async ({
  family,
  open,
}) => {
  const page = await open(family.owner, '/edit');
  await byId(page, 'item-title').fill('Picnic');
  await byId(page, 'item-entry-new').fill('- Rug\n- Plates\n- Cups');
  await page.keyboard.type('Hats\nIce');
  await byId(page, 'item-entry-0').fill('Big rug');
  await tap(page, 'item-entry-1-remove', 'item-entries-reorder', 'item-entry-2-up');

  const buffer = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'item-add-photos'),
  ]);
  await chooser.setFiles(
    [...'abcdef'].map((name) => ({ name: `${name}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await expect(byId(page, 'picked-photo')).toHaveCount(5);
  await expect(byId(page, 'item-add-photos')).toHaveCount(0);

  const freeTheDisk = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await tap(page, 'item-editor-save');
  await expect(byId(page, 'item-editor-error')).toContainText('Free up some space');
  await expect(byId(page, 'item-title')).toHaveValue('Picnic');

  await freeTheDisk.evaluate((free) => free());
  await tap(page, 'item-editor-retry');
  await expectSynced(family.copilot, 'attachments').toHaveLength(5);
  await expectSynced(family.copilot, 'checklistEntries', (rows) =>
    rows.sort((a, b) => a.position - b.position).map(({ text }) => text),
  ).toEqual(['Big rug', 'Hats', 'Cups', 'Ice']);
});

test('B3: a night out from 20:00 to 01:00, entered far from home', async ({ family, open }) => {
  const page = await open(family.owner, '/edit?kind=event', { timezoneId: 'Asia/Kolkata' });
  await byId(page, 'item-title').fill('Night out');
  await tap(page, 'item-tomorrow');
  await byId(page, 'item-time').fill('20:00');
  await byId(page, 'item-end-time').fill('01:00');
  // Switching "All day" on and off again restores both times.
  await tap(page, 'item-all-day', 'item-all-day');
  await expect(byId(page, 'item-next-day')).toContainText('Ends the next day');
  await expect(byId(page, 'item-zone')).toContainText('Times are your household’s');
  await byId(page, 'item-emergencyNote').fill('Call us first');

  await tap(
    page,
    'item-reminders',
    'item-reminder-60',
    'item-visibility',
    'item-visibility-managers',
  );
  await expectAccessible(page);
  await tap(page, `item-assignee-${family.helper.id}`, 'confirm-yes');
  await expect(byId(page, 'item-visibility')).toContainText('You, Dan and Rosa');
  await save(page);
  await expectSynced(family.helper, 'items').toMatchObject([
    { startAt: at(1, '20:00'), endAt: at(2, '01:00'), reminderOffsets: [60] },
  ]);
  await expectSynced(family.helper, 'caregiverInfo').toMatchObject([
    { emergencyNote: 'Call us first' },
  ]);
});

test('an edit names new readers, and survives the other parent’s edit and deletion', async ({
  family,
  open,
}) => {
  const { owner, copilot, helper } = family;
  const id = await copilot.insert('items', {
    kind: 'event',
    title: 'Dinner',
    startAt: at(1, '19:00'),
  });
  await copilot.insert('notes', { itemId: id, body: 'Between us' });
  await copilot.write('caregiverInfo', 'update', { itemId: id, routinesNote: 'Bed at 8' });
  const page = await open(owner, `/item/${id}`);

  await tap(page, 'item-edit', 'item-kind-task');
  await expect(byId(page, 'item-kind-notice')).toContainText('hidden until this is an event again');
  await tap(page, 'item-kind-event', 'item-noDate');
  await expect(byId(page, 'item-undated-notice')).toContainText('keeps its texts');
  await byId(page, 'item-description').fill('Table for two');
  await copilot.write('items', 'update', { id, title: 'Theatre' });
  await expect(page.getByTestId('item')).toContainText('Theatre');
  await expect(byId(page, 'item-title')).toHaveValue('Dinner');

  await tap(page, 'item-visibility', `item-viewer-${helper.id}`);
  await expect(byId(page, 'item-visibility-private')).toBeDisabled();
  await tap(page, 'item-editor-save');
  await expect(
    byText(page, 'Rosa will be able to read the note on it and the caregiver briefing.'),
  ).toBeVisible();
  await tap(page, 'confirm-yes');
  await expectSynced(helper, 'items').toMatchObject([
    { title: 'Theatre', description: 'Table for two' },
  ]);

  await tap(page, 'item-edit');
  await byId(page, 'item-description').fill('Row F');
  await copilot.write('items', 'delete', { id });
  await expect(byId(page, 'item-editor-removed')).toBeVisible();
  await save(page);
  await expect(byText(page, 'Row F')).toBeVisible();
  await expectSynced(copilot, 'caregiverInfo').toMatchObject([{ routinesNote: 'Bed at 8' }]);
});

test('a helper who opens the editor is told who can edit', async ({ family, open }) => {
  const page = await open(family.helper, '/edit');
  await expect(byText(page, 'The owner and copilots add and edit items')).toBeVisible();
  await tap(page, 'item-editor-leave');
  await expect(page).toHaveURL(/today/);
});
