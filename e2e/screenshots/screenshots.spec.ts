import path from 'node:path';

import type { Page } from '@playwright/test';

import type { ColorScheme } from '../../src/theme/colors';
import { ALL_SCENES } from './allScenes';
import { expect, test } from './sceneTest';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Lets layout and the longest transition finish. */
const RENDER_DELAY_MS = 300;
const BUSY_MAP_SELECTOR = '[data-testid=map]:visible:not([data-idle])';

interface Variant {
  name: string;
  width: number;
  height: number;
  colorScheme: ColorScheme;
  fontScale: number;
}

const VARIANTS: Variant[] = [
  { name: '390-light', width: 390, height: 844, colorScheme: 'light', fontScale: 1 },
  { name: '390-dark', width: 390, height: 844, colorScheme: 'dark', fontScale: 1 },
  { name: '320-dark', width: 320, height: 640, colorScheme: 'dark', fontScale: 1 },
  { name: '320-light', width: 320, height: 640, colorScheme: 'light', fontScale: 1 },
  { name: '320-large-text', width: 320, height: 640, colorScheme: 'light', fontScale: 2 },
];

const TALL_VARIANTS: Variant[] = [
  { name: 'tall-large-text', width: 320, height: 2560, colorScheme: 'dark', fontScale: 2 },
  { name: 'tall', width: 390, height: 1688, colorScheme: 'light', fontScale: 1 },
];

/** Chromium drops the change event if a render reads the media query first, hence the retry. */
async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await expect(async () => {
    await page.emulateMedia({ colorScheme });
    try {
      await page.locator(`[data-color-scheme=${colorScheme}]`).waitFor({ timeout: 2000 });
    } catch (error) {
      await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
      throw error;
    }
  }).toPass();
}

for (const scene of ALL_SCENES) {
  test(scene.name, async ({ page, device, openScene }) => {
    await openScene(scene);

    const variants = scene.isLong ? [...VARIANTS, ...TALL_VARIANTS] : VARIANTS;
    for (const { name, width, height, colorScheme, fontScale } of variants) {
      await setColorScheme(page, colorScheme);
      await page.setViewportSize({ width, height });
      await device.setState({ fontScale });
      await page.waitForTimeout(RENDER_DELAY_MS);
      await expect(page.locator(BUSY_MAP_SELECTOR)).toHaveCount(0);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${scene.name}.${name}.png`) });
    }
  });
}
