import { useState } from 'react';

import { addMonths } from '@domain/attendance/months';
import { getMonth } from '@domain/time/dates';
import { formatDate } from '@domain/time/format';

import { useToday } from '@/hooks/useNow';

import type { PeriodStepperProps } from './PeriodStepper';

export interface MonthSelection {
  /** `YYYY-MM`. */
  month: string;
  stepperProps: PeriodStepperProps;
}

export function useMonthStepper(): MonthSelection {
  const [offset, setOffset] = useState(0);
  const month = addMonths(getMonth(useToday()), offset);
  return {
    month,
    stepperProps: {
      unit: 'month',
      title: formatDate(`${month}-01`, 'month'),
      onStep: (stepCount) => setOffset(offset + stepCount),
      onReset: offset === 0 ? undefined : () => setOffset(0),
    },
  };
}
