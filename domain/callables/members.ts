import { z } from 'zod';

import { MAX_WRITES_PER_COMMIT } from '../data/query';
import { emailDomainSchema, ROSTER_LIMITS, rosterSchema } from '../roster/rosterSchema';
import { rotationRequestSchema } from '../rotations/rotationRequest';
import {
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  TEXT_LIMITS,
} from '../schemas/fields';
import { roleSchema } from '../schemas/members';
import { defineCallable, emptyResponseSchema } from './definition';

/** One transaction renews or revokes this many invites. */
export const MAX_UPDATED_INVITES = MAX_WRITES_PER_COMMIT;
const MAX_EXPORTED_INVITES = 10_000;

const inviteeSchema = z.object({
  name: createTextSchema(TEXT_LIMITS.name).nullish(),
  email: emailSchema.nullish(),
});

const issuedInviteSchema = z.object({
  code: z.string(),
  isNew: z.boolean(),
  expiresAt: instantSchema,
});
export type IssuedInvite = z.infer<typeof issuedInviteSchema>;

export const createInvitesCallable = defineCallable(
  'createInvites',
  z.object({
    role: roleSchema,
    cohortId: idSchema.nullish(),
    invitees: z.array(inviteeSchema).min(1).max(ROSTER_LIMITS.rowCount),
  }),
  /** One for each invitee who is not a member. An earlier pending invite keeps its code. */
  z.object({ invites: z.array(issuedInviteSchema) }),
);

const inviteCodesSchema = z.object({ codes: z.array(idSchema).min(1).max(MAX_UPDATED_INVITES) });

export const renewInvitesCallable = defineCallable(
  'renewInvites',
  inviteCodesSchema,
  emptyResponseSchema,
);

export const revokeInvitesCallable = defineCallable(
  'revokeInvites',
  inviteCodesSchema,
  emptyResponseSchema,
);

export const exportInvitesCallable = defineCallable(
  'exportInvites',
  z.object({ codes: z.array(idSchema).min(1).max(MAX_EXPORTED_INVITES) }),
  z.object({ fileName: z.string(), contentBase64: z.string() }),
);

export const redeemInviteCallable = defineCallable(
  'redeemInvite',
  z.object({
    code: z.string().max(TEXT_LIMITS.name),
    displayName: createTextSchema(TEXT_LIMITS.name).nullish(),
  }),
  emptyResponseSchema,
);

export const updateMemberCallable = defineCallable(
  'updateMember',
  z.object({
    userId: idSchema,
    status: z.enum(['active', 'deactivated']).optional(),
    role: roleSchema.optional(),
    cohortId: idSchema.optional(),
    membershipStartDate: dateSchema.optional(),
  }),
  emptyResponseSchema,
);

export const saveRotationCallable = defineCallable(
  'saveRotation',
  rotationRequestSchema,
  emptyResponseSchema,
);

export const previewRosterCallable = defineCallable(
  'previewRoster',
  z.object({
    fileName: z.string().max(255),
    /** The handler limits the decoded size, so that the refusal can name the cause. */
    contentBase64: z.string(),
    emailDomain: emailDomainSchema.nullish(),
    role: roleSchema.optional(),
  }),
  /** `statuses` has one entry for each of `invitees`. */
  rosterSchema.extend({ statuses: z.array(z.enum(['new', 'invited', 'member'])) }),
);
export type RosterPreview = z.infer<typeof previewRosterCallable.response>;
