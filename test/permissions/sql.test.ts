// Standing × visibility × statement, in plain SQL under the request role: what PostgreSQL itself
// allows, whatever the server's code might ask of it.
import { beforeAll, describe, expect, test } from 'vitest';
import { TABLE_SQL } from '../../backend/src/db/synced';
import { serverForFile } from '../server/harness';
import { IN_HOUSEHOLD, ON_ITEMS, VISIBILITIES } from './expected';
import { furnishEvent, gatherVillage, sharingFor, STANDINGS, type Village } from './village';

const COMMANDS = ['select', 'insert', 'update', 'delete'];

/** Who may run each command on the copilot's row, or insert a copy of it in their own name. */
const ITEM_RIGHTS = {
  items: ['see', 'managers', 'manage', 'nobody'],
  occurrences: ['see', 'nobody', 'work', 'nobody'],
  caregiver_info: ['see', 'manage', 'manage', 'nobody'],
  briefing_reads: ['see', 'see', 'own', 'nobody'],
  step_ticks: ['see', 'work', 'nobody', 'work'],
  checklist_entries: ['see', 'manage', 'manage', 'manage'],
  checklist_ticks: ['see', 'work', 'work', 'nobody'],
  reminders: ['own', 'nobody', 'nobody', 'nobody'],
  mutes: ['own', 'see', 'nobody', 'own'],
  notes: ['see', 'work', 'manage', 'nobody'],
  reactions: ['see', 'work', 'nobody', 'own'],
  attachments: ['see', 'manage', 'nobody', 'manage'],
  activities: ['see', 'nobody', 'nobody', 'nobody'],
  text_versions: ['manage', 'nobody', 'nobody', 'nobody'],
};
const HOUSEHOLD_RIGHTS = {
  households: ['members', 'nobody', 'managers', 'nobody'],
  memberships: ['members', 'nobody', 'nobody', 'nobody'],
  invites: ['managers', 'managers', 'managers', 'nobody'],
  categories: ['members', 'managers', 'managers', 'managers'],
  folders: ['members', 'managers', 'managers', 'managers'],
  care_people: ['managers', 'managers', 'managers', 'managers'],
  care_contacts: ['managers', 'managers', 'managers', 'managers'],
  homes: ['managers', 'managers', 'managers', 'managers'],
};

/** Whether a statement reaches a row. It is undone either way, and only a refusal is caught. */
const REACHES = `create function reaches(person uuid, household uuid, statement text, copy jsonb)
  returns boolean language plpgsql as $$
  declare touched bigint := 0;
  begin
    perform act_as(person, household);
    set local role pg_database_owner;
    execute statement using copy;
    get diagnostics touched = row_count;
    raise insufficient_privilege;
  exception when insufficient_privilege then return touched > 0;
  end $$`;

const server = serverForFile();
let village: Village;
const itemIds: Record<string, string> = {};

beforeAll(async () => {
  village = await gatherVillage(server);
  for (const visibility of VISIBILITIES) {
    const event = await furnishEvent(village.copilot, 'Night out', sharingFor(village, visibility));
    itemIds[visibility] = event.itemId;
  }
  await village.owner.insert('folders', { name: 'Garden' });
  await village.owner.insert('categories', { name: 'Pets' });
  await village.owner.write('homes', 'update', { address: '1 Elm Row' });
  // Only their standing changes, so the policies get no help from dropped assignments.
  await server.database.sql(`update memberships set status = 'removed' where user_id = $1`, [
    village.removed.id,
  ]);
  await server.database.sql(REACHES);
});

const allowed = (statuses: number[]) => STANDINGS.filter((_, column) => statuses[column] === 200);

async function whoReaches(statement: string, row = {}) {
  const found = await server.database.sql(
    `select reaches(id, $2, $3, $4::jsonb || jsonb_build_object(
        'user_id', id, 'author_id', id, 'created_by', id, 'uploaded_by', id, 'invited_by', id))
      from unnest($1::uuid[]) id`,
    [STANDINGS.map((standing) => village[standing].id), village.householdId, statement, row],
  );
  return STANDINGS.filter((_, column) => found[column].reaches);
}

