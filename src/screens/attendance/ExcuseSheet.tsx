import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getSessionKey } from '@domain/attendance/sessionTimes';
import { excuseAbsenceCallable } from '@domain/callables/attendance';
import { getFirstName } from '@domain/text';

import { Hint } from '@/components/Notice';
import { useShowToast } from '@/components/ToastProvider';
import { useAction } from '@/hooks/useAction';
import { callFunction } from '@/services/functions';

import { ReasonField } from './ReasonField';
import { SessionFormSheet, type StudentSessionProps } from './SessionFormSheet';

const excuseFormSchema = excuseAbsenceCallable.request.pick({ reason: true });
const COMMON_REASONS = ['Illness', 'Family emergency', 'Approved leave'];

export function ExcuseSheet(props: StudentSessionProps): ReactElement {
  const { student, session, onClose } = props;
  const showToast = useShowToast();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(excuseFormSchema),
    defaultValues: { reason: '' },
  });
  const excuse = useAction(async (reason: string) => {
    const request = { studentId: student.id, session: getSessionKey(session), reason };
    await callFunction(excuseAbsenceCallable, request);
    showToast({ message: `${getFirstName(student.name)} is excused` });
    onClose();
  });
  return (
    <SessionFormSheet
      {...props}
      title="Excuse absence"
      isDirty={formState.isDirty}
      errorText={excuse.errorText}
      submitButton={{
        label: 'Excuse absence',
        isLoading: excuse.isPending,
        onPress: handleSubmit(({ reason }) => excuse.run(reason)),
      }}
    >
      <ReasonField control={control} name="reason" label="Reason" suggestions={COMMON_REASONS} />
      <Hint
        icon="information-circle-outline"
        text="An excused absence doesn’t lower the attendance rate, and earns no hours."
      />
    </SessionFormSheet>
  );
}
