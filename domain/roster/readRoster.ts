import { type Invitee, PersonIndex } from '../members/inviteeMatching';
import { RefusalError } from '../refusals/refusal';
import { emailSchema, TEXT_LIMITS } from '../schemas/fields';
import type { Role } from '../schemas/members';
import { countIdentityColumns, matchHeadings } from './columns';
import { isPersonName } from './names';
import { cleanCell, readColumns, readUnlabelledCells, type RosterRow } from './rosterRows';
import { type Roster, ROSTER_LIMITS, type SkipReason } from './rosterSchema';

/** Exports put a title, course details or notes above the headings. */
const MAX_PREAMBLE_ROWS = 30;
const MAX_COLUMN_COUNT = 200;

/** The rows that gradebooks and reports add among their students. */
const NON_PERSON_NAME =
  /^(?:points possible|test student|.*_previewuser|(?:grand |sub)?totals?\b.*|(?:class )?average)$/i;
const INACTIVE_STATUS =
  /^no$|drop|withdr|wait ?list|inactive|suspended|cancel|unavailable|not (?:enrol|regist)/i;
const STAFF_ROLE = /teacher|instructor|faculty|^ta$|teaching|observer|designer|grader|manager/i;

export interface RosterOptions {
  emailDomain?: string | null;
  /** The role being invited. Staff rows are skipped only from a student roster. */
  role?: Role;
}

type Sheet = readonly (readonly string[])[];

interface SheetRow {
  rowNumber: number;
  rawCells: readonly string[];
  cells: string[];
}

interface Layout {
  dataRows: SheetRow[];
  readRow: (row: SheetRow) => RosterRow;
}

const hasEmail = (row: SheetRow): boolean => row.cells.some((cell) => /\S@\S/.test(cell));

function findHeadedLayout(rows: SheetRow[]): Layout | null {
  const candidates = rows.slice(0, MAX_PREAMBLE_ROWS).map((row) => {
    const columns = matchHeadings(row.cells);
    return { row, columns, score: hasEmail(row) ? 0 : countIdentityColumns(columns) };
  });
  const bestScore = Math.max(1, ...candidates.map(({ score }) => score));
  const ties = candidates.filter(({ score }) => score === bestScore);
  // A line such as "Instructor, Dana Okafor" above the table has fewer cells than the headings.
  const countCells = ({ row }: { row: SheetRow }): number => row.cells.filter(Boolean).length;
  const header = ties.find((tie) => ties.every((other) => countCells(other) <= countCells(tie)));
  if (!header) return null;
  const headerText = header.row.cells.join();
  const dataRows = rows.filter(
    (row) => row.rowNumber > header.row.rowNumber && row.cells.join() !== headerText,
  );
  return { dataRows, readRow: (row) => readColumns(row.cells, header.columns) };
}

/** A pasted list has no headings. Most of its rows are an email or nothing but a full name. */
function findUnlabelledLayout(rows: SheetRow[]): Layout | null {
  const readRow = (row: SheetRow): RosterRow => readUnlabelledCells(row.rawCells);
  const isNameOnly = (row: SheetRow): boolean =>
    row.cells.filter(Boolean).every(isPersonName) &&
    /^\P{Ll}.* \P{Ll}\S*$/u.test(readRow(row).name);
  const personCount = rows.filter((row) => hasEmail(row) || isNameOnly(row)).length;
  return personCount > rows.length / 2 ? { dataRows: rows, readRow } : null;
}

function findSkipReason(row: RosterRow, invitee: Invitee, role: Role): SkipReason | null {
  if (NON_PERSON_NAME.test(row.name)) return 'not_a_person';
  if (INACTIVE_STATUS.test(row.status)) return 'not_enrolled';
  if (role === 'student' && STAFF_ROLE.test(row.role)) return 'not_a_student';
  if (!invitee.name && !invitee.email) return 'no_name_or_email';
  if (invitee.email && !emailSchema.safeParse(invitee.email).success) return 'invalid_email';
  const isValidName = row.name.length <= TEXT_LIMITS.name && /^$|\p{L}/u.test(row.name);
  return isValidName ? null : 'invalid_name';
}

function listTextRows(sheet: Sheet): SheetRow[] {
  const rows: SheetRow[] = [];
  for (const [index, rawCells] of sheet.entries()) {
    const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
    if (cells.some(Boolean)) rows.push({ rowNumber: index + 1, rawCells, cells });
    if (rows.length > ROSTER_LIMITS.rowCount + MAX_PREAMBLE_ROWS) break;
  }
  return rows;
}

/** Uses the first sheet with headings, or else the first that is a plain list of people. */
function findLayout(sheets: readonly Sheet[]): Layout {
  const tables = sheets.map(listTextRows).filter((rows) => rows.length > 0);
  if (tables.length === 0) throw new RefusalError('roster_empty', 'No sheet has text');
  const layout =
    tables.map(findHeadedLayout).find(Boolean) ?? tables.map(findUnlabelledLayout).find(Boolean);
  if (!layout) {
    throw new RefusalError('roster_columns_not_found', 'No row has a name or an email heading');
  }
  const rowCount = layout.dataRows.length;
  if (rowCount === 0) throw new RefusalError('roster_empty', 'No row follows the headings');
  if (rowCount > ROSTER_LIMITS.rowCount) {
    const message = `rowCount exceeds ${ROSTER_LIMITS.rowCount}`;
    throw new RefusalError('roster_too_many_rows', message);
  }
  return layout;
}

/** Reads the people in a file's sheets. Every row with text is an invitee or a skipped row. */
export function readRoster(
  sheets: readonly Sheet[],
  { emailDomain, role = 'student' }: RosterOptions = {},
): Roster {
  const { dataRows, readRow } = findLayout(sheets);
  const roster: Roster = { invitees: [], skippedRows: [], hasUsernames: false };
  const index = new PersonIndex<Invitee>();
  for (const sheetRow of dataRows) {
    const row = readRow(sheetRow);
    const derivedEmail = row.username && emailDomain ? `${row.username}@${emailDomain}` : '';
    const email = (row.email || derivedEmail).toLowerCase();
    const invitee = { name: row.name || null, email: email || null };
    const reason = findSkipReason(row, invitee, role) ?? (index.match(invitee) && 'duplicate');
    if (row.username && !row.email && reason !== 'not_a_person') roster.hasUsernames = true;
    if (reason) {
      const text = [row.name, row.email].filter(Boolean).join(' · ') || row.username;
      roster.skippedRows.push({ rowNumber: sheetRow.rowNumber, reason, text });
    } else {
      index.add(invitee);
      roster.invitees.push(invitee);
    }
  }
  return roster;
}
