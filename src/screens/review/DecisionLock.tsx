import type { ReactElement } from 'react';

import { hasPendingCorrection } from '@domain/checkIn/history';
import {
  DECISION_VERBS,
  getRecordDecision,
  isAwaitingDecision,
  type ReviewTarget,
} from '@domain/review/targets';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { Decision } from '@domain/schemas/evaluations';
import { capitalizeFirst } from '@domain/text';

import { Notice } from '@/components/Notice';
import { useMember } from '@/contexts/MemberContext';
import { useLiveQuery } from '@/hooks/useLiveData';
import { useAppNavigation } from '@/navigation/params';
import { useCanManageSession } from '@/screens/attendance/useCanManageSession';
import { useTargetEvaluations } from '@/screens/feedback/useTargetEvaluations';
import { buildStudentQuery } from '@/services/queries';

export function useCanDecide(target: ReviewTarget): boolean {
  const canManageSession = useCanManageSession(target.record);
  if (!isAwaitingDecision(target.record)) return false;
  if (target.type === 'checkin' && hasPendingCorrection(target.record)) return false;
  return 'rotationId' in target.record ? canManageSession : true;
}

function DecidedNotice(props: { target: ReviewTarget; decision: Decision }): ReactElement {
  const { record } = props.target;
  const lockedMessage =
    useMember().user.role === 'coordinator'
      ? 'It’s locked unless you reopen it.'
      : 'It’s locked. A coordinator can reopen it.';
  const [latest] = useTargetEvaluations(record.studentId, record.id);
  const name = 'decidedBy' in record ? record.decidedBy?.name : latest?.evaluatorName;
  const verb = capitalizeFirst(DECISION_VERBS[props.decision]);
  const title = name ? `${verb} by ${name}` : verb;
  return props.decision === 'verify' ? (
    <Notice tone="success" title={title} message={lockedMessage} />
  ) : (
    <Notice
      icon="arrow-undo"
      title={title}
      message="The student can correct it and send it again."
    />
  );
}

function CorrectionNotice({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { user } = useMember();
  const navigation = useAppNavigation();
  const targetId = useLiveQuery(
    buildStudentQuery(user, 'corrections', checkIn.studentId, {
      where: [
        ['checkInId', '==', checkIn.id],
        ['status', '==', 'submitted'],
      ],
    }),
  ).data?.[0]?.id;
  const link = targetId && {
    label: 'Review the correction',
    onPress: () => navigation.replace('Evaluate', { targetType: 'correction', targetId }),
  };
  return <Notice title="The student has asked for a correction" link={link || undefined} />;
}

/** Says why the user cannot decide `target`. */
export function DecisionLockNotice({ target }: { target: ReviewTarget }): ReactElement {
  const { program } = useMember();
  const decision = getRecordDecision(target.record);
  if (target.type === 'checkin' && hasPendingCorrection(target.record)) {
    return <CorrectionNotice checkIn={target.record} />;
  }
  if (decision) return <DecidedNotice target={target} decision={decision} />;
  if (target.record.status === 'open') {
    return <Notice title="Still checked in" message="You can verify this after the check-out." />;
  }
  const { evaluator, rotation } = program.terms;
  return (
    <Notice
      title="Waiting for someone else"
      message={`A coordinator decides lectures, and each ${rotation}’s own ${evaluator} decides its shifts.`}
    />
  );
}
