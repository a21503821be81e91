import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/components/Row';
import { useSession } from '@/contexts/SessionContext';

import { AuthLayout } from '../auth/AuthLayout';
import { AccountActions } from '../you/AccountActions';

type OnboardingParams = Record<'RedeemInvite' | 'CreateProgram', undefined>;

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation<NavigationProp<OnboardingParams>>();
  const { account } = useSession();
  return (
    <AuthLayout
      title="Let’s find your program"
      description={`You’re signed in as ${account.email}.`}
    >
      <RowGroup>
        <Row
          icon="key"
          title="I have an invite code"
          subtitle="Join as a student or an educator"
          onPress={() => navigation.navigate('RedeemInvite')}
        />
        <Row
          icon="sparkles"
          tone="accent"
          title="Create a program"
          subtitle="Set up a new one as its coordinator"
          onPress={() => navigation.navigate('CreateProgram')}
        />
      </RowGroup>
      <AccountActions />
    </AuthLayout>
  );
}
