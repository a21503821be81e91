import type { Page } from '@playwright/test';

import { database, openPath, test } from '../e2e/fixtures';
import { createDemoProgram } from '../support/demoProgram';
import { listScreenPaths, ROLES } from '../support/screenPaths';
import { waitUntilLoaded } from './capture';
import { emulateFontScale } from './textScale';

const FONT_SCALE = 2;
/** As wide as an iPhone SE, and tall enough to show most screens without scrolling. */
const VIEWPORT = { width: 375, height: 1500 };

async function captureLargeText(page: Page, name: string) {
  await waitUntilLoaded(page);
  await page.getByText('Not loaded yet').first().waitFor({ state: 'detached' });
  await page.screenshot({ path: `screenshots/large-text/${name}.png`, animations: 'disabled' });
}

test('every screen at 200% text size', async ({ openApp }) => {
  const demo = await createDemoProgram(database);
  const paths = await listScreenPaths(database, demo);
  await Promise.all(
    ROLES.map(async (role) => {
      const page = await openApp({
        user: demo[role],
        preparePage: (newPage) => emulateFontScale(newPage, FONT_SCALE),
      });
      await page.setViewportSize(VIEWPORT);
      for (const [name, path] of Object.entries(paths[role])) {
        const isCapturedForEvaluator =
          role === 'coordinator' && name !== 'home' && name in paths.evaluator;
        if (isCapturedForEvaluator) continue;
        await openPath(page, path);
        await captureLargeText(page, `${role}-${name}`);
      }
    }),
  );
});
