/* Every callable handler, without its Firebase trigger. */
export * from './account/handlers';
export * from './attendance/handlers';
export * from './checkIn/handlers';
export * from './media/handlers';
export * from './members/handlers';
export * from './program/handlers';
export * from './records/handlers';
export * from './reports/handlers';
export * from './review/handlers';
