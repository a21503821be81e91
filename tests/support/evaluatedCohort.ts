import {
  buildActivity,
  buildAttempt,
  buildCheckIn,
  buildCohort,
  buildCompetency,
  buildEvaluation,
  buildLecture,
  buildProgram,
  buildRotation,
  buildSite,
  buildSkill,
  buildUser,
} from '@dev/seed/factories';
import { groupBy } from '@domain/data/lists';
import { splitIntoChunks } from '@domain/data/query';
import { getLectureSession, listRotationSessions } from '@domain/schedule/sessions';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { Evaluation } from '@domain/schemas/evaluations';
import type { User } from '@domain/schemas/members';
import { getStudentSkillId } from '@domain/schemas/skills';
import { getMonthlySummaryId } from '@domain/schemas/summaries';
import { addDays, getMonth, HOUR_MS } from '@domain/time/dates';
import type { Database, Writer } from '@functions/core/database';

import { parseLocalTime } from './testProgram';

const WEEK_COUNT = 15;
const TERM = { startDate: '2026-01-12', endDate: '2026-04-26' };
const FORM_COUNT = 30;
const GROUP_SIZE = 8;
const CONCURRENT_BATCH_COUNT = 8;

const STUDENT_NAMES = [
  'An Nguyễn',
  'María de los Ángeles Fernández-Castellanos y Güell de Ibáñez',
  'Zoë Åkesson',
  'Łukasz Wiśniewski',
  'Oluwadamilareoluwaseunfunmilayo Adébáyọ̀',
  'Siobhán O’Connor',
];
const COMPETENCY_TITLES = [
  'Health assessment',
  'Safety and infection control',
  'Medication administration',
  'Procedures',
  'Clinical judgment',
  'Communication and teaching',
  'Maternal and newborn care',
  'Mental health',
];

function selectItem<T>(items: readonly T[], index: number) {
  return items[index % items.length];
}

/** The whole cohort shares a simulation day and a lecture each week. 80 skills. */
function buildSetup(studentCount: number) {
  const program = buildProgram();
  const { programId } = program;
  const cohort = buildCohort({ programId, name: 'Spring 2026', targetHours: 340, ...TERM });
  const hospital = buildSite({ programId });
  const center = buildSite({ programId, name: 'Simulation Center', type: 'simulation' });
  const hall = buildSite({ programId, name: 'Hall B', type: 'classroom' });
  const students = Array.from({ length: studentCount }, (_, index) => {
    const name = `${selectItem(STUDENT_NAMES, index)} ${index + 1}`;
    return buildUser({ programId, role: 'student', name, cohortId: cohort.id });
  });
  const simulation = buildRotation(cohort, {
    siteId: center.id,
    weekdays: [3],
    name: 'Simulation',
    dailyEnd: '12:00',
    studentIds: students.map(({ id }) => id),
  });
  const lectures = Array.from({ length: WEEK_COUNT }, (_, week) => {
    const startsAt = parseLocalTime(`${addDays(TERM.startDate, 7 * week)} 09:00`);
    return buildLecture(cohort, { siteId: hall.id, startsAt });
  });
  const competencies = COMPETENCY_TITLES.map((title, order) =>
    buildCompetency({ programId, title, order, code: title.slice(0, 3).toUpperCase() }),
  );
  const skills = Array.from({ length: 80 }, (_, order) =>
    buildSkill(selectItem(competencies, order), {
      title: `Skill ${order + 1}`,
      order,
      required: order < 24,
    }),
  );
  const sessions = [
    ...listRotationSessions(simulation, TERM, null, program),
    ...lectures.map((lecture) => getLectureSession(lecture, null, program)),
  ];
  const coordinator = buildUser({ programId, role: 'coordinator', name: 'Rosa Lind' });
  const sites = [hospital, center, hall];
  return {
    program,
    cohort,
    sites,
    students,
    simulation,
    lectures,
    competencies,
    skills,
    sessions,
    coordinator,
  };
}

type Setup = ReturnType<typeof buildSetup>;

/** A clinical rotation of two days a week, with its own placements and evaluator. */
function buildGroup({ program, cohort, sites, sessions }: Setup, students: User[]) {
  const { programId } = program;
  const studentIds = students.map(({ id }) => id);
  const evaluator = buildUser({ programId, role: 'evaluator', name: 'Dana Okafor', studentIds });
  const rotation = buildRotation(cohort, {
    siteId: sites[0].id,
    weekdays: [2, 4],
    evaluatorIds: [evaluator.id],
    studentIds,
    placements: studentIds.map((studentId) => ({ studentId, ...TERM })),
  });
  return {
    evaluator,
    rotation,
    sessions: [...listRotationSessions(rotation, TERM, null, program), ...sessions],
  };
}

type Group = ReturnType<typeof buildGroup>;

