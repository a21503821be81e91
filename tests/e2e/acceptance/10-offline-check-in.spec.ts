import { formatTime } from '@domain/time/format';

import { TEST_TIME_ZONE } from '../../support/testProgram';
import {
  blockEmulators,
  expectCheckIns,
  getLocationSettings,
  getPastTime,
  listCheckIns,
} from '../checkIn/support';
import {
  createCurrentProgram,
  expect,
  getButton,
  getText,
  setClock,
  test,
  updateSettings,
} from '../fixtures';

async function getCheckInTimes(student: { id: string }) {
  return (await listCheckIns(student)).flatMap(({ inAt, outAt }) =>
    [inAt, outAt].map((instant) => instant && formatTime(instant, TEST_TIME_ZONE)),
  );
}

test('an offline check-in is pending, then syncs with its original time', async ({ openApp }) => {
  const { student, site } = await createCurrentProgram();
  const settings = getLocationSettings(site, 30);
  const page = await openApp({ user: student, now: getPastTime('07:30'), settings });
  await getButton(page, 'Check in').waitFor();

  await updateSettings(page, { isOffline: true });
  await setClock(page, getPastTime('07:56'));
  await getButton(page, 'Check in').click();

  await expect(getText(page, /^Pending$/)).toBeVisible();
  await expect(getText(page, '1 entry will sync when you reconnect')).toBeVisible();
  expect(await listCheckIns(student)).toEqual([]);

  await setClock(page, getPastTime('11:38'));
  await updateSettings(page, { isOffline: false });

  await expect(getText(page, /^Synced$/)).toBeVisible();
  await expectCheckIns(student, [{ status: 'open', flagged: false }]);
  expect(await getCheckInTimes(student)).toEqual(['7:56 AM', null]);
});

test('a cold start on a later day checks in and out with no server', async ({ openApp }) => {
  const { student, site } = await createCurrentProgram();
  const settings = getLocationSettings(site, 30);
  const page = await openApp({ user: student, now: getPastTime('18:00', 5), settings });
  await getButton(page, /^Hours this term, 0.0/).waitFor();
  await getButton(page, 'Check in').waitFor();

  const unblockEmulators = await blockEmulators(page);
  await updateSettings(page, { isOffline: true });
  await setClock(page, getPastTime('07:30'));
  await page.reload();
  await expect(getButton(page, /^Hours this term, 0.0/)).toBeVisible();
  await setClock(page, getPastTime('08:00'));
  await getButton(page, 'Check in').click();
  await getButton(page, 'Check out').waitFor();

  await page.reload();
  await getButton(page, 'Check out').waitFor();
  await setClock(page, getPastTime('15:30'));
  await getButton(page, 'Check out').click();
  await expect(getButton(page, /8:00 AM – 3:30 PM · .*, Pending$/)).toBeVisible();

  await unblockEmulators();
  await updateSettings(page, { isOffline: false });

  await expect(getButton(page, /8:00 AM – 3:30 PM · .*, Synced$/)).toBeVisible();
  await expectCheckIns(student, [{ status: 'closed', flagged: false }]);
  expect(await getCheckInTimes(student)).toEqual(['8:00 AM', '3:30 PM']);
});
