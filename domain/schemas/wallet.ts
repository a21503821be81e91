import { z } from 'zod';

import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  documentSchema,
  idSchema,
  instantSchema,
  studentDocumentSchema,
  TEXT_LIMITS,
  timeSchema,
  weekdaysSchema,
} from './fields';

export const credentialSchema = studentDocumentSchema.extend({
  /** The name of one of the program's `credentialTypes`, or the student's own text. */
  type: createRequiredTextSchema(TEXT_LIMITS.name, 'Choose a type'),
  issuer: createTextSchema(TEXT_LIMITS.name),
  number: createTextSchema(TEXT_LIMITS.name),
  issuedOn: dateSchema.nullable(),
  expiresOn: dateSchema.nullable(),
  /** Front and back photos, or one PDF. */
  filePaths: z.array(idSchema).max(2),
  mutationId: idSchema,
  updatedAt: instantSchema,
});
export type Credential = z.infer<typeof credentialSchema>;

export const reminderSchema = documentSchema.extend({
  userId: idSchema,
  rotationId: idSchema,
  weekdays: weekdaysSchema,
  /** Null follows the rotation's `dailyStart`. */
  time: timeSchema.nullable(),
  leadMin: z.number().int().min(0).max(1440),
  enabled: z.boolean(),
  mutationId: idSchema,
});
export type Reminder = z.infer<typeof reminderSchema>;
