import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';

import { redeemInviteCallable } from '@domain/callables/members';
import { redeemFormSchema } from '@domain/members/inviteForms';

import { ActionButton } from '@/components/ActionButton';
import { TextField } from '@/components/form/TextField';
import { IconTile } from '@/components/IconTile';
import { Stack } from '@/components/Layout';
import { Hint } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { PageHeading } from '@/components/SectionHeader';
import { useAction } from '@/hooks/useAction';
import { callFunction } from '@/services/functions';
import { FONTS } from '@/theme/typography';

/** The app leaves this screen by itself once the new member's profile arrives. */
export function RedeemInviteScreen(): ReactElement {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(redeemFormSchema),
    defaultValues: { code: '', displayName: '' },
  });
  const redeem = useAction((values: z.output<typeof redeemFormSchema>) =>
    callFunction(redeemInviteCallable, values),
  );
  const submitForm = handleSubmit((values) => redeem.run(values));

  return (
    <Screen
      title="Join a program"
      footer={<ActionButton action={redeem} label="Join program" onPress={submitForm} />}
    >
      <Stack gap="lg">
        <IconTile icon="key" size={56} />
        <PageHeading
          title="Enter your invite code"
          description="It adds you to the right program, in the right role."
        />
        <TextField
          control={control}
          name="code"
          label="Invite code"
          placeholder="XXXXX-XXXXX"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('displayName')}
          style={styles.code}
        />
        <TextField
          control={control}
          name="displayName"
          label="Your name"
          hint="As it should appear on your records."
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="go"
          onSubmitEditing={() => void submitForm()}
        />
        <Hint icon="help-circle-outline" text="No code? Ask your program’s coordinator for one." />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.semibold, fontSize: 22, letterSpacing: 2, textTransform: 'uppercase' },
});
