import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { emailDomainSchema } from '@domain/roster/rosterSchema';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Stack } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';

const formSchema = z.object({ emailDomain: emailDomainSchema });

interface EmailDomainCardProps {
  applyDomain: (emailDomain: string) => Promise<void>;
}

export function EmailDomainCard({ applyDomain }: EmailDomainCardProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { emailDomain: '' },
  });
  const apply = useAction(applyDomain);
  const submitForm = handleSubmit(({ emailDomain }) => apply.run(emailDomain));
  return (
    <Card>
      <Stack gap="none">
        <Text variant="row">This roster has usernames</Text>
        <Text variant="secondary">Enter your school’s domain to turn them into emails.</Text>
      </Stack>
      <TextField
        control={control}
        name="emailDomain"
        label="Email domain"
        icon="at"
        placeholder="school.edu"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => void submitForm()}
        trailing={
          <Button
            label="Apply"
            variant="plain"
            size="small"
            isLoading={apply.isPending}
            onPress={submitForm}
          />
        }
      />
      <ErrorNotice text={apply.errorText} />
    </Card>
  );
}
