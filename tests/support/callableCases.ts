import { buildAttempt, buildCheckIn, buildSkill, createRandomId } from '@dev/seed/factories';
import { getRotationSession } from '@domain/schedule/sessions';
import type { User } from '@domain/schemas/members';
import { addDays } from '@domain/time/dates';
import { getLocalDate } from '@domain/time/zonedTime';
import type { Database } from '@functions/core/database';
import type { Handler } from '@functions/core/handler';
import { writeCheckIn } from '@functions/core/summarizedWrites';
import * as handlers from '@functions/handlers';

import type { CallerName } from './callers';
import { callHandler } from './handlers';
import { createJpeg } from './jpeg';
import { saveDocuments, type TestProgram } from './testProgram';

/** A program in which `student` has no records yesterday. */
export type CaseContext = Pick<
  TestProgram,
  | 'program'
  | 'cohort'
  | 'site'
  | 'rotation'
  | 'competency'
  | 'skill'
  | 'student'
  | 'evaluator'
  | 'coordinator'
> & { database: Database; now: number };

interface CallableCase {
  /** The callers whose request succeeds. */
  allowed: CallerName[];
  /** Arranges what the request needs, and returns its valid input. */
  createInput: (context: CaseContext) => unknown;
}

const COORDINATOR: CallerName[] = ['coordinator'];
const ANY_COORDINATOR: CallerName[] = ['coordinator', 'otherProgramCoordinator'];
const STUDENT: CallerName[] = ['student'];
const EDUCATORS: CallerName[] = ['evaluator', 'coordinator'];
const RECORD_READERS: CallerName[] = ['student', 'evaluator', 'coordinator'];
const JPEG_CHUNK = { byteCount: 21, chunkIndex: 0, contentBase64: createJpeg() };

function runAs(caller: User, handler: Handler, { database, now }: CaseContext, input: unknown) {
  return callHandler(handler, { database, caller, now }, input);
}

function getSession({ rotation, site, program, now }: CaseContext) {
  return getRotationSession(
    rotation,
    addDays(getLocalDate(now, program.timeZone), -1),
    site,
    program,
  );
}

function getStudentSession(context: CaseContext) {
  const session = { rotationId: context.rotation.id, date: getSession(context).date };
  return { studentId: context.student.id, session };
}

function getReportFilters({ cohort }: CaseContext) {
  return { cohortId: cohort.id, startDate: cohort.startDate, endDate: cohort.endDate };
}

function buildTap({ site, now }: CaseContext, occurredAt: number) {
  return {
    position: { lat: site.lat, lng: site.lng, accuracyM: 10, mocked: false },
    occurredAt,
    sentAt: now,
  };
}

function buildCheckInInput(context: CaseContext) {
  return {
    ...buildTap(context, getSession(context).startsAt),
    checkInId: createRandomId(),
    rotationId: context.rotation.id,
  };
}

async function saveCheckIn(context: CaseContext, status: 'closed' | 'verified') {
  const checkIn = buildCheckIn(context.student, getSession(context), context.site, { status });
  await context.database.runBatch((writer) => writeCheckIn(writer, checkIn));
  return checkIn.id;
}

function buildInvitesInput({ cohort }: CaseContext) {
  return {
    role: 'student',
    cohortId: cohort.id,
    invitees: [{ name: `Invitee ${createRandomId()}` }],
  };
}

async function createInviteCodes(context: CaseContext) {
  const response = await runAs(
    context.coordinator,
    handlers.createInvitesHandler,
    context,
    buildInvitesInput(context),
  );
  return { codes: (response as { invites: { code: string }[] }).invites.map(({ code }) => code) };
}

async function uploadFile(context: CaseContext) {
  const path = createRandomId();
  await runAs(context.student, handlers.uploadMediaHandler, context, { ...JPEG_CHUNK, path });
  return { path };
}

