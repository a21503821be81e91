export { createProgramHandler } from './createProgram';
export { reorderSkillsHandler } from './reorderSkills';
export { saveSkillHandler } from './saveSkill';
export { setCompetencyArchivedHandler } from './setCompetencyArchived';
