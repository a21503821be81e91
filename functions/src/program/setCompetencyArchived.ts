import { setCompetencyArchivedCallable } from '@domain/callables/program';

import { requireProgramDocument } from '../core/authorization';
import { defineHandler } from '../core/handler';

/** Progress counts read only `skill.archived`, so a competency's skills change with it. */
export const setCompetencyArchivedHandler = defineHandler(
  setCompetencyArchivedCallable,
  ['coordinator'],
  ({ database, caller, now }, { competencyId, archived }) =>
    database.runTransaction(async (transaction) => {
      await requireProgramDocument(transaction, caller, 'competencies', competencyId);
      const skills = await transaction.list({
        collection: 'skills',
        where: [['competencyId', '==', competencyId]],
      });
      transaction.update('competencies', competencyId, { archived });
      skills.forEach(({ id }) => transaction.update('skills', id, { archived, changedAt: now }));
      return {};
    }),
);
