import { z } from 'zod';

/** Maximum text lengths in characters. firestore.rules enforces the same values. */
export const TEXT_LIMITS = {
  name: 100,
  title: 120,
  code: 30,
  email: 254,
  address: 200,
  reason: 500,
  notes: 2000,
} as const;

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/, 'Choose an option');
/** Epoch milliseconds up to the year 2100. Field names end in `At`. */
export const instantSchema = z.number().int().min(0).max(4_102_444_800_000);
/** `YYYY-MM-DD` in the site's or program's time zone. */
export const dateSchema = z.iso
  .date('Choose a date')
  .regex(/^20\d\d-/, 'Choose a date between 2000 and 2099');
/** `HH:mm`, 24-hour. */
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time');
/** 0 (Sunday) to 6. */
export const weekdaysSchema = z.array(z.number().int().min(0).max(6)).max(7);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(TEXT_LIMITS.email, 'This email address is too long')
  .pipe(z.email('Enter an email address, like name@school.edu'));

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength.toLocaleString('en-US')} characters or fewer`);
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** `id` is the document's key: added on read, never stored as a field. */
export const documentSchema = z.object({ id: idSchema, programId: idSchema });
export const studentDocumentSchema = documentSchema.extend({ studentId: idSchema });

/** The user who made a change, with their name at that time. */
export const actorSchema = z.object({ id: idSchema, name: z.string() });
export type Actor = z.infer<typeof actorSchema>;
