import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { waitUntilLoaded } from '../../screenshots/capture';
import { createDemoProgram } from '../../support/demoProgram';
import { listScreenPaths } from '../../support/screenPaths';
import { database, expect, getButton, openPath, test } from '../fixtures';

async function listViolations(page: Page, pageName: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${pageName}: ${id} at ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`,
    );
}

for (const role of ['evaluator', 'coordinator'] as const) {
  test(`axe finds no serious violation on any page of the ${role}`, async ({ openApp }) => {
    test.setTimeout(480_000);
    const demo = await createDemoProgram(database);
    const page = await openApp({ user: demo[role], surface: 'website' });
    const violations = [];
    for (const [name, path] of Object.entries((await listScreenPaths(database, demo))[role])) {
      await openPath(page, path);
      await waitUntilLoaded(page);
      violations.push(...(await listViolations(page, name)));
    }
    expect(violations).toEqual([]);
  });
}

test('axe finds no serious violation on the sign-in pages', async ({ openApp }) => {
  const page = await openApp({ surface: 'website' });
  const violations = await listViolations(page, 'sign-in');
  await getButton(page, 'Create an account').click();
  violations.push(...(await listViolations(page, 'sign-up')));
  expect(violations).toEqual([]);
});
