import { at, byId, day, expect, expectAccessible, test } from './fixtures';

test('acceptance 6: instant update', async ({ family, open }) => {
  const times = (from, to) => ({ startAt: at(0, from), endAt: at(0, to) });
  const id = await family.owner.insert('items', {
    kind: 'event',
    title: 'Dentist',
    ...times('15:00', '16:00'),
  });
  const [maya, dan] = await Promise.all([
    open(family.owner, `/edit/${id}`),
    open(family.copilot, '/calendar'),
  ]);
  await expect(byId(dan, 'item-row')).toHaveText([/Dentist3:00–4:00/]);

  await byId(maya, 'item-time').fill('16:30');
  await byId(maya, 'item-end-time').fill('17:15');
  await byId(maya, 'item-editor-save').click();
  await expect(byId(dan, 'item-row')).toHaveText([/Dentist4:30–5:15/], { timeout: 5000 });
});

test('B3: a night out shows on both days, and the agenda filters by person', async ({
  family,
  open,
}) => {
  const { owner, helper } = family;
  await owner.insert('items', {
    kind: 'event',
    title: 'Night out',
    startAt: at(0, '20:00'),
    endAt: at(1, '01:00'),
    assigneeIds: [helper.id],
  });
  await owner.insert('items', {
    title: 'Car service',
    dueAt: at(1, '09:00'),
    assigneeIds: [owner.id],
  });
  const page = await open(owner, '/calendar');
  await expect(byId(page, `day-${day(0)}`)).toHaveAccessibleName(/1 planned, Rosa$/);
  await expect(byId(page, 'weekday').first()).toHaveText('S');
  await expectAccessible(page);

  await byId(page, 'calendar-view-agenda').click();
  await expect(byId(page, `in-${day(0)}`)).toHaveText([/Night out/]);
  await expect(byId(page, `in-${day(1)}`)).toHaveText([/Night out/, /Car service/]);
  await byId(page, `calendar-person-${owner.id}`).click();
  await expect(byId(page, 'item-row')).toHaveText([/Car service/]);
});

test('a repeat months ahead can be ticked, and adding starts on the chosen day', async ({
  family,
  open,
}) => {
  await family.owner.insert('items', {
    title: 'Feed the cat',
    dueAt: at(0, '18:00'),
    recurrence: 'FREQ=DAILY',
  });
  const page = await open(family.owner, '/calendar', { locale: 'en-GB' });
  await expect(byId(page, 'weekday').first()).toHaveText('M');
  for (let turns = 0; turns < 4; turns += 1) await byId(page, 'calendar-next').click();
  const cell = byId(page, /^day-\d+-\d+-15$/);
  await cell.click();
  await byId(page, 'item-check').click();
  await expect(byId(page, 'item-row')).toHaveText([/Done by Maya/]);

  const chosen = (await cell.getAttribute('data-testid')).slice('day-'.length);
  await byId(page, 'add-item').click();
  await byId(page, 'choice-event').click();
  await expect(byId(page, 'item-date')).toHaveValue(chosen);
});
