// The Backend port on the in-memory server. Each call is written for a known, signed-in user.
import { randomUUID } from 'node:crypto';
import { canInvite, canRead } from '@porchnote/core/access';
import * as Api from '@porchnote/core/api';
import { LIMITS } from '@porchnote/core/limits';
import type { Invite, Role } from '@porchnote/core/model';
import { addPhoto } from '@porchnote/core/ops/attachments';
import { foundHousehold } from '@porchnote/core/ops/household';
import {
  admitMember,
  changeRole,
  rejectActiveMember,
  removeMember,
} from '@porchnote/core/ops/members';
import { forbidden, parsed, removed, type Transaction } from '@porchnote/core/ops/transaction';
import { TABLE_NAMES } from '@porchnote/core/tables';
import { addMs, DAY_MS } from '@porchnote/core/time';

import type { Backend, Credentials, PhotoUpload } from '../../src/ports/backend';
import type { Clock } from '../../src/ports/device';
import type { MemoryServer } from './memoryServer';
import { reply } from './reply';

function profileCalls(server: MemoryServer, userId: string) {
  const inEachHousehold = (work: (tx: Transaction) => void) =>
    server.user(userId).households.forEach(({ id }) => server.data.transact(id, userId, work));
  const update = (change: Partial<Api.User>) => {
    const person = { ...server.people.get(userId)!, ...change };
    const { displayName, photoUrl } = person;
    server.people.set(userId, person);
    inEachHousehold((tx) => tx.derive('memberships', { ...tx.actor, displayName, photoUrl }));
    server.tell(userId, { type: 'account.changed' });
    return server.user(userId);
  };
  return {
    me: () => server.user(userId),
    updateProfile(request: Api.ProfileRequest) {
      const held = server.user(userId);
      const { displayName = held.displayName, prefs } = parsed(Api.profileRequest, request);
      return update({ displayName, prefs: { ...held.prefs, ...prefs } });
    },
    setPassword: (request: Api.PasswordRequest) =>
      update({ hasPassword: !!parsed(Api.passwordRequest, request) }),
    setProfilePhoto(jpeg: ArrayBuffer | null) {
      const photoUrl = `/users/${userId}/photos/${randomUUID()}`;
      if (jpeg) server.photos.set(photoUrl, jpeg);
      return update({ photoUrl: jpeg && photoUrl });
    },
    deleteAccount() {
      if (server.user(userId).households.some(({ role }) => role === 'owner')) {
        throw forbidden('Make a copilot the owner first, or delete the household.');
      }
      update({ displayName: '', photoUrl: null });
      inEachHousehold((tx) => removeMember(tx, userId));
      server.people.delete(userId);
    },
    reportDevice: (report: Api.DeviceReport) => void parsed(Api.deviceReport, report),
  };
}

function inviteCalls(server: MemoryServer, userId: string) {
  const { data } = server;
  const asInviter = <T>(
    { householdId, role }: Pick<Invite, 'householdId' | 'role'>,
    work: (tx: Transaction) => T,
  ) =>
    data.transact(householdId, userId, (tx) => {
      if (!canInvite(tx.actor, role)) throw forbidden('You can’t invite someone in this role.');
      return work(tx);
    });
  const withInvite = <T>(id: string, work: (tx: Transaction, invite: Invite) => T) => {
    const invite = data.rows.get('invites', id);
    if (!invite) throw removed();
    return asInviter(invite, (tx) => work(tx, invite));
  };
  const revoke = (tx: Transaction, invite: Invite) =>
    void tx.put('invites', { ...invite, status: 'revoked' });
  const issue = (tx: Transaction, invite: Omit<Invite, 'status' | 'expiresAt'>) => {
    server.inviteTokens.set(randomUUID(), invite.id);
    const expiresAt = addMs(tx.at, LIMITS.inviteDays * DAY_MS);
    return tx.put('invites', { ...invite, status: 'pending', expiresAt });
  };
  return {
    invite(request: Api.InviteRequest) {
      const fields = parsed(Api.inviteRequest, request);
      const invitee = [...server.people.values()].find(({ email }) => email === fields.email);
      return asInviter(fields, (tx) => {
        if (invitee) rejectActiveMember(tx, invitee.id);
        for (const earlier of tx.all('invites')) {
          if (earlier.email === fields.email && earlier.status === 'pending') revoke(tx, earlier);
        }
        return issue(tx, { ...fields, id: randomUUID(), invitedBy: userId, createdAt: tx.at });
      });
    },
    resendInvite: (id: string) => withInvite(id, issue),
    revokeInvite: (id: string) => withInvite(id, revoke),
    acceptInvite(token: string) {
      const invite = server.inviteOf(token);
      data.transact(invite.householdId, userId, (tx) => {
        admitMember(tx, server.user(userId), invite.role);
        tx.derive('invites', { ...invite, status: 'accepted' });
      });
      return { householdId: invite.householdId };
    },
  };
}

