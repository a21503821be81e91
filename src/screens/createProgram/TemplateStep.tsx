import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { formatTemplateSize, getTemplate } from '@domain/templates/templates';

import { Grid, Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/Row';
import { PageHeading, SectionHeader } from '@/components/SectionHeader';

import { ChoiceCard } from './ChoiceCard';
import { CompetencyPreview } from './CompetencyPreview';
import type { CreateProgramForm } from './createProgramForm';
import { TemplateDefaults } from './TemplateDefaults';

export function TemplateStep({ form }: { form: CreateProgramForm }): ReactElement {
  const [discipline, trackId, shouldApplyTemplate] = useWatch({
    control: form.control,
    name: ['discipline', 'programTrack', 'shouldApplyTemplate'],
  });
  const template = getTemplate(discipline, trackId);
  return (
    <Stack>
      <PageHeading
        title="Choose a starting point"
        description={`${template.track.label}. You can edit all of it later.`}
      />
      <View role="radiogroup" aria-label="Starting point">
        <Grid minColumnWidth={135}>
          <ChoiceCard
            icon="sparkles"
            tone="primary"
            title="Starter set"
            description={formatTemplateSize(template, '\n')}
            isSelected={shouldApplyTemplate === true}
            onPress={() => form.setValue('shouldApplyTemplate', true)}
          />
          <ChoiceCard
            icon="create"
            tone="neutral"
            title="Start blank"
            description="Add your own competencies"
            isSelected={shouldApplyTemplate === false}
            onPress={() => form.setValue('shouldApplyTemplate', false)}
          />
        </Grid>
      </View>
      <Notice
        title="Check it against current standards"
        message="These are common defaults, not the requirements of your accreditor or state board."
      />
      {shouldApplyTemplate && (
        <>
          <SectionHeader title="Competencies" />
          <RowGroup>
            {template.competencies.map((competency) => (
              <CompetencyPreview key={competency.code} competency={competency} />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeader title={shouldApplyTemplate ? 'Also included' : 'Still included'} />
      <TemplateDefaults template={template} showsElectives={shouldApplyTemplate === true} />
    </Stack>
  );
}
