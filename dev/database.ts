// Finds the PostgreSQL server for development and tests, and makes databases on it.
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

/** Runs one statement on a connection of its own. */
export async function runSql<R extends pg.QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<R[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // A lost connection also fails the query, which is where it is reported.
  client.on('error', () => {});
  try {
    await client.connect();
    return (await client.query<R>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** The same server and login, with another database. */
export function withDatabase(url: string, name: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Sockets come first, since a stock server lets the OS user in there without a password. */
function localUrls(): string[] {
  const login = {
    user: process.env.PGUSER || userInfo().username,
    port: process.env.PGPORT || '5432',
  };
  return (process.env.PGHOST ? [process.env.PGHOST] : [...SOCKET_FOLDERS, 'localhost']).map(
    (host) => `postgres:///postgres?${new URLSearchParams({ host, ...login })}`,
  );
}

/** The driver falls back on USER for a login, which is unset in many containers. */
function withLogin(url: string): string {
  if (new pg.Client(url).user) return url;
  return `${url}${url.includes('?') ? '&' : '?'}user=${encodeURIComponent(userInfo().username)}`;
}

/**
 * The address of a database that answers: DATABASE_URL's server, or else the local one as the
 * current OS user. Otherwise it throws one line that says what to set.
 */
export async function findPostgres(): Promise<string> {
  const given = process.env.DATABASE_URL && withLogin(process.env.DATABASE_URL);
  let refusal: string | undefined;
  for (const url of given ? [given, withDatabase(given, 'postgres')] : localUrls()) {
    try {
      await runSql(url, 'select');
      return url;
    } catch (error) {
      if (error instanceof pg.DatabaseError) refusal ??= error.message;
    }
  }
  const place = given ? 'at DATABASE_URL' : 'on this machine';
  const problem = refusal
    ? `PostgreSQL ${place} said: ${refusal}. Set`
    : `No PostgreSQL server answers ${place}. Start one, or set`;
  throw new Error(
    `${problem} DATABASE_URL, like postgres://user:password@localhost:5432/porchnote.`,
  );
}

/** Gives the new database's address. */
export async function createDatabase(serverUrl: string, name: string): Promise<string> {
  await runSql(
    serverUrl,
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
  return withDatabase(serverUrl, name);
}

/** The address of the database that DATABASE_URL names, or else of `fallbackName`. It is made if need be. */
export async function ensureDatabase(fallbackName: string): Promise<string> {
  const serverUrl = await findPostgres();
  const name = /^\w+:\/\/[^/?]*\/([^?]+)/.exec(process.env.DATABASE_URL ?? '')?.[1] ?? fallbackName;
  const url = withDatabase(serverUrl, name);
  try {
    await runSql(url, 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(serverUrl, decodeURI(name));
  }
  return url;
}
