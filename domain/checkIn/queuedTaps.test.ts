import { buildTap, checkInToShift, checkOut } from '@tests/support/checkInFixtures';

import type { CheckIn } from '../schemas/checkIns';
import { overlayQueuedTaps, type QueuedTap } from './queuedTaps';

const open = checkInToShift(buildTap('2027-03-09 08:00'));
const closed = checkOut(open, '2027-03-09 15:30');

function buildQueuedTaps(status: QueuedTap['status'], preview: CheckIn): QueuedTap[] {
  return [{ status, payload: { preview } }];
}

test.each(['pending', 'synced'] as const)('shows a %s check-in before its record', (status) => {
  expect(overlayQueuedTaps([], buildQueuedTaps(status, open), [])).toMatchObject([
    { status: 'open', syncStatus: status },
  ]);
});

test('applies a pending check-out to the stored record', () => {
  expect(overlayQueuedTaps([open], [], buildQueuedTaps('pending', closed))).toMatchObject([
    { status: 'closed', durationMin: 450, syncStatus: 'pending' },
  ]);
});

test('prefers the stored record once it has the check-out', () => {
  const stored = [{ ...closed, status: 'verified' as const }];
  expect(overlayQueuedTaps(stored, [], buildQueuedTaps('synced', closed))).toMatchObject([
    { status: 'verified' },
  ]);
});

test('omits a refused check-in and the check-out that it blocks', () => {
  const checkOutTaps = buildQueuedTaps('pending', closed);
  expect(overlayQueuedTaps([], buildQueuedTaps('refused', open), checkOutTaps)).toEqual([]);
});

test('leaves a check-in open when its check-out is refused', () => {
  expect(overlayQueuedTaps([open], [], buildQueuedTaps('refused', closed))).toMatchObject([
    { status: 'open', syncStatus: 'refused' },
  ]);
});

test('omits a synced check-in that is older than the stored page', () => {
  const newer = checkInToShift(buildTap('2027-03-20 08:00'));
  expect(overlayQueuedTaps([newer], buildQueuedTaps('synced', open), [])).toHaveLength(1);
});
