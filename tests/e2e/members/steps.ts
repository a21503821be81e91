import type { Page } from '@playwright/test';

import { getButton, getField, getText } from '../fixtures';
import { signUpNewUser } from '../signUp';

export const INVITE_CODE_PATTERN = /^[A-Z2-9]{5}-[A-Z2-9]{5}$/;

/** Starts on the invite form, and returns the code that it shows. */
export async function invitePerson(page: Page, name: string, role = 'Student') {
  await page.getByRole('radio', { name: role, exact: true }).click();
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Create invite').click();
  return getText(page, INVITE_CODE_PATTERN).innerText();
}

/** Starts signed out, and ends on the form for the invite code. */
export async function openRedeemForm(page: Page) {
  await signUpNewUser(page);
  await getButton(page, /^I have an invite code/).click();
}

export async function submitInviteCode(page: Page, code: string, name: string) {
  await getField(page, 'Invite code').fill(code);
  await getField(page, 'Your name').fill(name);
  await getButton(page, 'Join program').click();
}

export async function chooseRosterFile(page: Page, name: string, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
