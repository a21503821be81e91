import { sendChatMessage } from '../e2e/chat/steps';
import { database, getButton, getText, test, updateSettings } from '../e2e/fixtures';
import { createDemoProgram } from '../support/demoProgram';
import { captureScreen } from './capture';

test('chat screens', async ({ openApp }) => {
  const { student, evaluator } = await createDemoProgram(database);
  const page = await openApp({ user: student, path: 'threads' });
  await getButton(page, /^Dana Okafor/).waitFor();
  await captureScreen(page, 'chat/threads');
  await getButton(page, /^Dana Okafor/).click();
  await sendChatMessage(page, 'See you there.');
  await captureScreen(page, 'chat/thread');

  await page.route('**/uploadMedia', (route) => route.abort());
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach a photo').click();
  await (await fileChooser).setFiles('assets/icon.png');
  await getButton(page, 'Remove photo').waitFor();
  await captureScreen(page, 'chat/thread-attachment');
  await getButton(page, 'Send').click();
  await getText(page, 'Not sent').waitFor();
  await captureScreen(page, 'chat/thread-failed');
  await updateSettings(page, { isOffline: true });
  await captureScreen(page, 'chat/thread-offline');

  const website = await openApp({
    user: evaluator,
    surface: 'website',
    path: `chat?userId=${student.id}`,
  });
  await getText(website, 'Bring your badge').waitFor();
  await captureScreen(website, 'chat/threads');
});
