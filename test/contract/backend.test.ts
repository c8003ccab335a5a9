// What the app expects of the Accounts and Backend ports. The in-memory stand-in and the real
// server, reached through the app's own HTTP adapter, must both pass.
import { randomUUID } from 'node:crypto';
import { DEFAULT_PREFS } from '@porchnote/core/api';
import { HOUR_MS } from '@porchnote/core/time';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';

import { TestClock } from '../standIns/clock';
import { MemoryServer } from '../standIns/memoryServer';
import { addItem, addNote, complete, deleteItem, editItem, eventually } from '../sync/family';
import { realWorld } from '../sync/realWorld';

describe.each([
  ['the in-memory backend', () => new MemoryServer()],
  ['the real server', realWorld],
])('%s', (_, makeWorld) => {
  const world = makeWorld();

  async function person(name, clock = new TestClock()) {
    const session = await world.signUp(name);
    const { accounts, backendFor } = world.ports(clock);
    const backend = backendFor({
      accessToken: () => session.accessToken,
      renew: async () => void Object.assign(session, await accounts.refresh(session.refreshToken)),
    });
    return { ...backend, accounts, session, id: session.user.id, email: session.user.email };
  }

  async function home() {
    const [maya, sam] = [await person('Maya'), await person('Sam')];
    const { id: householdId } = await maya.createHousehold({ name: 'Home', timeZone: 'UTC' });
    await maya.invite({ householdId, email: sam.email, role: 'helper' });
    expect(await sam.acceptInvite(await world.inviteToken(sam.email))).toMatchObject({
      householdId,
    });
    const send = async (who, ...changes) => {
      const ops = changes.map((change) => ({
        localId: randomUUID(),
        createdAt: new Date().toISOString(),
        ...change,
      }));
      return (await who.sendOps(householdId, ops)).map(({ status }) => status);
    };
    const item = addItem({ title: 'Swimming', assigneeIds: [sam.id] });
    await send(maya, item);
    const pull = (who, since?) => who.sync({ householdId, since });
    return { maya, sam, householdId, itemId: item.payload.id, send, pull };
  }

  const refusedWith = (call, status) => expect(call).rejects.toMatchObject({ status });

  test('a profile and its preferences change, and members see the new name', async () => {
    const { maya, sam, householdId, pull } = await home();
    await sam.updateProfile({ displayName: ' Samira ', prefs: { digestTime: '07:30' } });
    expect(await sam.me()).toMatchObject({
      displayName: 'Samira',
      prefs: { ...DEFAULT_PREFS, digestTime: '07:30' },
      households: [{ id: householdId, name: 'Home', role: 'helper' }],
    });
    const names = (await pull(maya)).changes.memberships.map((member) => member.displayName);
    expect(names.sort()).toEqual(['Maya', 'Samira']);
  });

  test('a sync gives only what changed since its cursor, and cursors sort as text', async () => {
    const { maya, sam, itemId, send, pull } = await home();
    const first = await pull(sam);
    expect(first.changes.items).toMatchObject([{ id: itemId, title: 'Swimming' }]);
    expect(await pull(sam, first.cursor)).toEqual({
      cursor: first.cursor,
      reset: false,
      changes: {},
      removed: [],
    });
    await send(maya, addNote(itemId, 'Towel'));
    const second = await pull(sam, first.cursor);
    expect(second.changes).toEqual({ notes: [expect.objectContaining({ body: 'Towel' })] });
    expect(second.cursor > first.cursor).toBe(true);
  });

  test('each op gets its own verdict, and a replay has the effect of one', async () => {
    const { maya, sam, itemId, send, pull } = await home();
    const note = { ...addNote(itemId, 'Towel'), localId: randomUUID() };
    const refused = [deleteItem(itemId), addNote(randomUUID(), 'Lost'), addNote(itemId, ' ')];
    expect(await send(sam, ...refused, note, complete(itemId))).toEqual([403, 404, 422, 200, 200]);
    expect(await send(sam, note)).toEqual([200]);
    const stale = { ...editItem(itemId, { title: 'Old' }), createdAt: '2020-01-01T00:00:00.000Z' };
    expect(await send(maya, editItem(itemId, { title: 'New' }), stale)).toEqual([200, 409]);
    expect((await pull(maya)).changes).toMatchObject({
      items: [{ title: 'New' }],
      notes: [{ body: 'Towel', authorId: sam.id }],
      occurrences: [{ status: 'done', completedBy: sam.id }],
    });
  });

  test('lost access is listed, and regained access brings the older notes', async () => {
    const { maya, sam, itemId, send, pull } = await home();
    await send(maya, addNote(itemId, 'Towel'));
    const { cursor } = await pull(sam);
    const hidden = addItem({ title: 'Surprise', visibility: 'managers' });
    await send(maya, editItem(itemId, { assigneeIds: [] }), hidden, deleteItem(hidden.payload.id));
    const lost = await pull(sam, cursor);
    expect([lost.removed, lost.changes]).toEqual([[{ table: 'items', id: itemId }], {}]);
    await send(maya, editItem(itemId, { visibility: 'household' }));
    expect((await pull(sam, lost.cursor)).changes.notes).toMatchObject([{ body: 'Towel' }]);
  });

  test('a new role resets the sync, and a removed member is refused', async () => {
    const { maya, sam, householdId, itemId, send, pull } = await home();
    const { cursor } = await pull(sam);
    await refusedWith(sam.changeRole(householdId, sam.id, 'copilot'), 403);
    await maya.changeRole(householdId, sam.id, 'copilot');
    expect(await pull(sam, cursor)).toMatchObject({
      reset: true,
      changes: { items: [{ id: itemId }] },
    });
    await maya.removeMember(householdId, sam.id);
    await refusedWith(pull(sam), 403);
    expect(await send(sam, addNote(itemId, 'Hello'))).toEqual([403]);
    await maya.deleteHousehold(householdId);
    await refusedWith(pull(maya), 403);
    expect([(await maya.me()).households, (await sam.me()).households]).toEqual([[], []]);
  });

  test('an invitation can be previewed, resent, declined and revoked', async () => {
    const { maya, sam, householdId } = await home();
    const { previewInvite, declineInvite } = sam.accounts;
    const request = { householdId, email: `${randomUUID()}@example.com`, role: 'copilot' };
    await refusedWith(sam.invite(request), 403);
    const { id } = await maya.invite(request);
    expect(await previewInvite(await world.inviteToken(request.email))).toEqual({
      email: request.email,
      role: 'copilot',
      status: 'pending',
      householdId,
      householdName: 'Home',
      invitedByName: 'Maya',
    });
    await maya.resendInvite(id);
    const resent = await world.inviteToken(request.email);
    await maya.revokeInvite(id);
    expect(await previewInvite(resent)).toMatchObject({ status: 'revoked' });
    await maya.invite(request);
    const renewed = await world.inviteToken(request.email);
    await declineInvite(renewed);
    expect(await previewInvite(renewed)).toMatchObject({ status: 'declined' });
    await refusedWith(sam.acceptInvite(renewed), 410);
  });

  test('an invitation to an active member is refused', async () => {
    const { maya, sam, householdId } = await home();
    const invitation = maya.invite({ householdId, email: sam.email, role: 'helper' });
    await expect(invitation).rejects.toMatchObject({ status: 422, code: 'already_member' });
  });

  test('the socket tells of the items that its listener can see, and of no others', async () => {
    const { maya, sam, householdId, itemId, send } = await home();
    const heard = [];
    onTestFinished(sam.listen({ onMessage: (message) => heard.push(message), onClose() {} }));
    await eventually(() => expect(heard).toContainEqual({ type: 'ready' }));
    const hidden = addItem({ title: 'Surprise', visibility: 'managers' });
    await send(maya, hidden);
    await send(maya, addNote(itemId, 'Towel'));
    await sam.updateProfile({ displayName: 'Samira' });
    await eventually(() => {
      expect(heard).toContainEqual(
        expect.objectContaining({ type: 'item.changed', id: itemId, householdId }),
      );
      expect(heard).toContainEqual({ type: 'account.changed' });
    });
    expect(JSON.stringify(heard)).not.toContain(hidden.payload.id);
  });

  test('a photo is stored once, and served only to those who can see its item', async () => {
    const { maya, sam, itemId, send, pull } = await home();
    const picture = sharp({ create: { width: 8, height: 6, channels: 3, background: 'teal' } });
    const jpeg = new Uint8Array(await picture.jpeg().toBuffer()).buffer;
    const upload = { id: randomUUID(), itemId, noteId: null, jpeg };
    expect(await maya.uploadPhoto(upload)).toEqual(await maya.uploadPhoto(upload));
    expect((await pull(sam)).changes.attachments).toMatchObject([{ id: upload.id, noteId: null }]);
    const formatAt = async (path) => (await sharp(await sam.downloadPhoto(path)).metadata()).format;
    expect(await formatAt(`/attachments/${upload.id}`)).toBe('jpeg');
    expect(await formatAt((await maya.setProfilePhoto(jpeg)).photoUrl)).toBe('jpeg');
    await send(maya, editItem(itemId, { assigneeIds: [] }));
    await refusedWith(sam.downloadPhoto(`/attachments/${upload.id}`), 404);
  });

  test('a bad token closes the socket with 4401, and is renewed until sign-out', async () => {
    const maya = await person('Maya');
    maya.session.accessToken = 'expired';
    expect(await new Promise((onClose) => maya.listen({ onMessage() {}, onClose }))).toBe(4401);
    expect(await maya.me()).toMatchObject({ id: maya.id });
    await maya.accounts.signOut(maya.session.refreshToken);
    await refusedWith(maya.me(), 401);
  });

  test('a password can be set, a device reported, and the account deleted', async () => {
    const { maya, sam, pull } = await home();
    expect(await sam.setPassword({ password: 'a long password' })).toMatchObject({
      hasPassword: true,
    });
    await sam.reportDevice({ platform: 'ios', reminders: [] });
    await sam.deleteAccount();
    await refusedWith(sam.me(), 401);
    const former = (await pull(maya)).changes.memberships.find(({ userId }) => userId === sam.id);
    expect(former).toMatchObject({ status: 'removed', displayName: '' });
  });

  test('a reply tells how wrong the device’s clock is', async () => {
    const clock = new TestClock();
    clock.skew = HOUR_MS;
    const maya = await person('Maya', clock);
    expect(maya.clockOffset()).toBeNull();
    await maya.me();
    expect(maya.clockOffset() / HOUR_MS).toBeCloseTo(-1);
  });
});
