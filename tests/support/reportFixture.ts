import type { ReportFilters } from '@domain/reports/reportSchema';
import { listDates } from '@domain/time/dates';
import { getReportHandler } from '@functions/reports/handlers';

import { callHandler } from './handlers';
import { InMemoryDatabase } from './InMemoryDatabase';
import { createTestProgram, parseLocalTime } from './testProgram';

export const TERM = { startDate: '2027-03-01', endDate: '2027-05-31' };

export function listMarchDates(firstDay: number, lastDay: number) {
  return listDates({ startDate: '2027-03-01', endDate: '2027-03-31' }).slice(firstDay - 1, lastDay);
}

export async function createReportFixture(options: Parameters<typeof createTestProgram>[1] = {}) {
  const database = new InMemoryDatabase();
  const setup = await createTestProgram(database, { term: TERM, ...options });
  const defaultFilters = { cohortId: setup.cohort.id, ...TERM };
  const getReport = async (localTime: string, filters: Partial<ReportFilters> = {}) => {
    const context = { database, caller: setup.coordinator, now: parseLocalTime(localTime) };
    const report = await callHandler(getReportHandler, context, { ...defaultFilters, ...filters });
    return { ...report, row: report.students.find((row) => row.studentId === setup.student.id) };
  };
  return { database, setup, defaultFilters, getReport };
}
