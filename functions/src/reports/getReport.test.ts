import { buildCohort, buildLecture, buildUser } from '@dev/seed/factories';
import { formatHours } from '@domain/time/format';
import { callHandler } from '@tests/support/handlers';
import { createMeteredDatabase } from '@tests/support/meteredDatabase';
import { createReportFixture, listMarchDates, TERM } from '@tests/support/reportFixture';
import { saveShifts } from '@tests/support/reportRecords';
import { parseLocalTime, saveDocuments } from '@tests/support/testProgram';

import { writeExcusedAbsence } from '../core/summarizedWrites';
import { getReportHandler } from './getReport';

describe('hours', () => {
  test('adds whole minutes and rounds once', async () => {
    const { database, setup, getReport } = await createReportFixture();
    await saveShifts(database, setup, listMarchDates(1, 3), { durationMin: 440 });
    const { totals } = await getReport('2027-03-04 07:00');
    expect(formatHours(totals.verifiedMinutes)).toBe('22.0');
  });

  test('keeps pending and classroom minutes out of verifiedMinutes', async () => {
    const { database, setup, getReport } = await createReportFixture();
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
    const { database, setup, getReport } = await createReportFixture();
    await saveShifts(database, setup, listMarchDates(1, 4));
    const range = { startDate: '2027-03-02', endDate: '2027-03-03' };
    expect((await getReport('2027-03-05 07:00', range)).row?.verifiedMinutes).toBe(900);
  });

  test('removes a cancelled lecture from hours and attendance', async () => {
    const { database, setup, getReport } = await createReportFixture({
      rotation: { weekdays: [] },
    });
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
    const { database, setup, getReport } = await createReportFixture();
    await saveShifts(database, setup, ['2027-03-01'], { status: 'closed', durationMin });
    expect((await getReport('2027-03-02 12:00')).row?.status).toBe(status);
  });
});

describe('attendance', () => {
  test('is 100% with four sessions attended and a fifth in progress', async () => {
    const { database, setup, getReport } = await createReportFixture();
    await saveShifts(database, setup, listMarchDates(1, 4));
    expect((await getReport('2027-03-05 12:00')).row?.attendanceRate).toBe(1);
  });

  test('is 80% with one cancelled, one excused, four attended and one missed', async () => {
    const { database, setup, getReport } = await createReportFixture({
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
    const { database, setup, getReport } = await createReportFixture();
    await saveShifts(database, setup, listMarchDates(1, 8));
    expect((await getReport('2027-03-09 18:00')).attendanceTrend.periods).toEqual([
      { startDate: '2027-03-01', attendanceRate: 1 },
      { startDate: '2027-03-08', attendanceRate: 0.5 },
    ]);
  });

  test('groups a 14-week trend into 7 periods of 2 weeks', async () => {
    const { attendanceTrend } = await (await createReportFixture()).getReport('2027-06-01 07:00');
    expect([attendanceTrend.weeksPerPeriod, attendanceTrend.periods.length]).toEqual([2, 7]);
  });
});

describe('cohort membership', () => {
  async function createMovedStudentFixture() {
    const fixture = await createReportFixture();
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
    const { database, setup, defaultFilters } = await createReportFixture();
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
