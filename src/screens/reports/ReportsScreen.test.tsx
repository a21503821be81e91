import { screen, waitFor } from '@testing-library/react-native';

import { buildSkill } from '@dev/seed/factories';
import { enterText, pressControl } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { saveEvaluatedAttempts, saveShifts } from '@tests/support/reportRecords';
import { createTestProgram, parseLocalTime, saveDocuments } from '@tests/support/testProgram';

jest.mock('@functions/reports/pdf/renderPdf', () => ({
  renderPdfAsBase64: async () => 'JVBERg==',
}));

const TERM = { startDate: '2027-03-01', endDate: '2027-05-31' };

async function createFixture() {
  const database = new InMemoryDatabase();
  const setup = await createTestProgram(database, { term: TERM });
  await saveShifts(database, setup, ['2027-03-01']);
  const fileSharer = { shareFile: jest.fn(), printPdf: jest.fn(), clearFiles: jest.fn() };
  const now = parseLocalTime('2027-03-02 18:00');
  const openPath = (path: string) =>
    renderApp({ database, user: setup.coordinator, path, now, device: { fileSharer } });
  return { database, setup, fileSharer, openPath };
}

test('reads the figures again when the tab regains focus', async () => {
  const { database, setup, openPath } = await createFixture();
  await openPath('reports');
  await screen.findByLabelText('Clinical, 7.5 h');
  await pressControl('tab', 'You');
  await saveShifts(database, setup, ['2027-03-02']);
  await pressControl('tab', 'Reports');
  expect(await screen.findByLabelText('Clinical, 15.0 h')).toBeVisible();
});

describe('Home', () => {
  const BEHIND_PACE = 'Maya Reyes, Behind pace: 7.5 of 15.0 h scheduled so far';

  async function leaveHomeAndSaveShift() {
    const { database, setup, openPath } = await createFixture();
    await openPath('');
    await screen.findByRole('button', { name: BEHIND_PACE });
    await pressControl('tab', 'You');
    await saveShifts(database, setup, ['2027-03-02']);
    return database;
  }

  test('reads no summary again when it regains focus with a recent result', async () => {
    const stream = jest.spyOn(await leaveHomeAndSaveShift(), 'streamSummaries');
    await pressControl('tab', 'Home');
    expect(stream).not.toHaveBeenCalled();
  });

  test('reads Needs attention again after 5 minutes', async () => {
    await leaveHomeAndSaveShift();
    const getTime = Date.now;
    const dateNow = jest.spyOn(Date, 'now').mockImplementation(() => getTime() + 300_000);
    await pressControl('tab', 'Home');
    dateNow.mockRestore();
    await waitFor(() => expect(screen.queryByRole('button', { name: BEHIND_PACE })).toBeNull());
  });

  test('reads Needs attention again after an action of the coordinator', async () => {
    await leaveHomeAndSaveShift();
    await pressControl('tab', 'Reports');
    await pressControl('button', /^Recalculate from records/);
    await pressControl('button', 'Recalculate');
    await screen.findByText('Every figure already matched the records');
    await pressControl('tab', 'Home');
    await waitFor(() => expect(screen.queryByRole('button', { name: BEHIND_PACE })).toBeNull());
  });
});

test('uses the default filters when the route’s params are invalid', async () => {
  const { openPath } = await createFixture();
  await openPath('reports?cohortId=removed&startDate=2027-03-09&endDate=2027-03-01');
  expect(await screen.findByRole('button', { name: 'Dates, Mar 1 – Mar 2, 2027' })).toBeVisible();
});

test('sorts the students by attendance, with no rate last', async () => {
  await (await createFixture()).openPath('reports');
  await pressControl('tab', 'Students');
  await pressControl('radio', 'Lowest attendance');
  const names = screen.getAllByText(/^(Maya Reyes|Jon Tran)$/).map(({ props }) => props.children);
  expect(names).toEqual(['Maya Reyes', 'Jon Tran']);
});

test.each([
  ['Preview and print', 'printPdf'],
  ['Share', 'shareFile'],
] as const)('"%s" passes the exported PDF to %s', async (label, method) => {
  const { fileSharer, openPath } = await createFixture();
  await openPath('reports');
  await pressControl('button', 'Export');
  await pressControl('button', /^Evidence report/);
  await pressControl('button', label);
  await screen.findByText('spring-cohort-report-2027-03-01-to-2027-03-02.pdf');
  expect(fileSharer[method]).toHaveBeenCalledWith(
    expect.objectContaining({ contentType: 'application/pdf' }),
  );
});

test('deletes the exported files at sign-out', async () => {
  const { fileSharer, openPath } = await createFixture();
  await openPath('reports');
  await pressControl('tab', 'You');
  expect(fileSharer.clearFiles).not.toHaveBeenCalled();
  await pressControl('button', 'Sign out');
  expect(fileSharer.clearFiles).toHaveBeenCalledTimes(1);
});

test('retries an export that failed offline', async () => {
  const { updateSettings } = await (await createFixture()).openPath('reports');
  await pressControl('button', 'Export');
  await updateSettings({ isOffline: true });
  await pressControl('button', /^Student summary/);
  await screen.findByText(/^No connection/);
  await updateSettings({ isOffline: false });
  await pressControl('button', 'Try again');
  expect(await screen.findByRole('button', { name: 'Share' })).toBeVisible();
});

test('shows the corrected figures after a recalculation', async () => {
  const { database, setup, openPath } = await createFixture();
  await database.runBatch((writer) =>
    writer.delete('monthlySummaries', `${setup.student.id}_2027-03`),
  );
  await openPath('reports');
  await pressControl('button', /^Recalculate from records/);
  await pressControl('button', 'Recalculate');
  expect(await screen.findByLabelText('Clinical, 7.5 h')).toBeVisible();
});

test('pages the skills matrix to a skill that does not fit on the first page', async () => {
  const { database, setup, openPath } = await createFixture();
  const skills = Array.from({ length: 19 }, (_, index) =>
    buildSkill(setup.competency, { title: `Skill ${index}`, order: index + 1 }),
  );
  await saveDocuments(database, 'skills', ...skills);
  await saveEvaluatedAttempts(database, { ...setup, skill: skills[18] }, ['2027-03-01']);
  await openPath('skills-matrix');
  await pressControl('button', 'Next skills');
  expect(
    await screen.findByRole('button', { name: /^Maya Reyes, .*Skill 18 1 of 2$/ }),
  ).toBeVisible();
});

test('filters the skills matrix by student name', async () => {
  await (await createFixture()).openPath('skills-matrix');
  await screen.findByText('Maya Reyes');
  await pressControl('button', 'Search');
  await enterText('Find a student', 'jon');
  expect(screen.getByText('Jon Tran')).toBeVisible();
  expect(screen.queryByText('Maya Reyes')).toBeNull();
});

test('opens a student’s attendance from Needs attention', async () => {
  await (await createFixture()).openPath('needs-attention');
  await pressControl('button', 'Maya Reyes, Attendance is 50%: missed 1 of 2 sessions');
  expect(await screen.findByRole('tab', { name: 'Attendance', selected: true })).toBeVisible();
});
