// A household with someone in every standing, and events that have a row in every table.
import { randomUUID } from 'node:crypto';
import { occurrenceId } from '@porchnote/core/ids';
import { addMs, HOUR_MS } from '@porchnote/core/time';
import { createFamily, signUp, type Person, type Site } from '../support/client';
import { smallJpeg } from '../support/jpeg';

/** The columns of the permission tables, in order. */
export const STANDINGS = [
  'owner',
  'copilot',
  'assigned',
  'sharedWith',
  'other',
  'removed',
  'outsider',
] as const;

export const VERSION = { emergency: 'a1', contacts: 'a1', people: 'a1', routines: 'a1' };

export type Village = Awaited<ReturnType<typeof gatherVillage>>;
export type Furnished = Awaited<ReturnType<typeof furnishEvent>>;

/** `removed` is a copilot until `removeOne` is called, so that they can be given things first. */
export async function gatherVillage(site: Site) {
  const { householdId, owner, copilot, helper: assigned } = await createFamily(site);
  const [sharedWith, other, removed, outsider] = await Promise.all([
    owner.addMember('Sam', 'helper'),
    owner.addMember('Olu', 'helper'),
    owner.addMember('Rex', 'copilot'),
    signUp(site, 'Nell'),
  ]);
  await outsider.createHousehold('Next door');
  outsider.householdId = householdId;
  const removeOne = () => owner.ok('DELETE', `/households/${householdId}/members/${removed.id}`);
  return { householdId, owner, copilot, assigned, sharedWith, other, removed, outsider, removeOne };
}

/** A person in care and a contact, with `text` in every text field. */
export async function addCards(manager: Person, text: string) {
  const notes = { allergies: text, allergyPlan: text, conditions: text, helps: text };
  return {
    personId: await manager.insert('carePeople', { name: text, ...notes }),
    contactId: await manager.insert('careContacts', {
      name: text,
      relation: text,
      phone: `555 ${text}`,
    }),
  };
}

/** An event in two hours, with `text` in every text field of everything on it. */
export async function furnishEvent(manager: Person, text: string, fields: object = {}) {
  const [itemId, noteId, entryId, tickId, stepId] = Array.from({ length: 5 }, () => randomUUID());
  const { personId, contactId } = await addCards(manager, text);
  const step = { id: stepId, text };
  const startAt = addMs(manager.site.clock?.now() ?? new Date().toISOString(), 2 * HOUR_MS);
  const event = { kind: 'event', title: text, description: text, startAt, reminderOffsets: [60] };
  const texts = { contactsNote: text, routinesNote: text, emergencyNote: text, whereabouts: text };
  const picks = { personIds: [personId], contactIds: [contactId], withAddress: true };
  const results = await manager.send(
    manager.op('items', 'insert', { id: itemId, ...event, ...fields }),
    manager.op('items', 'update', { id: itemId, description: `${text} again` }),
    manager.op('caregiverInfo', 'insert', { itemId, ...texts, ...picks, steps: [step] }),
    manager.op('briefingReads', 'insert', { itemId, version: VERSION }),
    manager.op('stepTicks', 'insert', { id: tickId, itemId, step }),
    manager.op('checklistEntries', 'insert', { id: entryId, itemId, text, done: true }),
    manager.op('notes', 'insert', {
      id: noteId,
      itemId,
      body: text,
      logKind: 'meal',
      logFor: [text],
    }),
    manager.op('reactions', 'insert', { noteId, emoji: '👍' }),
    manager.op('mutes', 'insert', { itemId }),
  );
  const refused = results.find(({ status }) => status !== 200);
  if (refused) throw new Error(JSON.stringify(refused));
  const photo = await manager.ok('POST', `/items/${itemId}/attachments`, await smallJpeg());
  return {
    ...{ itemId, noteId, entryId, tickId, stepId, personId, contactId },
    occurrenceId: occurrenceId({ id: itemId, seriesId: null }, null),
    photoId: photo.id as string,
  };
}

/** Each visibility with as many people on it as it allows. The copilot makes the items. */
export function sharingFor(
  { copilot, assigned, sharedWith, removed }: Village,
  visibility: string,
) {
  const assignees = {
    household: [copilot, removed, assigned],
    assignees: [copilot, removed, assigned],
    managers: [copilot, removed],
    private: [copilot],
  }[visibility]!;
  return { visibility, assigneeIds: assignees.map(({ id }) => id), sharedWithIds: [sharedWith.id] };
}
