// What a person might do next, chosen from what their device shows.
import { randomUUID } from 'node:crypto';
import { briefingVersion } from '@porchnote/core/briefing';
import { addDays } from '@porchnote/core/time';
import type { Dice } from '../support/dice';

const RULES = [null, null, 'FREQ=DAILY;INTERVAL=9', 'FREQ=WEEKLY;BYDAY=MO', 'FREQ=MONTHLY'];
const VISIBILITIES = ['household', 'assignees', 'assignees', 'assignees', 'managers', 'private'];

/** The same change as someone else would make it, with new ids for whatever it creates. */
export function rivalOf({ table, op, payload }) {
  const fresh = op === 'insert' ? 'id' : 'newId';
  return { table, op, payload: { ...payload, ...(fresh in payload && { [fresh]: randomUUID() }) } };
}

export function changeMaker({ below, oneIn, pick, some }: Dice, userIds: string[]) {
  const deleted = [];
  let count = 0;
  const words = () => `Text ${count++}.`;
  const soon = () =>
    `${addDays(new Date().toISOString().slice(0, 10), below(12) - 2)}T1${below(9)}:00:00Z`;
  const schedule = () => ({ startAt: soon(), allDay: oneIn(5), recurrence: pick(RULES) });
  const people = () => userIds.filter(() => !oneIn(3));

  /** Undefined when the device shows nothing that the chosen kind of change could be made to. */
  return (rows) => {
    const on = (table, make) => () => {
      const row = pick(rows.all(table));
      return row && make(row);
    };
    const idsIn = (table) => some(rows.all(table)).map(({ id }) => id);
    const insert = (table, fields) => [table, 'insert', { id: randomUUID(), ...fields }];
    const update = (table, fields) =>
      on(table, (row) => [table, 'update', { id: row.id, ...fields(row) }]);
    const remove = (table) =>
      on(table, ({ id }) => {
        if (['items', 'notes', 'occurrences'].includes(table))
          deleted.push([table, 'restore', { id }]);
        return [table, 'delete', { id }];
      });
    const dateOf = (itemId) => {
      const occurrence = pick(rows.find('occurrences', 'itemId', itemId));
      return { occurrenceId: occurrence?.id, day: occurrence?.day };
    };
    const patch = ({ assigneeIds, sharedWithIds, description }) =>
      pick([
        { title: words() },
        { description: words(), before: { description } },
        { assigneeIds: people(), before: { assigneeIds } },
        { sharedWithIds: some(userIds), before: { sharedWithIds } },
        { visibility: pick(VISIBILITIES) },
        { reminderOffsets: some([10, 1440]) },
        { folderId: idsIn('folders')[0] ?? null },
        schedule(),
      ]);
    const onRepeat = (make) => () => {
      const occurrence = pick(rows.all('occurrences').filter(({ day }) => day));
      const item = occurrence && rows.get('items', occurrence.itemId);
      return item && make({ id: item.id, newId: randomUUID(), day: occurrence.day }, item);
    };

    const addItem = () =>
      insert('items', {
        kind: pick(['event', 'event', 'chore']),
        title: words(),
        assigneeIds: people(),
        reminderOffsets: some([30]),
        ...(!oneIn(5) && schedule()),
      });
    const addNote = on('items', ({ id }) =>
      insert('notes', { itemId: id, body: words(), mentionIds: some(userIds), ...dateOf(id) }),
    );
    const brief = on('items', ({ id }) => {
      const {
        steps = [],
        personIds = [],
        emergencyNote = '',
      } = rows.get('caregiverInfo', id) ?? {};
      const change = pick([
        { emergencyNote: words(), withAddress: oneIn(2) },
        { steps: [...some(steps), { id: randomUUID(), text: words() }] },
        { personIds: idsIn('carePeople') },
      ]);
      return [
        'caregiverInfo',
        'update',
        { itemId: id, ...change, before: { steps, personIds, emergencyNote } },
      ];
    });
    const toggle = () => pick(['insert', 'insert', 'delete']);

    const weighted = [
      [3, addItem],
      [8, addNote],
      [7, update('items', patch)],
      [3, onRepeat((target, item) => ['items', 'split', { ...target, ...patch(item) }])],
      [2, onRepeat((target) => ['items', 'cover', { ...target, assigneeIds: people() }])],
      [4, brief],
      [
        3,
        update('occurrences', ({ itemId, day }) => ({
          itemId,
          day,
          status: pick(['done', 'done', 'open']),
        })),
      ],
      [1, update('occurrences', ({ itemId, day }) => ({ itemId, day, overrideStartAt: soon() }))],
      [3, update('notes', () => ({ pinned: !oneIn(4) }))],
      [1, update('notes', () => ({ body: words() }))],
      [1, () => ['notes', 'see', { ids: idsIn('notes') }]],
      [2, on('notes', ({ id }) => ['reactions', toggle(), { noteId: id, emoji: '👍' }])],
      [1, on('items', ({ id }) => ['mutes', toggle(), { itemId: id }])],
      [2, on('items', ({ id }) => insert('checklistEntries', { itemId: id, text: words() }))],
      [3, update('checklistEntries', ({ itemId }) => ({ done: !oneIn(3), ...dateOf(itemId) }))],
      [
        2,
        on('caregiverInfo', ({ itemId, steps }) =>
          insert('stepTicks', { itemId, step: pick(steps), ...dateOf(itemId) }),
        ),
      ],
      [
        2,
        on('caregiverInfo', (info) =>
          insert('briefingReads', {
            itemId: info.id,
            version: briefingVersion(info),
            ...dateOf(info.id),
          }),
        ),
      ],
      [2, () => insert(pick(['carePeople', 'folders']), { name: words() })],
      [1, update('carePeople', () => ({ allergies: words() }))],
      [1, update('folders', () => ({ parentId: idsIn('folders')[0] ?? null }))],
      [1, update('households', () => ({ timeZone: pick(['America/New_York', 'Asia/Tokyo']) }))],
      [1, () => ['homes', 'update', { address: words() }]],
      [4, () => remove(pick(['items', 'notes', 'occurrences']))()],
      [2, () => remove(pick(['folders', 'carePeople', 'checklistEntries', 'stepTicks']))()],
      [3, () => pick(deleted)],
    ];
    const make =
      rows.all('items').length < 2
        ? addItem
        : pick(weighted.flatMap(([weight, each]) => Array(weight).fill(each)));
    const [table, op, payload] = make() ?? [];
    return table && { table, op, payload };
  };
}
