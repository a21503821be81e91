import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { useDevice } from '@/contexts/DeviceContext';

import { isLocationBlocker, openLocationSettings } from './locationBlockers';
import type { LocationReading } from './useLocation';

interface CheckInActionsProps {
  reading: LocationReading;
  /** Replaced by a link to Settings while the location is blocked. */
  checkInButton: ButtonProps;
  /** True when the position would flag the check-in. */
  offersRetry: boolean;
}

export function CheckInActions(props: CheckInActionsProps): ReactElement {
  const { reading, checkInButton, offersRetry } = props;
  const device = useDevice();
  const status = reading.result?.status;
  const isBlocked = isLocationBlocker(status);
  return (
    <>
      {isBlocked ? (
        <Button
          label="Open settings"
          icon="settings"
          onPress={() => openLocationSettings(device, status)}
        />
      ) : (
        <Button {...checkInButton} />
      )}
      {(isBlocked || offersRetry) && (
        <Button
          variant="secondary"
          label="Try my location again"
          isLoading={reading.isLocating && !checkInButton.isLoading}
          onPress={reading.retry}
        />
      )}
    </>
  );
}
