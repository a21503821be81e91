import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import type { Action } from '@/hooks/useAction';
import type { DeletePayload } from '@/offline/operations/records';
import type { SyncOperation } from '@/offline/syncEntry';

import { EvaluationList } from '../feedback/EvaluationList';
import { DeleteDraftButton } from './DeleteDraftButton';
import { RecordFormFooter } from './RecordFormFooter';
import { RecordNotice } from './RecordNotice';
import type { RecordState, StudentRecord } from './useRecord';

interface RecordEditorScreenProps extends Pick<RecordState<StudentRecord>, 'record' | 'previous'> {
  title: string;
  /** Its argument is true for a submission, and false for a draft. Null hides the footer. */
  save: Action<[boolean]> | null;
  hasFieldErrors: boolean;
  /** Omitted for a kind of record that has no drafts. */
  deleteDraftOperation?: SyncOperation<DeletePayload>;
  closeForm: () => unknown;
  children: ReactNode;
}

/** The screen around the fields of an activity, an attempt or an SBAR. */
export function RecordEditorScreen({
  title,
  record,
  previous,
  save,
  hasFieldErrors,
  deleteDraftOperation,
  closeForm,
  children,
}: RecordEditorScreenProps): ReactElement {
  return (
    <Screen
      title={title}
      actions={
        deleteDraftOperation &&
        previous?.status === 'draft' && (
          <DeleteDraftButton
            operation={deleteDraftOperation}
            draftId={previous.id}
            closeForm={closeForm}
          />
        )
      }
      footer={
        save && (
          <RecordFormFooter
            save={save}
            hasDrafts={deleteDraftOperation !== undefined}
            isReturned={previous?.status === 'returned'}
            hasFieldErrors={hasFieldErrors}
          />
        )
      }
    >
      <RecordNotice record={record} closeForm={closeForm} />
      {children}
      {record && <EvaluationList studentId={record.studentId} targetId={record.id} />}
    </Screen>
  );
}
