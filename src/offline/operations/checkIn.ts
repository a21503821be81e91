import type { SyncOperation } from '../syncEntry';

export const CHECK_IN_OPERATIONS: SyncOperation[] = [];
