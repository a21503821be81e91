import { EDUCATOR_ROLES } from '@domain/schemas/members';

import { AuditLogScreen } from '@/screens/review/AuditLogScreen';
import { EvaluateScreen } from '@/screens/review/EvaluateScreen';
import { ReviewQueueScreen } from '@/screens/review/ReviewQueueScreen';
import { VerifyCheckInsScreen } from '@/screens/review/VerifyCheckInsScreen';
import { SignOffSkillScreen } from '@/screens/students/SignOffSkillScreen';
import { StudentDetailScreen } from '@/screens/students/StudentDetailScreen';
import { WriteFeedbackScreen } from '@/screens/students/WriteFeedbackScreen';

import type { RouteTable } from '../routeTable';

export type ReviewParams = {
  ReviewQueue: { filter?: string; targetType?: string; targetId?: string } | undefined;
  /** With a queue `filter`, a decision opens the next item. Without one, it goes back. */
  Evaluate: { targetType: string; targetId: string; filter?: string };
  VerifyCheckIns: { kind?: 'rotation' | 'lecture' } | undefined;
  SignOffSkill: { studentId?: string; skillId?: string } | undefined;
  WriteFeedback: { studentId: string };
  StudentDetail: { studentId: string; section?: string };
  AuditLog: { type?: string } | undefined;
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
  VerifyCheckIns: {
    path: 'verify',
    title: 'Verify check-ins',
    roles: EDUCATOR_ROLES,
    component: VerifyCheckInsScreen,
  },
  SignOffSkill: {
    path: 'sign-off',
    title: 'Sign off a skill',
    roles: EDUCATOR_ROLES,
    component: SignOffSkillScreen,
  },
  WriteFeedback: {
    path: 'students/:studentId/feedback',
    title: 'Write feedback',
    roles: EDUCATOR_ROLES,
    component: WriteFeedbackScreen,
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
