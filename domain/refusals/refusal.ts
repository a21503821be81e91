import { z } from 'zod';

import { ACCOUNT_REFUSALS } from './account';
import { ATTENDANCE_REFUSALS } from './attendance';
import { CHECK_IN_REFUSALS } from './checkIn';
import { COMMON_REFUSALS } from './common';
import { MEDIA_REFUSALS } from './media';
import { MEMBER_REFUSALS } from './members';
import { PROGRAM_REFUSALS } from './program';
import { RECORD_REFUSALS } from './records';
import { REPORT_REFUSALS } from './reports';
import { REVIEW_REFUSALS } from './review';

/** Text for the user by reason. `{name}` is replaced by the refusal's parameter of that name. */
const REFUSAL_TEXTS = {
  ...COMMON_REFUSALS,
  ...ACCOUNT_REFUSALS,
  ...ATTENDANCE_REFUSALS,
  ...CHECK_IN_REFUSALS,
  ...MEDIA_REFUSALS,
  ...MEMBER_REFUSALS,
  ...PROGRAM_REFUSALS,
  ...RECORD_REFUSALS,
  ...REPORT_REFUSALS,
  ...REVIEW_REFUSALS,
};

export type RefusalReason = keyof typeof REFUSAL_TEXTS;
type RefusalParameters = Record<string, string | number>;

/** A request that breaks a rule. Repeating it unchanged fails again. */
export class RefusalError extends Error {
  readonly reason: RefusalReason;
  readonly parameters: RefusalParameters;

  /** `message` is for programmers. Users see `getRefusalText`. */
  constructor(reason: RefusalReason, message: string, parameters: RefusalParameters = {}) {
    super(message);
    this.name = 'RefusalError';
    this.reason = reason;
    this.parameters = parameters;
  }
}

/** A RefusalError as a callable sends it. */
export const refusalSchema = z.object({
  reason: z.enum(Object.keys(REFUSAL_TEXTS) as RefusalReason[]),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])),
});

export function getRefusalText(reason: RefusalReason, parameters: RefusalParameters = {}): string {
  return REFUSAL_TEXTS[reason].replace(/\{(\w+)\}/g, (_, name: string) =>
    String(parameters[name] ?? ''),
  );
}
