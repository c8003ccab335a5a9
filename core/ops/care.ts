// The people and pets in care, the contacts and the home address: kept once, picked per event.
import { z } from 'zod';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { CONTACT_KINDS, type CaregiverInfo } from '../model';
import { refreshBriefing } from './briefingCopies';
import { requireManager } from './guards';
import { managedTable } from './managedTable';
import { Merge } from './merge';
import { rule, type Transaction } from './transaction';

const careText = field.text(LIMITS.careText);

export const personFields = z.object({
  name: field.label(LIMITS.name),
  isPet: z.boolean(),
  birthDate: field.day.nullable(),
  allergies: careText,
  allergyPlan: careText,
  conditions: careText,
  helps: careText,
});

export const contactFields = z.object({
  name: field.label(LIMITS.name),
  kind: z.enum(CONTACT_KINDS),
  relation: field.text(LIMITS.name),
  phone: field
    .label(LIMITS.phone, 'Enter a phone number.')
    .refine((phone) => /\p{Nd}.*\p{Nd}/u.test(phone), 'A phone number needs digits.'),
});

export const homeFields = z.object({ address: field.text(LIMITS.address) });

function refreshBriefings(tx: Transaction, uses: (info: CaregiverInfo) => boolean): void {
  for (const { itemId } of tx.all('caregiverInfo').filter(uses)) {
    const item = tx.get('items', itemId);
    if (item) refreshBriefing(tx, item);
  }
}

function spreadCard(tx: Transaction, { id }: { id: string }): void {
  refreshBriefings(tx, (info) => info.personIds.includes(id) || info.contactIds.includes(id));
}

const personPatch = personFields.partial().extend({ id: field.id });
const contactPatch = contactFields.partial().extend({ id: field.id });

export const PERSON_DEFAULTS: Omit<z.output<typeof personFields>, 'name'> = {
  isPet: false,
  birthDate: null,
  allergies: '',
  allergyPlan: '',
  conditions: '',
  helps: '',
};

export const personRules = managedTable({
  table: 'carePeople',
  insert: personPatch.required({ name: true }),
  update: personPatch,
  defaults: PERSON_DEFAULTS,
  afterUpdate: spreadCard,
  afterDelete: spreadCard,
});

export const contactRules = managedTable({
  table: 'careContacts',
  insert: contactPatch.required({ name: true, phone: true }),
  update: contactPatch,
  defaults: { kind: 'other', relation: '', phone: '' },
  afterUpdate: spreadCard,
  afterDelete: spreadCard,
});

export const homeRules = {
  update: rule(homeFields, (tx, fields) => {
    requireManager(tx);
    const id = tx.householdId;
    const home = tx.get('homes', id) ?? { id, householdId: id, address: '', edits: {} };
    tx.put('homes', new Merge(tx, home).fields(fields).row);
    refreshBriefings(tx, (info) => info.withAddress);
  }),
};
