import { expect, test } from 'vitest';

import { familyAtNoon, ny } from './alerted';

test.each([
  ['Next door', 'Home'],
  ['home', 'Home (Maya)'],
])('beside a household named "%s", a reminder names "%s"', async (otherName, expectedLabel) => {
  const { maya, rosa, syncAll } = await familyAtNoon();
  await rosa.client.session.createHousehold({ name: otherName, timeZone: 'UTC' });
  await maya.add({
    title: 'Bins',
    dueAt: ny('18:00'),
    reminderOffsets: [0],
    assigneeIds: [rosa.userId],
  });
  await syncAll();

  const [reminder] = rosa.push.scheduled();
  expect(reminder.body.split(' · ')[1]).toBe(expectedLabel);
});
