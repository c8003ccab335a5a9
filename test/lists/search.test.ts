import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { excerpt, highlight } from '../../src/lib/search/highlight';
import { quotesOf, search, searchWords } from '../../src/lib/search/search';
import { TextIndex } from '../../src/lib/search/textIndex';
import { household } from '../core/household';

function home() {
  const h = household();
  const itemId = h.maya.adds('items', { title: 'Shopping' });
  const note = (body, on = itemId) => h.maya.adds('notes', { itemId: on, body });
  /** Each result as its title and then its quotes. */
  const find = (query) => {
    const words = searchWords(query);
    return search(h.rows, { zone: 'America/New_York', today: '2027-01-04' }, words).map(
      (result) => [
        result.standing.item.title,
        ...quotesOf(h.rows, result, words).map(({ text }) => text),
      ],
    );
  };
  return { ...h, itemId, note, find };
}

const marked = (text, query) =>
  highlight(text, searchWords(query))
    .map((piece) => (piece.marked ? `[${piece.text}]` : piece.text))
    .join('');

it.each([
  ['puree', '[Purée] at noon'],
  ['молоко', '[Молоко]'],
  ['牛奶', '明天买[牛奶]和面包'],
  ['CAFÉ', 'the [cafe\u0301] opens'],
  ['strasse 5', 'Haupt[straße] [5]'],
  ['STRAẞE', '[Strasse]'],
  ['soren lodz', '[Søren] in [Łódź]'],
  ['istanbul isik', '[İstanbul] [ışık]'],
  ["noa's", '🙂 [Noa’s] bag'],
  ['noa’s', "[Noa's] bag"],
  ['ΟΔΟΣ', '[οδός]'],
  ['חלב', '[חָלָב]'],
  ['우유', '[우유]를 사요'],
  ['❤', 'thanks [❤️]'],
  ['  noon   PUR ', '[Pur]ée at [noon]'],
])('N4: "%s" finds and marks %s', (query, expected) => {
  const { note, find } = home();
  const body = expected.replace(/[[\]]/g, '');
  note(body);
  note('Something else');
  expect(find(query)).toEqual([['Shopping', body]]);
  expect(marked(body, query)).toBe(expected);
});

it('N5: has no wildcards', () => {
  const { note, find } = home();
  note('2% milk');
  note('2 eggs');
  expect(find('2%')).toEqual([['Shopping', '2% milk']]);
  expect(['_', '(', '.*', '\\', '\u0301'].flatMap(find)).toEqual([]);
});

it('needs every word, wherever on the item each is, and puts titles first', () => {
  const { maya, note, find, itemId } = home();
  note('Bring boots');
  maya.adds('checklistEntries', { itemId, text: 'Umbrella' });
  maya.adds('items', { title: 'Mend boots', description: 'The red pair' });
  expect(find('boots')).toEqual([['Mend boots'], ['Shopping', 'Bring boots']]);
  expect(find('red boots')).toEqual([['Mend boots', 'The red pair']]);
  expect(find('boots umbrella')).toEqual([['Shopping', 'Umbrella', 'Bring boots']]);
  expect(find('boots hat')).toEqual([]);
});

it('looks in a briefing’s texts, steps, people and contacts', () => {
  const { maya, at, find } = home();
  const itemId = maya.adds('items', {
    kind: 'event',
    title: 'Date night',
    startAt: at('2027-01-08', '19:00'),
  });
  maya.does('caregiverInfo', 'insert', {
    itemId,
    emergencyNote: 'Fuse box in the hall',
    steps: [{ id: randomUUID(), time: '19:30', text: 'Ear drops', isMedicine: true }],
    personIds: [maya.adds('carePeople', { name: 'Eli', allergies: 'Peanuts' })],
    contactIds: [maya.adds('careContacts', { name: 'Dr. Okafor', phone: '(202) 555-0177' })],
  });
  expect(['fuse', 'drops', 'peanut', '0177'].flatMap(find).map(([, quote]) => quote)).toEqual([
    'Fuse box in the hall',
    'Ear drops',
    'Eli • Peanuts',
    'Dr. Okafor • (202) 555-0177',
  ]);
});

it('follows edits and deletions, also those made while it is still warming up', () => {
  const { maya, note, find, itemId, rows } = home();
  const [first, second] = [note('Oat milk'), note('Soy milk')];
  expect(TextIndex.of(rows).catchUp(2)).toBe(false);
  maya.does('notes', 'update', { id: second, body: 'Soy sauce' });
  expect(find('milk')).toEqual([['Shopping', 'Oat milk']]);
  maya.does('notes', 'delete', { id: first });
  expect(find('milk')).toEqual([]);
  maya.does('items', 'delete', { id: itemId });
  expect(find('sauce')).toEqual([]);
});

it('gives a split series once, with carried texts once, and not by a title that no date has', () => {
  const { maya, at, note, find } = home();
  const id = maya.adds('items', {
    title: 'Paddling',
    description: 'Goggles',
    dueAt: at('2027-01-05', '09:00'),
    recurrence: 'FREQ=WEEKLY',
  });
  maya.does('notes', 'update', { id: note('Spare goggles', id), pinned: true });
  maya.does('items', 'split', { id, newId: randomUUID(), day: '2027-01-05', title: 'Swimming' });
  maya.does('items', 'split', { id, newId: randomUUID(), day: '2027-01-19', title: 'Diving' });
  expect(find('goggles')).toEqual([['Swimming', 'Goggles', 'Spare goggles']]);
  expect(find('diving')).toEqual([['Swimming', 'Diving']]);
  expect(find('paddling')).toEqual([]);
});

it('quotes a long text around each word, without cutting a character in two', () => {
  const text = `${'word '.repeat(60)}boots\n${'more '.repeat(60)}${'🙂'.repeat(99)}hat${'🙂'.repeat(99)}`;
  const quote = excerpt(text, ['hat', 'boots']);
  expect(quote).toMatch(/^…(word )+boots( more)+… (🙂)+hat(🙂)+…$/u);
  expect([...quote].length).toBeLessThan(180);
});
