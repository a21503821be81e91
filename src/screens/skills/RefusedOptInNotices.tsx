import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useSession } from '@/contexts/SessionContext';

import { useRefusedOptIns } from './useSkillItems';

/** Why the server refused a "required for me" change, for one skill or for all. */
export function RefusedOptInNotices({ skillId }: { skillId?: string }): ReactElement[] {
  const { syncQueue } = useSession();
  return useRefusedOptIns()
    .filter(({ subjectId }) => skillId === undefined || subjectId === skillId)
    .map(({ id, subjectId, title, refusal }) => (
      <Notice
        key={id}
        tone="danger"
        title={`Not saved: ${title}`}
        message={refusal?.text}
        link={{ label: 'Dismiss', onPress: () => syncQueue.discardRefused(subjectId) }}
      />
    ));
}
