import { sumBy } from '@domain/data/lists';

import { useThreads } from './useThreads';

export function useUnreadMessageCount(): number {
  return sumBy(useThreads().data ?? [], (thread) => thread.unreadCount);
}
