import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { buildShift } from '@tests/support/reviewScenario';
import { createTestProgram, parseLocalTime } from '@tests/support/testProgram';

import { listBulkWarnings } from './bulkWarnings';

test.each([
  ['receivedAt', '2027-03-09 08:15', []],
  ['receivedAt', '2027-03-09 08:16', ['Received 16 min after the tap']],
  ['receivedAt', '2027-03-12 09:00', ['Received 3 days after the tap']],
  ['outReceivedAt', '2027-03-09 17:30', ['Received 2 h after the tap']],
  ['outAt', '2027-03-09 16:30', []],
  ['outAt', '2027-03-09 16:31', ['1 h 1 min longer than scheduled']],
])('an 08:00 to 15:30 shift with %s at %s has the warnings %j', async (field, time, expected) => {
  const testProgram = await createTestProgram(new InMemoryDatabase());
  const checkIn = buildShift(testProgram, '2027-03-09', { [field]: parseLocalTime(time) });
  expect(listBulkWarnings(checkIn)).toEqual(expected);
});
