import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { type ScrollView, View } from 'react-native';

import type { AdjustedTimes } from '@domain/callables/review';
import { createDecisionFormSchema, type DecisionValues } from '@domain/review/forms';
import { isRatingRequired } from '@domain/review/ratingRules';
import { DECISION_VERBS, getRecordDecision, type ReviewTarget } from '@domain/review/targets';
import type { Decision } from '@domain/schemas/evaluations';
import { TEXT_LIMITS } from '@domain/schemas/fields';
import type { User } from '@domain/schemas/members';
import { capitalizeFirst, getFirstName } from '@domain/text';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Inline } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useShowToast } from '@/components/ToastProvider';
import { playSuccessHaptic } from '@/device/haptics';
import { useAction } from '@/hooks/useAction';
import { EvaluationList } from '@/screens/feedback/EvaluationList';
import { submitEvaluation } from '@/services/review';

import { DecisionLockNotice, useCanDecide } from './DecisionLock';
import { RatingField } from './RatingField';
import { ReopenButton } from './ReopenButton';
import type { TimeAdjustment } from './useTimeAdjustment';
import { useRequestIds } from './useRequestIds';

export interface DecisionProps<Type extends ReviewTarget['type'] = ReviewTarget['type']> {
  target: Extract<ReviewTarget, { type: Type }>;
  student: User;
  title: string;
  /** Opens the next item. */
  onFinished: () => void;
  onDirtyChange?: (isDirty: boolean) => void;
}

interface DecisionFormProps extends DecisionProps {
  /** The item itself. */
  children: ReactNode;
  adjustment?: TimeAdjustment;
  /** What verifying will do. */
  footnote?: ReactNode;
}

export function DecisionForm(props: DecisionFormProps): ReactElement {
  const { target, student, adjustment, onFinished, onDirtyChange } = props;
  const { type: targetType, record } = target;
  const showToast = useShowToast();
  const scrollRef = useRef<ScrollView>(null);
  const [adjustmentY, setAdjustmentY] = useState(0);
  const { getId } = useRequestIds();
  const { control, handleSubmit, setValue } = useForm<DecisionValues>({
    resolver: zodResolver(createDecisionFormSchema(targetType)),
    defaultValues: { decision: 'verify', rating: null, comment: '' },
  });
  const [decision, comment] = useWatch({ control, name: ['decision', 'comment'] });
  const canDecide = useCanDecide(target);
  const isDirty = canDecide && (comment.trim() !== '' || (adjustment?.isDirty ?? false));
  const { closeForm } = useDiscardGuard(isDirty);
  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);

  const saving = useAction(async (values: DecisionValues & { adjustedTimes?: AdjustedTimes }) => {
    await submitEvaluation({
      id: getId(values.decision),
      targetType,
      targetId: record.id,
      ...values,
    });
    playSuccessHaptic();
    const verb = capitalizeFirst(DECISION_VERBS[values.decision]);
    const preposition = values.decision === 'verify' ? 'for' : 'to';
    showToast({ message: `${verb} ${preposition} ${getFirstName(student.name)}` });
    closeForm(onFinished);
  });

  async function submitDecision(newDecision: Decision): Promise<void> {
    if (saving.isPending) return;
    setValue('decision', newDecision);
    const times = newDecision === 'verify' && adjustment ? await adjustment.submit() : {};
    if (!times) return scrollRef.current?.scrollTo({ y: adjustmentY });
    await handleSubmit(
      (values) => saving.run({ ...values, ...times }),
      () => scrollRef.current?.scrollToEnd(),
    )();
  }

  // The record changes before the response arrives, and the form stays until it does.
  const isEditable = canDecide || saving.isPending;
  const decisionButtons = (
    <>
      <ErrorNotice text={saving.errorText} />
      <Inline wrap gap="md" align="stretch">
        <Button
          grow
          variant="secondary"
          icon="arrow-undo"
          label="Return"
          isLoading={saving.isPending && decision === 'return'}
          onPress={() => submitDecision('return')}
        />
        <Button
          grow
          icon="checkmark"
          label={targetType === 'correction' ? 'Approve' : 'Verify'}
          isLoading={saving.isPending && decision === 'verify'}
          onPress={() => submitDecision('verify')}
        />
      </Inline>
    </>
  );
  const lockedButtons = <Button variant="tinted" label="Continue" onPress={onFinished} />;
  const isVerified = getRecordDecision(record) === 'verify';

  return (
    <Screen
      title={props.title}
      scrollRef={scrollRef}
      footer={isEditable ? decisionButtons : lockedButtons}
    >
      {!isEditable && <DecisionLockNotice target={target} />}
      {props.children}
      <EvaluationList
        studentId={student.id}
        targetId={record.id}
        title={isEditable ? 'Earlier feedback' : 'Feedback'}
      />
      {!isEditable && isVerified && targetType !== 'correction' && (
        <ReopenButton targetType={targetType} targetId={record.id} />
      )}
      {isEditable && (
        <>
          {adjustment && (
            <View onLayout={({ nativeEvent }) => setAdjustmentY(nativeEvent.layout.y)}>
              {adjustment.fields}
            </View>
          )}
          <RatingField
            control={control}
            name="rating"
            label="Rating"
            isOptional={!isRatingRequired(targetType)}
          />
          <TextField
            control={control}
            name="comment"
            label="Comments"
            placeholder={`${getFirstName(student.name)} sees this right away`}
            multiline
            characterLimit={TEXT_LIMITS.notes}
          />
          {props.footnote}
        </>
      )}
    </Screen>
  );
}
