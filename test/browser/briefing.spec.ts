import { briefingVersion } from '@porchnote/core/briefing';
import sharp from 'sharp';
import { byId, byText, day, expect, expectAccessible, test, untilInstalled } from './fixtures';
import { nightOut } from './nightOut';

test('acceptance 12: a helper who opens a shared event reads its briefing there (B3, B4, B5)', async ({
  family,
  open,
}) => {
  const { path, gran, bed } = await nightOut(family, {
    assigneeIds: [],
    sharedWithIds: [family.helper.id],
  });
  const page = await open(family.helper, path);
  await expect(byId(page, 'briefing-emergency')).toContainText(
    /Peanuts.*First-aid kit is above the fridge.*14 Alder Lane/,
  );
  await expect(byId(page, 'briefing-contacts')).toContainText('gate 4821');
  await expect(byId(page, 'briefing-routines')).toContainText(
    /One ear drop.*Lights out.*Look in on Eli.*Had 5 ml at 19.30/,
  );
  await expect(page.locator('a[href^="tel:"]')).toHaveText(['(202) 555-0142', '+44 20 7946 0958']);
  await expect(byId(page, `contact-${gran}`)).toContainText('<b>Gran</b> & co');

  await expect(byId(page, 'briefing-read-only')).toContainText('for the people assigned');
  await expect(byId(page, `step-${bed.id}`)).not.toHaveRole('checkbox');
  await expect(byId(page, 'quick-log')).toHaveCount(0);
  await byId(page, 'got-it').click();
  await expect.poll(async () => (await family.owner.sync()).changes.briefingReads?.length).toBe(1);

  await byId(page, 'briefing-open').click();
  await byId(page, 'briefing-print').click();
  const sheet = page.frameLocator('#printed-sheet');
  await expect(sheet.locator('.contacts')).toContainText('<b>Gran</b> & co');
  await expect(sheet.locator('.emergency')).toHaveCSS('border-top-style', 'solid');
  const paper = await page.context().newPage();
  await paper.setContent(await page.locator('#printed-sheet').getAttribute('srcdoc'));
  expect((await paper.pdf()).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('a whole evening: two parents, and a sitter who goes offline and gets a changed allergy', async ({
  family,
  open,
}) => {
  const night = await nightOut(family);
  const [sitter, maya, dan] = await Promise.all([
    open(family.helper),
    open(family.owner, night.path),
    open(family.copilot),
  ]);
  const drops = `step-${night.drops.id}`;

  await test.step('she reads it, and both parents can tell', async () => {
    await expect(byId(maya, 'briefing-open')).toContainText('Rosa hasn’t read it yet');
    await expect(byId(dan, 'item-row').first()).toContainText('Briefing not read');
    await byId(sitter, 'today-briefing').click();
    const emergency = byId(sitter, 'briefing-emergency');
    for (const fact of ['Peanuts', '14 Alder Lane', '(202) 555-0199']) {
      await expect(emergency.getByText(fact)).toBeInViewport();
    }
    await expectAccessible(sitter);
    await byId(sitter, 'got-it').click();
    await expect(byId(maya, 'briefing-open')).toContainText('Rosa read it');
    await expect(byId(dan, 'item-row').first()).toContainText('Briefing read');
  });

  await test.step('with no signal she reloads, gives the medicine and logs a meal in two taps', async () => {
    await untilInstalled(sitter);
    await sitter.context().setOffline(true);
    await sitter.reload();
    await expect(byId(sitter, 'offline-banner')).toContainText('Last up to date');
    await byId(sitter, 'to-routine').click();
    await expect(byId(sitter, 'log-meal')).toBeInViewport();
    await expect(byId(sitter, drops)).toContainText('Next');
    await byId(sitter, drops).click();
    await expect(byId(sitter, drops)).toContainText('Given by Rosa');
    await byId(sitter, 'log-meal').click();
    await byId(sitter, 'log-save').click();
    await expect(byId(sitter, 'hand-back')).toContainText('1 of 3 steps done · 1 log entry');
    await byId(sitter, 'to-emergency').click();
    await expect(byText(sitter, 'Eli’s allergies: Peanuts')).toBeInViewport();
  });

  await test.step('meanwhile Maya ticks the same medicine, and Dan changes the allergy', async () => {
    await byId(maya, 'briefing-open').click();
    await byId(maya, drops).click();
    await byId(maya, 'briefing-back').click();
    await dan.goto(`/care/person/${night.eli}`);
    await byId(dan, 'person-allergies').fill('Peanuts and sesame');
    await byId(dan, 'person-editor-save').click();
    await expect(byId(maya, 'briefing-open')).toContainText('Rosa hasn’t read the latest changes');
  });

  await test.step('back online, she is asked again and everyone sees the double', async () => {
    await sitter.context().setOffline(false);
    await expect(byId(sitter, 'briefing-emergency')).toContainText('Peanuts and sesame');
    await expect(byId(sitter, /^changed-/)).toHaveCount(1);
    await expect(byId(sitter, 'my-reading')).toContainText('Emergency changed since you read this');
    await byId(sitter, 'got-it').click();
    await expect(byId(maya, 'briefing-open')).toContainText('Rosa read it');
    for (const page of [sitter, maya, dan]) {
      await expect(byId(page, 'double-dose')).toContainText(/twice: One ear drop.*Rosa.*Maya/);
    }
  });

  await test.step('undoing medicine asks, and removes only the chosen record', async () => {
    await byId(dan, 'double-dose-open').click();
    await byId(dan, drops).click();
    await byText(dan, 'Remove the tick by Maya').click();
    await expect(byId(sitter, 'double-dose')).toHaveCount(0);
    await byId(dan, drops).click();
    await byId(dan, 'confirm-no').click();
    await expect(byId(dan, drops)).toContainText('Given by Rosa');
  });

  await test.step('an incident reaches the parents, and offers to call one', async () => {
    await sitter.goto(night.path);
    await byId(sitter, 'log-incident').click();
    await byId(sitter, 'log-text').fill('Bumped his knee');
    const picture = sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } });
    const [chooser] = await Promise.all([
      sitter.waitForEvent('filechooser'),
      byId(sitter, 'log-photo').click(),
    ]);
    await chooser.setFiles({
      name: 'knee.jpg',
      mimeType: 'image/jpeg',
      buffer: await picture.jpeg().toBuffer(),
    });
    await expect(byId(sitter, 'picked-photo')).toBeVisible();
    await byId(sitter, 'log-save').click();
    await expect(byId(sitter, 'incident-status')).toContainText('alerting Maya and Dan');
    await expect(byId(sitter, 'incident').getByLabel('Call Maya')).toBeVisible();
  });

  await test.step('the event ends with a hand-back', async () => {
    await byId(maya, 'item-check').click();
    await expect(byId(maya, 'hand-back-medicine')).toContainText(/One ear drop.*Given by Rosa, \d/);
    await expect(byId(maya, 'hand-back-notDone')).toContainText(/Lights out.*Look in on Eli/);
    await expect(byId(maya, 'hand-back-log')).toContainText(
      /Meal · Eli.*Incident · Eli.*Bumped his knee/,
    );
    await expect(byId(maya, 'hand-back-photos').getByTestId('photo')).toHaveCount(1);
  });
});

test('on a repeat, “Got it” and ticks belong to one date', async ({ family, open }) => {
  const { itemId, path, drops } = await nightOut(family, { recurrence: 'FREQ=DAILY' });
  const [info] = (await family.helper.sync()).changes.caregiverInfo;
  const today = { itemId, day: day(0) };
  await family.helper.write('briefingReads', 'insert', {
    ...today,
    version: briefingVersion(info),
  });
  await family.helper.insert('stepTicks', { ...today, step: drops });
  const page = await open(family.helper, `${path}/briefing?day=${day(0)}`);
  await expect(byId(page, `step-${drops.id}`)).toBeChecked();
  await expect(byId(page, 'got-it')).toHaveCount(0);
  await page.goto(`${path}/briefing?day=${day(1)}`);
  await expect(byId(page, 'got-it')).toBeVisible();
  await byId(page, `step-${drops.id}`).click();
  await expect(byText(page, 'This event isn’t today')).toBeVisible();
  await byId(page, 'confirm-no').click();
  await expect(byId(page, `step-${drops.id}`)).not.toBeChecked();
});
