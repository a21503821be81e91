import type { z } from 'zod';

import { exportReportCallable } from '@domain/callables/reports';
import { buildReport } from '@domain/reports/buildReport';
import type { Cohort } from '@domain/schemas/program';
import { formatDateRange } from '@domain/time/format';

import { requireProgramDocument } from '../core/authorization';
import { encodeCsvAsBase64 } from '../core/csv';
import { defineHandler, type MemberContext } from '../core/handler';
import { consumeRateLimit } from '../core/rateLimit';
import { loadCheckInRows } from './checkInCsv';
import { buildFileName, EXPORT_RATE_LIMIT, recordExport } from './exportSupport';
import { loadReportSource } from './loadReportSource';
import { buildCohortDocument } from './pdf/cohortDocument';
import { renderPdfAsBase64 } from './pdf/renderPdf';
import { buildStudentSummaryRows } from './studentSummaryCsv';

const CONTENT_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

async function buildContent(
  context: MemberContext,
  cohort: Cohort,
  request: z.output<typeof exportReportCallable.request>,
): Promise<{ noun: string; contentBase64: string }> {
  if (request.format === 'csv' && request.csvRows === 'checkIns') {
    const rows = await loadCheckInRows(context, cohort, request);
    return { noun: 'check-in detail', contentBase64: encodeCsvAsBase64(rows) };
  }
  const source = await loadReportSource(context, request);
  const report = buildReport(source, request, context.now);
  if (request.format === 'csv') {
    const rows = buildStudentSummaryRows(report);
    return { noun: 'student summary', contentBase64: encodeCsvAsBase64(rows) };
  }
  const contentBase64 = await renderPdfAsBase64((findFont) =>
    buildCohortDocument(source, request, report, {
      exporter: context.caller,
      now: context.now,
      findFont,
    }),
  );
  return { noun: 'report', contentBase64 };
}

export const exportReportHandler = defineHandler(
  exportReportCallable,
  ['coordinator'],
  async (context, request) => {
    const { database, caller } = context;
    const { cohortId, competencyId, startDate, endDate, format } = request;
    const cohort = await requireProgramDocument(database, caller, 'cohorts', cohortId);
    if (competencyId) await requireProgramDocument(database, caller, 'competencies', competencyId);
    await consumeRateLimit(context, EXPORT_RATE_LIMIT);
    const { noun, contentBase64 } = await buildContent(context, cohort, request);
    await recordExport(context, {
      subjectId: null,
      targetId: cohortId,
      description: `Exported the ${noun} of ${cohort.name}, ${formatDateRange(request)}, as ${format.toUpperCase()}.`,
    });
    return {
      fileName: buildFileName([cohort.name, noun, startDate, 'to', endDate], format),
      contentType: CONTENT_TYPES[format],
      contentBase64,
    };
  },
);
