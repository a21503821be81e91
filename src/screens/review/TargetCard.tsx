import type { ReactElement, ReactNode } from 'react';

import { getTermCohortId } from '@domain/attendance/term';
import type { User } from '@domain/schemas/members';

import { Avatar } from '@/components/Avatar';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useCohort } from '@/hooks/useProgramData';
import { useAppNavigation } from '@/navigation/params';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

interface TargetCardProps {
  student: User;
  title: string;
  /** Beside the student's name. */
  statusBadge: BadgeProps;
  badges: readonly BadgeProps[];
  children?: ReactNode;
}

/** Whose item this is and what it is. The student's name opens their record. */
export function TargetCard(props: TargetCardProps): ReactElement {
  const { student, title, statusBadge, badges, children } = props;
  const navigation = useAppNavigation();
  const cohort = useCohort(getTermCohortId(student)).data;
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Inline>
        <Touchable
          label={`Open ${student.name}’s record`}
          onPress={() => navigation.navigate('StudentDetail', { studentId: student.id })}
          style={{ flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' }}
        >
          <Inline gap="md">
            {!isLargeText && <Avatar name={student.name} />}
            <Stack grow gap="none">
              <Text variant="row">{student.name}</Text>
              {cohort && <Text variant="secondary">{cohort.name}</Text>}
            </Stack>
          </Inline>
        </Touchable>
        <Stack style={{ maxWidth: '45%' }}>
          <Badge {...statusBadge} />
        </Stack>
      </Inline>
      <Divider />
      <Stack gap="sm">
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        <Inline wrap style={{ gap: 6 }}>
          {badges.map((badge) => (
            <Badge key={`${badge.icon}_${badge.label}`} {...badge} />
          ))}
        </Inline>
      </Stack>
      {children}
    </Card>
  );
}
