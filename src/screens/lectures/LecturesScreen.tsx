import type { ReactElement } from 'react';

import { getPlural } from '@domain/text';

import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { SplitView } from '@/components/SplitView';
import { useMember } from '@/contexts/MemberContext';
import { combineLoadables } from '@/hooks/loadable';
import { useLiveDocuments, useLiveQueries } from '@/hooks/useLiveData';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { buildProgramQuery } from '@/services/queries';

import { LectureList } from './LectureList';
import { LectureRoster } from './LectureRoster';
import { useLectureCohortIds } from './useLectureSessions';

export function LecturesScreen(): ReactElement {
  const { user, program } = useMember();
  const navigation = useAppNavigation();
  const [{ lectureId }] = useRouteParams<'Lectures'>();
  const isCoordinator = user.role === 'coordinator';
  const cohortIds = useLectureCohortIds();
  const programCohorts = useLiveQueries(isCoordinator ? [buildProgramQuery(user, 'cohorts')] : []);
  const studentCohorts = useLiveDocuments('cohorts', cohortIds.data);
  const sources = combineLoadables({
    cohortIds,
    cohorts: isCoordinator ? programCohorts : studentCohorts,
  });
  const hasNoStudents = cohortIds.data?.length === 0;
  const addAction = { label: 'Add lecture', onPress: () => navigation.navigate('LectureForm') };

  const list = (
    <Screen
      title="Lectures"
      scroll={hasNoStudents}
      addAction={isCoordinator ? addAction : undefined}
    >
      {hasNoStudents ? (
        <EmptyState
          icon="school"
          tone="accent"
          title="No lectures to show"
          message={`Once students are on your ${getPlural(program.terms.rotation)}, their lectures appear here.`}
        />
      ) : (
        <Loaded loadable={sources} padded>
          {(data) => <LectureList {...data} />}
        </Loaded>
      )}
    </Screen>
  );
  return (
    <SplitView
      list={list}
      detail={lectureId ? <LectureRoster key={lectureId} lectureId={lectureId} /> : null}
      emptyDetail={
        <EmptyState
          icon="people"
          title="Choose a lecture"
          message="Its roster shows who is present, late, excused or missing, as they arrive."
        />
      }
    />
  );
}
