import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { useDevice } from '@/contexts/DeviceContext';
import { useMember } from '@/contexts/MemberContext';
import { usePermission } from '@/hooks/usePermission';
import { useSkills } from '@/hooks/useProgramData';
import { openTab, useAppNavigation } from '@/navigation/params';

import { isLocationBlocker, openLocationSettings } from '../checkIn/locationBlockers';

function LocationRow(): ReactElement {
  const device = useDevice();
  const { permission, requestPermission } = usePermission(device.location);
  const row = {
    icon: 'location',
    tone: 'success',
    title: 'Allow location',
    subtitle: 'Used only to check you in and out',
  } as const;
  if (permission === 'granted') {
    return <Row {...row} badge={{ label: 'Done', tone: 'success', icon: 'checkmark' }} />;
  }
  if (!isLocationBlocker(permission)) return <Row {...row} onPress={requestPermission} />;
  return (
    <Row
      {...row}
      subtitle="Turn on precise location in Settings"
      onPress={() => openLocationSettings(device, permission)}
    />
  );
}

/** What a student can do before the first rotation. */
export function OnboardingSteps(): ReactElement {
  const { program } = useMember();
  const navigation = useAppNavigation();
  const credentialCount = program.credentialTypes.filter(({ required }) => required).length;
  const skillCount = useSkills().data?.filter((skill) => skill.required && !skill.archived).length;
  return (
    <>
      <SectionHeader title="Get ready" />
      <RowGroup>
        <LocationRow />
        <Row
          icon="wallet"
          tone="accent"
          title="Add your credentials"
          subtitle={
            credentialCount ? `Your program asks for ${credentialCount}` : 'Cards and badges'
          }
          onPress={() => openTab(navigation, 'Wallet')}
        />
        <Row
          icon="ribbon"
          title="Browse your skills"
          subtitle={skillCount ? `${skillCount} required` : 'See what you’ll practice'}
          onPress={() => openTab(navigation, 'Skills')}
        />
      </RowGroup>
    </>
  );
}
