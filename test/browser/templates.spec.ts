import { defaultCategoryId } from '@porchnote/core/ops/household';
import { expectSynced, save, tap } from './editorSteps';
import { byId, expect, expectAccessible, test } from './fixtures';

test('acceptance 2: template use', async ({ family, open }) => {
  const page = await open(family.owner, '/templates');
  await tap(page, 'template-pick-home-laundry', 'template-pick-home-bins', 'template-home-bins');
  await expect(byId(page, 'item-title')).toHaveValue('Take the bins out');
  await byId(page, 'item-title').fill('Bins and recycling');
  await save(page);

  // The other pick is still ticked, and the one just saved is not added twice.
  await tap(page, 'item-back');
  await expect(byId(page, 'template-home-bins')).toContainText('Added');
  await expect(byId(page, 'templates-add')).toHaveText('Add 1 item');
  await tap(page, 'templates-add');
  const underHome = byId(page, `in-${defaultCategoryId(family.householdId, 'home')}`);
  await expect(underHome.filter({ hasText: 'Bins and recycling' })).toBeVisible();
  await expect(underHome.filter({ hasText: 'Do the laundry' })).toBeVisible();
  await expectSynced(family.copilot, 'items').toMatchObject([{ dueAt: null }, { dueAt: null }]);
});

test('acceptance 3: custom task', async ({ family, open }) => {
  const page = await open(family.owner, '/templates');
  await tap(page, 'templates-stage-elders');
  await expectAccessible(page);
  await tap(page, 'template-custom-elders');
  await expect(byId(page, 'item-title')).toHaveValue('');
  await expect(byId(page, 'item-description')).toHaveValue('');
  await expect(byId(page, 'item-category')).toContainText('Elder care');
  await tap(page, 'item-editor-close', 'templates-skip');
  await expect(byId(page, 'today-empty')).toBeVisible();
});

test('templates added from a folder are filed in it', async ({ family, open }) => {
  const folderId = await family.owner.insert('folders', { name: 'Weekend' });
  const page = await open(family.owner, `/lists/${folderId}`);
  await tap(page, 'add-item', 'choice-templates', 'template-home-bins');
  await save(page);
  await tap(page, 'item-back', 'template-pick-home-laundry', 'templates-add');
  await expect(byId(page, 'folder').getByTestId('item-row')).toHaveCount(2);
});
