import type { z } from 'zod';

import {
  createProgramCallable,
  reorderSkillsCallable,
  saveSkillCallable,
  setCompetencyArchivedCallable,
} from '@domain/callables/program';
import type { ProgramSettings } from '@domain/program/settingsForms';
import type { Cohort, Site } from '@domain/schemas/program';
import type { Competency, Skill } from '@domain/schemas/skills';

import { commitWrites } from './firestoreWrites';
import { callFunction } from './functions';

export async function createProgram(
  request: z.input<typeof createProgramCallable.request>,
): Promise<void> {
  await callFunction(createProgramCallable, request);
}

export function updateProgramSettings(
  programId: string,
  settings: Partial<ProgramSettings>,
): Promise<void> {
  return commitWrites((writer) => writer.update('programs', programId, settings));
}

export function saveSite(site: Site): Promise<void> {
  return commitWrites((writer) => writer.set('sites', site));
}

export function saveCohort(cohort: Cohort): Promise<void> {
  return commitWrites((writer) => writer.set('cohorts', cohort));
}

export function saveCompetency(competency: Competency): Promise<void> {
  return commitWrites((writer) => writer.set('competencies', competency));
}

export function reorderCompetencies(competencyIds: readonly string[]): Promise<void> {
  return commitWrites((writer) =>
    competencyIds.forEach((id, order) => writer.update('competencies', id, { order })),
  );
}

/** Also archives or restores all of the competency's skills. */
export async function setCompetencyArchived(
  competencyId: string,
  archived: boolean,
): Promise<void> {
  await callFunction(setCompetencyArchivedCallable, { competencyId, archived });
}

export async function saveSkill(skill: Omit<Skill, 'programId'>): Promise<void> {
  await callFunction(saveSkillCallable, skill);
}

export async function reorderSkills(skillIds: string[]): Promise<void> {
  await callFunction(reorderSkillsCallable, { skillIds });
}
