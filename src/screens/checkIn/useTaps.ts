import { useRef } from 'react';

import type { AgendaItem } from '@domain/checkIn/agenda';
import { listLocationFlags, requiresReason } from '@domain/checkIn/flags';
import { previewCheckIn, previewCheckOut } from '@domain/checkIn/localTaps';
import { requireLectureWindow, requireShift } from '@domain/checkIn/sessionRules';
import type { Tap } from '@domain/checkIn/taps';
import type { Session } from '@domain/schedule/sessions';
import type { CheckIn } from '@domain/schemas/checkIns';
import { formatDuration } from '@domain/time/format';

import { useShowToast } from '@/components/ToastProvider';
import { useDevice } from '@/contexts/DeviceContext';
import { type Member, useMember } from '@/contexts/MemberContext';
import { useSession } from '@/contexts/SessionContext';
import { createId } from '@/device/createId';
import { playSuccessHaptic } from '@/device/haptics';
import type { LocationResult } from '@/device/LocationProvider';
import { enqueueCheckIn, enqueueCheckOut } from '@/offline/operations/checkIn';

import type { CheckInSchedule } from './useCheckInSchedule';
import { useReadLocation } from './useLocation';

/** The button changes with the first tap, so the second tap of a double tap would undo it. */
const DOUBLE_TAP_MS = 400;
/** A reason explains the position on the screen, so that position is reused while it is valid. */
const EXPLAINED_POSITION_MAX_AGE_MS = 60_000;

/** `needs_input`: the student must change a setting or give a reason. */
type CheckInOutcome = 'queued' | 'needs_input' | 'ignored';

/** Both functions reject with the RefusalError that the server would give. */
export interface Taps {
  /** Checks out of the open check-in first, if there is one. */
  checkIn: (item: AgendaItem, flagReason?: string) => Promise<CheckInOutcome>;
  checkOut: (open: CheckIn) => Promise<void>;
}

function requireSession(item: AgendaItem, { user, program }: Member, occurredAt: number): Session {
  const { rotation, site, session } = item;
  if (rotation) return requireShift({ rotation, site, program, student: user }, occurredAt);
  requireLectureWindow(session, occurredAt);
  return session;
}

function buildTap(occurredAt: number, result: LocationResult | null): Tap {
  const position = result?.status === 'located' ? result.position : null;
  return { position, occurredAt, sentAt: occurredAt, receivedAt: occurredAt };
}

export function useTaps(schedule: CheckInSchedule): Taps {
  const member = useMember();
  const { clock } = useDevice();
  const { syncQueue } = useSession();
  const readLocation = useReadLocation();
  const showToast = useShowToast();
  const lastTapAtRef = useRef(0);

  function isDoubleTap(occurredAt: number): boolean {
    return Math.abs(occurredAt - lastTapAtRef.current) < DOUBLE_TAP_MS;
  }

  function confirmTap(occurredAt: number, message: string): void {
    lastTapAtRef.current = occurredAt;
    playSuccessHaptic();
    showToast({ message });
  }

  async function checkIn(item: AgendaItem, flagReason = ''): Promise<CheckInOutcome> {
    const occurredAt = clock.now();
    if (isDoubleTap(occurredAt)) return 'ignored';
    const { site } = item;
    const session = requireSession(item, member, occurredAt);
    const result = await readLocation(flagReason ? EXPLAINED_POSITION_MAX_AGE_MS : 0);
    if (result.status !== 'located' && result.status !== 'timeout') return 'needs_input';
    const tap = buildTap(occurredAt, result);
    if (requiresReason(listLocationFlags(site, tap.position)) && !flagReason) return 'needs_input';

    const subject = { id: createId(), student: member.user, session, site };
    const { checkIn: preview, closed } = previewCheckIn(schedule, subject, tap, flagReason);
    if (closed) await enqueueCheckOut(syncQueue, closed, tap);
    await enqueueCheckIn(syncQueue, preview, tap);
    confirmTap(occurredAt, preview.flagged ? 'Checked in, flagged for review' : 'Checked in');
    return 'queued';
  }

  async function checkOut(open: CheckIn): Promise<void> {
    const occurredAt = clock.now();
    if (isDoubleTap(occurredAt)) return;
    // No rule uses the position of a lecture check-out, so it is not requested.
    const tap = buildTap(occurredAt, open.kind === 'rotation' ? await readLocation() : null);
    const closed = previewCheckOut(schedule, open, tap);
    await enqueueCheckOut(syncQueue, closed, tap);
    confirmTap(occurredAt, `Checked out after ${formatDuration(closed.durationMin ?? 0)}`);
  }

  return { checkIn, checkOut };
}
