import { applyExpiry } from '@domain/attendance/expiry';
import { FLAG_LABELS } from '@domain/checkIn/flagText';
import { indexById, sortBy } from '@domain/data/lists';
import { RefusalError } from '@domain/refusals/refusal';
import { getCancelledLectureIds } from '@domain/reports/participation';
import type { CheckIn, CheckInStatus } from '@domain/schemas/checkIns';
import type { User } from '@domain/schemas/members';
import { type Cohort, SITE_TYPE_LABELS } from '@domain/schemas/program';
import { formatNumber } from '@domain/text';
import type { DateRange } from '@domain/time/dates';
import { getLocalDate, getLocalTime } from '@domain/time/zonedTime';

import { buildCsvRows, type CsvCell, type CsvColumn } from '../core/csv';
import type { MemberContext } from '../core/handler';

/** About 25 MB as base64, within a callable's 32 MB response. */
const MAX_ROW_COUNT = 75_000;

const STATUS_LABELS: Record<CheckInStatus, string> = {
  open: 'Checked in',
  closed: 'Awaiting verification',
  verified: 'Verified',
  rejected: 'Rejected',
  auto_closed: 'No check-out',
};

interface Row extends CheckIn {
  student: User | undefined;
  isCancelled: boolean;
}

function formatLocalTime(instant: number | null, timeZone: string): string | null {
  if (instant === null) return null;
  return `${getLocalDate(instant, timeZone)} ${getLocalTime(instant, timeZone)}`;
}

function getCountedMinutes({ status, isCancelled, durationMin }: Row): number {
  return status === 'verified' && !isCancelled ? (durationMin ?? 0) : 0;
}

const COLUMNS: CsvColumn<Row>[] = [
  ['Student', (row) => row.student?.name ?? null],
  ['Email', (row) => row.student?.email ?? null],
  ['Date', (row) => row.date],
  ['Session', (row) => row.sessionName],
  ['Site', (row) => row.siteName],
  ['Site type', (row) => SITE_TYPE_LABELS[row.siteType]],
  ['Checked in', (row) => formatLocalTime(row.inAt, row.timeZone)],
  ['Checked out', (row) => formatLocalTime(row.outAt, row.timeZone)],
  ['Time zone', (row) => row.timeZone],
  ['Minutes', (row) => row.durationMin],
  ['Status', (row) => (row.isCancelled ? 'Lecture cancelled' : STATUS_LABELS[row.status])],
  ['Verified minutes', (row) => (row.siteType === 'classroom' ? 0 : getCountedMinutes(row))],
  ['Classroom minutes', (row) => (row.siteType === 'classroom' ? getCountedMinutes(row) : 0)],
  ['Distance from site (m)', (row) => row.distanceM],
  ['Flags', (row) => row.flags.map((flag) => FLAG_LABELS[flag]).join('; ')],
  ['Student’s reason', (row) => row.flagReason],
  ['Recorded by', (row) => row.recordedBy?.name ?? null],
  ['Decided by', (row) => row.decidedBy?.name ?? null],
  ['Decided at', (row) => formatLocalTime(row.decidedAt, row.timeZone)],
];

/** A header, then one row for each of the cohort's check-ins, by student and time. */
export async function loadCheckInRows(
  { database, now }: MemberContext,
  cohort: Cohort,
  { startDate, endDate }: DateRange,
): Promise<CsvCell[][]> {
  const inCohort = [
    ['programId', '==', cohort.programId],
    ['cohortId', '==', cohort.id],
  ] as const;
  const [checkIns, lectures] = await Promise.all([
    database.list({
      collection: 'checkins',
      where: [...inCohort, ['date', '>=', startDate], ['date', '<=', endDate]],
      limit: MAX_ROW_COUNT + 1,
    }),
    database.list({ collection: 'lectures', where: [...inCohort, ['cancelled', '==', true]] }),
  ]);
  if (checkIns.length > MAX_ROW_COUNT) {
    throw new RefusalError('export_too_large', `The row count exceeds ${MAX_ROW_COUNT}`, {
      maxRowCount: formatNumber(MAX_ROW_COUNT),
    });
  }
  const studentIds = checkIns.map(({ studentId }) => studentId);
  const studentsById = indexById(await database.getAll('users', studentIds));
  const cancelledLectureIds = getCancelledLectureIds({ lectures });
  const rows = sortBy(checkIns, ({ inAt }) => inAt).map((checkIn) => ({
    ...applyExpiry(checkIn, now),
    student: studentsById.get(checkIn.studentId),
    isCancelled: cancelledLectureIds.has(checkIn.sessionId),
  }));
  const sortedRows = sortBy(rows, ({ student }) => student?.name ?? '');
  return buildCsvRows(COLUMNS, sortedRows);
}
