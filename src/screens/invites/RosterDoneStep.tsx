import type { ReactElement } from 'react';

import { INVITE_VALIDITY_DAYS } from '@domain/members/invites';
import { formatCount, getPlural } from '@domain/text';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { ErrorNotice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import { useAppNavigation } from '@/navigation/params';

import { useExportInvites } from './useExportInvites';

export function RosterDoneStep({ codes }: { codes: string[] }): ReactElement {
  const navigation = useAppNavigation();
  const { terms } = useMember().program;
  const exportCodes = useExportInvites();
  return (
    <Screen title="Import a roster" footer={<Button label="Done" onPress={navigation.goBack} />}>
      <HeroCard tone="success" overline="Roster imported">
        <Text variant="title" color="onSolid" role="heading" aria-level={2}>
          {`${formatCount(codes.length, 'invite')} ready`}
        </Text>
        <Text color="onSolid">
          {`Each person needs their own code, which is good for ${INVITE_VALIDITY_DAYS} days. Export the list for a mail merge, or share codes one at a time.`}
        </Text>
        {codes.length > 0 && (
          <Button
            label="Export codes as CSV"
            icon="download-outline"
            variant="onSuccessHero"
            isLoading={exportCodes.isPending}
            onPress={() => exportCodes.run(codes)}
          />
        )}
      </HeroCard>
      <ErrorNotice text={exportCodes.errorText} />
      <SectionHeader title="What’s next" />
      <RowGroup>
        <Row
          icon="repeat"
          title={`Place them in ${getPlural(terms.rotation)}`}
          subtitle="No need to wait until they join"
          onPress={() => navigation.replace('RotationForm')}
        />
        <Row
          icon="mail"
          tone="info"
          title="See all invites"
          subtitle="Share, renew or revoke a code"
          onPress={() => navigation.popTo('Invites')}
        />
      </RowGroup>
    </Screen>
  );
}
