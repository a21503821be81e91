export const ACCOUNT_REFUSALS = {
  password_confirmation_needed: 'Enter your password again to continue.',
} as const;
