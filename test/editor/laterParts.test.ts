// "All future" from a date that precedes an earlier "all future" edit.
import { randomUUID } from 'node:crypto';
import { canRead } from '@porchnote/core/access';
import { addPhoto } from '@porchnote/core/ops/attachments';
import { expect, test } from 'vitest';
import { entriesFrom, entriesOn } from '../../src/lib/editor/checklist';
import { findJob, jobsOf, linkTo } from '../../src/lib/views/job';
import { editor, ZONE } from './editor';

const EARLY_DAY = '2027-01-11';
const LATE_DAY = '2027-01-25';

function createWeeklySeries() {
  const home = editor();
  const series = home.create({
    title: 'Pick-up',
    when: { day: '2027-01-04', time: '15:00', repeat: 'weekly' },
    assigneeIds: [home.sam.id],
    checklist: entriesFrom('Coat\nBag'),
  });
  const editFuture = (day, values) => home.open(series.id, day).save(values, 'future');
  const listJobs = () => jobsOf(home.rows, series);
  const getLateJob = () => listJobs().find(({ occurrence }) => occurrence.day === LATE_DAY);
  return { ...home, series, editFuture, listJobs, getLateJob };
}

test('later dates take the changed field and keep their own changes', () => {
  const { editFuture, getLateJob } = createWeeklySeries();
  editFuture(LATE_DAY, { description: 'Side gate' });
  editFuture(EARLY_DAY, { title: 'School pick-up' });
  expect(getLateJob().item).toMatchObject({ title: 'School pick-up', description: 'Side gate' });
});

test('an assignee who was removed from later dates does not regain them', () => {
  const { editFuture, getLateJob, rosa } = createWeeklySeries();
  editFuture(LATE_DAY, { assigneeIds: [rosa.id] });
  editFuture(EARLY_DAY, { title: 'School pick-up' });
  expect(getLateJob().item.assigneeIds).toEqual([rosa.id]);
});

test('later dates take a changed schedule', () => {
  const { editFuture, getLateJob, at } = createWeeklySeries();
  editFuture(LATE_DAY, { description: 'Side gate' });
  editFuture(EARLY_DAY, { when: { time: '16:00' } });
  expect(getLateJob().occurrence.occursAt).toBe(at(LATE_DAY, '16:00'));
});

test('later dates keep their own weekdays when the time changes', () => {
  const { editFuture, open, series } = createWeeklySeries();
  editFuture(LATE_DAY, { when: { weekdays: [0, 3] } });
  editFuture(EARLY_DAY, { when: { time: '16:00' } });
  expect(open(series.id, LATE_DAY).form.when).toMatchObject({ time: '16:00', weekdays: [0, 3] });
});

test('later dates keep their own time when the weekdays change', () => {
  const { editFuture, open, series } = createWeeklySeries();
  editFuture(LATE_DAY, { when: { time: '16:00' } });
  editFuture(EARLY_DAY, { when: { weekdays: [0, 3] } });
  expect(open(series.id, LATE_DAY).form.when).toMatchObject({ time: '16:00', weekdays: [0, 3] });
});

test('a late completion of the last date applies to the part that replaced it', () => {
  const { editFuture, listJobs, sam } = createWeeklySeries();
  const { item, occurrence } = editFuture(LATE_DAY, { when: { repeat: 'none' } });
  editFuture(EARLY_DAY, { title: 'Walk' });
  sam.does('occurrences', 'update', { id: occurrence.id, itemId: item.id, status: 'done' });
  const statuses = listJobs().map((job) => job.occurrence.status);
  expect(statuses).toEqual(['open', 'open', 'open', 'done']);
});

test('the row of a completed last date opens that date after its part is replaced', () => {
  const { editFuture, listJobs, rows, sam, clock } = createWeeklySeries();
  const { occurrence } = editFuture(LATE_DAY, { when: { repeat: 'none' } });
  sam.does('occurrences', 'update', { id: occurrence.id, status: 'done' });
  editFuture(EARLY_DAY, { title: 'Walk' });
  const link = linkTo(listJobs().at(-1));
  expect(findJob(rows, link, ZONE, clock.now).occurrence.id).toBe(occurrence.id);
});

