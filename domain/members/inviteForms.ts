import { z } from 'zod';

import { ROSTER_LIMITS } from '../roster/rosterSchema';
import { createRequiredTextSchema, emailSchema, TEXT_LIMITS } from '../schemas/fields';
import { roleSchema } from '../schemas/members';
import { INVITE_CODE_LENGTH, isWellFormedInviteCode, normalizeInviteCode } from './inviteCodes';

export const redeemFormSchema = z.object({
  code: z
    .string()
    .transform(normalizeInviteCode)
    .refine(isWellFormedInviteCode, `Enter the ${INVITE_CODE_LENGTH} letters and numbers`),
  displayName: createRequiredTextSchema(TEXT_LIMITS.name, 'Enter your name'),
});

/** A role, and the cohort that a student needs. */
export const roleFormSchema = z
  .object({ role: roleSchema, cohortId: z.string().nullable() })
  .refine(({ role, cohortId }) => role !== 'student' || cohortId !== null, {
    path: ['cohortId'],
    message: 'Choose a cohort',
  });
export type RoleFormValues = z.infer<typeof roleFormSchema>;

export const inviteFormSchema = roleFormSchema.safeExtend({
  name: createRequiredTextSchema(TEXT_LIMITS.name, 'Enter a name'),
  email: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(emailSchema.nullable()),
});

export const rosterFormSchema = roleFormSchema.safeExtend({
  pastedText: z.string().max(ROSTER_LIMITS.byteCount, 'Paste 2,000 rows or fewer'),
});
