import type { ReactElement } from 'react';

import { formatDueDate, isOverdue } from '@domain/records/assignments';
import type { Sbar, SbarAssignment } from '@domain/schemas/records';
import { formatDate } from '@domain/time/format';

import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { RECORD_TYPE_STYLES } from '@/components/recordBadges';
import { Row, RowGroup } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';
import { useLiveQueries } from '@/hooks/useLiveData';
import { useToday } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useQueuedDocuments } from '@/hooks/useQueuedDocuments';
import { useAppNavigation } from '@/navigation/params';
import { SBAR_CHANGES } from '@/offline/operations/records';
import { buildLogbookQuery } from '@/services/records';
import { buildAssignedSbarQueries } from '@/services/sbarAssignments';

import { getRecordRowStatus, sortRecords } from '../logbook/recordRows';
import { useOpenAssignments } from './useOpenAssignments';

/** The assignments that have no form yet. `listedForms` is one page, so it may omit older ones. */
function useUnstartedAssignments(listedForms: readonly Sbar[]): SbarAssignment[] {
  const { user } = useMember();
  const assignments = useOpenAssignments();
  const assignmentIds = assignments.map(({ id }) => id);
  const live = useLiveQueries(buildAssignedSbarQueries(user, assignmentIds), {
    isAvailableOffline: true,
    resultName: 'assigned',
  });
  const assignedForms = useQueuedDocuments(live, SBAR_CHANGES).data;
  if (!assignedForms) return [];
  const startedIds = [...assignedForms, ...listedForms].map(({ assignmentId }) => assignmentId);
  return assignments.filter(({ id }) => !startedIds.includes(id));
}

function AssignmentRows({ assignments }: { assignments: SbarAssignment[] }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <>
      <SectionHeader title="To do" />
      <RowGroup>
        {assignments.map((assignment) => (
          <Row
            key={assignment.id}
            icon="clipboard"
            title={assignment.title}
            subtitle={formatDueDate(assignment, today)}
            badge={isOverdue(assignment, today) ? { label: 'Overdue', tone: 'warning' } : undefined}
            onPress={() => navigation.navigate('SbarForm', { assignmentId: assignment.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function SbarList(): ReactElement {
  const { user, program } = useMember();
  const navigation = useAppNavigation();
  const pages = usePagedQuery(buildLogbookQuery(user, 'sbar'), { isAvailableOffline: true });
  const loadable = useQueuedDocuments(pages, SBAR_CHANGES);
  const assignments = useUnstartedAssignments(loadable.data ?? []);
  return (
    <Loaded loadable={loadable} padded>
      {(forms) => (
        <RowList
          items={sortRecords(forms)}
          getKey={({ id }) => id}
          getSectionTitle={({ date }) => formatDate(date, 'month')}
          onEndReached={pages.loadMore}
          header={assignments.length > 0 && <AssignmentRows assignments={assignments} />}
          renderRow={(sbar) => (
            <Row
              {...RECORD_TYPE_STYLES.sbar}
              {...getRecordRowStatus(sbar, formatDate(sbar.date))}
              title={sbar.assignmentTitle}
              onPress={() => navigation.navigate('SbarForm', { sbarId: sbar.id })}
            />
          )}
          empty={
            <EmptyState
              {...RECORD_TYPE_STYLES.sbar}
              title="No SBARs yet"
              message={`Practice a handoff in four short sections, and get your ${program.terms.evaluator}’s comments.`}
              action={{
                label: 'Write your first SBAR',
                onPress: () => navigation.navigate('SbarForm'),
              }}
            />
          }
        />
      )}
    </Loaded>
  );
}
