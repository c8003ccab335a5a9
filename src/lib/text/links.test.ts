import { expect, test } from 'vitest';

import { findLinks } from './links';

const links = (text: string, region: string | null = 'US') =>
  findLinks(text, region).map(({ start, end, href }) => [text.slice(start, end), href]);

test('B4: phone numbers can be called, while a dose, a time and a gate code stay text', () => {
  expect(links('(202) 555-0142, +44 20 7946 0958, 5 ml at 19.30, gate 4821')).toEqual([
    ['(202) 555-0142', 'tel:+12025550142'],
    ['+44 20 7946 0958', 'tel:+442079460958'],
  ]);
});

test.each(['GB', 'DE', 'IN', 'IL', '419', null])(
  'B4: a device of region %s dials another country’s number as written',
  (region) => {
    expect(links('Maya (202) 555-0142.', region)).toEqual([['(202) 555-0142', 'tel:2025550142']]);
  },
);

test.each([
  ['2025550142', 'US', 'tel:+12025550142'],
  ['202.555.0142', 'US', 'tel:+12025550142'],
  ['(202)\u00a0555\u20110142', 'US', 'tel:+12025550142'],
  ['1-800-222-1222', 'US', 'tel:+18002221222'],
  ['555-0142', 'US', 'tel:5550142'],
  ['020 7946 0958', 'GB', 'tel:+442079460958'],
  ['020 7946 0958', 'US', 'tel:02079460958'],
  ['+44 (0)20 7946 0958', 'US', 'tel:+442079460958'],
  ['06.12.34.56.78', 'FR', 'tel:+33612345678'],
  ['06 12 34 56 78', 'US', 'tel:0612345678'],
  ['22 12 34 56', 'NO', 'tel:+4722123456'],
])('%s on a %s device', (number, region, href) => {
  expect(links(`Try ${number}, any time`, region)).toEqual([[number, href]]);
});

test('a number is told apart from the digits around it', () => {
  const found = (text: string) => links(text).map(([words]) => words);
  expect(found('Flat 12 202 555 0142 202 555 0177')).toEqual(['202 555 0142', '202 555 0177']);
  expect(found('Ring 020 7946 0958 10 minutes before')).toEqual(['020 7946 0958']);
  expect(found('At 19.30 (202) 555-0142 5 ml')).toEqual(['(202) 555-0142']);
});

test.each([
  '5 ml at 19.30',
  'Feeds at 07.30 10.30 13.30',
  'Open 09.00-17.30',
  'Due 2027-01-08 or 08.01.2027 10:00',
  '500-1000 mg',
  'Sizes 10 12 14 16 18',
  'Card 4111 1111 1111 1111',
  'Order AB2025550142',
  'Room 112, 911 Alder Lane',
  'Call if the fever is over 101',
  'Call if her pulse is above 110',
  'Call me at 1120',
  'The Wi-Fi password is 2025550142',
  'wifi: 2025550142',
  'Alarm code 202555014',
])('“%s” stays text', (text) => {
  for (const region of ['US', 'DE', 'NO']) expect(links(text, region)).toEqual([]);
});

test('a phone number that follows a passcode is still linked', () => {
  expect(links('Gate code 4821 202 555 0142')).toEqual([['202 555 0142', 'tel:+12025550142']]);
});

test('a short emergency number can be called where the words say so', () => {
  expect(links('Use it, call 911, then call us.')).toEqual([['911', 'tel:911']]);
  expect(links('Emergency number: 999 or 112.').map(([, href]) => href)).toEqual([
    'tel:999',
    'tel:112',
  ]);
});

test('only web and mail addresses become links', () => {
  expect(links('See https://example.com/2025550142, school.org or gran@example.com.')).toEqual([
    ['https://example.com/2025550142', 'https://example.com/2025550142'],
    ['school.org', 'https://school.org'],
    ['gran@example.com', 'mailto:gran@example.com'],
  ]);
  expect(links('javascript:alert(1) file:///notes ftp://host/x porchnote://item')).toEqual([]);
});
