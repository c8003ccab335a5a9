// Short ways for the demo family to do things.
import { randomUUID } from 'node:crypto';
import { occurrenceId } from '@porchnote/core/ids';
import type { Day, Instant } from '@porchnote/core/model';
import type { Change } from '@porchnote/core/ops/apply';
import sharp from 'sharp';
import type { Person } from './family';

type Insert = Extract<Change, { op: 'insert'; payload: { id: string } }>;
type Fields<T> = Omit<Extract<Insert, { table: T }>['payload'], 'id'>;

export async function add<T extends Insert['table']>(
  who: Person,
  table: T,
  fields: Fields<T>,
  when?: Instant,
): Promise<string> {
  const id = randomUUID();
  const payload: object = { id, ...fields };
  await who.does({ table, op: 'insert', payload } as Change, when);
  return id;
}

export async function addChecklist(
  who: Person,
  itemId: string,
  entries: string[],
  ticked = 0,
): Promise<void> {
  for (const [index, text] of entries.entries()) {
    await add(who, 'checklistEntries', { itemId, text, done: index < ticked });
  }
}

export function complete(who: Person, itemId: string, when: Instant, day?: Day): Promise<void> {
  const id = occurrenceId({ id: itemId, seriesId: null }, day ?? null);
  return who.does({ table: 'occurrences', op: 'update', payload: { id, status: 'done' } }, when);
}

export async function seen(readers: Person[], ...ids: string[]): Promise<void> {
  for (const who of readers) await who.does({ table: 'notes', op: 'see', payload: { ids } });
}

export function pin(who: Person, id: string): Promise<void> {
  return who.does({ table: 'notes', op: 'update', payload: { id, pinned: true } });
}

/** `shapes` are drawn on an 800 by 600 canvas. */
export async function addPhoto(
  who: Person,
  itemId: string,
  shapes: string,
  noteId?: string,
): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">${shapes}</svg>`;
  await who.http.post(
    `/items/${itemId}/attachments`,
    await sharp(Buffer.from(svg)).jpeg().toBuffer(),
    { params: { noteId }, headers: { 'Content-Type': 'image/jpeg' } },
  );
}
