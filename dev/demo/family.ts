// The demo family and their test logins. They sign up through the real API, as anyone would.
import { randomUUID } from 'node:crypto';
import type { OpResult, Session, User } from '@porchnote/core/api';
import type { ClockTime, Day, Household, Instant } from '@porchnote/core/model';
import type { Change } from '@porchnote/core/ops/apply';
import { addDays, dayOf, instantOf, MINUTE_MS, toInstant } from '@porchnote/core/time';
import axios, { type AxiosInstance } from 'axios';

export const DEMO_PASSWORD = 'porchnote-demo';
const DEMO_HOUSEHOLD_NAME = 'Home';

export const DEMO_LOGINS = [
  { name: 'Maya', email: 'maya@example.com', role: 'owner' },
  { name: 'Dan', email: 'dan@example.com', role: 'copilot' },
  { name: 'Sam', email: 'sam@example.com', role: 'helper' },
  { name: 'Rosa', email: 'rosa@example.com', role: 'helper' },
] as const;

type Login = (typeof DEMO_LOGINS)[number];

export interface Person {
  id: string;
  http: AxiosInstance;
  does(change: Change, createdAt?: Instant): Promise<void>;
}

export type Family = Record<Lowercase<Login['name']>, Person> & { householdId: string };

const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const minutesAgo = (minutes: number): Instant => toInstant(Date.now() - minutes * MINUTE_MS);
export const day = (fromToday: number): Day => addDays(dayOf(minutesAgo(0), timeZone), fromToday);
export const at = (fromToday: number, time: ClockTime = '00:00'): Instant =>
  instantOf(day(fromToday), time, timeZone);

async function deleteIncompleteDemoHousehold(owner: Person): Promise<void> {
  const { data: user } = await owner.http.get<User>('/me');
  const previous = user.households.find(
    ({ name, role }) => name === DEMO_HOUSEHOLD_NAME && role === 'owner',
  );
  if (previous) await owner.http.delete(`/households/${previous.id}`);
}

/** `nextMail` waits for the next e-mail to an address, and gives its subject and text. */
export async function gatherFamily(
  baseURL: string,
  nextMail: (to: string) => Promise<string>,
): Promise<Family> {
  let householdId = '';

  async function mailed(
    to: string,
    pattern: RegExp,
    send: () => Promise<unknown>,
  ): Promise<string> {
    const [mail] = await Promise.all([nextMail(to), send()]);
    return pattern.exec(mail)?.[1] ?? '';
  }

  async function signUp({ name, email }: Login): Promise<Person> {
    const http = axios.create({ baseURL, proxy: false });
    const code = await mailed(email, /(\d{6})/, () => http.post('/auth/code', { email }));
    const account = { email, code, displayName: name, password: DEMO_PASSWORD };
    const { data: session } = await http.post<Session>('/auth/verify', account);
    http.defaults.headers.common.Authorization = `Bearer ${session.accessToken}`;
    return {
      id: session.user.id,
      http,
      async does(change, createdAt = at(-21, '20:00')) {
        const ops = [{ ...change, localId: randomUUID(), createdAt }];
        const { data } = await http.post<{ results: OpResult[] }>('/ops', { householdId, ops });
        const problem = data.results[0]?.error;
        if (problem) throw new Error(`The demo's ${change.table} were refused: ${problem.message}`);
      },
    };
  }

  const maya = await signUp(DEMO_LOGINS[0]);
  await deleteIncompleteDemoHousehold(maya);
  const household = { name: DEMO_HOUSEHOLD_NAME, timeZone };
  householdId = (await maya.http.post<Household>('/households', household)).data.id;

  async function join(login: Login): Promise<Person> {
    const { email, role } = login;
    const person = await signUp(login);
    const token = await mailed(email, /\/invite\/([\w-]+)/, () =>
      maya.http.post('/invites', { householdId, email, role }),
    );
    await person.http.post('/invites/accept', { token });
    return person;
  }

  const dan = await join(DEMO_LOGINS[1]);
  const sam = await join(DEMO_LOGINS[2]);
  const rosa = await join(DEMO_LOGINS[3]);
  return { householdId, maya, dan, sam, rosa };
}
