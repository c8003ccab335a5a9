// Random histories of four devices that run the app's engine against the real server. HISTORIES
// sets how many, and FIRST_SEED where to start. A seed fixes the dice; the network's timing is real.
import { HOUR_MS } from '@porchnote/core/time';
import { expect, test } from 'vitest';
import { ReadableError } from '../../src/lib/errors';
import { ApiError } from '../../src/ports/backend';
import { TestDevice } from '../standIns/device';
import { seededDice } from '../support/dice';
import { expectConverged, found, join, launch } from './family';
import { changeMaker, rivalOf } from './randomChanges';
import { realWorld } from './realWorld';

const STEPS = 80;
const HISTORIES = Number(process.env.HISTORIES ?? 6);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const seeds = Array.from({ length: HISTORIES }, (_, index) => FIRST_SEED + index);

const real = realWorld();

/** The app has told the person. Any other failure is a fault. */
function unlessExplained(error) {
  if (!(error instanceof ReadableError || error instanceof ApiError)) throw error;
}

/** The real world, with a record of each request and each verdict, whether or not a device heard it. */
function observedWorld() {
  const requests = [];
  const answers = [];
  const observed = (backend) => ({
    ...backend,
    sendOps(householdId, ops) {
      const request = backend.sendOps(householdId, ops).then((results) => {
        answers.push(...ops.map((op, index) => ({ ...op, status: results[index].status })));
        return results;
      });
      requests.push(request);
      return request;
    },
  });
  const ports = (clock) => {
    const { accounts, backendFor } = real.ports(clock);
    return { accounts, backendFor: (credentials) => observed(backendFor(credentials)) };
  };
  return { ...real, ports, requests, answers };
}

test.each(seeds)('history %i ends with every device in step and every note kept', async (seed) => {
  const dice = seededDice(seed);
  const { below, oneIn, pick } = dice;
  const world = observedWorld();
  const maya = await found(world);
  const [dan, sam] = await Promise.all([
    join(world, maya, 'Dan', 'copilot'),
    join(world, maya, 'Sam', 'helper'),
  ]);
  // Dan's second is a tab beside his first, or a device of its own.
  const second = seed % 2 ? dan.device : new TestDevice(world);
  second.secret.value = dan.device.secret.value;
  const apps = [maya, dan, sam, await launch(second)];
  await Promise.all(apps.map((app) => app.sync()));

  const nextChange = changeMaker(dice, [maya.userId, dan.userId, sam.userId]);
  const written = [];
  async function edit(app, change = nextChange(app.home().rows)) {
    if (!change) return;
    await app.send(change);
    if (change.table === 'notes' && change.op === 'insert') written.push(change.payload);
    return change;
  }
  /** Two people do the same thing, and the second to do it may well be the first to be heard. */
  async function clash(app) {
    app.device.network.setOnline(false);
    const [change, rival] = [await edit(app).catch(unlessExplained), pick(apps)];
    if (change) await edit(rival, rivalOf(change)).then(rival.reconnect);
    app.device.network.setOnline(!oneIn(3));
  }
  const sync = (app) => app.sync();
  const comeOrGo = ({ device }) => device.network.setOnline(oneIn(2));
  const mishaps = [
    comeOrGo,
    comeOrGo,
    ({ device }) => device.network.loseNextReply(pick(['sync', 'sendOps'])),
    ({ device: { network } }) => {
      network.intercept.sendOps = async (passOn, ...request) => {
        delete network.intercept.sendOps;
        return (await Promise.all([passOn(...request), passOn(...request)]))[1];
      };
    },
    ({ device }) => (device.clock.skew = (below(3) - 1) * HOUR_MS),
    ({ device }) => {
      let failures = 1 + below(2);
      device.storage.rejects = () => failures-- > 0;
    },
    async (app) => (apps[apps.indexOf(app)] = await app.restart()),
    () => {
      const [userId, roles] = pick([
        [dan.userId, ['copilot', 'copilot', 'helper']],
        [sam.userId, ['helper', 'helper', 'copilot']],
      ]);
      return apps[0].client.session.backend.changeRole(apps[0].home().id, userId, pick(roles));
    },
  ];
  for (let step = 0; step < STEPS; step++) {
    const act = oneIn(5) ? pick(mishaps) : pick([sync, clash, edit, edit, edit, edit, edit]);
    await Promise.resolve(act(pick(apps))).catch(unlessExplained);
  }

  for (const { device } of apps) {
    device.storage.rejects = () => false;
    for (const call of ['sync', 'sendOps']) delete device.network.intercept[call];
  }
  // A reply that is already doomed may still fail the first round.
  for (const app of apps) await app.reconnect().catch(unlessExplained);
  for (const app of apps) await app.sync();
  await Promise.all(world.requests);
  for (const app of apps) {
    await app.sync();
    await expectConverged(app);
    expect(app.state().pendingCount).toBe(0);
  }

  const firstAnswer = ({ localId }) => world.answers.find((each) => each.localId === localId);
  expect(world.answers.filter((each) => each.status !== firstAnswer(each).status)).toEqual([]);

  const isAccepted = ({ id }) =>
    world.answers.some(
      ({ op, payload, status }) => op === 'insert' && payload.id === id && status === 200,
    );
  const stored = await real.sql(
    'select id from notes where household_id = $1 and copy_of is null',
    [apps[0].home().id],
  );
  const idsOf = (notes) => notes.map(({ id }) => id).sort();
  expect(idsOf(stored)).toEqual(idsOf(written.filter(isAccepted)));
  const keptTexts = apps.flatMap((app) => app.unsent()).map(({ text }) => text);
  expect(written.filter((note) => !isAccepted(note) && !keptTexts.includes(note.body))).toEqual([]);

  for (const app of apps) {
    const inMemory = app.everyRow();
    app.device.network.setOnline(false);
    const restarted = await app.restart();
    // An op that could not be erased from a failing disk is sent once more.
    if (restarted.opsOnDisk() > 0) await restarted.reconnect();
    expect(restarted.everyRow()).toEqual(inMemory);
  }
});
