import { createProgramCallable } from '@domain/callables/program';
import { buildNewMember } from '@domain/members/newMember';
import { buildCurriculum, buildNewProgram, clearCompetencies } from '@domain/program/newProgram';
import { RefusalError } from '@domain/refusals/refusal';
import { getTemplate } from '@domain/templates/templates';

import { defineAccountHandler } from '../core/handler';

export const createProgramHandler = defineAccountHandler(
  createProgramCallable,
  async ({ database, account, now }, input) => {
    const { name, discipline, timeZone, requestId } = input;
    const fullTemplate = getTemplate(discipline, input.programTrack);
    const template = input.shouldApplyTemplate ? fullTemplate : clearCompetencies(fullTemplate);
    // The account's id is the prefix, so that no requestId can name another account's program.
    const programId = requestId ? `${account.id}_${requestId}` : database.createId();
    const program = buildNewProgram(
      { id: programId, name, discipline, timeZone, createdBy: account.id, createdAt: now },
      template,
    );
    const { competencies, skills } = buildCurriculum(programId, template, database.createId);

    const coordinator = buildNewMember({
      id: account.id,
      programId,
      role: 'coordinator',
      name: input.displayName,
      email: account.email,
      createdAt: now,
    });

    await database.runTransaction(async (transaction) => {
      const member = await transaction.get('users', account.id);
      if (member?.programId === programId) return;
      if (member) {
        throw new RefusalError('already_in_program', `users/${account.id} already exists`);
      }
      transaction.set('programs', program);
      transaction.set('users', coordinator);
      competencies.forEach((competency) => transaction.set('competencies', competency));
      skills.forEach((skill) => transaction.set('skills', skill));
    });
    return { programId };
  },
);
