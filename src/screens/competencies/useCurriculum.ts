import { sortBy } from '@domain/data/lists';
import type { Curriculum } from '@domain/program/newProgram';

import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useCompetencies, useSkills } from '@/hooks/useProgramData';

/** Competencies and skills in the program's order, archived ones included. */
export function useCurriculum(): Loadable<Curriculum> {
  const loadable = combineLoadables({ competencies: useCompetencies(), skills: useSkills() });
  return mapLoadable(loadable, ({ competencies, skills }) => ({
    competencies: sortBy(competencies, ({ order }) => order),
    skills: sortBy(skills, ({ order }) => order),
  }));
}
