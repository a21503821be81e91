import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { RoleFormValues } from '@domain/members/inviteForms';
import { listCohortOptions } from '@domain/program/choices';
import { getRoleLabel } from '@domain/roles';
import { ALL_ROLES, type Role } from '@domain/schemas/members';
import type { Cohort, ProgramTerms } from '@domain/schemas/program';
import { getPlural } from '@domain/text';

import { ChipField, SelectField } from '@/components/form/ChoiceFields';
import { Notice } from '@/components/Notice';
import { useMember } from '@/contexts/MemberContext';

function describeRole(role: Role, terms: ProgramTerms): string {
  if (role === 'student') return 'Checks in, logs work and sees only their own records.';
  return role === 'evaluator'
    ? `Verifies and evaluates the students on their ${getPlural(terms.rotation)}.`
    : 'Manages the whole program and sees every record.';
}

interface RoleFieldsProps {
  cohorts: Cohort[];
  onAddCohort: () => void;
}

/** The `role` and `cohortId` of the enclosing FormProvider. */
export function RoleFields({ cohorts, onAddCohort }: RoleFieldsProps): ReactElement {
  const { terms } = useMember().program;
  const { control } = useFormContext<RoleFormValues>();
  const [role, cohortId] = useWatch({ control, name: ['role', 'cohortId'] });
  const cohortOptions = listCohortOptions(cohorts, cohortId);
  return (
    <>
      <ChipField
        control={control}
        name="role"
        label="Role"
        hint={describeRole(role, terms)}
        options={ALL_ROLES.map((value) => ({ value, label: getRoleLabel(value, terms) }))}
      />
      {role === 'student' && cohortOptions.length === 0 && (
        <Notice
          tone="warning"
          title="Students need a cohort"
          message="A cohort groups the students of one term."
          link={{ label: 'Add a cohort', onPress: onAddCohort }}
        />
      )}
      {role === 'student' && (
        <SelectField control={control} name="cohortId" label="Cohort" options={cohortOptions} />
      )}
    </>
  );
}
