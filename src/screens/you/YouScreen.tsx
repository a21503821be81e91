import { type ReactElement, useState } from 'react';

import { DISCIPLINE_LABELS } from '@domain/program/disciplines';
import { getRoleLabel } from '@domain/roles';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import { useCohort } from '@/hooks/useProgramData';

import { AccountActions } from './AccountActions';
import { DeviceRows } from './DeviceRows';
import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';
import { PrivacySheet } from './PrivacySheet';

export function YouScreen(): ReactElement {
  const { user, program } = useMember();
  const cohort = useCohort(user.cohortId).data;
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | 'privacy' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen title="You">
      <Card>
        <Inline gap="lg">
          <Avatar name={user.name} size={64} />
          <Stack grow gap="xs">
            <Text variant="heading">{user.name}</Text>
            <Text variant="secondary">{user.email}</Text>
            <Badge tone="primary" label={getRoleLabel(user.role, program.terms)} />
          </Stack>
        </Inline>
      </Card>
      <RowGroup>
        <Row
          icon="school"
          tone="accent"
          title={program.name}
          subtitle={[DISCIPLINE_LABELS[program.discipline], cohort?.name]
            .filter(Boolean)
            .join(' · ')}
        />
      </RowGroup>
      <SectionHeader title="This device" />
      <DeviceRows role={user.role} />
      <SectionHeader title="Account" />
      <RowGroup>
        <Row icon="person" title="Change name" onPress={() => setOpenSheet('name')} />
        <Row icon="key" title="Change password" onPress={() => setOpenSheet('password')} />
        <Row
          icon="shield-checkmark"
          title="What’s stored, and who sees it"
          onPress={() => setOpenSheet('privacy')}
        />
      </RowGroup>
      <AccountActions />
      {openSheet === 'name' && <NameSheet onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
      {openSheet === 'privacy' && <PrivacySheet onClose={closeSheet} />}
    </Screen>
  );
}
