// A session's refresh tokens share a random part, and each carries its number under a signature. So
// a database restored from a backup still knows a token that was given out after the backup.
import { randomBytes, timingSafeEqual } from 'node:crypto';
import { getRevocationToken } from '@porchnote/core/api';
import type { Secrets } from '../../adapters/secrets';

const SHAPE = /^([\w-]{43})\.(0|[1-9]\d{0,8})\.[\w-]{43}$/;

/** The session's `tokenHash`, from either a refresh token or its revocation token. */
export function hashSessionToken(secrets: Secrets, token: string): string {
  return secrets.hash('refresh', getRevocationToken(token));
}

export class RefreshToken {
  private constructor(
    private readonly secrets: Secrets,
    private readonly random: string,
    readonly turn: number,
  ) {}

  static first(secrets: Secrets): RefreshToken {
    return new RefreshToken(secrets, randomBytes(32).toString('base64url'), 0);
  }

  /** Nothing, unless this server made it. */
  static read(secrets: Secrets, text: string): RefreshToken | undefined {
    const [, random, turn] = SHAPE.exec(text) ?? [];
    if (!random) return undefined;
    const token = new RefreshToken(secrets, random, Number(turn));
    return timingSafeEqual(Buffer.from(token.text), Buffer.from(text)) ? token : undefined;
  }

  get text(): string {
    const signature = this.secrets.hash('turn', this.random, String(this.turn));
    return `${this.random}.${this.turn}.${signature}`;
  }

  /** What the database knows the session by. */
  get sessionHash(): string {
    return hashSessionToken(this.secrets, this.random);
  }

  next(): RefreshToken {
    return new RefreshToken(this.secrets, this.random, this.turn + 1);
  }
}
