import type { CollectionName, DocumentOf } from '@domain/data/collections';
import { RefusalError } from '@domain/refusals/refusal';
import type { Actor } from '@domain/schemas/fields';
import type { Role, User } from '@domain/schemas/members';

import type { Reader } from './database';

type ProgramCollection = Exclude<CollectionName, 'rateLimits'>;

export async function requireMember(
  reader: Reader,
  userId: string,
  roles: readonly Role[],
): Promise<User> {
  const user = await reader.get('users', userId);
  if (!user) throw new RefusalError('not_a_member', `users/${userId} does not exist`);
  if (user.status !== 'active') {
    throw new RefusalError('member_deactivated', `users/${userId} has status ${user.status}`);
  }
  if (!roles.includes(user.role)) {
    throw new RefusalError('wrong_role', `role must be ${roles.join(' or ')}, is ${user.role}`);
  }
  return user;
}

/** Returns null for a missing document, and refuses one of another program as `not_found`. */
export async function findProgramDocument<C extends ProgramCollection>(
  reader: Reader,
  caller: User,
  collection: C,
  id: string,
): Promise<DocumentOf<C> | null> {
  const document = await reader.get(collection, id);
  if (document && (document as { programId: string }).programId !== caller.programId) {
    throw new RefusalError('not_found', `${collection}/${id} is not in the caller's program`);
  }
  return document;
}

/** Refuses a missing document and one of another program alike. */
export async function requireProgramDocument<C extends ProgramCollection>(
  reader: Reader,
  caller: User,
  collection: C,
  id: string,
): Promise<DocumentOf<C>> {
  const document = await findProgramDocument(reader, caller, collection, id);
  if (document) return document;
  throw new RefusalError('not_found', `${collection}/${id} is not in the caller's program`);
}

/** Refuses the whole list if any document is missing or in another program. */
export async function requireProgramDocuments<C extends ProgramCollection>(
  reader: Reader,
  caller: User,
  collection: C,
  ids: readonly string[],
): Promise<DocumentOf<C>[]> {
  const documents = (await reader.getAll(collection, ids)).filter(
    (document) => (document as { programId: string }).programId === caller.programId,
  );
  if (documents.length === new Set(ids).size) return documents;
  throw new RefusalError('not_found', `An id in ${collection} is not in the caller's program`);
}

/** Admits the student, the student's evaluators and the coordinators. */
export function requireStudentAccess(caller: User, studentId: string): void {
  const hasAccess =
    caller.role === 'coordinator' ||
    caller.id === studentId ||
    (caller.role === 'evaluator' && caller.studentIds.includes(studentId));
  if (!hasAccess) {
    throw new RefusalError('student_not_assigned', `${caller.id} cannot access ${studentId}`);
  }
}

export async function requireStudent(
  reader: Reader,
  caller: User,
  studentId: string,
): Promise<User> {
  const student = await requireProgramDocument(reader, caller, 'users', studentId);
  requireStudentAccess(caller, studentId);
  return student;
}

export function getActor({ id, name }: User): Actor {
  return { id, name };
}
