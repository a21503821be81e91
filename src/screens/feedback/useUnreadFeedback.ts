import type { Evaluation } from '@domain/schemas/evaluations';

import { useDevice } from '@/contexts/DeviceContext';
import { useMember } from '@/contexts/MemberContext';
import { useSession } from '@/contexts/SessionContext';
import { useLiveQuery } from '@/hooks/useLiveData';
import { useSyncEntries } from '@/hooks/useSyncEntries';
import { markFeedbackReadOperation } from '@/offline/operations/records';
import { buildUnreadFeedbackQuery } from '@/services/feedback';

interface UnreadFeedback {
  /** Newest first. Undefined until it has loaded. */
  unread: Evaluation[] | undefined;
  isUnread: (evaluation: Evaluation) => boolean;
  markRead: (evaluations: readonly Evaluation[]) => Promise<void>;
}

export function useUnreadFeedback(): UnreadFeedback {
  const { user } = useMember();
  const { clock } = useDevice();
  const { syncQueue } = useSession();
  const live = useLiveQuery(buildUnreadFeedbackQuery(user), { isAvailableOffline: true });
  const queuedIds = useSyncEntries(markFeedbackReadOperation).flatMap(
    ({ payload }) => payload.evaluationIds,
  );

  function isUnread({ id, readAt, isFeedback }: Evaluation): boolean {
    return isFeedback && readAt === null && !queuedIds.includes(id);
  }

  async function markRead(evaluations: readonly Evaluation[]): Promise<void> {
    const unread = evaluations.filter(isUnread);
    const [first] = unread;
    if (!first) return;
    await syncQueue.enqueue(
      markFeedbackReadOperation,
      { evaluationIds: unread.map(({ id }) => id), readAt: clock.now() },
      {
        subjectId: first.id,
        title: unread.length === 1 ? `Feedback read · ${first.targetTitle}` : 'Feedback read',
      },
    );
  }

  return { unread: live.data?.filter(isUnread), isUnread, markRead };
}
