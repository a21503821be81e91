import { type CohortPhase, getCohortPhase } from '../program/cohorts';
import { isOvernight } from '../schedule/sessions';
import type { Rotation } from '../schemas/rotations';
import { formatTimeOfDay, formatWeekdays } from '../time/format';
import type { WeeklySchedule } from './doubleBooking';

export type RotationPhase = CohortPhase | 'archived';

export function getRotationPhase(rotation: Rotation, today: string): RotationPhase {
  return rotation.archived ? 'archived' : getCohortPhase(rotation, today);
}

export function formatScheduleDays({ weekdays }: WeeklySchedule): string {
  return weekdays.length === 0 ? 'Flexible' : formatWeekdays(weekdays);
}

/** "7:00 AM – 3:00 PM", or "7:00 PM – 7:00 AM next day". */
export function formatScheduleTimes(schedule: WeeklySchedule): string {
  const times = `${formatTimeOfDay(schedule.dailyStart)} – ${formatTimeOfDay(schedule.dailyEnd)}`;
  return isOvernight(schedule) ? `${times} next day` : times;
}
