// An ordinary week: errands, chores, a project, and the notes that go with them.
import { defaultCategoryId } from '@porchnote/core/ops/household';
import { add, addChecklist, addPhoto, complete, pin, seen } from './actions';
import { at, day, minutesAgo, type Family } from './family';
import { LEMON_CAKE, PHARMACY_BAG } from './pictures';

async function seedErrands({ householdId, maya, dan, rosa }: Family): Promise<void> {
  await add(maya, 'items', {
    title: 'Pay the nursery invoice',
    description: 'The reference is on the fridge. Questions go to the office: (202) 555-0163.',
    categoryId: defaultCategoryId(householdId, 'admin'),
    dueAt: at(-1),
    allDay: true,
    visibility: 'managers',
    assigneeIds: [dan.id],
  });
  await add(maya, 'items', {
    kind: 'todo',
    title: 'Anniversary present for Dan',
    description: 'He keeps looking at the green rain jacket.',
    visibility: 'private',
  });

  const itemId = await add(maya, 'items', {
    title: 'Pick up prescription',
    description: 'Grandpa Joe’s refill at Elm Street Pharmacy, (202) 555-0119. They close at 6.',
    categoryId: defaultCategoryId(householdId, 'elders'),
    dueAt: at(0, '14:00'),
    assigneeIds: [dan.id],
    reminderOffsets: [30],
  });
  await dan.does(
    { table: 'items', op: 'update', payload: { id: itemId, assigneeIds: [rosa.id] } },
    at(-1, '18:10'),
  );
  const body = '@Maya they only had half. The rest comes on Monday.';
  const note = { itemId, body, mentionIds: [maya.id], photoCount: 1 };
  await add(rosa, 'notes', { itemId, body: 'On my way there now.' }, minutesAgo(70));
  await addPhoto(rosa, itemId, PHARMACY_BAG, await add(rosa, 'notes', note, minutesAgo(25)));
}

async function seedRepeats({ householdId, maya, dan }: Family): Promise<void> {
  const kids = defaultCategoryId(householdId, 'kids');
  const school = await add(maya, 'folders', { name: 'School' });
  const clubs = await add(maya, 'folders', { name: 'Clubs and lessons', parentId: school });
  const lunches = await add(maya, 'items', {
    kind: 'chore',
    title: 'Pack school lunches',
    categoryId: defaultCategoryId(householdId, 'meals'),
    folderId: school,
    dueAt: at(-2, '07:45'),
    recurrence: 'FREQ=DAILY',
    assigneeIds: [dan.id],
  });
  for (const offset of [-2, -1, 0]) await complete(dan, lunches, at(offset, '07:40'), day(offset));

  const swimming = await add(maya, 'items', {
    kind: 'event',
    title: 'Swimming lesson',
    description: 'Noa is in the Otters group, lane 3.',
    categoryId: kids,
    folderId: clubs,
    startAt: at(-5, '09:30'),
    endAt: at(-5, '10:15'),
    recurrence: 'FREQ=WEEKLY',
    assigneeIds: [maya.id, dan.id],
  });
  await addChecklist(maya, swimming, ['Goggles', 'Towel', 'Coin for the locker']);
  const body = 'Her goggles leak. Bring the spare pair next time.';
  await seen(
    [maya],
    await add(dan, 'notes', { itemId: swimming, day: day(-5), body }, at(-5, '10:30')),
  );

  const bins = await add(dan, 'items', {
    kind: 'chore',
    title: 'Bins out',
    categoryId: defaultCategoryId(householdId, 'home'),
    dueAt: at(1, '19:00'),
    recurrence: 'FREQ=WEEKLY;BYDAY=MO,TH',
    visibility: 'household',
    assigneeIds: [dan.id],
    reminderOffsets: [10],
  });
  await addChecklist(dan, bins, ['Kitchen and bathroom', 'Recycling']);
  await maya.does({ table: 'mutes', op: 'insert', payload: { itemId: bins } });
}

async function seedParty({ householdId, maya, dan, rosa }: Family): Promise<void> {
  const itemId = await add(maya, 'items', {
    kind: 'project',
    title: 'Noa’s birthday party',
    description: 'Six children, at home.',
    categoryId: defaultCategoryId(householdId, 'family'),
    folderId: await add(maya, 'folders', { name: 'Celebrations' }),
    dueAt: at(16),
    allDay: true,
    assigneeIds: [maya.id, rosa.id],
  });
  const description = 'Eight children at the climbing hall: https://example.com/parties';
  await maya.does(
    { table: 'items', op: 'update', payload: { id: itemId, description } },
    at(-4, '21:00'),
  );
  await addChecklist(maya, itemId, ['Book the hall', 'Send invitations', 'Cake', 'Party bags'], 2);
  await addPhoto(maya, itemId, LEMON_CAKE);
  const noNuts = await add(
    maya,
    'notes',
    { itemId, body: 'No nuts in anything, please.' },
    at(-3, '08:15'),
  );
  const cake = await add(rosa, 'notes', { itemId, body: 'I’ll bake the cake.' }, at(-2, '17:05'));
  await rosa.does(
    { table: 'notes', op: 'update', payload: { id: cake, body: 'I’ll bake the lemon cake.' } },
    at(-2, '17:10'),
  );
  await pin(maya, noNuts);
  await seen([maya, dan, rosa], noNuts, cake);
  for (const who of [maya, dan]) {
    await who.does({ table: 'reactions', op: 'insert', payload: { noteId: cake, emoji: '❤️' } });
  }
}

export async function seedWeek(family: Family): Promise<void> {
  await seedErrands(family);
  await seedRepeats(family);
  await seedParty(family);
}
