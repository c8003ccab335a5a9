// Stores what this version leaves on a server and on a device, for every later version to open.
// Run it once for each release, and never for an old one: npx tsx test/faults/recordFixture.ts
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { seriesIdOf } from '@porchnote/core/ids';
import { version } from '../../package.json';
import { createClient } from '../../src/auth/client';
import { serverPorts } from '../../src/lib/api/server';
import { furnishEvent } from '../permissions/village';
import { TestDevice } from '../standIns/device';
import { createFamily } from '../support/client';
import { startTestServer } from '../support/server';

async function record(server, folder: string) {
  const { householdId, owner, helper } = await createFamily(server, 'America/New_York');
  await owner.ok('PUT', '/me/password', { password: 'kept for years' });
  await owner.write('homes', 'update', { address: '1 Elm Row' });
  const folderId = await owner.insert('folders', { name: 'Evenings' });
  const event = await furnishEvent(owner, 'Night out', { assigneeIds: [helper.id], folderId });
  const { itemId, occurrenceId, photoId } = event;
  const { token } = await owner.invite('gran@example.com', 'helper');

  const device = new TestDevice({ ports: (clock) => serverPorts(server.url, clock) });
  device.holding(helper.session).network.blockSockets();
  const client = createClient(device.ports());
  await client.started;
  await client.session.syncNow();
  device.network.setOnline(false);
  await client.session.replica(householdId).send([
    { table: 'notes', op: 'insert', payload: { id: randomUUID(), itemId, body: 'Both asleep' } },
    { table: 'occurrences', op: 'update', payload: { id: occurrenceId, itemId, status: 'done' } },
  ]);
  await client.session.drafts.set(
    `note/${seriesIdOf({ id: itemId, seriesId: null })}`,
    'We are out of',
  );
  client.stop();

  // Plain statements, so that any PostgreSQL can load them without psql.
  const options = ['--no-owner', '--inserts', '--exclude-schema=graphile_worker'];
  const dump = execFileSync('pg_dump', [...options, server.database.url], { encoding: 'utf8' });
  const save = (name, value) =>
    writeFile(`${folder}/${name}.json`, `${JSON.stringify(value, null, 1)}\n`);
  await mkdir(folder);
  await writeFile(`${folder}/database.sql`, dump.replace(/^(--.*|\\.*)?\n/gm, ''));
  await cp(server.photoDir, `${folder}/photos`, { recursive: true });
  await save('device', {
    secret: device.secret.value,
    storage: Object.fromEntries(device.storage.entries),
  });
  const { changes } = await owner.sync();
  await save('facts', {
    at: server.clock.now(),
    email: owner.email,
    itemId,
    photoId,
    token,
    changes,
  });
}

void startTestServer().then((server) =>
  record(server, `test/fixtures/${version}`).finally(server.stop),
);
