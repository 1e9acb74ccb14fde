import type { SavedExhibition } from '../src/api/types';
import { createDailyHours } from './support/catalog';
import { expect, test } from './support/fixtures';
import { buildRoute, createSavedExhibition } from './support/planning';

test('a walk continues after a delay, a disconnection and a restart', async ({
  page,
  device,
  catalog,
  city,
  visitor,
}) => {
  // Each leg takes 6 minutes, so the plan reaches the stops at 10:06, 10:57 and 11:48.
  await createSavedExhibition(catalog, visitor, {
    title: 'The Low Sun',
    hall: city.getCoordinates({ northMeters: 300 }),
  });
  await createSavedExhibition(catalog, visitor, {
    title: 'Tide Tables',
    hall: city.getCoordinates({ northMeters: 600 }),
  });
  await createSavedExhibition(catalog, visitor, {
    title: 'Three Doors',
    hall: {
      ...city.getCoordinates({ northMeters: 900 }),
      weeklyHours: createDailyHours('10:00', '12:45'),
    },
  });
  const markAsVisited = async (title: string, time: string) => {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await device.setTime(time);
    await page.getByRole('button', { name: 'Mark as visited' }).click();
  };
  await device.launchApp({ session: visitor.session, time: '09:55' });

  await test.step('start on time', async () => {
    await buildRoute(page);
    await page.getByRole('button', { name: 'Start walking' }).click();
    await device.setTime('10:00');
    await expect(page.getByText('On time')).toBeVisible();
  });

  await test.step('fall 40 minutes behind', async () => {
    await device.setTime('10:40');
    await expect(page.getByText('40 min behind')).toBeVisible();
    await expect(page.getByText(/“Three Doors” won’t fit. Closes at 12:45/)).toBeVisible();
  });

  await test.step('replan offline', async () => {
    await device.setState({ isConnected: false });
    await page.getByRole('button', { name: 'Replan from here' }).click();
    await expect(page.getByText('Every stop still fits.')).toBeVisible();
  });

  await test.step('continue after a restart', async () => {
    await markAsVisited('The Low Sun', '11:30');
    await expect(page.getByText('next · stop 2 of 3')).toBeVisible();
    await device.restartApp();
    await page.getByRole('button', { name: 'Continue walking' }).click();
  });

  await test.step('finish', async () => {
    await markAsVisited('Three Doors', '12:25');
    await markAsVisited('Tide Tables', '13:15');
    await expect(page.getByRole('heading', { name: 'That was your day' })).toBeVisible();
  });

  await test.step('reconnect', async () => {
    await device.setState({ isConnected: true });
    const fetchVisitedCount = async () => {
      const { items } = await visitor.api.get<{ items: SavedExhibition[] }>('/saved');
      return items.filter(({ visitedAt }) => visitedAt !== null).length;
    };
    await expect.poll(fetchVisitedCount).toBe(3);
  });
});
