import { buildLecture } from '@dev/seed/factories';

import { saveDocuments } from '../../support/testProgram';
import { expectCheckIns, getLocationSettings, getPastTime, listCheckIns } from '../checkIn/support';
import {
  createCurrentProgram,
  database,
  expect,
  getButton,
  getText,
  setClock,
  test,
} from '../fixtures';

test('a tap 40 minutes before a lecture is refused with the opening time', async ({ openApp }) => {
  const { otherStudent: student, cohort, classroom } = await createCurrentProgram();
  const lecture = buildLecture(cohort, { siteId: classroom.id, startsAt: getPastTime('16:30') });
  await saveDocuments(database, 'lectures', lecture);
  const settings = getLocationSettings(classroom, 10);
  const page = await openApp({ user: student, now: getPastTime('15:50'), settings });

  await getButton(page, 'Check in').click();

  await expect(getText(page, 'Check-in opens at 4:15 PM')).toBeVisible();
  expect(await listCheckIns(student)).toEqual([]);

  await setClock(page, getPastTime('16:16'));
  await getButton(page, 'Check in').click();
  await expectCheckIns(student, [{ lectureId: lecture.id, flagged: false }]);
});
