import { expect, test } from './support/fixtures';

test('opens a linked exhibition from the server', async ({ page, device, catalog, visitor }) => {
  const exhibition = await catalog.createExhibition();

  await device.launchApp({
    session: visitor.session,
    link: `hallway://exhibition/${exhibition.id}`,
  });

  await expect(page.getByRole('heading', { name: exhibition.title })).toBeVisible();
});
