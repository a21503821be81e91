import { buildLecture, buildRotation } from '@dev/seed/factories';
import { movePositionNorth } from '@dev/settings';
import { requireShift } from '@domain/checkIn/sessionRules';
import { applyCheckInTap, applyCheckOutTap, type Tap } from '@domain/checkIn/taps';
import { getLectureSession } from '@domain/schedule/sessions';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { Rotation } from '@domain/schemas/rotations';

import { cohort, program, site, student } from './scheduleFixture';
import { parseLocalTime } from './testProgram';

/* Taps for the check-in rules' unit tests. Times are `YYYY-MM-DD HH:mm` local. */

export const OVERNIGHT_TIMES = { dailyStart: '19:00', dailyEnd: '07:00' };

export function buildRotationContext(fields: Partial<Rotation> = {}) {
  return {
    rotation: buildRotation(cohort, { siteId: site.id, ...fields }),
    site,
    program,
    student,
  };
}

/** A one-hour lecture. */
export function buildLectureSession(startTime: string) {
  const lecture = buildLecture(cohort, { siteId: site.id, startsAt: parseLocalTime(startTime) });
  return getLectureSession(lecture, site, program);
}

/** By default 30 m from the site, and received at once. */
export function buildTap(time: string, fields: Partial<Tap> = {}): Tap {
  const occurredAt = parseLocalTime(time);
  const position = movePositionNorth(site, 30);
  return { position, occurredAt, sentAt: occurredAt, receivedAt: occurredAt, ...fields };
}

export function checkInToShift(tap: Tap, rotation: Partial<Rotation> = {}, flagReason = '') {
  const session = requireShift(buildRotationContext(rotation), tap.occurredAt);
  return applyCheckInTap({ id: `in${tap.occurredAt}`, student, session, site }, tap, flagReason);
}

export function checkInToLecture(tap: Tap, session = buildLectureSession('2027-03-09 09:00')) {
  return applyCheckInTap({ id: `lecture${tap.occurredAt}`, student, session, site }, tap);
}

export function checkOut(checkIn: CheckIn, time: string, fields: Partial<Tap> = {}) {
  return applyCheckOutTap(checkIn, site, buildTap(time, fields));
}

/** For `expect(...).toThrow`. */
export function matchRefusal(reason: string, parameters?: Record<string, string>) {
  return expect.objectContaining(parameters ? { reason, parameters } : { reason });
}
