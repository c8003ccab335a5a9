import { at, byId, byText, expect, expectAccessible, test, untilInstalled } from './fixtures';
import { nightOut } from './nightOut';

const addEvent = (owner, fields) =>
  owner.insert('items', { kind: 'event', title: 'Theatre', ...fields });
const briefingFor = async (person, itemId) =>
  (await person.sync()).changes.caregiverInfo?.find(({ id }) => id === itemId);

test('briefing a sitter the second time takes at most five taps and no typing', async ({
  family,
  open,
}) => {
  const { owner, helper } = family;
  const { eli } = await nightOut(family, { startAt: at(-20, '20:00'), endAt: at(-20, '23:00') });
  await owner.write('carePeople', 'update', { id: eli, allergies: 'Peanuts and egg' });
  const itemId = await addEvent(owner, { startAt: at(2, '19:00') });
  const page = await open(owner, `/item/${itemId}`);
  const inputs = await page.evaluateHandle(() => {
    const counts = { pointerdown: 0, input: 0 };
    for (const type of Object.keys(counts)) addEventListener(type, () => counts[type]++, true);
    return counts;
  });

  await byId(page, 'briefing-write').click();
  await byId(page, 'start-from').click();
  await expect(byId(page, 'started-from')).toContainText(/Started from Date night.*Written/);
  await byId(page, `caregiver-${helper.id}`).click();
  await byId(page, 'briefing-editor-save').click();

  await expect(byId(page, 'briefing-open')).toContainText('Rosa hasn’t read it yet');
  expect(await inputs.jsonValue()).toEqual({ pointerdown: 4, input: 0 });
  await expect
    .poll(() => briefingFor(helper, itemId))
    .toMatchObject({
      emergencyNote: 'First-aid kit is above the fridge',
      address: '14 Alder Lane',
      people: [{ allergies: 'Peanuts and egg' }],
      contacts: [{}, { name: 'Maya' }],
      steps: [{}, {}, { isMedicine: true }],
    });
});

test('a first briefing: people and contacts are added on the way, and nothing typed is lost', async ({
  family,
  open,
}) => {
  const { owner, helper } = family;
  const itemId = await addEvent(owner, { visibility: 'managers' });
  await owner.insert('notes', { itemId, body: 'Tickets are booked' });
  const page = await open(owner, `/item/${itemId}/briefing/edit`);
  await byId(page, 'briefing-routinesNote').fill('x'.repeat(2001));
  await byId(page, 'briefing-editor-save').click();
  await expect(byId(page, 'briefing-routinesNote-error')).toContainText('2,000');
  await byId(page, 'briefing-routinesNote').fill('Two stories');

  await expect(byId(page, 'briefing-undated')).toContainText('no date');
  await expect(byId(page, 'add-person')).toHaveCount(0);
  await owner.write('items', 'update', { id: itemId, startAt: at(1, '19:00') });

  await byId(page, 'add-person').click();
  await byId(page, 'person-name').fill('Noa');
  await byId(page, 'person-sheet-save').click();
  await byId(page, /^prompt-allergies-/).click();
  await byId(page, 'person-allergies').fill('Bee stings');
  await byId(page, 'person-sheet-save').click();

  await byId(page, 'prompt-poison').click();
  await expect(byId(page, 'contact-name')).toHaveValue('Poison control');
  await byId(page, 'contact-sheet-save').click();
  await expect(byId(page, 'contact-phone-error')).toContainText('Enter a phone number');
  await byId(page, 'contact-phone').fill('202 555 0111');
  await byId(page, 'contact-sheet-save').click();
  await expect(byId(page, 'prompt-poison')).toHaveCount(0);

  await byId(page, 'pick-address').click();
  await byId(page, 'briefing-address').fill('3 Mill Road');
  await byId(page, 'add-step').click();
  await byId(page, 'step-text').fill('Inhaler, two puffs');
  await byId(page, 'step-time').fill('19:30');
  await byId(page, 'step-medicine').click();
  await byId(page, 'step-sheet-save').click();

  await byId(page, `caregiver-${helper.id}`).click();
  await byId(page, 'confirm-yes').click();
  await expect(byId(page, 'briefing-audience')).toHaveText(
    /^You, (Dan and Rosa|Rosa and Dan) can read it and reply.$/,
  );
  await expect(byId(page, 'briefing-newcomers')).toContainText(/Rosa will now see.*1 note/);
  await expectAccessible(page);
  await byId(page, 'briefing-editor-save').click();
  await expect
    .poll(() => briefingFor(helper, itemId))
    .toMatchObject({
      routinesNote: 'Two stories',
      address: '3 Mill Road',
      people: [{ name: 'Noa', allergies: 'Bee stings' }],
      contacts: [{ kind: 'poison', phone: '202 555 0111' }],
      steps: [{ time: '19:30', text: 'Inhaler, two puffs', isMedicine: true }],
    });
});

