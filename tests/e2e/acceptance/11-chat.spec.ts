import { sendChatMessage } from '../chat/steps';
import { createCurrentProgram, expect, getButton, getText, test } from '../fixtures';

// The chat benchmark measures how long delivery takes.
test("a student's message appears in the evaluator's open thread", async ({ openApp }) => {
  const { student, evaluator } = await createCurrentProgram();
  const evaluatorPage = await openApp({ user: evaluator });
  await evaluatorPage.getByRole('tab', { name: 'Chat' }).click();
  await getButton(evaluatorPage, /^Maya Reyes/).click();
  await getText(evaluatorPage, 'No messages yet').waitFor();
  const studentPage = await openApp({ user: student });
  await getButton(studentPage, 'Chat').click();
  await getButton(studentPage, /^Dana Okafor/).click();

  await sendChatMessage(studentPage, 'Which unit tomorrow?');

  await expect(getText(evaluatorPage, 'Which unit tomorrow?')).toBeVisible();
});
