import { saveSkillCallable } from '@domain/callables/program';
import { recountStudentSkills, requiresRecount } from '@domain/program/skillRecount';
import { RefusalError } from '@domain/refusals/refusal';
import type { Skill, StudentSkill } from '@domain/schemas/skills';

import { findProgramDocument, requireProgramDocument } from '../core/authorization';
import type { Reader } from '../core/database';
import { defineHandler } from '../core/handler';

async function readRecountedRecords(reader: Reader, skill: Skill): Promise<StudentSkill[]> {
  const skillFilter = ['skillId', '==', skill.id] as const;
  const programFilter = ['programId', '==', skill.programId] as const;
  const [storedRecords, verifiedAttempts] = await Promise.all([
    reader.list({ collection: 'studentSkills', where: [programFilter, skillFilter] }),
    reader.list({
      collection: 'attempts',
      where: [programFilter, skillFilter, ['status', '==', 'verified']],
    }),
  ]);
  return recountStudentSkills(skill, storedRecords, verifiedAttempts);
}

/**
 * The skill and its recount are one transaction. A verification reads the skill in its own, so it
 * commits either before this one and is recounted, or after it and applies the new values.
 */
export const saveSkillHandler = defineHandler(
  saveSkillCallable,
  ['coordinator'],
  ({ database, caller, now }, input) =>
    database.runTransaction(async (transaction) => {
      const skill = { ...input, programId: caller.programId, changedAt: now };
      const competency = await requireProgramDocument(
        transaction,
        caller,
        'competencies',
        skill.competencyId,
      );
      if (competency.archived && !skill.archived) {
        throw new RefusalError('competency_archived', `competencies/${competency.id} is archived`);
      }
      const stored = await findProgramDocument(transaction, caller, 'skills', skill.id);
      const changedRecords =
        stored && requiresRecount(stored, skill)
          ? await readRecountedRecords(transaction, skill)
          : [];
      transaction.set('skills', skill);
      changedRecords.forEach((record) =>
        transaction.set('studentSkills', { ...record, changedAt: now }),
      );
      return {};
    }),
);
