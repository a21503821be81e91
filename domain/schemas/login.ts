import { z } from 'zod';

import { emailSchema } from './fields';

export const MIN_PASSWORD_LENGTH = 8;

export const passwordSchema = z.string().min(1, 'Enter your password');
export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(128, 'Use 128 characters or fewer');

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
