import type { ReactElement } from 'react';

import type { CheckIn } from '@domain/schemas/checkIns';
import { formatTime, formatTimeRange } from '@domain/time/format';

import { Notice } from '@/components/Notice';

import type { CorrectionState } from './useCorrectionState';

interface CheckInNoticeProps {
  checkIn: CheckIn;
  correction: CorrectionState;
  isOwn: boolean;
  isCancelled: boolean;
}

/** Why the check-in does not count yet, when that needs explaining. */
export function CheckInNotice(props: CheckInNoticeProps): ReactElement | null {
  const { checkIn, correction, isOwn, isCancelled } = props;
  const { status, timeZone } = checkIn;
  const { proposal, refusalText } = correction;

  if (isCancelled) {
    const message = 'It doesn’t count toward attendance or hours.';
    return (
      <Notice tone="neutral" icon="ban" title="This lecture was cancelled" message={message} />
    );
  }
  if (correction.isPending) {
    const proposedText = proposal
      ? `Proposed ${formatTimeRange(proposal.proposedInAt, proposal.proposedOutAt, timeZone)}. `
      : '';
    const stateText = correction.isQueued
      ? 'Pending: it’s sent when you’re online.'
      : 'Waiting for review.';
    return <Notice icon="create" title="Correction requested" message={proposedText + stateText} />;
  }
  if (refusalText && status !== 'verified') {
    return <Notice tone="danger" title="Your correction wasn’t sent" message={refusalText} />;
  }
  const nextStep = isOwn ? ' Request a correction with the right times.' : '';
  if (status === 'auto_closed') {
    const closedText = `It closed by itself at ${formatTime(checkIn.closesAt, timeZone)}, so it has no hours.`;
    return <Notice tone="warning" title="There was no check-out" message={closedText + nextStep} />;
  }
  if (status === 'rejected') {
    const message = `It doesn’t count toward attendance or hours.${nextStep}`;
    return <Notice tone="warning" title="This check-in was returned" message={message} />;
  }
  return null;
}
