import type { ComponentType, ReactElement } from 'react';

import { NotFound } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useRouteParams } from '@/navigation/params';

import { ActivityTypesSettings } from './ActivityTypesSettings';
import { AgeGroupsSettings } from './AgeGroupsSettings';
import { CredentialTypesSettings } from './CredentialTypesSettings';
import { GeneralSettings } from './GeneralSettings';
import { HolidaysSettings } from './HolidaysSettings';
import { LimitsSettings } from './LimitsSettings';
import type { SettingsSection } from './settingsSections';
import { SkillRulesSettings } from './SkillRulesSettings';
import { TermsSettings } from './TermsSettings';

const SECTION_COMPONENTS: Record<SettingsSection, ComponentType> = {
  general: GeneralSettings,
  terms: TermsSettings,
  holidays: HolidaysSettings,
  limits: LimitsSettings,
  skills: SkillRulesSettings,
  activities: ActivityTypesSettings,
  ages: AgeGroupsSettings,
  credentials: CredentialTypesSettings,
};

export function ProgramSettingsSectionScreen(): ReactElement {
  const [{ section }] = useRouteParams<'ProgramSettingsSection'>();
  // The param comes from a URL, so it can be any text.
  if (!Object.keys(SECTION_COMPONENTS).includes(section)) {
    return (
      <Screen title="Program settings">
        <NotFound noun="setting" />
      </Screen>
    );
  }
  const Section = SECTION_COMPONENTS[section];
  return <Section />;
}
