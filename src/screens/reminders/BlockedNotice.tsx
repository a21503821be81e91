import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useDevice } from '@/contexts/DeviceContext';
import { usePermission } from '@/hooks/usePermission';

export const BLOCKED_TEXT = 'off – notifications blocked';

/** Offers the system's prompt while it can still appear, and Settings afterward. */
export function BlockedNotice(): ReactElement {
  const { notifications, openSettings } = useDevice();
  const { permission, requestPermission } = usePermission(notifications);
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title="Notifications are blocked"
      message="Your reminders are saved, but they can’t ring until you allow notifications."
      link={
        permission === 'undetermined'
          ? { label: 'Allow notifications', onPress: requestPermission }
          : { label: 'Open settings', onPress: openSettings }
      }
    />
  );
}
