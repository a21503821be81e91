import type { ReactElement } from 'react';

import { type AgendaItem, isDue } from '@domain/checkIn/agenda';

import { Button } from '@/components/Button';
import { ErrorNotice, Notice } from '@/components/Notice';
import { useDevice } from '@/contexts/DeviceContext';
import { useAction } from '@/hooks/useAction';
import { usePermission } from '@/hooks/usePermission';
import { useAppNavigation } from '@/navigation/params';

import { getCheckInParams } from '../checkIn/getCheckInParams';
import {
  isLocationBlocker,
  LOCATION_BLOCKER_TEXTS,
  openLocationSettings,
} from '../checkIn/locationBlockers';
import { OpenCheckInCard } from '../checkIn/OpenCheckInCard';
import { formatSwitchLabel } from '../checkIn/sessionText';
import type { CheckInSchedule } from '../checkIn/useCheckInSchedule';
import { useCurrentErrorText } from '../checkIn/useCurrentErrorText';
import { useTaps } from '../checkIn/useTaps';
import { SessionCard } from './SessionCard';

/** The session that Home offers: the one to switch to while checked in, or else the next one. */
export function findFeaturedItem(schedule: CheckInSchedule): AgendaItem | undefined {
  const { available, upcoming, openCheckIn, checkIns, now } = schedule;
  if (openCheckIn) return available.find(({ session }) => isDue(session, checkIns, now));
  return available[0] ?? upcoming[0];
}

function LocationBlockerNotice(): ReactElement | null {
  const device = useDevice();
  const { permission } = usePermission(device.location);
  if (!isLocationBlocker(permission)) return null;
  return (
    <Notice
      tone="warning"
      icon="location"
      title={LOCATION_BLOCKER_TEXTS[permission].title}
      link={{ label: 'Open settings', onPress: () => openLocationSettings(device, permission) }}
    />
  );
}

interface CheckInSectionProps {
  schedule: CheckInSchedule;
  item: AgendaItem | undefined;
}

export function CheckInSection({ schedule, item }: CheckInSectionProps): ReactElement {
  const { openCheckIn } = schedule;
  const navigation = useAppNavigation();
  const taps = useTaps(schedule);

  function openCheckInScreen(target: AgendaItem): void {
    navigation.navigate('CheckIn', getCheckInParams(target.session));
  }

  const checkIn = useAction(
    async (target: AgendaItem) => {
      if ((await taps.checkIn(target)) === 'needs_input') openCheckInScreen(target);
    },
    { worksOffline: true },
  );
  const errorText = useCurrentErrorText(checkIn, item?.session, schedule.now);

  return (
    <>
      {openCheckIn && <OpenCheckInCard key={openCheckIn.id} checkIn={openCheckIn} taps={taps} />}
      {openCheckIn && item && (
        <Button
          icon="swap-horizontal"
          label={formatSwitchLabel(openCheckIn, item.session)}
          isLoading={checkIn.isPending}
          onPress={() => checkIn.run(item)}
        />
      )}
      {!openCheckIn && item && (
        <SessionCard
          schedule={schedule}
          item={item}
          isCheckingIn={checkIn.isPending}
          onCheckIn={() => checkIn.run(item)}
          onOpen={() => openCheckInScreen(item)}
        />
      )}
      <ErrorNotice text={errorText} />
      {item && <LocationBlockerNotice />}
    </>
  );
}
