import { ALL_ROLES, EDUCATOR_ROLES } from '@domain/schemas/members';

import { CheckInDetailScreen } from '@/screens/attendance/CheckInDetailScreen';
import { CorrectionFormScreen } from '@/screens/attendance/CorrectionFormScreen';
import { TodayScreen } from '@/screens/attendance/TodayScreen';
import { LectureFormScreen } from '@/screens/lectures/LectureFormScreen';
import { LectureRosterScreen } from '@/screens/lectures/LectureRosterScreen';
import { LecturesScreen } from '@/screens/lectures/LecturesScreen';
import { ScheduleScreen } from '@/screens/schedule/ScheduleScreen';

import type { RouteTable } from '../routeTable';

export type AttendanceParams = {
  Schedule: undefined;
  CheckInDetail: { checkInId: string };
  CorrectionForm: { checkInId?: string; refusedSubjectId?: string };
  Today: { date?: string; filter?: string } | undefined;
  Lectures: { period?: string; cohortId?: string; lectureId?: string } | undefined;
  LectureForm: { lectureId?: string } | undefined;
  LectureRoster: { lectureId: string };
};

export const ATTENDANCE_ROUTES: RouteTable<AttendanceParams> = {
  Schedule: { path: 'schedule', title: 'Schedule', roles: ['student'], component: ScheduleScreen },
  CheckInDetail: {
    path: 'check-ins/:checkInId',
    title: 'Check-in',
    roles: ALL_ROLES,
    component: CheckInDetailScreen,
  },
  CorrectionForm: {
    path: 'correction',
    title: 'Request a correction',
    roles: ['student'],
    component: CorrectionFormScreen,
  },
  Today: { path: 'today', title: 'Today', roles: EDUCATOR_ROLES, component: TodayScreen },
  Lectures: {
    path: 'lectures',
    title: 'Lectures',
    roles: EDUCATOR_ROLES,
    component: LecturesScreen,
  },
  LectureForm: {
    path: 'lecture-form',
    title: 'Lecture',
    roles: ['coordinator'],
    component: LectureFormScreen,
  },
  LectureRoster: {
    path: 'lectures/:lectureId',
    title: 'Lecture roster',
    roles: EDUCATOR_ROLES,
    component: LectureRosterScreen,
  },
};
