import type { ReactElement } from 'react';

import { sortBy } from '@domain/data/lists';
import { formatDueDate, sortAssignments } from '@domain/records/assignments';
import type { SbarAssignment } from '@domain/schemas/records';

import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { RECORD_TYPE_STYLES } from '@/components/recordBadges';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { SplitView } from '@/components/SplitView';
import { useMember } from '@/contexts/MemberContext';
import { combineLoadables } from '@/hooks/loadable';
import { useIsWide } from '@/hooks/useIsWide';
import { useLiveQuery } from '@/hooks/useLiveData';
import { useToday } from '@/hooks/useNow';
import { useCohorts } from '@/hooks/useProgramData';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { buildProgramQuery } from '@/services/queries';

import { AssignmentDetail } from './SbarAssignmentScreen';

export function SbarAssignmentsScreen(): ReactElement {
  const { user } = useMember();
  const navigation = useAppNavigation();
  const today = useToday();
  const isWide = useIsWide();
  const [params, setParams] = useRouteParams<'SbarAssignments'>();
  const loadable = combineLoadables({
    assignments: useLiveQuery(buildProgramQuery(user, 'sbarAssignments')),
    cohorts: useCohorts(),
  });
  const { assignments = [], cohorts = [] } = loadable.data ?? {};
  const items = sortBy(sortAssignments(assignments), ({ archived }) => Number(archived));
  const selectedId = params.assignmentId ?? items[0]?.id;
  const addAction = {
    label: 'New assignment',
    onPress: () => navigation.navigate('SbarAssignmentForm'),
  };

  function renderRow(assignment: SbarAssignment): ReactElement {
    const { id: assignmentId, cohortId, archived } = assignment;
    const cohortName = cohorts.find(({ id }) => id === cohortId)?.name;
    return (
      <Row
        {...(archived ? { icon: 'archive', tone: 'neutral' } : RECORD_TYPE_STYLES.sbar)}
        title={assignment.title}
        subtitle={[cohortName, formatDueDate(assignment, today)].filter(Boolean).join(' · ')}
        isSelected={isWide && assignmentId === selectedId}
        onPress={() =>
          isWide
            ? setParams({ assignmentId })
            : navigation.navigate('SbarAssignment', { assignmentId })
        }
      />
    );
  }

  const list = (
    <Screen title="SBAR assignments" scroll={false} addAction={addAction}>
      <Loaded loadable={loadable} padded>
        {() => (
          <RowList
            items={items}
            getKey={({ id }) => id}
            getSectionTitle={({ archived }) => (archived ? 'Archived' : 'Open')}
            renderRow={renderRow}
            empty={
              <EmptyState
                {...RECORD_TYPE_STYLES.sbar}
                title="No assignments yet"
                message="Give a cohort an SBAR to write, and see who has submitted it."
                action={{ ...addAction, label: 'Add your first assignment' }}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
  if (!selectedId) return list;
  return (
    <SplitView
      list={list}
      detail={<AssignmentDetail key={selectedId} assignmentId={selectedId} />}
      emptyDetail={<></>}
    />
  );
}
