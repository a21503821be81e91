import { type ReactElement, useState } from 'react';

import { getSkillsMatrixCallable } from '@domain/callables/reports';
import type { SkillsMatrix } from '@domain/reports/reportSchema';
import { formatDate } from '@domain/time/format';

import { EmptyState } from '@/components/EmptyState';
import { SearchInput } from '@/components/form/Input';
import { SearchToggle } from '@/components/form/SearchToggle';
import { Stack } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useContentStyle } from '@/components/ScreenFrame';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppNavigation } from '@/navigation/params';

import { FilterBar } from './FilterBar';
import { MatrixGrid } from './MatrixGrid';
import { NoCohortState, NoStudentsState, StaleNotice } from './ReportStates';
import { useFreshQuery } from './useFreshQuery';
import { type ReportSelection, useReportSelection } from './useReportSelection';

function NoSkillsState(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="ribbon"
      title="No skills to show"
      message="Add skills to your competencies, and each student’s progress will appear here."
      action={{ label: 'Open competencies', onPress: () => navigation.navigate('Competencies') }}
    />
  );
}

interface CohortMatrixProps {
  selection: ReportSelection;
  /** Null while a phone's search box is closed. */
  searchText: string | null;
  onSearch: (searchText: string) => void;
}

function CohortMatrix({ selection, searchText, onSearch }: CohortMatrixProps): ReactElement {
  const isWide = useIsWide();
  const matrix = useFreshQuery(getSkillsMatrixCallable, selection.filters);
  const searchInput = (
    <SearchInput
      autoFocus={!isWide}
      label="Find a student"
      value={searchText ?? ''}
      onChange={onSearch}
    />
  );

  function renderMatrix(data: SkillsMatrix): ReactElement {
    if (data.students.length === 0) return <NoStudentsState />;
    if (data.skills.length === 0) return <NoSkillsState />;
    // Another set of skills starts again on its first page.
    return (
      <MatrixGrid
        key={data.skills.map(({ skillId }) => skillId).join()}
        matrix={data}
        searchText={searchText ?? ''}
        searchInput={searchInput}
      />
    );
  }

  return (
    <>
      {isWide || searchText === null ? (
        <FilterBar selection={selection} showsDates={false} />
      ) : (
        searchInput
      )}
      <StaleNotice loadable={matrix} />
      <Loaded loadable={matrix}>{renderMatrix}</Loaded>
    </>
  );
}

function Gutter({ children }: { children: ReactElement }): ReactElement {
  return (
    <Stack grow style={useContentStyle()}>
      {children}
    </Stack>
  );
}

export function SkillsMatrixScreen(): ReactElement {
  const selection = useReportSelection();
  const isWide = useIsWide();
  const [searchText, setSearchText] = useState<string | null>(null);
  const endDate = selection.data?.filters.endDate;
  return (
    <Screen
      title="Skills matrix"
      subtitle={endDate && `Verified attempts up to ${formatDate(endDate, 'full')}`}
      contentWidth="wide"
      scroll={false}
      actions={
        !isWide &&
        selection.data && <SearchToggle searchText={searchText} onChange={setSearchText} />
      }
    >
      <Gutter>
        <Loaded loadable={selection}>
          {(data) =>
            data ? (
              <CohortMatrix selection={data} searchText={searchText} onSearch={setSearchText} />
            ) : (
              <NoCohortState />
            )
          }
        </Loaded>
      </Gutter>
    </Screen>
  );
}
