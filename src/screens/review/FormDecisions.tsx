import type { ReactElement } from 'react';

import { GENERAL_SBAR_TITLE, getAgeGroupLabel } from '@domain/records/labels';
import { countsTowardSkill } from '@domain/skills/progress';

import { Badge, type BadgeProps } from '@/components/Badge';
import { Inline, Stack } from '@/components/Layout';
import { MediaImage } from '@/components/media/MediaImage';
import { Hint } from '@/components/Notice';
import { getSettingBadge, RECORD_STATUS_BADGES } from '@/components/recordBadges';
import { SITE_TYPE_STYLES } from '@/components/siteTypeStyles';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import { useLiveDocument, useLiveDocuments } from '@/hooks/useLiveData';
import { SbarSections } from '@/screens/sbar/SbarSections';

import { DecisionForm, type DecisionProps } from './DecisionForm';
import { TargetCard } from './TargetCard';
import { useAttemptProgress } from './useAttemptProgress';
import { useDayBadges } from './useDayBadges';

export function AttemptDecision(props: DecisionProps<'attempt'>): ReactElement {
  const attempt = props.target.record;
  const skill = useLiveDocument('skills', attempt.skillId).data;
  const progress = useAttemptProgress(attempt, skill);
  const badges = useDayBadges(attempt, [getSettingBadge(attempt.setting)]);
  const footnote = (
    <>
      {progress?.completesSkill && (
        <Hint icon="ribbon" text="Verifying this attempt completes the skill." />
      )}
      {skill && !countsTowardSkill(skill, attempt.setting) && (
        <Hint icon="information-circle" text="Only clinical attempts count toward this skill." />
      )}
    </>
  );
  return (
    <DecisionForm {...props} footnote={footnote}>
      <TargetCard
        student={props.student}
        title={skill?.title ?? 'Skill attempt'}
        statusBadge={
          progress
            ? { label: progress.label, tone: 'primary' }
            : RECORD_STATUS_BADGES[attempt.status]
        }
        badges={badges}
      >
        {attempt.notes ? <Text selectable>{attempt.notes}</Text> : null}
        {attempt.evidencePath && <MediaImage path={attempt.evidencePath} label="Evidence photo" />}
      </TargetCard>
    </DecisionForm>
  );
}

export function ActivityDecision(props: DecisionProps<'activity'>): ReactElement {
  const activity = props.target.record;
  const { program } = useMember();
  const site = useLiveDocument('sites', activity.siteId).data;
  const { data: skills = [] } = useLiveDocuments('skills', activity.skillIds);
  const details: BadgeProps[] = [];
  if (site) details.push({ label: site.name, icon: SITE_TYPE_STYLES[site.type].icon });
  if (activity.ageGroup) {
    details.push({ label: getAgeGroupLabel(program, activity.ageGroup), icon: 'person' });
  }
  const badges = useDayBadges(activity, details);
  return (
    <DecisionForm {...props}>
      <TargetCard
        student={props.student}
        title={`Activity: ${activity.type}`}
        statusBadge={RECORD_STATUS_BADGES[activity.status]}
        badges={badges}
      >
        {activity.notes ? <Text selectable>{activity.notes}</Text> : null}
        {skills.length > 0 && (
          <Stack gap="sm">
            <Text variant="overline">Linked skills</Text>
            <Inline wrap>
              {skills.map((skill) => (
                <Badge key={skill.id} label={skill.title} tone="primary" icon="ribbon" />
              ))}
            </Inline>
          </Stack>
        )}
      </TargetCard>
    </DecisionForm>
  );
}

export function SbarDecision(props: DecisionProps<'sbar'>): ReactElement {
  const sbar = props.target.record;
  const assignment = useLiveDocument('sbarAssignments', sbar.assignmentId).data;
  const badges = useDayBadges(sbar);
  return (
    <DecisionForm {...props}>
      <TargetCard
        student={props.student}
        title={sbar.assignmentTitle || GENERAL_SBAR_TITLE}
        statusBadge={RECORD_STATUS_BADGES[sbar.status]}
        badges={badges}
      >
        {assignment?.instructions ? (
          <Text variant="secondary">{assignment.instructions}</Text>
        ) : null}
      </TargetCard>
      <SbarSections sbar={sbar} />
    </DecisionForm>
  );
}
