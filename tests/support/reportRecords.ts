import { buildAttempt, buildCheckIn, buildEvaluation } from '@dev/seed/factories';
import { getRotationSession } from '@domain/schedule/sessions';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { Evaluation } from '@domain/schemas/evaluations';
import { HOUR_MS } from '@domain/time/dates';
import type { Database } from '@functions/core/database';
import { writeCheckIn, writeEvaluation } from '@functions/core/summarizedWrites';

import type { TestProgram } from './testProgram';

/** A shift of `student` on each of `dates`. By default it is verified and lasts 450 minutes. */
export function saveShifts(
  database: Database,
  { program, student, evaluator, rotation, site }: TestProgram,
  dates: readonly string[],
  fields: Partial<CheckIn> = {},
) {
  return database.runBatch((writer) => {
    for (const date of dates) {
      const session = getRotationSession(rotation, date, site, program);
      const decision = {
        status: 'verified',
        decidedBy: { id: evaluator.id, name: evaluator.name },
        decidedAt: session.endsAt + HOUR_MS,
      } as const;
      writeCheckIn(
        writer,
        buildCheckIn(student, session, site, { ...(fields.status ? {} : decision), ...fields }),
      );
    }
  });
}

/** An attempt at `skill` on each of `dates`. By default it is verified as Competent. */
export function saveEvaluatedAttempts(
  database: Database,
  { student, evaluator, skill }: TestProgram,
  dates: readonly string[],
  fields: Partial<Evaluation> = {},
) {
  return database.runBatch((writer) => {
    for (const date of dates) {
      const status = fields.decision === 'return' ? 'returned' : 'verified';
      const attempt = buildAttempt(student, { skillId: skill.id, date, status });
      const evaluation = buildEvaluation(student, evaluator, {
        targetType: 'attempt',
        targetId: attempt.id,
        targetTitle: skill.title,
        decision: 'verify',
        rating: 3,
        date,
        skillIds: [skill.id],
        setting: 'clinical',
        createdAt: Date.parse(`${date}T21:00:00Z`),
        ...fields,
      });
      writer.set('attempts', attempt);
      writeEvaluation(writer, evaluation);
    }
  });
}
