import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { type Assignee, createPlacementDatesSchema } from '@domain/rotations/rotationForm';
import type { DateRange } from '@domain/time/dates';

import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

interface PlacementDatesSheetProps {
  student: Assignee;
  rotationDates: DateRange;
  /** Null follows the rotation's dates. */
  onApply: (dates: DateRange | null) => void;
  onClose: () => void;
}

export function PlacementDatesSheet(props: PlacementDatesSheetProps): ReactElement {
  const { student, rotationDates, onApply, onClose } = props;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPlacementDatesSchema(rotationDates)),
    defaultValues: student.dates ?? rotationDates,
  });
  return (
    <Sheet
      title={`Dates for ${student.name}`}
      onClose={onClose}
      footer={
        <>
          <Button label="Apply dates" onPress={handleSubmit(onApply)} />
          {student.dates && (
            <Button label="Use the full dates" variant="secondary" onPress={() => onApply(null)} />
          )}
        </>
      }
    >
      <Text color="secondary">
        For a student who joins late or leaves early. They can check in, and are expected, only on
        these dates.
      </Text>
      <DateTimeField control={control} name="startDate" mode="date" label="First day" />
      <DateTimeField control={control} name="endDate" mode="date" label="Last day" />
    </Sheet>
  );
}
