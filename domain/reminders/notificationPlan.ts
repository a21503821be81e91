import { z } from 'zod';

import { indexById } from '../data/lists';
import type { Credential, Reminder } from '../schemas/wallet';
import { addDays, DAY_MS, MINUTE_MS } from '../time/dates';
import { formatDate, formatTimeOfDay } from '../time/format';
import { getInstant, getLocalDate } from '../time/zonedTime';
import { EXPIRY_WARNING_DAYS } from '../wallet/expiry';
import { listUpcomingFirings, type ReminderContext, type ReminderFiring } from './firings';

/** iOS keeps only 64 pending notifications. */
const MAX_PENDING_NOTIFICATIONS = 60;

const EXPIRY_NOTICE_TIME = '09:00';
/** Longer than the warning period, after which a credential gets no notice. */
const HISTORY_RETENTION_MS = 2 * EXPIRY_WARNING_DAYS * DAY_MS;

/** The screen that a tap opens. */
export const notificationTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('checkIn'), rotationId: z.string() }),
  z.object({ screen: z.literal('wallet') }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface LocalNotification {
  id: string;
  /** Null shows it at once. */
  firesAt: number | null;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** When each expiry notice was set to fire on this phone, by notification id. */
export const noticeHistorySchema = z.record(z.string(), z.number());
export type NoticeHistory = z.infer<typeof noticeHistorySchema>;

export interface NotificationSources extends ReminderContext {
  reminders: readonly Reminder[];
  credentials: readonly Credential[];
}

/** Drops the notices that have not fired, because their triggers are about to be replaced. */
export function keepFiredNotices(history: NoticeHistory, now: number): NoticeHistory {
  return Object.fromEntries(
    Object.entries(history).filter(
      ([, firesAt]) => firesAt <= now && firesAt > now - HISTORY_RETENTION_MS,
    ),
  );
}

/** Two reminders that fire together for one rotation share an id. */
function buildReminderNotification(firing: ReminderFiring): LocalNotification {
  const { firesAt, date, rotation, site } = firing;
  const start = `${formatDate(date, 'dayName')} at ${formatTimeOfDay(rotation.dailyStart)}`;
  return {
    id: `reminder_${rotation.id}_${firesAt}`,
    firesAt,
    title: `Check in for ${rotation.name}`,
    body: site ? `Starts ${start} · ${site.name}` : `Starts ${start}`,
    target: { screen: 'checkIn', rotationId: rotation.id },
  };
}

function listExpiryNotices(
  { credentials, program: { timeZone } }: NotificationSources,
  now: number,
): LocalNotification[] {
  const today = getLocalDate(now, timeZone);
  return credentials.flatMap(({ id, type, expiresOn }): LocalNotification[] => {
    if (expiresOn === null || expiresOn < today) return [];
    const noticeDate = addDays(expiresOn, -EXPIRY_WARNING_DAYS);
    const firesAt = getInstant(noticeDate, EXPIRY_NOTICE_TIME, timeZone);
    return [
      {
        id: `expiry_${id}_${expiresOn}`,
        // iOS rejects a trigger whose time passes while it is being scheduled.
        firesAt: firesAt > now + MINUTE_MS ? firesAt : null,
        title: `${type} expires soon`,
        body: `It’s valid through ${formatDate(expiresOn, 'full')}. Renew it and update your wallet.`,
        target: { screen: 'wallet' },
      },
    ];
  });
}

/** The earliest 60 notifications, and the history to store before they are scheduled. */
export function planNotifications(
  sources: NotificationSources,
  storedHistory: NoticeHistory,
  now: number,
): { notifications: LocalNotification[]; history: NoticeHistory } {
  const history = keepFiredNotices(storedHistory, now);
  const candidates = [
    ...listExpiryNotices(sources, now).filter(({ id }) => !(id in history)),
    ...listUpcomingFirings(sources.reminders, sources, now, MAX_PENDING_NOTIFICATIONS).map(
      buildReminderNotification,
    ),
  ];
  const notifications = [...indexById(candidates).values()]
    .sort((left, right) => (left.firesAt ?? now) - (right.firesAt ?? now))
    .slice(0, MAX_PENDING_NOTIFICATIONS);
  for (const { id, firesAt, target } of notifications) {
    if (target.screen === 'wallet') history[id] = firesAt ?? now;
  }
  return { notifications, history };
}
