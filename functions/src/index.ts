export * from './attendance/triggers';
export * from './checkIn/triggers';
export * from './media/triggers';
export * from './members/triggers';
export * from './program/triggers';
export * from './records/triggers';
export * from './reports/triggers';
export * from './review/triggers';
