import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSuccessHaptic(): void {
  // A device without a vibration motor rejects. The screen shows the same result.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