function householdCalls(server: MemoryServer, userId: string) {
  const { data } = server;
  return {
    createHousehold: (request: Api.HouseholdRequest) =>
      data.transact(randomUUID(), userId, (tx) =>
        foundHousehold(tx, server.user(userId), parsed(Api.householdRequest, request)),
      ),
    deleteHousehold: (id: string) =>
      data.transact(id, userId, (tx) => {
        if (tx.actor.role !== 'owner') throw forbidden('Only the owner can do this.');
        for (const table of TABLE_NAMES) tx.all(table).forEach((row) => tx.remove(table, row.id));
      }),
    changeRole: (id: string, memberId: string, role: Role) =>
      data.transact(id, userId, (tx) => changeRole(tx, memberId, role)),
    removeMember: (id: string, memberId: string) =>
      data.transact(id, userId, (tx) => removeMember(tx, memberId)),
    sync: (query: Api.SyncQuery) => data.sync(userId, query),
    sendOps: (id: string, ops: Api.Op[]) =>
      data.applyOps(id, userId, JSON.parse(JSON.stringify(ops))),
  };
}

/** Photos are kept as they came. Nothing decodes them, so all claim one size. */
function photoCalls({ data, photos }: MemoryServer, userId: string) {
  return {
    uploadPhoto({ jpeg, onProgress, ...place }: PhotoUpload) {
      const item = data.rows.get('items', place.itemId);
      if (!item) throw removed();
      const row = data.transact(item.householdId, userId, (tx) =>
        addPhoto(tx, { ...place, storagePath: place.id, width: 1600, height: 1200 }),
      );
      photos.set(row.storagePath, jpeg);
      onProgress?.(1);
      return row;
    },
    downloadPhoto(path: string) {
      const row = data.rows.get('attachments', /^\/attachments\/([^?]+)/.exec(path)?.[1] ?? '');
      const reader = row && data.members(row.householdId).find((each) => each.userId === userId);
      const allowed = reader && canRead(data.rows, reader, 'attachments', row);
      const jpeg = photos.get(allowed ? row.storagePath : path);
      if (!jpeg) throw removed();
      return jpeg;
    },
  };
}

export function memoryBackend(
  server: MemoryServer,
  credentials: Credentials,
  clock: Clock,
): Backend {
  let offset: number | null = null;
  const callsOf = (userId: string): Record<string, (...args: any[]) => unknown> => ({
    ...profileCalls(server, userId),
    ...inviteCalls(server, userId),
    ...householdCalls(server, userId),
    ...photoCalls(server, userId),
  });
  const caller = () => reply(() => server.userIdOf(credentials.accessToken()));
  const calls = Object.keys(callsOf('')).map((name) => [
    name,
    async (...args: unknown[]) => {
      offset = server.now() - clock.now();
      const token = credentials.accessToken();
      const userId = await caller().catch(() => credentials.renew(token).then(caller));
      return reply(() => callsOf(userId)[name]!(...args));
    },
  ]);
  const listen: Backend['listen'] = (listener) => {
    const opened = caller().then(
      (userId) => {
        server.listeners.set(listener, userId);
        listener.onMessage({ type: 'ready' });
      },
      () => listener.onClose(4401),
    );
    return () =>
      void opened.then(() => server.listeners.delete(listener) && listener.onClose(1000));
  };
  return { ...Object.fromEntries(calls), listen, clockOffset: () => offset };
}
