import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { signInSchema } from '@domain/schemas/login';

import { Button } from '@/components/Button';
import { PasswordField } from '@/components/form/LoginFields';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useShowToast } from '@/components/ToastProvider';
import { useSession } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/useAction';
import { removeUserData } from '@/offline/removeUserData';
import { deleteAccount } from '@/services/account';
import { signOutAccount } from '@/services/auth';

const deleteFormSchema = signInSchema.pick({ password: true });

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { account } = useSession();
  const showToast = useShowToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deleteFormSchema),
    defaultValues: { password: '' },
  });
  const deletion = useAction(async (password: string) => {
    await deleteAccount(password);
    await signOutAccount();
    await removeUserData(account.id);
    showToast({ message: 'Your account has been deleted' });
  });
  const submitForm = handleSubmit(({ password }) => deletion.run(password));
  return (
    <Sheet
      title="Delete your account?"
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label="Delete my account"
          isLoading={deletion.isPending}
          onPress={submitForm}
        />
      }
    >
      <Text>
        This removes your login, wallet, reminders, chat photos and any entries that haven’t synced.
        It can’t be undone.
      </Text>
      <Notice
        title="Your program keeps its education records"
        message="Hours, skills, forms and evaluations stay with the program under your name. So does the text of your chats."
      />
      <PasswordField control={control} name="password" label="Password" />
      <ErrorNotice text={deletion.errorText} />
    </Sheet>
  );
}
