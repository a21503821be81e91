import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { isRequiredOfStudent, type SkillItem } from '@domain/skills/skillItems';

import { Inline } from '@/components/Layout';
import { ProgressBar } from '@/components/Progress';
import { Row, type RowProps } from '@/components/Row';

/** A skill that needs more attempts shows one continuous bar. */
const MAX_SEGMENT_COUNT = 4;

function AttemptSegments({ skill, verifiedCount }: SkillItem): ReactElement {
  if (skill.minAttempts > MAX_SEGMENT_COUNT) {
    return (
      <View style={{ width: 56 }}>
        <ProgressBar ratio={verifiedCount / skill.minAttempts} />
      </View>
    );
  }
  return (
    <Inline gap="xs">
      {Array.from({ length: skill.minAttempts }, (_, index) => (
        <View key={index} style={{ width: 16 }}>
          <ProgressBar ratio={index < verifiedCount ? 1 : 0} />
        </View>
      ))}
    </Inline>
  );
}

export function getRequirementLabel({ skill, optedIn }: SkillItem): string {
  if (skill.archived) return 'Archived';
  if (skill.required) return 'Required';
  return optedIn ? 'Required for me' : 'Optional';
}

function getSkillStyle(item: SkillItem): Required<Pick<RowProps, 'icon' | 'tone'>> {
  if (item.status === 'complete') return { icon: 'checkmark-circle', tone: 'success' };
  if (item.status === 'in_progress') return { icon: 'ellipse-outline', tone: 'primary' };
  return { icon: isRequiredOfStudent(item) ? 'ellipse-outline' : 'add', tone: 'neutral' };
}

interface SkillRowProps {
  item: SkillItem;
  /** Replaces the progress at the end of the subtitle. */
  detailText?: string;
  /** A control that replaces the progress indicator. */
  action?: ReactNode;
  onPress?: () => unknown;
}

export function SkillRow({ item, detailText, action, onPress }: SkillRowProps): ReactElement {
  const { skill, verifiedCount, status } = item;
  const progressText =
    verifiedCount === 0
      ? 'not started'
      : `${Math.min(verifiedCount, skill.minAttempts)} of ${skill.minAttempts} verified`;
  const isComplete = status === 'complete';
  return (
    <Row
      {...getSkillStyle(item)}
      title={skill.title}
      subtitle={`${getRequirementLabel(item)} · ${detailText ?? progressText}`}
      badge={isComplete ? { label: 'Complete', tone: 'success' } : undefined}
      trailing={isComplete || action ? undefined : <AttemptSegments {...item} />}
      action={action}
      onPress={onPress}
    />
  );
}
