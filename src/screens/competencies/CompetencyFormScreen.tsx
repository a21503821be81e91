import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import {
  type CompetencyFields,
  createCompetencyFormSchema,
  getNextOrder,
} from '@domain/program/curriculum';
import type { Competency } from '@domain/schemas/skills';

import { TextField } from '@/components/form/TextField';
import { useMember } from '@/contexts/MemberContext';
import { useCompetencies } from '@/hooks/useProgramData';
import { useRouteParams } from '@/navigation/params';
import { saveCompetency, setCompetencyArchived } from '@/services/programSetup';

import { EditorGate, type EditorProps } from '../setup/EditorGate';
import { SetupForm } from '../setup/SetupForm';

function CompetencyForm({ id, stored, others }: EditorProps<Competency>): ReactElement {
  const { programId } = useMember().user;
  const takenCodes = others.filter(({ archived }) => !archived).map(({ code }) => code);
  const form = useForm({
    resolver: zodResolver(createCompetencyFormSchema(takenCodes)),
    defaultValues: stored ?? { title: '', code: '', referenceCode: '' },
  });

  function saveFields(fields: CompetencyFields): Promise<void> {
    const defaults = { id, programId, order: getNextOrder(others), archived: false };
    return saveCompetency({ ...defaults, ...stored, ...fields });
  }

  return (
    <SetupForm
      title={stored ? 'Edit competency' : 'New competency'}
      noun="competency"
      savedMessage="Competency saved"
      form={form}
      onSave={saveFields}
      archival={
        stored && {
          isArchived: stored.archived,
          effectText:
            'All of its skills are archived and restored with it. They leave students’ counts, and attempts are kept.',
          setArchived: (archived) => setCompetencyArchived(id, archived),
        }
      }
    >
      <TextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="e.g. Medication safety"
      />
      <TextField
        control={form.control}
        name="code"
        label="Code"
        placeholder="e.g. MED"
        hint="A few letters that label it in lists and reports."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={form.control}
        name="referenceCode"
        label="Reference code"
        isOptional
        hint="The standard that it maps to, in your accreditor’s numbering."
        autoCorrect={false}
      />
    </SetupForm>
  );
}

export function CompetencyFormScreen(): ReactElement {
  const [{ competencyId }] = useRouteParams<'CompetencyForm'>();
  return (
    <EditorGate
      title="Competency"
      noun="competency"
      items={useCompetencies()}
      editedId={competencyId}
    >
      {(props) => <CompetencyForm key={props.id} {...props} />}
    </EditorGate>
  );
}
