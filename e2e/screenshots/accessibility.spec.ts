import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '../../src/theme/metrics';
import { ALL_SCENES } from './allScenes';
import { expect, test } from './sceneTest';

const FAILING_IMPACTS = ['serious', 'critical'];
const TARGET_SELECTOR =
  'button, a, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(String(impact)))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter((element) => element.checkVisibility())
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `${ariaLabel ?? textContent}: ${offsetWidth}x${offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}

// Content overflows and targets shrink on the smallest phone first.
test.use({ viewport: { width: 320, height: 640 } });

for (const scene of ALL_SCENES.filter(({ isAudited }) => isAudited)) {
  test(`${scene.name} is accessible`, async ({ page, openScene }) => {
    await openScene(scene);

    expect.soft(await findViolations(page), 'axe violations').toEqual([]);
    expect.soft(await findSmallTargets(page), `targets under ${MIN_TARGET_SIZE}`).toEqual([]);
  });
}
