import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestDatabase } from './database';
import { startMailbox } from './mailbox';

export const AUTH_SECRET = 'a secret that only the tests ever use';
export const MAIL_FROM = 'Porchnote <hello@porchnote.test>';

export type Surroundings = Omit<Awaited<ReturnType<typeof createSurroundings>>, 'dispose'>;

/** What a server needs around it. Several servers can share one set. */
export async function createSurroundings() {
  const database = await createTestDatabase();
  const mailbox = await startMailbox();
  const photoDir = await mkdtemp(join(tmpdir(), 'porchnote-photos-'));
  const dispose = () =>
    Promise.all([database.drop(), mailbox.stop(), rm(photoDir, { recursive: true, force: true })]);
  return { database, mailbox, photoDir, dispose };
}

/** Another server's surroundings, which are left to it, or else new ones. */
export async function surroundingsFor(beside?: Surroundings) {
  if (!beside) return createSurroundings();
  const { database, mailbox, photoDir } = beside;
  return { database, mailbox, photoDir, dispose: async () => {} };
}
