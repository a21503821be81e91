import { ATTENDANCE_ROUTES, type AttendanceParams } from './routes/attendance';
import { CHAT_ROUTES, type ChatParams } from './routes/chat';
import { CHECK_IN_ROUTES, type CheckInParams } from './routes/checkIn';
import { MEMBER_ROUTES, type MembersParams } from './routes/members';
import { PROGRAM_ROUTES, type ProgramParams } from './routes/program';
import { RECORD_ROUTES, type RecordsParams } from './routes/records';
import { REPORT_ROUTES, type ReportsParams } from './routes/reports';
import { REVIEW_ROUTES, type ReviewParams } from './routes/review';
import { WALLET_ROUTES, type WalletParams } from './routes/wallet';
import type { RouteDefinition } from './routeTable';

export type StackParams = ChatParams &
  AttendanceParams &
  CheckInParams &
  MembersParams &
  ProgramParams &
  RecordsParams &
  ReportsParams &
  ReviewParams &
  WalletParams;

/** Every screen that opens above the tabs. */
export const STACK_ROUTES: Record<keyof StackParams, RouteDefinition> = {
  ...CHAT_ROUTES,
  ...ATTENDANCE_ROUTES,
  ...CHECK_IN_ROUTES,
  ...MEMBER_ROUTES,
  ...PROGRAM_ROUTES,
  ...RECORD_ROUTES,
  ...REPORT_ROUTES,
  ...REVIEW_ROUTES,
  ...WALLET_ROUTES,
};

export function isStackRoute(name: string): name is keyof StackParams {
  return name in STACK_ROUTES;
}
