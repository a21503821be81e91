import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { type Coordinates, formatDistance } from '@domain/checkIn/distance';
import { getTimeZoneName } from '@domain/program/timeZones';
import { formatCoordinates } from '@domain/sites/coordinateText';
import { isImprecise, suggestLocationCorrection } from '@domain/sites/locationCorrection';

import { Notice } from '@/components/Notice';

const CORRECTION_TITLES = {
  swapped: 'These coordinates look swapped',
  wrong_sign: 'Check the minus signs',
};

interface CoordinatesStatusProps {
  coordinates: Coordinates;
  timeZone: string;
  radiusM: number;
  /** The accuracy of the device's position, when the coordinates came from it. */
  accuracyM: number | null;
  onCorrect: (coordinates: Coordinates) => void;
}

/** Confirms the parsed coordinates, or says why they may be wrong. */
export function CoordinatesStatus(props: CoordinatesStatusProps): ReactElement {
  const { coordinates, timeZone, accuracyM } = props;
  const correction = suggestLocationCorrection(coordinates, timeZone);
  if (correction) {
    return (
      <Notice
        tone="warning"
        title={CORRECTION_TITLES[correction.cause]}
        message={`They point far outside ${getTimeZoneName(timeZone)}.`}
        link={{
          label: `Use ${formatCoordinates(correction.coordinates)}`,
          onPress: () => props.onCorrect(correction.coordinates),
        }}
      />
    );
  }
  if (accuracyM !== null && accuracyM > props.radiusM) {
    return (
      <Notice
        tone="warning"
        title={`Your location is only accurate to ${formatDistance(Math.round(accuracyM))}`}
        message="That is wider than the radius. Try again outdoors, or paste a maps link."
      />
    );
  }
  if (isImprecise(coordinates)) {
    return (
      <Notice
        tone="warning"
        title="These coordinates are rough"
        message="They can be a kilometer off. Use at least four decimals."
      />
    );
  }
  const mapUrl = `https://www.google.com/maps/search/?api=1&query=${coordinates.lat},${coordinates.lng}`;
  return (
    <Notice
      tone="success"
      icon="location"
      title={`Centered on ${formatCoordinates(coordinates)}`}
      link={{ label: 'Check it on a map', onPress: () => Linking.openURL(mapUrl) }}
    />
  );
}
