import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { type FeedbackValues, feedbackFormSchema } from '@domain/review/forms';
import { TEXT_LIMITS } from '@domain/schemas/fields';
import { getFirstName } from '@domain/text';

import { ActionButton } from '@/components/ActionButton';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Loaded, NotFound } from '@/components/Loaded';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useShowToast } from '@/components/ToastProvider';
import { useMember } from '@/contexts/MemberContext';
import { createId } from '@/device/createId';
import { useAction } from '@/hooks/useAction';
import { useStudent } from '@/hooks/useProgramData';
import { useRouteParams } from '@/navigation/params';
import { RatingField } from '@/screens/review/RatingField';
import { submitEvaluation } from '@/services/review';

export function WriteFeedbackScreen(): ReactElement {
  const { program } = useMember();
  const showToast = useShowToast();
  const [{ studentId }] = useRouteParams<'WriteFeedback'>();
  const loadable = useStudent(studentId);
  const [id] = useState(createId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: { rating: null, comment: '' },
  });
  const { closeForm } = useDiscardGuard(formState.isDirty);
  const sending = useAction(async (values: FeedbackValues) => {
    await submitEvaluation({ id, targetType: 'general', studentId, ...values });
    showToast({ message: 'Feedback sent' });
    closeForm();
  });

  return (
    <Screen
      title="Write feedback"
      footer={
        loadable.data && (
          <ActionButton
            action={sending}
            icon="send"
            label="Send feedback"

            onPress={handleSubmit((values) => sending.run(values))}
          />
        )
      }
    >
      <Loaded loadable={loadable}>
        {(student) =>
          student ? (
            <>
              <RowGroup>
                <Row
                  avatarName={student.name}
                  title={student.name}
                  subtitle={`${getFirstName(student.name)} sees this as soon as you send it`}
                />
              </RowGroup>
              <TextField
                control={control}
                name="comment"
                label="Comments"
                placeholder="What went well, and what to work on next"
                hint={`Leave out ${program.terms.patient} identifiers.`}
                multiline
                characterLimit={TEXT_LIMITS.notes}
              />
              <RatingField control={control} name="rating" label="Rating" isOptional />
            </>
          ) : (
            <NotFound noun="student" />
          )
        }
      </Loaded>
    </Screen>
  );
}
