import { ATTENDANCE_OPERATIONS } from './operations/attendance';
import { CHECK_IN_OPERATIONS } from './operations/checkIn';
import { RECORD_OPERATIONS } from './operations/records';
import { WALLET_OPERATIONS } from './operations/wallet';
import type { SyncOperation } from './syncEntry';

export const SYNC_OPERATIONS: readonly SyncOperation[] = [
  ...ATTENDANCE_OPERATIONS,
  ...CHECK_IN_OPERATIONS,
  ...RECORD_OPERATIONS,
  ...WALLET_OPERATIONS,
];
