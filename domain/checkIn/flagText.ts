import type { CheckIn, CheckInFlag } from '../schemas/checkIns';
import { formatDateTime } from '../time/format';
import { formatDistance } from './distance';

export const FLAG_LABELS: Record<CheckInFlag, string> = {
  out_of_radius: 'Outside the site area',
  no_position: 'No location',
  low_accuracy: 'Low accuracy',
  over_16_hours: 'Over 16 hours',
  mocked_location: 'Simulated location',
  clock_skew: 'Phone clock was off',
  check_out_location_invalid: 'Check-out location',
};

function describeClockSkew({ inAt, receivedAt, outAt, outReceivedAt, timeZone }: CheckIn): string {
  const describeTimes = (name: string, deviceTime: number, serverTime: number): string =>
    `${name} at ${formatDateTime(deviceTime, timeZone)} by the phone, and received ${formatDateTime(serverTime, timeZone)}.`;
  const checkInText = describeTimes('Checked in', inAt, receivedAt);
  return outAt === null || outReceivedAt === null
    ? checkInText
    : `${checkInText} ${describeTimes('Checked out', outAt, outReceivedAt)}`;
}

/** An explanation that suits both the student and the evaluator. */
export function describeFlag(flag: CheckInFlag, checkIn: CheckIn): string {
  const { distanceM, radiusM, accuracyM, outDistanceM } = checkIn;
  switch (flag) {
    case 'out_of_radius':
      return `Checked in ${formatDistance(distanceM ?? 0)} from the site, outside its ${formatDistance(radiusM)} area.`;
    case 'no_position':
      return 'The phone couldn’t find its location at check-in.';
    case 'low_accuracy':
      return accuracyM === null || accuracyM <= 0
        ? 'The phone didn’t report how accurate its location was.'
        : `The location was only accurate to ${formatDistance(accuracyM)}.`;
    case 'over_16_hours':
      return 'This ran longer than 16 hours, so it counts as 16.';
    case 'mocked_location':
      return 'The phone reported that another app was setting its location.';
    case 'clock_skew':
      return `The phone’s clock was more than 5 minutes off. ${describeClockSkew(checkIn)}`;
    case 'check_out_location_invalid':
      return outDistanceM === null
        ? 'The phone had no location at check-out.'
        : `Checked out ${formatDistance(outDistanceM)} from the site.`;
  }
}
