import type { SyncEntry } from '@/offline/syncEntry';

import type { BadgeProps } from './Badge';

export const SYNC_BADGES: Record<SyncEntry['status'], BadgeProps> = {
  pending: { label: 'Pending', tone: 'neutral', icon: 'cloud-upload' },
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-done' },
  refused: { label: 'Not saved', tone: 'danger', icon: 'alert-circle' },
};
