import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getTimeZoneName } from '@domain/program/timeZones';
import { getSiteTimeZone } from '@domain/schedule/sessions';
import { type Site, SITE_TYPE_LABELS, siteTypeSchema } from '@domain/schemas/program';
import { suggestLocationCorrection } from '@domain/sites/locationCorrection';
import { createSiteFormSchema, getSiteFormValues, type SiteFields } from '@domain/sites/siteForm';
import { getPlural } from '@domain/text';

import { useConfirm } from '@/components/ConfirmProvider';
import { ChipField } from '@/components/form/ChoiceFields';
import { TextField } from '@/components/form/TextField';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';
import { useSites } from '@/hooks/useProgramData';
import { useRouteParams } from '@/navigation/params';
import { saveSite } from '@/services/programSetup';

import { EditorGate, type EditorProps } from '../setup/EditorGate';
import { SetupForm } from '../setup/SetupForm';
import { TimeZoneField } from '../setup/TimeZoneField';
import { SiteLocationFields } from './SiteLocationFields';
import { SiteRadiusFields } from './SiteRadiusFields';

const TYPE_OPTIONS = siteTypeSchema.options.map((value) => ({
  value,
  label: SITE_TYPE_LABELS[value],
}));

function SiteForm({ id, stored, others }: EditorProps<Site>): ReactElement {
  const { program } = useMember();
  const confirm = useConfirm();
  const takenNames = others.filter(({ archived }) => !archived).map(({ name }) => name);
  const [{ type }] = useRouteParams<'SiteForm'>();
  const form = useForm({
    resolver: zodResolver(createSiteFormSchema(takenNames)),
    defaultValues: getSiteFormValues(stored, type),
  });

  async function confirmLocation(fields: SiteFields): Promise<boolean> {
    const timeZone = getSiteTimeZone(fields, program);
    if (!suggestLocationCorrection(fields, timeZone)) return true;
    return confirm({
      title: 'Save this location?',
      message: `It is far outside ${getTimeZoneName(timeZone)}. If the coordinates are wrong, every check-in here will be flagged.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  }

  return (
    <SetupForm
      title={stored ? 'Edit site' : 'New site'}
      noun="site"
      savedMessage="Site saved"
      form={form}
      confirmSave={confirmLocation}
      onSave={(fields) =>
        saveSite({ archived: false, ...stored, ...fields, id, programId: program.id })
      }
      archival={
        stored && {
          isArchived: stored.archived,
          effectText: `New ${getPlural(program.terms.rotation)} and lectures can’t use it. Existing ones, and their check-ins, keep it.`,
          setArchived: (archived) => saveSite({ ...stored, archived }),
        }
      }
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="e.g. Riverside General"
        autoCapitalize="words"
      />
      <ChipField control={form.control} name="type" label="Type" options={TYPE_OPTIONS} />
      <SectionHeader title="Location" />
      <SiteLocationFields form={form} />
      <SectionHeader title="Check-in area" />
      <SiteRadiusFields form={form} />
      <TimeZoneField
        control={form.control}
        name="timeZone"
        label="Time zone"
        nullLabel={`Same as the program (${getTimeZoneName(program.timeZone)})`}
        hint="Shift and lecture times here follow this zone."
      />
    </SetupForm>
  );
}

export function SiteFormScreen(): ReactElement {
  const [{ siteId }] = useRouteParams<'SiteForm'>();
  return (
    <EditorGate title="Site" noun="site" items={useSites()} editedId={siteId}>
      {(props) => <SiteForm key={props.id} {...props} />}
    </EditorGate>
  );
}
