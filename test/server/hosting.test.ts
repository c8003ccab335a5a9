import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../backend/src/settings';
import { findPostgres, runSql, withDatabase } from '../../dev/database';
import { call, createFamily } from '../support/client';
import { startTestServer } from '../support/server';
import { createSurroundings } from '../support/surroundings';
import { until } from '../support/until';

test('every missing or wrong setting is named', () => {
  const env = {
    DATABASE_URL: 'postgres:///x',
    SMTP_URL: 'mail.example.com',
    MAIL_FROM: 'a@example.com',
    AUTH_SECRET: ' ',
    PUBLIC_URL: 'https://example.com/',
    PORT: '80',
    HOST: '::',
  };
  expect(() => readSettings(env)).toThrow(
    'SMTP_URL must start with smtp:// or smtps://. AUTH_SECRET is not set. PHOTO_DIR is not set.',
  );
  const mended = {
    ...env,
    SMTP_URL: 'smtp://mail.example.com',
    AUTH_SECRET: 'long enough to be a secret',
    TRUSTED_PROXY_HOPS: '',
    PHOTO_DIR: 'photos',
  };
  expect(readSettings(mended)).toMatchObject({ publicUrl: 'https://example.com', port: 80 });
  expect(() => readSettings({ ...mended, AUTH_SECRET: 'secret' })).toThrow(
    'AUTH_SECRET must have at least 16 characters',
  );
  expect(() =>
    readSettings({ ...mended, IOS_APP_ID: 'app.porchnote', ANDROID_CERT_SHA256: 'AB' }),
  ).toThrow(/^IOS_APP_ID must.* ANDROID_CERT_SHA256 must/);
});

test.each(['smtp://', 'smtp://user:pass#word@mail.example.com'])(
  'the malformed SMTP_URL %s is rejected by name',
  (SMTP_URL) => {
    expect(() => readSettings({ SMTP_URL })).toThrow('SMTP_URL must have a host');
  },
);

test('an unusable PHOTO_DIR is named in the start-up error', async () => {
  await expect(startTestServer({ settings: { photoDir: 'package.json/photos' } })).rejects.toThrow(
    /^PHOTO_DIR: ENOTDIR/,
  );
});

test('a port in use is named in the start-up error', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  await expect(
    startTestServer({ beside: server, settings: { port: server.port } }),
  ).rejects.toThrow(/^HOST and PORT: listen EADDRINUSE/);
});

test('a database whose encoding cannot store all of Unicode is rejected', async () => {
  const serverUrl = await findPostgres();
  const name = `porchnote_test_${randomBytes(6).toString('hex')}`;
  await runSql(
    serverUrl,
    `create database ${name} template template0 encoding 'LATIN1' locale 'C'`,
  );
  onTestFinished(async () => void (await runSql(serverUrl, `drop database ${name} with (force)`)));
  const databaseUrl = withDatabase(serverUrl, name);
  await expect(startTestServer({ settings: { databaseUrl } })).rejects.toThrow(
    'DATABASE_URL: The database encoding is LATIN1.',
  );
});

test('the server runs with a database owner that has no other privilege', async ({ skip }) => {
  const adminUrl = await findPostgres();
  const [{ is_superuser: isSuperuser }] = await runSql(adminUrl, 'show is_superuser');
  skip(isSuperuser === 'off', 'Every other test already runs with an unprivileged login.');
  const name = `porchnote_test_${randomBytes(6).toString('hex')}`;
  const password = randomBytes(16).toString('hex');
  await runSql(adminUrl, `create role ${name} login password '${password}'`);
  await runSql(
    adminUrl,
    `create database ${name} owner ${name} template template0 encoding 'UTF8'`,
  );
  onTestFinished(async () => {
    await runSql(adminUrl, `drop database ${name} with (force)`);
    await runSql(adminUrl, `drop role ${name}`);
  });
  // Unix sockets usually authenticate by OS user, so a password login needs TCP.
  const { host, port } = new pg.Client(adminUrl);
  const tcpHost = host.startsWith('/') ? 'localhost' : host;
  const databaseUrl = `postgres://${name}:${password}@${tcpHost}:${port}/${name}`;
  const canConnect = await runSql(databaseUrl, 'select').then(Boolean, () => false);
  skip(!canConnect, 'PostgreSQL accepts no password login over TCP.');

  const server = await startTestServer({ settings: { databaseUrl } });
  onTestFinished(server.stop);
  const { owner, helper } = await createFamily(server);
  await owner.insert('items', { title: 'Hidden' });
  await owner.insert('items', { title: 'Assigned', assigneeIds: [helper.id] });

  expect((await helper.sync()).changes.items).toMatchObject([{ title: 'Assigned' }]);
});

