import type { EvaluationInput } from '@domain/callables/review';
import { groupBy, indexById } from '@domain/data/lists';

import type { Reader } from '../core/database';

/**
 * One student's transactions all write the same monthly summary, so they must not run at once.
 * Forms and corrections are decided one at a time, and share a group without being read.
 */
export async function groupByStudent(
  reader: Reader,
  inputs: readonly EvaluationInput[],
): Promise<EvaluationInput[][]> {
  if (inputs.length === 1) return [[...inputs]];
  const checkInIds = inputs.flatMap((input) =>
    input.targetType === 'checkin' ? input.targetId : [],
  );
  const checkInsById = indexById(await reader.getAll('checkins', checkInIds));
  const groups = groupBy(inputs, (input) => {
    if (input.targetType === 'general') return input.studentId;
    return (input.observation ?? checkInsById.get(input.targetId))?.studentId;
  });
  return [...groups.values()];
}
