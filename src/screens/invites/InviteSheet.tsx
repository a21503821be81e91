import type { ReactElement } from 'react';

import { getInviteeName, getInviteState, INVITE_VALIDITY_DAYS } from '@domain/members/invites';
import type { Invite } from '@domain/schemas/members';

import { Button } from '@/components/Button';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useShowToast } from '@/components/ToastProvider';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { renewInvites } from '@/services/members';

import { InviteCodeCard } from './InviteCodeCard';

interface InviteSheetProps {
  invite: Invite;
  /** The invitee's role and cohort. */
  description: string;
  onRevoke: () => void;
  onClose: () => void;
}

/** A pending or expired invite. */
export function InviteSheet(props: InviteSheetProps): ReactElement {
  const { invite, description, onRevoke, onClose } = props;
  const showToast = useShowToast();
  const isExpired = getInviteState(invite, useNow()) === 'expired';
  const renew = useAction(async () => {
    await renewInvites([invite.id]);
    onClose();
    showToast({ message: `Renewed for ${INVITE_VALIDITY_DAYS} days` });
  });
  return (
    <Sheet
      title={getInviteeName(invite)}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice text={renew.errorText} />
          <Button
            label={`Renew for ${INVITE_VALIDITY_DAYS} days`}
            icon="refresh"
            variant={isExpired ? 'primary' : 'secondary'}
            isLoading={renew.isPending}
            onPress={renew.run}
          />
          <Button label="Revoke invite" variant="dangerPlain" size="small" onPress={onRevoke} />
        </>
      }
    >
      <Text variant="secondary">
        {[description, invite.name && invite.email].filter(Boolean).join('\n')}
      </Text>
      {isExpired ? (
        <Notice
          tone="warning"
          icon="time"
          title="This code has expired"
          message="Renew it, and the same code works again."
        />
      ) : (
        <InviteCodeCard invite={invite} />
      )}
    </Sheet>
  );
}
