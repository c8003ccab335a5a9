// Text reduced to what a person would call "the same letters", for matching and comparing.
const PLAIN = /^[ -~\n]*$/;

/** Letters and signs that Unicode does not take apart into a base and a mark. */
const SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ʼ: "'",
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  '⁄': '/',
};

/** Accents, Hebrew and Arabic vowel marks, and characters that take no room. */
const SILENT =
  '\\u0300-\\u036f\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c7\\u064b-\\u065f\\u0670' +
  '\\u0640\\u00ad\\u200b-\\u200f\\ufe0e\\ufe0f';

const REPLACED = new RegExp(`[${SILENT}${Object.keys(SPELLINGS).join('')}]`, 'g');

/** Lower case without accents: "Purée" and "PUREE" both give "puree". */
export function foldText(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACED, (character) => SPELLINGS[character] ?? '');
}
