import { type Invitee, PersonIndex } from '../members/inviteeMatching';
import { emailSchema, TEXT_LIMITS } from '../schemas/fields';
import type { Role } from '../schemas/members';
import { readDataRows, type Sheet } from './layout';
import type { RosterRow } from './rosterRows';
import type { Roster, SkipReason } from './rosterSchema';

/** The rows that gradebooks and reports add among their students. */
const NON_PERSON_NAME =
  /^(?:points possible|test student|.*_previewuser|(?:grand |sub)?totals?\b.*|(?:class )?average)$/i;
const INACTIVE_STATUS =
  /^no$|drop|withdr|wait ?list|inactive|suspended|cancel|unavailable|not (?:enrol|regist)/i;
const STAFF_ROLE = /teacher|instructor|faculty|^ta$|teaching|observer|designer|grader|manager/i;

/** No letters, or the remains of markup or terminal output. */
const INVALID_NAME = /^\P{L}+$|[\p{Cc}<>]/u;

export interface RosterOptions {
  emailDomain?: string | null;
  /** The role being invited. Staff rows are skipped only from a student roster. */
  role?: Role;
}

function findSkipReason(row: RosterRow, invitee: Invitee, role: Role): SkipReason | null {
  if (NON_PERSON_NAME.test(row.name)) return 'not_a_person';
  if (INACTIVE_STATUS.test(row.status)) return 'not_enrolled';
  if (role === 'student' && STAFF_ROLE.test(row.role)) return 'not_a_student';
  if (!invitee.name && !invitee.email) return 'no_name_or_email';
  if (invitee.email && !emailSchema.safeParse(invitee.email).success) return 'invalid_email';
  const isValidName = row.name.length <= TEXT_LIMITS.name && !INVALID_NAME.test(row.name);
  return isValidName ? null : 'invalid_name';
}

/** Reads the people in a file's sheets. Every row with text is an invitee or a skipped row. */
export function readRoster(
  sheets: readonly Sheet[],
  { emailDomain, role = 'student' }: RosterOptions = {},
): Roster {
  const roster: Roster = { invitees: [], skippedRows: [], hasUsernames: false };
  const index = new PersonIndex<Invitee>();
  for (const row of readDataRows(sheets)) {
    const derivedEmail = row.username && emailDomain ? `${row.username}@${emailDomain}` : '';
    const email = (row.email || derivedEmail).toLowerCase();
    const invitee = { name: row.name || null, email: email || null };
    const reason = findSkipReason(row, invitee, role) ?? (index.match(invitee) && 'duplicate');
    if (row.username && !row.email && reason !== 'not_a_person') roster.hasUsernames = true;
    if (reason) {
      const text = [row.name, row.email].filter(Boolean).join(' · ') || row.username;
      roster.skippedRows.push({ rowNumber: row.rowNumber, reason, text });
    } else {
      index.add(invitee);
      roster.invitees.push(invitee);
    }
  }
  return roster;
}
