import { sortBy } from '@domain/data/lists';
import type { User } from '@domain/schemas/members';
import type { Program } from '@domain/schemas/program';
import type { Skill } from '@domain/schemas/skills';
import { addDays } from '@domain/time/dates';
import { getLocalDate } from '@domain/time/zonedTime';
import { requireMember, requireProgramDocument } from '@functions/core/authorization';
import type { Database, Writer } from '@functions/core/database';
import { createProgramHandler } from '@functions/program/handlers';

import { writeDemoAttendance } from './demoAttendance';
import { writeDemoReminder, writeDemoThread, writeDemoWallet } from './demoPersonalData';
import { writeDemoRecords } from './demoRecords';
import { buildDemoSetup, type DemoSetup, getDemoEmail } from './demoSetup';
import { createRandomId } from './factories';
import { createRandom } from './random';

const COORDINATOR_NAME = 'Rosa Lind';

export interface DemoProgram extends DemoSetup {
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
  const account = { id: createRandomId(), email, authenticatedAt: now };
  const { programId } = await createProgramHandler.run(
    { database, account, now, deleteLogin: async () => undefined },
    {
      name: 'Lakeview BSN',
      discipline: 'nursing',
      timeZone: 'America/Chicago',
      displayName: COORDINATOR_NAME,
    },
  );
  const coordinator = await requireMember(database, account.id, ['coordinator']);
  const skills = await database.list({
    collection: 'skills',
    where: [['programId', '==', programId]],
  });
  const program = await requireProgramDocument(database, coordinator, 'programs', programId);
  return { program, coordinator, skills: sortBy(skills, (skill) => skill.title) };
}

function writeSetup(writer: Writer, setup: DemoSetup, today: string): void {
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
    dueDate: addDays(today, 5),
    archived: false,
  });
}

/** A nursing program of 24 students in week 9 of 15. It creates no logins. */
export async function seedDemoProgram(
  database: Database,
  { now = Date.now(), emailSuffix = '', scale = 1 } = {},
): Promise<DemoProgram> {
  const created = await createProgram(database, now, emailSuffix);
  const today = getLocalDate(now, created.program.timeZone);
  const setup = buildDemoSetup({ program: created.program, today, emailSuffix, scale });
  const random = createRandom(2027);
  await database.runBatch((writer) => {
    writeSetup(writer, setup, today);
    for (const group of setup.groups) {
      group.students.forEach((student, studentIndex) => {
        const context = {
          ...created,
          writer,
          random,
          now,
          today,
          setup,
          group,
          student,
          studentIndex,
        };
        writeDemoAttendance(context);
        writeDemoRecords(context);
        writeDemoWallet(context);
        writeDemoReminder(context);
        if (group === setup.groups[0] && studentIndex === 0) writeDemoThread(context);
      });
    }
  });
  return { ...created, ...setup };
}
