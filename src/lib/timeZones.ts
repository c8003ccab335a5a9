// Time zones by the names that people know: a city, its country and what its clock is called.
import { ascending } from '@porchnote/core/time';

import listed from '../../assets/timeZones.json';
import { foldText } from './search/fold';
import { TIME_ZONE_ALIASES } from './timeZoneAliases';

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

const listNames = ({ id, city, about }: Zone): string[] => [
  city,
  ...about,
  ...(TIME_ZONE_ALIASES[id] ?? []),
];

let index: { zone: Zone; words: string[] }[] | undefined;

function indexed(): NonNullable<typeof index> {
  index ??= Object.entries<string[]>({ ...listed, UTC: [] })
    .map(([id, about]) => ({ id, city: cityOf(id), about }))
    .sort((a, b) => ascending(foldText(a.city), foldText(b.city)))
    .map((zone) => ({ zone, words: wordsOf([zone.id, ...listNames(zone)].join(' ')) }));
  return index;
}

/** Also knows a zone by its newer id, as a device may give it. */
export function zoneOf(id: string): Zone {
  const city = cityOf(id);
  return { id, city, about: indexed().find(({ zone }) => zone.city === city)?.zone.about ?? [] };
}

/** Ranks exact names first, then populous zones, then by city. An empty `query` lists all by city. */
export function findZones(query: string): Zone[] {
  const queryWords = wordsOf(query);
  const matches = indexed()
    .filter(({ words }) =>
      queryWords.every((prefix) => words.some((word) => word.startsWith(prefix))),
    )
    .map(({ zone }) => zone);
  if (queryWords.length === 0) return matches;

  const populous = Object.keys(TIME_ZONE_ALIASES).flatMap((id) =>
    matches.filter((zone) => zone.id === id),
  );
  const ranked = [...populous, ...matches];
  const exact = ranked.filter((zone) =>
    listNames(zone).some((name) => wordsOf(name).join() === queryWords.join()),
  );
  return [...new Set([...exact, ...ranked])];
}
