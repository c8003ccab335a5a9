// The HTTP contract: what each call takes and gives. docs/api.md lists the routes.
import { z } from 'zod';
import * as field from './fields';
import { LIMITS } from './limits';
import { ROLES } from './model';
import type { Instant, Invite, Role, Rows, TableName } from './model';

export const prefsSchema = z.object({
  digestTime: field.clockTime.nullable(),
  quietStart: field.clockTime.nullable(),
  quietEnd: field.clockTime.nullable(),
  /** For mentions and changed briefings. */
  mentionEmails: z.boolean(),
  reminderEmails: z.boolean(),
});

export type Prefs = z.infer<typeof prefsSchema>;

export const DEFAULT_PREFS: Prefs = {
  digestTime: null,
  quietStart: null,
  quietEnd: null,
  mentionEmails: true,
  reminderEmails: true,
};

export interface User {
  id: string;
  email: string;
  /** Empty until a new person has given their name. */
  displayName: string;
  /** A path on the server, fetched with the access token. */
  photoUrl: string | null;
  createdAt: Instant;
  hasPassword: boolean;
  prefs: Prefs;
  /** In the order they were joined. */
  households: { id: string; name: string; role: Role }[];
}

export interface Session {
  accessToken: string;
  refreshToken: string;
  user: User;
}

/** A refresh token's first segment. `POST /auth/sign-out` accepts it, and `/auth/refresh` does not. */
export function getRevocationToken(refreshToken: string): string {
  const [firstSegment = ''] = refreshToken.split('.', 1);
  return firstSegment;
}

export const displayName = field.label(LIMITS.name, 'Enter your name.');

export const codeRequest = z.object({ email: field.email });

/** A form's field that was left empty is the same as one left out. */
const unlessEmpty = (schema: z.ZodType<string, string>) =>
  z
    .string()
    .nullish()
    .transform((value) => value || undefined)
    .pipe(schema.optional());

/** Only a password that is being set must be long enough. A short one at sign-in is just wrong. */
export const verifyRequest = z
  .object({
    email: field.email,
    code: unlessEmpty(field.signInCode),
    password: unlessEmpty(field.text(LIMITS.passwordMax)),
    displayName: unlessEmpty(displayName),
  })
  .refine(({ code, password }) => code ?? password, 'Enter a code or a password.')
  .refine(({ code, password }) => !code || field.password.optional().safeParse(password).success, {
    path: ['password'],
    error: `Use at least ${LIMITS.passwordMin} characters.`,
  });

export const profileRequest = z.object({ displayName, prefs: prefsSchema.partial() }).partial();

/** `currentPassword` is needed unless there is none, or this device just signed in with a code. */
export const passwordRequest = z.object({
  password: field.password,
  currentPassword: field.text(LIMITS.passwordMax).optional(),
});

export const householdRequest = z.object({
  name: field.label(LIMITS.name, 'Give your household a name.'),
  timeZone: field.timeZone,
});

/** Making a copilot the owner hands the household over. */
export const roleRequest = z.object({ role: z.enum(ROLES) });

export const inviteRequest = z.object({
  householdId: field.id,
  email: field.email,
  role: z.enum(['copilot', 'helper']),
});

export interface InvitePreview extends Pick<Invite, 'householdId' | 'role' | 'status' | 'email'> {
  householdName: string;
  invitedByName: string;
}

/** Replaces this device's last report. Each `fireAt` is the Reminder row's, as the device had it. */
export const deviceReport = z.object({
  platform: z.enum(['ios', 'android', 'web']),
  reminders: z.array(z.object({ id: field.id, fireAt: field.instant })).max(LIMITS.heldReminders),
});

export type VerifyRequest = { email: string } & Partial<z.output<typeof verifyRequest>>;
export type ProfileRequest = z.input<typeof profileRequest>;
export type PasswordRequest = z.input<typeof passwordRequest>;
export type HouseholdRequest = z.input<typeof householdRequest>;
export type InviteRequest = z.input<typeof inviteRequest>;
export type DeviceReport = z.input<typeof deviceReport>;

/** As it travels. The rules check everything but `localId`, so one bad op refuses only itself. */
export interface Op {
  localId: string;
  table: string;
  op: string;
  payload: unknown;
  createdAt: Instant;
}

export interface Problem {
  code: string;
  message: string;
}

export interface OpResult {
  localId: string;
  status: 200 | 403 | 404 | 409 | 422;
  error?: Problem;
}

export interface SyncQuery {
  householdId: string;
  since?: string;
  page?: string;
}

/** Apply `removed` first, then `changes`. An item or note takes all that hangs on it along. */
export interface SyncPage {
  cursor: string;
  reset: boolean;
  changes: { [T in TableName]?: Rows[T][] };
  removed: { table: TableName; id: string }[];
  nextPage?: string;
  /** `nextPage` resumes in a table that is not `late`, so Today's rows are still incomplete. */
  hasMoreEarlyRows?: boolean;
}

export type LiveMessage =
  | { type: 'ready' }
  | { type: 'item.changed'; id: string; updatedAt: Instant; householdId: string }
  | { type: 'household.changed'; id: string }
  /** The user's own profile, preferences or list of households changed. */
  | { type: 'account.changed' };
