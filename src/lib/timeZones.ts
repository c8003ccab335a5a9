// Time zones by the names that people know: a city, its country and what its clock is called.
import { ascending } from '@porchnote/core/time';

import listed from '../../assets/timeZones.json';
import { foldText } from './search/fold';

export interface Zone {
  id: string;
  city: string;
  /** The country and the clock's name, where they are known. */
  about: readonly string[];
}

/** The list keeps each zone's older id, since every phone knows that one. */
const PRESENT_NAMES: Record<string, string> = {
  Asmera: 'Asmara',
  Calcutta: 'Kolkata',
  Coral_Harbour: 'Atikokan',
  Enderbury: 'Kanton',
  Faeroe: 'Faroe',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Ponape: 'Pohnpei',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh',
  Sao_Paulo: 'São Paulo',
  Truk: 'Chuuk',
};

export function cityOf(id: string): string {
  const last = id.slice(id.lastIndexOf('/') + 1);
  // In these ids the sign is the reverse of the usual one.
  const [, sign, hours] = /^GMT([+-])(\d+)$/.exec(last) ?? [];
  if (sign) return `UTC${sign === '+' ? '−' : '+'}${hours}`;
  return PRESENT_NAMES[last] ?? last.replace(/_/g, ' ');
}

const wordsOf = (text: string): string[] => foldText(text).match(/[^\s/_,.()-]+/g) ?? [];

let index: { zone: Zone; words: string[] }[] | undefined;

function indexed(): NonNullable<typeof index> {
  index ??= Object.entries<string[]>({ ...listed, UTC: [] })
    .map(([id, about]) => ({ id, city: cityOf(id), about }))
    .sort((a, b) => ascending(foldText(a.city), foldText(b.city)))
    .map((zone) => ({ zone, words: wordsOf([zone.city, zone.id, ...zone.about].join(' ')) }));
  return index;
}

/** Also knows a zone by its newer id, as a device may give it. */
export function zoneOf(id: string): Zone {
  const city = cityOf(id);
  return { id, city, about: indexed().find(({ zone }) => zone.city === city)?.zone.about ?? [] };
}

/** A city or country of just that name comes first, so that "india" gives Kolkata before Indianapolis. */
export function findZones(query: string): Zone[] {
  const typed = wordsOf(query);
  const found = indexed().filter(({ words }) =>
    typed.every((start) => words.some((word) => word.startsWith(start))),
  );
  const named = found.filter(({ zone }) =>
    [zone.city, ...zone.about].some((name) => wordsOf(name).join() === typed.join()),
  );
  return [...new Set([...named, ...found])].map(({ zone }) => zone);
}
