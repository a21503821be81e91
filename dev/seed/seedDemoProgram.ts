import { sortBy } from '@domain/data/lists';
import type { User } from '@domain/schemas/members';
import type { Program } from '@domain/schemas/program';
import type { Skill } from '@domain/schemas/skills';
import { addDays } from '@domain/time/dates';
import { requireMember, requireProgramDocument } from '@functions/core/authorization';
import type { Database, Writer } from '@functions/core/database';
import { createProgramHandler } from '@functions/program/handlers';

import { writeDemoAttendance } from './demoAttendance';
import type { StudentSeedContext } from './demoContext';
import { writeDemoReminder, writeDemoThread, writeDemoWallet } from './demoPersonalData';
import { writeDemoRecords } from './demoRecords';
import { runDemoRequests, runHandler } from './demoRequests';
import { type CurrentShift, getCurrentShift, listHolidays } from './demoSchedule';
import { buildDemoSetup, type DemoSetup, getDemoEmail } from './demoSetup';
import { createRandomId } from './factories';
import { createRandom } from './random';

const COORDINATOR_NAME = 'Rosa Lind';

interface DemoProgram extends DemoSetup {
  program: Program;
  coordinator: User;
  skills: Skill[];
}

async function createProgram(
  database: Database,
  now: number,
  emailSuffix: string,
): Promise<Omit<DemoProgram, keyof DemoSetup>> {
  const email = getDemoEmail(COORDINATOR_NAME, emailSuffix);
  const caller = { id: createRandomId(), email };
  const { programId } = await runHandler(
    createProgramHandler,
    { database, caller, now },
    {
      name: 'Lakeview BSN',
      discipline: 'nursing',
      timeZone: 'America/Chicago',
      displayName: COORDINATOR_NAME,
    },
  );
  const coordinator = await requireMember(database, caller.id, ['coordinator']);
  const skills = await database.list({
    collection: 'skills',
    where: [['programId', '==', programId]],
  });
  const program = await requireProgramDocument(database, coordinator, 'programs', programId);
  return { program, coordinator, skills: sortBy(skills, (skill) => skill.title) };
}

function writeSetup(writer: Writer, setup: DemoSetup, shift: CurrentShift): void {
  const { cohort } = setup;
  writer.set('cohorts', cohort);
  setup.sites.forEach((site) => writer.set('sites', site));
  setup.rotations.forEach((rotation) => writer.set('rotations', rotation));
  setup.lectures.forEach((lecture) => writer.set('lectures', lecture));
  for (const { evaluator, students } of setup.groups) {
    [evaluator, ...students].forEach((user) => writer.set('users', user));
  }
  writer.set('sbarAssignments', {
    id: cohort.id,
    programId: cohort.programId,
    title: 'Post-op handoff',
    instructions: 'Hand off one post-operative patient from this week.',
    cohortId: cohort.id,
    dueDate: addDays(shift.date, 5),
    archived: false,
  });
}

function writeStudentHistory(context: StudentSeedContext): void {
  writeDemoRecords(context, writeDemoAttendance(context));
  writeDemoWallet(context);
  writeDemoReminder(context);
  if (context.groupIndex === 0) writeDemoThread(context);
}

/**
 * A nursing program of 24 students in week 9 of 15, whose first group has a shift at `now`. It
 * creates no logins.
 */
export async function seedDemoProgram(
  database: Database,
  { now = Date.now(), emailSuffix = '', studentScale = 1, termScale = 1 } = {},
): Promise<DemoProgram> {
  const created = await createProgram(database, now, emailSuffix);
  const shift = getCurrentShift(now, created.program.timeZone);
  const program = { ...created.program, holidays: listHolidays(shift) };
  const setup = buildDemoSetup({ program, shift, emailSuffix, studentScale, termScale });
  const random = createRandom(2027);
  await database.runBatch((writer) => {
    const common = { ...created, program, writer, random, now, shift, setup };
    writer.set('programs', program);
    writeSetup(writer, setup, shift);
    setup.groups.forEach((group, groupIndex) => {
      group.students.forEach((student, studentIndex) =>
        writeStudentHistory({ ...common, group, groupIndex, student, studentIndex }),
      );
    });
  });
  const demo = { ...created, program, ...setup };
  await runDemoRequests(database, demo, now);
  return demo;
}
