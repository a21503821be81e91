import type { ReactElement } from 'react';

import { getInviteeName } from '@domain/members/invites';

import { Button } from '@/components/Button';
import { Stack } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Hint } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { PageHeading } from '@/components/SectionHeader';
import { useLiveDocument } from '@/hooks/useLiveData';
import { useAppNavigation } from '@/navigation/params';

import { InviteCodeCard } from './InviteCodeCard';

interface InviteResultProps {
  code: string;
  isNew: boolean;
  onInviteAnother: () => void;
}

export function InviteResult({ code, isNew, onInviteAnother }: InviteResultProps): ReactElement {
  const navigation = useAppNavigation();
  const loadable = useLiveDocument('invites', code);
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
      <Loaded loadable={loadable}>
        {(invite) =>
          invite && (
            <Stack gap="lg">
              <PageHeading
                overline={isNew ? 'Invite created' : 'Already invited, with this code'}
                title={getInviteeName(invite)}
                description="Send them this code. They enter it after creating an account."
              />
              <InviteCodeCard invite={invite} />
              <Hint
                icon="lock-closed-outline"
                text="The code works once, for whoever enters it, so send it privately."
              />
            </Stack>
          )
        }
      </Loaded>
    </Screen>
  );
}
