import { ActivityFormScreen } from '@/screens/activities/ActivityFormScreen';
import { FeedbackScreen } from '@/screens/feedback/FeedbackScreen';
import { SbarAssignmentFormScreen } from '@/screens/sbar/SbarAssignmentFormScreen';
import { SbarAssignmentScreen } from '@/screens/sbar/SbarAssignmentScreen';
import { SbarAssignmentsScreen } from '@/screens/sbar/SbarAssignmentsScreen';
import { SbarFormScreen } from '@/screens/sbar/SbarFormScreen';
import { AttemptFormScreen } from '@/screens/skills/AttemptFormScreen';
import { SkillDetailScreen } from '@/screens/skills/SkillDetailScreen';

import type { RouteTable } from '../routeTable';

export type RecordsParams = {
  ActivityForm: { activityId?: string } | undefined;
  AttemptForm: { skillId?: string; attemptId?: string } | undefined;
  SkillDetail: { skillId: string };
  SbarForm: { sbarId?: string; assignmentId?: string } | undefined;
  SbarAssignments: { assignmentId?: string } | undefined;
  SbarAssignment: { assignmentId: string };
  SbarAssignmentForm: { assignmentId?: string } | undefined;
  Feedback: { evaluationId?: string } | undefined;
};

export const RECORD_ROUTES: RouteTable<RecordsParams> = {
  ActivityForm: {
    path: 'activity',
    title: 'Activity',
    roles: ['student'],
    component: ActivityFormScreen,
  },
  AttemptForm: {
    path: 'attempt',
    title: 'Log attempt',
    roles: ['student'],
    component: AttemptFormScreen,
  },
  SkillDetail: {
    path: 'skills/:skillId',
    title: 'Skill',
    roles: ['student'],
    component: SkillDetailScreen,
  },
  SbarForm: { path: 'sbar', title: 'SBAR', roles: ['student'], component: SbarFormScreen },
  SbarAssignments: {
    path: 'sbar-assignments',
    title: 'SBAR assignments',
    roles: ['coordinator'],
    component: SbarAssignmentsScreen,
  },
  SbarAssignment: {
    path: 'sbar-assignments/:assignmentId',
    title: 'SBAR assignment',
    roles: ['coordinator'],
    component: SbarAssignmentScreen,
  },
  SbarAssignmentForm: {
    path: 'sbar-assignment-form',
    title: 'SBAR assignment',
    roles: ['coordinator'],
    component: SbarAssignmentFormScreen,
  },
  Feedback: { path: 'feedback', title: 'Feedback', roles: ['student'], component: FeedbackScreen },
};
