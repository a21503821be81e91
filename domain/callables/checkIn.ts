import { z } from 'zod';

import { positionSchema } from '../schemas/checkIns';
import { createTextSchema, idSchema, instantSchema, TEXT_LIMITS } from '../schemas/fields';
import { defineCallable, emptyResponseSchema } from './definition';

/** What the device stores for a tap. `sentAt` is added at each send. */
export const checkOutTapSchema = z.object({
  checkInId: idSchema,
  position: positionSchema.nullish(),
  occurredAt: instantSchema,
});

export const checkInTapSchema = checkOutTapSchema.extend({
  rotationId: idSchema.nullish(),
  lectureId: idSchema.nullish(),
  flagReason: createTextSchema(TEXT_LIMITS.reason).nullish(),
});

export const createCheckInCallable = defineCallable(
  'createCheckIn',
  checkInTapSchema
    .extend({ sentAt: instantSchema })
    .refine(
      ({ rotationId, lectureId }) => Boolean(rotationId) !== Boolean(lectureId),
      'Exactly one of rotationId and lectureId is required',
    ),
  emptyResponseSchema,
);

export const closeCheckInCallable = defineCallable(
  'closeCheckIn',
  checkOutTapSchema.extend({ sentAt: instantSchema }),
  emptyResponseSchema,
);
