// What a signed-in person does with their own account.
import { randomUUID } from 'node:crypto';
import type { DeviceReport, PasswordRequest, User } from '@porchnote/core/api';
import { LIMITS } from '@porchnote/core/limits';
import { addMs, HOUR_MS, MINUTE_MS } from '@porchnote/core/time';
import { photoPath } from '../../adapters/photoFiles';
import type { Caller } from '../../adapters/secrets';
import { accountChanged, sendNotices } from '../../repos/notices';
import { findSession, heldReminders, saveDevice } from '../../repos/sessions';
import { householdsOf, updateAccount, type AccountChange } from '../../repos/users';
import type { Deps } from '../deps';
import { Failure, signedOut } from '../failure';
import { cleanJpeg } from '../jpeg';
import { openWriter } from '../write/householdWriter';
import { eraseAccount } from './erasure';
import { isPassword, replacePassword } from './passwords';
import { accountOf, profileOf, userOf } from './user';

/** How long after signing in with a code a forgotten password can be replaced. */
const FRESH_CODE_MS = 30 * MINUTE_MS;
const PORTRAIT_EDGE = 512;

export class AccountService {
  constructor(private readonly deps: Deps) {}

  async read(userId: string): Promise<User> {
    return userOf(this.deps.db, await accountOf(this.deps.db, userId));
  }

  /** Memberships carry a copy of the name and photo, which is how they reach other devices. */
  update(userId: string, change: AccountChange): Promise<User> {
    return this.deps.db.transaction(async (connection) => {
      const account = await updateAccount(connection, userId, change);
      if (!account) throw signedOut();
      const { displayName, photoUrl } = profileOf(account);
      // Locked in one order by everyone, so that two people can't wait for each other.
      const householdIds = (await householdsOf(connection, userId)).map(({ id }) => id).sort();
      for (const householdId of householdIds) {
        const writer = await openWriter(this.deps, connection, { householdId, userId });
        await writer.run((tx) => {
          const member = tx.member(userId);
          if (member?.status !== 'active') return;
          if (member.displayName === displayName && member.photoUrl === photoUrl) return;
          tx.derive('memberships', { ...member, displayName, photoUrl });
        });
      }
      sendNotices(connection, [accountChanged([userId])]);
      return userOf(connection, account);
    });
  }

  async setPhoto(userId: string, jpeg: Buffer | null): Promise<User> {
    const { db, photoFiles } = this.deps;
    const earlierId = (await accountOf(db, userId)).photoId;
    const photoId = randomUUID();
    if (jpeg)
      await photoFiles.save(photoPath(userId, photoId), await cleanJpeg(jpeg, PORTRAIT_EDGE));
    const user = await this.update(userId, { photoId: jpeg && photoId });
    if (earlierId) await photoFiles.remove(photoPath(userId, earlierId));
    return user;
  }

  async setPassword({ userId, sessionId }: Caller, request: PasswordRequest): Promise<User> {
    const { db, clock, limits } = this.deps;
    const account = await accountOf(db, userId);
    const codeEnteredAt = (await findSession(db, sessionId))?.codeEnteredAt;
    const justProved = codeEnteredAt && clock.now() < addMs(codeEnteredAt, FRESH_CODE_MS);
    if (account.passwordHash && (!justProved || request.currentPassword)) {
      const check = (): Promise<boolean> =>
        isPassword(request.currentPassword ?? '', account.passwordHash);
      if (!(await limits.guess('passwordGuesses', account.email, check))) {
        throw new Failure(403, 'wrong_password', 'This is not your current password.');
      }
    }
    await replacePassword(this.deps, account, request.password, sessionId);
    return this.read(userId);
  }

  /**
   * A phone drops a reminder from its report as soon as it has fired, which is before the server
   * decides about an e-mail. So one that is dropped after its time is remembered for a while.
   */
  async reportDevice({ sessionId }: Caller, { platform, reminders }: DeviceReport): Promise<void> {
    const { db, clock } = this.deps;
    const now = clock.now();
    const listed = new Set(reminders.map(({ id, fireAt }) => id + fireAt));
    const released = (await heldReminders(db, 'id', sessionId))
      .filter(({ id, fireAt }) => fireAt <= now && !listed.has(id + fireAt))
      .map((held) => ({ releasedAt: now, ...held }))
      .filter(({ releasedAt }) => now <= addMs(releasedAt, HOUR_MS))
      .slice(0, LIMITS.heldReminders);
    await saveDevice(db, {
      sessionId,
      platform,
      reminders: [...reminders, ...released],
      updatedAt: now,
    });
  }

  erase(userId: string): Promise<void> {
    return eraseAccount(this.deps, userId);
  }
}
