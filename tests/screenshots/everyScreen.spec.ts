import type { Page } from '@playwright/test';

import { buildProgram, buildUser } from '@dev/seed/factories';

import {
  createCurrentProgram,
  database,
  expect,
  type OpenOptions,
  test,
  updateSettings,
} from '../e2e/fixtures';
import { createDemoProgram } from '../support/demoProgram';
import { InMemoryDatabase } from '../support/InMemoryDatabase';
import { listScreenPaths, ROLES } from '../support/screenPaths';
import { saveDocuments } from '../support/testProgram';
import { captureScreen, replacePath, waitUntilLoaded } from './capture';

/* Every route in its generic states. The other files capture the states that need interaction. */

const CONCURRENT_PAGE_COUNT = 3;
const CALLABLE_URLS = '**/us-central1/*';

interface State {
  options?: OpenOptions;
  /** Runs once the user is signed in. */
  afterOpen?: (page: Page) => Promise<void>;
  isLoading?: boolean;
}

/** Rewrites the app's Firestore listeners, except those for the profile and the program. */
function rewriteListeners(page: Page, rewrite: (message: string) => string) {
  return page.route('**/Listen/channel*', (route) => {
    const fields = new URLSearchParams(route.request().postData() ?? '');
    for (const [name, value] of [...fields]) {
      const isProfile = /documents\/(users|programs)\//.test(value);
      if (value.includes('addTarget') && !isProfile) fields.set(name, rewrite(value));
    }
    return route.continue(fields.size > 0 ? { postData: fields.toString() } : {});
  });
}

async function withholdResponses(page: Page) {
  await rewriteListeners(page, (message) =>
    JSON.stringify({ database: JSON.parse(message).database, removeTarget: 9999 }),
  );
  await page.route(CALLABLE_URLS, () => undefined);
}

/** The rules deny every listener that points at `media`. */
async function failRequests(page: Page) {
  await rewriteListeners(page, (message) =>
    message
      .replace(/"collectionId":"\w+"/, '"collectionId":"media"')
      .replace(/documents\/(?!threads)\w+\//, 'documents/media/'),
  );
  await page.route(CALLABLE_URLS, (route) => route.abort());
}

async function disconnectAfterHome(page: Page) {
  await waitUntilLoaded(page);
  await expect(page.getByText('Not loaded yet')).toHaveCount(0);
  await updateSettings(page, { isOffline: true });
}

const STATES: Record<string, State> = {
  loaded: {},
  loading: { options: { preparePage: withholdResponses }, isLoading: true },
  error: { options: { preparePage: failRequests } },
  offline: { afterOpen: disconnectAfterHome },
  website: { options: { surface: 'website' } },
};

async function captureAll(
  openPage: () => Promise<Page>,
  directory: string,
  paths: [string, string][],
  { afterOpen, isLoading }: State = {},
) {
  async function captureRemaining() {
    const page = await openPage();
    await page.getByRole('main').filter({ hasNotText: 'Opening your program' }).waitFor();
    await afterOpen?.(page);
    for (let entry = paths.shift(); entry; entry = paths.shift()) {
      await replacePath(page, entry[1]);
      await captureScreen(page, `all/${directory}/${entry[0]}`, { isLoading });
    }
    await page.close();
  }
  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, captureRemaining));
}

for (const [stateName, state] of Object.entries(STATES)) {
  test(`every screen: ${stateName}`, async ({ openApp }) => {
    const demo = await createDemoProgram(database);
    const paths = await listScreenPaths(database, demo);
    for (const role of ROLES.filter((name) => name !== 'student' || stateName !== 'website')) {
      const openPage = () => openApp({ ...state.options, user: demo[role] });
      await captureAll(openPage, `${role}/${stateName}`, Object.entries(paths[role]), state);
    }
  });
}

test('every screen: empty', async ({ openApp }) => {
  const pathSource = new InMemoryDatabase();
  const paths = await listScreenPaths(pathSource, await createDemoProgram(pathSource));
  const { otherStudent, unassignedEvaluator } = await createCurrentProgram();
  const emptyProgram = buildProgram();
  const coordinator = buildUser({
    programId: emptyProgram.id,
    role: 'coordinator',
    name: 'Rosa Lind',
  });
  await saveDocuments(database, 'programs', emptyProgram);
  await saveDocuments(database, 'users', coordinator);
  const users = { student: otherStudent, evaluator: unassignedEvaluator, coordinator };
  for (const role of ROLES) {
    const pathsWithoutIds = Object.entries(paths[role]).filter(([, path]) => !/[/]|Id=/.test(path));
    await captureAll(() => openApp({ user: users[role] }), `${role}/empty`, pathsWithoutIds);
  }
});
