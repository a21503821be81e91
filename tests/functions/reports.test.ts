import Papa from 'papaparse';

import type { ReportFile } from '@domain/callables/reports';
import { getMonthlySummaryId } from '@domain/schemas/summaries';
import {
  exportReportHandler,
  exportStudentRecordHandler,
  getReportHandler,
  getSkillsMatrixHandler,
  listAttentionItemsHandler,
  rebuildSummariesHandler,
} from '@functions/reports/handlers';

import { callHandler } from '../support/handlers';
import { saveEvaluatedAttempts, saveShifts } from '../support/reportRecords';
import {
  createTestProgram,
  parseLocalTime,
  saveDocuments,
  type TestProgram,
} from '../support/testProgram';
import { database, expectRefusal } from './support';

/* pdfmake is an ES module, which Jest cannot load. tests/e2e/reports/ reads the PDFs. */

const TERM = { startDate: '2027-03-01', endDate: '2027-05-31' };
const now = parseLocalTime('2027-03-04 18:00');

let setup: TestProgram;
let otherSetup: TestProgram;

const getOptions = (caller = setup.coordinator) => ({ database, caller, now });
const getFilters = () => ({ cohortId: setup.cohort.id, ...TERM });

function parseCsv({ contentBase64 }: ReportFile) {
  const text = Buffer.from(contentBase64, 'base64').toString();
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

beforeAll(async () => {
  setup = await createTestProgram(database, { term: TERM });
  otherSetup = await createTestProgram(database, { term: TERM });
  await saveDocuments(database, 'users', { ...setup.otherStudent, name: '=1+1' });
  await saveShifts(database, setup, ['2027-03-01', '2027-03-02']);
  await saveShifts(database, setup, ['2027-03-03'], { status: 'closed' });
  await saveEvaluatedAttempts(database, setup, ['2027-03-01', '2027-03-02']);
});

describe.each([
  ['getReport', getReportHandler],
  ['getSkillsMatrix', getSkillsMatrixHandler],
  ['exportReport', exportReportHandler],
])('%s', (_name, handler) => {
  const buildInput = (changes = {}) => ({ ...getFilters(), format: 'csv', ...changes });

  test.each(['student', 'evaluator'] as const)('refuses the role %s', (role) =>
    expectRefusal('wrong_role', handler, getOptions(setup[role]), buildInput()),
  );

  test('refuses another program’s cohortId', () =>
    expectRefusal('not_found', handler, getOptions(otherSetup.coordinator), buildInput()));

  test('refuses another program’s competencyId', () =>
    expectRefusal(
      'not_found',
      handler,
      getOptions(),
      buildInput({ competencyId: otherSetup.competency.id }),
    ));

  test.each(['2027-02-28', '2031-03-01', 'March'])('refuses endDate %s', (endDate) =>
    expectRefusal('invalid_input', handler, getOptions(), buildInput({ endDate })),
  );
});

test('getReport returns each student’s hours, attendance and skills', async () => {
  const { students } = await callHandler(getReportHandler, getOptions(), getFilters());
  expect(students).toMatchObject([
    { studentId: setup.otherStudent.id, verifiedMinutes: 0, attendanceRate: null },
    {
      studentId: setup.student.id,
      verifiedMinutes: 900,
      attendanceRate: 0.75,
      completedSkillCount: 1,
    },
  ]);
});

test('getSkillsMatrix returns each student’s verified counts', async () => {
  const { students } = await callHandler(getSkillsMatrixHandler, getOptions(), getFilters());
  expect(students.map(({ verifiedCounts }) => verifiedCounts)).toEqual([[0], [2]]);
});

describe('exportReport', () => {
  const exportCsv = (csvRows: 'students' | 'checkIns', { coordinator, cohort } = setup) =>
    callHandler(exportReportHandler, getOptions(coordinator), {
      ...TERM,
      cohortId: cohort.id,
      format: 'csv',
      csvRows,
    });

  test('writes a row for each student, with a formula kept as text', async () => {
    expect(parseCsv(await exportCsv('students'))).toMatchObject([
      { Student: "'=1+1", Attendance: '' },
      { Student: 'Maya Reyes', 'Verified hours': '15', 'Pending hours': '7.5', Attendance: '75%' },
    ]);
  });

  test('writes a row for each check-in, in the site’s local time', async () => {
    expect(parseCsv(await exportCsv('checkIns'))).toMatchObject([
      { 'Checked in': '2027-03-01 08:00', 'Verified minutes': '450', 'Decided by': 'Dana Okafor' },
      { 'Checked out': '2027-03-02 15:30', 'Verified minutes': '450', Status: 'Verified' },
      { Minutes: '450', 'Verified minutes': '0', Status: 'Awaiting verification' },
    ]);
  });

  test('appends an audit event', async () => {
    await exportCsv('students', otherSetup);
    const where = [['programId', '==', otherSetup.program.id]] as const;
    expect(await database.list({ collection: 'auditEvents', where })).toMatchObject([
      {
        type: 'export',
        description: 'Exported the student summary of Spring cohort, Mar 1 – May 31, 2027, as CSV.',
      },
    ]);
  });

  test('refuses the 31st export within 10 minutes', async () => {
    const { coordinator, cohort } = await createTestProgram(database);
    await saveDocuments(database, 'rateLimits', {
      id: `export_${coordinator.id}`,
      count: 30,
      windowStartedAt: now,
    });
    const input = { ...TERM, cohortId: cohort.id, format: 'csv' };
    await expectRefusal('rate_limited', exportReportHandler, getOptions(coordinator), input);
  });
});

describe('exportStudentRecord', () => {
  const handler = exportStudentRecordHandler;

  test.each(['otherStudent', 'unassignedEvaluator'] as const)('refuses %s', (name) =>
    expectRefusal('student_not_assigned', handler, getOptions(setup[name]), {
      studentId: setup.student.id,
    }),
  );

  test('refuses another program’s studentId', () =>
    expectRefusal('not_found', handler, getOptions(), { studentId: otherSetup.student.id }));

  test('refuses a missing studentId', () =>
    expectRefusal('invalid_input', handler, getOptions(), {}));
});

describe('listAttentionItems', () => {
  test('lists only the caller’s program', async () => {
    const { items } = await callHandler(listAttentionItemsHandler, getOptions(), {});
    expect(items).toMatchObject([
      { kind: 'low_attendance', studentId: setup.student.id },
      { kind: 'behind_pace', studentId: setup.student.id },
    ]);
  });

  test('refuses an evaluator', () =>
    expectRefusal('wrong_role', listAttentionItemsHandler, getOptions(setup.evaluator), {}));

  test('refuses null input', () =>
    expectRefusal('invalid_input', listAttentionItemsHandler, getOptions(), null));
});

describe('rebuildSummaries', () => {
  const handler = rebuildSummariesHandler;
  const getInput = () => ({ studentIds: [setup.student.id] });

  test('changes nothing when the summaries match the source records', async () => {
    expect(await callHandler(handler, getOptions(), getInput())).toEqual({
      changedSummaryCount: 0,
    });
  });

  test('restores a deleted summary', async () => {
    const id = getMonthlySummaryId(setup.student.id, '2027-03');
    const original = await database.get('monthlySummaries', id);
    await database.runBatch((writer) => writer.delete('monthlySummaries', id));
    expect(await callHandler(handler, getOptions(), getInput())).toEqual({
      changedSummaryCount: 1,
    });
    expect(await database.get('monthlySummaries', id)).toEqual(original);
  });

  test('removes an entry that has no source record', async () => {
    const { student, coordinator } = otherSetup;
    await saveShifts(database, otherSetup, ['2027-04-01'], { id: 'deleted' });
    await database.runBatch((writer) => writer.delete('checkins', 'deleted'));
    await callHandler(handler, getOptions(coordinator), { studentIds: [student.id] });
    const summary = await database.get(
      'monthlySummaries',
      getMonthlySummaryId(student.id, '2027-04'),
    );
    expect(summary?.checkIns).toEqual({});
  });

  test('refuses an evaluator', () =>
    expectRefusal('wrong_role', handler, getOptions(setup.evaluator), getInput()));

  test('refuses another program’s student', () =>
    expectRefusal('not_found', handler, getOptions(otherSetup.coordinator), getInput()));

  test('refuses more than 10 studentIds', () =>
    expectRefusal('invalid_input', handler, getOptions(), {
      studentIds: Array(11).fill(setup.student.id),
    }));
});