test('a client that disconnects mid-request is not logged as a server error', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const headers = { 'Content-Length': 100, Expect: '100-continue' };
  const upload = request(`${server.url}/auth/code`, { method: 'POST', headers });
  upload.on('error', () => {}).once('continue', () => upload.destroy());

  await until('the request log', () => server.logs.some((line) => line.includes('/auth/code')));

  expect(server.errors()).toEqual([]);
});

test('two servers can migrate together, and none starts without row security', async () => {
  const beside = await createSurroundings();
  onTestFinished(async () => void (await beside.dispose()));
  for (const server of await Promise.all([
    startTestServer({ beside }),
    startTestServer({ beside }),
  ])) {
    const { status, headers } = await call(server, 'GET', '/health');
    await server.stop();
    expect([status, headers.get('X-Server-Time')]).toEqual([
      200,
      expect.stringMatching(/^\d{4}-.*Z$/),
    ]);
  }
  await beside.database.sql('alter table notes disable row level security');
  await expect(startTestServer({ beside })).rejects.toThrow('Row security does not protect notes.');
});

test('the browser build is served beside the API', async () => {
  const webDir = await mkdtemp(join(tmpdir(), 'porchnote-web-'));
  onTestFinished(() => rm(webDir, { recursive: true }));
  const script = 'index-0123456789abcdef0123456789abcdef.js';
  const files = {
    'index.html': 'page',
    'sw.js': 'worker',
    [script]: 'plain',
    [`${script}.gz`]: gzipSync('packed'),
  };
  for (const [name, content] of Object.entries(files)) await writeFile(join(webDir, name), content);
  const server = await startTestServer({ webDir });
  onTestFinished(server.stop);
  const get = async (path: string) => {
    const { status, body, headers } = await call(server, 'GET', path);
    return status === 200 ? `${body}, ${headers.get('Cache-Control')}` : status;
  };

  for (const path of ['/', '/today', '/invite/secret-token'])
    expect(await get(path)).toBe('page, no-cache');
  expect(await get('/.well-known/apple-app-site-association')).toBe(404);
  expect(await get('/sw.js')).toBe('worker, no-cache');
  expect(await get(`/${script}`)).toBe('packed, public, max-age=31536000, immutable');
  expect([await get('/missing.js'), await get('/auth/nothing'), await get('/sync')]).toEqual([
    404, 404, 401,
  ]);
  const { headers } = await call(server, 'GET', '/invite/secret-token');
  expect(headers.get('Referrer-Policy')).toBe('no-referrer');
  expect(headers.get('Content-Security-Policy')).toContain("script-src 'self';");
  expect(server.logs.join()).not.toContain('secret-token');
});

test('the phone builds named in the settings may open invite and item links', async () => {
  const settings = { iosAppId: 'ABCDE12345.app.porchnote', androidFingerprints: ['AB:CD'] };
  const server = await startTestServer({ settings });
  onTestFinished(server.stop);
  const get = async (name: string) => (await call(server, 'GET', `/.well-known/${name}`)).body;

  expect((await get('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: [settings.iosAppId], components: [{ '/': '/invite/*' }, { '/': '/item/*' }] },
  ]);
  expect(await get('assetlinks.json')).toMatchObject([
    { target: { package_name: 'app.porchnote', sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});
