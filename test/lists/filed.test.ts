import { randomUUID } from 'node:crypto';
import { defaultCategoryId } from '@porchnote/core/ops/household';
import { expect, it } from 'vitest';
import { countedFolders, filedListing, NONE, UNFILED } from '../../src/lib/listing/filed';
import { folderTree, isNameTaken, possibleParents } from '../../src/lib/views/filing';
import { household } from '../core/household';

function home() {
  const h = household();
  const here = { zone: 'America/New_York', today: '2027-01-04' };
  const add = (title, fields = {}) => h.maya.adds('items', { title, ...fields });
  const folder = (name, parentId = null) => h.maya.adds('folders', { name, parentId });
  const finish = (itemId) =>
    h.maya.does('occurrences', 'update', { id: h.occurrences(itemId)[0].id, status: 'done' });
  const jobs = (filters = {}, folderId?) =>
    filedListing(h.rows, here, filters, folderId).groups.flatMap((group) => group.jobs);
  const titles = (filters?, folderId?) => jobs(filters, folderId).map(({ item }) => item.title);
  return { ...h, here, add, folder, finish, jobs, titles };
}

it('shows a series as one row, at its next open date', () => {
  const { add, at, finish, jobs, maya } = home();
  const id = add('Bins', {
    dueAt: at('2027-01-04', '19:00'),
    recurrence: 'FREQ=WEEKLY;BYDAY=MO,TH',
  });
  maya.does('items', 'split', { id, newId: randomUUID(), day: '2027-01-07', title: 'All bins' });
  expect(jobs()).toMatchObject([{ item: { title: 'Bins' }, day: '2027-01-04' }]);
  finish(id);
  expect(jobs()).toMatchObject([{ item: { title: 'All bins' }, day: '2027-01-07' }]);
});

it('filters by category, kind and assignee together, within a folder', () => {
  const { add, folder, titles, dan, householdId } = home();
  const category = defaultCategoryId(householdId, 'meals');
  const folderId = folder('School');
  add('Lunches', { kind: 'chore', categoryId: category, assigneeIds: [dan.id], folderId });
  add('Bake sale', { categoryId: category, folderId });
  add('Mow', { kind: 'chore', assigneeIds: [dan.id] });
  expect(titles({ category, kind: 'chore' })).toEqual(['Lunches']);
  expect(titles({ assignee: dan.id }, folderId)).toEqual(['Lunches']);
  expect(titles({ assignee: NONE })).toEqual(['Bake sale']);
  expect(titles({ category: NONE })).toEqual(['Mow']);
  expect(titles({}, UNFILED)).toEqual(['Mow']);
});

it('lists what is finished last, and after a week only when asked', () => {
  const { add, at, finish, titles, rows, here } = home();
  finish(add('Done'));
  add('Undated');
  add('Missed', { dueAt: at('2026-11-01', '09:00') });
  add('Over', { kind: 'event', startAt: at('2027-01-02', '09:00') });
  add('Going on', {
    kind: 'event',
    startAt: at('2027-01-02', '09:00'),
    endAt: at('2027-02-01', '09:00'),
  });
  expect(titles()).toEqual(['Missed', 'Going on', 'Undated', 'Done', 'Over']);
  expect(titles({ status: 'open' })).toEqual(['Missed', 'Going on', 'Undated']);
  here.today = '2027-01-12';
  expect([titles().length, filedListing(rows, here, {}).older]).toEqual([3, 2]);
  expect(titles({ status: 'done' })).toEqual(['Done', 'Over']);
});

it('counts a folder together with those inside it', () => {
  const { add, folder, rows, here } = home();
  const school = folder('School');
  add('Trip form', { folderId: folder('Year 10', school) });
  folder('Year 2', school);
  folder('attic');
  expect(countedFolders(folderTree(rows), filedListing(rows, here, {}).inFolder)).toMatchObject([
    { path: 'attic', count: 0, inUse: false },
    { path: 'School', count: 1, inUse: true },
    { path: 'School › Year 2', count: 0, inUse: false },
    { path: 'School › Year 10', count: 1, inUse: true },
  ]);
});

it('offers as a folder’s parents exactly those that the rules accept', () => {
  const { folder, maya, rows } = home();
  [...'ABCDEFGH'].reduce((parentId, name) => folder(name, parentId), null);
  const id = folder('Moving');
  folder('Inside', id);
  const tree = folderTree(rows);
  const accepted = tree.filter(
    (node) => !maya.attempt('folders', 'update', { id, parentId: node.folder.id }).error,
  );
  expect(possibleParents(tree, id)).toEqual(accepted);
  expect(accepted).toHaveLength(6);
});

it('takes names that differ in case, accents or spacing for the same', () => {
  const others = [{ id: 'a', name: 'Café trips' }];
  expect(isNameTaken(others, 'b', ' cafe  TRIPS')).toBe(true);
  expect(isNameTaken(others, 'a', 'Cafe trips')).toBe(false);
});
