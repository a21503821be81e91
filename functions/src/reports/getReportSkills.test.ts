import { buildCompetency, buildEvaluation, buildSkill } from '@dev/seed/factories';
import { getStudentSkillId } from '@domain/schemas/skills';
import { callHandler } from '@tests/support/handlers';
import { createReportFixture, listMarchDates } from '@tests/support/reportFixture';
import { saveEvaluatedAttempts, saveShifts } from '@tests/support/reportRecords';
import { saveDocuments } from '@tests/support/testProgram';

import { writeEvaluation } from '../core/summarizedWrites';
import { getSkillsMatrixHandler } from './getReport';

const NOW = '2027-04-01 07:00';

test('counts attempts before startDate toward completion, but not as evidence', async () => {
  const { database, setup, getReport } = await createReportFixture();
  await saveEvaluatedAttempts(database, setup, ['2026-11-10', '2027-03-02']);
  expect((await getReport(NOW)).competencies).toMatchObject([
    { completedSkillCount: 1, requiredSkillCount: 2, attemptCount: 1, averageRating: 3 },
  ]);
});

test('ignores an attempt after endDate', async () => {
  const { database, setup, getReport } = await createReportFixture();
  await saveEvaluatedAttempts(database, setup, listMarchDates(1, 2));
  expect((await getReport(NOW, { endDate: '2027-03-01' })).row?.completedSkillCount).toBe(0);
});

test('ignores the count and the rating of a reopened evaluation', async () => {
  const { database, setup, getReport } = await createReportFixture();
  await saveEvaluatedAttempts(database, setup, ['2027-03-01']);
  await saveEvaluatedAttempts(database, setup, ['2027-03-02'], { reopened: true, rating: 4 });
  const { row, ratings } = await getReport(NOW);
  expect(row?.completedSkillCount).toBe(0);
  expect(ratings.map(({ count }) => count)).toEqual([0, 0, 1, 0]);
});

test('ignores a lab attempt at a clinicalOnly skill', async () => {
  const { database, setup, getReport } = await createReportFixture();
  await saveDocuments(database, 'skills', { ...setup.skill, clinicalOnly: true });
  await saveEvaluatedAttempts(database, setup, listMarchDates(1, 2), { setting: 'lab' });
  expect((await getReport(NOW)).row?.completedSkillCount).toBe(0);
});

test('adds an opted-in elective to requiredSkillCount', async () => {
  const { database, setup, getReport } = await createReportFixture();
  const { id: studentId, programId } = setup.student;
  const elective = buildSkill(setup.competency, { required: false });
  await saveDocuments(database, 'skills', elective);
  await saveDocuments(database, 'studentSkills', {
    id: getStudentSkillId(studentId, elective.id),
    programId,
    studentId,
    skillId: elective.id,
    optedIn: true,
    verifiedCount: 0,
    status: 'not_started',
  });
  expect((await getReport(NOW)).row?.requiredSkillCount).toBe(2);
});

test('narrows skills and ratings to competencyId, and leaves hours unchanged', async () => {
  const { database, setup, getReport } = await createReportFixture();
  const competency = buildCompetency({ programId: setup.program.id });
  await saveDocuments(database, 'competencies', competency);
  await saveShifts(database, setup, ['2027-03-01']);
  await saveEvaluatedAttempts(database, setup, listMarchDates(1, 2));
  const { row, ratings } = await getReport(NOW, { competencyId: competency.id });
  expect(row).toMatchObject({
    verifiedMinutes: 450,
    completedSkillCount: 0,
    requiredSkillCount: 0,
  });
  expect(ratings.map(({ count }) => count)).toEqual([0, 0, 0, 0]);
});

test('counts a verified activity by age group and type, and not as an attempt', async () => {
  const { database, setup, getReport } = await createReportFixture();
  const evaluation = buildEvaluation(setup.student, setup.evaluator, {
    targetType: 'activity',
    decision: 'verify',
    date: '2027-03-01',
    skillIds: [setup.skill.id],
    ageGroup: 'child',
    activityType: 'Pediatric',
  });
  await database.runBatch((writer) => writeEvaluation(writer, evaluation));
  expect(await getReport(NOW)).toMatchObject({
    activitiesByAgeGroup: [{ label: 'Child', count: 1 }, { count: 0 }, { count: 0 }, { count: 0 }],
    activitiesByType: [{ label: 'Pediatric', count: 1 }],
    competencies: [{ attemptCount: 0, activityCount: 1 }],
  });
});

test('counts an activity with two skills of one competency once', async () => {
  const { database, setup, getReport } = await createReportFixture();
  const secondSkill = buildSkill(setup.competency, { title: 'Wound care' });
  await saveDocuments(database, 'skills', secondSkill);
  const evaluation = buildEvaluation(setup.student, setup.evaluator, {
    targetType: 'activity',
    decision: 'verify',
    date: '2027-03-01',
    skillIds: [setup.skill.id, secondSkill.id],
  });
  await database.runBatch((writer) => writeEvaluation(writer, evaluation));
  expect((await getReport(NOW)).competencies).toMatchObject([{ activityCount: 1 }]);
});

test('leaves an archived skill out of the matrix', async () => {
  const { database, setup, defaultFilters } = await createReportFixture();
  await saveDocuments(database, 'skills', buildSkill(setup.competency, { archived: true }));
  await saveEvaluatedAttempts(database, setup, ['2027-03-01']);
  const context = { database, caller: setup.coordinator };
  expect(await callHandler(getSkillsMatrixHandler, context, defaultFilters)).toMatchObject({
    skills: [{ title: 'IV insertion' }],
    students: [
      { name: 'Jon Tran', verifiedCounts: [0] },
      { name: 'Maya Reyes', verifiedCounts: [1] },
    ],
  });
});
