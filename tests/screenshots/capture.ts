import { expect, type Page } from '@playwright/test';

import { getButton, VIEWPORTS } from '../e2e/fixtures';

const OUTPUT_DIRECTORY = 'screenshots';

const PHONE_VARIANTS = [
  { suffix: 'light', colorScheme: 'light', viewport: VIEWPORTS.phone },
  { suffix: 'dark', colorScheme: 'dark', viewport: VIEWPORTS.phone },
  { suffix: 'light-320', colorScheme: 'light', viewport: VIEWPORTS.smallPhone },
] as const;

const DESKTOP_VARIANTS = [
  { suffix: 'light-1440', colorScheme: 'light', viewport: VIEWPORTS.desktop },
  { suffix: 'dark-1440', colorScheme: 'dark', viewport: VIEWPORTS.desktop },
] as const;

/** Layout that depends on a measured size settles a few frames after a resize. */
const LAYOUT_FRAME_COUNT = 4;
/** Secondary data, such as a name or a badge, arrives without a loading indicator. */
const CONTENT_FRAME_COUNT = 15;

/** Resolves once the page's text has stayed the same for `frameCount` frames. */
function waitUntilStable(page: Page, frameCount: number) {
  return page.evaluate(async (requiredCount) => {
    let text = document.body.textContent;
    for (let stableCount = 0; stableCount < requiredCount; stableCount += 1) {
      await new Promise(requestAnimationFrame);
      if (document.body.textContent !== text) stableCount = 0;
      text = document.body.textContent;
    }
  }, frameCount);
}

/**
 * Replaces the navigation state as a reload of `path` would, without parsing the bundle again.
 * React Navigation resets to the URL when it does not recognize the history entry.
 */
export async function replacePath(page: Page, path: string) {
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/${path}`);
  await waitUntilStable(page, LAYOUT_FRAME_COUNT);
}

export async function waitUntilLoaded(page: Page) {
  const indicators = page.getByRole('progressbar', { name: 'Loading' });
  // One result can start the query for the next, so the indicator may return.
  do {
    await expect(indicators).toHaveCount(0);
    await waitUntilStable(page, CONTENT_FRAME_COUNT);
  } while ((await indicators.count()) > 0);
}

/** Saves the current state as `screenshots/<name>.<variant>.png`, in every size and theme. */
export async function captureScreen(page: Page, name: string, { isLoading = false } = {}) {
  if (!isLoading) await waitUntilLoaded(page);
  const isDesktop = page.viewportSize()?.width === VIEWPORTS.desktop.width;
  const variants = isDesktop ? DESKTOP_VARIANTS : PHONE_VARIANTS;
  // The first variant comes last, which leaves the page as it was.
  for (const { suffix, colorScheme, viewport } of [...variants].reverse()) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await waitUntilStable(page, LAYOUT_FRAME_COUNT);
    const path = `${OUTPUT_DIRECTORY}/${name}.${suffix}.png`;
    await page.screenshot({ path, animations: 'disabled' });
  }
}

/** Opens a sheet, captures it and closes it. */
export async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await getButton(page, buttonName).first().click();
  await captureScreen(page, name);
  await getButton(page, 'Close').last().click();
}
