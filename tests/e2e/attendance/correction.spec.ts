import { buildCheckIn } from '@dev/seed/factories';
import { getRotationSession } from '@domain/schedule/sessions';
import { writeCheckIn } from '@functions/core/summarizedWrites';

import { getDateFromToday, parseLocalTime } from '../../support/testProgram';
import {
  createCurrentProgram,
  database,
  expect,
  getButton,
  getField,
  getText,
  test,
} from '../fixtures';

test('an approved correction gives an auto-closed shift its hours', async ({ openApp }) => {
  const { program, student, evaluator, rotation, site } = await createCurrentProgram();
  const date = getDateFromToday(-2);
  const session = getRotationSession(rotation, date, site, program);
  const checkIn = buildCheckIn(student, session, site, { status: 'auto_closed' });
  await database.runBatch((writer) => writeCheckIn(writer, checkIn));

  const now = parseLocalTime(`${date} 23:55`);
  const studentPage = await openApp({ user: student, now, path: 'logbook' });
  await getButton(studentPage, /No check-out/).click();
  await getButton(studentPage, 'Request a correction').click();
  await getField(studentPage, 'Check-out').fill('15:00');
  await getField(studentPage, 'Reason').fill('My phone ran out of battery');
  await getButton(studentPage, 'Send request').click();
  await expect(
    getText(studentPage, 'Proposed 8:00 AM – 3:00 PM. Waiting for review.'),
  ).toBeVisible();

  const path = `check-ins/${checkIn.id}`;
  const evaluatorPage = await openApp({ user: evaluator, surface: 'website', path });
  await getButton(evaluatorPage, 'Review correction').click();
  await getButton(evaluatorPage, /^Approve/).click();

  await expect(getText(studentPage, 'Correction approved by Dana Okafor')).toBeVisible();
  await getButton(studentPage, 'Back').click();
  await expect(getText(studentPage, '7.0 h verified')).toBeVisible();
});