/** One write for each month, where `writeCheckIn` and `writeEvaluation` would make 180. */
function writeSummaries(writer: Writer, checkIns: CheckIn[], evaluations: Evaluation[]) {
  const indexMonth = <T extends CheckIn | Evaluation>(records: T[], month: string) =>
    Object.fromEntries(
      records.filter(({ date }) => getMonth(date) === month).map((item) => [item.id, item]),
    );
  for (const [month, [{ programId, studentId }]] of groupBy(checkIns, ({ date }) =>
    getMonth(date),
  )) {
    // Validating a summary reduces each record to its entry.
    writer.set('monthlySummaries', {
      id: getMonthlySummaryId(studentId, month),
      programId,
      studentId,
      month,
      checkIns: indexMonth(checkIns, month),
      excusedAbsences: {},
      evaluations: indexMonth(evaluations, month),
    });
  }
}

function writeStudent(writer: Writer, setup: Setup, group: Group, studentIndex: number) {
  const { program, sites, skills } = setup;
  const { evaluator, sessions } = group;
  const { programId } = program;
  const student = {
    ...setup.students[studentIndex],
    evaluatorIds: [evaluator.id],
    supervisedRanges: [TERM],
  };
  const evaluations: Evaluation[] = [];
  const addEvaluation = (fields: Partial<Evaluation>) =>
    evaluations.push(buildEvaluation(student, evaluator, { decision: 'verify', ...fields }));

  const checkIns = sessions.map((session, index) => {
    const isRejected = (index + studentIndex) % (5 + (studentIndex % 30)) === 0;
    const site = sites.find(({ id }) => id === session.siteId) ?? sites[0];
    const checkIn = buildCheckIn(student, session, site, {
      status: isRejected ? 'rejected' : 'verified',
      decidedBy: { id: evaluator.id, name: evaluator.name },
      decidedAt: session.endsAt + HOUR_MS,
    });
    const decision = isRejected ? 'return' : 'verify';
    addEvaluation({
      targetType: 'checkin',
      targetId: checkIn.id,
      date: session.date,
      decision,
      comment: '',
    });
    return checkIn;
  });
  for (let index = 0; index < FORM_COUNT; index += 1) {
    const { date, endsAt: createdAt, siteId } = sessions[index];
    const skillId = selectItem(skills, (index + studentIndex) % (15 + (studentIndex % 10))).id;
    const type = selectItem(program.activityTypes, index % 7);
    const ageGroup = selectItem(program.ageGroups, index % 3).value;
    const skillIds = [skillId];
    const attempt = buildAttempt(student, { skillId, date, status: 'verified' });
    const activity = buildActivity(student, {
      siteId,
      date,
      type,
      ageGroup,
      skillIds,
      status: 'verified',
    });
    const shared = { date, skillIds, createdAt, rating: index % 3 === 0 ? 4 : 3 } as const;
    addEvaluation({
      ...shared,
      targetType: 'attempt',
      targetId: attempt.id,
      setting: attempt.setting,
    });
    addEvaluation({
      ...shared,
      targetType: 'activity',
      targetId: activity.id,
      ageGroup,
      activityType: type,
    });
    writer.set('attempts', attempt);
    writer.set('activities', activity);
  }

  writer.set('users', student);
  for (const { id: skillId } of skills.slice(-2)) {
    const id = getStudentSkillId(student.id, skillId);
    const progress = { optedIn: true, verifiedCount: 0, status: 'not_started' } as const;
    writer.set('studentSkills', { id, programId, studentId: student.id, skillId, ...progress });
  }
  checkIns.forEach((checkIn) => writer.set('checkins', checkIn));
  evaluations.forEach((evaluation) => writer.set('evaluations', evaluation));
  writeSummaries(writer, checkIns, evaluations);
}

/** A finished 15-week term. Each student has 60 check-ins, 30 attempts and 30 activities, all evaluated. */
export async function createEvaluatedCohort(database: Database, studentCount: number) {
  const setup = buildSetup(studentCount);
  const groups = splitIntoChunks(setup.students, GROUP_SIZE).map((students) =>
    buildGroup(setup, students),
  );
  await database.runBatch((writer) => {
    writer.set('programs', setup.program);
    writer.set('cohorts', setup.cohort);
    writer.set('users', setup.coordinator);
    groups.forEach(({ evaluator }) => writer.set('users', evaluator));
    setup.sites.forEach((site) => writer.set('sites', site));
    writer.set('rotations', setup.simulation);
    groups.forEach(({ rotation }) => writer.set('rotations', rotation));
    setup.lectures.forEach((lecture) => writer.set('lectures', lecture));
    setup.competencies.forEach((competency) => writer.set('competencies', competency));
    setup.skills.forEach((skill) => writer.set('skills', skill));
  });
  const studentIndexes = setup.students.keys();
  const writeRemainingStudents = async () => {
    for (const index of studentIndexes) {
      const group = groups[Math.floor(index / GROUP_SIZE)];
      await database.runBatch((writer) => writeStudent(writer, setup, group, index));
    }
  };
  await Promise.all(Array.from({ length: CONCURRENT_BATCH_COUNT }, writeRemainingStudents));
  return { ...setup, filters: { cohortId: setup.cohort.id, ...TERM } };
}
