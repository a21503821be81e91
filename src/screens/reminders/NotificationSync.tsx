import { type ReactElement, useDeferredValue, useEffect, useEffectEvent, useState } from 'react';

import type { NotificationTarget } from '@domain/reminders/notificationPlan';

import { useDevice } from '@/contexts/DeviceContext';
import { useMember } from '@/contexts/MemberContext';
import { useOnForeground } from '@/hooks/useOnForeground';
import { usePermission } from '@/hooks/usePermission';
import { openTab, useAppNavigation } from '@/navigation/params';
import { cancelNotifications, rebuildNotifications } from '@/offline/notificationSchedule';

import { useCredentials } from '../wallet/useCredentials';
import { useReminders } from './useReminders';

function useNotificationSchedule(): void {
  const device = useDevice();
  const { permission } = usePermission(device.notifications);
  const reminderData = useReminders().data;
  const credentials = useCredentials(useMember().user.id).data;
  const [foregroundCount, setForegroundCount] = useState(0);
  useOnForeground(() => setForegroundCount((count) => count + 1));

  useEffect(() => {
    // Until all of the data has loaded, the triggers from the last launch stay in place.
    if (!permission || !reminderData || !credentials) return;
    if (permission !== 'granted') void cancelNotifications(device);
    else void rebuildNotifications(device, { ...reminderData, credentials });
  }, [device, permission, reminderData, credentials, foregroundCount]);
}

function useNotificationTaps(): void {
  const { notifications } = useDevice();
  const navigation = useAppNavigation();
  const openTarget = useEffectEvent((target: NotificationTarget) => {
    if (target.screen === 'wallet') openTab(navigation, 'Wallet');
    else navigation.navigate('CheckIn', { rotationId: target.rotationId });
  });
  useEffect(() => notifications.subscribeToTaps((target) => openTarget(target)), [notifications]);
}

function NotificationEffects(): null {
  useNotificationSchedule();
  useNotificationTaps();
  return null;
}

/** Starts after the first paint: the navigator is ready by then, and Home has not had to wait. */
export function NotificationSync(): ReactElement | null {
  const isAfterFirstPaint = useDeferredValue(true, false);
  return isAfterFirstPaint ? <NotificationEffects /> : null;
}
