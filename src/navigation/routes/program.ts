import { CohortFormScreen } from '@/screens/cohorts/CohortFormScreen';
import { CohortsScreen } from '@/screens/cohorts/CohortsScreen';
import { CompetenciesScreen } from '@/screens/competencies/CompetenciesScreen';
import { CompetencyScreen } from '@/screens/competencies/CompetencyDetail';
import { CompetencyFormScreen } from '@/screens/competencies/CompetencyFormScreen';
import { SkillFormScreen } from '@/screens/competencies/SkillFormScreen';
import { CredentialTypeFormScreen } from '@/screens/programSettings/CredentialTypeFormScreen';
import { HolidayFormScreen } from '@/screens/programSettings/HolidayFormScreen';
import { ProgramSettingsScreen } from '@/screens/programSettings/ProgramSettingsScreen';
import { ProgramSettingsSectionScreen } from '@/screens/programSettings/ProgramSettingsSectionScreen';
import type { SettingsSection } from '@/screens/programSettings/settingsSections';
import { SiteFormScreen } from '@/screens/sites/SiteFormScreen';
import { SitesScreen } from '@/screens/sites/SitesScreen';

import type { RouteTable } from '../routeTable';

export type ProgramParams = {
  ProgramSettings: undefined;
  ProgramSettingsSection: { section: SettingsSection };
  HolidayForm: undefined;
  CredentialTypeForm: { typeName?: string } | undefined;
  Sites: { status?: string } | undefined;
  SiteForm: { siteId?: string; type?: string } | undefined;
  Cohorts: { status?: string } | undefined;
  CohortForm: { cohortId?: string } | undefined;
  Competencies: { status?: string; competencyId?: string } | undefined;
  Competency: { competencyId: string };
  CompetencyForm: { competencyId?: string } | undefined;
  SkillForm: { skillId?: string; competencyId?: string } | undefined;
};

export const PROGRAM_ROUTES: RouteTable<ProgramParams> = {
  ProgramSettings: {
    path: 'settings',
    title: 'Program settings',
    roles: ['coordinator'],
    component: ProgramSettingsScreen,
  },
  ProgramSettingsSection: {
    path: 'settings/:section',
    title: 'Program settings',
    roles: ['coordinator'],
    component: ProgramSettingsSectionScreen,
  },
  HolidayForm: {
    path: 'holiday-form',
    title: 'Holiday',
    roles: ['coordinator'],
    component: HolidayFormScreen,
  },
  CredentialTypeForm: {
    path: 'credential-type-form',
    title: 'Credential type',
    roles: ['coordinator'],
    component: CredentialTypeFormScreen,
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
  Competency: {
    path: 'competencies/:competencyId',
    title: 'Competency',
    roles: ['coordinator'],
    component: CompetencyScreen,
  },
  CompetencyForm: {
    path: 'competency-form',
    title: 'Competency',
    roles: ['coordinator'],
    component: CompetencyFormScreen,
  },
  SkillForm: {
    path: 'skill-form',
    title: 'Skill',
    roles: ['coordinator'],
    component: SkillFormScreen,
  },
};
