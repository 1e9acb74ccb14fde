import type { Page } from '@playwright/test';

import type { EditorExhibition, ExhibitionInput, HallInput } from '../../src/api/types';
import type { Account } from './accounts';
import type { Catalog } from './catalog';
import { getRow } from './locators';

interface SavedExhibitionInput extends Partial<ExhibitionInput> {
  hall?: Partial<HallInput>;
}

/** Creates an exhibition in a hall of its own, and saves it for `visitor`. */
export async function createSavedExhibition(
  catalog: Catalog,
  visitor: Account,
  { hall, ...overrides }: SavedExhibitionInput = {},
): Promise<EditorExhibition> {
  const { id: hallId } = await catalog.createHall(hall);
  const exhibition = await catalog.createExhibition({ hallId, ...overrides });
  await visitor.api.put(`/saved/${exhibition.id}`);
  return exhibition;
}

/** Builds today's route through every saved exhibition. They must share one region. */
export async function buildRoute(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Saved' }).click();
  await page.getByRole('button', { name: 'Plan this day' }).click();
  await page.getByRole('button', { name: /^select all/ }).click();
  await page.getByRole('button', { name: /^Build route/ }).click();
}

export async function saveRoute(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Save route' }).click();
  await page.getByRole('textbox', { name: 'Route name' }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

export async function reopenRoute(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Collection' }).click();
  await getRow(page, name).last().click();
}
