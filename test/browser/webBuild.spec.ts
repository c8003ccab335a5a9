// The browser build as it is delivered: its weight, starting offline, and a new release.
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import type { AddressInfo } from 'node:net';
import { getGzippedScriptKb } from '../support/scriptSize';
import { byId, byText, expect, test as base, untilInstalled } from './fixtures';

/** Stands before the server. It counts what is sent, and can edit the page and the worker. */
async function startRelay(target: string) {
  const relay = {
    url: '',
    sent: [],
    edit: null,
    close: () => server.close().closeAllConnections(),
  };
  const server = createServer((incoming, outgoing) => {
    const { url: path, method } = incoming;
    const edit = /^\/(sw\.js|index\.html)/.test(path) && relay.edit;
    const headers = edit ? {} : incoming.headers;
    const forwarded = request(target + path, { method, headers }, async (reply) => {
      if (edit) {
        outgoing.writeHead(200, { 'Content-Type': reply.headers['content-type'] });
        return outgoing.end(edit(await text(reply)));
      }
      const entry = { path, bytes: reply.rawHeaders.join(': ').length };
      relay.sent.push(entry);
      reply.on('data', (chunk) => (entry.bytes += chunk.length));
      reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers));
    });
    incoming.pipe(forwarded);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  relay.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return relay;
}

const test = base.extend<{ relay: Awaited<ReturnType<typeof startRelay>> }>({
  async relay({ server }, provide) {
    const relay = await startRelay(server.url);
    await provide(relay);
    relay.close();
  },
});

const total = (sent) => sent.reduce((sum, { bytes }) => sum + bytes, 0);

test('a first visit takes under 1.7 MB, and the next under 10 kB', async ({ open, relay }) => {
  const page = await open(null, relay.url);
  await untilInstalled(page);
  const first = relay.sent.splice(0);
  const heavy = first.map(({ path }) => path).filter((path) => /^\/(_expo|assets)\//.test(path));
  expect(heavy.filter((path) => path.endsWith('.ttf'))).toHaveLength(4);
  expect(heavy).toEqual([...new Set(heavy)]);
  expect(total(first)).toBeLessThan(1_700_000);

  await page.goto(relay.url);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  expect(total(relay.sent)).toBeLessThan(10_000);
});

test('the JavaScript is under 750 kB gzipped', () => {
  expect(getGzippedScriptKb()).toBeLessThan(750);
});

test('a deep link opens from a cold start with no connection', async ({ family, open }) => {
  const itemId = await family.owner.insert('items', { title: 'Water the ferns' });
  const first = await open(family.owner, `/item/${itemId}`);
  await expect(byText(first, 'Water the ferns')).toBeVisible();
  await untilInstalled(first);
  expect(await (await first.goto('/health')).headerValue('Content-Type')).not.toContain('html');

  const context = first.context();
  await (await context.newCDPSession(first)).send('Network.clearBrowserCache');
  await first.close();
  await context.setOffline(true);
  const page = await context.newPage();
  await page.goto(`/item/${itemId}`);
  await expect(byText(page, 'Water the ferns')).toBeVisible();
  await expect(byId(page, 'offline-banner')).toBeVisible();
  const loadedFonts = () => [...document.fonts].filter(({ status }) => status === 'loaded').length;
  await expect.poll(() => page.evaluate(loadedFonts)).toBe(4);
});

test('a new release is offered, and never interrupts typing', async ({ open, relay }) => {
  const page = await open(null, relay.url);
  await untilInstalled(page);
  const field = page.getByRole('textbox').first();
  await field.fill('maya@exam');
  await expect(byId(page, 'toast')).toHaveCount(0);

  relay.edit = (source) =>
    source
      .replace('<body>', '<body data-release="next">')
      .replace(/(index\.html",revision:")/, '$1next');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(byId(page, 'toast')).toContainText('A new version of Porchnote is ready');
  await expect(field).toHaveValue('maya@exam');
  await expect(field).toBeFocused();

  await byId(page, 'toast-action').click();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
});
