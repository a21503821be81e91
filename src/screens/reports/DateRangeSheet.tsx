import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getTermToDate } from '@domain/reports/defaultFilters';
import { reportRangeSchema } from '@domain/reports/reportSchema';
import type { Cohort } from '@domain/schemas/program';
import { addDays, type DateRange } from '@domain/time/dates';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Inline } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/hooks/useNow';

interface DateRangeSheetProps {
  cohort: Cohort;
  range: DateRange;
  /** Undefined dates follow the cohort's term, so the range moves on with today's date. */
  onChange: (range: Partial<DateRange>) => void;
  onClose: () => void;
}

export function DateRangeSheet({
  cohort,
  range,
  onChange,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const today = useToday();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportRangeSchema),
    defaultValues: { startDate: range.startDate, endDate: range.endDate },
  });
  const presets = [
    { label: 'This term', dates: getTermToDate(cohort, today), isDefault: true },
    { label: 'Last 7 days', dates: { startDate: addDays(today, -6), endDate: today } },
    { label: 'Last 30 days', dates: { startDate: addDays(today, -29), endDate: today } },
  ];

  function applyRange({ startDate, endDate }: Partial<DateRange>): void {
    onChange({ startDate, endDate });
    onClose();
  }

  return (
    <Sheet
      title="Dates"
      onClose={onClose}
      footer={<Button label="Apply dates" onPress={handleSubmit(applyRange)} />}
    >
      <Inline wrap style={{ rowGap: 0 }}>
        {presets.map(({ label, dates, isDefault }) => (
          <Chip
            key={label}
            label={label}
            isSelected={dates.startDate === range.startDate && dates.endDate === range.endDate}
            onPress={() => applyRange(isDefault ? {} : dates)}
          />
        ))}
      </Inline>
      <DateTimeField control={control} name="startDate" mode="date" label="First day" />
      <DateTimeField control={control} name="endDate" mode="date" label="Last day" />
    </Sheet>
  );
}
