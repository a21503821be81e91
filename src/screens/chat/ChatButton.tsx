import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { useAppNavigation } from '@/navigation/params';

import { useUnreadMessageCount } from './useUnreadMessageCount';

export function ChatButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="chatbubble-outline"
      label="Chat"
      unreadCount={useUnreadMessageCount()}
      onPress={() => navigation.navigate('Threads')}
    />
  );
}
