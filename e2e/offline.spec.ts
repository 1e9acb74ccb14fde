import type { Page } from '@playwright/test';

import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { getRow } from './support/locators';

async function saveWhileOffline(page: Page, device: Device) {
  const addButton = page.getByRole('button', { name: 'Add exhibition' });
  await expect(addButton).toBeVisible();
  await device.setState({ isConnected: false });
  await addButton.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Saved' }).click();
}

test('lists an offline save at once and stores it after reconnecting', async ({
  page,
  device,
  catalog,
  visitor,
}) => {
  const { id, title } = await catalog.createExhibition();
  await device.launchApp({ session: visitor.session, link: `hallway://exhibition/${id}` });

  await saveWhileOffline(page, device);
  await expect(getRow(page, title)).toBeVisible();
  expect(await visitor.api.get('/saved')).toEqual({ items: [] });
  await device.setState({ isConnected: true });

  await expect
    .poll(() => visitor.api.get('/saved'))
    .toMatchObject({ items: [{ exhibitionId: id }] });
  await expect(getRow(page, title)).toBeVisible();
});

test('keeps an offline save across a restart', async ({ page, device, catalog, visitor }) => {
  const { id, title } = await catalog.createExhibition();
  await device.launchApp({ session: visitor.session, link: `hallway://exhibition/${id}` });
  await saveWhileOffline(page, device);

  await device.restartApp();
  await expect(page.getByText('offline · 1 change waiting')).toBeVisible();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(getRow(page, title)).toBeVisible();
  await device.setState({ isConnected: true });

  await expect
    .poll(() => visitor.api.get('/saved'))
    .toMatchObject({ items: [{ exhibitionId: id }] });
});
