import { setSkillOptInCallable } from '@domain/callables/records';
import { RefusalError } from '@domain/refusals/refusal';
import { getStudentSkillId } from '@domain/schemas/skills';
import { getOptInRefusal } from '@domain/skills/optIn';

import { requireProgramDocument } from '../core/authorization';
import { defineHandler } from '../core/handler';

export const setSkillOptInHandler = defineHandler(
  setSkillOptInCallable,
  ['student'],
  ({ database, caller, now }, { skillId, optedIn }) =>
    database.runTransaction(async (transaction) => {
      const id = getStudentSkillId(caller.id, skillId);
      const skill = await requireProgramDocument(transaction, caller, 'skills', skillId);
      const record = await transaction.get('studentSkills', id);
      // A repeated request succeeds even if an attempt was verified after the first one.
      if (!skill.required && record?.optedIn === optedIn) return {};

      const verifiedCount = record?.verifiedCount ?? 0;
      const reason = getOptInRefusal(skill, verifiedCount);
      if (reason) {
        throw new RefusalError(reason, `Cannot set optedIn to ${optedIn} on studentSkills/${id}`);
      }
      transaction.set('studentSkills', {
        id,
        programId: caller.programId,
        studentId: caller.id,
        skillId,
        optedIn,
        verifiedCount,
        status: 'not_started',
        changedAt: now,
      });
      return {};
    }),
);
