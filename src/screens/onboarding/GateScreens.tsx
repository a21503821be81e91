import type { ReactElement } from 'react';

import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import type { Loadable } from '@/hooks/loadable';

import { AuthLayout } from '../auth/AuthLayout';
import { AccountActions } from '../you/AccountActions';
import { SignOutButton } from '../you/SignOutButton';

/* What a signed-in user sees when they cannot reach a program's Home. */

export function ProfileLoadingScreen({ loadable }: { loadable: Loadable<unknown> }): ReactElement {
  return (
    <AuthLayout title="Opening your program" description="This needs a connection the first time.">
      <Loaded loadable={loadable} skeleton={<Skeleton rowCount={2} />}>
        {() => null}
      </Loaded>
      <SignOutButton />
    </AuthLayout>
  );
}

export function AccessEndedScreen(): ReactElement {
  return (
    <AuthLayout
      title="Your access has ended"
      description="A coordinator deactivated your membership. Your records stay with the program, and they can restore your access."
    >
      <AccountActions />
    </AuthLayout>
  );
}

export function PhoneOnlyScreen(): ReactElement {
  return (
    <AuthLayout
      title="Use Wardmark on your phone"
      description="This website is for educators. Students check in and keep their logbook in the phone app."
    >
      <Notice
        tone="primary"
        icon="phone-portrait"
        title="Your account is ready"
        message="Open the Wardmark app and sign in with the same email and password."
      />
      <SignOutButton />
    </AuthLayout>
  );
}