test('a series that was stopped stays stopped', () => {
  const { editFuture, listJobs } = createWeeklySeries();
  editFuture(LATE_DAY, { when: { repeat: 'none' } });
  editFuture(EARLY_DAY, { title: 'Walk', when: { time: '16:00' } });
  expect(listJobs().map(({ item }) => item.title)).toEqual(['Pick-up', 'Walk', 'Walk', 'Walk']);
});

test('stopping the series drops its later parts', () => {
  const { editFuture, listJobs } = createWeeklySeries();
  editFuture(LATE_DAY, { description: 'Side gate' });
  editFuture(EARLY_DAY, { when: { repeat: 'none' } });
  expect(listJobs()).toHaveLength(2);
});

test('a new assignee cannot read the existing notes of later dates', () => {
  const { editFuture, getLateJob, rows, sam, rosa } = createWeeklySeries();
  const { item } = editFuture(LATE_DAY, { description: 'Side gate' });
  const noteId = sam.adds('notes', { itemId: item.id, day: LATE_DAY, body: 'Between us' });
  editFuture(EARLY_DAY, { assigneeIds: [rosa.id] });
  const member = { userId: rosa.id, role: 'helper', status: 'active' };
  expect(getLateJob().item.assigneeIds).toEqual([rosa.id]);
  expect(canRead(rows, member, 'notes', rows.get('notes', noteId))).toBe(false);
});

test('later dates that were made private stay private', () => {
  const { editFuture, getLateJob } = createWeeklySeries();
  editFuture(LATE_DAY, { visibility: 'private', assigneeIds: [] });
  editFuture(EARLY_DAY, { visibility: 'household' });
  expect(getLateJob().item.visibility).toBe('private');
});

test('making the series private includes later dates', () => {
  const { editFuture, getLateJob, rosa } = createWeeklySeries();
  editFuture(LATE_DAY, { assigneeIds: [rosa.id] });
  editFuture(EARLY_DAY, { visibility: 'private', assigneeIds: [] });
  expect(getLateJob().item).toMatchObject({ visibility: 'private', assigneeIds: [] });
});

test('text written on private dates does not reach shared later dates', () => {
  const { editFuture, getLateJob, rows } = createWeeklySeries();
  editFuture(EARLY_DAY, { visibility: 'private', assigneeIds: [] });
  editFuture(LATE_DAY, { visibility: 'household' });
  editFuture(EARLY_DAY, { description: 'Surprise', nextEntry: 'Present' });
  const { item } = getLateJob();
  expect(item.description).toBe('');
  expect(entriesOn(rows, item.id)).toHaveLength(2);
});

test('later dates take added, reworded and removed checklist entries', () => {
  const { editFuture, getLateJob, open, series, rows } = createWeeklySeries();
  editFuture(LATE_DAY, { description: 'Side gate' });
  const [coat] = open(series.id, EARLY_DAY).form.checklist;
  editFuture(EARLY_DAY, { checklist: [{ ...coat, text: 'Raincoat' }], nextEntry: 'Snack' });
  expect(entriesOn(rows, getLateJob().item.id)).toMatchObject([
    { text: 'Raincoat' },
    { text: 'Snack' },
  ]);
});

test('later dates take an added photo and its removal', () => {
  const { editFuture, getLateJob, series, maya, on } = createWeeklySeries();
  editFuture(LATE_DAY, { description: 'Side gate' });
  const photo = { id: randomUUID(), itemId: series.id, noteId: null, storagePath: 'gate' };
  maya.runs((tx) => addPhoto(tx, { ...photo, width: 1, height: 1 }));
  expect(on('attachments', getLateJob().item.id)).toMatchObject([{ storagePath: 'gate' }]);
  editFuture(EARLY_DAY, { removedPhotoIds: [photo.id] });
  expect(on('attachments', getLateJob().item.id)).toEqual([]);
});
