export const INVITE_CODE_LENGTH = 10;

/** Omits 0, O, 1, I, L and U, which are mistaken for other characters. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';

const CODE_PATTERN = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);

/** Removes spaces and hyphens, including the dashes that a phone's keyboard substitutes. */
export function normalizeInviteCode(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export function isWellFormedInviteCode(code: string): boolean {
  return CODE_PATTERN.test(code);
}

/** "ABCDE-FGHJK". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;
}
