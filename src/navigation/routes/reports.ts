import type { ReportFilters } from '@domain/reports/reportSchema';

import { NeedsAttentionScreen } from '@/screens/reports/NeedsAttentionScreen';
import { SkillsMatrixScreen } from '@/screens/reports/SkillsMatrixScreen';

import type { RouteTable } from '../routeTable';

export type ReportsParams = {
  SkillsMatrix: Partial<ReportFilters> | undefined;
  NeedsAttention: undefined;
};

export const REPORT_ROUTES: RouteTable<ReportsParams> = {
  SkillsMatrix: {
    path: 'skills-matrix',
    title: 'Skills matrix',
    roles: ['coordinator'],
    component: SkillsMatrixScreen,
  },
  NeedsAttention: {
    path: 'needs-attention',
    title: 'Needs attention',
    roles: ['coordinator'],
    component: NeedsAttentionScreen,
  },
};
