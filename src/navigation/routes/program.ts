import { CohortFormScreen } from '@/screens/cohorts/CohortFormScreen';
import { CohortsScreen } from '@/screens/cohorts/CohortsScreen';
import { CompetenciesScreen } from '@/screens/competencies/CompetenciesScreen';
import { ProgramSettingsScreen } from '@/screens/programSettings/ProgramSettingsScreen';
import { SiteFormScreen } from '@/screens/sites/SiteFormScreen';
import { SitesScreen } from '@/screens/sites/SitesScreen';

import type { RouteTable } from '../routeTable';

export type ProgramParams = {
  ProgramSettings: undefined;
  Sites: undefined;
  SiteForm: { siteId?: string } | undefined;
  Cohorts: undefined;
  CohortForm: { cohortId?: string } | undefined;
  Competencies: undefined;
};

export const PROGRAM_ROUTES: RouteTable<ProgramParams> = {
  ProgramSettings: {
    path: 'settings',
    title: 'Program settings',
    roles: ['coordinator'],
    component: ProgramSettingsScreen,
  },
  Sites: { path: 'sites', title: 'Sites', roles: ['coordinator'], component: SitesScreen },
  SiteForm: { path: 'site-form', title: 'Site', roles: ['coordinator'], component: SiteFormScreen },
  Cohorts: { path: 'cohorts', title: 'Cohorts', roles: ['coordinator'], component: CohortsScreen },
  CohortForm: {
    path: 'cohort-form',
    title: 'Cohort',
    roles: ['coordinator'],
    component: CohortFormScreen,
  },
  Competencies: {
    path: 'competencies',
    title: 'Competencies',
    roles: ['coordinator'],
    component: CompetenciesScreen,
  },
};
