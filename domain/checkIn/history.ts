import type { CheckIn, CheckInEvent } from '../schemas/checkIns';
import type { Actor } from '../schemas/fields';

/** Who changes a check-in, and when. */
export type Change = { actor: Actor; occurredAt: number };

export function appendEvent(
  checkIn: CheckIn,
  change: Pick<CheckInEvent, 'actor' | 'occurredAt'>,
  type: CheckInEvent['type'],
  note: string,
): CheckIn {
  const event = { ...change, type, note, previousTimes: null };
  return { ...checkIn, history: [...checkIn.history, event] };
}

export function hasPendingCorrection({ history }: CheckIn): boolean {
  const correctionEvents = history.filter((event) => event.type.startsWith('correction_'));
  return correctionEvents.at(-1)?.type === 'correction_requested';
}
