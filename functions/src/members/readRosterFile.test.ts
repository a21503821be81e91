import { readFileSync } from 'node:fs';

import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import writeXlsxFile from 'write-excel-file/universal';

import { readRosterFile } from './readRosterFile';

const CLASS = [
  { name: 'Zoë Müller', email: 'zmuller@lakeview.example' },
  { name: 'José Núñez', email: 'jnunez@lakeview.example' },
  { name: "Siobhan O'Neil", email: 'soneil@lakeview.example' },
  { name: 'Kwame Mensah-Boateng', email: 'kmensah@lakeview.example' },
];
const ANA = { name: 'Ana Silva', email: 'ana@school.edu' };

const readFixture = (name: string) => readFileSync(`tests/fixtures/rosters/${name}`, 'utf8');
const readText = (text: string, emailDomain?: string) =>
  readRosterFile(Buffer.from(text), { emailDomain });

async function createWorkbook() {
  const rows = [
    ['Class list'],
    [],
    ['Email', 'Name'],
    ...CLASS.map((row) => [row.email, row.name]),
  ];
  const blob = await writeXlsxFile(rows).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

describe('formats', () => {
  test.each(['class-list.csv', 'gradebook.csv', 'usernames.tsv'])('reads %s', async (name) => {
    expect((await readText(readFixture(name), 'lakeview.example')).invitees).toEqual(CLASS);
  });

  test.each([
    ['win1252', false],
    ['utf8', true],
    ['utf16le', true],
  ])('decodes %s', async (encoding, addBOM) => {
    const bytes = iconv.encode(readFixture('class-list.csv'), encoding, { addBOM });
    expect((await readRosterFile(bytes)).invitees).toEqual(CLASS);
  });

  test('reads XLSX with a title above the headings', async () => {
    expect((await readRosterFile(await createWorkbook())).invitees).toEqual(CLASS);
  });

  test.each([
    'Fall term\r\n\r\nNAME;E-MAIL\r\nAna Silva; Ana@School.edu \r\n',
    'Name;Email;Quiz;Exam\nAna Silva;ana@school.edu;9,5;8,25',
    'Instructor,Dana Okafor\nAdvisor Email,Student Email,Surname,Name\nd@school.edu,ana@school.edu,Silva,Ana',
    'Preferred Name,First Name,Last Name,Email Address\nAnnie,Ana,Silva,ana@school.edu',
    'Student Name (Last, First)\tLogin ID\nSilva, Ana\tana@school.edu',
    'Ana Silva, ana@school.edu',
    'Silva, Ana, ana@school.edu',
    'Ana\tSilva\tana@school.edu',
    '"Silva, Ana" <ana@school.edu>',
  ])('reads one person from %j', async (text) => {
    expect((await readText(text)).invitees).toEqual([ANA]);
  });

  test("reads a mail program's recipient list", async () => {
    const { invitees } = await readText('Ana Silva <ana@school.edu>; ben@school.edu');
    expect(invitees).toEqual([ANA, { name: null, email: 'ben@school.edu' }]);
  });

  test('reads pasted names, and keeps a suffix last', async () => {
    const { invitees } = await readText('Name\nKing, Jr., Martin\nAna Silva');
    expect(invitees.map(({ name }) => name)).toEqual(['Martin King Jr.', 'Ana Silva']);
  });

  test('reports usernames, and gives no emails without a domain', async () => {
    const { invitees, hasUsernames } = await readText(readFixture('usernames.tsv'));
    expect([hasUsernames, invitees[0]]).toEqual([true, { name: 'Zoë Müller', email: null }]);
  });
});

describe('skipped rows', () => {
  test.each([
    ['Ana S,ANA@school.edu,,', 'duplicate'],
    ['ana silva,,,', 'duplicate'],
    ['Ben Ito,ben at school,,', 'invalid_email'],
    ['12345,ben@school.edu,,', 'invalid_name'],
    [',,Enrolled,', 'no_name_or_email'],
    ['"Student, Test",,,', 'not_a_person'],
    ['Ben Ito,ben@school.edu,Withdrawn,', 'not_enrolled'],
    ['Ben Ito,ben@school.edu,,Teacher', 'not_a_student'],
  ])('skips %j as %s, with its spreadsheet row number', async (row, reason) => {
    const roster = await readText(`Name,Email,Status,Role\nAna Silva,ana@school.edu,,\n\n${row}`);
    expect(roster).toMatchObject({ invitees: [ANA], skippedRows: [{ rowNumber: 4, reason }] });
  });

  test('keeps two people with one name and different emails', async () => {
    const { invitees } = await readText(
      'Name,Email\nAna Silva,a@school.edu\nAna Silva,b@school.edu',
    );
    expect(invitees).toHaveLength(2);
  });
});

describe('refusals', () => {
  const createRows = (count: number) =>
    ['Email', ...Array.from({ length: count }, (_, index) => `s${index}@school.edu`)].join('\n');

  test('accepts 2,000 rows', async () => {
    expect((await readText(createRows(2000))).invitees).toHaveLength(2000);
  });

  test.each([
    ['2,001 rows', createRows(2001), 'roster_too_many_rows'],
    ['over 2 MB', 'a'.repeat(2 * 1024 * 1024 + 1), 'roster_too_large'],
    ['an empty file', '', 'roster_empty'],
    ['headings alone', 'Name,Email\n', 'roster_empty'],
    ['a table without people', 'Date,Amount\n2027-01-04,12', 'roster_columns_not_found'],
    ['a price list', 'Name,Price\nGloves,3\nGauze,4', 'roster_columns_not_found'],
    ['minified JSON', `[${'{"a":1,"b":2},'.repeat(100_000)}]`, 'roster_unsupported_format'],
    ['a PDF', '%PDF-1.7\n1 0 obj', 'roster_unsupported_format'],
    ['a truncated archive', 'PK\x03\x04abc', 'roster_unsupported_format'],
    ['a stray quote', 'Name,Email\n"Ana,a@school.edu\nBen,b@school.edu', 'roster_unclosed_quote'],
  ])('refuses %s', async (_title, text, reason) => {
    await expect(readText(text)).rejects.toMatchObject({ reason });
  });

  test.each([
    ['expands to 30 MB', ' '.repeat(30_000_000)],
    ['spans the whole grid', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
  ])('refuses a small workbook that %s', async (_title, rowsXml) => {
    const entries = unzipSync(await createWorkbook());
    const sheetXml = `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
    const archive = zipSync({ ...entries, 'xl/worksheets/sheet1.xml': strToU8(sheetXml) });
    await expect(readRosterFile(Buffer.from(archive))).rejects.toMatchObject({
      reason: 'roster_sheet_too_large',
    });
  });
});
