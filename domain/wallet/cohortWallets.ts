import { groupBy, sortBy } from '../data/lists';
import type { User } from '../schemas/members';
import type { CredentialType } from '../schemas/program';
import type { Credential } from '../schemas/wallet';
import { capitalizeFirst } from '../text';
import { type RequirementStatus, summarizeWallet, type WalletSummary } from './summary';

/** From the most urgent to the least. */
export const REQUIREMENT_STATUSES = ['expired', 'missing', 'expiring', 'current'] as const;

export interface StudentWalletSummary extends WalletSummary {
  student: User;
  /** The most urgent status among the student's requirements. */
  worstStatus: RequirementStatus;
}

/** One summary for each student, in name order. */
export function summarizeCohortWallets(
  students: readonly User[],
  credentialTypes: readonly CredentialType[],
  credentials: readonly Credential[],
  today: string,
): StudentWalletSummary[] {
  const credentialsByStudent = groupBy(credentials, ({ studentId }) => studentId);
  return sortBy(students, ({ name }) => name).map((student) => {
    const ownCredentials = credentialsByStudent.get(student.id) ?? [];
    const summary = summarizeWallet(credentialTypes, ownCredentials, today);
    const worstStatus = REQUIREMENT_STATUSES.find((status) => summary.counts[status] > 0);
    return { ...summary, student, worstStatus: worstStatus ?? 'current' };
  });
}

/** `current` needs every requirement to be current. Any other status needs only one. */
export function matchesStatus(wallet: StudentWalletSummary, status: RequirementStatus): boolean {
  return status === 'current' ? wallet.worstStatus === 'current' : wallet.counts[status] > 0;
}

/** "Expired: TB screening · Missing: BLS, MMR". Beyond three, a status gives only its count. */
export function formatWalletProblems({ requirements }: WalletSummary): string {
  const problems = REQUIREMENT_STATUSES.flatMap((status) => {
    const names = requirements
      .filter((item) => item.status === status)
      .map((item) => item.typeName);
    if (status === 'current' || names.length === 0) return [];
    return names.length > 3
      ? `${names.length} ${status}`
      : `${capitalizeFirst(status)}: ${names.join(', ')}`;
  });
  return problems.join(' · ') || `${requirements.length} of ${requirements.length} current`;
}
