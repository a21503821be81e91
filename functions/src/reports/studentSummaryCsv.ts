import { STUDENT_STATUS_LABELS } from '@domain/reports/figures';
import type { Report, StudentRow } from '@domain/reports/reportSchema';
import { SITE_TYPE_LABELS, siteTypeSchema } from '@domain/schemas/program';
import { formatPercent } from '@domain/text';
import { convertToHours } from '@domain/time/format';

import { buildCsvRows, type CsvCell, type CsvColumn } from '../core/csv';

type Column = CsvColumn<StudentRow>;

const COLUMNS: Column[] = [
  ['Student', (row) => row.name],
  ['Email', (row) => row.email],
  ['Verified hours', (row) => convertToHours(row.verifiedMinutes)],
  ['Verified minutes', (row) => row.verifiedMinutes],
  ...siteTypeSchema.options.map((siteType): Column => [
    `${SITE_TYPE_LABELS[siteType]} hours`,
    (row) => convertToHours(row.verifiedMinutesBySiteType[siteType]),
  ]),
  ['Pending hours', (row) => convertToHours(row.pendingMinutes)],
  ['Scheduled hours so far', (row) => convertToHours(row.scheduledMinutes)],
  ['Attendance', (row) => (row.attendanceRate === null ? null : formatPercent(row.attendanceRate))],
  ['Present', (row) => row.presentCount],
  ['Of which late', (row) => row.lateCount],
  ['Absent', (row) => row.absentCount],
  ['Excused', (row) => row.excusedCount],
  ['Awaiting a decision', (row) => row.pendingCount],
  ['Skills complete', (row) => row.completedSkillCount],
  ['Skills required', (row) => row.requiredSkillCount],
  ['Status', (row) => STUDENT_STATUS_LABELS[row.status]],
];

export function buildStudentSummaryRows({ students }: Report): CsvCell[][] {
  return buildCsvRows(COLUMNS, students);
}
