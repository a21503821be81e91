import {
  createCurrentProgram,
  database,
  expect,
  getButton,
  getField,
  getText,
  test,
  updateSettings,
} from '../fixtures';
import { saveThread, sendChatMessage } from './steps';

test('opening a thread clears its unread count', async ({ openApp }) => {
  const testProgram = await createCurrentProgram();
  await saveThread(database, testProgram, 3);
  const page = await openApp({ user: testProgram.evaluator });
  await page.getByRole('tab', { name: 'Chat, 3 unread' }).click();
  await getButton(page, /^Maya Reyes, Message 3, .+, 3 unread$/).click();
  await getText(page, 'Message 1').waitFor();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test('older messages load by page', async ({ openApp }) => {
  const testProgram = await createCurrentProgram();
  await saveThread(database, testProgram, 35);
  const page = await openApp({
    user: testProgram.evaluator,
    path: `threads/${testProgram.student.id}`,
  });
  await getText(page, 'Message 35').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getText(page, /^Message 1$/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a message sent while the reader is offline appears once on reconnect', async ({
  openApp,
}) => {
  const { student, evaluator } = await createCurrentProgram();
  const studentPage = await openApp({ user: student, path: `threads/${evaluator.id}` });
  const evaluatorPage = await openApp({
    user: evaluator,
    surface: 'website',
    path: `chat?userId=${student.id}`,
  });
  await getText(studentPage, 'No messages yet').waitFor();
  await updateSettings(studentPage, { isOffline: true });
  await sendChatMessage(evaluatorPage, 'Meet on 4 West');
  await expect(getText(evaluatorPage, 'Sending…')).toBeHidden();

  await updateSettings(studentPage, { isOffline: false });

  await expect(studentPage.getByText('Meet on 4 West').filter({ visible: true })).toHaveCount(1);
});

test('the composer is disabled offline and keeps its text', async ({ openApp }) => {
  const { student, evaluator } = await createCurrentProgram();
  const page = await openApp({ user: student, path: `threads/${evaluator.id}` });
  await getField(page, 'Message').fill('Running late');

  await updateSettings(page, { isOffline: true });

  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(getField(page, 'Message')).toHaveValue('Running late');
});

test('a photo that failed to upload reaches the evaluator after a retry', async ({ openApp }) => {
  const { student, evaluator } = await createCurrentProgram();
  const page = await openApp({ user: student, path: `threads/${evaluator.id}` });
  await page.route('**/uploadMedia', (route) => route.abort());
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach a photo').click();
  await (await fileChooser).setFiles('assets/icon.png');
  await getButton(page, 'Send').click();
  await getText(page, 'Not sent').waitFor();
  await page.unroute('**/uploadMedia');

  await getButton(page, 'Try again').click();

  const evaluatorPage = await openApp({ user: evaluator, path: `threads/${student.id}` });
  await expect(evaluatorPage.locator('img[src^="blob:"], img[src^="data:"]').first()).toBeVisible();
});
