import { createCurrentProgram, getButton, test } from '../e2e/fixtures';
import { captureScreen, captureSheet } from './capture';

const SHEET_BUTTONS = {
  name: 'Change name',
  password: 'Change password',
  privacy: 'What’s stored, and who sees it',
  delete: 'Delete account',
};

test('You screen and its sheets', async ({ openApp }) => {
  const { student } = await createCurrentProgram();
  const page = await openApp({ user: student, path: 'you', settings: { notifications: 'denied' } });
  await getButton(page, 'Sign out').waitFor();
  await captureScreen(page, 'you/you');
  for (const [name, label] of Object.entries(SHEET_BUTTONS)) {
    await captureSheet(page, label, `you/${name}`);
  }
});
