import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { dateSchema } from '@domain/schemas/fields';
import { formatCount } from '@domain/text';
import { formatDate } from '@domain/time/format';
import { getUsualExpiry } from '@domain/wallet/expiry';

import { Chip } from '@/components/Chip';
import { SelectField } from '@/components/form/ChoiceFields';
import { DateTimeField } from '@/components/form/DateTimeField';
import { TextField } from '@/components/form/TextField';
import { Inline, Stack } from '@/components/Layout';
import { PdfField } from '@/components/media/PdfField';
import { PhotoField } from '@/components/media/PhotoField';
import { Hint } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useMember } from '@/contexts/MemberContext';

import { type CredentialFormValues, OTHER_TYPE } from './credentialForm';

interface FieldsProps {
  form: UseFormReturn<CredentialFormValues>;
}

const FILE_KINDS = [
  { value: 'photos', label: 'Photos' },
  { value: 'pdf', label: 'PDF' },
] as const;

export function IdentityFields({ form: { control } }: FieldsProps): ReactElement {
  const { credentialTypes } = useMember().program;
  const listedType = useWatch({ control, name: 'listedType' });
  const options = [
    ...credentialTypes.map(({ name }) => ({ value: name, label: name })),
    { value: OTHER_TYPE, label: 'Other' },
  ];
  return (
    <>
      {credentialTypes.length > 0 && (
        <SelectField control={control} name="listedType" label="Type" options={options} />
      )}
      {listedType === OTHER_TYPE && (
        <TextField control={control} name="otherType" label="Name" placeholder="e.g. CPR card" />
      )}
      <TextField control={control} name="issuer" label="Issuer" isOptional autoCapitalize="words" />
    </>
  );
}

/** Offers the date that follows from the type's usual validity. */
function ExpirySuggestion({ form: { control, setValue } }: FieldsProps): ReactElement | null {
  const { credentialTypes } = useMember().program;
  const [listedType, issuedOn, expiresOn] = useWatch({
    control,
    name: ['listedType', 'issuedOn', 'expiresOn'],
  });
  const monthCount = credentialTypes.find(({ name }) => name === listedType)?.validityMonths;
  const isIssueDateValid = dateSchema.safeParse(issuedOn).success;
  if (!monthCount || !issuedOn || !isIssueDateValid || expiresOn) return null;
  const date = getUsualExpiry(issuedOn, monthCount);
  return (
    <Inline>
      <Chip
        icon="sparkles"
        label={`Use ${formatDate(date, 'full')} (${formatCount(monthCount, 'month')})`}
        onPress={() => setValue('expiresOn', date, { shouldDirty: true, shouldValidate: true })}
      />
    </Inline>
  );
}

export function ValidityFields({
  form,
  isRenewal,
}: FieldsProps & { isRenewal: boolean }): ReactElement {
  const { control } = form;
  return (
    <>
      <TextField
        control={control}
        name="number"
        label="Number"
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateTimeField control={control} name="issuedOn" label="Issue date" mode="date" isOptional />
      <Stack gap="xs">
        <DateTimeField
          control={control}
          name="expiresOn"
          label="Expiry date"
          mode="date"
          isOptional={!isRenewal}
          hint="You’ll get a notification 30 days before."
        />
        <ExpirySuggestion form={form} />
      </Stack>
    </>
  );
}

export function FileFields({ form: { control, setValue } }: FieldsProps): ReactElement {
  const [fileKind, front, back, pdf] = useWatch({
    control,
    name: ['fileKind', 'front', 'back', 'pdf'],
  });
  const hasPhoto = Boolean(front ?? back);
  return (
    <>
      <SectionHeader title="Card or document" />
      <SegmentedControl
        options={FILE_KINDS}
        value={fileKind}
        onChange={(kind) => setValue('fileKind', kind)}
      />
      {fileKind === 'pdf' ? (
        <PdfField control={control} name="pdf" label="Document" hint="Up to 10 MB." isOptional />
      ) : (
        <>
          <PhotoField control={control} name="front" label="Front" isOptional />
          {hasPhoto && <PhotoField control={control} name="back" label="Back" isOptional />}
        </>
      )}
      {hasPhoto && pdf && (
        <Hint
          icon="information-circle"
          text={fileKind === 'pdf' ? 'The PDF replaces the photos.' : 'The photos replace the PDF.'}
        />
      )}
    </>
  );
}
