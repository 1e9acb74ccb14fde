import { addDays } from '@hallway/core';

import type { SavedExhibition } from '../src/api/types';
import { createDailyHours } from './support/catalog';
import { expect, test } from './support/fixtures';
import { createSavedExhibition } from './support/planning';

const MONDAY = 1;

test('a hall that closes on Mondays is tagged, and disabled in the builder', async ({
  page,
  device,
  catalog,
  city,
  visitor,
}) => {
  const weeklyHours = { ...createDailyHours('10:00', '18:00'), [MONDAY]: null };
  await createSavedExhibition(catalog, visitor, { title: 'Three Doors', hall: { weeklyHours } });
  await device.launchApp({ session: visitor.session });
  await page.getByRole('tab', { name: 'Saved' }).click();

  await page.getByRole('button', { name: 'Pick a date' }).click();
  await device.pickDate(city.getNextDate(MONDAY));

  await expect(page.getByRole('button', { name: /^Three Doors/ })).toContainText('Closed that day');
  await page.getByRole('button', { name: 'Plan this day' }).click();
  const builderRow = page.getByRole('checkbox', { name: /^Three Doors/ });
  await expect(builderRow).toBeDisabled();
  await expect(builderRow).toContainText('Closed that day');
});

test('an exhibition that ended yesterday is tagged Ended', async ({
  page,
  device,
  catalog,
  city,
  visitor,
}) => {
  const endDate = addDays(city.today, -1);
  await createSavedExhibition(catalog, visitor, { title: 'The Low Sun', endDate });
  await device.launchApp({ session: visitor.session });

  await page.getByRole('tab', { name: 'Saved' }).click();

  await expect(page.getByRole('button', { name: /^The Low Sun/ })).toContainText('Ended');
});

test('a swiped row is removed from the account', async ({ page, device, catalog, visitor }) => {
  await createSavedExhibition(catalog, visitor, { title: 'Tide Tables' });
  await device.launchApp({ session: visitor.session });
  await page.getByRole('tab', { name: 'Saved' }).click();
  const row = page.getByRole('button', { name: /^Tide Tables/ });
  await row.hover();
  const { x, y, height } = (await row.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Nothing saved yet' })).toBeVisible();
  await expect
    .poll(async () => (await visitor.api.get<{ items: SavedExhibition[] }>('/saved')).items)
    .toEqual([]);
});
