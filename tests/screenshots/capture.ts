import { expect, type Page } from '@playwright/test';

import { VIEWPORTS } from '../e2e/fixtures';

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
function waitForLayout(page: Page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 6; frame += 1) await new Promise(requestAnimationFrame);
  });
}

export async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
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
    await waitForLayout(page);
    const path = `${OUTPUT_DIRECTORY}/${name}.${suffix}.png`;
    await page.screenshot({ path, animations: 'disabled' });
  }
}
