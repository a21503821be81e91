import {
  buildActivity,
  buildAttempt,
  buildCompetency,
  buildEvaluation,
  buildSbar,
  buildSkill,
} from '@dev/seed/factories';
import type { Evaluation } from '@domain/schemas/evaluations';
import { getStudentSkillId, type Skill } from '@domain/schemas/skills';
import { getSkillStatus } from '@domain/skills/progress';
import { HOUR_MS } from '@domain/time/dates';

import {
  createCurrentProgram,
  database,
  getButton,
  getField,
  getText,
  test,
  updateSettings,
} from '../e2e/fixtures';
import { chooseEvidencePhoto } from '../e2e/records/steps';
import { getDateFromToday, saveDocuments } from '../support/testProgram';
import { captureScreen } from './capture';

/** A student with a record in every status. */
async function createRecords() {
  const testProgram = await createCurrentProgram({ program: { minElectiveSkills: 2 } });
  const { student, evaluator, competency, skill, site, cohort } = testProgram;
  const { programId } = student;
  const assessment = buildCompetency({ programId, code: 'ASM', title: 'Assessment', order: 1 });
  const elective = buildSkill(competency, {
    title: 'Blood transfusion',
    required: false,
    order: 2,
  });
  const verifiedCounts: [Skill, number][] = [
    [buildSkill(competency, { title: 'Oral medications', minAttempts: 3, order: -1 }), 3],
    [{ ...skill, clinicalOnly: true }, 1],
    [buildSkill(competency, { title: 'Insulin injection', minAttempts: 3, order: 1 }), 0],
    [elective, 0],
    [buildSkill(assessment, { title: 'Head-to-toe assessment' }), 2],
    [buildSkill(assessment, { title: 'Neurological checks', required: false, order: 1 }), 0],
  ];
  const getDateField = (dayCount: number) => ({ date: getDateFromToday(-dayCount) });
  const attempts = (['submitted', 'returned', 'verified'] as const).map((status, index) =>
    buildAttempt(student, {
      skillId: skill.id,
      status,
      notes: '20-gauge in the left forearm.',
      ...getDateField(index * 3),
    }),
  );
  const activities = (['draft', 'submitted', 'returned', 'verified'] as const).map(
    (status, index) =>
      buildActivity(student, {
        siteId: site.id,
        status,
        skillIds: [skill.id],
        ...getDateField(index * 4),
      }),
  );
  const assignments = ['Post-op handoff', 'Change in condition', 'Shift report'].map(
    (title, index) => ({
      id: `${programId}-${index}`,
      programId,
      title,
      instructions: 'Hand off one patient from this week as you would to the oncoming nurse.',
      cohortId: cohort.id,
      dueDate: getDateFromToday(index * 5 - 8),
      archived: false,
    }),
  );
  const forms = [
    buildSbar(student, {
      assignmentId: assignments[0]?.id,
      assignmentTitle: 'Post-op handoff',
      status: 'reviewed',
      ...getDateField(7),
    }),
    buildSbar(student, { status: 'returned', ...getDateField(2) }),
  ];
  const feedback: Partial<Evaluation>[] = [
    {
      targetType: 'attempt',
      targetId: attempts[1]?.id,
      targetTitle: skill.title,
      decision: 'return',
      rating: 2,
      comment: 'Anchor the vein first, and lower your angle after the flash.',
    },
    {
      targetType: 'sbar',
      targetId: forms[1]?.id,
      targetTitle: 'General SBAR',
      decision: 'return',
      rating: 2,
      comment: 'Add the latest vital signs to your assessment.',
    },
    {},
    {
      targetType: 'attempt',
      targetId: attempts[2]?.id,
      targetTitle: skill.title,
      decision: 'verify',
      rating: 3,
      comment: 'Good site choice and a clear explanation to the patient.',
    },
    {
      targetType: 'activity',
      targetId: activities[3]?.id,
      targetTitle: 'Medical-surgical',
      decision: 'verify',
      rating: 4,
      comment: '',
    },
    {
      targetType: 'sbar',
      targetId: forms[0]?.id,
      targetTitle: 'Post-op handoff',
      decision: 'verify',
      rating: 4,
      comment: 'Concise, with a specific recommendation.',
    },
  ];
  await database.runBatch((writer) => {
    writer.set('competencies', assessment);
    for (const [item, verifiedCount] of verifiedCounts) {
      const id = getStudentSkillId(student.id, item.id);
      const progress = {
        optedIn: false,
        verifiedCount,
        status: getSkillStatus(item, verifiedCount),
      };
      writer.set('skills', item);
      writer.set('studentSkills', {
        id,
        programId,
        studentId: student.id,
        skillId: item.id,
        ...progress,
      });
    }
    feedback.forEach((fields, index) => {
      const createdAt = Date.now() - (1 + index * 20) * HOUR_MS;
      const common = { createdAt, readAt: index < 2 ? null : createdAt, skillIds: [skill.id] };
      writer.set('evaluations', buildEvaluation(student, evaluator, { ...common, ...fields }));
    });
  });
  await saveDocuments(database, 'attempts', ...attempts);
  await saveDocuments(database, 'activities', ...activities);
  await saveDocuments(database, 'sbarAssignments', ...assignments);
  await saveDocuments(database, 'sbar', ...forms);
  return testProgram;
}

