import type { CredentialType } from '../schemas/program';
import type { Credential } from '../schemas/wallet';
import { normalizeForSearch } from '../text';
import { type ExpiryStatus, getExpiryStatus } from './expiry';

export type RequirementStatus = ExpiryStatus | 'missing';

/** A credential type that the program requires, and how one student meets it. */
export interface Requirement {
  typeName: string;
  status: RequirementStatus;
  /** The student's credential of this type that expires last. */
  credential: Credential | null;
}

export interface WalletSummary {
  requirements: Requirement[];
  counts: Record<RequirementStatus, number>;
}

/** A type that the student typed matches the program's, whatever its letter case. */
function isSameType(left: string, right: string): boolean {
  return normalizeForSearch(left) === normalizeForSearch(right);
}

function expiresAfter(left: Credential, right: Credential): boolean {
  return right.expiresOn !== null && (left.expiresOn === null || left.expiresOn > right.expiresOn);
}

/** Leaves out each credential for which the wallet has one of the same type that expires later. */
function listEffectiveCredentials<T extends Credential>(credentials: readonly T[]): T[] {
  return credentials.filter(
    (credential) =>
      !credentials.some(
        (other) => expiresAfter(other, credential) && isSameType(other.type, credential.type),
      ),
  );
}

/** `credentials` are one student's. Only required types are counted. */
export function summarizeWallet(
  credentialTypes: readonly CredentialType[],
  credentials: readonly Credential[],
  today: string,
): WalletSummary {
  const effectiveCredentials = listEffectiveCredentials(credentials);
  const requirements = credentialTypes
    .filter((type) => type.required)
    .map(({ name }): Requirement => {
      const credential = effectiveCredentials.find(({ type }) => isSameType(type, name)) ?? null;
      const status = credential ? getExpiryStatus(credential.expiresOn, today) : 'missing';
      return { typeName: name, status, credential };
    });
  const counts = { current: 0, expiring: 0, expired: 0, missing: 0 };
  for (const { status } of requirements) counts[status] += 1;
  return { requirements, counts };
}

/** Missing requirements, and every expiring or expired credential that no later one replaces. */
export function countWalletProblems(
  { counts }: WalletSummary,
  credentials: readonly Credential[],
  today: string,
): number {
  const expiringCredentials = listEffectiveCredentials(credentials).filter(
    ({ expiresOn }) => getExpiryStatus(expiresOn, today) !== 'current',
  );
  return counts.missing + expiringCredentials.length;
}
