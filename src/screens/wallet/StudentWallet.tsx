import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Loaded } from '@/components/Loaded';
import { useContentStyle } from '@/components/ScreenFrame';
import { SPACING } from '@/theme/metrics';

import { useCredentials } from './useCredentials';
import { WalletContents, WalletSkeleton } from './WalletContents';

interface StudentWalletProps {
  studentId: string;
  /** Scrolls with the content. */
  header?: ReactNode;
}

/** An educator's read-only view. It scrolls by itself: use `<Screen scroll={false}>`. */
export function StudentWallet({ studentId, header }: StudentWalletProps): ReactElement {
  const loadable = useCredentials(studentId);
  return (
    <ScrollView contentContainerStyle={[useContentStyle(), { gap: SPACING.md }]}>
      {header}
      <Loaded loadable={loadable} skeleton={<WalletSkeleton />}>
        {(credentials) => <WalletContents credentials={credentials} />}
      </Loaded>
    </ScrollView>
  );
}
