import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatTime } from '@domain/time/format';

import { Button } from '@/components/Button';
import { Inline, Stack } from '@/components/Layout';
import { MediaImage } from '@/components/media/MediaImage';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useMember } from '@/contexts/MemberContext';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import type { DisplayedMessage, Outbox } from './useOutbox';

const IMAGE_SIZE = 220;

interface MessageBubbleProps {
  message: DisplayedMessage;
  /** Set on the first message of a day. */
  dayLabel: string | null;
  outbox: Outbox;
}

export function MessageBubble({ message, dayLabel, outbox }: MessageBubbleProps): ReactElement {
  const { user, program } = useMember();
  const styles = useStyles();
  const { text, imagePath, delivery } = message;
  const isOwn = message.senderId === user.id;
  useAnnouncement(delivery?.errorText && `Not sent. ${delivery.errorText}`);
  return (
    <Stack gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.container}>
      {dayLabel && (
        <View style={styles.day}>
          <Text variant="badge" color="neutral">
            {dayLabel}
          </Text>
        </View>
      )}
      {imagePath && (
        <View style={{ width: IMAGE_SIZE }}>
          <MediaImage path={imagePath} label="Photo" height={IMAGE_SIZE} contentFit="cover" />
        </View>
      )}
      {text ? (
        <View style={[styles.bubble, isOwn ? styles.own : styles.incoming]}>
          <Text
            selectable
            color={isOwn ? 'onSolid' : 'text'}
            accessibilityHint={isOwn ? 'Sent by you' : 'Received'}
          >
            {text}
          </Text>
        </View>
      ) : null}
      {delivery?.errorText ? (
        <>
          <Text variant="caption" color="danger" align="right" role="alert">
            Not sent. {delivery.errorText}
          </Text>
          <Inline gap="md">
            <Button
              variant="dangerPlain"
              size="small"
              label="Delete"
              onPress={() => outbox.remove(message.id)}
            />
            <Button
              variant="plain"
              size="small"
              label="Try again"
              onPress={() => outbox.retry(message)}
            />
          </Inline>
        </>
      ) : (
        <Text variant="caption">
          {delivery ? 'Sending…' : formatTime(message.sentAt, program.timeZone)}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { paddingBottom: SPACING.sm },
  day: {
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tones.neutral.tint,
  },
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 9, borderRadius: 18 },
  own: { backgroundColor: colors.solidPrimary, borderBottomRightRadius: 6 },
  incoming: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: 6,
  },
}));
