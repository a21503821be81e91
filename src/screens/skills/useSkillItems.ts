import { useMemo } from 'react';

import { calculateSkillProgress, type SkillProgress } from '@domain/skills/progress';
import { listSkillItems, type SkillItem } from '@domain/skills/skillItems';

import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useCompetencies, useSkills, useStudentSkills } from '@/hooks/useProgramData';
import { useRecentEntryIds } from '@/hooks/useQueuedDocuments';
import { useSyncEntries } from '@/hooks/useSyncEntries';
import { setSkillOptInOperation } from '@/offline/operations/records';
import type { SyncEntry } from '@/offline/syncEntry';

/** The latest choice for each skill that the live data may not include yet. */
function useQueuedOptIns(): Map<string, boolean> {
  const entries = useSyncEntries(setSkillOptInOperation);
  const recentEntryIds = useRecentEntryIds();
  return useMemo(() => {
    const queued = entries.filter(
      ({ id, status }) => status === 'pending' || recentEntryIds.includes(id),
    );
    return new Map(queued.map(({ payload }) => [payload.skillId, payload.optedIn]));
  }, [entries, recentEntryIds]);
}

/** Each entry's `subjectId` is its skill's id. */
export function useRefusedOptIns(): SyncEntry[] {
  return useSyncEntries(setSkillOptInOperation).filter(({ status }) => status === 'refused');
}

/** The signed-in student's skills, with queued "required for me" choices applied. */
export function useSkillItems({ includesArchived = false } = {}): Loadable<SkillItem[]> {
  const { user } = useMember();
  const queuedOptIns = useQueuedOptIns();
  const loadable = combineLoadables({
    competencies: useCompetencies(),
    skills: useSkills(),
    studentSkills: useStudentSkills(user.id),
  });
  const { competencies, skills, studentSkills } = loadable.data ?? {};
  const items = useMemo(() => {
    if (!competencies || !skills || !studentSkills) return undefined;
    return listSkillItems(competencies, skills, studentSkills, { includesArchived }).map(
      (item) => ({ ...item, optedIn: queuedOptIns.get(item.skill.id) ?? item.optedIn }),
    );
  }, [competencies, skills, studentSkills, includesArchived, queuedOptIns]);
  return { ...loadable, data: items };
}

export function useSkillProgress(): Loadable<SkillProgress> {
  const { program } = useMember();
  return mapLoadable(useSkillItems(), (items) =>
    calculateSkillProgress(
      items.map(({ skill }) => skill),
      items.map(({ skill, optedIn, status }) => ({ skillId: skill.id, optedIn, status })),
      program.minElectiveSkills,
    ),
  );
}