test('B1, B2: two parents edit at once, and the one whose words lost is told', async ({
  family,
  open,
}) => {
  const { owner, copilot } = family;
  const { itemId, path } = await nightOut(family);
  const dan = await open(copilot, `${path}/briefing`);
  await byId(dan, 'briefing-edit').click();
  await byId(dan, 'briefing-routinesNote').fill('No screens');
  await dan.context().setOffline(true);
  await byId(dan, 'briefing-emergencyNote').fill('Kit is in the car');
  await byId(dan, 'briefing-editor-save').click();
  await expect(byId(dan, 'offline-banner')).toContainText('1 change is waiting');
  await expect(byId(dan, 'briefing-emergency')).toContainText('Kit is in the car');
  await owner.write('caregiverInfo', 'update', { itemId, emergencyNote: 'Kit is in the hall' });
  await dan.context().setOffline(false);

  await expect(byId(dan, 'briefing-emergency')).toContainText('Kit is in the hall');
  await expect(byId(dan, 'conflict-notice')).toBeVisible();
  expect(await briefingFor(owner, itemId)).toMatchObject({ routinesNote: 'No screens' });
  await byId(dan, 'briefing-edit').click();
  await byId(dan, 'versions-emergencyNote').click();
  await expect(byText(dan, 'Kit is in the car')).toBeVisible();
});

test('managers keep the lists from Settings, and a helper can’t open them', async ({
  family,
  open,
}) => {
  const { itemId, gran } = await nightOut(family);
  const page = await open(family.owner, '/care');
  await byId(page, 'care-address').click();
  await byId(page, 'home-address').fill('9 Elm Street');
  await byId(page, 'address-sheet-save').click();
  await byId(page, `care-${gran}`).click();
  await byId(page, 'contact-editor-remove').click();
  await byId(page, 'confirm-yes').click();
  await expect
    .poll(() => briefingFor(family.helper, itemId))
    .toMatchObject({ address: '9 Elm Street', contacts: [{ name: 'Maya' }] });
  const sitter = await open(family.helper, '/care');
  await expect(byId(sitter, 'care-unavailable')).toContainText('for the owner and copilots');
});

test('typed text stays when another manager changes the event’s kind', async ({ family, open }) => {
  const itemId = await addEvent(family.owner, { startAt: at(1, '19:00') });
  const page = await open(family.owner, `/item/${itemId}/briefing/edit`);
  await byId(page, 'briefing-routinesNote').fill('Two stories');
  await family.copilot.write('items', 'update', { id: itemId, kind: 'task' });
  // A later change, whose arrival proves that the changed kind has synced.
  const personId = await family.copilot.insert('carePeople', { name: 'Eli' });
  await expect(byId(page, `pick-${personId}`)).toBeVisible();
  await expect(byId(page, 'briefing-routinesNote')).toHaveValue('Two stories');
});

test('an open person form shows an allergy that another manager adds', async ({ family, open }) => {
  const id = await family.owner.insert('carePeople', { name: 'Eli', allergies: 'Peanuts' });
  const page = await open(family.owner, `/care/person/${id}`);
  await byId(page, 'person-allergies').fill('Peanuts, egg');
  await family.copilot.write('carePeople', 'update', { id, allergies: 'Peanuts, sesame' });
  await expect(byId(page, 'remote-edit-allergies')).toContainText('Peanuts, sesame');
});

test('an unsaved briefing survives an offline restart, until it is discarded', async ({
  family,
  open,
}) => {
  const itemId = await addEvent(family.owner, { startAt: at(1, '19:00') });
  const page = await open(family.owner, `/item/${itemId}/briefing/edit`);
  page.on('dialog', (dialog) => dialog.accept());
  await byId(page, 'briefing-routinesNote').fill('Two stories');
  await untilInstalled(page);
  await page.context().setOffline(true);
  await page.reload();
  await expect(byId(page, 'briefing-routinesNote')).toHaveValue('Two stories');

  await byId(page, 'briefing-editor-close').click();
  await byId(page, 'confirm-yes').click();
  await byId(page, 'item-open').click();
  await byId(page, 'briefing-write').click();
  await expect(byId(page, 'briefing-routinesNote')).toHaveValue('');
});

test('a step with a half-typed time is not saved without it', async ({ family, open }) => {
  const itemId = await addEvent(family.owner, {});
  const page = await open(family.owner, `/item/${itemId}/briefing/edit`);
  await byId(page, 'add-step').click();
  await byId(page, 'step-text').fill('Inhaler');
  await byId(page, 'step-time').pressSequentially('08');
  await byId(page, 'step-sheet-save').click();
  await expect(byId(page, 'step-time-error')).toBeVisible();
  await expect(page.getByTestId('edit-step-0')).toHaveCount(0);
});

test('a used event that gets a new date shows its medicine as not given', async ({
  family,
  open,
}) => {
  const { owner, helper } = family;
  const { itemId, drops } = await nightOut(family);
  await helper.insert('stepTicks', { itemId, day: null, step: drops });
  const page = await open(owner, `/edit/${itemId}`);
  await byId(page, 'item-tomorrow').click();
  await byId(page, 'item-editor-save').click();
  await byId(page, 'choice-copy').click();
  await byId(page, 'briefing-open').click();
  await expect(byId(page, `step-${drops.id}`)).not.toBeChecked();
});
