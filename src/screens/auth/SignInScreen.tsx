import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { signInSchema } from '@domain/schemas/login';

import { Button } from '@/components/Button';
import { EmailField, PasswordField } from '@/components/form/LoginFields';
import { Divider, Stack } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { signInWithPassword } from '@/services/auth';

import { AuthLayout } from './AuthLayout';
import { useAuthNavigation } from './useAuthNavigation';

export function SignInScreen(): ReactElement {
  const navigation = useAuthNavigation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useAction(signInWithPassword);
  const submitForm = handleSubmit(({ email, password }) => signIn.run(email, password));

  return (
    <AuthLayout title="Welcome back" description="Sign in to your program’s clinical records.">
      <EmailField
        control={control}
        name="email"
        label="Email"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorNotice text={signIn.errorText} />
      <Stack gap="xs">
        <Button label="Sign in" isLoading={signIn.isPending} onPress={submitForm} />
        <Button
          label="Forgot your password?"
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('ResetPassword')}
        />
      </Stack>
      <Divider />
      <Text variant="secondary" align="center">
        Have an invite code, or starting a new program?
      </Text>
      <Button
        label="Create an account"
        variant="secondary"
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthLayout>
  );
}
