import type { ReactElement } from 'react';

import { getAgeGroupLabel } from '@domain/records/labels';
import type { Activity } from '@domain/schemas/records';

import type { BadgeProps } from '@/components/Badge';
import { RowGroup } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { SITE_TYPE_STYLES } from '@/components/siteTypeStyles';
import { useMember } from '@/contexts/MemberContext';
import { useSitesById } from '@/hooks/useProgramData';
import { useAppNavigation } from '@/navigation/params';
import type { WithSync } from '@/offline/queuedDocuments';

import { LockedRecordScreen } from '../logbook/LockedRecordScreen';
import { SkillRow } from '../skills/SkillRow';
import { useSkillItems } from '../skills/useSkillItems';

export function ActivityView({ activity }: { activity: WithSync<Activity> }): ReactElement {
  const { program } = useMember();
  const navigation = useAppNavigation();
  const { siteId, ageGroup, skillIds } = activity;
  const site = useSitesById(siteId ? [siteId] : []).data?.[0];
  const { data: skillItems = [] } = useSkillItems({ includesArchived: true });
  const linkedItems = skillItems.filter(({ skill }) => skillIds.includes(skill.id));

  const badges: BadgeProps[] = [];
  if (site) badges.push({ label: site.name, icon: SITE_TYPE_STYLES[site.type].icon });
  if (ageGroup) badges.push({ label: getAgeGroupLabel(program, ageGroup), icon: 'person' });

  return (
    <LockedRecordScreen
      title="Activity"
      type="activity"
      record={activity}
      heading={activity.type || 'Activity'}
      badges={badges}
      notes={activity.notes}
    >
      {linkedItems.length > 0 && (
        <>
          <SectionHeader title="Linked skills" />
          <RowGroup>
            {linkedItems.map((item) => (
              <SkillRow
                key={item.skill.id}
                item={item}
                onPress={() => navigation.navigate('SkillDetail', { skillId: item.skill.id })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </LockedRecordScreen>
  );
}
