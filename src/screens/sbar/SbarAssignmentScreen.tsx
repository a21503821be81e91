import type { ReactElement } from 'react';

import { sortBy } from '@domain/data/lists';
import { type AssignmentSubmission, listSubmissions } from '@domain/records/assignments';
import type { SbarAssignment } from '@domain/schemas/records';
import { formatDate } from '@domain/time/format';

import { useConfirm } from '@/components/ConfirmProvider';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Loaded, NotFound } from '@/components/Loaded';
import { ErrorNotice } from '@/components/Notice';
import { RECORD_STATUS_BADGES } from '@/components/recordBadges';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { useShowToast } from '@/components/ToastProvider';
import { useMember } from '@/contexts/MemberContext';
import { combineLoadables } from '@/hooks/loadable';
import { useAction } from '@/hooks/useAction';
import { useLiveDocument, useLiveQuery } from '@/hooks/useLiveData';
import { useRecentMembers } from '@/hooks/useRecentMembers';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { buildSubmissionsQuery, saveSbarAssignment } from '@/services/records';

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

function SubmissionList({ assignment }: { assignment: SbarAssignment }): ReactElement {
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

/** One assignment, with the students who have and have not submitted it. */
export function AssignmentDetail({ assignmentId }: { assignmentId: string }): ReactElement {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const loadable = useLiveDocument('sbarAssignments', assignmentId);
  const assignment = loadable.data;

  const toggleArchived = useAction(async (current: SbarAssignment) => {
    const isConfirmed =
      current.archived ||
      (await confirm({
        title: 'Archive this assignment?',
        message: 'Students can no longer choose it. Their submitted forms are kept.',
        confirmLabel: 'Archive',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await saveSbarAssignment({ ...current, archived: !current.archived });
    showToast({ message: current.archived ? 'Assignment restored' : 'Assignment archived' });
  });

  if (!assignment) {
    return (
      <Screen title="Assignment">
        <Loaded loadable={loadable}>{() => <NotFound noun="assignment" />}</Loaded>
      </Screen>
    );
  }
  return (
    <Screen
      title={assignment.title}
      scroll={false}
      footer={toggleArchived.errorText && <ErrorNotice text={toggleArchived.errorText} />}
      actions={
        <>
          <IconButton
            icon={assignment.archived ? 'arrow-undo-outline' : 'archive-outline'}
            label={assignment.archived ? 'Restore assignment' : 'Archive assignment'}
            size={22}
            onPress={() => toggleArchived.run(assignment)}
          />
          <IconButton
            icon="create-outline"
            label="Edit assignment"
            size={22}
            onPress={() => navigation.navigate('SbarAssignmentForm', { assignmentId })}
          />
        </>
      }
    >
      <SubmissionList assignment={assignment} />
    </Screen>
  );
}

export function SbarAssignmentScreen(): ReactElement {
  const [{ assignmentId }] = useRouteParams<'SbarAssignment'>();
  return <AssignmentDetail assignmentId={assignmentId} />;
}
