import { z } from 'zod';

import { actorSchema, dateSchema, idSchema, instantSchema, studentDocumentSchema } from './fields';
import { siteTypeSchema } from './program';

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** Null when the operating system reports none. */
  accuracyM: z.number().nullable(),
  mocked: z.boolean(),
});
export type Position = z.infer<typeof positionSchema>;

export const checkInFlagSchema = z.enum([
  'out_of_radius',
  'no_position',
  'low_accuracy',
  'over_16_hours',
  'mocked_location',
  'clock_skew',
  'check_out_location_invalid',
]);
export type CheckInFlag = z.infer<typeof checkInFlagSchema>;

export const checkInStatusSchema = z.enum([
  'open',
  'closed',
  'verified',
  'rejected',
  'auto_closed',
]);
export type CheckInStatus = z.infer<typeof checkInStatusSchema>;

/** A change after the student's own taps, which the check-in's fields already describe. */
const checkInEventSchema = z.object({
  type: z.enum([
    'auto_closed',
    'recorded',
    'correction_requested',
    'correction_approved',
    'correction_returned',
    'adjusted',
    'verified',
    'rejected',
    'reopened',
  ]),
  /** Null for the scheduled function. */
  actor: actorSchema.nullable(),
  occurredAt: instantSchema,
  note: z.string(),
  /** The times that this event replaced, if it changed them. */
  previousTimes: z.object({ inAt: instantSchema, outAt: instantSchema.nullable() }).nullable(),
});
export type CheckInEvent = z.infer<typeof checkInEventSchema>;

/** Site and session fields are copies of the values that applied at the tap. */
export const checkInSchema = studentDocumentSchema.extend({
  kind: z.enum(['rotation', 'lecture']),
  rotationId: idSchema.nullable(),
  lectureId: idSchema.nullable(),
  sessionId: idSchema,
  sessionName: z.string(),
  cohortId: idSchema,
  siteId: idSchema,
  siteName: z.string(),
  siteType: siteTypeSchema,
  radiusM: z.number(),
  timeZone: z.string(),
  /** The local date on which the session starts. */
  date: dateSchema,
  scheduledStartAt: instantSchema,
  scheduledEndAt: instantSchema,
  /** True on a day that the rotation's weekly schedule does not include. */
  isExtraDay: z.boolean(),
  inAt: instantSchema,
  outAt: instantSchema.nullable(),
  closesAt: instantSchema,
  /** Server times at which the two taps arrived. */
  receivedAt: instantSchema,
  outReceivedAt: instantSchema.nullable(),
  inLat: z.number().nullable(),
  inLng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  distanceM: z.number().nullable(),
  outDistanceM: z.number().nullable(),
  flags: z.array(checkInFlagSchema),
  flagged: z.boolean(),
  flagReason: z.string().nullable(),
  durationMin: z.number().int().nullable(),
  status: checkInStatusSchema,
  /** The educator who recorded the attendance, when the student did not tap. */
  recordedBy: actorSchema.nullable(),
  decidedBy: actorSchema.nullable(),
  decidedAt: instantSchema.nullable(),
  history: z.array(checkInEventSchema),
});
export type CheckIn = z.infer<typeof checkInSchema>;

/** `id` is the student's id. Every transaction that changes a student's times locks it. */
export const openCheckInSchema = studentDocumentSchema.extend({ checkInId: idSchema.nullable() });
