import { Dimensions } from 'react-native';

import { watchDeviceState } from '../../fakes/deviceState';
import type { FakeDevice } from '../../fakes/fakeDevice';

// react-native-web has no system text size: it reports a fontScale of 1 and drops
// maxFontSizeMultiplier. This module and the `[data-scalable]` rule in app.css supply both.

const UNMARKED_TEXT_SELECTOR = ':is([dir=auto], input, textarea):not([data-scalable])';
const SCALING_PROP_NAMES = ['allowFontScaling', 'maxFontSizeMultiplier'];

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** The props of the Text or TextInput that rendered `element`, if it sets a scaling prop. */
function getScalingProps(element: Element): Fiber['memoizedProps'] {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  let fiber = (hostFiber as Fiber | undefined)?.return;
  // A string type is the parent DOM element, where this element's components end.
  while (fiber && typeof fiber.type !== 'string') {
    const props = fiber.memoizedProps;
    if (props && SCALING_PROP_NAMES.some((name) => name in props)) {
      return props;
    }
    fiber = fiber.return;
  }
  return null;
}

function markScalableText(): void {
  const elements = [...document.querySelectorAll<HTMLElement>(UNMARKED_TEXT_SELECTOR)];
  // All reads precede all writes, so that styles are computed once.
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = getScalingProps(element) ?? {};
    element.dataset.scalable = String(allowFontScaling);
    element.style.setProperty('--font-size', fontSize);
    element.style.setProperty('--line-height', lineHeight);
    element.style.setProperty('--max-font-scale', String(maxFontSizeMultiplier ?? 'infinity'));
  }
}

/** Applies the device's `fontScale` to text and to `useWindowDimensions`, as a phone does. */
export function startFontScaling(device: FakeDevice): void {
  const observer = new MutationObserver(markScalableText);
  // Registered before any component's listener, which then receives the same object.
  Dimensions.addEventListener('change', ({ window: size }) => {
    size.fontScale = device.getState().fontScale;
  });
  watchDeviceState(
    device,
    ({ fontScale }) => fontScale,
    (fontScale) => {
      if (fontScale !== 1) {
        markScalableText();
        observer.observe(document.body, { childList: true, subtree: true });
      }
      document.documentElement.style.setProperty('--font-scale', String(fontScale));
      window.visualViewport?.dispatchEvent(new Event('resize'));
    },
  );
}
