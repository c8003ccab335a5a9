import { byId, byText, expect, expectAccessible, test } from './fixtures';

const named = (page, testId, hasText) => byId(page, testId).filter({ hasText });

test('acceptance 5: helper limits', async ({ family, open }) => {
  const { owner, helper } = family;
  const garden = await owner.insert('folders', { name: 'Garden' });
  const money = await owner.insert('folders', { name: 'Money' });
  await owner.insert('items', {
    title: 'Water the beans',
    assigneeIds: [helper.id],
    folderId: garden,
  });
  await owner.insert('items', { title: 'Tax return', visibility: 'managers', folderId: money });
  const page = await open(helper, '/lists');
  await expect(byId(page, 'item-row')).toHaveText([/Water the beans/]);
  await expect(byId(page, 'item-row')).toBeInViewport();
  await expect(byId(page, 'folder-row')).toHaveText([/Garden/]);
  await expect(byId(page, /^(add-item|add-folder|edit-categories)$/)).toHaveCount(0);

  await byId(page, 'item-check').click();
  await expect(byId(page, 'item-row')).toContainText('Done by Rosa');
  await expect
    .poll(async () =>
      (await owner.sync()).changes.occurrences.map(({ completedBy }) => completedBy),
    )
    .toContain(helper.id);

  await byId(page, 'item-open').click();
  await expect(byId(page, 'item-title')).toHaveText('Water the beans');
  await byId(page, 'item-menu').click();
  await expect(byId(page, /^choice-/).first()).toBeVisible();
  await expect(byId(page, /^(item-edit|choice-delete)$/)).toHaveCount(0);
});

test('folders are made, renamed, moved and deleted, and their items stay', async ({
  family,
  open,
}) => {
  const { owner } = family;
  const folderId = await owner.insert('folders', { name: 'Clubs' });
  await owner.insert('items', { title: 'Buy goggles', folderId });
  await owner.insert('items', { title: 'Wash the kit', kind: 'chore', folderId });
  const page = await open(owner, '/lists');
  const fromMenu = async (action) => {
    await byId(page, 'folder-menu').click();
    await byId(page, `choice-${action}`).click();
  };

  await byId(page, 'add-folder').click();
  await expect(byId(page, 'folder-sheet')).toContainText('Everyone in the household can see');
  await byId(page, 'folder-name').fill(' clubs');
  await byId(page, 'folder-save').click();
  await expect(byId(page, 'folder-name-error')).toContainText('already a folder');
  await byId(page, 'folder-name').fill('School');
  await page.keyboard.press('Enter');

  await named(page, 'folder-row', 'Clubs').click();
  await byId(page, 'filter-kind').click();
  await byId(page, 'choice-chore').click();
  await expect(byId(page, 'item-row')).toHaveText([/Wash the kit/]);
  await fromMenu('rename');
  await byId(page, 'folder-name').fill('Swimming');
  await byId(page, 'folder-save').click();
  await fromMenu('move');
  await page.getByRole('radio', { name: 'School' }).click();
  await expect(byId(page, 'folder-path')).toContainText('In School');

  await fromMenu('delete');
  await expect(byText(page, 'Delete the folder “Swimming”?')).toBeVisible();
  await expect(byText(page, /No item is deleted/)).toBeVisible();
  await byId(page, 'confirm-yes').click();
  await expect(byId(page, 'folder-row')).toHaveText([/School/, /Unfiled2/]);
  await expectAccessible(page);
});

test('a default category can only be renamed, and deleting another keeps its items', async ({
  family,
  open,
}) => {
  const { owner } = family;
  const page = await open(owner, '/lists');
  await expect(byId(page, 'category-row')).toHaveCount(9);
  await expect(byId(page, 'item-row')).toHaveCount(0);
  const categoryId = await owner.insert('categories', { name: 'Pets' });
  await owner.insert('items', { title: 'Flea drops', categoryId });
  await expect(byId(page, `in-${categoryId}`)).toHaveText([/Flea drops/]);

  await byId(page, 'edit-categories').click();
  await named(page, 'category-entry', 'Meals').click();
  await byId(page, 'category-name').fill('Food');
  await expect(byId(page, 'category-delete')).toHaveCount(0);
  await byId(page, 'category-save').click();
  await byId(page, 'add-category').click();
  await byId(page, 'category-name').fill('Car');
  await byId(page, 'category-icon-car-outline').click();
  await byId(page, 'category-save').click();
  await named(page, 'category-entry', 'Pets').click();
  await byId(page, 'category-delete').click();
  await byId(page, 'confirm-yes').click();
  await byId(page, 'categories-back').click();

  await expect(byId(page, 'in-none')).toHaveText([/Flea drops/]);
  await expect(named(page, 'category-row', 'Food')).toBeVisible();
  await expect
    .poll(async () => (await owner.sync()).changes.categories.filter(({ isDefault }) => !isDefault))
    .toMatchObject([{ name: 'Car', icon: 'car-outline' }]);
});
