import type { Page } from '@playwright/test';

import { EMULATOR_PORTS } from '@dev/emulators';
import { movePositionNorth } from '@dev/settings';
import type { Site } from '@domain/schemas/program';

import { getDateFromToday, parseLocalTime } from '../../support/testProgram';
import { database, expect } from '../fixtures';

/** A time on a past day, which is never ahead of the server's clock. */
export function getPastTime(time: string, daysAgo = 1) {
  return parseLocalTime(`${getDateFromToday(-daysAgo)} ${time}`);
}

export function getLocationSettings(site: Site, distanceM: number) {
  return { location: 'located', position: movePositionNorth(site, distanceM) } as const;
}

export function listCheckIns(student: { id: string }) {
  return database.list({
    collection: 'checkins',
    where: [['studentId', '==', student.id]],
    orderBy: ['inAt', 'asc'],
  });
}

export function expectCheckIns(student: { id: string }, expected: Record<string, unknown>[]) {
  return expect.poll(() => listCheckIns(student)).toMatchObject(expected);
}

/** Fails every request to the emulators. Returns the function that lets them through again. */
export async function blockEmulators(page: Page) {
  const ports = Object.values(EMULATOR_PORTS).map(String);
  const isEmulatorUrl = (url: URL) => ports.includes(url.port);
  await page.route(isEmulatorUrl, (route) => route.abort('internetdisconnected'));
  return () => page.unroute(isEmulatorUrl);
}