/** One valid request for every callable, for the authorization suite and the benchmark. */
export const CALLABLE_CASES: Record<string, CallableCase> = {
  createProgram: {
    allowed: ['nonMember'],
    createInput: () => ({
      name: 'New',
      discipline: 'nursing',
      timeZone: 'America/Chicago',
      displayName: 'Ada',
    }),
  },
  deleteAccount: {
    // Each program's only coordinator is refused, because other members remain.
    allowed: [
      'student',
      'otherStudent',
      'evaluator',
      'unassignedEvaluator',
      'deactivatedCoordinator',
      'otherProgramStudent',
      'otherProgramEvaluator',
      'nonMember',
    ],
    createInput: () => ({}),
  },
  saveSkill: { allowed: COORDINATOR, createInput: ({ skill }) => ({ ...skill, minAttempts: 5 }) },
  reorderSkills: { allowed: COORDINATOR, createInput: ({ skill }) => ({ skillIds: [skill.id] }) },
  setCompetencyArchived: {
    allowed: COORDINATOR,
    createInput: ({ competency }) => ({ competencyId: competency.id, archived: false }),
  },
  createInvites: { allowed: COORDINATOR, createInput: buildInvitesInput },
  renewInvites: { allowed: COORDINATOR, createInput: createInviteCodes },
  revokeInvites: { allowed: COORDINATOR, createInput: createInviteCodes },
  exportInvites: { allowed: COORDINATOR, createInput: createInviteCodes },
  redeemInvite: {
    allowed: ['nonMember'],
    createInput: async (context) => ({ code: (await createInviteCodes(context)).codes[0] }),
  },
  previewRoster: {
    allowed: ANY_COORDINATOR,
    createInput: () => ({ fileName: 'class.csv', contentBase64: btoa('Name\nAda Byron') }),
  },
  updateMember: {
    allowed: COORDINATOR,
    createInput: ({ student }) => ({ userId: student.id, status: 'active' }),
  },
  saveRotation: {
    allowed: COORDINATOR,
    createInput: ({ rotation }) => ({ ...rotation, name: 'Renamed' }),
  },
  createCheckIn: { allowed: STUDENT, createInput: buildCheckInInput },
  closeCheckIn: {
    allowed: STUDENT,
    async createInput(context) {
      const input = buildCheckInInput(context);
      await runAs(context.student, handlers.createCheckInHandler, context, input);
      return { ...buildTap(context, getSession(context).endsAt), checkInId: input.checkInId };
    },
  },
  requestCorrection: {
    allowed: STUDENT,
    createInput: async (context) => ({
      correctionId: createRandomId(),
      target: { checkInId: await saveCheckIn(context, 'closed') },
      proposedInAt: getSession(context).startsAt,
      proposedOutAt: getSession(context).endsAt - 60_000,
      reason: 'Left early',
    }),
  },
  recordAttendance: {
    allowed: EDUCATORS,
    createInput: (context) => ({
      ...getStudentSession(context),
      checkInId: createRandomId(),
      inAt: getSession(context).startsAt,
      outAt: getSession(context).endsAt,
      reason: 'No phone',
    }),
  },
  excuseAbsence: {
    allowed: EDUCATORS,
    createInput: (context) => ({ ...getStudentSession(context), reason: 'Illness' }),
  },
  removeExcuse: { allowed: EDUCATORS, createInput: getStudentSession },
  setRotationDayCancelled: {
    allowed: EDUCATORS,
    createInput: (context) => ({ ...getStudentSession(context).session, isCancelled: false }),
  },
  getStudentAttendance: {
    allowed: RECORD_READERS,
    createInput: (context) => ({ ...getReportFilters(context), studentId: context.student.id }),
  },
  submitEvaluations: {
    allowed: EDUCATORS,
    async createInput(context) {
      const attempt = buildAttempt(context.student, {
        skillId: context.skill.id,
        date: getSession(context).date,
      });
      await saveDocuments(context.database, 'attempts', attempt);
      return {
        evaluations: [
          {
            id: createRandomId(),
            targetType: 'attempt',
            targetId: attempt.id,
            decision: 'verify',
            rating: 3,
          },
        ],
      };
    },
  },
  reopenRecord: {
    allowed: COORDINATOR,
    createInput: async (context) => ({
      targetType: 'checkin',
      targetId: await saveCheckIn(context, 'verified'),
      reason: 'Wrong times',
    }),
  },
  setSkillOptIn: {
    allowed: ['student', 'otherStudent'],
    async createInput({ database, competency }) {
      const skill = buildSkill(competency, { required: false });
      await saveDocuments(database, 'skills', skill);
      return { skillId: skill.id, optedIn: true };
    },
  },
  uploadMedia: {
    allowed: ['student', 'evaluator'],
    createInput: ({ student, evaluator }) => ({
      ...JPEG_CHUNK,
      path: createRandomId(),
      threadId: `${student.id}_${evaluator.id}`,
    }),
  },
  downloadMedia: { allowed: RECORD_READERS, createInput: uploadFile },
  deleteMedia: { allowed: STUDENT, createInput: uploadFile },
  getReport: { allowed: COORDINATOR, createInput: getReportFilters },
  getSkillsMatrix: { allowed: COORDINATOR, createInput: getReportFilters },
  listAttentionItems: { allowed: ANY_COORDINATOR, createInput: () => ({}) },
  exportReport: {
    allowed: COORDINATOR,
    createInput: (context) => ({ ...getReportFilters(context), format: 'pdf' }),
  },
  exportStudentRecord: {
    allowed: RECORD_READERS,
    createInput: ({ student }) => ({ studentId: student.id }),
  },
  rebuildSummaries: {
    allowed: COORDINATOR,
    createInput: ({ student }) => ({ studentIds: [student.id] }),
  },
};

export const ALL_HANDLERS = Object.values(handlers) as Handler[];
