import type { ReactElement } from 'react';

import { useConfirm } from '@/components/ConfirmProvider';
import { Notice } from '@/components/Notice';
import { useMember } from '@/contexts/MemberContext';
import { useSession } from '@/contexts/SessionContext';
import type { WithSync } from '@/offline/queuedDocuments';

import { useTargetEvaluations } from '../feedback/useTargetEvaluations';
import type { StudentRecord } from './useRecord';

interface RecordNoticeProps {
  record: WithSync<StudentRecord> | null;
  /** Called before a discard, so that the screen never shows a missing record. */
  closeForm: () => unknown;
}

function ReturnedNotice({ record }: { record: StudentRecord }): ReactElement {
  const [latest] = useTargetEvaluations(record.studentId, record.id);
  return (
    <Notice
      tone="warning"
      icon="arrow-undo"
      title={latest ? `Returned by ${latest.evaluatorName}` : 'Returned for changes'}
      message={latest?.comment ? `“${latest.comment}”` : 'Make your changes, then resubmit.'}
    />
  );
}

/** What has happened to a record, and what the student can do next. A draft has no notice. */
export function RecordNotice({ record, closeForm }: RecordNoticeProps): ReactElement | null {
  const { terms } = useMember().program;
  const { syncQueue } = useSession();
  const confirm = useConfirm();

  async function discardRefused(recordId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this version?',
      message: 'It was never saved to your program, so it can’t be brought back.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await closeForm();
    await syncQueue.discardRefused(recordId);
  }

  if (!record) return null;
  if (record.sync?.refusalText) {
    return (
      <Notice
        tone="danger"
        title="Not saved"
        message={record.sync.refusalText}
        link={{ label: 'Discard this version', onPress: () => discardRefused(record.id) }}
      />
    );
  }
  if (record.status === 'draft') return null;
  if (record.status === 'returned') return <ReturnedNotice record={record} />;
  if (record.sync?.status === 'pending') {
    return (
      <Notice
        tone="neutral"
        icon="cloud-upload"
        title="Saved on this phone"
        message={`It goes to your ${terms.evaluator} as soon as it syncs.`}
      />
    );
  }
  if (record.status === 'submitted') {
    return (
      <Notice
        icon="time"
        title="Waiting for review"
        message={`You can change it only if your ${terms.evaluator} returns it.`}
      />
    );
  }
  return (
    <Notice
      tone="success"
      icon="lock-closed"
      title={`${record.status === 'verified' ? 'Verified' : 'Reviewed'} and locked`}
      message="This is part of your clinical record."
    />
  );
}
