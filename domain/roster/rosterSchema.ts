import { z } from 'zod';

export const ROSTER_LIMITS = { byteCount: 2 * 1024 * 1024, rowCount: 2000 } as const;

const skipReasonSchema = z.enum([
  'duplicate',
  'invalid_email',
  'invalid_name',
  'no_name_or_email',
  'not_a_person',
  'not_enrolled',
  'not_a_student',
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

export const rosterSchema = z.object({
  invitees: z.array(z.object({ name: z.string().nullable(), email: z.string().nullable() })),
  /** `rowNumber` starts at 1, as in a spreadsheet. `text` is the row's name and email. */
  skippedRows: z.array(
    z.object({ rowNumber: z.number(), reason: skipReasonSchema, text: z.string() }),
  ),
  /** True when a row has a username but no email, so that `emailDomain` applies. */
  hasUsernames: z.boolean(),
});
export type Roster = z.infer<typeof rosterSchema>;

/** Accepts "school.edu" and "@school.edu". */
export const emailDomainSchema = z
  .string()
  .max(100, 'This domain is too long')
  .transform((text) => text.trim().toLowerCase().replace(/^@/, ''))
  .pipe(z.string().regex(z.regexes.domain, 'Enter a domain, like school.edu'));
