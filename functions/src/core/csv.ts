import { stringify } from 'csv-stringify/sync';

export type CsvCell = string | number | null;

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
