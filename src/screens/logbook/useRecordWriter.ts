import { useState } from 'react';

import type { RecordStatus } from '@domain/records/editing';

import { useShowToast } from '@/components/ToastProvider';
import { useDevice } from '@/contexts/DeviceContext';
import { useMember } from '@/contexts/MemberContext';
import { useSession } from '@/contexts/SessionContext';
import { createId } from '@/device/createId';
import type { SyncOperation } from '@/offline/syncEntry';

import type { StudentRecord } from './useRecord';

interface RecordWriter<Payload> {
  identity: Pick<StudentRecord, 'id' | 'programId' | 'studentId'>;
  /** Replaces the record's refused entry, if it has one. */
  enqueueSave: (payload: Payload, title: string) => Promise<void>;
  showConfirmation: (status: RecordStatus) => void;
}

/** `recordId` is undefined for a new record, whose id is fixed when the form opens. */
export function useRecordWriter<Payload>(
  operation: SyncOperation<Payload>,
  recordId: string | undefined,
): RecordWriter<Payload> {
  const { user } = useMember();
  const { network } = useDevice();
  const { syncQueue } = useSession();
  const showToast = useShowToast();
  const [newId] = useState(createId);
  const id = recordId ?? newId;

  function getConfirmation(status: RecordStatus): string {
    if (!network.isConnected()) return 'Saved on this phone';
    if (status === 'submitted') return 'Submitted for review';
    return status === 'draft' ? 'Draft saved' : 'Changes saved';
  }

  return {
    identity: { id, programId: user.programId, studentId: user.id },
    enqueueSave: (payload, title) =>
      syncQueue.enqueue(operation, payload, { subjectId: id, title }, { replacesRefused: true }),
    showConfirmation: (status) => showToast({ message: getConfirmation(status) }),
  };
}
