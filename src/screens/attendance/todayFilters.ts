import { isOnSite, type RosterEntry } from '@domain/attendance/roster';
import type { ShiftRoster } from '@domain/attendance/rotationDay';

import type { Option } from '@/components/Chip';

import type { LectureSession } from '../lectures/useLectureSessions';

interface TodayFilter {
  label: string;
  isMatch: (entry: RosterEntry) => boolean;
}

const TODAY_FILTERS: Record<string, TodayFilter> = {
  all: { label: 'All', isMatch: () => true },
  'on-site': { label: 'On site', isMatch: isOnSite },
  late: { label: 'Late', isMatch: ({ status }) => status === 'late' },
  missing: {
    label: 'Missing',
    isMatch: ({ status }) => status === 'missing' || status === 'absent',
  },
  flagged: { label: 'Flagged', isMatch: ({ status }) => status === 'pending' },
  excused: { label: 'Excused', isMatch: ({ status }) => status === 'excused' },
};

/** What both layouts of Today show. */
export interface TodayData {
  date: string;
  rosters: ShiftRoster[];
  lectures: LectureSession[];
  /** The key of the selected filter. */
  filter: string;
}

/** A cancelled day or a holiday lists only the students with a check-in. */
export function filterEntries({ entries, session }: ShiftRoster, filter: string): RosterEntry[] {
  const isMatch = TODAY_FILTERS[filter]?.isMatch ?? (() => true);
  return entries.filter(
    (entry) => (session.state === 'scheduled' || entry.mainCheckIn) && isMatch(entry),
  );
}

/** The filters that match someone, and the selected one. */
export function listFilterOptions({ rosters, filter }: TodayData): Option[] {
  return Object.entries(TODAY_FILTERS).flatMap(([value, { label }]) => {
    const count = rosters.flatMap((roster) => filterEntries(roster, value)).length;
    return count > 0 || value === filter ? [{ value, label: `${label} ${count}` }] : [];
  });
}

export function getShiftTitle({ session }: ShiftRoster, date: string): string {
  return session.date === date ? session.name : `${session.name} · last night`;
}
