import type { ReactElement } from 'react';

import { groupHolidays, removeHolidays } from '@domain/program/holidays';
import { formatHoliday } from '@domain/program/settingsText';
import { formatCount } from '@domain/text';
import { countDaysBetween, type DateRange } from '@domain/time/dates';
import { formatDate } from '@domain/time/format';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ErrorNotice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { useMember } from '@/contexts/MemberContext';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/params';

import { useSettingRemoval } from './useSettingRemoval';

function describeLength({ startDate, endDate }: DateRange): string {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return dayCount === 1 ? formatDate(startDate, 'dayName') : formatCount(dayCount, 'day');
}

export function HolidaysSettings(): ReactElement {
  const { holidays } = useMember().program;
  const navigation = useAppNavigation();
  const today = useToday();
  const { removeItem, errorText } = useSettingRemoval();
  const isPast = ({ endDate }: DateRange): boolean => endDate < today;
  const ranges = groupHolidays(holidays);
  const addAction = { label: 'Add a holiday', onPress: () => navigation.navigate('HolidayForm') };

  function removeRange(range: DateRange): Promise<void> {
    return removeItem({
      name: formatHoliday(range),
      effectText: 'Students will be expected at any shift or lecture that is scheduled then.',
      settings: { holidays: removeHolidays(holidays, range) },
    });
  }

  return (
    <Screen title="Holidays" addAction={addAction} scroll={false}>
      <RowList
        items={[...ranges.filter((range) => !isPast(range)), ...ranges.filter(isPast).reverse()]}
        getKey={({ startDate }) => startDate}
        getSectionTitle={(range) => (isPast(range) ? 'Past' : 'Upcoming')}
        header={errorText && <ErrorNotice text={errorText} />}
        renderRow={(range) => (
          <Row
            icon="sunny"
            tone={isPast(range) ? 'neutral' : 'warning'}
            title={formatHoliday(range)}
            subtitle={describeLength(range)}
            action={
              <IconButton
                icon="trash-outline"
                label={`Remove ${formatHoliday(range)}`}
                size={20}
                color="secondary"
                onPress={() => removeRange(range)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="sunny"
            tone="warning"
            title="No holidays yet"
            message="Add a day or a whole break. No one is marked absent on those days."
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
