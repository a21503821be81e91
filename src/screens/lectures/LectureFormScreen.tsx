import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { FallbackScreen } from '@/components/FallbackScreen';
import { Screen } from '@/components/Screen';
import { useMember } from '@/contexts/MemberContext';
import { combineLoadables } from '@/hooks/loadable';
import { useLiveDocument, useLiveQueries } from '@/hooks/useLiveData';
import { useCohorts, useSites } from '@/hooks/useProgramData';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { buildSeriesQuery } from '@/services/lectures';

import { LectureForm } from './LectureForm';

function MissingSetup({ noun }: { noun: 'site' | 'cohort' }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={noun === 'site' ? 'business' : 'people'}
      title={`Add a ${noun} first`}
      message="A lecture needs a cohort to attend it, and a site where they check in."
      action={{
        label: `Add a ${noun}`,
        icon: 'add',
        onPress: () => navigation.navigate(noun === 'site' ? 'SiteForm' : 'CohortForm'),
      }}
    />
  );
}

export function LectureFormScreen(): ReactElement {
  const { user } = useMember();
  const [{ lectureId }] = useRouteParams<'LectureForm'>();
  const storedLecture = useLiveDocument('lectures', lectureId);
  const seriesId = storedLecture.data?.seriesId;
  const sources = combineLoadables({
    lecture: storedLecture,
    series: useLiveQueries(seriesId ? [buildSeriesQuery(user, seriesId)] : []),
    cohorts: useCohorts(),
    sites: useSites(),
  });

  if (!sources.data || (lectureId && !sources.data.lecture)) {
    return (
      <FallbackScreen
        title={lectureId ? 'Edit lecture' : 'New lecture'}
        loadable={sources}
        noun="lecture"
      />
    );
  }
  const { lecture, series, cohorts, sites } = sources.data;
  const hasSite = sites.some((site) => !site.archived);
  if (!lecture && (!hasSite || cohorts.every((cohort) => cohort.archived))) {
    return (
      <Screen title="New lecture">
        <MissingSetup noun={hasSite ? 'cohort' : 'site'} />
      </Screen>
    );
  }
  const laterLectures = series.filter(({ startsAt }) => lecture && startsAt > lecture.startsAt);
  return <LectureForm key={lectureId} {...{ lecture, laterLectures, cohorts, sites }} />;
}
