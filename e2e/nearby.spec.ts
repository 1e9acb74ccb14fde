import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getRow } from './support/locators';

function openNearby(page: Page) {
  return page.getByRole('tab', { name: 'Nearby' }).click();
}

/** Holds the first bounds search for `lat` until the returned function is called. */
async function holdSearchResponse(page: Page, lat: number) {
  let releaseResponse = () => {};
  const released = new Promise<void>((resolve) => (releaseResponse = resolve));
  const isHeldUrl = (url: URL) => {
    const [, south, , north] = url.searchParams.get('bounds')?.split(',') ?? [];
    return Number(south) < lat && lat < Number(north);
  };
  await page.route(isHeldUrl, async (route) => {
    await released;
    await route.continue();
  });
  return async () => {
    const response = page.waitForResponse((candidate) => isHeldUrl(new URL(candidate.url())));
    releaseResponse();
    await (await response).finished();
  };
}

for (const [insideMeters, outsideMeters] of [
  [300, 700],
  [499, 501],
]) {
  test(`lists an exhibition at ${insideMeters} m but not one at ${outsideMeters} m`, async ({
    page,
    device,
    catalog,
    city,
    visitor,
  }) => {
    const insideHall = await catalog.createHall(city.getCoordinates({ northMeters: insideMeters }));
    const outsideHall = await catalog.createHall(
      city.getCoordinates({ eastMeters: outsideMeters }),
    );
    const inside = await catalog.createExhibition({ hallId: insideHall.id });
    const outside = await catalog.createExhibition({ hallId: outsideHall.id });
    await device.launchApp({ session: visitor.session });

    await openNearby(page);

    await expect(page.getByText('1 exhibition open today')).toBeVisible();
    await expect(getRow(page, inside.title)).toBeVisible();
    await expect(getRow(page, outside.title)).toBeHidden();
  });
}

test('recenters on a district and its pins when nothing is nearby', async ({
  page,
  device,
  catalog,
  city,
}) => {
  const center = city.getCoordinates({ northMeters: 4000 });
  const district = await catalog.createDistrict({ centerLat: center.lat, centerLng: center.lng });
  const hall = await catalog.createHall(city.getCoordinates({ northMeters: 4200 }));
  const exhibition = await catalog.createExhibition({ hallId: hall.id });
  await device.launchApp();
  await openNearby(page);
  await expect(page.getByRole('heading', { name: 'No exhibitions within 500 m' })).toBeVisible();

  await page.getByRole('button', { name: `${district.label}, 1 exhibition` }).click();

  await expect(page.getByTestId(`marker-${hall.id}`)).toBeInViewport();
  await expect(getRow(page, exhibition.title)).toBeVisible();
});

test('keeps the later search when an earlier response arrives after it', async ({
  page,
  device,
  catalog,
  city,
}) => {
  const createDistrictWithExhibition = async (northMeters: number) => {
    const { lat, lng } = city.getCoordinates({ northMeters });
    const { label } = await catalog.createDistrict({ centerLat: lat, centerLng: lng });
    const hall = await catalog.createHall({ lat, lng });
    const { title } = await catalog.createExhibition({ hallId: hall.id });
    return { lat, label, title };
  };
  const earlier = await createDistrictWithExhibition(4000);
  const later = await createDistrictWithExhibition(-4000);
  await device.launchApp();
  await openNearby(page);
  await expect(page.getByRole('heading', { name: 'No exhibitions within 500 m' })).toBeVisible();
  const deliverEarlierResponse = await holdSearchResponse(page, earlier.lat);
  await page.getByRole('button', { name: earlier.label }).click();
  await page.getByRole('button', { name: 'districts', exact: true }).click();
  await page.getByRole('button', { name: later.label }).click();
  await expect(getRow(page, later.title)).toBeVisible();

  await deliverEarlierResponse();

  await expect(getRow(page, later.title)).toBeVisible();
  await expect(getRow(page, earlier.title)).toBeHidden();
});

test('finds an exhibition outside the circle with "Search this area"', async ({
  page,
  device,
  catalog,
  city,
}) => {
  const hall = await catalog.createHall(city.getCoordinates({ eastMeters: 900 }));
  const exhibition = await catalog.createExhibition({ hallId: hall.id });
  await device.launchApp();
  await openNearby(page);
  await expect(page.getByRole('img', { name: 'Your location' })).toBeInViewport();

  await page.mouse.move(330, 250);
  await page.mouse.down();
  await page.mouse.move(80, 250, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Search this area' }).click();

  await expect(getRow(page, exhibition.title)).toBeVisible();
});

test('asks a guest to sign in when saving from the full list', async ({
  page,
  device,
  catalog,
}) => {
  const { title } = await catalog.createExhibition();
  await device.launchApp();
  await openNearby(page);
  await page.getByRole('button', { name: 'Open full list' }).click();

  await page
    .getByRole('dialog')
    .getByRole('button', { name: `Add ${title}` })
    .click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
