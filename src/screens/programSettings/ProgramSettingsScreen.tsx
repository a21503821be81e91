import type { ReactElement } from 'react';

import {
  describeHolidays,
  describeLimits,
  describeSkillRules,
  describeTerms,
  joinNames,
} from '@domain/program/settingsText';
import { getTimeZoneName } from '@domain/program/timeZones';
import type { Program } from '@domain/schemas/program';

import { Grid, Stack } from '@/components/Layout';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/params';

import { SETTINGS_SECTIONS, type SettingsSection } from './settingsSections';

const GROUPS: { title: string; sections: SettingsSection[] }[] = [
  { title: 'Program', sections: ['general', 'terms', 'holidays', 'limits'] },
  { title: 'Student records', sections: ['skills', 'activities', 'ages', 'credentials'] },
];

function describeSections(program: Program, today: string): Record<SettingsSection, string> {
  return {
    general: `${program.name} · ${getTimeZoneName(program.timeZone)}`,
    terms: describeTerms(program.terms),
    holidays: describeHolidays(program.holidays, today),
    limits: `${describeLimits(program)} · Late after ${program.lateThresholdMin} min`,
    skills: describeSkillRules(program),
    activities: joinNames(program.activityTypes),
    ages: joinNames(program.ageGroups.map(({ label }) => label)),
    credentials: joinNames(program.credentialTypes.map(({ name }) => name)),
  };
}

export function ProgramSettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const descriptions = describeSections(useMember().program, useToday());
  return (
    <Screen title="Program settings" contentWidth="wide">
      <Grid minColumnWidth={340}>
        {GROUPS.map(({ title, sections }) => (
          <Stack key={title}>
            <SectionHeader title={title} />
            <RowGroup>
              {sections.map((section) => (
                <Row
                  key={section}
                  {...SETTINGS_SECTIONS[section]}
                  subtitle={descriptions[section]}
                  subtitleLineCount={2}
                  onPress={() => navigation.navigate('ProgramSettingsSection', { section })}
                />
              ))}
            </RowGroup>
          </Stack>
        ))}
      </Grid>
    </Screen>
  );
}
