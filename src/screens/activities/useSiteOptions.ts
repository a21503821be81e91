import { sortBy } from '@domain/data/lists';

import type { Option } from '@/components/Chip';
import { useCachedFallback } from '@/hooks/useCachedFallback';
import { useRotations, useSitesById } from '@/hooks/useProgramData';

/** The sites of the student's rotations, and `savedSiteId`, whose rotation may have changed. */
export function useSiteOptions(savedSiteId: string | null): Option[] {
  const { data: rotations = [] } = useRotations();
  const siteIds = rotations.map(({ siteId }) => siteId).concat(savedSiteId ?? []);
  const { data: sites = [] } = useCachedFallback(useSitesById(siteIds), 'sites', ({ id }) =>
    siteIds.includes(id),
  );
  // A site that is not on the device yet is listed by the name of its rotation.
  const namesBySiteId = new Map([
    ...rotations.map(({ siteId, name }) => [siteId, name] as const),
    ...sites.map(({ id, name }) => [id, name] as const),
  ]);
  const options = [...namesBySiteId].map(([value, label]) => ({ value, label }));
  return sortBy(options, ({ label }) => label);
}
