import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DISCIPLINE_LABELS } from '@domain/program/disciplines';
import { type Discipline, disciplineSchema } from '@domain/schemas/program';
import { formatTemplateSize, getTemplate, parseTemplateFile } from '@domain/templates/templates';

import { ChipGroup } from '@/components/Chip';
import { FieldFrame } from '@/components/form/FieldFrame';
import type { IconName } from '@/components/Icon';
import { Grid, Stack } from '@/components/Layout';
import { Row, RowGroup } from '@/components/Row';
import { PageHeading } from '@/components/SectionHeader';
import type { Tone } from '@/theme/colors';

import { ChoiceCard } from './ChoiceCard';
import type { CreateProgramForm } from './createProgramForm';

const DISCIPLINE_STYLES: Record<Discipline, { icon: IconName; tone: Tone }> = {
  nursing: { icon: 'pulse', tone: 'primary' },
  dental: { icon: 'happy', tone: 'info' },
  respiratory: { icon: 'fitness', tone: 'success' },
  imaging: { icon: 'scan', tone: 'accent' },
  pt: { icon: 'walk', tone: 'warning' },
  ot: { icon: 'hand-left', tone: 'danger' },
};

interface DisciplineStepProps {
  form: CreateProgramForm;
  onContinue: () => unknown;
}

export function DisciplineStep({ form, onContinue }: DisciplineStepProps): ReactElement {
  const [discipline, trackId] = useWatch({
    control: form.control,
    name: ['discipline', 'programTrack'],
  });
  const { tracks } = parseTemplateFile(discipline);
  const template = getTemplate(discipline, trackId);

  function selectDiscipline(newDiscipline: Discipline): void {
    if (newDiscipline === discipline) return;
    form.setValue('programTrack', null);
    form.setValue('discipline', newDiscipline);
  }

  return (
    <Stack>
      <PageHeading
        title="What do you teach?"
        description="You’ll get starter competencies and skills to edit."
      />
      <View role="radiogroup" aria-label="Discipline">
        <Grid minColumnWidth={135} maxColumnCount={3}>
          {disciplineSchema.options.map((option) => (
            <ChoiceCard
              key={option}
              {...DISCIPLINE_STYLES[option]}
              title={DISCIPLINE_LABELS[option]}
              isSelected={option === discipline}
              onPress={() => selectDiscipline(option)}
            />
          ))}
        </Grid>
      </View>
      {tracks.length > 1 && (
        <FieldFrame label="Track">
          <ChipGroup
            wrap
            label="Track"
            options={tracks.map(({ id, label }) => ({ value: id, label }))}
            value={template.track.id}
            onChange={(id) => form.setValue('programTrack', id)}
          />
        </FieldFrame>
      )}
      <RowGroup>
        <Row
          icon="sparkles"
          title={`${template.track.label} starter set`}
          subtitle={formatTemplateSize(template)}
          onPress={onContinue}
        />
      </RowGroup>
    </Stack>
  );
}
