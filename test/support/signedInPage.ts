import type { BrowserContext } from '@playwright/test';
import type { Person } from './client';

/** A page whose browser holds this person's session, as after signing in. The app is not open yet. */
export async function signedInPage(context: BrowserContext, { site, session }: Person) {
  const page = await context.newPage();
  const blank = `${site.url}/blank`;
  const body = '<link rel="icon" href="data:,">';
  await page.route(blank, (route) => route.fulfill({ contentType: 'text/html', body }));
  await page.goto(blank);
  await page.unroute(blank);
  const { accessToken, refreshToken, user } = session;
  await page.evaluate(
    (tokens) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('porchnote', 1);
        opening.onupgradeneeded = () =>
          opening.result.createObjectStore('entries').put(tokens, 'porchnote.tokens');
        opening.onsuccess = () => resolve(opening.result.close());
      }),
    JSON.stringify({ userId: user.id, accessToken, refreshToken }),
  );
  return page;
}
