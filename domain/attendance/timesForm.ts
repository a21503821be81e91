import { z } from 'zod';

import { attendanceReasonSchema } from '../callables/attendance';
import { getRefusalText } from '../refusals/refusal';
import { timeSchema } from '../schemas/fields';
import { findTimesViolation, resolveSessionTimes, type SessionPeriod } from './sessionTimes';

const timesFieldsSchema = z.object({
  inTime: z.string('Choose a time').pipe(timeSchema),
  outTime: timeSchema.nullable(),
  reason: attendanceReasonSchema,
});
export type TimesFormValues = z.infer<typeof timesFieldsSchema>;

interface TimesFormOptions {
  isCheckOutRequired: boolean;
  getNow: () => number;
}

/** The form of a correction and of recorded attendance. It applies the server's rules. */
export function createTimesFormSchema(
  session: SessionPeriod,
  { isCheckOutRequired, getNow }: TimesFormOptions,
): typeof timesFieldsSchema {
  return timesFieldsSchema.superRefine(({ inTime, outTime }, context) => {
    const addError = (field: keyof TimesFormValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (isCheckOutRequired && outTime === null) return addError('outTime', 'Choose a time');
    const times = resolveSessionTimes(session, inTime, outTime);
    const violation = findTimesViolation(times, session, getNow());
    if (violation) addError(outTime === null ? 'inTime' : 'outTime', getRefusalText(violation));
  });
}
