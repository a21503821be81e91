import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { signInSchema } from '@domain/schemas/login';

import { Button } from '@/components/Button';
import { EmailField } from '@/components/form/LoginFields';
import { ErrorNotice, Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { requestPasswordReset } from '@/services/auth';

import { AuthLayout } from './AuthLayout';
import { useAuthNavigation } from './useAuthNavigation';

const resetSchema = signInSchema.pick({ email: true });

export function ResetPasswordScreen(): ReactElement {
  const navigation = useAuthNavigation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { email: '' },
  });
  const reset = useAction(requestPasswordReset);
  const submitForm = handleSubmit(async ({ email }) => {
    setRecipient((await reset.run(email)) ? email : null);
  });

  return (
    <AuthLayout
      title="Reset your password"
      description="We’ll email you a link to choose a new one."
    >
      <EmailField
        control={control}
        name="email"
        label="Email"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorNotice text={reset.errorText} />
      {recipient && (
        <Notice
          tone="success"
          title="Check your inbox"
          message={`If ${recipient} has an account, a link is on its way.`}
        />
      )}
      <Button label="Send reset link" isLoading={reset.isPending} onPress={submitForm} />
      <Button label="Back to sign in" variant="plain" size="small" onPress={navigation.goBack} />
    </AuthLayout>
  );
}
