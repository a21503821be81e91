import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { getParticipants } from '@domain/chat/threads';
import { getRoleLabel } from '@domain/roles';
import type { Message } from '@domain/schemas/chat';
import { addArticle } from '@domain/text';

import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Hint } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useMember } from '@/contexts/MemberContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRouteParams } from '@/navigation/params';
import { buildMessagesQuery, markThreadRead } from '@/services/chat';
import { SPACING } from '@/theme/metrics';

import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { FORMER_CONTACT_NAME, useContacts } from './useContacts';
import { useOutbox } from './useOutbox';
import { useThreads } from './useThreads';

/** Moves the user's read marker to the newest incoming message while the thread is on screen. */
function useMarkRead(threadId: string, messages: Message[] | undefined): void {
  const { user } = useMember();
  const isFocused = useIsFocused();
  const readAt = useThreads().data?.find(({ id }) => id === threadId)?.readAt ?? Infinity;
  const newestAt = messages?.find(({ senderId }) => senderId !== user.id)?.sentAt ?? 0;
  const hasUnread = isFocused && newestAt > readAt;
  useEffect(() => {
    // After a failure the thread stays unread, and the next visit marks it.
    if (hasUnread) markThreadRead(user, threadId, newestAt).catch(() => undefined);
  }, [hasUnread, user, threadId, newestAt]);
}

export function ThreadView({ otherUserId }: { otherUserId: string }): ReactElement {
  const { user, program } = useMember();
  const participants = getParticipants(user, otherUserId);
  const contacts = useContacts().data;
  const contact = contacts?.find(({ id }) => id === otherUserId);
  const page = usePagedQuery(buildMessagesQuery(participants.id));
  const outbox = useOutbox(participants);
  useMarkRead(participants.id, page.data);

  const isClosed = contacts !== undefined && !contact?.canReceiveMessages;
  const closedText = `You no longer share ${addArticle(program.terms.rotation)}, so this chat is read-only.`;
  return (
    <Screen
      title={contact?.name ?? (contacts ? FORMER_CONTACT_NAME : 'Chat')}
      subtitle={contact && getRoleLabel(contact.role, program.terms)}
      scroll={false}
      footer={
        isClosed ? (
          <Hint icon="lock-closed" text={closedText} />
        ) : (
          <Composer threadId={participants.id} onSend={outbox.send} />
        )
      }
    >
      <Loaded padded loadable={page}>
        {(messages) =>
          messages.length + outbox.messages.length === 0 ? (
            <View style={{ padding: SPACING.lg }}>
              <EmptyState
                icon="chatbubbles"
                title="No messages yet"
                message="Say hello, or ask a question. Only the two of you can read this chat."
              />
            </View>
          ) : (
            <MessageList
              messages={messages}
              outbox={outbox}
              onLoadOlder={page.hasMore ? page.loadMore : undefined}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

export function ThreadScreen(): ReactElement {
  const [{ userId }] = useRouteParams<'Thread'>();
  return <ThreadView key={userId} otherUserId={userId} />;
}
