import { exportStudentRecordCallable } from '@domain/callables/reports';
import { ALL_ROLES } from '@domain/schemas/members';
import { getLocalDate } from '@domain/time/zonedTime';

import { requireStudent } from '../core/authorization';
import { defineHandler } from '../core/handler';
import { consumeRateLimit } from '../core/rateLimit';
import { buildFileName, EXPORT_RATE_LIMIT, recordExport } from './exportSupport';
import { loadStudentRecord } from './loadStudentRecord';
import { renderPdfAsBase64 } from './pdf/renderPdf';
import { buildStudentDocument } from './pdf/studentDocument';

export const exportStudentRecordHandler = defineHandler(
  exportStudentRecordCallable,
  ALL_ROLES,
  async (context, { studentId }) => {
    const { database, caller, now } = context;
    const student = await requireStudent(database, caller, studentId);
    await consumeRateLimit(context, EXPORT_RATE_LIMIT);
    const record = await loadStudentRecord(context, student);
    const contentBase64 = await renderPdfAsBase64((findFont) =>
      buildStudentDocument(record, { exporter: caller, now, findFont }),
    );
    await recordExport(context, {
      subjectId: studentId,
      targetId: null,
      description: `Exported the clinical record of ${student.name}.`,
    });
    const today = getLocalDate(now, record.program.timeZone);
    return {
      fileName: buildFileName([student.name, 'clinical record', today], 'pdf'),
      contentType: 'application/pdf',
      contentBase64,
    };
  },
);
