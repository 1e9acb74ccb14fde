import { addDays, getDistanceMeters } from '@hallway/core';
import type { Locator, Page } from '@playwright/test';

import type { Hall } from '../src/api/types';
import { createUniqueName } from './support/catalog';
import { Device } from './support/device';
import { expect, test } from './support/fixtures';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

function getTextField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

async function openConsole(page: Page, tab: string): Promise<void> {
  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Editor console').click();
  await page.getByRole('tab', { name: tab }).click();
}

async function openHallForm(page: Page, hall: Hall): Promise<void> {
  await openConsole(page, 'Halls');
  await page.getByRole('searchbox').fill(hall.name);
  await getButton(page, new RegExp(hall.name)).click();
}

async function dragPin(page: Page, eastPixels: number): Promise<void> {
  // hover waits until the camera has stopped and the pin is stable.
  await page.getByTestId('marker-pin').hover();
  const { x, y, width, height } = (await page.getByTestId('marker-pin').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + eastPixels, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

test('publishes a new hall, artist and exhibition that a guest can find', async ({
  page,
  browser,
  device,
  city,
  editor,
}) => {
  test.slow();
  const hallName = createUniqueName('Hall');
  const artistName = createUniqueName('Artist');
  const title = createUniqueName('Exhibition');
  await device.launchApp({ session: editor.session });

  await test.step('create the hall', async () => {
    await openConsole(page, 'Halls');
    await getButton(page, 'New hall').click();
    await getTextField(page, 'Name').fill(hallName);
    // Unique, because the gazetteer matches the address of a placed hall exactly.
    await getTextField(page, 'Address').fill(`${hallName} Lane, Reykjavik`);
    await getButton(page, 'Locate').click();
    await expect(page.getByText(/only\. Drag the pin to the door/)).toBeVisible();
    await dragPin(page, 60);
    await expect(page.getByText(/^Matched/)).toBeHidden();
    await getTextField(page, 'Region').fill('Harbor');
    await getButton(page, 'Save hall').click();
  });

  await test.step('create the artist', async () => {
    await page.getByRole('tab', { name: 'Artists' }).click();
    await getButton(page, 'New artist').click();
    await getTextField(page, 'Name').fill(artistName);
    await getButton(page, 'Save artist').click();
  });

  await test.step('create and publish the exhibition', async () => {
    await page.getByRole('tab', { name: 'Exhibitions' }).click();
    await getButton(page, 'New exhibition').click();
    await getTextField(page, 'Title').fill(title);
    await getButton(page, /^Hall,/).click();
    await page.getByRole('dialog').getByRole('searchbox').fill(hallName);
    await page.getByRole('radio', { name: hallName }).click();
    await getButton(page, 'Add artist').click();
    await page.getByRole('dialog').getByRole('searchbox').fill(artistName);
    await page.getByRole('checkbox', { name: artistName }).click();
    await getButton(page, /^Done/).click();
    await getButton(page, /^Start date/).click();
    await device.pickDate(addDays(city.today, -2));
    await getButton(page, 'End after 4 weeks').click();
    await page.getByRole('switch', { name: 'Publish' }).click();
    await getButton(page, 'Save and publish').click();
    await expect(getButton(page, new RegExp(`^${title}.*Published`))).toBeVisible();
  });

  await test.step('find it as a guest', async () => {
    const guestPage = await browser.newPage();
    await new Device(guestPage, city).launchApp();
    await getButton(guestPage, 'Search').click();
    await guestPage.getByRole('searchbox').fill(title);
    await getButton(guestPage, new RegExp(`^${title}`)).click();
    await expect(guestPage.getByRole('heading', { name: title })).toBeVisible();
    await expect(getButton(guestPage, new RegExp(artistName))).toBeVisible();
    await guestPage.close();
  });
});

test('saves the dragged position of a pin', async ({ page, device, catalog, city, editor }) => {
  const hall = await catalog.createHall();
  await device.launchApp({ session: editor.session });
  await openHallForm(page, hall);

  await dragPin(page, 80);
  await getButton(page, 'Save hall').click();

  await expect(page.getByText(`Saved ${hall.name}`)).toBeVisible();
  const { lat, lng } = await editor.api.get<Hall>(`/editor/halls/${hall.id}`);
  expect(getDistanceMeters(city.center, { lat: lat!, lng: lng! })).toBeGreaterThan(30);
});

test('keeps both editors’ changes after a conflict', async ({ page, device, catalog, editor }) => {
  const hall = await catalog.createHall();
  await device.launchApp({ session: editor.session });
  await openHallForm(page, hall);
  await getTextField(page, 'Phone').fill('02 555 0100');
  await editor.api.patch(`/halls/${hall.id}`, { closedDates: ['2099-01-01'] });

  await getButton(page, 'Save hall').click();
  await getButton(page, 'Save my changes').click();

  await expect
    .poll(() => editor.api.get(`/editor/halls/${hall.id}`))
    .toMatchObject({ phone: '02 555 0100', closedDates: ['2099-01-01'] });
});

test('scrolls to an error from the server', async ({ page, device, catalog, editor }) => {
  const { hall } = await catalog.createExhibition();
  await device.launchApp({ session: editor.session });
  await openHallForm(page, hall);
  await getButton(page, /^Edit coordinates/).click();
  await getButton(page, 'Remove pin').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getTextField(page, 'Description').fill('At the bottom of the form.');

  await getButton(page, 'Save hall').click();

  await expect(page.getByText(/so it needs coordinates/)).toBeInViewport();
});
