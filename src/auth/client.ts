// The app without its screens: who is signed in, and the way from one session to the next.
import type { User, VerifyRequest } from '@porchnote/core/api';
import type { Instant } from '@porchnote/core/model';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ignore, storageFailure } from '../lib/errors';
import { startMinuteTicker } from '../lib/minuteTicker';
import type { Ports } from '../ports';
import type { Stop } from '../ports/device';
import { shelvesOf } from '../store/shelves';
import type { Ending, StartExtension } from './extension';
import { RevocationQueue } from './revocations';
import { Session } from './session';
import { readUser } from './storedUser';
import { pairOf, readTokens, storeTokens, Tokens, type TokenPair } from './tokens';

export interface ClientState {
  /** False until the device has been asked who is signed in. */
  started: boolean;
  session: Session | null;
  /** The address of someone whose session the server ended, for signing in again. */
  expiredEmail: string | null;
}

export class Client {
  readonly store = createStore<ClientState>(() => ({
    started: false,
    session: null,
    expiredEmail: null,
  }));
  readonly started: Promise<void>;
  readonly now: StoreApi<Instant>;

  private lastTurn: Promise<unknown> = Promise.resolve();
  private readonly cleanups: Stop[] = [];
  private readonly revocations: RevocationQueue;

  constructor(
    readonly ports: Ports,
    private readonly extensions: readonly StartExtension[],
  ) {
    this.started = this.followStoredTokens('expired').then(() =>
      this.store.setState({ started: true }),
    );
    this.revocations = new RevocationQueue(ports);
    this.revocations.start();
    const [now, stopTicking] = startMinuteTicker(ports);
    this.now = now;
    this.cleanups.push(
      stopTicking,
      ports.tabs.onAnnouncement((topic) => {
        if (topic === 'signedOut') void this.followStoredTokens(topic);
        if (topic === 'signedIn' || topic === 'expired') void this.followStoredTokens('expired');
      }),
    );
  }

  get session(): Session | null {
    return this.store.getState().session;
  }

  /** Signs in or up, with a code or a password. */
  async signIn(request: VerifyRequest): Promise<Session> {
    const verified = await this.ports.accounts.verify(request);
    return this.inTurn(async () => {
      await this.close('expired');
      await storeTokens(this.ports, pairOf(verified)).catch(storageFailure);
      const session = await this.open(pairOf(verified), verified.user).catch(storageFailure);
      this.ports.tabs.announce('signedIn');
      return session;
    });
  }

  /** Wipes all that the device holds of this person, with or without a connection. */
  signOut(): Promise<void> {
    return this.end(this.session, 'signedOut');
  }

  async deleteAccount(): Promise<void> {
    const { session } = this;
    await session?.backend.deleteAccount();
    await this.end(session, 'signedOut');
    // The server may have ended the session first, which alone would have kept the drafts.
    await session?.wipe('signedOut');
    this.store.setState({ expiredEmail: null });
  }

  /** Ends all work and leaves the disk as it is, as closing the app does. */
  stop(): void {
    for (const cleanup of this.cleanups) cleanup();
    this.revocations.stop();
    this.session?.stop();
  }

  /** One change of session at a time, so that a wipe never meets the next person's start. */
  private inTurn<T>(change: () => Promise<T>): Promise<T> {
    const turn = this.lastTurn.then(change);
    this.lastTurn = turn.catch(ignore);
    return turn;
  }

  /** If the stored session cannot be opened, Sign in shows and nothing stored is touched. */
  private followStoredTokens(ending: Ending): Promise<void> {
    return this.inTurn(async () => {
      const stored = await readTokens(this.ports);
      if (stored?.userId === this.session?.user.id) return;
      await this.close(ending);
      if (stored) await this.open(stored);
    }).catch(ignore);
  }

  private async open(pair: TokenPair, known?: User): Promise<Session> {
    let session: Session | null = null;
    const onRefused = (): void => void this.end(session, 'expired').catch(ignore);
    const backend = this.ports.backendFor(new Tokens(this.ports, pair, onRefused));
    const shelves = shelvesOf(this.ports, pair.userId);
    const user = known ?? (await readUser(shelves)) ?? (await backend.me());
    session = new Session(this.ports, backend, shelves, user);
    await session.start(this.extensions);
    this.store.setState({ session, expiredEmail: null });
    return session;
  }

  private end(session: Session | null, ending: Ending): Promise<void> {
    return this.inTurn(async () => {
      if (!session || session !== this.session) return;
      const stored = await readTokens(this.ports);
      if (stored?.userId === session.user.id) {
        await storeTokens(this.ports, null).catch(storageFailure);
        if (ending === 'signedOut') await this.revocations.enqueueSession(stored.refreshToken);
      }
      this.ports.tabs.announce(ending);
      await this.close(ending);
    });
  }

  private async close(ending: Ending): Promise<void> {
    const { session } = this;
    if (!session) return;
    session.stop();
    const expiredEmail = ending === 'expired' ? session.user.email : null;
    this.store.setState({ session: null, expiredEmail });
    await session.wipe(ending);
  }
}

export function createClient(ports: Ports, extensions: readonly StartExtension[] = []): Client {
  return new Client(ports, extensions);
}
