import type { AuditEvent } from '@domain/schemas/evaluations';
import { DAY_MS } from '@domain/time/dates';

import type { StudentSeedContext } from './demoContext';
import { createRandomId } from './factories';

/** Older events would double the time that seeding takes, and nobody scrolls to them. */
const AUDITED_PERIOD_MS = 10 * DAY_MS;

export function writeDemoAuditEvent(
  { writer, student, now }: StudentSeedContext,
  event: Omit<AuditEvent, 'id' | 'programId' | 'subjectId'>,
): void {
  if (now - event.createdAt > AUDITED_PERIOD_MS) return;
  const { id: subjectId, programId } = student;
  writer.set('auditEvents', { ...event, id: createRandomId(), programId, subjectId });
}
