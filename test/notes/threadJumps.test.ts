import { expect, test } from 'vitest';
import { getJumpTargets } from '../../src/lib/views/threadJumps';

const createEntries = (count) =>
  Array.from({ length: count }, (_, index) => ({ id: `row-${index + 1}` }));
const createRows = (...rowIndexes) =>
  rowIndexes.map((rowIndex) => ({ id: `row-${rowIndex}`, rowIndex }));
const HEADER_ONLY = { first: 0, last: 0 };

test('a short thread without unread notes has no jump targets', () => {
  const entries = createEntries(3);
  expect(getJumpTargets(entries, entries[2], [], HEADER_ONLY)).toEqual({ hasTop: false });
});

test('unread notes below the viewport take precedence over those above it', () => {
  const entries = createEntries(8);
  const { unread } = getJumpTargets(entries, entries[7], createRows(1, 7, 8), {
    first: 3,
    last: 5,
  });
  expect(unread).toEqual({ direction: 'down', count: 2, firstId: 'row-7' });
});

test('unread notes above the viewport are the target when none is below', () => {
  const entries = createEntries(8);
  const { unread } = getJumpTargets(entries, entries[7], createRows(1, 4), { first: 3, last: 5 });
  expect(unread).toEqual({ direction: 'up', count: 1, firstId: 'row-1' });
});

test('a distant latest note takes precedence over the activity lines after it', () => {
  const entries = createEntries(60);
  expect(getJumpTargets(entries, entries[29], [], HEADER_ONLY).latestId).toBe('row-30');
});

test('a long thread of only activity lines jumps to the last line', () => {
  expect(getJumpTargets(createEntries(60), undefined, [], HEADER_ONLY).latestId).toBe('row-60');
});
