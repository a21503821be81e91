import { type CsvCell, encodeCsvAsBase64 } from './csv';

function formatCsv(rows: CsvCell[][]) {
  return Buffer.from(encodeCsvAsBase64(rows), 'base64').toString();
}

test('starts with a byte order mark and keeps accents', () => {
  expect(formatCsv([['An Nguyễn', 7.5, null]])).toBe('\uFEFFAn Nguyễn,7.5,\r\n');
});

test('escapes text that a spreadsheet evaluates as a formula', () => {
  expect(formatCsv([['=1+1', '@name', '+1', '-1']])).toBe("\uFEFF'=1+1,'@name,'+1,'-1\r\n");
});

test('quotes a cell that contains a comma or a line feed', () => {
  expect(formatCsv([['Reyes, Maya', 'one\ntwo']])).toBe('\uFEFF"Reyes, Maya","one\ntwo"\r\n');
});
