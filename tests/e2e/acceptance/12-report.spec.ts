import { expect, getButton, getText, test } from '../fixtures';
import { downloadFile, extractPdfText, parseCsv } from '../reports/exportedFiles';
import { createReportProgram } from '../reports/reportProgram';

test('the exported PDF lists hours, attendance and skills per student, as the screen and CSV do', async ({
  openApp,
}) => {
  const { coordinator } = await createReportProgram();
  const page = await openApp({ user: coordinator, surface: 'website', path: 'reports' });
  await expect(
    getButton(page, /^An Nguyễn, 80% attendance\s1 of 1 skills, 22\.5 h, Behind pace/),
  ).toBeVisible();
  await expect(
    getButton(page, /^Jon Tran, No sessions yet\s0 of 1 skills, 0\.0 h, On track/),
  ).toBeVisible();

  const pdfText = await extractPdfText(await downloadFile(getButton(page, 'Export PDF')));
  expect(pdfText).toContain('An Nguyễn 22.5 7.5 0.0 80% 1 of 1 Behind pace');
  expect(pdfText).toContain('Jon Tran 0.0 0.0 0.0 – 0 of 1 On track');
  expect(pdfText).toContain('Total, 2 students 22.5 7.5 0.0 80% 1 of 2');
  expect(pdfText).toContain('MED · Medication safety – 1 of 2 50% 2 0 3.0');
  expect(pdfText).toContain('Lakeview BSN · Spring cohort · Mar 3 – Mar 7, 2025 Page 1 of');
  expect(pdfText).toContain('How each figure is defined');

  for (const title of ['Verified hours', 'Attendance', 'Skills complete', 'Students behind pace']) {
    const cardText = await getText(page, new RegExp(`^${title}$`))
      .locator('..')
      .innerText();
    expect(pdfText).toContain(cardText.replace(/\s+/g, ' '));
  }
  const bars = await page.getByRole('main').getByRole('img').all();
  expect(bars).toHaveLength(10);
  for (const bar of bars) expect(pdfText).toContain((await bar.innerText()).replace(/\s+/g, ' '));

  await getButton(page, 'Export CSV').click();
  expect(parseCsv(await downloadFile(getButton(page, /^Student summary/)))).toMatchObject([
    {
      Student: 'An Nguyễn',
      'Verified hours': '22.5',
      'Clinical hours': '15',
      'Simulation hours': '7.5',
      'Classroom hours': '0',
      'Pending hours': '7.5',
      Attendance: '80%',
      'Skills complete': '1',
      'Skills required': '1',
      Status: 'Behind pace',
    },
    { Student: 'Jon Tran', 'Verified hours': '0', Attendance: '', 'Skills complete': '0' },
  ]);
  await getButton(page, 'Export CSV').click();
  const checkInRows = parseCsv(await downloadFile(getButton(page, /^Check-in detail/)));
  expect(checkInRows.map((row) => row['Verified minutes'])).toEqual(['450', '450', '450', '0']);
});
