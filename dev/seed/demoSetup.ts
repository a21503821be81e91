import { splitIntoChunks } from '@domain/data/query';
import type { Lecture } from '@domain/schemas/attendance';
import type { Role, User } from '@domain/schemas/members';
import type { Cohort, Program, Site } from '@domain/schemas/program';
import type { Rotation } from '@domain/schemas/rotations';
import { getFirstName, normalizeForSearch } from '@domain/text';
import { addDays } from '@domain/time/dates';

import { DEMO_SITE_COORDINATES } from '../logins';
import { buildDemoLectures, type CurrentShift, getGroupWeekdays } from './demoSchedule';
import demoText from './demoText.json';
import { buildCohort, buildRotation, buildSite, buildUser } from './factories';
import { getCyclicItem } from './random';

export const GROUP_SIZE = 8;
const WEEKS_ELAPSED = 8;
const WEEKS_REMAINING = 7;

export interface DemoGroup {
  evaluator: User;
  students: User[];
  rotation: Rotation;
  site: Site;
  text: (typeof demoText.groups)[number];
}

export interface DemoSetup {
  cohort: Cohort;
  groups: DemoGroup[];
  sites: Site[];
  rotations: Rotation[];
  lectures: Lecture[];
}

interface DemoSetupOptions {
  program: Program;
  shift: CurrentShift;
  /** Appended to each email's local part, so that several demo programs can coexist. */
  emailSuffix: string;
  /** Multiplies the students. */
  studentScale: number;
  /** Multiplies the weeks of history of the first group. */
  termScale: number;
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
  const { program, shift } = options;
  const text = getCyclicItem(demoText.groups, index);
  const { dailyStart, dailyEnd } = index === 0 ? shift : text;
  const evaluatorNames = demoText.groups.map((group) => group.evaluatorName);
  const startDate = index === 0 ? cohort.startDate : addDays(shift.date, -7 * WEEKS_ELAPSED);
  const range = { startDate, endDate: cohort.endDate };
  const studentIds = members.map(({ id }) => id);
  const evaluator = { ...buildMember(options, 'evaluator', evaluatorNames, index), studentIds };
  const site = buildSite({
    programId: program.id,
    name: text.siteName,
    address: text.address,
    lat: DEMO_SITE_COORDINATES.lat + index * 0.03,
  });
  const rotation = buildRotation(cohort, {
    ...range,
    name: text.rotationName,
    siteId: site.id,
    evaluatorIds: [evaluator.id],
    studentIds,
    placements: studentIds.map((studentId) => ({ studentId, ...range })),
    weekdays: getGroupWeekdays(shift, index),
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
  return { evaluator, students, rotation, site, text };
}

export function buildDemoSetup(options: DemoSetupOptions): DemoSetup {
  const { program, shift, studentScale, termScale } = options;
  const programId = program.id;
  const cohort = buildCohort({
    programId,
    name: `Class of ${Number(shift.date.slice(0, 4)) + 1}`,
    startDate: addDays(shift.date, -7 * WEEKS_ELAPSED * termScale),
    endDate: addDays(shift.date, 7 * WEEKS_REMAINING - 1),
    targetHours: 240,
  });
  const students = Array.from({ length: demoText.studentNames.length * studentScale }, (_, index) =>
    buildMember(options, 'student', demoText.studentNames, index),
  );
  const groups = splitIntoChunks(students, GROUP_SIZE).map((members, index) =>
    buildGroup(options, cohort, members, index),
  );

  // The campus is beside the hospital, so the default fake position is inside every geofence.
  const campus = { programId, address: '400 River Street' };
  const hall = buildSite({ ...campus, name: 'Hall B', type: 'classroom' });
  const lab = buildSite({ ...campus, name: 'Skills lab', type: 'lab' });
  const simulationCenter = buildSite({ ...campus, name: 'Simulation center', type: 'simulation' });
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
    lectures: buildDemoLectures(shift, cohort, hall, program.timeZone),
  };
}
