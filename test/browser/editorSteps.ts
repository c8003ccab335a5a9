import type { Page } from '@playwright/test';
import type { Person } from '../support/client';
import { byId, expect } from './fixtures';

export async function tap(page: Page, ...testIds: string[]) {
  for (const testId of testIds) await byId(page, testId).click();
}

/** Saves, gives these answers to what Save asks, and waits for Item Detail. */
export async function save(page: Page, ...answers: string[]) {
  await tap(page, 'item-editor-save', ...answers);
  await expect(page.getByTestId('item-editor')).toHaveCount(0);
  await expect(byId(page, 'item')).toBeVisible();
}

/** Polls what the server gives this person of a table. */
export const expectSynced = (person: Person, table: string, view = (rows) => rows) =>
  expect.poll(async () => view((await person.sync()).changes[table] ?? []));
