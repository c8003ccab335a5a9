// Browser tests drive the production build: `npm run build` first.
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { createFamily, type Person } from '../support/client';
import { NOON_OFFSET_HOURS, NOON_TIME_ZONE } from '../support/noonTimeZone';
import { startProductionServer, type ProductionServer } from '../support/productionServer';
import { signedInPage } from '../support/signedInPage';

export { expect };

export const ZONE = NOON_TIME_ZONE;

/** A day, and a time on it, in the zone of the `family` fixture. */
export const day = (fromToday: number) =>
  new Date(Date.now() + (NOON_OFFSET_HOURS + 24 * fromToday) * 3_600_000)
    .toISOString()
    .slice(0, 10);
export const at = (fromToday: number, time = '00:00') =>
  new Date(Date.parse(`${day(fromToday)}T${time}Z`) - NOON_OFFSET_HOURS * 3_600_000).toISOString();

/** Chromium itself reports each failed request, which tests of going offline bring about. */
const NETWORK_REPORT = /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures {
  /** Maya the owner, Dan the copilot and Rosa the helper, in an empty household. */
  family: Awaited<ReturnType<typeof createFamily>>;
  /** Opens the app in a browser of its own, signed in as that person or signed out. */
  open(person: Person | null, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures, { server: ProductionServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this.
    async ({}, provide) => {
      const server = await startProductionServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  family: async ({ server }, provide) => provide(await createFamily(server, ZONE)),

  async open({ browser, server }, provide) {
    const contexts = [];
    const logged = [];
    await provide(async (person, path = '/today', options = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        timezoneId: ZONE,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => logged.push(error.error().stack));
      context.on('console', (message) => logged.push(message.text()));
      const page = person ? await signedInPage(context, person) : await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(
      logged.filter((line) => !NETWORK_REPORT.test(line)),
      'the console',
    ).toEqual([]);
  },
});

/** The screens under the top one stay in the page, hidden. These find only what shows. */
export const byId = (page: Page, testId: string | RegExp) =>
  page.getByTestId(testId).filter({ visible: true });
export const byText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
}

/** From then on the page can be reloaded with no connection. */
export const untilInstalled = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
