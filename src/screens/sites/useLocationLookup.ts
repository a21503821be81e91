import type { Coordinates } from '@domain/checkIn/distance';

import { useDevice } from '@/contexts/DeviceContext';
import type { LocationResult } from '@/device/LocationProvider';
import { type Action, useAction } from '@/hooks/useAction';
import { enforceTimeout, UserFacingError } from '@/services/errors';

const POSITION_ERROR_TEXTS: Record<Exclude<LocationResult['status'], 'located'>, string> = {
  denied:
    'Wardmark isn’t allowed to use your location. Allow it in settings, or paste coordinates.',
  approximate: 'A site needs a precise location. Turn that on in settings, or paste coordinates.',
  services_off: 'Location services are off. Turn them on, or paste coordinates.',
  timeout: 'Your location wasn’t found in time. Move near a window, or paste coordinates.',
};

export interface FoundLocation extends Coordinates {
  /** Null when it is unknown, as for an address. */
  accuracyM: number | null;
}

interface LocationLookup {
  readPosition: Action<[]>;
  findAddress: Action<[address: string]>;
}

export function useLocationLookup(onFound: (location: FoundLocation) => void): LocationLookup {
  const { location } = useDevice();

  async function readPosition(): Promise<void> {
    const result = await location.getPosition();
    if (result.status !== 'located') throw new UserFacingError(POSITION_ERROR_TEXTS[result.status]);
    onFound(result.position);
  }

  async function findAddress(address: string): Promise<void> {
    if (!address.trim()) throw new UserFacingError('Enter the address above first.');
    // Android's geocoder rejects without the location permission.
    if ((await location.requestPermission()) === 'denied') {
      throw new UserFacingError(POSITION_ERROR_TEXTS.denied);
    }
    const coordinates = await enforceTimeout(location.geocodeAddress(address.trim()));
    if (!coordinates) {
      throw new UserFacingError('That address wasn’t found. Add the city, or paste coordinates.');
    }
    onFound({ ...coordinates, accuracyM: null });
  }

  return {
    readPosition: useAction(readPosition, { worksOffline: true }),
    findAddress: useAction(findAddress),
  };
}
