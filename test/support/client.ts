// A small client of the HTTP contract, which shares no code with the app's own.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import type { Op, OpResult, Session, SyncPage } from '@porchnote/core/api';
import type { Mailbox } from './mailbox';
import { until } from './until';

// The server's ws. The one at the root is React Native's.
const { WebSocket } = createRequire(resolve('backend/package.json'))('ws') as typeof import('ws');

export interface Site {
  url: string;
  mailbox: Pick<Mailbox, 'code' | 'inviteToken'>;
  clock?: { now(): string };
}

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, and otherwise a Buffer. */
  body: any;
}

/** Bytes go as a JPEG, and anything else as JSON. */
export async function call(
  site: Site,
  method: string,
  path: string,
  body?: unknown,
  accessToken?: string,
): Promise<Reply> {
  const isJpeg = body instanceof Uint8Array;
  const response = await fetch(site.url + path, {
    method,
    headers: {
      ...(body !== undefined && { 'Content-Type': isJpeg ? 'image/jpeg' : 'application/json' }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: isJpeg ? new Uint8Array(body) : JSON.stringify(body),
  });
  const { status, headers } = response;
  const isJson = headers.get('Content-Type')?.includes('json');
  return {
    status,
    headers,
    body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}

function succeeded({ status, body }: Reply) {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Sends the token, and waits for nothing more. */
export async function openSocket(site: Site, accessToken: string) {
  const socket = new WebSocket(`${site.url.replace(/^http/, 'ws')}/live`);
  const messages: any[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  socket.on('error', () => socket.terminate());
  const closed = new Promise<number>((done) => socket.once('close', done));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', accessToken }));
  return {
    socket,
    messages,
    /** Resolves to the close code. */
    closed,
    close: () => socket.close(),
    /** Waits until a message with these fields has come. */
    heard: (fields: Record<string, unknown>) =>
      until(JSON.stringify(fields), () =>
        messages.find((message) =>
          Object.entries(fields).every(([key, value]) => message[key] === value),
        ),
      ),
  };
}

/** A signed-in person on one device. */
export class Person {
  /** The household that ops and syncs go to: the one last founded or joined. */
  householdId: string;
  site: Site;
  session: Session;

  constructor(site: Site, session: Session) {
    this.site = site;
    this.session = session;
    this.householdId = session.user.households[0]?.id ?? '';
  }

  get id() {
    return this.session.user.id;
  }

  get email() {
    return this.session.user.email;
  }

  /** Refreshes once on a 401, as the app does, so a test can move the clock freely. */
  async call(method: string, path: string, body?: unknown) {
    const send = () => call(this.site, method, path, body, this.session.accessToken);
    const reply = await send();
    if (reply.status !== 401) return reply;
    const refreshed = await call(this.site, 'POST', '/auth/refresh', {
      refreshToken: this.session.refreshToken,
    });
    if (refreshed.status !== 200) return reply;
    this.session = refreshed.body;
    return send();
  }

  /** Gives the body, and throws unless the call succeeded. */
  async ok(method: string, path: string, body?: unknown) {
    return succeeded(await this.call(method, path, body));
  }

  async createHousehold(name = 'Home', timeZone = 'UTC') {
    const household = await this.ok('POST', '/households', { name, timeZone });
    this.householdId = household.id;
    return household;
  }

  async invite(email: string, role: 'copilot' | 'helper') {
    const invite = await this.ok('POST', '/invites', {
      householdId: this.householdId,
      email,
      role,
    });
    return { ...invite, token: await this.site.mailbox.inviteToken(email) };
  }

  /** Invites someone, who accepts. Given a name, it signs them up first. */
  async addMember(who: Person | string, role: 'copilot' | 'helper') {
    const person = typeof who === 'string' ? await signUp(this.site, who) : who;
    const { token } = await this.invite(person.email, role);
    person.householdId = (await person.ok('POST', '/invites/accept', { token })).householdId;
    return person;
  }

  /** Makes an op without sending it. */
  op(table: string, op: string, payload: unknown, createdAt?: string): Op {
    createdAt ??= this.site.clock?.now() ?? new Date().toISOString();
    return { localId: randomUUID(), table, op, payload, createdAt };
  }

  async send(...ops: Op[]): Promise<OpResult[]> {
    return (await this.ok('POST', '/ops', { householdId: this.householdId, ops })).results;
  }

  /** Sends one op, and gives its status. */
  async attempt(table: string, op: string, payload: unknown, createdAt?: string) {
    const [result] = await this.send(this.op(table, op, payload, createdAt));
    return result!.status;
  }

  /** Sends one op, and throws unless it was applied. */
  async write(table: string, op: string, payload: unknown) {
    const [result] = await this.send(this.op(table, op, payload));
    if (result!.status !== 200) throw new Error(`${table} ${op}: ${JSON.stringify(result)}`);
  }

  /** Gives the new row's id. */
  async insert(table: string, fields: object): Promise<string> {
    const payload = { id: randomUUID(), ...fields };
    await this.write(table, 'insert', payload);
    return payload.id;
  }

  syncPage(since = '', page = ''): Promise<SyncPage> {
    return this.ok(
      'GET',
      `/sync?${new URLSearchParams({ householdId: this.householdId, since, page })}`,
    );
  }

  /** Every page, joined into one. */
  async sync(since?: string): Promise<SyncPage> {
    const { nextPage, ...whole } = await this.syncPage(since);
    const changes: Record<string, unknown[]> = whole.changes;
    for (let token = nextPage; token;) {
      const page = await this.syncPage(since, token);
      for (const [table, rows] of Object.entries(page.changes))
        changes[table] = [...(changes[table] ?? []), ...rows];
      token = page.nextPage;
    }
    return whole;
  }

  /** A socket that has been told `ready`. */
  async listen() {
    await this.ok('GET', '/me');
    const socket = await openSocket(this.site, this.session.accessToken);
    await socket.heard({ type: 'ready' });
    return socket;
  }
}

/** Signs in with a code. With a known address, that is the same person on another device. */
export async function signUp(
  site: Site,
  displayName = 'Maya',
  given: { email?: string; password?: string } = {},
) {
  const { email = `person-${randomUUID()}@example.com`, password } = given;
  succeeded(await call(site, 'POST', '/auth/code', { email }));
  const code = await site.mailbox.code(email);
  return new Person(
    site,
    succeeded(await call(site, 'POST', '/auth/verify', { email, code, displayName, password })),
  );
}

/** A new household with one member of each role. */
export async function createFamily(site: Site, timeZone = 'UTC') {
  const owner = await signUp(site, 'Maya');
  const { id: householdId } = await owner.createHousehold('Home', timeZone);
  const [copilot, helper] = await Promise.all([signUp(site, 'Dan'), signUp(site, 'Rosa')]);
  // Sequential, because the join order determines the order of member lists.
  await owner.addMember(copilot, 'copilot');
  await owner.addMember(helper, 'helper');
  return { householdId: householdId as string, owner, copilot, helper };
}
