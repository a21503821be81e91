import { COLLECTION_SCHEMAS, type CollectionName } from '@domain/data/collections';

import type { CallerName } from '../support/callers';

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

export const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
export type Operation = (typeof OPERATIONS)[number];
type Access = Partial<Record<Operation, CallerName[]>>;

const OWNER: CallerName[] = ['student'];
const COORDINATOR: CallerName[] = ['coordinator'];
const PARTICIPANTS: CallerName[] = ['student', 'evaluator'];
const RECORD_READERS: CallerName[] = ['student', 'evaluator', 'coordinator'];
const MEMBERS: CallerName[] = [
  'student',
  'otherStudent',
  'evaluator',
  'unassignedEvaluator',
  'coordinator',
];

const SETUP: Access = { get: MEMBERS, list: MEMBERS, create: COORDINATOR, update: COORDINATOR };
const SERVER_RECORD: Access = { get: RECORD_READERS, list: COORDINATOR };
const COORDINATOR_ONLY: Access = { get: COORDINATOR, list: COORDINATOR };

/**
 * Who may do what; everyone else is denied. `list` is a query of the whole program, and `update`
 * rewrites the sample's own fields. The sample forms are submitted, so they are locked.
 */
export const EXPECTED_ACCESS: Record<CollectionName, Access> = {
  activities: { get: RECORD_READERS, create: OWNER },
  attempts: { ...SERVER_RECORD, create: OWNER },
  auditEvents: COORDINATOR_ONLY,
  checkins: SERVER_RECORD,
  cohorts: SETUP,
  competencies: SETUP,
  corrections: SERVER_RECORD,
  credentials: { ...SERVER_RECORD, create: OWNER, update: OWNER, delete: OWNER },
  evaluations: SERVER_RECORD,
  excusedAbsences: SERVER_RECORD,
  invites: COORDINATOR_ONLY,
  lectures: SETUP,
  media: {},
  mediaChunks: {},
  messages: { get: PARTICIPANTS, list: PARTICIPANTS, create: PARTICIPANTS },
  monthlySummaries: SERVER_RECORD,
  openCheckIns: {},
  programs: { get: MEMBERS, update: COORDINATOR },
  rateLimits: {},
  reminders: { get: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  rotations: SERVER_RECORD,
  sbar: { get: RECORD_READERS, create: OWNER },
  sbarAssignments: SETUP,
  sites: SETUP,
  skills: { get: MEMBERS, list: MEMBERS },
  studentSkills: SERVER_RECORD,
  threadReads: { get: OWNER, create: OWNER, update: OWNER },
  threads: { get: PARTICIPANTS, create: PARTICIPANTS, update: PARTICIPANTS },
  users: { ...SERVER_RECORD, update: OWNER },
};
