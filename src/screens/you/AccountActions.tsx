import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Stack } from '@/components/Layout';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutButton } from './SignOutButton';

export function AccountActions(): ReactElement {
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Stack gap="xs">
      <SignOutButton />
      <Button
        variant="dangerPlain"
        size="small"
        label="Delete account"
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </Stack>
  );
}
