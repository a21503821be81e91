import { z } from 'zod';

import { attentionItemSchema } from '../reports/attention';
import { reportFiltersSchema, reportSchema, skillsMatrixSchema } from '../reports/reportSchema';
import { idSchema } from '../schemas/fields';
import { defineCallable } from './definition';

/** The time that both the app and the function allow for an export or a rebuild. */
export const LONG_CALL_TIMEOUT_MS = 120_000;
export const MAX_REBUILT_STUDENTS = 10;

const exportedFileSchema = z.object({
  fileName: z.string(),
  contentType: z.string(),
  contentBase64: z.string(),
});
export type ReportFile = z.infer<typeof exportedFileSchema>;

export const getReportCallable = defineCallable('getReport', reportFiltersSchema, reportSchema);

export const getSkillsMatrixCallable = defineCallable(
  'getSkillsMatrix',
  reportFiltersSchema,
  skillsMatrixSchema,
);

export const listAttentionItemsCallable = defineCallable(
  'listAttentionItems',
  z.object({}),
  z.object({ items: z.array(attentionItemSchema) }),
);

export const exportReportCallable = defineCallable(
  'exportReport',
  reportFiltersSchema.safeExtend({
    format: z.enum(['pdf', 'csv']),
    /** What one row of a CSV is. A PDF ignores it. */
    csvRows: z.enum(['students', 'checkIns']).default('students'),
  }),
  exportedFileSchema,
);

export const exportStudentRecordCallable = defineCallable(
  'exportStudentRecord',
  z.object({ studentId: idSchema }),
  exportedFileSchema,
);

export const rebuildSummariesCallable = defineCallable(
  'rebuildSummaries',
  z.object({ studentIds: z.array(idSchema).min(1).max(MAX_REBUILT_STUDENTS) }),
  z.object({ changedSummaryCount: z.number().int() }),
);
