import type { ReactElement } from 'react';

import { formatSkillRules } from '@domain/program/curriculum';
import type { Skill } from '@domain/schemas/skills';

import { Row, type RowProps } from '@/components/Row';
import { useAppNavigation } from '@/navigation/params';

function getSkillStyle({ archived, required }: Skill): Pick<RowProps, 'icon' | 'tone'> {
  if (archived) return { icon: 'archive', tone: 'neutral' };
  return required
    ? { icon: 'ribbon', tone: 'primary' }
    : { icon: 'ribbon-outline', tone: 'neutral' };
}

export function SkillSetupRow({ skill }: { skill: Skill }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row
      {...getSkillStyle(skill)}
      title={skill.title}
      subtitle={formatSkillRules(skill)}
      onPress={() => navigation.navigate('SkillForm', { skillId: skill.id })}
    />
  );
}
