import type { Page } from '@playwright/test';

import type { Role } from '@domain/schemas/members';

import { createCurrentProgram, database, openPath, test, updateSettings } from '../e2e/fixtures';
import { createDemoProgram } from '../support/demoProgram';
import { listScreenPaths, ROLES } from '../support/screenPaths';
import { captureScreen } from './capture';

/* Every route in its generic states. The other files capture the states that need interaction. */

async function captureAll(page: Page, directory: string, paths: Record<string, string>) {
  for (const [name, path] of Object.entries(paths)) {
    await openPath(page, path);
    await captureScreen(page, `${directory}/${name}`);
  }
}

async function createDemo(role: Role) {
  const demo = await createDemoProgram(database);
  return { user: demo[role], paths: (await listScreenPaths(database, demo))[role] };
}

/** Rewrites the app's Firestore requests, except those for the profile and the program. */
function rewriteListeners(page: Page, rewrite: (message: { addTarget: object }) => object) {
  return page.route('**/Listen/channel*', (route) => {
    const fields = new URLSearchParams(route.request().postData() ?? '');
    for (const [name, value] of [...fields]) {
      const isProfile = /documents\/(users|programs)\//.test(value);
      if (value.includes('addTarget') && !isProfile)
        fields.set(name, JSON.stringify(rewrite(JSON.parse(value))));
    }
    return route.continue(fields.size > 0 ? { postData: fields.toString() } : {});
  });
}

const CALLABLE_URLS = '**/us-central1/*';

for (const role of ROLES) {
  test(`loaded screens of the ${role}`, async ({ openApp }) => {
    const { user, paths } = await createDemo(role);
    await captureAll(await openApp({ user }), `all/${role}/loaded`, paths);
  });

  test(`empty screens of the ${role}`, async ({ openApp }) => {
    const { paths } = await createDemo(role);
    const { otherStudent, unassignedEvaluator, coordinator } = await createCurrentProgram();
    const user = { student: otherStudent, evaluator: unassignedEvaluator, coordinator }[role];
    const pathsWithoutIds = Object.entries(paths).filter(([, path]) => !/[/]|Id=/.test(path));
    await captureAll(
      await openApp({ user }),
      `all/${role}/empty`,
      Object.fromEntries(pathsWithoutIds),
    );
  });

  test(`loading screens of the ${role}`, async ({ openApp }) => {
    const { user, paths } = await createDemo(role);
    const preparePage = async (page: Page) => {
      await rewriteListeners(page, ({ addTarget: _addTarget, ...message }) => ({
        ...message,
        removeTarget: 9999,
      }));
      await page.route(CALLABLE_URLS, () => undefined);
    };
    const page = await openApp({ user, preparePage });
    for (const [name, path] of Object.entries(paths)) {
      await openPath(page, path);
      await captureScreen(page, `all/${role}/loading/${name}`, { isLoading: true });
    }
  });

  test(`error screens of the ${role}`, async ({ openApp }) => {
    const { user, paths } = await createDemo(role);
    // The rules deny every listener that points at `media`.
    const pointAtDeniedPath = (message: object) =>
      JSON.parse(
        JSON.stringify(message)
          .replace(/"collectionId":"\w+"/, '"collectionId":"media"')
          .replace(/documents\/(?!threads)\w+\//, 'documents/media/'),
      );
    const preparePage = async (page: Page) => {
      await rewriteListeners(page, pointAtDeniedPath);
      await page.route(CALLABLE_URLS, (route) => route.abort());
    };
    await captureAll(await openApp({ user, preparePage }), `all/${role}/error`, paths);
  });

  test(`offline screens of the ${role}`, async ({ openApp }) => {
    const { user, paths } = await createDemo(role);
    const page = await openApp({ user });
    await captureAll(page, `all/${role}/loaded`, { home: '' });
    await updateSettings(page, { isOffline: true });
    await captureAll(page, `all/${role}/offline`, paths);
  });
}

for (const role of ['evaluator', 'coordinator'] as const) {
  test(`website pages of the ${role}`, async ({ openApp }) => {
    const { user, paths } = await createDemo(role);
    await captureAll(await openApp({ user, surface: 'website' }), `all/${role}/website`, paths);
  });
}
