import { groupBy, sortBy } from '@domain/data/lists';
import type { Thread } from '@domain/schemas/chat';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useLiveQueries, useLiveQuery } from '@/hooks/useLiveData';
import {
  buildThreadReadsQuery,
  buildThreadsQuery,
  buildUnreadMessagesQuery,
} from '@/services/chat';

export type ThreadSummary = Thread & { readAt: number; unreadCount: number };

/** The user's threads, most recent first. Only threads with unread messages read any. */
export function useThreads(): Loadable<ThreadSummary[]> {
  const { user } = useMember();
  const threads = mapLoadable(
    combineLoadables({
      stored: useLiveQuery(buildThreadsQuery(user)),
      reads: useLiveQuery(buildThreadReadsQuery(user)),
    }),
    ({ stored, reads }) => {
      const readTimes = new Map(reads.map(({ threadId, readAt }) => [threadId, readAt]));
      return stored.map((thread) => ({ ...thread, readAt: readTimes.get(thread.id) ?? 0 }));
    },
  );
  const unreadThreads = (threads.data ?? []).filter(
    (thread) => thread.lastSenderId !== user.id && thread.lastMessageAt > thread.readAt,
  );
  const { data: messages = [] } = useLiveQueries(
    unreadThreads.map((thread) => buildUnreadMessagesQuery(thread.id, thread.readAt)),
  );
  const incomingByThreadId = groupBy(
    messages.filter((message) => message.senderId !== user.id),
    (message) => message.threadId,
  );

  return mapLoadable(threads, (loaded) =>
    sortBy(loaded, (thread) => thread.lastMessageAt, 'desc').map((thread) => {
      // An unread thread has at least one unread message, even before its messages load.
      const minimumCount = unreadThreads.includes(thread) ? 1 : 0;
      return { ...thread, unreadCount: incomingByThreadId.get(thread.id)?.length ?? minimumCount };
    }),
  );
}
