import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/SectionHeader';
import { useAppNavigation } from '@/navigation/params';

import { HeadlineFigures, ReportCharts } from './ReportSections';
import { ReportTools, type ReportViewProps } from './ReportTools';
import { StudentTable } from './StudentTable';

export function WideReport(props: ReportViewProps): ReactElement {
  const { report, filters } = props;
  const navigation = useAppNavigation();
  const openMatrix = (): void => navigation.navigate('SkillsMatrix', filters);
  return (
    <>
      <HeadlineFigures report={report} />
      <ReportCharts report={report} />
      <SectionHeader title="Students" link={{ label: 'Open skills matrix', onPress: openMatrix }} />
      <StudentTable report={report} />
      <ReportTools {...props} />
    </>
  );
}
