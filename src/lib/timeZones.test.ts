import { isTimeZone } from '@porchnote/core/time';
import { expect, test } from 'vitest';

import { TIME_ZONE_ALIASES } from './timeZoneAliases';
import { cityOf, findZones, zoneOf } from './timeZones';

test.each([
  ['new york', 'New York'],
  ['  America/New_York ', 'New York'],
  ['São Paulo', 'São Paulo'],
  ['SAO pau', 'São Paulo'],
  ['kyiv', 'Kyiv'],
  ['kiev', 'Kyiv'],
  ['kolkata', 'Kolkata'],
  ['india', 'Kolkata'],
  ['Zürich', 'Zurich'],
  ['germany', 'Berlin'],
  ['uk', 'London'],
  ['pacific', 'Los Angeles'],
  ['EST', 'New York'],
  ['united states', 'New York'],
  ['san francisco', 'Los Angeles'],
  ['delhi', 'Kolkata'],
])('searching for "%s" finds %s', (query, city) => {
  expect(findZones(query)[0]?.city).toBe(city);
});

test('an empty search lists every zone, and each can be used', () => {
  const ids = findZones(' ').map(({ id }) => id);
  expect(ids.length).toBeGreaterThan(400);
  expect(ids.filter((id) => !isTimeZone(id))).toEqual([]);
  expect(findZones('atlantis')).toEqual([]);
});

test('every alias belongs to a listed zone', () => {
  const ids = findZones('').map(({ id }) => id);
  expect(ids).toEqual(expect.arrayContaining(Object.keys(TIME_ZONE_ALIASES)));
});

test('a device’s own id is described though the list spells it otherwise, or lacks it', () => {
  expect(zoneOf('Europe/Kyiv').about).toContain('Ukraine');
  expect(cityOf('Etc/GMT+5')).toBe('UTC−5');
});
