import { createUniqueEmail } from './support/accounts';
import { expect, test } from './support/fixtures';
import { waitForSignInCode } from './support/inbox';

test('saves an exhibition from the search results', async ({ page, device, catalog, visitor }) => {
  const { id, title } = await catalog.createExhibition();
  await device.launchApp({ session: visitor.session });
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill(title.toUpperCase());

  await page.getByRole('button', { name: `Add ${title}` }).click();

  await expect
    .poll(() => visitor.api.get('/saved'))
    .toMatchObject({ items: [{ exhibitionId: id }] });
});

test('follows a hall once the guest has signed in', async ({ page, device, catalog }) => {
  const hall = await catalog.createHall();
  const email = createUniqueEmail();
  await device.launchApp({ link: `hallway://hall/${hall.id}` });

  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const storedFollow = page.waitForResponse(
    (response) => response.url().endsWith('/follows') && response.request().method() === 'PUT',
  );
  await page.getByLabel('Sign-in code').fill(await waitForSignInCode(email));

  await expect(page.getByRole('button', { name: 'Following' })).toBeVisible();
  expect((await storedFollow).status()).toBe(204);
});

test('falls back to the platform’s map when Naver Map is not installed', async ({
  page,
  device,
  catalog,
}) => {
  const hall = await catalog.createHall({ lat: 37.5796, lng: 126.981 });
  const { id } = await catalog.createExhibition({ hallId: hall.id });
  await device.launchApp({
    link: `hallway://exhibition/${id}`,
    state: { unsupportedUrlSchemes: ['nmap'] },
  });

  await page.getByRole('button', { name: 'Open in map app' }).click();
  await page.getByRole('button', { name: 'Naver Map' }).click();

  await expect(page.getByRole('alert')).toContainText('Naver Map could not be opened.');
  await expect
    .poll(async () => (await device.getState()).openedUrls)
    .toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=37.5796,126.981&travelmode=walking',
    ]);
});
