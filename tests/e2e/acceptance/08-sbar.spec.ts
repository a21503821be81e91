import { createCurrentProgram, expect, getButton, getField, getText, test } from '../fixtures';

test('an SBAR needs all four sections, and then reaches the evaluator’s queue', async ({
  openApp,
}) => {
  const { student, evaluator } = await createCurrentProgram();
  const studentPage = await openApp({ user: student, path: 'logbook?section=sbar' });
  await getButton(studentPage, 'New SBAR').click();
  await getField(studentPage, 'Situation').fill('New confusion since breakfast.');
  await getField(studentPage, 'Background').fill('Day 2 after a hip replacement.');
  await getField(studentPage, 'Recommendation').fill('Please assess within 30 minutes.');
  await getButton(studentPage, 'Submit').click();
  await expect(getText(studentPage, 'Enter the assessment')).toBeVisible();

  await getField(studentPage, 'Assessment').fill('Possible delirium.');
  await getButton(studentPage, 'Submit').click();
  await expect(getButton(studentPage, /^General SBAR, .*Submitted$/)).toBeVisible();

  const evaluatorPage = await openApp({ user: evaluator });
  await getButton(evaluatorPage, /^General SBAR, Maya Reyes/).click();
  await expect(getText(evaluatorPage, 'Possible delirium.')).toBeVisible();
});
