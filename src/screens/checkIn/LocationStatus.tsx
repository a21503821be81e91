import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { calculateDistanceM, formatDistance } from '@domain/checkIn/distance';
import { isLowAccuracy } from '@domain/checkIn/flags';
import type { Position } from '@domain/schemas/checkIns';
import type { Site } from '@domain/schemas/program';

import { Notice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import type { LocationResult } from '@/device/LocationProvider';
import { useColors } from '@/theme/useTheme';

import { LOCATION_BLOCKER_TEXTS } from './locationBlockers';

interface LocationStatusProps {
  site: Site;
  /** Null while the first request is in progress. */
  result: LocationResult | null;
  /** The word for whoever reviews a flagged check-in. */
  reviewer: string;
  /** False before a lecture's check-in opens, when the position has no consequence yet. */
  isOpen: boolean;
}

function PositionStatus({
  site,
  position,
  reviewer,
  isOpen,
}: Omit<LocationStatusProps, 'result'> & { position: Position }): ReactElement {
  const distanceM = calculateDistanceM(site, position);
  const distance = formatDistance(distanceM);
  const accuracy = position.accuracyM ? `accurate to ${formatDistance(position.accuracyM)}` : null;
  const reviewText = `your ${reviewer} will review this check-in.`;

  if (distanceM > site.radiusM) {
    const message = isOpen
      ? `Move closer, or give a reason and ${reviewText}`
      : `Check in from within ${formatDistance(site.radiusM)}.`;
    return <Notice tone="warning" title={`You are ${distance} from the site`} message={message} />;
  }
  if (position.mocked) {
    const message = `Another app is setting your location. Turn it off, or ${reviewText}`;
    return <Notice tone="warning" title="Your location is simulated" message={message} />;
  }
  if (isLowAccuracy(position)) {
    const detail = accuracy ? `Your location is only ${accuracy}` : 'The signal is weak';
    const message = `${detail}. Try again near a window, or check in and ${reviewText}`;
    return <Notice tone="warning" title="Low accuracy" message={message} />;
  }
  return (
    <RowGroup>
      <Row
        icon="checkmark-circle"
        tone="success"
        title="You’re at the site"
        subtitle={`${distance} from the center · ${accuracy}`}
      />
    </RowGroup>
  );
}

export function LocationStatus({ result, ...props }: LocationStatusProps): ReactElement {
  const spinnerColor = useColors().tones.primary.text;
  if (!result) {
    const spinner = (
      <View style={{ width: 40, height: 40, justifyContent: 'center' }}>
        <ActivityIndicator aria-hidden color={spinnerColor} />
      </View>
    );
    return (
      <RowGroup>
        <Row leading={spinner} title="Finding your location" subtitle="This can take a moment." />
      </RowGroup>
    );
  }
  if (result.status === 'located') return <PositionStatus {...props} position={result.position} />;
  if (result.status === 'timeout') {
    const message = `Try again near a window, or give a reason and your ${props.reviewer} will review this check-in.`;
    return <Notice tone="warning" title="Your location wasn’t found" message={message} />;
  }
  return <Notice tone="danger" icon="location" {...LOCATION_BLOCKER_TEXTS[result.status]} />;
}
