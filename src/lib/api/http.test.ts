import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';

import { t } from '../../i18n';
import { systemClock } from '../device/clock';
import { errorMessage, isRefusal } from '../errors';
import { Http } from './http';

async function failureFrom(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const http = new Http(`http://127.0.0.1:${server.address().port}`, systemClock);
  const error = await http.request({ url: '/sync' }).catch((failure) => failure);
  return [isRefusal(error), errorMessage(error)];
}

test.each([200, 401, 403, 404])('a proxy’s page with status %i refuses nothing', async (status) => {
  const page = (_, reply) => reply.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>');
  expect(await failureFrom(page)).toEqual([false, t.sync.errors.server]);
});

test('a cut connection refuses nothing', async () => {
  expect(await failureFrom((request) => request.destroy())).toEqual([
    false,
    t.sync.errors.noAnswer,
  ]);
});

test.each([
  ['name: Give your household a name.', 'Give your household a name.'],
  ['steps.0.id: Invalid input: expected string', t.sync.errors.unknown],
])('the refusal "%s" reaches the screen in plain words', async (message, words) => {
  const body = JSON.stringify({ error: { code: 'invalid', message } });
  expect(await failureFrom((_, reply) => reply.writeHead(422).end(body))).toEqual([true, words]);
});
