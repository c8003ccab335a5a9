import { randomUUID } from 'node:crypto';
import { at, byId, expect, expectAccessible, test } from './fixtures';

async function expectFound(page, query, results) {
  await byId(page, 'lists-search').fill(query);
  await expect(byId(page, 'search-count')).toHaveText(
    new RegExp(`^${results.length} items? found$`),
  );
  await expect(byId(page, 'search-result')).toHaveText(results);
}

test('acceptance 11: private item', async ({ family, open }) => {
  await family.owner.insert('items', { title: 'Anniversary present', visibility: 'private' });
  const [maya, dan] = await Promise.all([
    open(family.owner, '/lists'),
    open(family.copilot, '/lists'),
  ]);
  await expectFound(maya, 'Anniversary present', [/Anniversary present/]);
  await expectFound(dan, 'Anniversary present', []);
  await expect(byId(dan, 'search-empty')).toBeVisible();
});

test('N4, N5: offline, search marks what was typed and opens at that note', async ({
  family,
  open,
}) => {
  const { owner } = family;
  const itemId = await owner.insert('items', { title: 'Shopping' });
  const later = Array.from({ length: 40 }, () => 'Nothing new');
  const bodies = ['Purée at noon', 'Молоко', '明天买牛奶和面包', '2% milk', '2 eggs', ...later];
  await owner.send(
    ...bodies.map((body, index) =>
      owner.op('notes', 'insert', { id: randomUUID(), itemId, body }, at(-1, `10:${10 + index}`)),
    ),
  );
  const page = await open(owner, '/lists');
  await expectFound(page, 'eggs', [/2 eggs/]);
  await expectAccessible(page);
  await page.context().setOffline(true);

  for (const query of ['_', '(']) await expectFound(page, query, []);
  const marks = { молоко: 'Молоко', 牛奶: '牛奶', '2%': '2%', puree: 'Purée' };
  for (const [query, mark] of Object.entries(marks)) {
    await expectFound(page, query, [/Shopping/]);
    await expect(byId(page, 'search-match')).toHaveText([mark]);
  }
  await byId(page, 'search-quote').click();
  await expect(byId(page, 'note').filter({ hasText: 'Purée at noon' })).toBeInViewport();
});

test('N6: a note on a managers-only item is not in a helper’s search or unread count', async ({
  family,
  open,
}) => {
  const { owner, helper } = family;
  const hidden = await owner.insert('items', { title: 'Budget', visibility: 'managers' });
  const shared = await owner.insert('items', { title: 'Park', assigneeIds: [helper.id] });
  await owner.insert('notes', { itemId: hidden, body: 'Boots cost too much' });
  await owner.insert('notes', { itemId: shared, body: 'Bring boots' });
  const page = await open(helper);
  await expect(byId(page, 'today')).toContainText('1 new note');
  await byId(page, 'tab-lists').click();
  await expectFound(page, 'boots', [/Bring boots/]);

  await owner.write('items', 'update', { id: shared, visibility: 'managers', assigneeIds: [] });
  await expect(byId(page, 'search-empty')).toBeVisible();
});
