import type { ReactElement } from 'react';

import type { Role } from '@domain/schemas/members';
import { formatCount } from '@domain/text';

import type { BadgeProps } from '@/components/Badge';
import { Row, RowGroup, type RowProps } from '@/components/Row';
import { SYNC_BADGES } from '@/components/syncBadges';
import { useDevice } from '@/contexts/DeviceContext';
import type { LocationPermission } from '@/device/LocationProvider';
import { type PermissionSource, usePermission } from '@/hooks/usePermission';
import { useUnsentEntries } from '@/hooks/useSyncEntries';
import { useAppNavigation } from '@/navigation/params';

const PERMISSION_BADGES: Record<LocationPermission, BadgeProps> = {
  granted: { label: 'Allowed', tone: 'success' },
  undetermined: { label: 'Allow', tone: 'primary' },
  denied: { label: 'Blocked', tone: 'danger' },
  approximate: { label: 'Approximate', tone: 'warning' },
  services_off: { label: 'Turned off', tone: 'warning' },
};

function PermissionRow({
  source,
  ...rowProps
}: RowProps & { source: PermissionSource<LocationPermission> }): ReactElement {
  const { openSettings } = useDevice();
  const { permission, requestPermission } = usePermission(source);
  return (
    <Row
      {...rowProps}
      badge={permission && PERMISSION_BADGES[permission]}
      onPress={permission === 'undetermined' ? requestPermission : openSettings}
    />
  );
}

function SyncRow(): ReactElement {
  const navigation = useAppNavigation();
  const unsent = useUnsentEntries();
  const { status = 'synced' } =
    unsent.find((entry) => entry.status === 'refused') ?? unsent[0] ?? {};
  return (
    <Row
      icon="sync"
      tone="info"
      title="Sync"
      subtitle={
        unsent.length === 0
          ? 'Everything is saved'
          : `${formatCount(unsent.length, 'entry')} not sent yet`
      }
      badge={SYNC_BADGES[status]}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

export function DeviceRows({ role }: { role: Role }): ReactElement {
  const { location, notifications, surface } = useDevice();
  const isStudent = role === 'student';
  const usesLocation = surface === 'phone' && role !== 'evaluator';
  return (
    <RowGroup>
      {usesLocation && (
        <PermissionRow
          source={location}
          icon="location"
          tone="success"
          title="Location"
          subtitle={isStudent ? 'To check you in and out' : 'Only when you add a site'}
        />
      )}
      {isStudent && (
        <PermissionRow
          source={notifications}
          icon="notifications"
          tone="warning"
          title="Notifications"
          subtitle="Reminders and expiring cards"
        />
      )}
      <SyncRow />
    </RowGroup>
  );
}
