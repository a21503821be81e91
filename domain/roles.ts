import type { Role } from './schemas/members';
import type { ProgramTerms } from './schemas/program';
import { capitalizeFirst } from './text';

/** "Student", "Coordinator", or the discipline's word for an evaluator. */
export function getRoleLabel(role: Role, terms: ProgramTerms): string {
  return capitalizeFirst(role === 'evaluator' ? terms.evaluator : role);
}
