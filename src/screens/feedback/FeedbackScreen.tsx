import type { ReactElement } from 'react';

import { sortBy } from '@domain/data/lists';
import { getPlural } from '@domain/text';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { useMember } from '@/contexts/MemberContext';
import { useCachedFallback } from '@/hooks/useCachedFallback';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { buildFeedbackQuery } from '@/services/feedback';

import { FeedbackRow } from './FeedbackRow';
import { FeedbackSheet } from './FeedbackSheet';
import { useOpenFeedback } from './useOpenFeedback';
import { useUnreadFeedback } from './useUnreadFeedback';

export function FeedbackScreen(): ReactElement {
  const { user, program } = useMember();
  const navigation = useAppNavigation();
  const [{ evaluationId }, setParams] = useRouteParams<'Feedback'>();
  const pages = usePagedQuery(buildFeedbackQuery(user), { isAvailableOffline: true });
  const feedback = useCachedFallback(pages, 'evaluations', ({ isFeedback }) => isFeedback);
  const { unread = [], isUnread, markRead } = useUnreadFeedback();
  const openFeedback = useOpenFeedback();
  const selected = feedback.data?.find(({ id }) => id === evaluationId);

  return (
    <Screen
      title="Feedback"
      scroll={false}
      actions={
        unread.length > 0 && (
          <Button
            label="Mark all read"
            variant="plain"
            size="small"
            onPress={() => markRead(unread)}
          />
        )
      }
    >
      <Loaded loadable={feedback} padded>
        {(evaluations) => (
          <RowList
            items={sortBy(evaluations, ({ createdAt }) => createdAt, 'desc')}
            getKey={({ id }) => id}
            onEndReached={pages.loadMore}
            renderRow={(evaluation) => (
              <FeedbackRow
                evaluation={evaluation}
                isUnread={isUnread(evaluation)}
                onPress={() => openFeedback(evaluation)}
              />
            )}
            empty={
              <EmptyState
                icon="chatbox-ellipses"
                title="No feedback yet"
                message={`Ratings and comments from your ${getPlural(program.terms.evaluator)} appear here as soon as they’re given.`}
                action={{
                  label: 'Log an attempt',
                  onPress: () => navigation.navigate('AttemptForm'),
                }}
              />
            }
          />
        )}
      </Loaded>
      {selected && (
        <FeedbackSheet
          evaluation={selected}
          onClose={() => setParams({ evaluationId: undefined })}
        />
      )}
    </Screen>
  );
}
