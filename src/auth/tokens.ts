// A session's tokens, and their renewal. Tabs share one stored refresh token, and take turns at it.
import type { Session } from '@porchnote/core/api';
import { z } from 'zod';

import { t } from '../i18n';
import { ignore } from '../lib/errors';
import type { Ports } from '../ports';
import { ApiError, type Credentials } from '../ports/backend';
import { parseJson } from '../store/shelf';

const tokenPair = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

export type TokenPair = z.infer<typeof tokenPair>;

export function pairOf({ user, accessToken, refreshToken }: Session): TokenPair {
  return { userId: user.id, accessToken, refreshToken };
}

export async function readTokens({ secret }: Ports): Promise<TokenPair | undefined> {
  return tokenPair.safeParse(parseJson(await secret.read())).data;
}

export function storeTokens({ secret }: Ports, pair: TokenPair | null): Promise<void> {
  return secret.write(pair && JSON.stringify(pair));
}

export class Tokens implements Credentials {
  private renewal: Promise<void> | null = null;
  /** The stored refresh token that this tab last spent or replaced. */
  private spent: string | undefined;

  constructor(
    private readonly ports: Ports,
    private held: TokenPair,
    private readonly onRefused: () => void,
  ) {}

  accessToken(): string {
    return this.held.accessToken;
  }

  async renew(rejected: string): Promise<void> {
    if (rejected !== this.held.accessToken) return;
    await (this.renewal ??= this.ports.tabs
      .exclusive('tokens', () => this.rotate())
      .catch((error) => {
        if (error instanceof ApiError && error.status === 401) this.onRefused();
        throw error;
      })
      .finally(() => (this.renewal = null)));
  }

  private async rotate(): Promise<void> {
    const stored = await readTokens(this.ports);
    if (stored?.userId !== this.held.userId) {
      throw new ApiError(401, 'signed_out', t.sync.sessionEnded);
    }
    // The stored token is the newest, unless storing its successor failed.
    const { refreshToken } = stored.refreshToken === this.spent ? this.held : stored;
    this.held = pairOf(await this.ports.accounts.refresh(refreshToken));
    this.spent = stored.refreshToken;
    // Someone may have signed out while the server was answering.
    const unchanged = (await readTokens(this.ports))?.refreshToken === stored.refreshToken;
    if (unchanged) await storeTokens(this.ports, this.held).catch(ignore);
  }
}
