import type { ReactElement } from 'react';

import { SignOutButton } from './SignOutButton';

// SCAFFOLD
export function AccountActions(): ReactElement {
  return <SignOutButton />;
}
