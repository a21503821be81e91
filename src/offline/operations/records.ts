import type { SyncOperation } from '../syncEntry';

export const RECORD_OPERATIONS: SyncOperation[] = [];
