import { type ReactElement, useState } from 'react';

import { findOnlyActive } from '@domain/program/choices';
import { copyForNextBlock, copyForNextGroup } from '@domain/rotations/rotationCopies';
import {
  getNewRotationValues,
  getRotationFormValues,
  type RotationFormValues,
} from '@domain/rotations/rotationForm';

import { EmptyState } from '@/components/EmptyState';
import { Loaded, NotFound } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useMember } from '@/contexts/MemberContext';
import { createId } from '@/device/createId';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation, useRouteParams } from '@/navigation/params';

import { RotationForm } from './RotationForm';
import { type RotationSetup, useRotationSetup } from './useRotationSetup';

const PREREQUISITES = {
  sites: {
    noun: 'site',
    route: 'SiteForm',
    icon: 'business',
    message: 'It’s where students check in.',
  },
  cohorts: {
    noun: 'cohort',
    route: 'CohortForm',
    icon: 'people',
    message: 'It groups the students of one term.',
  },
} as const;

function findMissingSetup(setup: RotationSetup): keyof typeof PREREQUISITES | undefined {
  const names = ['sites', 'cohorts'] as const;
  return names.find((name) => setup[name].every(({ archived }) => archived));
}

function MissingSetup({ name }: { name: keyof typeof PREREQUISITES }): ReactElement {
  const navigation = useAppNavigation();
  const { noun, route, ...emptyState } = PREREQUISITES[name];
  return (
    <EmptyState
      {...emptyState}
      title={`You need a ${noun} first`}
      action={{ label: `Add a ${noun}`, onPress: () => navigation.navigate(route) }}
    />
  );
}

export function RotationFormScreen(): ReactElement {
  const [{ rotationId, copyFor }] = useRouteParams<'RotationForm'>();
  const { terms } = useMember().program;
  const today = useToday();
  const [newId] = useState(createId);
  const loadable = useRotationSetup();
  const setup = loadable.data;
  const source = setup?.rotations.find(({ id }) => id === rotationId);
  const missingName = setup && !rotationId ? findMissingSetup(setup) : undefined;
  const title = `${rotationId && !copyFor ? 'Edit' : 'New'} ${terms.rotation}`;

  function getDefaultValues({
    cohorts,
    sites,
    users,
    pendingInvites,
  }: RotationSetup): RotationFormValues {
    if (!source) {
      const siteId = findOnlyActive(sites.filter(({ type }) => type !== 'classroom'))?.id;
      return getNewRotationValues(newId, findOnlyActive(cohorts), siteId, today);
    }
    const values = getRotationFormValues(source, users, pendingInvites);
    if (!copyFor) return values;
    return (copyFor === 'block' ? copyForNextBlock : copyForNextGroup)(values, newId);
  }

  if (!setup || missingName || (rotationId && !source)) {
    return (
      <Screen title={title}>
        <Loaded loadable={loadable}>
          {() =>
            missingName ? <MissingSetup name={missingName} /> : <NotFound noun={terms.rotation} />
          }
        </Loaded>
      </Screen>
    );
  }
  return (
    <RotationForm
      // Archiving changes the placements, so the form starts again from the stored ones.
      key={`${rotationId}:${copyFor}:${source?.archived}`}
      title={title}
      setup={setup}
      stored={copyFor ? undefined : source}
      defaultValues={getDefaultValues(setup)}
    />
  );
}
