import { onSchedule } from 'firebase-functions/scheduler';

import { createCallable, getDatabase } from '../core/triggers';
import { closeExpiredCheckIns as closeExpired } from './closeExpiredCheckIns';
import { closeCheckInHandler, createCheckInHandler } from './handlers';

export const createCheckIn = createCallable(createCheckInHandler);
export const closeCheckIn = createCallable(closeCheckInHandler);

export const closeExpiredCheckIns = onSchedule(
  { schedule: 'every 5 minutes', timeoutSeconds: 280 },
  async () => void (await closeExpired(getDatabase(), Date.now())),
);
