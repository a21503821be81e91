import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { getRefusalText } from '@domain/refusals/refusal';
import { createSignOffFormSchema, type SignOffValues } from '@domain/review/forms';
import { TEXT_LIMITS } from '@domain/schemas/fields';
import { countsTowardSkill } from '@domain/skills/progress';
import { listSkillItems } from '@domain/skills/skillItems';
import { formatCount } from '@domain/text';

import { ActionButton } from '@/components/ActionButton';
import { ChipField } from '@/components/form/ChoiceFields';
import { DateTimeField } from '@/components/form/DateTimeField';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useShowToast } from '@/components/ToastProvider';
import { playSuccessHaptic } from '@/device/haptics';
import { combineLoadables, mapLoadable } from '@/hooks/loadable';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { useCompetencies, useMembers, useSkills } from '@/hooks/useProgramData';
import { useRouteParams } from '@/navigation/params';
import { RatingField } from '@/screens/review/RatingField';
import { useRequestIds } from '@/screens/review/useRequestIds';
import { UserFacingError } from '@/services/errors';
import { submitEvaluations } from '@/services/review';

import { SETTING_OPTIONS } from '../skills/skillOptions';
import { SkillPicker, StudentPicker } from './SignOffPickers';
import { listActiveStudents } from './useStudentRoster';

export function SignOffSkillScreen(): ReactElement {
  const showToast = useShowToast();
  const today = useToday();
  const [params] = useRouteParams<'SignOffSkill'>();
  const { getId } = useRequestIds();
  const sources = combineLoadables({
    students: mapLoadable(useMembers(), listActiveStudents),
    competencies: useCompetencies(),
    skills: useSkills(),
  });
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(createSignOffFormSchema(today)),
    defaultValues: {
      studentIds: params.studentId ? [params.studentId] : [],
      skillId: params.skillId ?? '',
      date: today,
      setting: 'clinical',
      comment: '',
    },
  });
  const { closeForm } = useDiscardGuard(formState.isDirty);
  const [skillId, setting] = useWatch({ control, name: ['skillId', 'setting'] });
  const skill = sources.data?.skills.find(({ id }) => id === skillId);

  const signOff = useAction(async ({ studentIds, rating, comment, ...fields }: SignOffValues) => {
    const results = await submitEvaluations(
      studentIds.map((studentId) => {
        const id = getId(`${fields.skillId}_${studentId}`);
        const decision = { targetType: 'attempt', targetId: id, decision: 'verify' } as const;
        return { id, ...decision, rating, comment, observation: { studentId, ...fields } };
      }),
    );
    const refusal = results.find((result) => result.refusal)?.refusal;
    if (refusal) {
      const remainingIds = studentIds.filter((_, index) => results[index]?.refusal);
      setValue('studentIds', remainingIds);
      const reasonText = getRefusalText(refusal.reason, refusal.parameters);
      const countText = formatCount(remainingIds.length, 'student');
      throw new UserFacingError(`Not saved for the ${countText} still selected. ${reasonText}`);
    }
    playSuccessHaptic();
    showToast({ message: `Signed off for ${formatCount(studentIds.length, 'student')}` });
    closeForm();
  });

  return (
    <Screen
      title="Sign off a skill"
      subtitle="Counts as one verified attempt"
      footer={
        sources.data && (
          <ActionButton
            action={signOff}
            icon="checkmark"
            label="Sign off"

            onPress={handleSubmit((values) => signOff.run(values))}
          />
        )
      }
    >
      <Loaded loadable={sources}>
        {({ students, competencies, skills }) => (
          <>
            <SkillPicker control={control} items={listSkillItems(competencies, skills, [])} />
            <StudentPicker control={control} students={students} />
            <RatingField control={control} name="rating" label="Rating" ratings={[3, 4]} />
            <DateTimeField control={control} name="date" label="Date" mode="date" />
            <ChipField
              control={control}
              name="setting"
              label="Setting"
              options={SETTING_OPTIONS}
              hint={
                skill && !countsTowardSkill(skill, setting)
                  ? 'Only clinical attempts count toward this skill.'
                  : undefined
              }
            />
            <TextField
              control={control}
              name="comment"
              label="Comments"
              isOptional
              multiline
              characterLimit={TEXT_LIMITS.notes}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
