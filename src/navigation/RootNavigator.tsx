import { lazy, type ReactElement, Suspense, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { useAccount } from '@/hooks/useAccount';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { LaunchScreen } from '@/screens/onboarding/LaunchScreen';

import { SimpleStack } from './SimpleStack';

/** The website downloads everything behind the sign-in page only after it. */
const SignedInApp = lazy(() => import('./SignedInApp'));

const AUTH_ROUTES = {
  SignIn: { title: 'Sign in', component: SignInScreen },
  SignUp: { title: 'Create account', component: SignUpScreen },
  ResetPassword: { title: 'Reset password', component: ResetPasswordScreen },
};

/** After a sign-out, the next user of the browser starts at Home. */
function useUrlReset(isSignedIn: boolean): void {
  const wasSignedInRef = useRef(false);
  useEffect(() => {
    const hasSignedOut = wasSignedInRef.current && !isSignedIn;
    if (hasSignedOut && Platform.OS === 'web') window.history.replaceState(null, '', '/');
    wasSignedInRef.current = isSignedIn;
  }, [isSignedIn]);
}

export function RootNavigator(): ReactElement {
  const account = useAccount();
  useUrlReset(Boolean(account));
  if (account === undefined) return <LaunchScreen />;
  if (account === null) return <SimpleStack routes={AUTH_ROUTES} />;
  return (
    <Suspense fallback={<LaunchScreen />}>
      <SignedInApp key={account.id} account={account} />
    </Suspense>
  );
}
