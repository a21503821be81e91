import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/useTheme';

import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['primary', 'info', 'accent', 'success', 'warning'];

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word = '') => [...word][0]?.toUpperCase()).join('');
}

function getAvatarTone(name: string): Tone {
  const checksum = [...name].reduce((total, character) => total + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const tone = getAvatarTone(name);
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        weight="bold"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
