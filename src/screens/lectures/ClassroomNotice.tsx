import type { ReactElement } from 'react';

import { type Site, SITE_TYPE_LABELS } from '@domain/schemas/program';

import { Notice } from '@/components/Notice';
import { useAppNavigation } from '@/navigation/params';

interface ClassroomNoticeProps {
  sites: readonly Site[];
  selectedSiteId: string | undefined;
}

/** Hours follow the site's type, so a lecture outside a classroom counts toward the target. */
export function ClassroomNotice({
  sites,
  selectedSiteId,
}: ClassroomNoticeProps): ReactElement | null {
  const navigation = useAppNavigation();
  const site = sites.find(({ id }) => id === selectedSiteId);
  const link = {
    label: 'Add a classroom',
    onPress: () => navigation.navigate('SiteForm', { type: 'classroom' }),
  };
  if (site && site.type !== 'classroom') {
    return (
      <Notice
        tone="warning"
        title={`This will count as ${SITE_TYPE_LABELS[site.type].toLowerCase()} hours`}
        message="Only time at a classroom site is kept apart from students’ target hours."
        link={link}
      />
    );
  }
  if (sites.some(({ type, archived }) => type === 'classroom' && !archived)) return null;
  return (
    <Notice
      icon="school"
      title="No classroom yet"
      message="Add the room or building, so that lecture time is kept apart from target hours."
      link={link}
    />
  );
}
