import type { ColumnMeaning, Columns } from './columns';
import { formatFullName, isPersonName } from './names';

/** What one row says about a person, before validation. Missing values are empty. */
export interface RosterRow {
  name: string;
  email: string;
  username: string;
  status: string;
  role: string;
}

const EMPTY_MARKER = /^(?:-+|n\/a|#n\/a|none|null|undefined)$/i;
/** "Tom Hill <thill@example.edu>", as mail programs write it, with or without the brackets. */
const NAMED_ADDRESS = /^(.*?)[\s<(]*(?:mailto:)?([^\s<>()]*@[^\s<>()]*?)[>);,]*$/i;
/** Longer than any valid name or email. It also bounds the work of the patterns here. */
const MAX_CELL_LENGTH = 400;

/** Collapses white space, and removes invisible characters and a spreadsheet's text markers. */
export function cleanCell(cell: string): string {
  const text = cell
    .slice(0, MAX_CELL_LENGTH)
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1');
  return EMPTY_MARKER.test(text) ? '' : text;
}

function splitNamedAddress(cell: string): Pick<RosterRow, 'name' | 'email'> {
  const [, name = '', email = cell] = NAMED_ADDRESS.exec(cell) ?? [];
  return { name: formatFullName(cleanCell(name)), email };
}

export function readColumns(cells: readonly string[], columns: Columns): RosterRow {
  const getCell = (meaning: ColumnMeaning): string => cells[columns[meaning] ?? -1] ?? '';
  const hasBothNames = columns.firstName !== undefined && columns.lastName !== undefined;
  const joinedName = `${getCell('firstName')} ${getCell('lastName')}`.trim();
  const fullName = formatFullName(getCell('fullName'));
  const login = getCell('username');
  const emailCell = getCell('email') || (login.includes('@') ? login : '');
  // Only brackets mark a name here: "tom hill@example.edu" is a mistyped address.
  const address = /<|^mailto:/i.test(emailCell)
    ? splitNamedAddress(emailCell)
    : { name: '', email: emailCell };
  return {
    name: (hasBothNames && joinedName) || fullName || joinedName || address.name,
    email: address.email,
    username: login.includes('@') ? '' : login,
    status: getCell('status'),
    role: getCell('role'),
  };
}

/** For a list without headings: the cell with an "@" is the email, and text cells are the name. */
export function readUnlabelledCells(rawCells: readonly string[]): RosterRow {
  const cells = rawCells.map(cleanCell);
  const emailIndex = cells.findIndex((cell) => cell.includes('@'));
  const address = splitNamedAddress(cells[emailIndex] ?? '');
  const textCells = cells.map((cell, index) => (index === emailIndex ? address.name : cell));
  const firstIndex = textCells.findIndex(isPersonName);
  const [first = '', second = ''] = firstIndex < 0 ? [] : textCells.slice(firstIndex);
  // A typed "Hill, Tom" arrives as two cells. The space after its comma tells it from CSV.
  const isLastNameFirst = rawCells[firstIndex + 1]?.startsWith(' ');
  const isSplit = isPersonName(second) && (isLastNameFirst || !first.includes(' '));
  const name = isSplit ? [first, second].join(isLastNameFirst ? ', ' : ' ') : first;
  return { name: formatFullName(name), email: address.email, username: '', status: '', role: '' };
}
