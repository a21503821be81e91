import type { User } from '@domain/schemas/members';
import type { Program } from '@domain/schemas/program';
import type { Skill } from '@domain/schemas/skills';
import type { Writer } from '@functions/core/database';

import type { CurrentShift } from './demoSchedule';
import type { DemoGroup, DemoSetup } from './demoSetup';
import type { Random } from './random';

/** What the writers of one student's history share. */
export interface StudentSeedContext {
  writer: Writer;
  random: Random;
  now: number;
  shift: CurrentShift;
  program: Program;
  coordinator: User;
  skills: Skill[];
  setup: DemoSetup;
  group: DemoGroup;
  groupIndex: number;
  student: User;
  /** The student's index in the group. In the first group, 0 is on track and 1 is behind pace. */
  studentIndex: number;
}

/** The first two students have demo logins. */
export function hasDemoLogin({ groupIndex, studentIndex }: StudentSeedContext): boolean {
  return groupIndex === 0 && studentIndex < 2;
}

export function isBehindPace({ groupIndex, studentIndex }: StudentSeedContext): boolean {
  return groupIndex === 0 && studentIndex === 1;
}
