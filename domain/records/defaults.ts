import { sortBy } from '../data/lists';
import type { CheckIn } from '../schemas/checkIns';
import { getLocalDate } from '../time/zonedTime';

type Shift = Pick<CheckIn, 'kind' | 'status' | 'inAt' | 'outAt' | 'closesAt' | 'timeZone'>;

/**
 * The check-in that a new form takes its date and site from: the latest shift that is open or
 * that ended today, which may have started yesterday. A lecture is not practical experience.
 */
export function findDayCheckIn<T extends Shift>(checkIns: readonly T[], now: number): T | null {
  const shifts = checkIns.filter(
    ({ kind, status }) => kind === 'rotation' && status !== 'rejected',
  );
  const isCurrent = ({ outAt, closesAt, timeZone }: T): boolean =>
    outAt === null ? now < closesAt : getLocalDate(outAt, timeZone) === getLocalDate(now, timeZone);
  return sortBy(shifts.filter(isCurrent), ({ inAt }) => inAt).at(-1) ?? null;
}
