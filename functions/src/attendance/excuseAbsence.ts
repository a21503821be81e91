import { countsAsPresent } from '@domain/attendance/attendanceStatus';
import { getExcusedAbsenceId } from '@domain/attendance/excuses';
import { excuseAbsenceCallable, removeExcuseCallable } from '@domain/callables/attendance';
import { RefusalError } from '@domain/refusals/refusal';
import { EDUCATOR_ROLES } from '@domain/schemas/members';

import { requireSessionAccess } from '../checkIn/loadSession';
import { appendAuditEvent } from '../core/audit';
import { getActor, requireStudent } from '../core/authorization';
import { defineHandler } from '../core/handler';
import { deleteExcusedAbsence, writeExcusedAbsence } from '../core/summarizedWrites';
import { describeSession, loadManagedSession } from './managedSession';

export const excuseAbsenceHandler = defineHandler(
  excuseAbsenceCallable,
  EDUCATOR_ROLES,
  (context, { studentId, session: sessionKey, reason }) =>
    context.database.runTransaction(async (transaction) => {
      const { caller, now } = context;
      const student = await requireStudent(transaction, caller, studentId);
      const loaded = await loadManagedSession(transaction, caller, sessionKey);
      const { session } = loaded;
      requireSessionAccess(loaded, student);
      if (session.state !== 'scheduled') {
        throw new RefusalError('day_not_scheduled', `${session.id} has state ${session.state}`);
      }
      const id = getExcusedAbsenceId(studentId, session.id);
      const stored = await transaction.get('excusedAbsences', id);
      if (stored?.reason === reason) return {};
      const checkIns = await transaction.list({
        collection: 'checkins',
        where: [
          ['studentId', '==', studentId],
          ['sessionId', '==', session.id],
        ],
      });
      if (checkIns.some(countsAsPresent)) {
        throw new RefusalError('student_present', `${studentId} is present at ${session.id}`);
      }

      writeExcusedAbsence(transaction, {
        id,
        programId: caller.programId,
        studentId,
        cohortId: session.cohortId,
        sessionId: session.id,
        // A lecture can move, but the date selects the monthly summary, so it never changes.
        date: stored?.date ?? session.date,
        reason,
        excusedBy: getActor(caller),
        createdAt: now,
      });
      appendAuditEvent(transaction, context, {
        type: 'attendance',
        subjectId: studentId,
        targetId: id,
        description: `Excused ${student.name} from ${describeSession(session)}: ${reason}`,
      });
      return {};
    }),
);

export const removeExcuseHandler = defineHandler(
  removeExcuseCallable,
  EDUCATOR_ROLES,
  (context, { studentId, session: sessionKey }) =>
    context.database.runTransaction(async (transaction) => {
      const student = await requireStudent(transaction, context.caller, studentId);
      const { session } = await loadManagedSession(transaction, context.caller, sessionKey);
      const id = getExcusedAbsenceId(studentId, session.id);
      const absence = await transaction.get('excusedAbsences', id);
      if (!absence) return {};

      deleteExcusedAbsence(transaction, absence);
      appendAuditEvent(transaction, context, {
        type: 'attendance',
        subjectId: studentId,
        targetId: id,
        description: `Removed ${student.name}’s excuse for ${describeSession(session)}`,
      });
      return {};
    }),
);
