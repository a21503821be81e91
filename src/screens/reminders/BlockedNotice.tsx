import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Notice } from '@/components/Notice';
import { useDevice } from '@/contexts/DeviceContext';
import { usePermission } from '@/hooks/usePermission';

export const BLOCKED_TEXT = 'off – notifications blocked';

/** False until the permission has been read, so that the warning never flashes. */
export function useAreNotificationsBlocked(): boolean {
  const { permission } = usePermission(useDevice().notifications);
  return permission === 'denied' || permission === 'undetermined';
}

/** Offers the system's prompt while it can still appear, and Settings afterward. */
export function BlockedNotice(): ReactElement {
  const { permission, requestPermission } = usePermission(useDevice().notifications);
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title="Notifications are blocked"
      message="Your reminders are saved, but they can’t ring until you allow notifications."
      link={
        permission === 'undetermined'
          ? { label: 'Allow notifications', onPress: requestPermission }
          : { label: 'Open Settings', onPress: () => Linking.openSettings() }
      }
    />
  );
}
