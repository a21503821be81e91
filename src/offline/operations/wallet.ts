import type { SyncOperation } from '../syncEntry';

export const WALLET_OPERATIONS: SyncOperation[] = [];
