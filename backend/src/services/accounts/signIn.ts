// Codes, passwords and sessions. Nothing here answers differently for an address with an account.
import { randomInt, randomUUID } from 'node:crypto';
import type { Session, VerifyRequest } from '@porchnote/core/api';
import { addMs, HOUR_MS, MINUTE_MS } from '@porchnote/core/time';
import type { Caller } from '../../adapters/secrets';
import { queueMail } from '../../repos/mailQueue';
import * as sessions from '../../repos/sessions';
import { saveCode, tryCode } from '../../repos/signInCodes';
import { ensureAccount, findAccount, type Account } from '../../repos/users';
import type { Deps } from '../deps';
import { Failure, signedOut } from '../failure';
import { codeMail } from '../mail/wording';
import { isPassword, replacePassword } from './passwords';
import { hashSessionToken, RefreshToken } from './refreshToken';
import { accountOf, userOf } from './user';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;
const ACCESS_MS = HOUR_MS;

export class SignInService {
  constructor(private readonly deps: Deps) {}

  async sendCode(email: string, ip: string): Promise<void> {
    const { db, clock, secrets, limits } = this.deps;
    await limits.spend('codesFromIp', ip);
    await limits.spend('codesToAddress', email);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const codeHash = secrets.hash('code', email, code);
    const expiresAt = addMs(clock.now(), CODE_MINUTES * MINUTE_MS);
    const sealed = await secrets.seal(codeMail(email, code, CODE_MINUTES), expiresAt);
    await db.transaction(async (connection) => {
      await saveCode(connection, { email, codeHash, triesLeft: CODE_TRIES, expiresAt });
      queueMail(connection, { sealed });
    });
  }

  async verify(request: VerifyRequest, ip: string): Promise<Session> {
    const { db, clock, secrets, limits } = this.deps;
    await limits.spend('signInsFromIp', ip);
    const account = await (request.code
      ? this.byCode(request, request.code)
      : this.byPassword(request));
    const caller = { userId: account.id, sessionId: randomUUID() };
    const token = RefreshToken.first(secrets);
    await sessions.insertSession(db, {
      id: caller.sessionId,
      userId: caller.userId,
      tokenHash: token.sessionHash,
      codeEnteredAt: request.code ? clock.now() : null,
      refreshedAt: clock.now(),
    });
    return this.sessionFor(caller, token.text);
  }

  /** Each token has one successor, so a retry after a lost reply, or a second tab, gets the same. */
  async refresh(refreshToken: string): Promise<Session> {
    const { db, clock, secrets } = this.deps;
    const token = RefreshToken.read(secrets, refreshToken);
    const session =
      token && (await sessions.spendTurn(db, token.sessionHash, token.turn, clock.now()));
    if (!session) throw signedOut();
    return this.sessionFor({ userId: session.userId, sessionId: session.id }, token.next().text);
  }

  async signOut(refreshToken: string): Promise<void> {
    const { db, secrets } = this.deps;
    const tokenHash = hashSessionToken(secrets, refreshToken);
    await db.transaction((connection) => sessions.endSessionHolding(connection, tokenHash));
  }

  private async byCode(
    { email, displayName = '', password }: VerifyRequest,
    code: string,
  ): Promise<Account> {
    const { db, clock, secrets, limits } = this.deps;
    const check = (): Promise<boolean> =>
      tryCode(db, email, secrets.hash('code', email, code), clock.now());
    if (!(await limits.guess('codeGuesses', email, check))) {
      throw new Failure(401, 'wrong_code', 'This code is wrong or has expired.');
    }
    const account = await ensureAccount(db, email, displayName, clock.now());
    if (password && !(account.passwordHash && (await isPassword(password, account.passwordHash)))) {
      await replacePassword(this.deps, account, password);
    }
    return account;
  }

  private async byPassword({ email, password = '' }: VerifyRequest): Promise<Account> {
    const account = await findAccount(this.deps.db, 'email', email);
    const check = (): Promise<boolean> => isPassword(password, account?.passwordHash);
    if ((await this.deps.limits.guess('passwordGuesses', email, check)) && account) return account;
    throw new Failure(401, 'wrong_password', 'This e-mail address and password don’t match.');
  }

  private async sessionFor(caller: Caller, refreshToken: string): Promise<Session> {
    const { db, clock, secrets } = this.deps;
    const accessToken = await secrets.signAccess(caller, addMs(clock.now(), ACCESS_MS));
    return {
      accessToken,
      refreshToken,
      user: await userOf(db, await accountOf(db, caller.userId)),
    };
  }
}
