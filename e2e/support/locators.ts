import type { Locator, Page } from '@playwright/test';

export function getRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}
