import { isOvernight } from '../schedule/sessions';
import type { Rotation } from '../schemas/rotations';
import { formatTimeOfDay, formatWeekdays } from '../time/format';
import { getRangePhase, type RangePhase } from '../time/rangePhase';
import type { WeeklySchedule } from './doubleBooking';

export type RotationPhase = RangePhase | 'archived';

export function getRotationPhase(rotation: Rotation, today: string): RotationPhase {
  return rotation.archived ? 'archived' : getRangePhase(rotation, today);
}

export function formatScheduleDays({ weekdays }: WeeklySchedule): string {
  return weekdays.length === 0 ? 'Flexible' : formatWeekdays(weekdays);
}

/** "7:00 AM – 3:00 PM", or "7:00 PM – 7:00 AM next day". */
export function formatScheduleTimes(schedule: WeeklySchedule): string {
  const times = `${formatTimeOfDay(schedule.dailyStart)} – ${formatTimeOfDay(schedule.dailyEnd)}`;
  return isOvernight(schedule) ? `${times} next day` : times;
}
