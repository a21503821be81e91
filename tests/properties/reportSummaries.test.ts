import fc from 'fast-check';

import { DEMO_SITE_COORDINATES } from '@dev/logins';
import {
  buildActivity,
  buildAttempt,
  buildCohort,
  buildLecture,
  buildRotation,
  buildSkill,
} from '@dev/seed/factories';
import type { DocumentOf } from '@domain/data/collections';
import { RefusalError } from '@domain/refusals/refusal';
import type { User } from '@domain/schemas/members';
import { addDays, HOUR_MS } from '@domain/time/dates';
import type { Handler } from '@functions/core/handler';
import * as handlers from '@functions/handlers';

import { callHandler } from '../support/handlers';
import { InMemoryDatabase } from '../support/InMemoryDatabase';
import { getReportFromSourceRecords } from '../support/sourceReport';
import { createTestProgram, parseLocalTime, saveDocuments } from '../support/testProgram';

/** Each step takes one day, so a run crosses the end of a month and a clock change. */
const TERM = { startDate: '2027-02-15', endDate: '2027-05-31' };
const POSITION = { ...DEMO_SITE_COORDINATES, accuracyM: 10, mocked: false };
const TARGETS = [
  ['checkin', 'checkins'],
  ['attempt', 'attempts'],
  ['activity', 'activities'],
] as const;

