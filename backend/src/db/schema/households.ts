// A household, its people, and the lists that its managers keep.
import { CONTACT_KINDS, ROLES, type Invite, type Membership } from '@porchnote/core/model';
import { boolean, date, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, mergeable } from '../columns';
import { MANAGER, MANAGERS_WRITE, ME, OWNER } from '../policies';
import { secured } from '../syncedTable';

export const households = pgTable(
  'households',
  {
    id: uuid().primaryKey(),
    householdId: uuid().notNull(),
    stamp: instant().notNull(),
    name: text().notNull(),
    timeZone: text().notNull(),
    ownerId: uuid().notNull(),
    createdAt: instant().notNull(),
    ...mergeable,
  },
  secured({ read: [], update: [MANAGER] }),
);

export const stamped = {
  householdId: uuid()
    .notNull()
    .references(() => households.id, { onDelete: 'cascade' }),
  /** The household's stamp when this row was last written. */
  stamp: instant().notNull(),
};

export const inHousehold = { id: uuid().primaryKey(), ...stamped };

export const memberships = pgTable(
  'memberships',
  {
    ...inHousehold,
    userId: uuid().notNull(),
    role: text({ enum: ROLES }).notNull(),
    status: text().$type<Membership['status']>().notNull(),
    joinedAt: instant().notNull(),
    displayName: text().notNull(),
    photoUrl: text(),
    colour: integer().notNull(),
  },
  secured({ read: [] }, ['userId']),
);

const MAY_INVITE = `(role = 'helper' or ${OWNER})`;

export const invites = pgTable(
  'invites',
  {
    ...inHousehold,
    email: text().notNull(),
    role: text().$type<Invite['role']>().notNull(),
    status: text().$type<Invite['status']>().notNull(),
    invitedBy: uuid().notNull(),
    expiresAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  secured({ read: [MANAGER], insert: [MAY_INVITE, `invited_by = ${ME}`], update: [MAY_INVITE] }, [
    'email',
    'status',
  ]),
);

export const categories = pgTable(
  'categories',
  {
    ...inHousehold,
    name: text().notNull(),
    colour: text().notNull(),
    icon: text().notNull(),
    isDefault: boolean().notNull(),
    key: text(),
    ...mergeable,
  },
  secured({ read: [], ...MANAGERS_WRITE, delete: [MANAGER, 'not is_default'] }),
);

export const folders = pgTable(
  'folders',
  {
    ...inHousehold,
    name: text().notNull(),
    parentId: uuid(),
    sortOrder: integer().notNull(),
    ...mergeable,
  },
  secured({ read: [], ...MANAGERS_WRITE }),
);

const MANAGERS_ONLY = { read: [MANAGER], insert: [], update: [], delete: [] };

export const carePeople = pgTable(
  'care_people',
  {
    ...inHousehold,
    name: text().notNull(),
    isPet: boolean().notNull(),
    birthDate: date(),
    allergies: text().notNull(),
    allergyPlan: text().notNull(),
    conditions: text().notNull(),
    helps: text().notNull(),
    ...mergeable,
  },
  secured(MANAGERS_ONLY),
);

export const careContacts = pgTable(
  'care_contacts',
  {
    ...inHousehold,
    name: text().notNull(),
    kind: text({ enum: CONTACT_KINDS }).notNull(),
    relation: text().notNull(),
    phone: text().notNull(),
    ...mergeable,
  },
  secured(MANAGERS_ONLY),
);

export const homes = pgTable(
  'homes',
  { ...inHousehold, address: text().notNull(), ...mergeable },
  secured(MANAGERS_ONLY),
);
