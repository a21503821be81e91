import type { Activity, Sbar } from '../schemas/records';

export type RecordStatus = Activity['status'] | Sbar['status'];

/** `status` is null for a record that has not been saved. firestore.rules enforces the same. */
export function isEditableStatus(status: RecordStatus | null): boolean {
  return status === null || status === 'draft' || status === 'returned';
}

interface SavedState {
  status: 'draft' | 'returned' | 'submitted';
  updatedAt: number;
  submittedAt: number | null;
}

/** Saving without submitting keeps a returned record returned, so its educators still see it. */
export function getSavedState(
  previous: { status: RecordStatus; submittedAt: number | null } | null,
  isSubmission: boolean,
  now: number,
): SavedState {
  if (isSubmission) return { status: 'submitted', updatedAt: now, submittedAt: now };
  return previous?.status === 'returned'
    ? { status: 'returned', updatedAt: now, submittedAt: previous.submittedAt }
    : { status: 'draft', updatedAt: now, submittedAt: null };
}
