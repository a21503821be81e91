import type { SiteType } from '../schemas/program';
import type { CheckInEntry } from '../schemas/summaries';
import { applyExpiry } from './expiry';

export interface HourTotals {
  /** Verified lab, simulation and clinical time. */
  verifiedMinutes: number;
  /** The same site types, closed and awaiting verification. Never added to the total. */
  pendingMinutes: number;
  verifiedMinutesBySiteType: Record<SiteType, number>;
}

export function calculateHourTotals(
  checkIns: readonly CheckInEntry[],
  cancelledLectureIds: ReadonlySet<string>,
  now: number,
): HourTotals {
  const minutesBySiteType = { clinical: 0, lab: 0, simulation: 0, classroom: 0 };
  let pendingMinutes = 0;
  for (const checkIn of checkIns) {
    if (cancelledLectureIds.has(checkIn.sessionId)) continue;
    const { status, siteType, durationMin } = applyExpiry(checkIn, now);
    if (status === 'verified') minutesBySiteType[siteType] += durationMin ?? 0;
    if (status === 'closed' && siteType !== 'classroom') pendingMinutes += durationMin ?? 0;
  }
  const { clinical, lab, simulation } = minutesBySiteType;
  return {
    verifiedMinutes: clinical + lab + simulation,
    pendingMinutes,
    verifiedMinutesBySiteType: minutesBySiteType,
  };
}
