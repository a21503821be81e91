import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { sortBy } from '@domain/data/lists';
import { isActiveEducator } from '@domain/members/access';
import { getRoleLabel } from '@domain/roles';
import {
  createMemberAssignee,
  createPendingAssignee,
  type RotationFormValues,
  toggleAssignee,
} from '@domain/rotations/rotationForm';
import { capitalizeFirst, getPlural } from '@domain/text';

import { PickerSheet } from '@/components/form/PickerSheet';
import { ErrorNotice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';

import { AssigneeRow, PENDING_TEXT } from './AssigneeRow';
import type { RotationSetup } from './useRotationSetup';

export function EvaluatorFields({ setup }: { setup: RotationSetup }): ReactElement {
  const { terms } = useMember().program;
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController<RotationFormValues, 'evaluators'>({
    name: 'evaluators',
  });
  const evaluators = field.value;
  const noun = getPlural(terms.evaluator);
  const candidates = [
    ...setup.users.filter(isActiveEducator).map((user) => ({
      assignee: createMemberAssignee(user),
      subtitle: getRoleLabel(user.role, terms),
    })),
    ...setup.pendingInvites
      .filter(({ role }) => role !== 'student')
      .map((invite) => ({ assignee: createPendingAssignee(invite), subtitle: PENDING_TEXT })),
  ];
  const findCandidate = (id: string): (typeof candidates)[number] | undefined =>
    candidates.find(({ assignee }) => assignee.id === id);

  return (
    <>
      <SectionHeader title={capitalizeFirst(noun)} />
      <RowGroup>
        {evaluators.map((evaluator) => (
          <AssigneeRow
            key={evaluator.id}
            assignee={evaluator}
            subtitle={findCandidate(evaluator.id)?.subtitle}
            onRemove={() => field.onChange(toggleAssignee(evaluators, evaluator))}
          />
        ))}
        <Row
          icon="person-add"
          title={`Choose ${noun}`}
          subtitle={evaluators.length === 0 ? 'Until then, coordinators verify shifts' : undefined}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      <ErrorNotice text={fieldState.error?.message ?? null} />
      {isPicking && (
        <PickerSheet
          title={`Choose ${noun}`}
          options={sortBy(candidates, ({ assignee }) => assignee.name).map(
            ({ assignee: { id, name }, subtitle }) => ({
              value: id,
              label: name,
              avatarName: name,
              subtitle,
            }),
          )}
          selectedValues={evaluators.map(({ id }) => id)}
          onPressOption={(id) => {
            const candidate = findCandidate(id);
            if (candidate) field.onChange(toggleAssignee(evaluators, candidate.assignee));
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
