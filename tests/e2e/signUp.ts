import type { Page } from '@playwright/test';

import { DEMO_PASSWORD } from '@dev/logins';
import { createRandomId } from '@dev/seed/factories';

import { getButton, getField } from './fixtures';

/** Creates an account through the screens, and stops at the Welcome screen. Returns its email. */
export async function signUpNewUser(page: Page) {
  const email = `${createRandomId()}@lakeview.example`;
  await getButton(page, 'Create an account').click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(DEMO_PASSWORD);
  await getButton(page, 'Create account').click();
  await getButton(page, /^Create a program/).waitFor();
  return email;
}
