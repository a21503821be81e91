import { type BrowserContext, expect, type Page, test as base } from '@playwright/test';

import { clearEmulatorDatabase, createLogin, getEmulatorDatabase } from '@dev/adminClient';
import '@dev/controls';
import { EMULATOR_PROJECT_ID } from '@dev/emulators';
import { type Settings, SETTINGS_STORAGE_KEY } from '@dev/settings';
import type { QuerySpec } from '@domain/data/query';

import { requireIndex } from '../support/indexes';
import { createTestProgram, getDateFromToday, TEST_TIME_ZONE } from '../support/testProgram';
import { listRequestedQueries } from './firestoreRequests';

export { expect };

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 640 },
  desktop: { width: 1440, height: 900 },
};

/** The database that the app in the browser uses. */
export const database = getEmulatorDatabase();

/** A test program whose term runs from 30 days ago to 60 days from now. */
export function createCurrentProgram(options: Parameters<typeof createTestProgram>[1] = {}) {
  const term = { startDate: getDateFromToday(-30), endDate: getDateFromToday(60) };
  return createTestProgram(database, { term, ...options });
}

export interface OpenOptions {
  /** Omit to start signed out. A login is created if the user has none. */
  user?: { id: string; email: string };
  path?: string;
  /** `website` opens at desktop size with the real device services. */
  surface?: Settings['surface'];
  /** Starts the phone app's clock at this instant. */
  now?: number;
  settings?: Partial<Settings>;
  /** Runs before the app loads. */
  preparePage?: (page: Page) => Promise<unknown>;
}

export async function updateSettings(page: Page, changes: Partial<Settings>) {
  await page.evaluate((value) => globalThis.wardmarkControls?.updateSettings(value), changes);
}

/** Loads a URL in a page that is signed in, and waits for the screen's frame. */
export async function openPath(page: Page, path: string) {
  await page.goto(`/${path}`);
  await page.getByRole('main').filter({ hasNotText: 'Opening your program' }).waitFor();
}

export function setClock(page: Page, instant: number) {
  return updateSettings(page, { clockOffsetMs: instant - Date.now() });
}

/* Screens under the current one stay in the DOM, so these match only visible elements. */

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** A string matches the whole label. A row's label is "title, subtitle, badge". */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Ends closed pages' listeners, which would otherwise run again while the rest is deleted. */
async function deleteUsers() {
  const users = await database.list({ collection: 'users', where: [] });
  await database.runBatch((writer) => users.forEach(({ id }) => writer.delete('users', id)));
}

interface Fixtures {
  emptyDatabase: void;
  openApp: (options?: OpenOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // The emulator keeps a closed page's listeners, and runs them all on every write, until they
  // lose access. So tests run one at a time, each in an empty database.
  emptyDatabase: [
    async ({ browserName: _browserName }, provide) => {
      await deleteUsers();
      await clearEmulatorDatabase(EMULATOR_PROJECT_ID);
      await provide();
    },
    { auto: true },
  ],
  /** Each call opens the dev entry in a new browser context, as on a separate device. */
  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    const queries: QuerySpec[] = [];
    await provide(
      async ({ user, path = '', surface = 'phone', now, settings, preparePage } = {}) => {
        const viewport = surface === 'phone' ? VIEWPORTS.phone : VIEWPORTS.desktop;
        const context = await browser.newContext({ viewport, timezoneId: TEST_TIME_ZONE });
        contexts.push(context);
        const clockOffsetMs = now === undefined ? 0 : now - Date.now();
        await context.addInitScript(
          ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
          [
            SETTINGS_STORAGE_KEY,
            JSON.stringify({ surface, clockOffsetMs, showsHandle: false, ...settings }),
          ],
        );
        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error));
        page.on('request', (request) => queries.push(...listRequestedQueries(request)));
        await preparePage?.(page);
        await page.goto(`/${path}`);
        await getButton(page, 'Sign in').waitFor();
        if (user) {
          await createLogin(user);
          await page.evaluate((email) => globalThis.wardmarkControls?.signIn(email), user.email);
          await getButton(page, 'Sign in').waitFor({ state: 'detached' });
        }
        return page;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
    queries.forEach(requireIndex);
  },
});
