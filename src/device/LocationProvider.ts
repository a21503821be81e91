import type { Position } from '@domain/schemas/checkIns';

/** The user must change a setting before the app can read a precise position. */
export type LocationBlocker = 'denied' | 'approximate' | 'services_off';
export type LocationPermission = 'granted' | 'undetermined' | LocationBlocker;

export type LocationResult =
  { status: 'located'; position: Position } | { status: 'timeout' | LocationBlocker };

export interface LocationProvider {
  /** Never prompts. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Prompts for permission if needed. Never rejects. */
  getPosition(): Promise<LocationResult>;
  /** Null when the address is not found. Available on the phone only. */
  geocodeAddress(address: string): Promise<Pick<Position, 'lat' | 'lng'> | null>;
}
