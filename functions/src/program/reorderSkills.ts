import { reorderSkillsCallable } from '@domain/callables/program';

import { requireProgramDocuments } from '../core/authorization';
import { defineHandler } from '../core/handler';

export const reorderSkillsHandler = defineHandler(
  reorderSkillsCallable,
  ['coordinator'],
  async ({ database, caller, now }, { skillIds }) => {
    await requireProgramDocuments(database, caller, 'skills', skillIds);
    await database.runBatch((writer) =>
      skillIds.forEach((id, order) => writer.update('skills', id, { order, changedAt: now })),
    );
    return {};
  },
);
