// Seeded random edits of one series, made through the editor, on machines in three time zones.
import { getStartDay } from '@porchnote/core/schedule';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { calendarListing } from '../../src/lib/listing/calendar';
import { jobsOf } from '../../src/lib/views/job';
import { editor, ZONE } from './editor';

const TODAY = '2027-01-04';
const STORED_RANGE = { from: TODAY, to: '2027-03-01' };
const PARAMETERS = { seed: 2027, numRuns: 30 };

const formValues = fc.constantFrom(
  { title: 'Renamed' },
  { description: 'Side gate' },
  { when: { time: '09:15' } },
  { when: { time: '' } },
  { when: { repeat: 'none' } },
  { when: { repeat: 'weekly', weekdays: [1, 4] } },
  { when: { repeat: 'monthly', monthDay: '31' } },
  { when: { repeat: 'interval', interval: '5' } },
);
const histories = fc.array(
  fc.record({ jobIndex: fc.nat(6), completesFirst: fc.boolean(), values: formValues }),
  { minLength: 2, maxLength: 6 },
);

function replayHistory(history) {
  const home = editor();
  const when = { day: TODAY, time: '07:30', repeat: 'weekly', weekdays: [0, 3] };
  const series = home.create({ title: 'Drop-off', when });
  const completedIds = new Set();
  for (const { jobIndex, completesFirst, values } of history) {
    const jobs = jobsOf(home.rows, series);
    const { item, occurrence } = jobs[jobIndex % jobs.length];
    if (completesFirst) {
      home.maya.does('occurrences', 'update', { id: occurrence.id, status: 'done' });
      completedIds.add(occurrence.id);
    }
    const { save, scopes } = home.open(item.id, occurrence.day);
    save(values, scopes(values).includes('future') ? 'future' : 'whole');
  }
  return { rows: home.rows, occurrences: home.rows.all('occurrences'), completedIds };
}

const listStartDays = (occurrences) => occurrences.map((each) => getStartDay(each, ZONE)).sort();

function assertAfterEveryHistory(assertion) {
  fc.assert(
    fc.property(histories, (history) => void assertion(replayHistory(history))),
    PARAMETERS,
  );
}

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])('on a machine in %s', (zone) => {
  beforeAll(() => {
    vi.stubEnv('TZ', zone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
  });
  afterAll(() => void vi.unstubAllEnvs());

  test('R2: a daily 07:30 is stored at 12:30Z before the clock change and 11:30Z after it', () => {
    const { create, occurrences, clock } = editor();
    clock.now = '2027-03-12T17:00:00.000Z';
    const when = { day: '2027-03-13', time: '07:30', repeat: 'daily' };
    expect(occurrences(create({ title: 'Breakfast', when }).id).slice(0, 2)).toMatchObject([
      { occursAt: '2027-03-13T12:30:00.000Z' },
      { occursAt: '2027-03-14T11:30:00.000Z' },
    ]);
  });

  test('no day has two occurrences', () => {
    assertAfterEveryHistory(({ occurrences }) => {
      const days = listStartDays(occurrences);
      expect(days).toEqual([...new Set(days)]);
    });
  });

  test('no completion is lost', () => {
    assertAfterEveryHistory(({ occurrences, completedIds }) => {
      const done = occurrences.filter(({ status }) => status === 'done');
      expect(new Set(done.map(({ id }) => id))).toEqual(completedIds);
    });
  });

  test('the calendar shows exactly the stored occurrences', () => {
    assertAfterEveryHistory(({ rows, occurrences }) => {
      const { groups } = calendarListing(rows, { zone: ZONE, today: TODAY }, STORED_RANGE, []);
      expect(groups.flatMap(({ key, jobs }) => jobs.map(() => key))).toEqual(
        listStartDays(occurrences).filter((day) => day <= STORED_RANGE.to),
      );
    });
  });
});
