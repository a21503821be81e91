import type { ReactElement } from 'react';

import { getReportCallable } from '@domain/callables/reports';

import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useMember } from '@/contexts/MemberContext';
import { useIsWide } from '@/hooks/useIsWide';

import { ExportActions } from './ExportActions';
import { FilterBar } from './FilterBar';
import { PhoneReport } from './PhoneReport';
import { NoCohortState, NoStudentsState, ReportSkeleton, StaleNotice } from './ReportStates';
import { useFreshQuery } from './useFreshQuery';
import { useReportSelection } from './useReportSelection';
import { WideReport } from './WideReport';

export function ReportsScreen(): ReactElement {
  const { program } = useMember();
  const isWide = useIsWide();
  const selection = useReportSelection();
  const filters = selection.data?.filters ?? null;
  const report = useFreshQuery(getReportCallable, filters);
  const view =
    filters && report.data && report.data.students.length > 0
      ? { report: report.data, filters, onRefresh: report.retry }
      : null;

  const header = selection.data ? (
    <>
      <FilterBar selection={selection.data} />
      <StaleNotice loadable={report} />
      <Loaded loadable={report} skeleton={<ReportSkeleton />}>
        {() => !view && <NoStudentsState />}
      </Loaded>
    </>
  ) : (
    <Loaded loadable={selection} skeleton={<ReportSkeleton />}>
      {() => <NoCohortState />}
    </Loaded>
  );

  return (
    <Screen
      title="Reports"
      subtitle={isWide ? `${program.name} · verified records only` : undefined}
      contentWidth="wide"
      scroll={isWide}
      actions={view && <ExportActions filters={view.filters} />}
    >
      {isWide ? (
        <>
          {header}
          {view && <WideReport {...view} />}
        </>
      ) : (
        <PhoneReport view={view} header={header} />
      )}
    </Screen>
  );
}
