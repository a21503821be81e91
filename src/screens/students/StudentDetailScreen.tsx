import type { ComponentType, ReactElement, ReactNode } from 'react';

import { getTermCohortId } from '@domain/attendance/term';
import { isActiveStudent } from '@domain/members/access';

import { Button } from '@/components/Button';
import { FallbackScreen } from '@/components/FallbackScreen';
import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { useMember } from '@/contexts/MemberContext';
import { useCohort, useStudent } from '@/hooks/useProgramData';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { AttendanceCalendar } from '@/screens/attendance/AttendanceCalendar';
import { Timesheet } from '@/screens/attendance/Timesheet';
import { ExportRecordButton } from '@/screens/reports/ExportRecordButton';
import { StudentWallet } from '@/screens/wallet/StudentWallet';

import { SectionTabs } from './SectionTabs';
import { StudentHistory } from './StudentHistory';
import { StudentOverview } from './StudentOverview';
import { StudentSkillMatrix } from './StudentSkillMatrix';

interface Section {
  value: string;
  label: string;
  Content: ComponentType<{ studentId: string; header: ReactNode }>;
}

const SECTIONS: [Section, ...Section[]] = [
  { value: 'hours', label: 'Hours', Content: Timesheet },
  { value: 'attendance', label: 'Attendance', Content: AttendanceCalendar },
  { value: 'skills', label: 'Skills', Content: StudentSkillMatrix },
  { value: 'wallet', label: 'Wallet', Content: StudentWallet },
  { value: 'history', label: 'History', Content: StudentHistory },
];

function EvaluationActions({ studentId }: { studentId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Inline wrap gap="md" align="stretch">
      <Button
        grow
        size="small"
        variant="secondary"
        label="Write feedback"
        onPress={() => navigation.navigate('WriteFeedback', { studentId })}
      />
      <Button
        grow
        size="small"
        label="Sign off a skill"
        onPress={() => navigation.navigate('SignOffSkill', { studentId })}
      />
    </Inline>
  );
}

interface StudentDetailProps {
  studentId: string;
  section?: string;
  onChangeSection: (section: string) => void;
}

export function StudentDetail(props: StudentDetailProps): ReactElement {
  const { studentId, section, onChangeSection } = props;
  const { user } = useMember();
  const navigation = useAppNavigation();
  const loadable = useStudent(studentId);
  const student = loadable.data;
  const cohort = useCohort(student && getTermCohortId(student)).data;
  const { value, Content } = SECTIONS.find((item) => item.value === section) ?? SECTIONS[0];

  if (!student) {
    return <FallbackScreen title="Student" loadable={loadable} noun="student" />;
  }
  const isActive = isActiveStudent(student);
  return (
    <Screen
      title={student.name}
      subtitle={isActive ? cohort?.name : 'No longer an active student'}
      scroll={false}
      actions={
        <>
          {user.studentIds.includes(studentId) && (
            <IconButton
              icon="chatbubble-outline"
              label={`Message ${student.name}`}
              onPress={() => navigation.navigate('Thread', { userId: studentId })}
            />
          )}
          <ExportRecordButton isInHeader studentId={studentId} />
        </>
      }
      footer={isActive && <EvaluationActions studentId={studentId} />}
    >
      <SectionTabs options={SECTIONS} value={value} onChange={onChangeSection} />
      <Content studentId={studentId} header={<StudentOverview studentId={studentId} />} />
    </Screen>
  );
}

export function StudentDetailScreen(): ReactElement {
  const [{ studentId, section }, setParams] = useRouteParams<'StudentDetail'>();
  return (
    <StudentDetail
      studentId={studentId}
      section={section}
      onChangeSection={(value) => setParams({ section: value })}
    />
  );
}
