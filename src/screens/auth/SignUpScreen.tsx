import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { signUpSchema } from '@domain/schemas/login';

import { Button } from '@/components/Button';
import { EmailField, PasswordField } from '@/components/form/LoginFields';
import { ErrorNotice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { createAccount } from '@/services/auth';

import { AuthLayout } from './AuthLayout';
import { useAuthNavigation } from './useAuthNavigation';

export function SignUpScreen(): ReactElement {
  const navigation = useAuthNavigation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: '', password: '' },
  });
  const signUp = useAction(createAccount);
  const submitForm = handleSubmit(({ email, password }) => signUp.run(email, password));

  return (
    <AuthLayout
      title="Create your account"
      description="Next, you’ll enter your invite code or start a program."
    >
      <EmailField
        control={control}
        name="email"
        label="Email"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorNotice text={signUp.errorText} />
      <Button label="Create account" isLoading={signUp.isPending} onPress={submitForm} />
      <Button
        label="I already have an account"
        variant="plain"
        size="small"
        onPress={navigation.goBack}
      />
    </AuthLayout>
  );
}
