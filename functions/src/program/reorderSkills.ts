import { reorderSkillsCallable } from '@domain/callables/program';
import { RefusalError } from '@domain/refusals/refusal';

import { defineHandler } from '../core/handler';

export const reorderSkillsHandler = defineHandler(
  reorderSkillsCallable,
  ['coordinator'],
  async ({ database, caller, now }, { skillIds }) => {
    const skills = await database.getAll('skills', skillIds);
    const ownSkills = skills.filter(({ programId }) => programId === caller.programId);
    if (ownSkills.length < skillIds.length) {
      throw new RefusalError('not_found', "skillIds has an id outside the caller's program");
    }
    await database.runBatch((writer) =>
      skillIds.forEach((id, order) => writer.update('skills', id, { order, changedAt: now })),
    );
    return {};
  },
);
