import { calculateBearing, calculateDistanceM, type Coordinates } from '@domain/checkIn/distance';
import type { Geofence } from '@domain/checkIn/flags';
import { MAX_RADIUS_M } from '@domain/schemas/program';

export interface Point {
  x: number;
  y: number;
}

export interface GeofenceLayout {
  center: Point;
  radius: number;
  /** Null without a position. */
  marker: (Point & { distanceM: number; isInside: boolean }) | null;
}

const PADDING = 28;
const MIN_RADIUS = 46;
/** Leaves room for the distance label between the circle and the marker. */
const MIN_MARKER_GAP = 86;

/**
 * Pixel positions, with north up. Inside the radius they are to scale. Outside it the marker keeps
 * its side of the site and the label gives the distance, which can be any multiple of the radius.
 */
export function calculateGeofenceLayout(
  site: Geofence,
  position: Coordinates | null,
  { width, height }: { width: number; height: number },
): GeofenceLayout {
  const center = { x: width / 2, y: height / 2 };
  const radius = Math.min(width, height) / 2 - PADDING;
  if (!position) {
    // The area grows with `radiusM`, so that editing a site's radius shows.
    const scale = 0.55 + 0.45 * Math.sqrt(Math.min(1, site.radiusM / MAX_RADIUS_M));
    return { center, radius: radius * scale, marker: null };
  }

  const distanceM = calculateDistanceM(site, position);
  const bearing = calculateBearing(site, position);
  const [east, south] = [Math.sin(bearing), -Math.cos(bearing)];
  if (distanceM <= site.radiusM) {
    const offset = (distanceM / site.radiusM) * radius;
    const point = { x: center.x + east * offset, y: center.y + south * offset };
    return { center, radius, marker: { ...point, distanceM, isInside: true } };
  }

  const span = Math.min(width - 4 * PADDING, 320);
  const maxRadius = Math.min(radius, span - MIN_MARKER_GAP);
  const outerRadius = Math.min(maxRadius, Math.max(MIN_RADIUS, (span * site.radiusM) / distanceM));
  const side = Math.sign(east) || 1;
  const siteX = center.x - (side * (span - outerRadius / 2)) / 2;
  const siteY = center.y - (south * (radius - outerRadius + PADDING / 2)) / 2;
  const point = { x: siteX + side * span, y: center.y + south * radius * 0.6 };
  return {
    center: { x: siteX, y: siteY },
    radius: outerRadius,
    marker: { ...point, distanceM, isInside: false },
  };
}
