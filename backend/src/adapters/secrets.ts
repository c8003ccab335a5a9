// All that depends on AUTH_SECRET. Each use has a key of its own, derived from it.
import { createHmac, hkdfSync, subtle, type webcrypto } from 'node:crypto';
import type { Instant } from '@porchnote/core/model';
import { toInstant } from '@porchnote/core/time';
import { EncryptJWT, errors, jwtDecrypt, jwtVerify, SignJWT } from 'jose';
import type { Clock, Mail } from '../ports';

/** A signed-in person, on one device. */
export interface Caller {
  userId: string;
  sessionId: string;
}

export interface AccessClaims extends Caller {
  expiresAt: Instant;
}

function unlessRefused(error: unknown): undefined {
  if (!(error instanceof errors.JOSEError)) throw error;
}

export class Secrets {
  private readonly hashingKey: Uint8Array;
  private readonly sealingKey: Uint8Array;
  private readonly signingKey: Promise<webcrypto.CryptoKey>;

  constructor(
    secret: string,
    private readonly clock: Clock,
  ) {
    const derive = (use: string): Uint8Array<ArrayBuffer> =>
      new Uint8Array(hkdfSync('sha256', secret, 'porchnote', use, 32));
    this.hashingKey = derive('hashing');
    this.sealingKey = derive('sealing');
    const hmac = { name: 'HMAC', hash: 'SHA-256' };
    this.signingKey = subtle.importKey('raw', derive('signing'), hmac, false, ['sign', 'verify']);
  }

  /** Keyed, so that even a 6-digit code can't be found from a copy of the database. */
  hash(...parts: string[]): string {
    return createHmac('sha256', this.hashingKey).update(JSON.stringify(parts)).digest('base64url');
  }

  async signAccess({ userId, sessionId }: Caller, expiresAt: Instant): Promise<string> {
    return new SignJWT({ sub: userId, sid: sessionId })
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime(new Date(expiresAt))
      .sign(await this.signingKey);
  }

  async readAccess(token: string): Promise<AccessClaims | undefined> {
    const options = { algorithms: ['HS256'], currentDate: new Date(this.clock.now()) };
    const read = await jwtVerify<{ sub: string; sid: string; exp: number }>(
      token,
      await this.signingKey,
      options,
    ).catch(unlessRefused);
    if (!read) return undefined;
    const { sub, sid, exp } = read.payload;
    return { userId: sub, sessionId: sid, expiresAt: toInstant(exp * 1000) };
  }

  seal(mail: Mail, expiresAt: Instant): Promise<string> {
    return new EncryptJWT({ mail })
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .setExpirationTime(new Date(expiresAt))
      .encrypt(this.sealingKey);
  }

  /** Nothing, once the code or link in it has expired. */
  async unseal(sealed: string): Promise<Mail | undefined> {
    const options = { currentDate: new Date(this.clock.now()) };
    const read = await jwtDecrypt<{ mail: Mail }>(sealed, this.sealingKey, options).catch(
      unlessRefused,
    );
    return read?.payload.mail;
  }
}