test('skills', async ({ openApp }) => {
  const page = await openApp({ user: (await createRecords()).student, path: 'skills' });
  await getText(page, 'waiting for review').waitFor();
  await captureScreen(page, 'records/skills');
  await getButton(page, 'Search').click();
  await getField(page, 'Search skills').fill('suture');
  await captureScreen(page, 'records/skills-no-match');
  await getButton(page, 'Show all skills').click();
  await getButton(page, /^Blood transfusion/).click();
  await captureScreen(page, 'records/skill-optional');
  await getButton(page, 'Back').click();
  await getButton(page, /^IV insertion/).click();
  await getText(page, 'Competent · Dana Okafor').waitFor();
  await captureScreen(page, 'records/skill');
  await getButton(page, /Returned$/).click();
  await getText(page, 'Returned by').waitFor();
  await captureScreen(page, 'records/attempt-returned');
  await getButton(page, 'Back').click();
  await getButton(page, /Verified$/).click();
  await captureScreen(page, 'records/attempt-verified');
});

test('attempt form', async ({ openApp }) => {
  const { student } = await createRecords();
  const page = await openApp({ user: student, path: 'attempt', settings: { media: 'failing' } });
  await getField(page, 'Notes').waitFor();
  await captureScreen(page, 'records/attempt-form');
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'records/attempt-form-errors');
  await getButton(page, 'Skill: Choose').click();
  await captureScreen(page, 'records/attempt-skill-picker');
  await getButton(page, /^IV insertion/).click();
  await page.getByRole('radio', { name: 'Lab' }).click();
  await chooseEvidencePhoto(page);
  await getButton(page, 'Submit').click();
  await getText(page, 'couldn’t be transferred').waitFor();
  await captureScreen(page, 'records/attempt-refused');
  await updateSettings(page, { media: 'slow' });
  await getButton(page, 'Submit').click();
  await getText(page, 'Uploading').waitFor();
  await captureScreen(page, 'records/attempt-uploading');
});

test('activities', async ({ openApp }) => {
  const { student } = await createRecords();
  const page = await openApp({ user: student, path: 'logbook?section=activities' });
  await getButton(page, /Verified$/).waitFor();
  await captureScreen(page, 'records/activities');
  await getButton(page, /Verified$/).click();
  await getText(page, 'Linked skills').waitFor();
  await captureScreen(page, 'records/activity-verified');
  await getButton(page, 'Back').click();
  await getButton(page, /Draft$/).click();
  await captureScreen(page, 'records/activity-draft');
  await getButton(page, 'Link skills').click();
  await captureScreen(page, 'records/activity-skill-picker');
  await getButton(page, 'Done (1)').click();
  await updateSettings(page, { isOffline: true });
  await getButton(page, 'Submit').click();
  await getButton(page, /Pending$/).waitFor();
  await captureScreen(page, 'records/activities-offline');
  await updateSettings(page, { isOffline: false });
  await getButton(page, 'Log activity').click();
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'records/activity-form-errors');
});

test('SBAR', async ({ openApp }) => {
  const { student } = await createRecords();
  const page = await openApp({ user: student, path: 'logbook?section=sbar' });
  await getText(page, 'To do').waitFor();
  await captureScreen(page, 'records/sbar-list');
  await getButton(page, /Reviewed$/).click();
  await getText(page, 'Concise').waitFor();
  await captureScreen(page, 'records/sbar-reviewed');
  await getButton(page, 'Back').click();
  await getButton(page, /^Shift report/).click();
  await captureScreen(page, 'records/sbar-form');
  await getField(page, 'Situation').fill('New confusion since breakfast.');
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'records/sbar-form-errors');
  await page.reload();
  await getText(page, 'Picked up where').waitFor();
  await captureScreen(page, 'records/sbar-form-restored');
});

test('feedback', async ({ openApp }) => {
  const { student, evaluator } = await createRecords();
  const page = await openApp({ user: student });
  await getButton(page, 'Feedback, 2 unread').waitFor();
  const evaluation = buildEvaluation(student, evaluator, { createdAt: Date.now() });
  await saveDocuments(database, 'evaluations', evaluation);
  await getButton(page, /^General feedback/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'records/feedback-toast');
  await getButton(page, 'Feedback, 3 unread').click();
  await captureScreen(page, 'records/feedback');
  await getButton(page, /^General feedback, Dana.*New$/).click();
  await captureScreen(page, 'records/feedback-general');
});

test('empty states', async ({ openApp }) => {
  const { student, coordinator, skill } = await createCurrentProgram();
  await saveDocuments(database, 'skills', { ...skill, archived: true });
  const page = await openApp({ user: student });
  await getButton(page, 'Feedback').click();
  await captureScreen(page, 'records/feedback-empty');
  await getButton(page, 'Back').click();
  for (const tabName of ['Skills', 'Logbook', 'Activities', 'SBAR']) {
    await page.getByRole('tab', { name: tabName }).click();
    await captureScreen(page, `records/${tabName.toLowerCase()}-empty`);
  }
  const website = await openApp({
    user: coordinator,
    surface: 'website',
    path: 'sbar-assignments',
  });
  await getText(website, 'No assignments yet').waitFor();
  await captureScreen(website, 'records/assignments-empty');
});

for (const surface of ['phone', 'website'] as const) {
  test(`SBAR assignments on the ${surface}`, async ({ openApp }) => {
    const { coordinator } = await createRecords();
    const page = await openApp({ user: coordinator, surface, path: 'sbar-assignments' });
    await getButton(page, /^Post-op handoff/).waitFor();
    await captureScreen(page, 'records/assignments');
    await getButton(page, /^Post-op handoff/).click();
    await getText(page, '1 of 2 submitted').waitFor();
    await captureScreen(page, 'records/assignment');
    await getButton(page, 'Edit assignment').click();
    await getField(page, 'Title').waitFor();
    await captureScreen(page, 'records/assignment-form');
  });
}
