import { getReportCallable, getSkillsMatrixCallable } from '@domain/callables/reports';
import { buildReport } from '@domain/reports/buildReport';
import { buildSkillsMatrix } from '@domain/reports/skillCounts';

import { defineHandler } from '../core/handler';
import { loadReportSource } from './loadReportSource';

export const getReportHandler = defineHandler(
  getReportCallable,
  ['coordinator'],
  async (context, filters) =>
    buildReport(await loadReportSource(context, filters), filters, context.now),
);

export const getSkillsMatrixHandler = defineHandler(
  getSkillsMatrixCallable,
  ['coordinator'],
  async (context, filters) => buildSkillsMatrix(await loadReportSource(context, filters), filters),
);
