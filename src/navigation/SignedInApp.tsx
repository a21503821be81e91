import { type ReactElement, useEffect, useMemo } from 'react';

import type { User } from '@domain/schemas/members';

import { useDevice } from '@/contexts/DeviceContext';
import { MemberContext } from '@/contexts/MemberContext';
import { SessionProvider, useSession } from '@/contexts/SessionContext';
import { useLiveDocument } from '@/hooks/useLiveData';
import { CreateProgramScreen } from '@/screens/createProgram/CreateProgramScreen';
import { RedeemInviteScreen } from '@/screens/invites/RedeemInviteScreen';
import {
  AccessEndedScreen,
  PhoneOnlyScreen,
  ProfileLoadingScreen,
} from '@/screens/onboarding/GateScreens';
import { LaunchScreen } from '@/screens/onboarding/LaunchScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import type { Account } from '@/services/auth';
import { reconnectFirestore } from '@/services/firestoreReads';

import { MemberNavigator } from './MemberNavigator';
import { SimpleStack } from './SimpleStack';

const ONBOARDING_ROUTES = {
  Welcome: { title: 'Welcome', component: WelcomeScreen },
  RedeemInvite: { title: 'Join a program', component: RedeemInviteScreen },
  CreateProgram: { title: 'Create program', component: CreateProgramScreen },
};

function ProgramGate({ user }: { user: User }): ReactElement {
  const loadable = useLiveDocument('programs', user.programId, { isAvailableOffline: true });
  const program = loadable.data;
  const member = useMemo(() => program && { user, program }, [user, program]);
  const hasError = Boolean(loadable.error);

  // On deactivation, this denial can arrive without the change to the profile that caused it.
  useEffect(() => {
    if (hasError) void reconnectFirestore();
  }, [hasError]);

  if (!member) return <ProfileLoadingScreen loadable={loadable} />;
  return (
    <MemberContext value={member}>
      <MemberNavigator />
    </MemberContext>
  );
}

function ProfileGate(): ReactElement {
  const { surface } = useDevice();
  const { account } = useSession();
  const loadable = useLiveDocument('users', account.id, { isAvailableOffline: true });
  const user = loadable.data;
  if (user === undefined) return <ProfileLoadingScreen loadable={loadable} />;
  if (user === null) return <SimpleStack routes={ONBOARDING_ROUTES} />;
  if (user.status !== 'active') return <AccessEndedScreen />;
  if (user.role === 'student' && surface === 'website') return <PhoneOnlyScreen />;
  return <ProgramGate user={user} />;
}

export default function SignedInApp({ account }: { account: Account }): ReactElement {
  return (
    <SessionProvider account={account} fallback={<LaunchScreen />}>
      <ProfileGate />
    </SessionProvider>
  );
}
