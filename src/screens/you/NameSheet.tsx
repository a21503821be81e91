import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createRequiredTextSchema, TEXT_LIMITS } from '@domain/schemas/fields';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useMember } from '@/contexts/MemberContext';
import { useAction } from '@/hooks/useAction';
import { renameUser } from '@/services/account';

const nameFormSchema = z.object({
  name: createRequiredTextSchema(TEXT_LIMITS.name, 'Enter your name'),
});

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { user } = useMember();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: user.name },
  });
  const rename = useAction(renameUser);
  const submitForm = handleSubmit(async ({ name }) => {
    if (await rename.run(user.id, name)) onClose();
  });
  return (
    <Sheet
      title="Your name"
      onClose={onClose}
      footer={<Button label="Save" isLoading={rename.isPending} onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="name"
        label="Full name"
        hint="It appears on your records and in reports."
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorNotice text={rename.errorText} />
    </Sheet>
  );
}
