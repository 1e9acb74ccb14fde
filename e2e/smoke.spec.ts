import { expect, test } from './support/fixtures';

test('Home lists an exhibition saved on the server', async ({ page, device, catalog, visitor }) => {
  const exhibition = await catalog.createExhibition();
  await visitor.api.put(`/saved/${exhibition.id}`);

  await device.launchApp({ session: visitor.session });

  await expect(page.getByText(exhibition.title).first()).toBeVisible();
});
