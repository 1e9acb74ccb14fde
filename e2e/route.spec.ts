import type { Route } from '../src/api/types';
import type { Account } from './support/accounts';
import { createDailyHours } from './support/catalog';
import { expect, test } from './support/fixtures';
import { buildRoute, createSavedExhibition, reopenRoute, saveRoute } from './support/planning';

/** 570 m in a straight line is 741 m on foot. */
const TEN_MINUTE_WALK_METERS = 570;

async function waitForSavedRoute({ api }: Account): Promise<void> {
  await expect
    .poll(async () => (await api.get<{ items: Route[] }>('/routes')).items)
    .toHaveLength(1);
}

test('a stop that opens late is reached at its opening, and the total includes the wait', async ({
  page,
  device,
  catalog,
  city,
  visitor,
}) => {
  await createSavedExhibition(catalog, visitor, { title: 'The Low Sun' });
  await createSavedExhibition(catalog, visitor, {
    title: 'Tide Tables',
    hall: {
      ...city.getCoordinates({ northMeters: TEN_MINUTE_WALK_METERS }),
      weeklyHours: createDailyHours('11:00', '18:00'),
    },
  });
  await device.launchApp({ session: visitor.session });

  await buildRoute(page);

  await expect(
    page.getByRole('button', { name: /^Stop 2, 11:00 to 11:45, Tide Tables/ }),
  ).toBeVisible();
  await expect(page.getByText('Wait 5 min')).toBeVisible();
  await expect(page.getByText('1 h 45 min')).toBeVisible();
});

test('a leg that is too far opens the map app with both points', async ({
  page,
  device,
  catalog,
  city,
  visitor,
}) => {
  const near = await createSavedExhibition(catalog, visitor);
  const far = await createSavedExhibition(catalog, visitor, {
    hall: city.getCoordinates({ northMeters: 3000 }),
  });
  await device.launchApp({ session: visitor.session });
  await buildRoute(page);
  await expect(page.getByText('Too far to walk')).toBeVisible();

  await page.getByRole('button', { name: 'Open in map app' }).click();

  await expect.poll(async () => (await device.getState()).openedUrls).toHaveLength(1);
  const { searchParams } = new URL((await device.getState()).openedUrls[0]!);
  const getPoint = (name: string) => searchParams.get(name)?.split(',').map(Number);
  const matchHall = ({ hall }: typeof near) =>
    [hall.lat!, hall.lng!].map((degrees) => expect.closeTo(degrees, 4));
  expect(getPoint('origin')).toEqual(matchHall(near));
  expect(getPoint('destination')).toEqual(matchHall(far));
});

test('a saved route reopens with the same stops in the same order', async ({
  page,
  device,
  catalog,
  city,
  visitor,
}) => {
  const northMetersByTitle = { Third: 600, First: 100, Second: 300 };
  for (const [title, northMeters] of Object.entries(northMetersByTitle)) {
    const hall = city.getCoordinates({ northMeters });
    await createSavedExhibition(catalog, visitor, { title, hall });
  }
  await device.launchApp({ session: visitor.session });
  await buildRoute(page);
  const stops = page.getByRole('button', { name: /^Stop \d+, / });
  await expect(stops).toHaveText([/^First/, /^Second/, /^Third/]);

  await saveRoute(page, 'Saturday');
  await waitForSavedRoute(visitor);
  await device.restartApp();
  await reopenRoute(page, 'Saturday');

  await expect(stops).toHaveText([/^First/, /^Second/, /^Third/]);
});

test('a stop that was withdrawn is flagged when the route reopens', async ({
  page,
  device,
  catalog,
  city,
  visitor,
  editor,
}) => {
  const withdrawn = await createSavedExhibition(catalog, visitor, { title: 'The Low Sun' });
  await createSavedExhibition(catalog, visitor, {
    hall: city.getCoordinates({ northMeters: 300 }),
  });
  await device.launchApp({ session: visitor.session });
  await buildRoute(page);
  await saveRoute(page, 'Saturday');
  await waitForSavedRoute(visitor);

  await editor.api.patch(`/exhibitions/${withdrawn.id}`, { published: false });
  await page.getByRole('button', { name: 'My routes' }).click();
  await reopenRoute(page, 'Saturday');

  await expect(page.getByRole('button', { name: /^No longer listed, The Low Sun/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Re-optimize' })).toBeVisible();
});
