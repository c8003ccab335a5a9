// Finds the searched words again in a text as it was typed, where they may be longer or shorter.
import { foldText } from './fold';

export interface Piece {
  text: string;
  marked: boolean;
}

type Span = [start: number, end: number];

const ELLIPSIS = '…';
/** How many characters an excerpt keeps on either side of a word. */
const BEFORE = 24;
const AFTER = 56;

/** For each word, the places where it stands in the text. */
function findWords(text: string, words: readonly string[]): Span[][] {
  let folded = '';
  /** For each character of `folded`, where it came from. */
  const origins: Span[] = [];
  let at = 0;
  for (const character of text) {
    const plain = foldText(character);
    const origin: Span = [at, (at += character.length)];
    const previous = origins[origins.length - 1];
    // An accent that was typed on its own stays with its letter.
    if (!plain && previous) previous[1] = at;
    folded += plain;
    while (origins.length < folded.length) origins.push(origin);
  }
  return words.map((word) => {
    const spans: Span[] = [];
    for (let i = folded.indexOf(word); i >= 0; i = folded.indexOf(word, i + word.length)) {
      spans.push([origins[i]?.[0] ?? 0, origins[i + word.length - 1]?.[1] ?? at]);
    }
    return spans;
  });
}

function merged(spans: Span[]): Span[] {
  const result: Span[] = [];
  for (const [start, end] of spans.sort((a, b) => a[0] - b[0])) {
    const previous = result[result.length - 1];
    if (previous && start <= previous[1]) previous[1] = Math.max(previous[1], end);
    else result.push([start, end]);
  }
  return result;
}

export function highlight(text: string, words: readonly string[]): Piece[] {
  const edges = [0, ...merged(findWords(text, words).flat()).flat()];
  return edges
    .map((edge, index) => ({ text: text.slice(edge, edges[index + 1]), marked: index % 2 === 1 }))
    .filter((piece) => piece.text);
}

/** The words on either side of a span: whole ones where the script has spaces. */
function widened(text: string, [start, end]: Span): Span {
  let lead = Array.from(text.slice(0, start)).slice(-BEFORE).join('');
  let tail = Array.from(text.slice(end)).slice(0, AFTER).join('');
  if (lead.length < start) lead = lead.replace(/^\S* /, '');
  if (end + tail.length < text.length) tail = tail.replace(/ \S*$/, '');
  return [start - lead.length, end + tail.length];
}

/** One line with the parts of a long text in which each word first appears. */
export function excerpt(typed: string, words: readonly string[]): string {
  const text = typed.replace(/\s+/g, ' ').trim();
  if (text.length <= BEFORE + AFTER) return text;
  const firsts = findWords(text, words).flatMap((spans) => spans.slice(0, 1));
  return merged(firsts.map((span) => widened(text, span)))
    .map(([start, end], index) => {
      const opening = index === 0 && start > 0 ? ELLIPSIS : '';
      return opening + text.slice(start, end) + (end < text.length ? ELLIPSIS : '');
    })
    .join(' ');
}
