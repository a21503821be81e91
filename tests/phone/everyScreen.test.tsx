import { screen, waitFor } from '@testing-library/react-native';

import { STACK_ROUTES } from '@/navigation/stackRoutes';

import { createDemoProgram, type TestDemoProgram } from '../support/demoProgram';
import { InMemoryDatabase } from '../support/InMemoryDatabase';
import { listScreenPaths, ROLES } from '../support/screenPaths';
import { listNativeTreeProblems } from './nativeTreeProblems';
import { renderApp } from './renderApp';

const TIMEOUT_MS = 400_000;
const FAILURE_TEXT = /^(Something went wrong|This didn’t load|This .* isn’t here)$/;

const database = new InMemoryDatabase();
let demo: TestDemoProgram;
let screenPaths: Awaited<ReturnType<typeof listScreenPaths>>;

beforeAll(async () => {
  demo = await createDemoProgram(database);
  screenPaths = await listScreenPaths(database, demo);
});

test('the screen list has a URL for every route', () => {
  const paths = ROLES.flatMap((role) => Object.values(screenPaths[role])).map(
    (path) => path.split('?')[0],
  );
  const unlistedRoutes = Object.values(STACK_ROUTES).filter((route) => {
    const pattern = new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`);
    return !paths.some((path) => pattern.test(path));
  });
  expect(unlistedRoutes.map(({ path }) => path)).toEqual([]);
});

test.each(ROLES)(
  'every screen loads for the %s',
  async (role) => {
    const failedScreens = [];
    for (const [name, path] of Object.entries(screenPaths[role])) {
      const { unmount } = await renderApp({ database, user: demo[role], path });
      // A failed matcher prints its value on every poll, which is slow for elements.
      await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
      if (screen.queryAllByText(FAILURE_TEXT).length > 0) failedScreens.push(name);
      failedScreens.push(...listNativeTreeProblems().map((problem) => `${name}: ${problem}`));
      unmount();
    }
    expect(failedScreens).toEqual([]);
  },
  TIMEOUT_MS,
);
