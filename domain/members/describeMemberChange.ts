import { getRoleLabel } from '../roles';
import type { User } from '../schemas/members';
import type { Cohort, ProgramTerms } from '../schemas/program';
import { capitalizeFirst } from '../text';
import { formatDate } from '../time/format';
import { getCurrentMembership } from './memberChanges';

const STATUS_VERBS: Record<User['status'], string> = {
  active: 'reactivated',
  deactivated: 'deactivated',
  deleted: 'deleted the account of',
};

/** One sentence for the audit log, or null when nothing changed. */
export function describeMemberChange(
  before: User,
  after: User,
  cohort: Cohort | null,
  terms: ProgramTerms,
): string | null {
  const { name } = after;
  const clauses: string[] = [];
  if (before.status !== after.status) clauses.push(`${STATUS_VERBS[after.status]} ${name}`);
  if (before.role !== after.role) {
    const [from, to] = [before, after].map(({ role }) => getRoleLabel(role, terms).toLowerCase());
    clauses.push(`changed the role of ${name} from ${from} to ${to}`);
  }
  if (cohort && after.cohortId === cohort.id && before.cohortId !== cohort.id) {
    clauses.push(`moved ${name} to ${cohort.name}`);
  }
  const startDate = getCurrentMembership(after)?.startDate;
  if (clauses.length === 0 && startDate && startDate !== getCurrentMembership(before)?.startDate) {
    clauses.push(`set the cohort start date of ${name} to ${formatDate(startDate, 'full')}`);
  }
  return clauses.length === 0 ? null : `${capitalizeFirst(clauses.join(', and '))}.`;
}
