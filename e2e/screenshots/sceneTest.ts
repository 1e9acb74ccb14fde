import type { Page } from '@playwright/test';

import { DEFAULT_DEVICE_STATE } from '../../dev/fakes/deviceState';
import { API_PATH } from '../../dev/preview/proxyPaths.mts';
import { createAccount, loadSeededAccount } from '../support/accounts';
import { expect, test as baseTest } from '../support/fixtures';
import { createTestCity } from '../support/testCity';
import type { Scene } from './scene';
import { SceneDriver } from './sceneDriver';

/** The device's time in every scene. Most demo halls are open then. */
const LOCAL_TIME = '11:20';

// Logged by third-party code, and only in a browser.
const IGNORED_WARNINGS = [/GL Driver Message|software WebGL/, /Reduced motion setting is enabled/];

async function getSession(account: Scene['account']) {
  if (account === undefined) {
    return undefined;
  }
  return (await (account === 'newVisitor' ? createAccount() : loadSeededAccount(account))).session;
}

async function interceptRequests(page: Page, { pendingPaths, failingPaths }: Scene) {
  await page.route(`**${API_PATH}/**`, async (route) => {
    const path = new URL(route.request().url()).pathname.slice(API_PATH.length);
    if (failingPaths?.test(path)) {
      await route.fulfill({ status: 500 });
    } else if (['PUT', 'DELETE'].includes(route.request().method())) {
      // Scenes share the demo accounts, so saves and read marks must not reach the server.
      await route.fulfill({ status: 204 });
    } else if (!pendingPaths?.test(path)) {
      await route.continue();
    }
  });
  // Without a timeout, a pending request stays pending for as long as the captures take.
  await page.addInitScript(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined });
  });
}

export const test = baseTest.extend<{ openScene: (scene: Scene) => Promise<void> }>({
  city: ({}, provide) =>
    provide(createTestCity(DEFAULT_DEVICE_STATE.coordinates, DEFAULT_DEVICE_STATE.timeZone)),

  openScene: async ({ page, device }, provide) => {
    const warnings: string[] = [];
    page.on('console', (message) => {
      const text = message.text();
      if (message.type() === 'warning' && !IGNORED_WARNINGS.some((pattern) => pattern.test(text))) {
        warnings.push(text);
      }
    });

    await provide(async (scene) => {
      const app = new SceneDriver(page, device);
      await interceptRequests(page, scene);
      const session = await getSession(scene.account);
      await device.launchApp({ session, time: LOCAL_TIME, state: scene.deviceState });
      await page.getByRole('tab', { name: 'Home' }).waitFor();
      await scene.open?.(app);
      if (scene.expectedText === undefined) {
        await expect(page.getByRole('progressbar').last()).toBeVisible();
      } else {
        await app.waitForText(scene.expectedText);
        await expect(page.getByRole('progressbar')).toHaveCount(0);
      }
    });
    expect(warnings, 'browser console warnings').toEqual([]);
  },
});

export { expect };
