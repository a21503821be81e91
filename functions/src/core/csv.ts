import { stringify } from 'csv-stringify/sync';

export type CsvCell = string | number | null;
export type CsvColumn<Row> = [title: string, getCell: (row: Row) => CsvCell];

/** The header, then the cells of each row. */
export function buildCsvRows<Row>(
  columns: readonly CsvColumn<Row>[],
  rows: readonly Row[],
): CsvCell[][] {
  return [
    columns.map(([title]) => title),
    ...rows.map((row) => columns.map(([, getCell]) => getCell(row))),
  ];
}

/**
 * UTF-8 with a byte order mark, which Excel needs to keep accents. Text that a spreadsheet would
 * run as a formula, such as `=1+1`, gets a leading apostrophe. Null is an empty cell.
 */
export function encodeCsvAsBase64(rows: CsvCell[][]): string {
  const text = stringify(rows, {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
  return Buffer.from(text).toString('base64');
}
