import type { ReactElement } from 'react';

import { formatCount } from '@domain/text';

import { Button } from '@/components/Button';
import { useConfirm } from '@/components/ConfirmProvider';
import { useUnsentEntries } from '@/hooks/useSyncEntries';
import { signOutAccount } from '@/services/auth';

export function SignOutButton(): ReactElement {
  const confirm = useConfirm();
  const unsentCount = useUnsentEntries().length;

  async function confirmSignOut(): Promise<void> {
    const canSignOut =
      unsentCount === 0 ||
      (await confirm({
        title: `${formatCount(unsentCount, 'entry')} not sent yet`,
        message: 'Unsent entries stay on this phone, and sync the next time you sign in here.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
      }));
    if (canSignOut) await signOutAccount();
  }

  return (
    <Button label="Sign out" icon="log-out-outline" variant="secondary" onPress={confirmSignOut} />
  );
}
