import { SkillsMatrixScreen } from '@/screens/reports/SkillsMatrixScreen';

import type { RouteTable } from '../routeTable';

export type ReportsParams = {
  SkillsMatrix: { cohortId?: string } | undefined;
};

export const REPORT_ROUTES: RouteTable<ReportsParams> = {
  SkillsMatrix: {
    path: 'skills-matrix',
    title: 'Skills matrix',
    roles: ['coordinator'],
    component: SkillsMatrixScreen,
  },
};
