import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { useAppNavigation } from '@/navigation/params';

import { useUnreadFeedback } from './useUnreadFeedback';

export function FeedbackButton(): ReactElement {
  const navigation = useAppNavigation();
  const { unread } = useUnreadFeedback();
  return (
    <IconButton
      icon="notifications-outline"
      label="Feedback"
      unreadCount={unread?.length}
      onPress={() => navigation.navigate('Feedback')}
    />
  );
}
