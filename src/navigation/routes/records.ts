import { ActivityFormScreen } from '@/screens/activities/ActivityFormScreen';
import { FeedbackScreen } from '@/screens/feedback/FeedbackScreen';
import { SbarAssignmentsScreen } from '@/screens/sbar/SbarAssignmentsScreen';
import { SbarFormScreen } from '@/screens/sbar/SbarFormScreen';
import { AttemptFormScreen } from '@/screens/skills/AttemptFormScreen';

import type { RouteTable } from '../routeTable';

export type RecordsParams = {
  ActivityForm: { activityId?: string } | undefined;
  AttemptForm: { skillId?: string; attemptId?: string } | undefined;
  SbarForm: { sbarId?: string } | undefined;
  SbarAssignments: undefined;
  Feedback: undefined;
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
  SbarForm: { path: 'sbar', title: 'SBAR', roles: ['student'], component: SbarFormScreen },
  SbarAssignments: {
    path: 'sbar-assignments',
    title: 'SBAR assignments',
    roles: ['coordinator'],
    component: SbarAssignmentsScreen,
  },
  Feedback: { path: 'feedback', title: 'Feedback', roles: ['student'], component: FeedbackScreen },
};
