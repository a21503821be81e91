import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useMember } from '@/contexts/MemberContext';
import { useAppNavigation } from '@/navigation/params';

export function NoRotationState(): ReactElement {
  const { terms } = useMember().program;
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="alarm"
      tone="neutral"
      title={`No upcoming ${terms.rotation}`}
      message="Once your coordinator places you on one, you can set reminders to check in."
      action={{ label: 'See your schedule', onPress: () => navigation.navigate('Schedule') }}
    />
  );
}
