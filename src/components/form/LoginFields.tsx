import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { MIN_PASSWORD_LENGTH } from '@domain/schemas/login';

import { IconButton } from '../IconButton';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

type LoginFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  onSubmitEditing?: () => void;
};

export function EmailField<Values extends FieldValues, Output>(
  props: LoginFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      icon="mail-outline"
      placeholder="name@school.edu"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: LoginFieldProps<Values, Output> & { isNew?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          size={20}
          color="secondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
