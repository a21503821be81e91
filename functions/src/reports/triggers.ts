import type { CallableOptions } from 'firebase-functions/https';

import { LONG_CALL_TIMEOUT_MS } from '@domain/callables/reports';

import { createCallable } from '../core/triggers';
import {
  exportReportHandler,
  exportStudentRecordHandler,
  getReportHandler,
  getSkillsMatrixHandler,
  listAttentionItemsHandler,
  rebuildSummariesHandler,
} from './handlers';

/** Each request holds a whole cohort in memory, so few of them share an instance. */
const REPORT_OPTIONS: CallableOptions = {
  memory: '2GiB',
  concurrency: 4,
  timeoutSeconds: LONG_CALL_TIMEOUT_MS / 1000,
};

export const getReport = createCallable(getReportHandler, REPORT_OPTIONS);
export const getSkillsMatrix = createCallable(getSkillsMatrixHandler, REPORT_OPTIONS);
export const listAttentionItems = createCallable(listAttentionItemsHandler, REPORT_OPTIONS);
export const exportReport = createCallable(exportReportHandler, REPORT_OPTIONS);
export const exportStudentRecord = createCallable(exportStudentRecordHandler, REPORT_OPTIONS);
export const rebuildSummaries = createCallable(rebuildSummariesHandler, REPORT_OPTIONS);