async function whoMay(table: string, which: string) {
  const [{ id, copy }] = await server.database.sql(
    `select id, to_jsonb(t) || jsonb_build_object('id', gen_random_uuid()) as copy
      from ${table} t where household_id = $1 and ${which} limit 1`,
    [village.householdId],
  );
  // A tick passes to whoever changes it.
  const change = table === 'checklist_ticks' ? 'user_id = request_user()' : 'stamp = now()';
  const statements = {
    select: `select from ${table} where id = '${id}'`,
    insert: `insert into ${table} select * from jsonb_populate_record(null::${table}, $1)`,
    update: `update ${table} set ${change} where id = '${id}'`,
    delete: `delete from ${table} where id = '${id}'`,
  };
  const found = [];
  for (const command of COMMANDS)
    found.push([command, await whoReaches(statements[command], copy)]);
  return found;
}

describe.each(VISIBILITIES)('on an item for %s', (visibility) => {
  test.each(Object.entries(ITEM_RIGHTS))('%s', async (table, rights) => {
    const onItem = `${table === 'items' ? 'id' : 'item_id'} = '${itemIds[visibility]}'`;
    const which =
      table === 'reminders' ? `${onItem} and user_id = '${village.copilot.id}'` : onItem;
    expect(await whoMay(table, which)).toEqual(
      rights.map((right, index) => [
        COMMANDS[index],
        allowed(ON_ITEMS[right]?.[visibility] ?? IN_HOUSEHOLD[right]),
      ]),
    );
  });
});

test.each(Object.entries(HOUSEHOLD_RIGHTS))('the household’s %s', async (table, rights) => {
  const which = { invites: `role = 'helper'`, categories: 'not is_default' }[table] ?? 'true';
  expect(await whoMay(table, which)).toEqual(
    rights.map((right, index) => [COMMANDS[index], allowed(IN_HOUSEHOLD[right])]),
  );
});

test.each([
  ['delete from categories where is_default', []],
  ['update categories set is_default = false where is_default', []],
  ['update households set owner_id = gen_random_uuid()', []],
  ['update items set created_by = gen_random_uuid()', []],
  [`update items set visibility = 'private'`, ['copilot']],
  [`update notes set body = 'Forged'`, ['copilot']],
  [`update invites set role = 'copilot'`, ['owner']],
  ['update occurrences set completed_by = gen_random_uuid()', []],
  [`update occurrences set status = 'skipped'`, ['owner', 'copilot']],
])('%s', async (statement, who) => {
  expect(await whoReaches(statement)).toEqual(who);
});

test('every table has row security, and is either listed here or closed to the request role', async () => {
  const tables = await server.database.sql(
    `select tablename as name, rowsecurity from pg_tables where schemaname = 'public'`,
  );
  expect(tables.filter(({ rowsecurity }) => !rowsecurity)).toEqual([]);

  const listed = Object.keys({ ...ITEM_RIGHTS, ...HOUSEHOLD_RIGHTS });
  expect(listed.sort()).toEqual(
    Object.values(TABLE_SQL)
      .map(({ name }) => name)
      .sort(),
  );
  const open = await server.database.sql(
    `select relname as name, has_table_privilege('pg_database_owner', c.oid, 'insert, update, delete') as writable
      from pg_class c join pg_namespace n on n.oid = relnamespace
      where relkind in ('r', 'v') and nspname not in ('pg_catalog', 'information_schema')
        and relname <> all($1) and has_table_privilege('pg_database_owner', c.oid, 'select, insert, update, delete')
      order by 1`,
    [listed],
  );
  expect(open).toEqual([
    { name: 'access_marks', writable: false },
    { name: 'tombstones', writable: false },
  ]);
});

test('the traces of a removal are read only by those who could read what was removed', async () => {
  const { copilot } = village;
  const { itemId, entryId } = await furnishEvent(copilot, 'Taxes', { visibility: 'managers' });
  await copilot.write('checklistEntries', 'delete', { id: entryId });
  expect(await whoReaches(`select from tombstones where item_id = '${itemId}'`)).toEqual([
    'owner',
    'copilot',
  ]);
  await copilot.write('items', 'update', { id: itemId, visibility: 'private' });
  expect(await whoReaches(`select from access_marks where item_id = '${itemId}'`)).toEqual([
    'owner',
  ]);
});
