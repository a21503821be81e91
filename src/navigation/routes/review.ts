import { EDUCATOR_ROLES } from '@domain/schemas/members';

import { AuditLogScreen } from '@/screens/review/AuditLogScreen';
import { EvaluateScreen } from '@/screens/review/EvaluateScreen';
import { ReviewQueueScreen } from '@/screens/review/ReviewQueueScreen';
import { StudentDetailScreen } from '@/screens/students/StudentDetailScreen';

import type { RouteTable } from '../routeTable';

export type ReviewParams = {
  ReviewQueue: undefined;
  Evaluate: { targetType: string; targetId: string };
  StudentDetail: { studentId: string; section?: string };
  AuditLog: undefined;
};

export const REVIEW_ROUTES: RouteTable<ReviewParams> = {
  ReviewQueue: {
    path: 'review',
    title: 'Review queue',
    roles: EDUCATOR_ROLES,
    component: ReviewQueueScreen,
  },
  Evaluate: {
    path: 'evaluate/:targetType/:targetId',
    title: 'Evaluate',
    roles: EDUCATOR_ROLES,
    component: EvaluateScreen,
  },
  StudentDetail: {
    path: 'students/:studentId',
    title: 'Student',
    roles: EDUCATOR_ROLES,
    component: StudentDetailScreen,
  },
  AuditLog: {
    path: 'audit-log',
    title: 'Audit log',
    roles: ['coordinator'],
    component: AuditLogScreen,
  },
};
