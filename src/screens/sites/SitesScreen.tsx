import type { ReactElement } from 'react';

import { sortBy } from '@domain/data/lists';
import { getTimeZoneName } from '@domain/program/timeZones';
import { getSiteTimeZone } from '@domain/schedule/sessions';
import { type Program, type Site, SITE_TYPE_LABELS } from '@domain/schemas/program';
import { formatCoordinates } from '@domain/sites/coordinateText';

import { Badge } from '@/components/Badge';
import type { Column } from '@/components/DataTable';
import { SITE_TYPE_STYLES } from '@/components/siteTypeStyles';
import { useMember } from '@/contexts/MemberContext';
import { mapLoadable } from '@/hooks/loadable';
import { useSites } from '@/hooks/useProgramData';
import { useAppNavigation } from '@/navigation/params';

import { SetupList } from '../setup/SetupList';

function listColumns(program: Program): Column<Site>[] {
  return [
    {
      title: 'Type',
      renderCell: ({ type }) => (
        <Badge label={SITE_TYPE_LABELS[type]} tone={SITE_TYPE_STYLES[type].tone} />
      ),
      getSortKey: ({ type }) => SITE_TYPE_LABELS[type],
    },
    { title: 'Location', flex: 2.2, renderCell: (site) => site.address || formatCoordinates(site) },
    {
      title: 'Radius',
      flex: 0.7,
      renderCell: ({ radiusM }) => `${radiusM} m`,
      getSortKey: ({ radiusM }) => radiusM,
    },
    { title: 'Time zone', renderCell: (site) => getTimeZoneName(getSiteTimeZone(site, program)) },
  ];
}

function formatSubtitle({ type, radiusM, address }: Site): string {
  return [SITE_TYPE_LABELS[type], `${radiusM} m radius`, address].filter(Boolean).join(' · ');
}

export function SitesScreen(): ReactElement {
  const { program } = useMember();
  const navigation = useAppNavigation();
  return (
    <SetupList
      title="Sites"
      noun="site"
      items={mapLoadable(useSites(), (sites) => sortBy(sites, ({ name }) => name))}
      getRow={(site) => ({
        ...SITE_TYPE_STYLES[site.type],
        title: site.name,
        subtitle: formatSubtitle(site),
      })}
      columns={listColumns(program)}
      empty={{
        icon: 'business',
        message: 'A site is a hospital, clinic, lab or classroom where students check in.',
      }}
      openForm={(siteId) => navigation.navigate('SiteForm', { siteId })}
    />
  );
}
