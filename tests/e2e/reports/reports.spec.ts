import { buildUser } from '@dev/seed/factories';

import { saveEvaluatedAttempts, saveShifts } from '../../support/reportRecords';
import { saveDocuments } from '../../support/testProgram';
import { database, expect, getButton, getField, getText, test } from '../fixtures';
import { downloadFile, extractPdfText } from './exportedFiles';
import { createReportProgram } from './reportProgram';

test('the filters survive a reload and a visit to Student detail', async ({ openApp }) => {
  const { coordinator, competency } = await createReportProgram();
  const page = await openApp({ user: coordinator, surface: 'website', path: 'reports' });
  await getField(page, 'Competency').selectOption('Medication safety');
  await getButton(page, /^Dates/).click();
  await getField(page, 'Last day').fill('2025-03-03');
  await getButton(page, 'Apply dates').click();
  await expect(page).toHaveURL(/endDate=2025-03-03/);

  await page.reload();
  await getButton(page, /^An Nguyễn, 100% attendance\s0 of 1 skills, 7\.5 h/).click();
  await getButton(page, 'Export record').waitFor();
  await page.goBack();
  await expect(getButton(page, 'Dates, Mar 3 – Mar 3, 2025')).toBeVisible();
  await expect(getField(page, 'Competency')).toHaveValue(competency.id);
});

test('a student exports a record of verified shifts and skills, with each verifier', async ({
  openApp,
}) => {
  const setup = await createReportProgram();
  await saveEvaluatedAttempts(database, setup, ['2025-03-07'], { reopened: true });
  const page = await openApp({ user: setup.student, path: 'logbook' });
  await getButton(page, 'Export record').click();
  await getText(page, /^an-nguyen-clinical-record-.*\.pdf$/).waitFor();

  const pdfText = await extractPdfText(await downloadFile(getButton(page, 'Share')));
  expect(pdfText).toContain('Verified hours 22.5 15.0 clinical · 0.0 lab · 7.5 simulation');
  expect(pdfText).toContain(
    'Mar 3, 2025 Medical-Surgical I Riverside General · Clinical 8:00 AM – 3:30 PM 7 h 30 min Dana Okafor Mar 3, 2025, 4:30 PM',
  );
  expect(pdfText).toContain(
    'IV insertion MED · Complete, 2 of 2 Mar 4, 2025 Clinical Competent Dana Okafor Mar 4, 2025, 4:00 PM',
  );
  expect(pdfText).not.toMatch(/Mar [67], 2025/);
});

test('the cohort PDF prints each name in its script, or else the email', async ({ openApp }) => {
  const { coordinator, program, cohort } = await createReportProgram();
  const students = ['陳美玲', '山田さくら', '김민준', 'สมชาย', 'कमल', 'محمد عبد الله'].map((name) =>
    buildUser({ programId: program.id, role: 'student', name, cohortId: cohort.id }),
  );
  await saveDocuments(database, 'users', ...students, { ...students[5], email: 'mo@example.edu' });
  const page = await openApp({ user: coordinator, surface: 'website', path: 'reports' });

  const pdfText = await extractPdfText(await downloadFile(getButton(page, 'Export PDF')));
  for (const label of ['陳美玲', '山田さくら', '김민준', 'สมชาย', 'कमल', 'mo@example.edu']) {
    expect(pdfText).toContain(`${label} 0.0 0.0 0.0`);
  }
});

test('the student record identifies a verifier whose name is unprintable', async ({ openApp }) => {
  const setup = await createReportProgram();
  const evaluator = { ...setup.evaluator, name: 'נועה לוי', email: 'noa@example.edu' };
  await saveDocuments(database, 'users', evaluator);
  await saveShifts(database, { ...setup, evaluator }, ['2025-03-07']);
  const path = `students/${setup.student.id}`;
  const page = await openApp({ user: setup.coordinator, surface: 'website', path });

  const pdfText = await extractPdfText(await downloadFile(getButton(page, 'Export record')));
  expect(pdfText).toContain('7 h 30 min noa@example.edu Mar 7, 2025');
});
