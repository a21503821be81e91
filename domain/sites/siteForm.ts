import { z } from 'zod';

import { createRangeSchema, createUniqueNameSchema } from '../program/formFields';
import { type Site, siteSchema } from '../schemas/program';
import { formatCoordinates } from './coordinateText';
import { LOCATION_ERROR_TEXTS, parseLocation } from './siteLocation';

const DEFAULT_RADIUS_M = 100;

export type SiteFields = Omit<Site, 'id' | 'programId' | 'archived'>;
export type SiteFormValues = Omit<SiteFields, 'lat' | 'lng'> & { location: string };

const locationSchema = z.string().transform((text, context) => {
  const { coordinates, errorCode } = parseLocation(text);
  if (coordinates) return coordinates;
  context.addIssue({ code: 'custom', message: LOCATION_ERROR_TEXTS[errorCode] });
  return z.NEVER;
});

export function createSiteFormSchema(
  takenNames: readonly string[],
): z.ZodType<SiteFields, SiteFormValues> {
  const { name, type, address, radiusM, timeZone } = siteSchema.shape;
  return z
    .object({
      name: createUniqueNameSchema(name, takenNames, 'Another site has this name'),
      type,
      address,
      location: locationSchema,
      radiusM: createRangeSchema(radiusM),
      timeZone,
    })
    .transform(({ location, ...fields }) => ({ ...fields, ...location }));
}

/** `newSiteType` comes from a URL, so an unknown value is ignored. */
export function getSiteFormValues(site: Site | undefined, newSiteType?: string): SiteFormValues {
  return {
    name: site?.name ?? '',
    type: site?.type ?? siteSchema.shape.type.catch('clinical').parse(newSiteType),
    address: site?.address ?? '',
    location: site ? formatCoordinates(site) : '',
    radiusM: site?.radiusM ?? DEFAULT_RADIUS_M,
    timeZone: site?.timeZone ?? null,
  };
}
