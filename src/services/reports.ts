import type { z } from 'zod';

import {
  exportReportCallable,
  exportStudentRecordCallable,
  LONG_CALL_TIMEOUT_MS,
  MAX_REBUILT_STUDENTS,
  rebuildSummariesCallable,
  type ReportFile,
} from '@domain/callables/reports';
import { splitIntoChunks } from '@domain/data/query';

import { callFunction } from './functions';

type ExportRequest = z.input<typeof exportReportCallable.request>;

export function exportReport(request: ExportRequest): Promise<ReportFile> {
  return callFunction(exportReportCallable, request, LONG_CALL_TIMEOUT_MS);
}

export function exportStudentRecord(studentId: string): Promise<ReportFile> {
  return callFunction(exportStudentRecordCallable, { studentId }, LONG_CALL_TIMEOUT_MS);
}

/** Resolves to the number of monthly summaries that differed from their source records. */
export async function rebuildSummaries(
  studentIds: readonly string[],
  onProgress: (rebuiltStudentCount: number) => void,
): Promise<number> {
  let rebuiltStudentCount = 0;
  let changedSummaryCount = 0;
  for (const chunk of splitIntoChunks(studentIds, MAX_REBUILT_STUDENTS)) {
    const request = { studentIds: chunk };
    const result = await callFunction(rebuildSummariesCallable, request, LONG_CALL_TIMEOUT_MS);
    changedSummaryCount += result.changedSummaryCount;
    rebuiltStudentCount += chunk.length;
    onProgress(rebuiltStudentCount);
  }
  return changedSummaryCount;
}
