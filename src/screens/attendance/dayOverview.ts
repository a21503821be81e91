import { isPresent } from '@domain/attendance/roster';
import { countOnSite, type ShiftRoster } from '@domain/attendance/rotationDay';
import { formatCount } from '@domain/text';

export interface DayOverview {
  count: number;
  totalCount: number;
  headline: string;
  detail: string;
}

/** Who is on site while a shift runs. At other times, who attended or who is expected. */
export function getDayOverview(rosters: readonly ShiftRoster[], now: number): DayOverview {
  const entries = rosters.flatMap((roster) => roster.entries);
  const { onSiteCount, dueCount, lateCount, missingCount, excusedCount } = countOnSite(
    entries,
    now,
  );
  const upcomingCount = entries.filter(({ status }) => status === 'upcoming').length;
  const flaggedCount = entries.filter(({ status }) => status === 'pending').length;
  const absentCount = entries.filter(({ status }) => status === 'absent').length;
  const absentLabel = dueCount + upcomingCount > 0 ? 'absent earlier' : 'absent';
  const notes = [
    flaggedCount > 0 && `${flaggedCount} flagged`,
    lateCount > 0 && `${lateCount} late`,
    missingCount > absentCount && `${missingCount - absentCount} missing`,
    absentCount > 0 && `${absentCount} ${absentLabel}`,
    excusedCount > 0 && `${excusedCount} excused`,
  ].filter(Boolean);
  const describeNotes = (fallback: string): string => notes.join(' · ') || fallback;

  if (dueCount > 0) {
    const headline = `${onSiteCount} of ${formatCount(dueCount, 'student')} on site now`;
    const detail = describeNotes('Nobody is late or missing');
    return { count: onSiteCount, totalCount: dueCount, headline, detail };
  }
  if (upcomingCount > 0) {
    const headline = `${formatCount(upcomingCount, 'student')} expected`;
    const detail = describeNotes('No shift has started');
    return { count: 0, totalCount: upcomingCount, headline, detail };
  }
  const count = entries.filter(isPresent).length;
  const totalCount = count + missingCount + flaggedCount;
  if (totalCount === 0) {
    return {
      count,
      totalCount,
      headline: 'Nobody is due on site',
      detail: describeNotes('No shifts'),
    };
  }
  const headline = `${count} of ${formatCount(totalCount, 'student')} attended`;
  return { count, totalCount, headline, detail: describeNotes('Everyone was on time') };
}
