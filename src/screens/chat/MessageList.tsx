import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { Message } from '@domain/schemas/chat';
import { formatRelativeDate } from '@domain/time/format';
import { getLocalDate } from '@domain/time/zonedTime';

import { Button } from '@/components/Button';
import { useContentStyle } from '@/components/ScreenFrame';
import { useMember } from '@/contexts/MemberContext';
import { useToday } from '@/hooks/useNow';

import { MessageBubble } from './MessageBubble';
import type { DisplayedMessage, Outbox } from './useOutbox';

interface MessageListProps {
  /** Newest first. */
  messages: Message[];
  outbox: Outbox;
  onLoadOlder?: () => void;
}

export function MessageList({ messages, outbox, onLoadOlder }: MessageListProps): ReactElement {
  const { timeZone } = useMember().program;
  const today = useToday();
  const outgoingIds = new Set(outbox.messages.map(({ id }) => id));
  const items: DisplayedMessage[] = [
    ...outbox.messages,
    ...messages.filter(({ id }) => !outgoingIds.has(id)),
  ];

  function getDayLabel(message: Message, previous: Message | undefined): string | null {
    const date = getLocalDate(message.sentAt, timeZone);
    if (previous && getLocalDate(previous.sentAt, timeZone) === date) return null;
    return formatRelativeDate(date, today);
  }

  return (
    <FlatList
      inverted
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <MessageBubble
          message={item}
          dayLabel={getDayLabel(item, items[index + 1])}
          outbox={outbox}
        />
      )}
      initialNumToRender={15}
      onEndReached={onLoadOlder}
      ListFooterComponent={
        onLoadOlder && (
          <Button variant="plain" size="small" label="Show older messages" onPress={onLoadOlder} />
        )
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={useContentStyle()}
    />
  );
}
