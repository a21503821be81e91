import { type ReactElement, type ReactNode, useState } from 'react';

import { sortBy } from '@domain/data/lists';
import { formatHours } from '@domain/time/format';

import { Badge } from '@/components/Badge';
import { ChipGroup, type Option } from '@/components/Chip';
import { Stack } from '@/components/Layout';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/params';

import { HeadlineFigures, ReportCharts } from './ReportSections';
import { ReportTools, type ReportViewProps } from './ReportTools';
import {
  describeAttendanceAndSkills,
  describeHoursAndStatus,
  getStatusBadge,
  SORT_KEYS,
} from './studentRows';

type Section = 'charts' | 'students';
type SortName = keyof typeof SORT_KEYS;

const SECTIONS: Option<Section>[] = [
  { value: 'charts', label: 'Charts' },
  { value: 'students', label: 'Students' },
];

const SORT_OPTIONS: Option<SortName>[] = [
  { value: 'name', label: 'A to Z' },
  { value: 'hours', label: 'Fewest hours' },
  { value: 'attendance', label: 'Lowest attendance' },
  { value: 'skills', label: 'Fewest skills' },
  { value: 'status', label: 'Behind pace first' },
];

interface PhoneReportProps {
  /** Null while there are no figures. The list stays mounted, so that an open picker stays open. */
  view: ReportViewProps | null;
  header: ReactNode;
}

export function PhoneReport({ view, header }: PhoneReportProps): ReactElement {
  const navigation = useAppNavigation();
  const [section, setSection] = useState<Section>('charts');
  const [sortName, setSortName] = useState<SortName>('name');
  const students = view && section === 'students' ? view.report.students : [];
  return (
    <RowList
      items={sortBy(students, SORT_KEYS[sortName])}
      getKey={({ studentId }) => studentId}
      header={
        <>
          {header}
          {view && (
            <>
              <HeadlineFigures report={view.report} />
              <SegmentedControl options={SECTIONS} value={section} onChange={setSection} />
              {section === 'charts' ? (
                <ReportCharts report={view.report} />
              ) : (
                <ChipGroup
                  label="Sort students"
                  options={SORT_OPTIONS}
                  value={sortName}
                  onChange={setSortName}
                />
              )}
            </>
          )}
        </>
      }
      renderRow={(row) => (
        <Row
          avatarName={row.name}
          title={row.name}
          subtitle={describeAttendanceAndSkills(row)}
          trailing={
            <Stack gap="xs" align="flex-end">
              <Text tabular variant="row">
                {formatHours(row.verifiedMinutes)} h
              </Text>
              <Badge {...getStatusBadge(row)} />
            </Stack>
          }
          trailingLabel={describeHoursAndStatus(row)}
          onPress={() => navigation.navigate('StudentDetail', { studentId: row.studentId })}
        />
      )}
      footer={view && <ReportTools {...view} />}
    />
  );
}
