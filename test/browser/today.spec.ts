import { occurrenceId } from '@porchnote/core/ids';
import { at, byId, byText, day, expect, expectAccessible, test } from './fixtures';

const rowsIn = (page, group) => byId(page, `in-${group}`).getByTestId('item-row');
const longDate = (date) =>
  new Date(date).toLocaleDateString('en-US', {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });

/** Takes a loaded page to another moment. Offline, the server's clock can't correct it. */
async function travel(page, moment) {
  await page.context().setOffline(true);
  await page.clock.setSystemTime(moment);
  await page.clock.fastForward('01:00');
}

async function openWithClock(open, person) {
  const page = await open(person);
  await page.clock.install();
  await page.reload();
  await expect(byId(page, 'item-row').first()).toBeVisible();
  return page;
}

test('an empty Today offers a start to managers, and points a helper to an undated job', async ({
  family,
  open,
}) => {
  const [maya, rosa] = await Promise.all([open(family.owner), open(family.helper)]);
  await expect(byId(maya, 'today-empty').getByRole('button')).toHaveText([
    'Add an item',
    'Browse templates',
  ]);
  await expect(byId(rosa, 'today-empty')).toContainText('Nothing planned');
  await expect(byId(rosa, /^(add-item|empty-)/)).toHaveCount(0);

  await family.owner.insert('items', {
    title: 'Hem the curtains',
    assigneeIds: [family.helper.id],
  });
  await byId(rosa, 'today-undated').click();
  await expect(byId(rosa, 'item-row')).toHaveText([/Hem the curtains/]);
  await byId(rosa, 'tab-today').click();
  await byId(rosa, 'today-undated').click();
  await byId(rosa, 'item-check').click();
  await byId(rosa, 'tab-today').click();
  await expect(byId(rosa, 'today-empty')).toBeVisible();
  await expect(byId(rosa, 'today-undated')).toHaveCount(0);
});

test('missed repeats are one row that can be caught up, and Mine is remembered', async ({
  family,
  open,
}) => {
  const { owner, copilot } = family;
  await owner.insert('items', { title: 'Water', dueAt: at(-3, '08:00'), recurrence: 'FREQ=DAILY' });
  await owner.insert('items', {
    title: 'Pharmacy',
    dueAt: at(0, '14:00'),
    assigneeIds: [copilot.id],
  });
  const page = await open(owner);
  const missed = rowsIn(page, 'overdue');
  await expect(missed).toHaveText([/Water.*Missed 3 times/]);
  await expect(rowsIn(page, 'today')).toHaveText([/Water/, /Pharmacy/]);
  await expect(rowsIn(page, 'ahead')).toHaveText([/Water.*Every day/]);
  await expectAccessible(page);

  await byId(page, 'today-scope-mine').click();
  await missed.getByTestId('item-check').click();
  await byId(page, 'choice-latest').click();
  await expect(missed).toContainText('Missed 2 times');
  await missed.getByTestId('item-check').click();
  await byId(page, 'choice-all').click();
  await expect(missed).toContainText('Done by Maya');
  await expect(byText(page, '2 dates marked as done')).toBeVisible();

  await page.reload();
  await expect(rowsIn(page, 'today')).toHaveText([/Water/]);
  await expect(missed).toHaveCount(0);
});

test('acceptance 7: weekly recurrence, on Today', async ({ family, open }) => {
  const monday = (8 - new Date(day(0)).getUTCDay()) % 7;
  const itemId = await family.owner.insert('items', {
    kind: 'chore',
    title: 'Bins out',
    dueAt: at(monday, '19:00'),
    recurrence: 'FREQ=WEEKLY;BYDAY=MO,TH',
  });
  const id = occurrenceId({ id: itemId, seriesId: null }, day(monday));
  await family.copilot.write('occurrences', 'update', { id, status: 'done' });
  const page = await openWithClock(open, family.owner);
  await travel(page, at(monday, '20:00'));

  await expect(rowsIn(page, 'today')).toHaveText([/Bins out.*Done by Dan/]);
  await expect(rowsIn(page, 'today').getByTestId('item-check')).toBeChecked();
  const thursday = rowsIn(page, 'ahead').filter({ hasText: /Thu 7:00/ });
  await expect(thursday.getByTestId('item-check')).not.toBeChecked();
});

test('R8: Today shows the new day after midnight', async ({ family, open }) => {
  await family.owner.insert('items', { title: 'Sign the form', dueAt: at(0, '18:00') });
  await family.owner.insert('items', { title: 'Dentist', dueAt: at(1, '09:00') });
  const page = await openWithClock(open, family.owner);
  await travel(page, at(0, '23:50'));
  await expect(rowsIn(page, 'today')).toHaveText([/Sign the form/]);

  await page.clock.fastForward('10:00');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(longDate(day(1)));
  await expect(rowsIn(page, 'today')).toHaveText([/Dentist/]);
  await expect(rowsIn(page, 'overdue')).toHaveText([/Sign the form.*Yesterday/]);
});

test('R4: an all-day item keeps the household’s date on a device in Tokyo', async ({
  family,
  open,
}) => {
  const { owner, householdId } = family;
  const year = new Date().getFullYear() + 1;
  await owner.write('households', 'update', { id: householdId, timeZone: 'America/Los_Angeles' });
  await owner.insert('items', {
    kind: 'event',
    title: 'Lunch',
    startAt: new Date().toISOString(),
    endAt: at(2),
  });
  await owner.insert('items', {
    title: 'Sports day',
    allDay: true,
    dueAt: `${year}-06-10T07:00:00Z`,
  });
  const page = await openWithClock(
    (who) => open(who, '/today', { timezoneId: 'Asia/Tokyo' }),
    owner,
  );
  // The evening of the 10th in Los Angeles, and noon on the 11th in Tokyo.
  await travel(page, `${year}-06-11T03:00:00Z`);

  await expect(page.getByRole('heading', { level: 1 })).toContainText('June 10');
  await expect(rowsIn(page, 'today')).toHaveText([/Sports day.*All day/]);
  await byId(page, 'tab-calendar').click();
  await expect(rowsIn(page, `${year}-06-10`)).toHaveText([/Sports day/]);
  await expect(byId(page, 'day-dot')).toHaveCount(1);
});
