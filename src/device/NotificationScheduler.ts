import type { LocalNotification, NotificationTarget } from '@domain/reminders/notificationPlan';

/** `undetermined` means that the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Afterward exactly these are pending. */
  replaceAll(notifications: readonly LocalNotification[]): Promise<void>;
  /** Also removes the delivered ones from the notification center. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
