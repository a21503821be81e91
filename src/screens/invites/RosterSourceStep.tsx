import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type { z } from 'zod';

import type { rosterFormSchema } from '@domain/members/inviteForms';
import type { Cohort } from '@domain/schemas/program';

import { ActionButton } from '@/components/ActionButton';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { IconTile } from '@/components/IconTile';
import { Inline, Stack } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDevice } from '@/contexts/DeviceContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/navigation/params';
import { SPACING } from '@/theme/metrics';

import { RoleFields } from './RoleFields';
import { createPastedSource, pickRosterFile, type RosterSource } from './rosterSource';

interface RosterSourceStepProps {
  cohorts: Cohort[];
  loadPreview: (source: RosterSource) => Promise<void>;
}

export function RosterSourceStep({ cohorts, loadPreview }: RosterSourceStepProps): ReactElement {
  const navigation = useAppNavigation();
  const { filePicker } = useDevice();
  const { control, handleSubmit, setError } = useFormContext<z.infer<typeof rosterFormSchema>>();
  const pickFile = useAction(async () => {
    const source = await pickRosterFile(filePicker);
    if (source) await loadPreview(source);
  });
  const previewText = useAction((text: string) => loadPreview(createPastedSource(text)));
  const submitText = handleSubmit(async ({ pastedText }) => {
    if (pastedText.trim()) await previewText.run(pastedText);
    else setError('pastedText', { message: 'Paste some rows, or choose a file' });
  });

  return (
    <Screen
      title="Import a roster"
      footer={<ActionButton action={previewText} label="Preview" onPress={submitText} />}
    >
      <Card style={{ gap: SPACING.lg }}>
        <RoleFields cohorts={cohorts} onAddCohort={() => navigation.navigate('CohortForm')} />
      </Card>
      <Card>
        <Inline gap="md">
          <IconTile icon="document-text" tone="accent" />
          <Stack grow gap="none">
            <Text variant="row">From a file</Text>
            <Text variant="secondary">
              CSV, TSV or Excel, as Canvas, Blackboard or Moodle exports it. Up to 2,000 rows.
            </Text>
          </Stack>
        </Inline>
        <ErrorNotice text={pickFile.errorText} />
        <Button
          label="Choose a file"
          icon="cloud-upload-outline"
          variant="tinted"
          isLoading={pickFile.isPending}
          onPress={handleSubmit(() => pickFile.run())}
        />
      </Card>
      <Card>
        <TextField
          multiline
          control={control}
          name="pastedText"
          label="Or paste rows"
          hint="One person on each line: a name, an email, or both."
          placeholder={'Ana Silva, asilva@school.edu\nBen Ito, bito@school.edu'}
          autoCapitalize="none"
          autoCorrect={false}
          style={{ maxHeight: 220 }}
        />
      </Card>
    </Screen>
  );
}
