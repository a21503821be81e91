import type { ReactElement } from 'react';

import type { IssuedInvite } from '@domain/callables/members';

import { Button } from '@/components/Button';
import { Stack } from '@/components/Layout';
import { Hint } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { PageHeading } from '@/components/SectionHeader';
import { useAppNavigation } from '@/navigation/params';

import { InviteCodeCard } from './InviteCodeCard';

interface InviteResultProps extends IssuedInvite {
  name: string;
  onInviteAnother: () => void;
}

export function InviteResult(props: InviteResultProps): ReactElement {
  const { code, isNew, expiresAt, name, onInviteAnother } = props;
  const navigation = useAppNavigation();
  return (
    <Screen
      title="Invite people"
      footer={
        <>
          <Button label="Invite another person" variant="secondary" onPress={onInviteAnother} />
          <Button label="Done" onPress={navigation.goBack} />
        </>
      }
    >
      <Stack gap="lg">
        <PageHeading
          overline={isNew ? 'Invite created' : 'Already invited, with this code'}
          title={name}
          description="Send them this code. They enter it after creating an account."
        />
        <InviteCodeCard invite={{ id: code, name, expiresAt }} />
        <Hint
          icon="lock-closed-outline"
          text="The code works once, for whoever enters it, so send it privately."
        />
      </Stack>
    </Screen>
  );
}
