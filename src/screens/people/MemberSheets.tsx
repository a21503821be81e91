import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { updateMemberCallable } from '@domain/callables/members';
import { roleFormSchema } from '@domain/members/inviteForms';
import { getCurrentMembership } from '@domain/members/memberChanges';
import { findOnlyActive, listCohortOptions } from '@domain/program/choices';
import { dateSchema, idSchema } from '@domain/schemas/fields';
import type { User } from '@domain/schemas/members';
import type { Cohort } from '@domain/schemas/program';
import { getPlural } from '@domain/text';

import { Button } from '@/components/Button';
import { SelectField } from '@/components/form/ChoiceFields';
import { DateTimeField } from '@/components/form/DateTimeField';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useShowToast } from '@/components/ToastProvider';
import { useMember } from '@/contexts/MemberContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/navigation/params';
import { callFunction } from '@/services/functions';

import { RoleFields } from '../invites/RoleFields';

type Change = Omit<z.input<typeof updateMemberCallable.request>, 'userId'>;

interface MemberSheetProps {
  member: User;
  cohorts: Cohort[];
  onClose: () => void;
}

interface ChangeSheetProps extends MemberSheetProps {
  title: string;
  toastMessage: string;
  /** Validates the form, and then passes its change to `save`. */
  submitForm: (save: (change: Change) => Promise<unknown>) => Promise<unknown>;
  children: ReactNode;
}

function ChangeSheet(props: ChangeSheetProps): ReactElement {
  const { member, title, toastMessage, submitForm, onClose, children } = props;
  const showToast = useShowToast();
  const save = useAction(async (change: Change) => {
    await callFunction(updateMemberCallable, { userId: member.id, ...change });
    onClose();
    showToast({ message: toastMessage });
  });
  const saveButton = (
    <Button label="Save" isLoading={save.isPending} onPress={() => submitForm(save.run)} />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={saveButton}>
      {children}
      <ErrorNotice text={save.errorText} />
    </Sheet>
  );
}

export function RoleSheet(props: MemberSheetProps): ReactElement {
  const { member, cohorts, onClose } = props;
  const navigation = useAppNavigation();
  const form = useForm({
    resolver: zodResolver(roleFormSchema),
    defaultValues: {
      role: member.role,
      cohortId: member.cohortId ?? findOnlyActive(cohorts)?.id ?? null,
    },
  });
  function addCohort(): void {
    onClose();
    navigation.navigate('CohortForm');
  }
  return (
    <ChangeSheet
      {...props}
      title="Change role"
      toastMessage="Role saved"
      submitForm={(save) =>
        form.handleSubmit(({ role, cohortId }) => save({ role, cohortId: cohortId ?? undefined }))()
      }
    >
      <FormProvider {...form}>
        <RoleFields cohorts={cohorts} onAddCohort={addCohort} />
      </FormProvider>
      <Notice title="Their access changes at once" message="Existing records are kept." />
    </ChangeSheet>
  );
}

export function CohortSheet(props: MemberSheetProps): ReactElement {
  const { member, cohorts } = props;
  const { terms } = useMember().program;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ cohortId: idSchema })),
    defaultValues: { cohortId: member.cohortId ?? '' },
  });
  return (
    <ChangeSheet
      {...props}
      title="Move to another cohort"
      toastMessage="Cohort saved"
      submitForm={(save) => handleSubmit((change) => save(change))()}
    >
      <SelectField
        control={control}
        name="cohortId"
        label="Cohort"
        options={listCohortOptions(cohorts, member.cohortId)}
      />
      <Notice
        title="The move takes effect today"
        message={`Their ${getPlural(terms.rotation)} in the old cohort end, and the hours they earned stay in its reports.`}
      />
    </ChangeSheet>
  );
}

export function StartDateSheet(props: MemberSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ membershipStartDate: dateSchema })),
    defaultValues: { membershipStartDate: getCurrentMembership(props.member)?.startDate ?? '' },
  });
  return (
    <ChangeSheet
      {...props}
      title="Change start date"
      toastMessage="Start date saved"
      submitForm={(save) => handleSubmit((change) => save(change))()}
    >
      <DateTimeField
        control={control}
        name="membershipStartDate"
        mode="date"
        label="Start date"
        hint="Shifts and lectures before this date don’t count toward their attendance rate."
      />
    </ChangeSheet>
  );
}
