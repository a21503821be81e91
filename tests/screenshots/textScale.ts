import type { Page } from '@playwright/test';

interface TextProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps;
}

/** Runs in the page. Scales each text and input as it mounts. */
function observeText(fontScale: number) {
  const scaledElements = new WeakSet<Element>();

  /** These props reach no DOM attribute, so they are read from the React components. */
  function readTextProps(element: Element): TextProps {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let fiber: Fiber | null = entry?.[1].return;
    while (fiber && typeof fiber.type !== 'string') {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) return fiber.memoizedProps;
      fiber = fiber.return;
    }
    return {};
  }

  function scaleElement(element: HTMLElement) {
    if (scaledElements.has(element)) return;
    scaledElements.add(element);
    const { allowFontScaling, maxFontSizeMultiplier = fontScale } = readTextProps(element);
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (allowFontScaling === false || /ionicons/i.test(fontFamily)) return;
    const multiplier = Math.min(fontScale, maxFontSizeMultiplier);
    Object.assign(element.style, {
      fontSize: `${parseFloat(fontSize) * multiplier}px`,
      lineHeight: lineHeight === 'normal' ? '' : `${parseFloat(lineHeight) * multiplier}px`,
      // A phone breaks a word that is wider than its box, where CSS would widen the box.
      overflowWrap: 'anywhere',
    });
  }

  new MutationObserver(() => {
    document.querySelectorAll<HTMLElement>('[dir=auto], span, input').forEach(scaleElement);
  }).observe(document, { childList: true, subtree: true });
}

/**
 * Emulates a phone's text size setting, which Chromium lacks: text scales up to its
 * `maxFontSizeMultiplier`, icons do not, and `useWindowDimensions` reports `fontScale`.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(observeText, fontScale);
  // react-native-web has a constant `fontScale` of 1.
  await page.route(/\.(js|bundle)(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/fontScale: ?1\b/g, `fontScale:${fontScale}`);
    await route.fulfill({ response, body });
  });
}
