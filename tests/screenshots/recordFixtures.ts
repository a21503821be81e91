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

import { createCurrentProgram, database } from '../e2e/fixtures';
import { getDateFromToday, saveDocuments } from '../support/testProgram';

/** A student with a record in every status. */
export async function createRecords() {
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
