// The rows that sync between the server and devices, exactly as they travel in JSON.

/** ISO 8601 in UTC with milliseconds, so that instants compare as strings. */
export type Instant = string;
/** `YYYY-MM-DD` on the household's calendar. */
export type Day = string;
/** `HH:MM` on the household's clock. */
export type ClockTime = string;

export const ROLES = ['owner', 'copilot', 'helper'] as const;
export const KINDS = ['task', 'chore', 'project', 'event', 'todo'] as const;
export const VISIBILITIES = ['household', 'managers', 'assignees', 'private'] as const;
export const REMINDER_OFFSETS = [0, 10, 30, 60, 1440] as const;
export const LOG_KINDS = ['meal', 'sleep', 'toilet', 'medicine', 'mood', 'incident'] as const;
export const REACTIONS = ['👍', '❤️', '😂', '🙏', '✅'] as const;
export const BRIEFING_TEXTS = ['contactsNote', 'routinesNote', 'emergencyNote'] as const;
export const BRIEFING_SECTIONS = ['emergency', 'contacts', 'people', 'routines'] as const;

export type Role = (typeof ROLES)[number];
export type Kind = (typeof KINDS)[number];
export type Visibility = (typeof VISIBILITIES)[number];
export type LogKind = (typeof LOG_KINDS)[number];
export type BriefingText = (typeof BRIEFING_TEXTS)[number];
export type BriefingSection = (typeof BRIEFING_SECTIONS)[number];

interface InHousehold {
  id: string;
  householdId: string;
}

interface OnItem extends InHousehold {
  itemId: string;
}

/** When and by whom each field was last edited, for last-write-wins. */
export interface Mergeable {
  edits: Record<string, { at: Instant; by: string }>;
}

/** Its `householdId` is its own `id`. */
export interface Household extends InHousehold, Mergeable {
  name: string;
  timeZone: string;
  ownerId: string;
  createdAt: Instant;
}

export interface Membership extends InHousehold {
  userId: string;
  role: Role;
  status: 'active' | 'removed';
  joinedAt: Instant;
  /** Empty once the account is deleted. */
  displayName: string;
  photoUrl: string | null;
  /** Counts up as people join; the theme turns it into a colour. */
  colour: number;
}

export interface Invite extends InHousehold {
  email: string;
  role: Exclude<Role, 'owner'>;
  status: 'pending' | 'accepted' | 'declined' | 'revoked' | 'expired';
  invitedBy: string;
  expiresAt: Instant;
  createdAt: Instant;
}

export interface Folder extends InHousehold, Mergeable {
  name: string;
  parentId: string | null;
  sortOrder: number;
}

export interface Category extends InHousehold, Mergeable {
  name: string;
  colour: string;
  icon: string;
  isDefault: boolean;
  /** What templates call a default category. */
  key: string | null;
}

export interface Item extends InHousehold, Mergeable {
  kind: Kind;
  title: string;
  description: string;
  categoryId: string | null;
  folderId: string | null;
  startAt: Instant | null;
  /** An all-day event ends with the day that holds this instant. */
  endAt: Instant | null;
  allDay: boolean;
  dueAt: Instant | null;
  recurrence: string | null;
  /** Shared by every part of a series, and the id of none of them. */
  seriesId: string | null;
  /** A part holds the days from `seriesFrom` up to, not including, `seriesUntil`. Null is open. */
  seriesFrom: Day | null;
  seriesUntil: Day | null;
  visibility: Visibility;
  assigneeIds: string[];
  sharedWithIds: string[];
  reminderOffsets: number[];
  createdBy: string;
  createdAt: Instant;
  updatedBy: string;
  updatedAt: Instant;
  deletedAt: Instant | null;
}

export interface Occurrence extends OnItem, Mergeable {
  /** The day of the series that this stands for, wherever it was moved. Null for a one-off. */
  day: Day | null;
  occursAt: Instant | null;
  overrideStartAt: Instant | null;
  status: 'open' | 'done' | 'skipped';
  completedBy: string | null;
  completedAt: Instant | null;
  /** Something was ticked on it, so a changed rule keeps it. */
  started: boolean;
}

export interface ChecklistEntry extends OnItem, Mergeable {
  text: string;
  /** Mirrors the tick of a one-off item. Screens read `checklistTicks`. */
  done: boolean;
  position: number;
  /** The same in each part of a series, so ticks outlive a split. */
  entryKey: string;
}

export interface ChecklistTick extends OnItem {
  occurrenceId: string;
  entryKey: string;
  done: boolean;
  userId: string;
  tickedAt: Instant;
}

