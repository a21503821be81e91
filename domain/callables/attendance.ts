import { z } from 'zod';

import { DAY_STATUSES } from '../attendance/studentDays';
import { positionSchema } from '../schemas/checkIns';
import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  TEXT_LIMITS,
} from '../schemas/fields';
import { countDaysBetween } from '../time/dates';
import { defineCallable, emptyResponseSchema } from './definition';

const MAX_ATTENDANCE_DAY_COUNT = 6 * 366;

export const attendanceReasonSchema = createRequiredTextSchema(TEXT_LIMITS.reason, 'Give a reason');

/** One rotation day or one lecture. */
const sessionKeySchema = z.union([
  z.strictObject({ rotationId: idSchema, date: dateSchema }),
  z.strictObject({ lectureId: idSchema }),
]);
export type SessionKey = z.infer<typeof sessionKeySchema>;

export const correctionRequestSchema = z.object({
  /** Generated on the device. A repeated id changes nothing. */
  correctionId: idSchema,
  /** A stored check-in, or the session of a queued tap that the server refused. */
  target: z.union([
    z.strictObject({ checkInId: idSchema }),
    z.strictObject({ session: sessionKeySchema, position: positionSchema.nullable() }),
  ]),
  proposedInAt: instantSchema,
  proposedOutAt: instantSchema,
  reason: attendanceReasonSchema,
});
export type CorrectionRequest = z.infer<typeof correctionRequestSchema>;

export const requestCorrectionCallable = defineCallable(
  'requestCorrection',
  correctionRequestSchema,
  emptyResponseSchema,
);

const studentSessionSchema = z.object({ studentId: idSchema, session: sessionKeySchema });

export const recordAttendanceCallable = defineCallable(
  'recordAttendance',
  studentSessionSchema.extend({
    /** Generated on the device. A repeated id changes nothing. */
    checkInId: idSchema,
    inAt: instantSchema,
    /** Null while the student is still there: the check-in is then open, and verified later. */
    outAt: instantSchema.nullable(),
    reason: attendanceReasonSchema,
  }),
  emptyResponseSchema,
);

export const excuseAbsenceCallable = defineCallable(
  'excuseAbsence',
  studentSessionSchema.extend({ reason: attendanceReasonSchema }),
  emptyResponseSchema,
);

export const removeExcuseCallable = defineCallable(
  'removeExcuse',
  studentSessionSchema,
  emptyResponseSchema,
);

export const setRotationDayCancelledCallable = defineCallable(
  'setRotationDayCancelled',
  z.object({ rotationId: idSchema, date: dateSchema, isCancelled: z.boolean() }),
  emptyResponseSchema,
);

const studentDaySchema = z.object({
  session: z.object({
    id: idSchema,
    kind: z.enum(['rotation', 'lecture']),
    rotationId: idSchema.nullable(),
    lectureId: idSchema.nullable(),
    name: z.string(),
    cohortId: idSchema,
    siteId: idSchema,
    timeZone: z.string(),
    date: dateSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
    state: z.enum(['scheduled', 'unscheduled', 'cancelled', 'holiday']),
  }),
  status: z.enum(DAY_STATUSES),
  checkInId: idSchema.nullable(),
  durationMin: z.number(),
});

export const getStudentAttendanceCallable = defineCallable(
  'getStudentAttendance',
  z
    .object({
      studentId: idSchema,
      startDate: dateSchema,
      endDate: dateSchema,
      /** Keeps only this cohort's sessions, as its report does. */
      cohortId: idSchema.optional(),
    })
    .refine(({ startDate, endDate }) => {
      const dayCount = countDaysBetween(startDate, endDate);
      return dayCount >= 0 && dayCount < MAX_ATTENDANCE_DAY_COUNT;
    }, `endDate must be on or after startDate, by fewer than ${MAX_ATTENDANCE_DAY_COUNT} days`),
  z.object({
    days: z.array(studentDaySchema),
    totals: z.object({
      presentCount: z.number(),
      lateCount: z.number(),
      absentCount: z.number(),
      excusedCount: z.number(),
      pendingCount: z.number(),
      attendanceRate: z.number().nullable(),
    }),
  }),
);
