import {
  buildCohort,
  buildCompetency,
  buildEvaluation,
  buildLecture,
  buildSkill,
  buildUser,
} from '@dev/seed/factories';
import type { ReportFilters } from '@domain/reports/reportSchema';
import { getStudentSkillId } from '@domain/schemas/skills';
import { listDates } from '@domain/time/dates';
import { formatHours } from '@domain/time/format';
import { callHandler } from '@tests/support/handlers';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createMeteredDatabase } from '@tests/support/meteredDatabase';
import { saveEvaluatedAttempts, saveShifts } from '@tests/support/reportRecords';
import { createTestProgram, parseLocalTime, saveDocuments } from '@tests/support/testProgram';

import { writeEvaluation, writeExcusedAbsence } from '../core/summarizedWrites';
import { getReportHandler, getSkillsMatrixHandler } from './getReport';

const TERM = { startDate: '2027-03-01', endDate: '2027-05-31' };

function listMarchDates(firstDay: number, lastDay: number) {
  return listDates({ startDate: '2027-03-01', endDate: '2027-03-31' }).slice(firstDay - 1, lastDay);
}

async function createFixture(options: Parameters<typeof createTestProgram>[1] = {}) {
  const database = new InMemoryDatabase();
  const setup = await createTestProgram(database, { term: TERM, ...options });
  const defaultFilters = { cohortId: setup.cohort.id, ...TERM };
  const getReport = async (localTime: string, filters: Partial<ReportFilters> = {}) => {
    const context = { database, caller: setup.coordinator, now: parseLocalTime(localTime) };
    const report = await callHandler(getReportHandler, context, { ...defaultFilters, ...filters });
    return { ...report, row: report.students.find((row) => row.studentId === setup.student.id) };
  };
  return { database, setup, defaultFilters, getReport };
}

describe('hours', () => {
  test('adds whole minutes and rounds once', async () => {
    const { database, setup, getReport } = await createFixture();
    await saveShifts(database, setup, listMarchDates(1, 3), { durationMin: 440 });
    const { totals } = await getReport('2027-03-04 07:00');
    expect(formatHours(totals.verifiedMinutes)).toBe('22.0');
  });

  test('keeps pending and classroom minutes out of verifiedMinutes', async () => {
    const { database, setup, getReport } = await createFixture();
    await saveShifts(database, setup, ['2027-03-01']);
    await saveShifts(database, setup, ['2027-03-02'], { status: 'closed' });
    await saveShifts(database, setup, ['2027-03-03'], { siteType: 'classroom', durationMin: 60 });
    expect((await getReport('2027-03-04 07:00')).row).toMatchObject({
      verifiedMinutes: 450,
      pendingMinutes: 450,
      verifiedMinutesBySiteType: { clinical: 450, lab: 0, simulation: 0, classroom: 60 },
    });
  });

  test('includes both ends of the date range', async () => {
    const { database, setup, getReport } = await createFixture();
    await saveShifts(database, setup, listMarchDates(1, 4));
    const range = { startDate: '2027-03-02', endDate: '2027-03-03' };
    expect((await getReport('2027-03-05 07:00', range)).row?.verifiedMinutes).toBe(900);
  });

  test('removes a cancelled lecture from hours and attendance', async () => {
    const { database, setup, getReport } = await createFixture({ rotation: { weekdays: [] } });
    const startsAt = parseLocalTime('2027-03-01 09:00');
    const lecture = buildLecture(setup.cohort, {
      siteId: setup.classroom.id,
      startsAt,
      cancelled: true,
    });
    await saveDocuments(database, 'lectures', lecture);
    await saveShifts(database, setup, ['2027-03-01'], {
      sessionId: lecture.id,
      siteType: 'classroom',
    });
    const { totals } = await getReport('2027-03-02 07:00');
    expect(totals).toMatchObject({
      attendanceRate: null,
      verifiedMinutesBySiteType: { classroom: 0 },
    });
  });

  test.each([
    [382, 'behind_pace'],
    [383, 'on_track'],
  ])('gives %i pending of 450 scheduled minutes the status %s', async (durationMin, status) => {
    const { database, setup, getReport } = await createFixture();
    await saveShifts(database, setup, ['2027-03-01'], { status: 'closed', durationMin });
    expect((await getReport('2027-03-02 12:00')).row?.status).toBe(status);
  });
});

describe('attendance', () => {
  test('is 100% with four sessions attended and a fifth in progress', async () => {
    const { database, setup, getReport } = await createFixture();
    await saveShifts(database, setup, listMarchDates(1, 4));
    expect((await getReport('2027-03-05 12:00')).row?.attendanceRate).toBe(1);
  });

  test('is 80% with one cancelled, one excused, four attended and one missed', async () => {
    const { database, setup, getReport } = await createFixture({
      rotation: { cancelledDates: ['2027-03-05'] },
    });
    const { student, evaluator, cohort, rotation } = setup;
    await saveShifts(database, setup, listMarchDates(1, 4));
    const absence = {
      id: 'absence',
      programId: student.programId,
      studentId: student.id,
      cohortId: cohort.id,
      sessionId: `${rotation.id}_2027-03-06`,
      date: '2027-03-06',
      reason: 'Illness',
      excusedBy: evaluator,
      createdAt: 0,
    };
    await database.runBatch((writer) => writeExcusedAbsence(writer, absence));
    expect((await getReport('2027-03-07 18:00')).row?.attendanceRate).toBe(0.8);
  });

  test('has one trend period for each week', async () => {
    const { database, setup, getReport } = await createFixture();
    await saveShifts(database, setup, listMarchDates(1, 8));
    expect((await getReport('2027-03-09 18:00')).attendanceTrend.periods).toEqual([
      { startDate: '2027-03-01', attendanceRate: 1 },
      { startDate: '2027-03-08', attendanceRate: 0.5 },
    ]);
  });

  test('groups a 14-week trend into 7 periods of 2 weeks', async () => {
    const { attendanceTrend } = await (await createFixture()).getReport('2027-06-01 07:00');
    expect([attendanceTrend.weeksPerPeriod, attendanceTrend.periods.length]).toEqual([2, 7]);
  });
});

