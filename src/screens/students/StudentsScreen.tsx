import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { filterBySearch, formatCount } from '@domain/text';
import { formatHours } from '@domain/time/format';

import { EmptyState } from '@/components/EmptyState';
import { SearchInput } from '@/components/form/Input';
import { Loaded } from '@/components/Loaded';
import { ProgressBar } from '@/components/Progress';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { SplitView } from '@/components/SplitView';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppNavigation, useRouteParams } from '@/navigation/params';

import { NoStudentsState } from './NoStudentsState';
import { StudentDetail } from './StudentDetailScreen';
import { type StudentListEntry, useStudentRoster } from './useStudentRoster';

interface StudentRowProps {
  entry: StudentListEntry;
  isSelected: boolean;
  onPress: () => void;
}

function StudentRow({ entry, ...rowProps }: StudentRowProps): ReactElement {
  const { student, cohort, hours } = entry;
  const studentRowProps = { avatarName: student.name, title: student.name, ...rowProps };
  if (!hours) return <Row {...studentRowProps} subtitle={`${cohort?.name} · Ended`} />;

  const { verifiedMinutes, pendingMinutes } = hours;
  const targetHours = cohort?.targetHours;
  const pendingText = pendingMinutes > 0 ? ` · ${formatHours(pendingMinutes)} h pending` : '';
  const progress = targetHours ? (
    <View style={{ width: 44 }}>
      <ProgressBar ratio={verifiedMinutes / 60 / targetHours} />
    </View>
  ) : null;
  return (
    <Row
      {...studentRowProps}
      subtitle={`${formatHours(verifiedMinutes)} h verified${pendingText}`}
      trailing={progress}
    />
  );
}

export function StudentsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [params, setParams] = useRouteParams<'Students'>();
  const [searchText, setSearchText] = useState('');
  const roster = useStudentRoster();
  const entries = roster.data ?? [];
  const selectedId = isWide ? (params.studentId ?? entries[0]?.student.id) : undefined;

  function openStudent(studentId: string): void {
    if (isWide) setParams({ studentId });
    else navigation.navigate('StudentDetail', { studentId });
  }

  const noMatchState = (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No one matches"
      message="Check the spelling, or search by first name."
      action={{ label: 'Show everyone', onPress: () => setSearchText('') }}
    />
  );
  const hasStudents = entries.length > 0;
  const signOffAction = {
    label: 'Sign off a skill',
    onPress: () => navigation.navigate('SignOffSkill'),
  };
  const list = (
    <Screen
      title="Students"
      subtitle={hasStudents ? `${formatCount(entries.length, 'student')} · hours this term` : ''}
      addAction={hasStudents ? signOffAction : undefined}
      scroll={false}
    >
      <Loaded loadable={roster} padded>
        {() => (
          <RowList
            items={filterBySearch(entries, searchText, ({ student }) => student.name)}
            getKey={({ student }) => student.id}
            renderRow={(entry) => (
              <StudentRow
                entry={entry}
                isSelected={entry.student.id === selectedId}
                onPress={() => openStudent(entry.student.id)}
              />
            )}
            header={
              hasStudents && (
                <SearchInput label="Search students" value={searchText} onChange={setSearchText} />
              )
            }
            empty={hasStudents ? noMatchState : <NoStudentsState />}
          />
        )}
      </Loaded>
    </Screen>
  );
  const detail = selectedId ? (
    <StudentDetail
      key={selectedId}
      studentId={selectedId}
      section={params.section}
      onChangeSection={(section) => setParams({ section })}
    />
  ) : null;
  const emptyDetail = (
    <EmptyState
      icon="person"
      title="A student’s record opens here"
      message="Hours, attendance, skills, credentials and feedback."
    />
  );
  return <SplitView list={list} detail={detail} emptyDetail={emptyDetail} />;
}
