import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { getNextOrder, skillFormSchema } from '@domain/program/curriculum';
import { requiresRecount } from '@domain/program/skillRecount';
import type { Competency, Skill } from '@domain/schemas/skills';
import { getCompetencyTitle } from '@domain/skills/skillItems';

import { Card } from '@/components/Card';
import { SelectField } from '@/components/form/ChoiceFields';
import { SwitchField } from '@/components/form/Switch';
import { NumberField, TextField } from '@/components/form/TextField';
import { Divider } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { mapLoadable } from '@/hooks/loadable';
import { useRouteParams } from '@/navigation/params';
import { saveSkill } from '@/services/programSetup';

import { EditorGate, type EditorProps } from '../setup/EditorGate';
import { SetupForm } from '../setup/SetupForm';
import { useCurriculum } from './useCurriculum';

interface SkillFormProps extends EditorProps<Skill> {
  competencies: Competency[];
  defaultCompetencyId: string;
}

function SkillForm(props: SkillFormProps): ReactElement {
  const { id, stored, others, competencies } = props;
  const form = useForm({
    resolver: zodResolver(skillFormSchema),
    defaultValues: stored ?? {
      competencyId: props.defaultCompetencyId,
      title: '',
      required: true,
      minAttempts: 1,
      clinicalOnly: false,
    },
  });
  const { control } = form;
  const [minAttempts, clinicalOnly] = useWatch({ control, name: ['minAttempts', 'clinicalOnly'] });
  const competencyOptions = competencies
    .filter((competency) => !competency.archived || competency.id === stored?.competencyId)
    .map((competency) => ({ value: competency.id, label: getCompetencyTitle(competency) }));

  function saveFields(fields: z.output<typeof skillFormSchema>): Promise<void> {
    const siblings = others.filter(({ competencyId }) => competencyId === fields.competencyId);
    const order =
      stored?.competencyId === fields.competencyId ? stored.order : getNextOrder(siblings);
    return saveSkill({ ...fields, id, order, archived: stored?.archived ?? false });
  }

  return (
    <SetupForm
      title={stored ? 'Edit skill' : 'New skill'}
      noun="skill"
      savedMessage="Skill saved"
      form={form}
      onSave={saveFields}
      archival={
        stored && {
          isArchived: stored.archived,
          effectText: 'It leaves students’ lists and counts. Their attempts are kept.',
          setArchived: (archived) => saveSkill({ ...stored, archived }),
        }
      }
    >
      <TextField control={control} name="title" label="Title" />
      <SelectField
        control={control}
        name="competencyId"
        label="Competency"
        options={competencyOptions}
      />
      <NumberField
        control={control}
        name="minAttempts"
        label="Minimum attempts"
        inputMode="numeric"
        hint="The number of verified attempts that completes the skill."
      />
      <Card>
        <SwitchField
          control={control}
          name="required"
          label="Required"
          hint="Otherwise it’s optional, and students can choose it."
        />
        <Divider />
        <SwitchField
          control={control}
          name="clinicalOnly"
          label="Clinical only"
          hint="Lab and simulation attempts are kept, but don’t count."
        />
      </Card>
      {stored && requiresRecount(stored, { ...stored, minAttempts, clinicalOnly }) && (
        <Notice
          title="Progress will be recounted"
          message="Saving can complete or reopen this skill for students who have verified attempts."
        />
      )}
    </SetupForm>
  );
}

export function SkillFormScreen(): ReactElement {
  const [{ skillId, competencyId = '' }] = useRouteParams<'SkillForm'>();
  const curriculum = useCurriculum();
  const skills = mapLoadable(curriculum, (data) => data.skills);
  return (
    <EditorGate title="Skill" noun="skill" items={skills} editedId={skillId}>
      {(props) => (
        <SkillForm
          key={props.id}
          {...props}
          competencies={curriculum.data?.competencies ?? []}
          defaultCompetencyId={competencyId}
        />
      )}
    </EditorGate>
  );
}
