import { useEffect, useEffectEvent, useRef } from 'react';

import type { Evaluation } from '@domain/schemas/evaluations';

import { useShowToast } from '@/components/ToastProvider';

import { useOpenFeedback } from './useOpenFeedback';
import { useUnreadFeedback } from './useUnreadFeedback';

/** Shows a toast for feedback that is newer than any that the app has had since it opened. */
export function FeedbackAnnouncer(): null {
  const { unread } = useUnreadFeedback();
  const openFeedback = useOpenFeedback();
  const showToast = useShowToast();
  const newestCreatedAtRef = useRef<number | null>(null);
  const isLoaded = unread !== undefined;
  const latest = unread?.[0];

  const announceFeedback = useEffectEvent((evaluation: Evaluation) =>
    showToast({
      icon: 'notifications',
      message: `New feedback from ${evaluation.evaluatorName}`,
      onPress: () => openFeedback(evaluation),
    }),
  );

  useEffect(() => {
    if (!isLoaded) return;
    const previous = newestCreatedAtRef.current;
    newestCreatedAtRef.current = Math.max(previous ?? 0, latest?.createdAt ?? 0);
    if (latest && previous !== null && latest.createdAt > previous) announceFeedback(latest);
  }, [isLoaded, latest]);

  return null;
}
