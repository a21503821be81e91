import type { ReactElement } from 'react';

import { describeLimits, describeTerms, joinNames } from '@domain/program/settingsText';
import type { Template } from '@domain/templates/templates';
import { formatCount } from '@domain/text';

import { Row, RowGroup } from '@/components/Row';

import { SETTINGS_SECTIONS } from '../programSettings/settingsSections';

interface TemplateDefaultsProps {
  template: Template;
  showsElectives: boolean;
}

export function TemplateDefaults({
  template,
  showsElectives,
}: TemplateDefaultsProps): ReactElement {
  const { track, ageGroups, credentialTypes, minElectiveSkills } = template;
  const { terms, limits, skills, activities, ages, credentials } = SETTINGS_SECTIONS;
  return (
    <RowGroup>
      <Row {...terms} subtitle={describeTerms(track.terms)} />
      <Row {...limits} subtitle={describeLimits({ ...template, ...track })} />
      {showsElectives && minElectiveSkills > 0 && (
        <Row
          {...skills}
          subtitle={`At least ${formatCount(minElectiveSkills, 'optional skill')}`}
        />
      )}
      <Row {...activities} subtitle={joinNames(track.activityTypes)} />
      <Row {...ages} subtitle={joinNames(ageGroups.map(({ label }) => label))} />
      <Row {...credentials} subtitle={joinNames(credentialTypes.map(({ name }) => name))} />
    </RowGroup>
  );
}
