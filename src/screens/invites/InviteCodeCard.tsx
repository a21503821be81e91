import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { Platform, Share } from 'react-native';

import { formatInviteCode } from '@domain/members/inviteCodes';
import type { Invite } from '@domain/schemas/members';
import type { Program } from '@domain/schemas/program';
import { getFirstName } from '@domain/text';
import { formatDate } from '@domain/time/format';
import { getLocalDate } from '@domain/time/zonedTime';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { Inline } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { announceText } from '@/components/useAnnouncement';
import { useMember } from '@/contexts/MemberContext';
import { useAction } from '@/hooks/useAction';

type SharedInvite = Pick<Invite, 'id' | 'name' | 'expiresAt'>;

function buildInvitation(invite: SharedInvite, program: Program, expiryText: string): string {
  const greeting = invite.name ? `${getFirstName(invite.name)}, you’re` : 'You’re';
  return [
    `${greeting} invited to join ${program.name} on Wardmark.`,
    'Open the app, create an account, and enter this invite code:',
    formatInviteCode(invite.id),
    `It works once, and expires on ${expiryText}.`,
  ].join('\n');
}

/** A pending invite's code, with its copy and share buttons. */
export function InviteCodeCard({ invite }: { invite: SharedInvite }): ReactElement {
  const { program } = useMember();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const code = formatInviteCode(invite.id);
  const expiryText = formatDate(getLocalDate(invite.expiresAt, program.timeZone), 'short');
  const message = buildInvitation(invite, program, expiryText);
  const share = useAction(() => Share.share({ message }), { worksOffline: true });
  const copy = useAction(
    async (text: string) => {
      const isCopied = await setStringAsync(text);
      setCopiedText(isCopied ? text : null);
      if (isCopied) announceText('Copied');
    },
    { worksOffline: true },
  );

  function renderCopyButton(label: string, text: string): ReactElement {
    const isCopied = copiedText === text;
    return (
      <Button
        grow
        size="small"
        variant="onPrimaryHero"
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={isCopied ? 'Copied' : label}
        onPress={() => copy.run(text)}
      />
    );
  }

  return (
    <>
      <HeroCard overline="Invite code" pillLabel={`Expires ${expiryText}`}>
        <Text selectable variant="figure" color="onSolid" style={{ letterSpacing: 2 }}>
          {code}
        </Text>
        <Inline wrap align="stretch">
          {renderCopyButton('Copy', code)}
          {/* Most desktop browsers have no share sheet. */}
          {Platform.OS === 'web' ? (
            renderCopyButton('Copy message', message)
          ) : (
            <Button
              grow
              size="small"
              variant="onPrimaryHero"
              icon="share-outline"
              label="Share"
              onPress={share.run}
            />
          )}
        </Inline>
      </HeroCard>
      <ErrorNotice text={share.errorText ?? copy.errorText} />
    </>
  );
}
