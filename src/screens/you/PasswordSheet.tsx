import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { newPasswordSchema, passwordSchema } from '@domain/schemas/login';

import { Button } from '@/components/Button';
import { PasswordField } from '@/components/form/LoginFields';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useShowToast } from '@/components/ToastProvider';
import { useAction } from '@/hooks/useAction';
import { changePassword } from '@/services/auth';

const passwordFormSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const showToast = useShowToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const change = useAction(changePassword);
  const submitForm = handleSubmit(async ({ currentPassword, newPassword }) => {
    if (!(await change.run(currentPassword, newPassword))) return;
    onClose();
    showToast({ message: 'Password changed' });
  });
  return (
    <Sheet
      title="Change password"
      onClose={onClose}
      footer={<Button label="Save password" isLoading={change.isPending} onPress={submitForm} />}
    >
      <PasswordField control={control} name="currentPassword" label="Current password" />
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        label="New password"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorNotice text={change.errorText} />
    </Sheet>
  );
}
