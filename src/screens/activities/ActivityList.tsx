import type { ReactElement } from 'react';

import { formatCount } from '@domain/text';
import { formatDate } from '@domain/time/format';

import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { RECORD_TYPE_STYLES } from '@/components/recordBadges';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { useMember } from '@/contexts/MemberContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useQueuedDocuments } from '@/hooks/useQueuedDocuments';
import { useAppNavigation } from '@/navigation/params';
import { ACTIVITY_CHANGES } from '@/offline/operations/records';
import { buildLogbookQuery } from '@/services/records';

import { getRecordRowStatus, sortRecords } from '../logbook/recordRows';

export function ActivityList(): ReactElement {
  const { user, program } = useMember();
  const navigation = useAppNavigation();
  const pages = usePagedQuery(buildLogbookQuery(user, 'activities'), { isAvailableOffline: true });
  return (
    <Loaded loadable={useQueuedDocuments(pages, ACTIVITY_CHANGES)} padded>
      {(activities) => (
        <RowList
          items={sortRecords(activities)}
          getKey={({ id }) => id}
          getSectionTitle={({ date }) => formatDate(date, 'month')}
          onEndReached={pages.loadMore}
          renderRow={(activity) => {
            const { id, type, date, skillIds } = activity;
            const skillText =
              skillIds.length > 0 ? ` · ${formatCount(skillIds.length, 'skill')}` : '';
            return (
              <Row
                {...RECORD_TYPE_STYLES.activity}
                {...getRecordRowStatus(activity, formatDate(date) + skillText)}
                title={type || 'Activity'}
                onPress={() => navigation.navigate('ActivityForm', { activityId: id })}
              />
            );
          }}
          empty={
            <EmptyState
              {...RECORD_TYPE_STYLES.activity}
              title="No activities yet"
              message={`Record what you did on a shift, and your ${program.terms.evaluator} can verify it.`}
              action={{
                label: 'Log your first activity',
                onPress: () => navigation.navigate('ActivityForm'),
              }}
            />
          }
        />
      )}
    </Loaded>
  );
}
