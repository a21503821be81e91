import type { ReactElement } from 'react';

import { getRoleLabel } from '@domain/roles';
import type { User } from '@domain/schemas/members';
import type { Cohort } from '@domain/schemas/program';
import type { Rotation } from '@domain/schemas/rotations';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Grid, Inline, Stack } from '@/components/Layout';
import { Loaded, NotFound } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import { combineLoadables } from '@/hooks/loadable';
import { useIsWide } from '@/hooks/useIsWide';
import { useLiveDocument } from '@/hooks/useLiveData';
import { useCohorts, useRotations } from '@/hooks/useProgramData';
import { useAppNavigation, useRouteParams } from '@/navigation/params';

import { getStatusBadge } from './memberBadges';
import { MemberRotations } from './MemberRotations';
import { MembershipRows } from './MembershipRows';
import { MemberStatusButton } from './MemberStatusButton';

function ProfileCard({ member }: { member: User }): ReactElement {
  const navigation = useAppNavigation();
  const { user, program } = useMember();
  const isWide = useIsWide();
  const Container = isWide ? Inline : Stack;
  const textAlign = isWide ? 'left' : 'center';
  const recordsButton = member.cohortMemberships.length > 0 && (
    <Button
      label="Hours, skills and records"
      icon="folder-open-outline"
      variant="tinted"
      size="small"
      onPress={() => navigation.navigate('StudentDetail', { studentId: member.id })}
    />
  );
  return (
    <Card>
      <Container gap={isWide ? 'lg' : 'md'} align="center">
        <Avatar name={member.name} size={64} />
        <Stack grow={isWide} gap="sm" align={isWide ? 'flex-start' : 'center'}>
          <Stack gap="none">
            <Text variant="heading" align={textAlign} role="heading" aria-level={2}>
              {member.name}
            </Text>
            <Text selectable variant="secondary" align={textAlign}>
              {member.email}
            </Text>
          </Stack>
          <Inline wrap gap="xs">
            <Badge tone="primary" label={getRoleLabel(member.role, program.terms)} />
            <Badge {...getStatusBadge(member)} />
            {member.id === user.id && <Badge label="You" />}
          </Inline>
        </Stack>
        {isWide && recordsButton}
      </Container>
      {!isWide && recordsButton}
    </Card>
  );
}

interface MemberDetailProps {
  member: User;
  cohorts: Cohort[];
  rotations: Rotation[];
}

function MemberDetail({ member, cohorts, rotations }: MemberDetailProps): ReactElement {
  const isWide = useIsWide();
  const statusButton = member.status !== 'deleted' && <MemberStatusButton member={member} />;
  return (
    <>
      <ProfileCard member={member} />
      <Grid minColumnWidth={360}>
        <Stack>
          <MembershipRows member={member} cohorts={cohorts} />
          {isWide && statusButton}
        </Stack>
        <Stack>
          <MemberRotations member={member} rotations={rotations} />
        </Stack>
      </Grid>
      {!isWide && statusButton}
    </>
  );
}

export function MemberScreen(): ReactElement {
  const [{ userId }] = useRouteParams<'Member'>();
  const loadable = combineLoadables({
    member: useLiveDocument('users', userId),
    cohorts: useCohorts(),
    rotations: useRotations(),
  });
  return (
    <Screen title="Member" contentWidth="wide">
      <Loaded loadable={loadable}>
        {({ member, ...data }) =>
          member ? <MemberDetail member={member} {...data} /> : <NotFound noun="member" />
        }
      </Loaded>
    </Screen>
  );
}
