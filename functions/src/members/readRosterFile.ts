import { RefusalError } from '@domain/refusals/refusal';
import { readRoster, type RosterOptions } from '@domain/roster/readRoster';
import { type Roster, ROSTER_LIMITS } from '@domain/roster/rosterSchema';

import { readTextSheet } from './readTextSheet';
import { isZipArchive, readWorkbookSheets } from './readWorkbookSheets';

/** The content decides the format, because exports often carry the wrong extension. */
export async function readRosterFile(bytes: Buffer, options: RosterOptions = {}): Promise<Roster> {
  if (bytes.length > ROSTER_LIMITS.byteCount) {
    const message = `byteCount must be at most ${ROSTER_LIMITS.byteCount}, is ${bytes.length}`;
    throw new RefusalError('roster_too_large', message);
  }
  const sheets = isZipArchive(bytes)
    ? await readWorkbookSheets(bytes)
    : [await readTextSheet(bytes)];
  return readRoster(sheets, options);
}
