import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import type { StudentDay } from '@domain/attendance/studentDays';
import { groupBy } from '@domain/data/lists';
import { splitIntoChunks } from '@domain/data/query';
import {
  addDays,
  type DateRange,
  getWeekStart,
  isWithinRange,
  listDates,
} from '@domain/time/dates';
import { WEEKDAY_LABELS, WEEKDAYS_FROM_MONDAY } from '@domain/time/format';

import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useNow';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';

import { CalendarDay } from './CalendarDay';

/** Seven targets and the card's borders. */
const MIN_CARD_WIDTH = 7 * MIN_TARGET_SIZE + 2;

interface CalendarGridProps {
  range: DateRange;
  days: readonly StudentDay[];
  selectedDate: string | null;
  onSelect: (date: string) => void;
  /** Rendered in the card, below the dates. */
  children?: ReactNode;
}

/** On a small phone the card gives up its padding, and then part of the screen's gutter. */
function getCardInsets(windowWidth: number): ViewStyle {
  const spareWidth = (windowWidth - MIN_CARD_WIDTH) / 2 - SPACING.lg;
  return {
    paddingHorizontal: Math.max(0, Math.min(SPACING.sm, spareWidth)),
    marginHorizontal: Math.min(0, spareWidth),
  };
}

/** A card with the dates of `range` in weeks from Monday, each with its sessions' statuses. */
export function CalendarGrid(props: CalendarGridProps): ReactElement {
  const { range, days, selectedDate, onSelect } = props;
  const cardInsets = getCardInsets(useWindowDimensions().width);
  const today = useToday();
  const daysByDate = groupBy(days, ({ session }) => session.date);
  const dates = listDates({
    startDate: getWeekStart(range.startDate),
    endDate: addDays(getWeekStart(range.endDate), 6),
  });
  return (
    <Card style={[cardInsets, { paddingVertical: SPACING.md }]}>
      <Stack gap="none" role="radiogroup" aria-label="Days">
        <Inline aria-hidden gap="none" style={{ paddingBottom: 6 }}>
          {WEEKDAYS_FROM_MONDAY.map((weekday) => (
            <Text
              key={weekday}
              variant="caption"
              align="center"
              maxFontSizeMultiplier={1.3}
              style={{ flex: 1 }}
            >
              {WEEKDAY_LABELS[weekday]}
            </Text>
          ))}
        </Inline>
        {splitIntoChunks(dates, 7).map((week) => (
          <Inline key={week[0]} gap="none" align="stretch">
            {week.map((date) => (
              <View key={date} style={{ flex: 1, flexDirection: 'row' }}>
                {isWithinRange(date, range) && (
                  <CalendarDay
                    date={date}
                    days={daysByDate.get(date) ?? []}
                    isToday={date === today}
                    isSelected={date === selectedDate}
                    onPress={() => onSelect(date)}
                  />
                )}
              </View>
            ))}
          </Inline>
        ))}
      </Stack>
      {props.children}
    </Card>
  );
}
