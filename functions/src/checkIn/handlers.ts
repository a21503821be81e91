export { closeCheckInHandler } from './closeCheckIn';
export { createCheckInHandler } from './createCheckIn';
