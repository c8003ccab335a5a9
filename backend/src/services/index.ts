import type { Clock } from '../ports';
import { AccountService } from './accounts/account';
import { Authenticator } from './accounts/authenticator';
import { SignInService } from './accounts/signIn';
import type { Deps } from './deps';
import { HouseholdService } from './households';
import { InviteService } from './invites';
import { LiveHub } from './live';
import { OpsService } from './ops';
import { PhotoService } from './photos';
import { SyncService } from './sync';

/** All that routes can reach. */
export interface Services {
  authenticator: Authenticator;
  signIn: SignInService;
  account: AccountService;
  households: HouseholdService;
  invites: InviteService;
  ops: OpsService;
  sync: SyncService;
  photos: PhotoService;
  live: LiveHub;
  clock: Clock;
  /** Rejects unless the database answers. */
  checkHealth(): Promise<unknown>;
}

export function createServices(deps: Deps): Services {
  return {
    authenticator: new Authenticator(deps),
    signIn: new SignInService(deps),
    account: new AccountService(deps),
    households: new HouseholdService(deps),
    invites: new InviteService(deps),
    ops: new OpsService(deps),
    sync: new SyncService(deps),
    photos: new PhotoService(deps),
    live: new LiveHub(deps),
    clock: deps.clock,
    checkHealth: () => deps.db.query('select'),
  };
}
