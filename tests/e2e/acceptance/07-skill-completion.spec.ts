import { buildAttempt } from '@dev/seed/factories';
import { getStudentSkillId } from '@domain/schemas/skills';

import { getDateFromToday, saveDocuments } from '../../support/testProgram';
import { createCurrentProgram, database, expect, getButton, getField, test } from '../fixtures';

test('verifying the second attempt completes the skill, and the feedback is unread', async ({
  openApp,
}) => {
  const { program, student, evaluator, skill } = await createCurrentProgram();
  await saveDocuments(
    database,
    'attempts',
    buildAttempt(student, { skillId: skill.id, date: getDateFromToday(-2), status: 'verified' }),
  );
  await saveDocuments(database, 'studentSkills', {
    id: getStudentSkillId(student.id, skill.id),
    programId: program.id,
    studentId: student.id,
    skillId: skill.id,
    optedIn: false,
    verifiedCount: 1,
    status: 'in_progress',
  });
  const studentPage = await openApp({ user: student, path: 'skills' });
  await getButton(studentPage, /^IV insertion, Required · 1 of 2 verified/).click();
  await getButton(studentPage, 'Log attempt').click();
  await studentPage.getByRole('radio', { name: 'Clinical' }).click();
  await getButton(studentPage, /^Submit/).click();

  const evaluatorPage = await openApp({ user: evaluator });
  await getButton(evaluatorPage, /^IV insertion · attempt 2 of 2/).click();
  await evaluatorPage.getByRole('radio', { name: '3 Competent' }).click();
  await getField(evaluatorPage, 'Comments').fill('Good site choice.');
  await getButton(evaluatorPage, 'Verify').click();

  await getButton(studentPage, 'Back').click();
  await expect(getButton(studentPage, /^IV insertion, .*Complete$/)).toBeVisible();
  await studentPage.getByRole('tab', { name: 'Home' }).click();
  await getButton(studentPage, 'Feedback, 1 unread').click();
  await expect(getButton(studentPage, /^IV insertion, .*Good site choice\., New$/)).toBeVisible();
});
