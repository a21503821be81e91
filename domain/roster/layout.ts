import { RefusalError } from '../refusals/refusal';
import { type Columns, countIdentityColumns, matchHeadings } from './columns';
import { isPersonName } from './names';
import { cleanCell, readColumns, readUnlabelledCells, type RosterRow } from './rosterRows';
import { ROSTER_LIMITS } from './rosterSchema';

/** Exports put a title, course details or notes above the headings. */
export const MAX_PREAMBLE_ROWS = 30;
const MAX_COLUMN_COUNT = 200;
/** A price list has a "Name" heading too, but fewer rows than this that read as people. */
const MIN_PERSON_RATIO = 0.25;

export type Sheet = readonly (readonly string[])[];

interface SheetRow {
  rowNumber: number;
  rawCells: readonly string[];
  cells: string[];
}

interface NumberedRow extends RosterRow {
  rowNumber: number;
}

interface Header {
  row: SheetRow;
  columns: Columns;
  score: number;
}

function isAddress(cell: string): boolean {
  return /\S@\S/.test(cell);
}

/** A full name has two words, or a script that is written without spaces. */
function describesPerson({ name, email, username }: RosterRow): boolean {
  const isFullName = isPersonName(name.replace(/\d/g, '')) && / |\p{Lo}/u.test(name);
  return isFullName || username !== '' || /^[^\s"<>@]+@[^\s"<>@]+$/.test(email);
}

/** Stops once there are certainly too many. */
function listTextRows(sheet: Sheet): SheetRow[] {
  const rows: SheetRow[] = [];
  for (const [index, rawCells] of sheet.entries()) {
    const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell && cleanCell(cell));
    if (cells.some(Boolean)) rows.push({ rowNumber: index + 1, rawCells, cells });
    if (rows.length > ROSTER_LIMITS.rowCount + MAX_PREAMBLE_ROWS) break;
  }
  return rows;
}

/**
 * The row with the most headings that name a person. The number of cells breaks a tie, because a
 * line such as "Instructor, Dana Okafor" above the table has fewer than the headings.
 */
function findHeader(rows: readonly SheetRow[]): Header | undefined {
  let header: Header | undefined;
  for (const row of rows.slice(0, MAX_PREAMBLE_ROWS)) {
    const columns = matchHeadings(row.cells);
    const identityCount = countIdentityColumns(columns);
    if (identityCount === 0 || row.cells.some(isAddress)) continue;
    const score = identityCount * MAX_COLUMN_COUNT + row.cells.filter(Boolean).length;
    if (score > (header?.score ?? 0)) header = { row, columns, score };
  }
  return header;
}

/** Higher for a sheet whose headings look more like a roster's, and 0 for one without any. */
export function scoreHeadings(sheet: Sheet): number {
  return findHeader(listTextRows(sheet))?.score ?? 0;
}

function readHeadedRows(rows: readonly SheetRow[]): NumberedRow[] | undefined {
  const header = findHeader(rows);
  if (!header) return undefined;
  const headerText = header.row.cells.join();
  return rows
    .filter(
      ({ rowNumber, cells }) => rowNumber > header.row.rowNumber && cells.join() !== headerText,
    )
    .map(({ rowNumber, cells }) => ({ ...readColumns(cells, header.columns), rowNumber }));
}

/** A pasted list has no headings. Most of its rows have an email or nothing but a full name. */
function readUnlabelledRows(rows: readonly SheetRow[]): NumberedRow[] | undefined {
  const isFullName = ({ cells, rawCells }: SheetRow): boolean =>
    cells.filter(Boolean).every(isPersonName) &&
    /^\P{Ll}.* \P{Ll}\S*$/u.test(readUnlabelledCells(rawCells).name);
  const personCount = rows.filter((row) => row.cells.some(isAddress) || isFullName(row)).length;
  if (personCount <= rows.length / 2) return undefined;
  return rows.flatMap(({ rowNumber, rawCells }) => {
    const textCells = rawCells.filter((cell) => cell.trim());
    // A mail program's recipient list has several people on one line.
    const people = textCells.every(isAddress) ? textCells.map((cell) => [cell]) : [rawCells];
    return people.map((cells) => ({ ...readUnlabelledCells(cells), rowNumber }));
  });
}

/** The rows of the first sheet with headings, or else of the first plain list of people. */
export function readDataRows(sheets: readonly Sheet[]): NumberedRow[] {
  const tables = sheets.map(listTextRows).filter((rows) => rows.length > 0);
  if (tables.length === 0) throw new RefusalError('roster_empty', 'No sheet has text');
  const rows =
    tables.map(readHeadedRows).find(Boolean) ?? tables.map(readUnlabelledRows).find(Boolean);
  if (!rows || rows.filter(describesPerson).length < rows.length * MIN_PERSON_RATIO) {
    throw new RefusalError('roster_columns_not_found', 'Too few rows have a name or an email');
  }
  if (rows.length === 0) throw new RefusalError('roster_empty', 'No row follows the headings');
  if (rows.length > ROSTER_LIMITS.rowCount) {
    throw new RefusalError('roster_too_many_rows', `rowCount exceeds ${ROSTER_LIMITS.rowCount}`);
  }
  return rows;
}