export interface Note extends OnItem, Mergeable {
  authorId: string;
  body: string;
  createdAt: Instant;
  occurrenceId: string | null;
  day: Day | null;
  mentionIds: string[];
  /** How many photos were attached to it. They may still be on their way. */
  photoCount: number;
  logKind: LogKind | null;
  /** Names of those whom a log entry is about. */
  logFor: string[];
  loggedAt: Instant | null;
  seenBy: string[];
  editedAt: Instant | null;
  pinnedAt: Instant | null;
  /** Set on a pinned note that was carried to another item: the original's id. */
  copyOf: string | null;
  deletedAt: Instant | null;
  deletedBy: string | null;
}

export interface Reaction extends OnItem {
  noteId: string;
  userId: string;
  emoji: string;
}

export interface Attachment extends OnItem {
  noteId: string | null;
  /** Copies on other parts of a series share one file. */
  storagePath: string;
  width: number;
  height: number;
  uploadedBy: string;
  createdAt: Instant;
}

/** A quiet line in the thread. */
export interface Activity extends OnItem {
  occurrenceId: string | null;
  day: Day | null;
  actorId: string;
  kind: 'edited' | 'completed' | 'reopened';
  moved: { from: Timing; to: Timing } | null;
  reassigned: { from: string[]; to: string[] } | null;
  described: boolean;
  createdAt: Instant;
}

export interface Timing {
  start: Instant | null;
  end: Instant | null;
  allDay: boolean;
}

export interface TextVersion extends OnItem {
  field: 'description' | BriefingText;
  text: string;
  authorId: string;
  writtenAt: Instant;
  replacedAt: Instant;
  /** It lost to someone who had not seen it, so its author is told. */
  conflict: boolean;
}

export interface Mute extends OnItem {
  userId: string;
}

export interface Reminder extends OnItem {
  occurrenceId: string;
  userId: string;
  offsetMinutes: number;
  /** Before quiet hours are applied. */
  fireAt: Instant;
  state: 'scheduled' | 'sent' | 'cancelled' | 'failed';
}

export interface PersonCard {
  id: string;
  name: string;
  isPet: boolean;
  birthDate: Day | null;
  allergies: string;
  allergyPlan: string;
  conditions: string;
  helps: string;
}

export const CONTACT_KINDS = ['parent', 'doctor', 'backup', 'poison', 'other'] as const;

export interface ContactCard {
  id: string;
  name: string;
  kind: (typeof CONTACT_KINDS)[number];
  relation: string;
  phone: string;
}

export interface CarePerson extends InHousehold, Mergeable, PersonCard {}
export interface CareContact extends InHousehold, Mergeable, ContactCard {}

/** Its `id` is the household's. */
export interface Home extends InHousehold, Mergeable {
  address: string;
}

export interface RoutineStep {
  id: string;
  time: ClockTime | null;
  text: string;
  isMedicine: boolean;
}

/** An event's briefing. Its `id` is the item's. */
export interface CaregiverInfo extends OnItem, Mergeable, Record<BriefingText, string> {
  whereabouts: string;
  steps: RoutineStep[];
  personIds: string[];
  contactIds: string[];
  withAddress: boolean;
  /** Copies of what was picked. Helpers get these, never the household's own lists. */
  people: PersonCard[];
  contacts: ContactCard[];
  address: string;
}

export interface BriefingRead extends OnItem {
  occurrenceId: string;
  userId: string;
  readAt: Instant;
  /** A fingerprint of each section as it stood on the reader's screen. */
  version: Record<BriefingSection, string>;
}

/** Keeps the step's words, so the hand-back stays true after the routine is edited. */
export interface StepTick extends OnItem {
  occurrenceId: string;
  stepId: string;
  text: string;
  isMedicine: boolean;
  userId: string;
  tickedAt: Instant;
}

export interface Rows {
  households: Household;
  memberships: Membership;
  invites: Invite;
  categories: Category;
  folders: Folder;
  items: Item;
  occurrences: Occurrence;
  caregiverInfo: CaregiverInfo;
  briefingReads: BriefingRead;
  stepTicks: StepTick;
  checklistEntries: ChecklistEntry;
  checklistTicks: ChecklistTick;
  reminders: Reminder;
  mutes: Mute;
  carePeople: CarePerson;
  careContacts: CareContact;
  homes: Home;
  notes: Note;
  reactions: Reaction;
  attachments: Attachment;
  activities: Activity;
  textVersions: TextVersion;
}

export type TableName = keyof Rows;
export type AnyRow = Rows[TableName];
