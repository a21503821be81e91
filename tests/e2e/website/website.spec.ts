import type { Page } from '@playwright/test';

import { createCurrentProgram, expect, getButton, getText, test } from '../fixtures';

const getLink = (page: Page, name: string) => page.getByRole('link', { name, exact: true });
const getTitle = (page: Page, name: string) =>
  page.getByRole('heading', { name, level: 1, exact: true });

test('a page survives a reload', async ({ openApp }) => {
  const { coordinator } = await createCurrentProgram();
  const page = await openApp({ user: coordinator, surface: 'website' });
  await getLink(page, 'Sites').click();
  await expect(page).toHaveURL(/\/sites$/);

  await page.reload();

  await expect(getTitle(page, 'Sites')).toBeVisible();
});

test('Back retraces the pages that the sidebar opened', async ({ openApp }) => {
  const { coordinator } = await createCurrentProgram();
  const page = await openApp({ user: coordinator, surface: 'website' });
  const names = ['People', 'Reports', 'Sites', 'Lectures', 'Setup', 'Today'];
  for (const name of names) {
    await getLink(page, name).click();
    await expect(page).toHaveURL(new RegExp(`/${name.toLowerCase()}`));
  }

  for (const name of names.reverse().slice(1)) {
    await page.goBack();
    await expect(getTitle(page, name)).toBeVisible();
  }
});

test('Back works after a reload', async ({ openApp }) => {
  const { coordinator } = await createCurrentProgram();
  const page = await openApp({ user: coordinator, surface: 'website', path: 'sites' });
  await getLink(page, 'Lectures').click();
  await expect(page).toHaveURL(/\/lectures$/);
  await page.reload();
  await getTitle(page, 'Lectures').waitFor();

  await page.goBack();

  await expect(getTitle(page, 'Sites')).toBeVisible();
});

test('the keyboard opens a sidebar page', async ({ openApp }) => {
  const { coordinator } = await createCurrentProgram();
  const page = await openApp({ user: coordinator, surface: 'website' });
  await getLink(page, 'Home').focus();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(/\/review/);
});

test('a control that the keyboard focuses has an outline', async ({ openApp }) => {
  const { coordinator } = await createCurrentProgram();
  const page = await openApp({ user: coordinator, surface: 'website' });
  await getLink(page, 'Home').focus();

  await page.keyboard.press('Tab');

  await expect(page.locator(':focus')).not.toHaveCSS('outline-style', 'none');
});

test('a student is directed to the phone app', async ({ openApp }) => {
  const { student } = await createCurrentProgram();
  const page = await openApp({ user: student, surface: 'website' });
  await expect(getText(page, 'Use Wardmark on your phone')).toBeVisible();
});

test('signing out leaves nothing of the program in the browser', async ({ openApp }) => {
  const { coordinator, student, program } = await createCurrentProgram();
  const page = await openApp({
    user: coordinator,
    surface: 'website',
    path: `students/${student.id}`,
  });
  await getText(page, student.name).waitFor();
  await getButton(page, /^Rosa Lind/).click();
  await getButton(page, 'Sign out').click();
  await getText(page, 'Welcome back').waitFor();

  const storage = JSON.stringify([
    await page.context().storageState({ indexedDB: true }),
    await page.evaluate(async () => [{ ...sessionStorage }, await caches.keys(), location.href]),
  ]);

  expect(storage).not.toMatch(
    new RegExp([student.name, student.id, program.id, coordinator.id].join('|')),
  );
});
