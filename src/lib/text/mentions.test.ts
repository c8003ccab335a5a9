import { expect, test } from 'vitest';

import { findMentions, resolveMentions, suggestMentions } from './mentions';

const people = ['Sam Lee', 'Samantha', 'José', 'Dan Park', 'Dan Ortiz', '奶奶'].map(
  (displayName) => ({ displayName }),
);

test.each([
  ['@sam pasta is in the pot', [['@sam', 'Sam Lee']]],
  ['Thanks (@SAM LEE)!', [['@SAM LEE', 'Sam Lee']]],
  ['@samantha’s turn', [['@samantha', 'Samantha']]],
  ['@jose?', [['@jose', 'José']]],
  ['@Jose\u0301 hi', [['@Jose\u0301', 'José']]],
  ['@Dan Ortiz knows', [['@Dan Ortiz', 'Dan Ortiz']]],
  ['请@奶奶买牛奶', [['@奶奶', '奶奶']]],
  ['maya@sam.org, @sammy, 2 @ 5', []],
])('mentions in “%s”', (text, expected) => {
  const found = findMentions(text, people);
  expect(found.map((m) => [text.slice(m.start, m.end), m.person.displayName])).toEqual(expected);
});

test('a shared first name reaches both people', () => {
  expect(findMentions('@dan', people).map(({ person }) => person)).toEqual(people.slice(3, 5));
});

const sam = { displayName: 'Sam' };
const samLee = { displayName: 'Sam Lee' };
const namesakes = [sam, samLee];

test('a whole display name takes precedence over another member’s first name', () => {
  expect(resolveMentions('@Sam hi', namesakes, namesakes).recipients).toEqual([sam]);
});

test('an ambiguous name resolves to the member in the audience', () => {
  expect(resolveMentions('@Sam hi', namesakes, [samLee])).toEqual({
    recipients: [samLee],
    excluded: [],
  });
});

test('the full name of an excluded member does not resolve to a namesake', () => {
  expect(resolveMentions('@Sam Lee hi', namesakes, [sam])).toEqual({
    recipients: [],
    excluded: [samLee],
  });
});

test('suggestions complete the word at the cursor and leave the rest', () => {
  const texts = (text: string, cursor = text.length) =>
    suggestMentions(text, cursor, people).map((suggestion) => suggestion.text);
  expect(texts('Hi @sa')).toEqual(['Hi @Sam Lee ', 'Hi @Samantha ']);
  expect(texts('Ask @ort about it', 7)).toEqual(['Ask @Dan Ortiz about it']);
  expect(texts('@')).toHaveLength(people.length);
  expect(texts('maya@sa')).toEqual([]);
  expect(texts('@Sam Lee ')).toEqual([]);
});

test('the start of a surname narrows the suggestions to one namesake', () => {
  expect(suggestMentions('@Dan O', 6, people).map(({ text }) => text)).toEqual(['@Dan Ortiz ']);
});
