import { createCallable } from '../core/triggers';
import { createProgramHandler, reorderSkillsHandler, saveSkillHandler } from './handlers';

export const createProgram = createCallable(createProgramHandler);
export const reorderSkills = createCallable(reorderSkillsHandler);
export const saveSkill = createCallable(saveSkillHandler);