describe('cohort membership', () => {
  async function createMovedStudentFixture() {
    const fixture = await createFixture();
    const { database, setup } = fixture;
    const newCohort = buildCohort({ programId: setup.program.id, ...TERM });
    await saveShifts(database, setup, ['2027-03-01']);
    await saveDocuments(database, 'cohorts', newCohort);
    await saveDocuments(database, 'users', {
      ...setup.student,
      cohortId: newCohort.id,
      cohortMemberships: [
        { cohortId: setup.cohort.id, startDate: '2027-03-01', endDate: '2027-03-01' },
        { cohortId: newCohort.id, startDate: '2027-03-02', endDate: null },
      ],
    });
    return { ...fixture, newCohort };
  }

  test('lists a former member, with no sessions expected after the move', async () => {
    const { getReport } = await createMovedStudentFixture();
    const { row } = await getReport('2027-03-10 07:00');
    expect(row).toMatchObject({ status: 'left', verifiedMinutes: 450, attendanceRate: 1 });
  });

  test('does not count an earlier cohort’s check-in in the new cohort', async () => {
    const { getReport, newCohort } = await createMovedStudentFixture();
    const { students } = await getReport('2027-03-10 07:00', { cohortId: newCohort.id });
    expect(students).toMatchObject([{ name: 'Maya Reyes', verifiedMinutes: 0 }]);
  });

  test('reads no summary of a student in another cohort', async () => {
    const { database, setup, defaultFilters } = await createFixture();
    const student = buildUser({
      programId: setup.program.id,
      role: 'student',
      name: 'Lena Kim',
      cohortId: 'other',
    });
    await saveDocuments(database, 'users', student);
    const countReads = async () => {
      const metered = createMeteredDatabase(database);
      await callHandler(
        getReportHandler,
        { database: metered, caller: setup.coordinator },
        defaultFilters,
      );
      return metered.usage.readCount;
    };
    const initialCount = await countReads();
    await saveShifts(database, { ...setup, student }, ['2027-03-01', '2027-04-01', '2027-05-01']);
    expect(await countReads()).toBe(initialCount);
  });
});

describe('skills', () => {
  const NOW = '2027-04-01 07:00';

  test('counts attempts before startDate toward completion, but not as evidence', async () => {
    const { database, setup, getReport } = await createFixture();
    await saveEvaluatedAttempts(database, setup, ['2026-11-10', '2027-03-02']);
    expect((await getReport(NOW)).competencies).toMatchObject([
      { completedSkillCount: 1, requiredSkillCount: 2, attemptCount: 1, averageRating: 3 },
    ]);
  });

  test('ignores an attempt after endDate', async () => {
    const { database, setup, getReport } = await createFixture();
    await saveEvaluatedAttempts(database, setup, listMarchDates(1, 2));
    expect((await getReport(NOW, { endDate: '2027-03-01' })).row?.completedSkillCount).toBe(0);
  });

  test('ignores the count and the rating of a reopened evaluation', async () => {
    const { database, setup, getReport } = await createFixture();
    await saveEvaluatedAttempts(database, setup, ['2027-03-01']);
    await saveEvaluatedAttempts(database, setup, ['2027-03-02'], { reopened: true, rating: 4 });
    const { row, ratings } = await getReport(NOW);
    expect(row?.completedSkillCount).toBe(0);
    expect(ratings.map(({ count }) => count)).toEqual([0, 0, 1, 0]);
  });

  test('ignores a lab attempt at a clinicalOnly skill', async () => {
    const { database, setup, getReport } = await createFixture();
    await saveDocuments(database, 'skills', { ...setup.skill, clinicalOnly: true });
    await saveEvaluatedAttempts(database, setup, listMarchDates(1, 2), { setting: 'lab' });
    expect((await getReport(NOW)).row?.completedSkillCount).toBe(0);
  });

  test('adds an opted-in elective to requiredSkillCount', async () => {
    const { database, setup, getReport } = await createFixture();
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
    const { database, setup, getReport } = await createFixture();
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
    const { database, setup, getReport } = await createFixture();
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
      activitiesByAgeGroup: [
        { label: 'Child', count: 1 },
        { count: 0 },
        { count: 0 },
        { count: 0 },
      ],
      activitiesByType: [{ label: 'Pediatric', count: 1 }],
      competencies: [{ attemptCount: 0, activityCount: 1 }],
    });
  });

  test('counts an activity with two skills of one competency once', async () => {
    const { database, setup, getReport } = await createFixture();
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
    const { database, setup, defaultFilters } = await createFixture();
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
});
