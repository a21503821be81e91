import type { ReactElement } from 'react';

import { calculateWeeklyHours } from '@domain/program/cohorts';
import type { DateRange } from '@domain/time/dates';
import { formatNumber } from '@domain/text';

import { Hint } from '@/components/Notice';

interface WeeklyHoursHintProps extends DateRange {
  targetHours: number | null;
}

/** Shows a target that belongs to a whole program, when the dates cover only one term. */
export function WeeklyHoursHint({
  targetHours,
  ...range
}: WeeklyHoursHintProps): ReactElement | null {
  const weeklyHours = calculateWeeklyHours(range, targetHours);
  if (weeklyHours === null) return null;
  return (
    <Hint
      icon="speedometer-outline"
      text={`That is about ${formatNumber(weeklyHours)} h a week.`}
    />
  );
}
