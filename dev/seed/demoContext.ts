import type { User } from '@domain/schemas/members';
import type { Program } from '@domain/schemas/program';
import type { Skill } from '@domain/schemas/skills';
import type { Writer } from '@functions/core/database';

import type { DemoGroup, DemoSetup } from './demoSetup';
import type { Random } from './random';

/** What the writers of one student's history share. */
export interface StudentSeedContext {
  writer: Writer;
  random: Random;
  now: number;
  today: string;
  program: Program;
  coordinator: User;
  skills: Skill[];
  setup: DemoSetup;
  group: DemoGroup;
  student: User;
  /** The student's position in the group. 0 is on track, and 1 is behind pace. */
  studentIndex: number;
}
