import { createCallable } from '../core/triggers';
import {
  createProgramHandler,
  reorderSkillsHandler,
  saveSkillHandler,
  setCompetencyArchivedHandler,
} from './handlers';

export const createProgram = createCallable(createProgramHandler);
export const reorderSkills = createCallable(reorderSkillsHandler);
export const saveSkill = createCallable(saveSkillHandler);
export const setCompetencyArchived = createCallable(setCompetencyArchivedHandler);
