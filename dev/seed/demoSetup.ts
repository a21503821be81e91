import { splitIntoChunks } from '@domain/data/query';
import type { Lecture } from '@domain/schemas/attendance';
import type { Role, User } from '@domain/schemas/members';
import type { Cohort, Program, Site } from '@domain/schemas/program';
import type { Rotation } from '@domain/schemas/rotations';
import { getFirstName, normalizeForSearch } from '@domain/text';
import { addDays, getWeekday, listDates, MINUTE_MS } from '@domain/time/dates';
import { getInstant } from '@domain/time/zonedTime';

import { DEMO_SITE_COORDINATES } from '../logins';
import demoText from './demoText.json';
import { buildCohort, buildLecture, buildRotation, buildSite, buildUser } from './factories';
import { getCyclicItem } from './random';

const GROUP_SIZE = 8;
const WEEKS_ELAPSED = 8;
const WEEKS_REMAINING = 7;

export interface DemoGroup {
  evaluator: User;
  students: User[];
  rotation: Rotation;
  site: Site;
  activityType: string;
}

export interface DemoSetup {
  cohort: Cohort;
  groups: DemoGroup[];
  sites: Site[];
  rotations: Rotation[];
  lectures: Lecture[];
}

export interface DemoSetupOptions {
  program: Program;
  today: string;
  /** Appended to each email's local part, so that several demo programs can coexist. */
  emailSuffix: string;
  /** Multiplies the students, and the weeks of history of the first group. */
  scale: number;
}

export function getDemoEmail(name: string, emailSuffix: string): string {
  return `${normalizeForSearch(getFirstName(name))}${emailSuffix}@lakeview.example`;
}

/** `index` wraps around `names`. Each repetition gets a number. */
function buildMember(options: DemoSetupOptions, role: Role, names: string[], index: number): User {
  const name = getCyclicItem(names, index);
  const repetition = index < names.length ? '' : String(Math.floor(index / names.length) + 1);
  return buildUser({
    programId: options.program.id,
    role,
    name: `${name} ${repetition}`.trim(),
    email: getDemoEmail(name, repetition + options.emailSuffix),
  });
}

function buildGroup(
  options: DemoSetupOptions,
  cohort: Cohort,
  members: User[],
  index: number,
): DemoGroup {
  const { program, today } = options;
  const { rotationName, siteName, dailyStart, dailyEnd, activityType } = getCyclicItem(
    demoText.groups,
    index,
  );
  const evaluatorNames = demoText.groups.map((group) => group.evaluatorName);
  const startDate = index === 0 ? cohort.startDate : addDays(today, -7 * WEEKS_ELAPSED);
  const range = { startDate, endDate: cohort.endDate };
  const studentIds = members.map(({ id }) => id);
  const evaluator = { ...buildMember(options, 'evaluator', evaluatorNames, index), studentIds };
  const site = buildSite({
    programId: program.id,
    name: siteName,
    lat: DEMO_SITE_COORDINATES.lat + index * 0.03,
  });
  const rotation = buildRotation(cohort, {
    ...range,
    name: rotationName,
    siteId: site.id,
    evaluatorIds: [evaluator.id],
    studentIds,
    placements: studentIds.map((studentId) => ({ studentId, ...range })),
    // The first group always has a shift today.
    weekdays: [0, 4].map((offset) => getWeekday(addDays(today, offset + (index % 2) * 2))).sort(),
    dailyStart,
    dailyEnd,
  });
  const students = members.map((student) => ({
    ...student,
    cohortId: cohort.id,
    cohortMemberships: [{ cohortId: cohort.id, startDate, endDate: null }],
    evaluatorIds: [evaluator.id],
    supervisedRanges: [range],
  }));
  return { evaluator, students, rotation, site, activityType };
}

function buildLectureSeries(
  { program, today }: DemoSetupOptions,
  cohort: Cohort,
  hall: Site,
): Lecture[] {
  return listDates(cohort)
    .filter((date) => getWeekday(date) === getWeekday(today))
    .map((date) => {
      const startsAt = getInstant(date, '16:30', program.timeZone);
      const endsAt = startsAt + 75 * MINUTE_MS;
      return buildLecture(cohort, { siteId: hall.id, startsAt, endsAt, seriesId: cohort.id });
    });
}

export function buildDemoSetup(options: DemoSetupOptions): DemoSetup {
  const { program, today, scale } = options;
  const programId = program.id;
  const cohort = buildCohort({
    programId,
    name: `Class of ${Number(today.slice(0, 4)) + 1}`,
    startDate: addDays(today, -7 * WEEKS_ELAPSED * scale),
    endDate: addDays(today, 7 * WEEKS_REMAINING),
    targetHours: 240,
  });
  const students = Array.from({ length: demoText.studentNames.length * scale }, (_, index) =>
    buildMember(options, 'student', demoText.studentNames, index),
  );
  const groups = splitIntoChunks(students, GROUP_SIZE).map((members, index) =>
    buildGroup(options, cohort, members, index),
  );

  // The campus is beside the hospital, so the default fake position is inside every geofence.
  const hall = buildSite({ programId, name: 'Hall B', type: 'classroom' });
  const lab = buildSite({ programId, name: 'Skills lab', type: 'lab' });
  const simulationCenter = buildSite({ programId, name: 'Simulation center', type: 'simulation' });
  const practiceRotations = groups.map(({ rotation }, index) => ({
    ...rotation,
    id: `${rotation.id}practice`,
    name: `${index % 2 === 0 ? 'Open lab' : 'Simulation'}, group ${index + 1}`,
    siteId: index % 2 === 0 ? lab.id : simulationCenter.id,
    weekdays: [],
    dailyStart: '10:00',
    dailyEnd: '13:00',
  }));
  return {
    cohort,
    groups,
    sites: [...groups.map(({ site }) => site), hall, lab, simulationCenter],
    rotations: [...groups.map(({ rotation }) => rotation), ...practiceRotations],
    lectures: buildLectureSeries(options, cohort, hall),
  };
}
