import type { ReactElement } from 'react';

import { sortBy } from '@domain/data/lists';
import { type AssignmentSubmission, listSubmissions } from '@domain/records/assignments';
import type { SbarAssignment } from '@domain/schemas/records';
import { formatDate } from '@domain/time/format';

import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { RECORD_STATUS_BADGES } from '@/components/recordBadges';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { useMember } from '@/contexts/MemberContext';
import { combineLoadables } from '@/hooks/loadable';
import { useLiveQuery } from '@/hooks/useLiveData';
import { useRecentMembers } from '@/hooks/useRecentMembers';
import { useAppNavigation } from '@/navigation/params';
import { buildSubmissionsQuery } from '@/services/sbarAssignments';

import { AssignmentSummary } from './AssignmentSummary';

function SubmissionRow({ student, sbar, isLate }: AssignmentSubmission): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row
      avatarName={student.name}
      title={student.name}
      subtitle={sbar ? `${formatDate(sbar.date)}${isLate ? ' · late' : ''}` : undefined}
      badge={sbar ? RECORD_STATUS_BADGES[sbar.status] : undefined}
      onPress={() =>
        sbar
          ? navigation.navigate('Evaluate', { targetType: 'sbar', targetId: sbar.id })
          : navigation.navigate('StudentDetail', { studentId: student.id })
      }
    />
  );
}

export function SubmissionList({ assignment }: { assignment: SbarAssignment }): ReactElement {
  const { user } = useMember();
  const submitted = useLiveQuery(buildSubmissionsQuery(user, assignment.id));
  const loadable = combineLoadables({
    members: useRecentMembers({
      cohortIds: [assignment.cohortId],
      studentIds: submitted.data?.map(({ studentId }) => studentId),
    }),
    forms: submitted,
  });
  return (
    <Loaded loadable={loadable} padded>
      {({ members, forms }) => {
        const submissions = listSubmissions(assignment, members, forms);
        return (
          <RowList
            items={sortBy(submissions, ({ sbar }) => (sbar ? 1 : 0))}
            getKey={({ student }) => student.id}
            getSectionTitle={({ sbar }) => (sbar ? 'Submitted' : 'Not submitted')}
            header={<AssignmentSummary assignment={assignment} submissions={submissions} />}
            renderRow={(submission) => <SubmissionRow {...submission} />}
            empty={
              <EmptyState
                icon="people"
                title="No students yet"
                message="Students see this assignment as soon as they join its cohort."
              />
            }
          />
        );
      }}
    </Loaded>
  );
}
