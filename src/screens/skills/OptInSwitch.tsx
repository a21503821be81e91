import type { ReactElement } from 'react';

import { getOptInRefusal } from '@domain/skills/optIn';
import type { SkillItem } from '@domain/skills/skillItems';

import { Switch } from '@/components/form/Switch';
import { useSession } from '@/contexts/SessionContext';
import { setSkillOptInOperation } from '@/offline/operations/records';

export function canChangeOptIn({ skill, verifiedCount }: SkillItem): boolean {
  return getOptInRefusal(skill, verifiedCount) === null;
}

export function OptInSwitch({ item }: { item: SkillItem }): ReactElement {
  const { syncQueue } = useSession();
  const { skill } = item;

  function enqueueOptIn(optedIn: boolean): Promise<void> {
    const title = `${optedIn ? 'Required' : 'Not required'} for me · ${skill.title}`;
    return syncQueue.enqueue(
      setSkillOptInOperation,
      { skillId: skill.id, optedIn },
      { subjectId: skill.id, title },
      { replacesRefused: true },
    );
  }

  return (
    <Switch
      label={`Required for me: ${skill.title}`}
      value={item.optedIn}
      disabled={!canChangeOptIn(item)}
      onChange={enqueueOptIn}
    />
  );
}
