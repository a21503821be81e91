import { getMessagePreview, getThreadReadId, type Participants } from '@domain/chat/threads';
import type { QuerySpec } from '@domain/data/query';
import type { Message } from '@domain/schemas/chat';
import type { User } from '@domain/schemas/members';

import { commitWrites } from './firestoreWrites';

/** A badge shows "99+" beyond this. */
const MAX_UNREAD_COUNT = 100;

export function buildThreadsQuery(user: User): QuerySpec<'threads'> {
  const field = user.role === 'student' ? 'studentId' : 'evaluatorId';
  return { collection: 'threads', where: [[field, '==', user.id]] };
}

export function buildThreadReadsQuery(user: User): QuerySpec<'threadReads'> {
  return { collection: 'threadReads', where: [['userId', '==', user.id]] };
}

/** Newest first. */
export function buildMessagesQuery(threadId: string): QuerySpec<'messages'> {
  return { collection: 'messages', threadId, where: [], orderBy: ['sentAt', 'desc'] };
}

export function buildUnreadMessagesQuery(threadId: string, readAt: number): QuerySpec<'messages'> {
  // The server's timestamps have microseconds, which `readAt` drops.
  const where = [['sentAt', '>=', readAt + 1]] as const;
  return { ...buildMessagesQuery(threadId), where, limit: MAX_UNREAD_COUNT };
}

/** Stays pending until the server has the message. The server sets `sentAt`. */
export function sendMessage(participants: Participants, message: Message): Promise<void> {
  const thread = {
    ...participants,
    programId: message.programId,
    lastMessageAt: message.sentAt,
    lastMessagePreview: getMessagePreview(message),
    lastSenderId: message.senderId,
  };
  return commitWrites(
    (writer) => {
      writer.set('threads', thread, ['lastMessageAt']);
      writer.set('messages', message, ['sentAt']);
    },
    { hasTimeout: false },
  );
}

export function markThreadRead(user: User, threadId: string, readAt: number): Promise<void> {
  const id = getThreadReadId(user.id, threadId);
  return commitWrites((writer) =>
    writer.set('threadReads', { id, programId: user.programId, userId: user.id, threadId, readAt }),
  );
}
