import type { ReactElement } from 'react';

import { formatSkillCounts } from '@domain/program/curriculum';

import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { SplitView } from '@/components/SplitView';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppNavigation, useRouteParams } from '@/navigation/params';

import { useListFilter } from '../setup/useListFilter';
import { CompetencyDetail } from './CompetencyDetail';
import { CompetencyList } from './CompetencyList';
import { useCurriculum } from './useCurriculum';

export function CompetenciesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [params, setParams] = useRouteParams<'Competencies'>();
  const isWide = useIsWide();
  const filter = useListFilter();
  const loadable = useCurriculum();
  const curriculum = loadable.data;
  const addAction = {
    label: 'Add a competency',
    onPress: () => navigation.navigate('CompetencyForm'),
  };

  if (!curriculum?.competencies.length) {
    return (
      <Screen title="Competencies" addAction={addAction} contentWidth="wide">
        <Loaded loadable={loadable}>
          {() => (
            <EmptyState
              icon="ribbon"
              title="Add your first competency"
              message="A competency groups related skills, such as Medication safety."
              action={addAction}
            />
          )}
        </Loaded>
      </Screen>
    );
  }

  const firstListed = curriculum.competencies.find(
    ({ archived }) => archived === (filter.status === 'archived'),
  );
  const selectedId = isWide ? (params.competencyId ?? firstListed?.id) : undefined;
  const subtitle = formatSkillCounts(curriculum.skills.filter(({ archived }) => !archived));
  return (
    <SplitView
      list={
        <Screen title="Competencies" subtitle={subtitle} addAction={addAction} scroll={false}>
          <CompetencyList
            curriculum={curriculum}
            filter={filter}
            selectedId={selectedId}
            onSelect={(competencyId) =>
              isWide
                ? setParams({ competencyId })
                : navigation.navigate('Competency', { competencyId })
            }
          />
        </Screen>
      }
      detail={selectedId ? <CompetencyDetail key={selectedId} competencyId={selectedId} /> : null}
      emptyDetail={
        <EmptyState icon="ribbon" title="Choose a competency" message="Its skills appear here." />
      }
    />
  );
}
