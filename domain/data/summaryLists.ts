import { z } from 'zod';

import { idSchema } from '../schemas/fields';
import {
  checkInEntrySchema,
  evaluationEntrySchema,
  excusedAbsenceEntrySchema,
} from '../schemas/summaries';

/** A monthly summary's entries without their ids. A map keyed by id is much slower to build. */
export const summaryListsSchema = z.object({
  studentId: idSchema,
  checkIns: z.array(checkInEntrySchema),
  excusedAbsences: z.array(excusedAbsenceEntrySchema),
  evaluations: z.array(evaluationEntrySchema),
});
export type SummaryLists = z.infer<typeof summaryListsSchema>;

/** Each value of `storedEntries` is one entry as JSON. A summary omits a map that it never used. */
function parseEntryList(storedEntries: unknown): unknown {
  return JSON.parse(`[${Object.values(storedEntries ?? {}).join()}]`);
}

/** Returns the input of `summaryListsSchema`. */
export function deserializeSummaryLists(storedFields: Record<string, unknown>): unknown {
  return {
    studentId: storedFields.studentId,
    checkIns: parseEntryList(storedFields.checkIns),
    excusedAbsences: parseEntryList(storedFields.excusedAbsences),
    evaluations: parseEntryList(storedFields.evaluations),
  };
}
