import { weekdayOf } from '@porchnote/core/time';
import { expectSynced, save, tap } from './editorSteps';
import { at, byId, byText, day, expect, test } from './fixtures';

test('acceptance 7: weekly recurrence', async ({ family, open }) => {
  const monday = (7 - weekdayOf(day(0))) % 7;
  const page = await open(family.owner, '/edit');
  await byId(page, 'item-title').fill('Bins out');
  await byId(page, 'item-date').fill(day(monday));
  await tap(page, 'item-kind-chore', 'item-repeat', 'item-repeat-weekly', 'item-weekday-3');
  await save(page);
  await expect(byText(page, 'Every Monday and Thursday')).toBeVisible();
  await tap(page, 'item-check');
  await expectSynced(family.copilot, 'occurrences', (rows) =>
    rows.filter(({ status }) => status !== 'open'),
  ).toMatchObject([{ day: day(monday) }]);

  const { pathname } = new URL(page.url());
  const dan = await open(family.copilot, `${pathname}?day=${day(monday)}`);
  await expect(byId(dan, 'item-status')).toContainText('Done by Maya');
  await dan.getByRole('button', { name: /^Next date/ }).click();
  await expect(dan).toHaveURL(new RegExp(day(monday + 3)));
  await expect(byId(dan, 'item-check')).not.toBeChecked();
});

test('one date, all future dates and a cover are all changed offline', async ({ family, open }) => {
  const { owner, copilot, helper } = family;
  const id = await owner.insert('items', {
    kind: 'event',
    title: 'Choir',
    startAt: at(1, '19:00'),
    endAt: at(1, '21:00'),
    recurrence: 'FREQ=WEEKLY',
  });
  await owner.insert('checklistEntries', { itemId: id, text: 'Leave keys' });
  const page = await open(owner, `/item/${id}`);
  const nextDate = page.getByRole('button', { name: /^Next date/ });
  await tap(page, 'item-edit');
  await expect(byId(page, 'item-entry-0')).toHaveValue('Leave keys');
  await page.context().setOffline(true);

  await byId(page, 'item-time').fill('18:00');
  await save(page, 'choice-once');
  await expect(byId(page, 'item-when')).toContainText('6:00–8:00');

  await nextDate.click();
  await tap(page, 'item-edit');
  await expect(byId(page, 'item-date')).toHaveValue(day(8));
  await byId(page, 'item-title').fill('Band');
  await byId(page, 'item-entry-0').fill('Leave the gate code');
  await byId(page, 'item-routinesNote').fill('Bed at 8');
  await save(page, 'choice-future');
  await expect(byId(page, 'item-title')).toHaveText('Band');
  await expect(page).toHaveURL(new RegExp(day(8)));

  await nextDate.click();
  await tap(page, 'item-menu', 'choice-cover', `cover-assignee-${helper.id}`);
  await expect(byId(page, 'cover-readers')).toHaveText('Maya, Dan and Rosa will see it.');
  await tap(page, 'cover-save');
  await expect(page).not.toHaveURL(/day=/);

  await page.context().setOffline(false);
  await expectSynced(helper, 'items').toMatchObject([
    { title: 'Band', startAt: at(15, '19:00'), recurrence: null },
  ]);
  await expectSynced(helper, 'checklistEntries').toMatchObject([{ text: 'Leave the gate code' }]);
  await expectSynced(helper, 'caregiverInfo').toMatchObject([{ routinesNote: 'Bed at 8' }]);
  await expectSynced(copilot, 'occurrences', (rows) =>
    rows.filter(({ itemId }) => itemId === id),
  ).toMatchObject([{ day: day(1), overrideStartAt: at(1, '18:00') }]);
});
