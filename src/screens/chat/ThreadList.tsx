import type { ReactElement, ReactNode } from 'react';

import { getOtherUserId } from '@domain/chat/threads';
import { indexById, sortBy } from '@domain/data/lists';
import { getRoleLabel } from '@domain/roles';
import { filterBySearch } from '@domain/text';
import { formatTimeAgo } from '@domain/time/format';

import { CountBadge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { Stack } from '@/components/Layout';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import { useNow } from '@/hooks/useNow';

import { type Contact, FORMER_CONTACT_NAME } from './useContacts';
import type { ThreadSummary } from './useThreads';

interface ThreadListProps {
  threads: ThreadSummary[];
  contacts: Contact[];
  searchText: string;
  selectedUserId: string | undefined;
  header: ReactNode;
  onOpen: (userId: string) => void;
}

interface ListItem {
  userId: string;
  name: string;
  subtitle: string;
  thread?: ThreadSummary;
}

/** Existing threads first, then the contacts who have none yet. */
export function ThreadList(props: ThreadListProps): ReactElement {
  const { threads, contacts, searchText } = props;
  const { user, program } = useMember();
  const now = useNow();
  const contactsById = indexById(contacts);

  const threadItems = threads.map((thread): ListItem => {
    const userId = getOtherUserId(thread, user.id);
    const name = contactsById.get(userId)?.name ?? FORMER_CONTACT_NAME;
    const subtitle = `${thread.lastSenderId === user.id ? 'You: ' : ''}${thread.lastMessagePreview}`;
    return { userId, name, subtitle, thread };
  });
  const threadUserIds = new Set(threadItems.map((item) => item.userId));
  const contactItems = sortBy(contacts, (contact) => contact.name)
    .filter((contact) => contact.canReceiveMessages && !threadUserIds.has(contact.id))
    .map(({ id, name, role }): ListItem => ({
      userId: id,
      name,
      subtitle: getRoleLabel(role, program.terms),
    }));

  function renderRow({ userId, name, subtitle, thread }: ListItem): ReactElement {
    const timeAgo = thread && formatTimeAgo(thread.lastMessageAt, now, program.timeZone);
    const unreadText = thread?.unreadCount ? `${thread.unreadCount} unread` : null;
    const trailing = thread && (
      <Stack gap="xs" align="flex-end">
        <Text variant="caption" color={thread.unreadCount > 0 ? 'primary' : 'secondary'}>
          {timeAgo}
        </Text>
        <CountBadge count={thread.unreadCount} />
      </Stack>
    );
    return (
      <Row
        avatarName={name}
        title={name}
        subtitle={subtitle}
        subtitleLineCount={1}
        trailing={trailing}
        trailingLabel={[timeAgo, unreadText].filter(Boolean).join(', ')}
        isSelected={userId === props.selectedUserId}
        onPress={() => props.onOpen(userId)}
      />
    );
  }

  const otherRole = user.role === 'student' ? program.terms.evaluator : 'students';
  return (
    <RowList
      items={filterBySearch([...threadItems, ...contactItems], searchText, (item) => item.name)}
      getKey={(item) => item.userId}
      getSectionTitle={(item) => (item.thread ? 'Conversations' : 'Start a conversation')}
      renderRow={renderRow}
      header={props.header}
      empty={
        searchText ? (
          <EmptyState
            icon="search"
            tone="neutral"
            title="No one matches"
            message="Try another name."
          />
        ) : (
          <EmptyState
            icon="chatbubbles"
            title="No one to message yet"
            message={`Your ${otherRole} will appear here once your ${program.terms.rotation} is assigned.`}
          />
        )
      }
    />
  );
}
