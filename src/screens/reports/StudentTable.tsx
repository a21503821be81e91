import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatSkillCounts } from '@domain/reports/figures';
import type { Report, StudentRow } from '@domain/reports/reportSchema';
import { formatPercent } from '@domain/text';
import { formatHours } from '@domain/time/format';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { type Column, DataTable } from '@/components/DataTable';
import { Inline } from '@/components/Layout';
import { ProgressBar } from '@/components/Progress';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/params';

import {
  describeAttendanceAndSkills,
  describeHoursAndStatus,
  getStatusBadge,
  SORT_KEYS,
} from './studentRows';
import { useCredentialBadges } from './useCredentialBadges';

export function StudentTable({ report }: { report: Report }): ReactElement {
  const { students, targetHours } = report;
  const navigation = useAppNavigation();
  const credentialBadges = useCredentialBadges(students.map(({ studentId }) => studentId));
  const fullBarMinutes = targetHours
    ? targetHours * 60
    : Math.max(...students.map(({ verifiedMinutes }) => verifiedMinutes));

  const columns: Column<StudentRow>[] = [
    {
      title: 'Student',
      flex: 2,
      getSortKey: SORT_KEYS.name,
      renderCell: ({ name }) => (
        <Inline gap="md">
          <Avatar name={name} size={32} />
          <Text variant="label">{name}</Text>
        </Inline>
      ),
    },
    {
      title: 'Hours',
      flex: 1.7,
      getSortKey: SORT_KEYS.hours,
      renderCell: ({ verifiedMinutes }) => (
        <Inline gap="md">
          <View style={{ width: '48%' }}>
            <ProgressBar ratio={verifiedMinutes / fullBarMinutes} />
          </View>
          <Text tabular variant="label" weight="regular">
            {formatHours(verifiedMinutes)} h
          </Text>
        </Inline>
      ),
    },
    {
      title: 'Attendance',
      getSortKey: SORT_KEYS.attendance,
      renderCell: ({ attendanceRate }) => formatPercent(attendanceRate),
    },
    { title: 'Skills complete', getSortKey: SORT_KEYS.skills, renderCell: formatSkillCounts },
    {
      title: 'Credentials',
      getSortKey: ({ studentId }) => credentialBadges.get(studentId)?.rank ?? 0,
      renderCell: ({ studentId }) => {
        const badge = credentialBadges.get(studentId);
        return badge ? <Badge {...badge} /> : '–';
      },
    },
    {
      title: 'Status',
      getSortKey: SORT_KEYS.status,
      renderCell: (row) => <Badge {...getStatusBadge(row)} />,
    },
  ];

  function getRowLabel(row: StudentRow): string {
    const credentials = credentialBadges.get(row.studentId);
    const parts = [row.name, describeAttendanceAndSkills(row), describeHoursAndStatus(row)];
    return [...parts, ...(credentials ? [`credentials: ${credentials.label}`] : [])].join(', ');
  }

  return (
    <DataTable
      columns={columns}
      items={students}
      getKey={({ studentId }) => studentId}
      getRowLabel={getRowLabel}
      onPressRow={({ studentId }) => navigation.navigate('StudentDetail', { studentId })}
    />
  );
}
