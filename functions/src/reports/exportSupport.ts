import type { AuditEvent } from '@domain/schemas/evaluations';
import { normalizeForSearch } from '@domain/text';
import { MINUTE_MS } from '@domain/time/dates';

import { appendAuditEvent } from '../core/audit';
import type { MemberContext } from '../core/handler';
import type { RateLimit } from '../core/rateLimit';

export const EXPORT_RATE_LIMIT: RateLimit = {
  operation: 'export',
  maxCount: 30,
  windowMs: 10 * MINUTE_MS,
};

/** "spring-2027-report-2027-03-09.pdf": ASCII only, which every file system and URL accepts. */
export function buildFileName(parts: readonly string[], extension: 'pdf' | 'csv'): string {
  const words = normalizeForSearch(parts.join(' ')).match(/[a-z0-9]+/g) ?? [];
  return `${words.join('-')}.${extension}`;
}

export function recordExport(
  context: MemberContext,
  event: Pick<AuditEvent, 'subjectId' | 'targetId' | 'description'>,
): Promise<void> {
  return context.database.runBatch((writer) =>
    appendAuditEvent(writer, context, { type: 'export', ...event }),
  );
}
