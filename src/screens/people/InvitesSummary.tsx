import type { ReactElement } from 'react';

import { getInviteState } from '@domain/members/invites';
import type { Invite } from '@domain/schemas/members';
import { formatNumber } from '@domain/text';

import { Row, RowGroup } from '@/components/Row';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/params';

export function InvitesSummary({ invites }: { invites: Invite[] }): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const expiredCount = invites.filter((invite) => getInviteState(invite, now) === 'expired').length;
  const pendingCount = invites.length - expiredCount;
  const expiredText = expiredCount > 0 ? ` · ${formatNumber(expiredCount)} expired` : '';
  return (
    <RowGroup>
      <Row
        icon="mail"
        tone={expiredCount > 0 ? 'warning' : 'primary'}
        title="Invites"
        subtitle={
          invites.length === 0
            ? 'Nobody is waiting to join'
            : `${formatNumber(pendingCount)} waiting to join${expiredText}`
        }
        onPress={() => navigation.navigate('Invites')}
      />
    </RowGroup>
  );
}