async function createFixture() {
  const database = new InMemoryDatabase();
  const setup = await createTestProgram(database, { term: TERM, rotation: { placements: null } });
  const otherCohort = buildCohort({ programId: setup.program.id, ...TERM });
  const otherRotation = buildRotation(otherCohort, { siteId: setup.site.id });
  const clinicalSkill = buildSkill(setup.competency, { clinicalOnly: true, minAttempts: 1 });
  await saveDocuments(database, 'cohorts', otherCohort);
  await saveDocuments(database, 'rotations', otherRotation);
  await saveDocuments(database, 'skills', clinicalSkill);
  return {
    database,
    setup,
    cohorts: [setup.cohort, otherCohort],
    rotations: [setup.rotation, otherRotation],
    skills: [setup.skill, clinicalSkill],
  };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** The actions of one day. `variant` selects each one's target and options. */
function createActions(fixture: Fixture, student: User, date: string, variant: number) {
  const { database, setup, cohorts, rotations, skills } = fixture;
  const pick = <T>(items: readonly T[]) => items[variant % items.length];
  const startAt = parseLocalTime(`${date} 08:00`);
  const call = (
    handler: Handler,
    input: object,
    caller = setup.coordinator,
    now = startAt + 12 * HOUR_MS,
  ) => callHandler(handler, { database, caller, now }, input);
  const findByStatus = <C extends 'checkins' | 'attempts' | 'activities' | 'corrections'>(
    collection: C,
    statuses: string[],
  ) =>
    database.find({ collection, where: [['status', 'in', statuses]] } as never) as DocumentOf<C>[];
  const rotationId = rotations.find(({ cohortId }) => cohortId === student.cohortId)?.id;
  const studentSession = { studentId: student.id, session: { rotationId, date }, reason: 'Reason' };

  async function checkIn(target: object, checkOutAt: number | null) {
    const position = variant % 5 === 0 ? { ...POSITION, accuracyM: 500 } : POSITION;
    const tap = { checkInId: database.createId(), position };
    await call(
      handlers.createCheckInHandler,
      { ...tap, ...target, occurredAt: startAt, sentAt: startAt },
      student,
      startAt,
    );
    if (checkOutAt === null) return;
    await call(
      handlers.closeCheckInHandler,
      { ...tap, occurredAt: checkOutAt, sentAt: checkOutAt },
      student,
      checkOutAt,
    );
  }

  async function submitDecision(decision: 'verify' | 'return') {
    const evaluations = [...TARGETS, ['correction', 'corrections'] as const].flatMap(
      ([targetType, collection]) =>
        findByStatus(collection, ['closed', 'submitted']).map(({ id: targetId }) => ({
          id: database.createId(),
          targetType,
          targetId,
          decision,
          rating: decision === 'verify' ? pick([3, 4]) : pick([1, 2]),
          comment: 'Comment',
        })),
    );
    if (evaluations.length > 0) await call(handlers.submitEvaluationsHandler, { evaluations });
  }

  return {
    workShift: () =>
      checkIn({ rotationId }, variant % 4 === 0 ? null : startAt + pick([5, 7, 8]) * HOUR_MS),
    async attendLecture() {
      const cohort = cohorts.find(({ id }) => id === student.cohortId) ?? setup.cohort;
      const lecture = buildLecture(cohort, { siteId: setup.classroom.id, startsAt: startAt });
      await saveDocuments(database, 'lectures', lecture);
      await checkIn({ lectureId: lecture.id }, null);
    },
    async submitForms() {
      const skillId = pick(skills).id;
      const setting = pick(['clinical', 'clinical', 'lab'] as const);
      await saveDocuments(database, 'attempts', buildAttempt(student, { skillId, setting, date }));
      await saveDocuments(
        database,
        'activities',
        buildActivity(student, { siteId: setup.site.id, skillIds: [skillId], date }),
      );
    },
    verifyRecords: () => submitDecision('verify'),
    returnRecords: () => submitDecision('return'),
    async requestCorrection() {
      const candidates = findByStatus('checkins', ['closed', 'auto_closed', 'rejected']);
      const target = pick(candidates.filter(({ studentId }) => studentId === student.id));
      if (!target) return;
      const times = { proposedInAt: target.inAt, proposedOutAt: target.inAt + HOUR_MS };
      const request = {
        correctionId: database.createId(),
        target: { checkInId: target.id },
        reason: 'Reason',
      };
      await call(handlers.requestCorrectionHandler, { ...request, ...times }, student);
    },
    async reopenRecords() {
      for (const [targetType, collection] of TARGETS) {
        const targetId = pick(findByStatus(collection, ['verified']))?.id;
        if (targetId)
          await call(handlers.reopenRecordHandler, { targetType, targetId, reason: 'Reason' });
      }
    },
    recordAttendance: () =>
      call(handlers.recordAttendanceHandler, {
        ...studentSession,
        checkInId: database.createId(),
        inAt: startAt,
        outAt: startAt + 6 * HOUR_MS,
      }),
    async excuseAbsence() {
      await call(handlers.excuseAbsenceHandler, studentSession);
      if (variant % 3 === 0) await call(handlers.removeExcuseHandler, studentSession);
    },
    moveCohort: () =>
      call(handlers.updateMemberHandler, { userId: student.id, cohortId: pick(cohorts).id }),
  };
}

const stepArbitrary = fc.record({
  actionName: fc.constantFrom<keyof ReturnType<typeof createActions>>(
    'workShift',
    'attendLecture',
    'submitForms',
    'verifyRecords',
    'returnRecords',
    'requestCorrection',
    'reopenRecords',
    'recordAttendance',
    'excuseAbsence',
    'moveCohort',
  ),
  studentName: fc.constantFrom('student' as const, 'otherStudent' as const),
  variant: fc.nat(59),
});

test('the report from monthly summaries equals the report from source records', async () => {
  const auditEventTypes = new Set<string>();
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, fc.nat(20), async (steps, skippedDayCount) => {
    const fixture = await createFixture();
    const { database, setup, cohorts } = fixture;
    for (const [index, { actionName, studentName, variant }] of steps.entries()) {
      const student = (await database.get('users', setup[studentName].id)) as User;
      const actions = createActions(fixture, student, addDays(TERM.startDate, index), variant);
      await actions[actionName]().catch((error: unknown) => {
        // A business rule may refuse a random step. A malformed request is a defect of this test.
        if (!(error instanceof RefusalError) || error.reason === 'invalid_input') throw error;
      });
    }

    const context = {
      database,
      caller: setup.coordinator,
      now: parseLocalTime('2027-04-20 12:00'),
    };
    const ranges = [
      TERM,
      { startDate: addDays(TERM.startDate, skippedDayCount), endDate: '2027-03-20' },
    ];
    for (const filters of cohorts.flatMap(({ id }) =>
      ranges.map((range) => ({ cohortId: id, ...range })),
    )) {
      const report = await callHandler(handlers.getReportHandler, context, filters);
      expect(report).toEqual(await getReportFromSourceRecords(context, filters));
    }
    const studentIds = [setup.student.id, setup.otherStudent.id];
    expect(await callHandler(handlers.rebuildSummariesHandler, context, { studentIds })).toEqual({
      changedSummaryCount: 0,
    });
    database
      .find({ collection: 'auditEvents', where: [] })
      .forEach(({ type }) => auditEventTypes.add(type));
  });

  await fc.assert(property, { seed: 2027, numRuns: 60 });
  // Proves that the handlers accepted each kind of step at least once.
  expect([...auditEventTypes].sort()).toEqual([
    'attendance',
    'correction',
    'decision',
    'member_change',
    'reopening',
  ]);
});
