import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Grid, Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { SkeletonBlock } from '@/components/Skeleton';
import type { Loadable } from '@/hooks/loadable';
import { useAppNavigation } from '@/navigation/params';
import { getErrorText } from '@/services/errors';

function renderSkeletonCards(cardCount: number, height: number): ReactElement[] {
  return Array.from({ length: cardCount }, (_, index) => (
    <Card key={index}>
      <SkeletonBlock width="55%" height={12} />
      <SkeletonBlock height={height} />
    </Card>
  ));
}

export function ReportSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Stack>
        <Grid minColumnWidth={135}>{renderSkeletonCards(4, 52)}</Grid>
        <Grid minColumnWidth={300}>{renderSkeletonCards(3, 132)}</Grid>
      </Stack>
    </View>
  );
}

export function NoCohortState(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="bar-chart"
      title="Nothing to report yet"
      message="Reports cover one cohort at a time. Add a cohort, and its hours, attendance and skills will appear here."
      action={{
        label: 'Add a cohort',
        icon: 'add',
        onPress: () => navigation.navigate('CohortForm'),
      }}
    />
  );
}

export function NoStudentsState(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="people"
      title="No students in this cohort yet"
      message="Their figures will appear here as soon as they join."
      action={{
        label: 'Invite students',
        icon: 'mail',
        onPress: () => navigation.navigate('InviteForm'),
      }}
    />
  );
}

/** Shown when earlier figures are on screen and reading them again has failed. */
export function StaleNotice({ loadable }: { loadable: Loadable<unknown> }): ReactElement | null {
  if (!loadable.error || loadable.data === undefined) return null;
  return (
    <Notice
      tone="warning"
      title="This may be out of date"
      message={getErrorText(loadable.error)}
      link={{ label: 'Try again', onPress: loadable.retry }}
    />
  );
}
