import type { ReactElement } from 'react';

import { calculateSkillProgress } from '@domain/skills/progress';
import { formatNumber, formatPercent } from '@domain/text';
import { formatHours } from '@domain/time/format';

import { Card } from '@/components/Card';
import { Grid, Stack } from '@/components/Layout';
import { ProgressBar } from '@/components/Progress';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import { useSkills, useStudentSkills } from '@/hooks/useProgramData';
import { useTermAttendance } from '@/hooks/useStudentAttendance';
import { useStudentHours } from '@/hooks/useStudentHours';
import type { Tone } from '@/theme/colors';

interface FigureProps {
  title: string;
  tone: Tone;
  /** Undefined until it has loaded. */
  figure?: { value: string; caption: string; ratio: number };
}

function Figure({ title, tone, figure }: FigureProps): ReactElement {
  const { value = '–', caption = '', ratio = 0 } = figure ?? {};
  return (
    <Stack gap="xs" accessible role="group" aria-label={`${title}, ${value} ${caption}`}>
      <Text variant="secondary">{title}</Text>
      <Text variant="heading" tabular>
        {value}
      </Text>
      <ProgressBar ratio={ratio} tone={tone} />
      <Text variant="caption" style={{ minHeight: 16 }}>
        {caption}
      </Text>
    </Stack>
  );
}

/** The student's hours, attendance rate and skills this term. */
export function StudentOverview({ studentId }: { studentId: string }): ReactElement {
  const { program } = useMember();
  const hours = useStudentHours(studentId).data;
  const attendance = useTermAttendance(studentId).data;
  const skills = useSkills().data;
  const studentSkills = useStudentSkills(studentId).data;
  const progress =
    skills &&
    studentSkills &&
    calculateSkillProgress(skills, studentSkills, program.minElectiveSkills);

  const hoursFigure = hours && {
    value: formatHours(hours.verifiedMinutes),
    caption: hours.targetHours ? `of ${formatNumber(hours.targetHours)} h` : 'verified',
    ratio: hours.targetHours ? hours.verifiedMinutes / 60 / hours.targetHours : 0,
  };
  const attendanceFigure = attendance && {
    value: formatPercent(attendance.attendanceRate),
    caption: `${attendance.absentCount} missed`,
    ratio: attendance.attendanceRate ?? 0,
  };
  const skillsFigure = progress && {
    value: formatNumber(progress.completedCount),
    caption: `of ${formatNumber(progress.requiredCount)}`,
    ratio: progress.completedCount / progress.requiredCount,
  };
  return (
    <Card>
      <Grid minColumnWidth={72}>
        <Figure title="Hours" tone="primary" figure={hoursFigure} />
        <Figure title="Attendance" tone="info" figure={attendanceFigure} />
        <Figure title="Skills" tone="success" figure={skillsFigure} />
      </Grid>
    </Card>
  );
}
