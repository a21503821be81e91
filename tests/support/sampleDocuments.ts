import {
  buildActivity,
  buildAttempt,
  buildCheckIn,
  buildCredential,
  buildEvaluation,
  buildLecture,
  buildSbar,
} from '@dev/seed/factories';
import type { CollectionName, DocumentOf } from '@domain/data/collections';
import { getRotationSession } from '@domain/schedule/sessions';

import type { TestProgram } from './testProgram';

export type SampleDocuments = { [C in CollectionName]: DocumentOf<C> };

const DATE = '2027-01-04';
const INSTANT = Date.parse('2027-01-04T20:00:00Z');
const FUTURE_INSTANT = Date.parse('2099-01-05T14:00:00Z');

/** One valid document of every collection, about or owned by `student` where that applies. */
export function buildSampleDocuments(testProgram: TestProgram): SampleDocuments {
  const { program, cohort, site, skill, rotation, student, evaluator } = testProgram;
  const session = getRotationSession(rotation, DATE, site, program);
  const base = { id: `sample${program.id}`, programId: program.id };
  const studentBase = { ...base, studentId: student.id };
  const actor = { id: evaluator.id, name: evaluator.name };
  const threadId = `${student.id}_${evaluator.id}`;
  return {
    programs: program,
    users: student,
    cohorts: cohort,
    sites: site,
    competencies: testProgram.competency,
    skills: skill,
    rotations: rotation,
    lectures: buildLecture(cohort, { siteId: site.id, startsAt: FUTURE_INSTANT }),
    activities: buildActivity(student, { siteId: site.id }),
    attempts: buildAttempt(student, { skillId: skill.id }),
    sbar: buildSbar(student),
    credentials: buildCredential(student),
    checkins: buildCheckIn(student, session, site),
    evaluations: buildEvaluation(student, evaluator),
    sbarAssignments: {
      ...base,
      title: 'Handoff',
      instructions: '',
      cohortId: cohort.id,
      dueDate: null,
      archived: false,
    },
    corrections: {
      ...studentBase,
      checkInId: null,
      rotationId: rotation.id,
      lectureId: null,
      sessionName: rotation.name,
      siteName: site.name,
      date: DATE,
      timeZone: session.timeZone,
      proposedInAt: session.startsAt,
      proposedOutAt: session.endsAt,
      position: null,
      reason: 'Phone battery died',
      status: 'submitted',
      decidedBy: null,
      submittedAt: INSTANT,
    },
    excusedAbsences: {
      ...studentBase,
      cohortId: cohort.id,
      sessionId: session.id,
      date: DATE,
      reason: 'Illness',
      excusedBy: actor,
      createdAt: INSTANT,
    },
    studentSkills: {
      ...studentBase,
      skillId: skill.id,
      optedIn: false,
      verifiedCount: 1,
      status: 'in_progress',
    },
    monthlySummaries: {
      ...studentBase,
      month: '2027-01',
      checkIns: {},
      excusedAbsences: {},
      evaluations: {},
    },
    openCheckIns: { ...studentBase, checkInId: null },
    invites: {
      ...base,
      role: 'student',
      cohortId: cohort.id,
      name: null,
      email: null,
      rotationIds: [],
      status: 'pending',
      usedBy: null,
      createdAt: INSTANT,
      expiresAt: FUTURE_INSTANT,
    },
    auditEvents: {
      ...base,
      type: 'export',
      actor,
      subjectId: null,
      targetId: null,
      description: 'Exported',
      createdAt: INSTANT,
    },
    rateLimits: { id: base.id, count: 1, windowStartedAt: INSTANT },
    media: {
      ...base,
      uploaderId: student.id,
      threadId: null,
      contentType: 'image/jpeg',
      byteCount: 3,
      chunkCount: 1,
      createdAt: INSTANT,
      expiresAt: null,
    },
    mediaChunks: { ...base, contentBase64: '/9j/' },
    reminders: {
      ...base,
      userId: student.id,
      rotationId: rotation.id,
      weekdays: [1],
      time: null,
      leadMin: 30,
      enabled: true,
      mutationId: 'initial',
    },
    threads: {
      ...studentBase,
      id: threadId,
      evaluatorId: evaluator.id,
      lastMessageAt: INSTANT,
      lastMessagePreview: 'Hello',
      lastSenderId: student.id,
    },
    messages: {
      ...base,
      threadId,
      senderId: student.id,
      text: 'Hello',
      imagePath: null,
      sentAt: INSTANT,
    },
    threadReads: {
      ...base,
      id: `${student.id}_${threadId}`,
      userId: student.id,
      threadId,
      readAt: INSTANT,
    },
  };
}
