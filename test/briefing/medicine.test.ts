import { dayOf } from '@porchnote/core/time';
import { describe, expect, test } from 'vitest';
import { findSupersedingJob, resolveEditableJob } from '../../src/lib/views/briefing';
import { selectRecentMedicine, summarise } from '../../src/lib/views/handBack';
import {
  canStartNextRound,
  doubleDoses,
  getLatestRounds,
  getNextRoundId,
} from '../../src/lib/views/routine';
import { evening, step, ZONE } from './evening';

describe('an event of several days', () => {
  /** The event runs from 8 to 11 January. Sam ticks the tablets on the first day at `time`. */
  function createStay(time = '20:30') {
    const home = evening({ endAt: '2027-01-11T17:00:00.000Z' });
    const tablets = step(time, 'Tablets', true);
    const tick = (person, roundId) =>
      person.adds('stepTicks', { itemId: home.itemId, step: { ...tablets, id: roundId } });
    const getTicks = () => home.on('stepTicks', home.itemId);
    const getRound = () => getLatestRounds([tablets], getTicks())[0];
    home.clock.now = home.at('2027-01-08', time);
    tick(home.sam, tablets.id);
    return { ...home, tick, getTicks, getRound, secondRoundId: getNextRoundId(tablets.id) };
  }

  test.each([
    ['20:30', '2027-01-09', '00:10', false],
    ['20:30', '2027-01-09', '09:00', false],
    ['20:30', '2027-01-09', '20:00', true],
    ['04:00', '2027-01-08', '23:00', false],
  ])('a step ticked at %s can be ticked again on %s at %s: %s', (tickTime, day, time, expected) => {
    const { getRound, at } = createStay(tickTime);
    expect(canStartNextRound(getRound(), ZONE, at(day, time))).toBe(expected);
  });

  test('the routine shows the ticks of the latest round', () => {
    const { dan, tick, getRound, secondRoundId } = createStay();
    tick(dan, secondRoundId);
    expect(getRound()).toMatchObject({ roundId: secondRoundId, ticks: [{ userId: dan.id }] });
  });

  test('one tick in each of two rounds is no double dose', () => {
    const { sam, tick, getTicks, secondRoundId } = createStay();
    tick(sam, secondRoundId);
    expect(doubleDoses(getTicks())).toEqual([]);
  });

  test('two ticks in the second round are a double dose', () => {
    const { sam, dan, tick, getTicks, secondRoundId } = createStay();
    tick(sam, secondRoundId);
    tick(dan, secondRoundId);
    expect(doubleDoses(getTicks())).toMatchObject([
      { ticks: [{ userId: sam.id }, { userId: dan.id }] },
    ]);
  });
});

test('recent medicine holds the medicine log entries of the last 24 hours', () => {
  const { sam, itemId, on, at } = evening();
  for (const [logKind, day] of [
    ['medicine', '2027-01-08'],
    ['medicine', '2027-01-09'],
    ['meal', '2027-01-09'],
  ]) {
    sam.adds('notes', { itemId, logKind, loggedAt: at(day, '21:00') });
  }
  const summary = summarise([], [], on('notes', itemId), null);
  expect(selectRecentMedicine(summary, at('2027-01-09', '22:00')).entries).toMatchObject([
    { logKind: 'medicine', loggedAt: at('2027-01-09', '21:00') },
  ]);
});

describe('a past date of a series', () => {
  test.each([
    ['FREQ=DAILY', '00:30', undefined],
    ['FREQ=DAILY', '20:30', '2027-01-09'],
    ['FREQ=WEEKLY', '20:30', undefined],
  ])('with %s, at %s on the next day it is superseded by %s', (recurrence, time, expectedDay) => {
    const { rows, job, at } = evening({ recurrence });
    const now = at('2027-01-09', time);
    const here = { zone: ZONE, today: dayOf(now, ZONE) };
    expect(findSupersedingJob(rows, job('2027-01-08'), here, now)?.occurrence.day).toBe(
      expectedDay,
    );
  });

  test('the editor loads the next date instead', () => {
    const { rows, job, at } = evening({ recurrence: 'FREQ=WEEKLY' });
    const editable = resolveEditableJob(rows, job('2027-01-08'), ZONE, at('2027-01-11', '09:00'));
    expect(editable.occurrence.day).toBe('2027-01-15');
  });
});
