import { collectSummaryEntries } from '@domain/attendance/summaryEntries';
import { hasCheckInOn } from '@domain/review/presence';
import type { FormTarget } from '@domain/review/targets';
import { getMonthlySummaryId } from '@domain/schemas/summaries';
import { addDays, getMonth } from '@domain/time/dates';
import { formatDate } from '@domain/time/format';

import type { BadgeProps } from '@/components/Badge';
import { useMember } from '@/contexts/MemberContext';
import { useLiveDocuments } from '@/hooks/useLiveData';

/** A form's date, then `details`, then whether the student was checked in that day. */
export function useDayBadges(
  { studentId, date }: FormTarget['record'],
  details: readonly BadgeProps[] = [],
): BadgeProps[] {
  const { program } = useMember();
  const { data: summaries } = useLiveDocuments(
    'monthlySummaries',
    [addDays(date, -1), date].map((day) => getMonthlySummaryId(studentId, getMonth(day))),
  );
  const badges: BadgeProps[] = [{ label: formatDate(date, 'short'), icon: 'calendar' }, ...details];
  if (!summaries) return badges;
  return hasCheckInOn(collectSummaryEntries(summaries).checkIns, date, program.timeZone)
    ? [...badges, { label: 'Checked in that day', tone: 'success', icon: 'checkmark-circle' }]
    : [...badges, { label: 'No check-in that day', tone: 'warning', icon: 'alert-circle' }];
}
