import { createCurrentProgram, getButton, getField, getText, test } from '../e2e/fixtures';
import { captureScreen, captureSheet } from './capture';

const WEEKDAY_ROTATION = { rotation: { weekdays: [1, 2, 3, 4, 5] } };

test('reminder screens', async ({ openApp }) => {
  const { student } = await createCurrentProgram(WEEKDAY_ROTATION);
  const page = await openApp({ user: student, path: 'reminders' });
  await getText(page, 'Never miss a check-in').waitFor();
  await captureScreen(page, 'reminders/empty');
  await getButton(page, 'Set a reminder').click();
  await captureScreen(page, 'reminders/form');
  await getButton(page, 'Save reminder').click();
  await getButton(page, 'Add reminder').click();
  await getField(page, 'Minutes before').fill('2000');
  await getButton(page, 'Save reminder').click();
  await captureScreen(page, 'reminders/form-error');
  await getField(page, 'Minutes before').fill('660');
  await getButton(page, 'Save reminder').click();
  await page.getByRole('switch', { name: /9:00 PM/ }).click();
  await getText(page, 'Reminder saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'reminders/loaded');
  await getButton(page, /9:00 PM/).click();
  await captureSheet(page, 'Delete reminder', 'reminders/delete');

  const settings = { notifications: 'denied' } as const;
  const blockedPage = await openApp({ user: student, path: 'reminders', settings });
  await getText(blockedPage, 'off – notifications blocked').waitFor();
  await captureScreen(blockedPage, 'reminders/blocked');
});

test('reminders without a rotation', async ({ openApp }) => {
  const { otherStudent } = await createCurrentProgram();
  const page = await openApp({ user: otherStudent, path: 'reminders' });
  await getText(page, 'No upcoming rotation').waitFor();
  await captureScreen(page, 'reminders/no-rotation');
});
