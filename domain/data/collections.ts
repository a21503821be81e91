import type { z } from 'zod';

import { correctionSchema, excusedAbsenceSchema, lectureSchema } from '../schemas/attendance';
import { messageSchema, threadReadSchema, threadSchema } from '../schemas/chat';
import { checkInSchema, openCheckInSchema } from '../schemas/checkIns';
import { auditEventSchema, evaluationSchema } from '../schemas/evaluations';
import { mediaChunkSchema, mediaSchema } from '../schemas/media';
import { inviteSchema, rateLimitSchema, userSchema } from '../schemas/members';
import { cohortSchema, programSchema, siteSchema } from '../schemas/program';
import {
  activitySchema,
  attemptSchema,
  sbarAssignmentSchema,
  sbarSchema,
} from '../schemas/records';
import { rotationSchema } from '../schemas/rotations';
import { competencySchema, skillSchema, studentSkillSchema } from '../schemas/skills';
import { monthlySummarySchema } from '../schemas/summaries';
import { credentialSchema, reminderSchema } from '../schemas/wallet';

export const COLLECTION_SCHEMAS = {
  activities: activitySchema,
  attempts: attemptSchema,
  auditEvents: auditEventSchema,
  checkins: checkInSchema,
  cohorts: cohortSchema,
  competencies: competencySchema,
  corrections: correctionSchema,
  credentials: credentialSchema,
  evaluations: evaluationSchema,
  excusedAbsences: excusedAbsenceSchema,
  invites: inviteSchema,
  lectures: lectureSchema,
  media: mediaSchema,
  mediaChunks: mediaChunkSchema,
  messages: messageSchema,
  monthlySummaries: monthlySummarySchema,
  openCheckIns: openCheckInSchema,
  programs: programSchema,
  rateLimits: rateLimitSchema,
  reminders: reminderSchema,
  rotations: rotationSchema,
  sbar: sbarSchema,
  sbarAssignments: sbarAssignmentSchema,
  sites: siteSchema,
  skills: skillSchema,
  studentSkills: studentSkillSchema,
  threadReads: threadReadSchema,
  threads: threadSchema,
  users: userSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export type DocumentOf<C extends CollectionName> = z.infer<(typeof COLLECTION_SCHEMAS)[C]>;

/** `messages` is the only subcollection, so it is the only one that needs `threadId`. */
export function getCollectionPath(collection: CollectionName, threadId?: string): string {
  return collection === 'messages' ? `threads/${threadId}/messages` : collection;
}

export function getDocumentPath<C extends CollectionName>(
  collection: C,
  document: DocumentOf<C>,
): string {
  const { id, threadId } = document as { id: string; threadId?: string };
  return `${getCollectionPath(collection, threadId)}/${id}`;
}
