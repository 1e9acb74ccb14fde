import type { Page } from '@playwright/test';

import { createUniqueEmail } from './support/accounts';
import { expect, test } from './support/fixtures';
import { waitForSignInCode } from './support/inbox';

const CODE_RESEND_TIMEOUT_MS = 45_000;

async function signIn(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  // The server refuses a second code for the same address within 30 s.
  await expect(async () => {
    await page.getByRole('button', { name: 'Send code' }).click();
    await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  }).toPass({ timeout: CODE_RESEND_TIMEOUT_MS });
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await waitForSignInCode(email));
}

test("saves a guest's exhibition after sign-in", async ({ page, device, catalog }) => {
  const exhibition = await catalog.createExhibition();
  await device.launchApp({ link: `hallway://exhibition/${exhibition.id}` });

  await page.getByRole('button', { name: 'Add exhibition' }).click();
  await signIn(page, createUniqueEmail());

  await expect(page.getByRole('button', { name: 'Remove' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(
    page.getByRole('button', { name: new RegExp(`^${exhibition.title}`) }),
  ).toBeVisible();
});

test('shows empty lists after deleting the data and signing in again', async ({
  page,
  device,
  catalog,
  city,
  visitor,
}) => {
  const exhibition = await catalog.createExhibition();
  await visitor.api.put(`/saved/${exhibition.id}`);
  await visitor.api.put('/follows', { targetType: 'hall', targetId: exhibition.hallId });
  await visitor.api.post('/routes', {
    id: crypto.randomUUID(),
    name: 'Saturday',
    date: city.getNextDate(6),
    startTime: '10:00',
    startPoint: { ...city.center, label: 'Hotel' },
    visitMinutes: 45,
    exhibitionIds: [exhibition.id],
  });
  await device.launchApp({ session: visitor.session });
  await page.getByRole('tab', { name: 'Collection' }).click();
  await expect(page.getByText('1 route · 0 artists · 1 hall')).toBeVisible();

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await signIn(page, visitor.session.user.email);

  await page.getByRole('tab', { name: 'Collection' }).click();
  await expect(page.getByRole('heading', { name: 'No routes yet' })).toBeVisible();
  await expect(page.getByText('0 routes · 0 artists · 0 halls')).toBeVisible();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(page.getByText(exhibition.title)).toHaveCount(0);
});
