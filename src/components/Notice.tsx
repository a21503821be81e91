import type { ReactElement } from 'react';

import type { Tone } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  link?: { label: string; onPress: () => unknown };
}

export function Notice({
  title,
  message,
  tone = 'info',
  icon = DEFAULT_ICONS[tone] ?? 'information-circle',
  link,
}: NoticeProps): ReactElement {
  const { tint, border } = useColors().tones[tone];
  const isLargeText = useIsLargeText();
  return (
    <Inline
      gap="md"
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? undefined : 'polite'}
      style={{
        backgroundColor: tint,
        borderColor: border,
        borderWidth: 1,
        borderRadius: RADIUS.card,
        padding: 14,
      }}
    >
      {!isLargeText && <Icon name={icon} size={24} color={tone} />}
      <Stack grow gap="none" align="flex-start">
        <Text variant={message ? 'row' : 'label'}>{title}</Text>
        {message ? <Text variant="secondary">{message}</Text> : null}
        {link && (
          <Stack style={{ marginLeft: -4, marginTop: -4, marginBottom: -12 }}>
            <Button variant="plain" size="small" {...link} />
          </Stack>
        )}
      </Stack>
    </Inline>
  );
}

/** The `errorText` of a useAction. Renders nothing for null. */
export function ErrorNotice({ text }: { text: string | null }): ReactElement | null {
  useAnnouncement(text);
  return text ? <Notice tone="danger" title={text} /> : null;
}

/** A quiet line of guidance, such as a privacy note. */
export function Hint({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Inline gap="sm" align="flex-start">
      <Stack style={{ marginTop: isLargeText ? 4 : 1 }}>
        <Icon name={icon} size={isLargeText ? 20 : 14} color="secondary" />
      </Stack>
      <Text variant="caption">{text}</Text>
    </Inline>
  );
}
