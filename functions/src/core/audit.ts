import type { Change } from '@domain/checkIn/history';
import type { AuditEvent } from '@domain/schemas/evaluations';

import { getActor } from './authorization';
import type { Writer } from './database';
import type { MemberContext } from './handler';

export function appendAuditEvent(
  writer: Writer,
  { database, caller, now }: MemberContext,
  event: Pick<AuditEvent, 'type' | 'subjectId' | 'targetId' | 'description'>,
): void {
  writer.set('auditEvents', {
    ...event,
    id: database.createId(),
    programId: caller.programId,
    actor: getActor(caller),
    createdAt: now,
  });
}

export function getChange({ caller, now }: MemberContext): Change {
  return { actor: getActor(caller), occurredAt: now };
}
