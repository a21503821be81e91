import { type ReactElement, useState } from 'react';

import { listContactIds } from '@domain/chat/threads';

import { EmptyState } from '@/components/EmptyState';
import { SearchInput } from '@/components/form/Input';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { SplitView } from '@/components/SplitView';
import { useMember } from '@/contexts/MemberContext';
import { combineLoadables } from '@/hooks/loadable';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppNavigation, useRouteParams } from '@/navigation/params';

import { ThreadList } from './ThreadList';
import { ThreadView } from './ThreadScreen';
import { useContacts } from './useContacts';
import { useThreads } from './useThreads';

const MIN_CONTACTS_FOR_SEARCH = 6;

export function ThreadsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { user } = useMember();
  const isWide = useIsWide();
  const [{ userId }, setParams] = useRouteParams<'Threads'>();
  const [searchText, setSearchText] = useState('');
  const loadable = combineLoadables({ threads: useThreads(), contacts: useContacts() });

  const list = (
    <Screen title="Chat" scroll={false}>
      <Loaded padded loadable={loadable}>
        {(data) => (
          <ThreadList
            {...data}
            searchText={searchText}
            selectedUserId={isWide ? userId : undefined}
            header={
              listContactIds(user).length >= MIN_CONTACTS_FOR_SEARCH && (
                <SearchInput label="Search people" value={searchText} onChange={setSearchText} />
              )
            }
            onOpen={(id) =>
              isWide ? setParams({ userId: id }) : navigation.navigate('Thread', { userId: id })
            }
          />
        )}
      </Loaded>
    </Screen>
  );
  return (
    <SplitView
      list={list}
      detail={userId ? <ThreadView key={userId} otherUserId={userId} /> : null}
      emptyDetail={
        <EmptyState
          icon="chatbubbles"
          title="Choose a conversation"
          message="Only you and the other person can read it."
        />
      }
    />
  );
}
