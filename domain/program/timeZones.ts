import { z } from 'zod';

import timeZoneFile from './timeZones.json';

/*
 * Hermes cannot list time zones, so they are data: the tz database's zone.tab, with CLDR's English
 * names. `aliases` maps the older ids that some systems report.
 */
const { aliases, zones } = z
  .object({
    aliases: z.record(z.string(), z.string()),
    zones: z.array(z.tuple([z.string(), z.string(), z.string(), z.number(), z.number()])),
  })
  .parse(timeZoneFile);

interface TimeZoneInfo {
  id: string;
  /** "Central Time". Several zones can share one name. */
  name: string;
  city: string;
  country: string;
  /** The city's position, to the nearest degree. */
  lat: number;
  lng: number;
}

function getCityName(id: string): string {
  return id.slice(id.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** The United States and Canada come first, then the other countries by name. */
export const TIME_ZONES: readonly TimeZoneInfo[] = zones.map(([id, name, country, lat, lng]) => ({
  id,
  name,
  city: getCityName(id),
  country,
  lat,
  lng,
}));

export function findTimeZone(id: string): TimeZoneInfo | undefined {
  const canonicalId = aliases[id] ?? id;
  return TIME_ZONES.find((zone) => zone.id === canonicalId);
}

/** "Central Time". */
export function getTimeZoneName(id: string): string {
  return findTimeZone(id)?.name ?? getCityName(id);
}

/** "Central Time (Chicago)". */
export function getTimeZoneLabel(id: string): string {
  const zone = findTimeZone(id);
  return zone ? `${zone.name} (${zone.city})` : getCityName(id);
}
