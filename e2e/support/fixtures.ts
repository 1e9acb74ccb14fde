import { expect, test as baseTest } from '@playwright/test';

import { type Account, createAccount, loadSeededAccount } from './accounts';
import { Catalog } from './catalog';
import { Device } from './device';
import { createTestCity, type TestCity } from './testCity';

// Chromium logs every failed request, including the refusals and outages that tests provoke.
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

interface Fixtures {
  city: TestCity;
  device: Device;
  catalog: Catalog;
  /** A new account with no data. */
  visitor: Account;
  /** Shared by all tests: do not sign it out, delete it or assert on its own lists. */
  editor: Account;
}

export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith(FAILED_REQUEST_PREFIX)) {
        errors.push(message.text());
      }
    });
    await provide(page);
    expect(errors, 'browser console errors').toEqual([]);
  },
  city: ({}, provide) => provide(createTestCity()),
  device: ({ page, city }, provide) => provide(new Device(page, city)),
  catalog: ({ editor, city }, provide) => provide(new Catalog(editor.api, city)),
  visitor: async ({}, provide) => provide(await createAccount()),
  editor: async ({}, provide) => provide(await loadSeededAccount('editor')),
});

export { expect };
