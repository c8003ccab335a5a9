import type { Logger } from 'pino';
import type { PhotoFiles } from '../adapters/photoFiles';
import type { Secrets } from '../adapters/secrets';
import type { Database } from '../db/database';
import type { Clock, Mailer } from '../ports';
import type { RateLimits } from './rateLimits';

/** What services and jobs work with. Routes never get it: `db` is not bound by row security. */
export interface Deps {
  db: Database;
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  secrets: Secrets;
  photoFiles: PhotoFiles;
  limits: RateLimits;
  publicUrl: string;
}
