import type { Message, Thread } from '../schemas/chat';
import { TEXT_LIMITS } from '../schemas/fields';
import type { User } from '../schemas/members';

export type Participants = Pick<Thread, 'id' | 'studentId' | 'evaluatorId'>;

export function getParticipants(user: User, otherUserId: string): Participants {
  const [studentId, evaluatorId] =
    user.role === 'student' ? [user.id, otherUserId] : [otherUserId, user.id];
  return { id: `${studentId}_${evaluatorId}`, studentId, evaluatorId };
}

export function getOtherUserId(thread: Participants, userId: string): string {
  return thread.studentId === userId ? thread.evaluatorId : thread.studentId;
}

/** The people with whom `user` shares a rotation, and so can chat. */
export function listContactIds(user: User): string[] {
  return user.role === 'student' ? user.evaluatorIds : user.studentIds;
}

export function getThreadReadId(userId: string, threadId: string): string {
  return `${userId}_${threadId}`;
}

export function getMessagePreview({ text }: Pick<Message, 'text'>): string {
  // Cutting by code point keeps an emoji whole. One code point is at most two UTF-16 units.
  const characters = [...text.replace(/\s+/g, ' ')].slice(0, TEXT_LIMITS.title / 2);
  return characters.join('') || 'Photo';
}
