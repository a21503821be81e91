import type { ReactElement } from 'react';

import type { SbarAssignment } from '@domain/schemas/records';

import { useConfirm } from '@/components/ConfirmProvider';
import { FallbackScreen } from '@/components/FallbackScreen';
import { IconButton } from '@/components/IconButton';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useShowToast } from '@/components/ToastProvider';
import { useAction } from '@/hooks/useAction';
import { useLiveDocument } from '@/hooks/useLiveData';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { saveSbarAssignment } from '@/services/sbarAssignments';

import { SubmissionList } from './SubmissionList';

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
    return <FallbackScreen title="Assignment" loadable={loadable} noun="assignment" />;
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
