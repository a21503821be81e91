import { createContext, type ReactElement, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { insertNoBreakSpaces } from '@domain/lineBreaks';

import type { Colors, Tone } from '@/theme/colors';
import { FONTS, MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useTheme';

export type TextColor = Tone | 'title' | 'text' | 'secondary' | 'onSolid';

const DEFAULT_COLORS: Partial<Record<TextVariant, TextColor>> = {
  display: 'title',
  figure: 'title',
  title: 'title',
  heading: 'title',
  section: 'title',
  secondary: 'secondary',
  caption: 'secondary',
  overline: 'secondary',
};

export function getTextColor(colors: Colors, color: TextColor): string {
  const isTone = (name: TextColor): name is Tone => name in colors.tones;
  return isTone(color) ? colors.tones[color].text : colors[color];
}

/** The largest `fontScale` that text follows. A bar that cannot grow or scroll lowers it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Large variants stop near this size, where a word still fits on one line of a phone. */
const MAX_SCALED_FONT_SIZE = 40;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  weight?: keyof typeof FONTS;
  align?: TextStyle['textAlign'];
  /** Equal-width digits, for figures that tick or line up in a column. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  weight,
  align,
  tabular = variant === 'display' || variant === 'figure',
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const variantMaxScale = Math.max(1.4, MAX_SCALED_FONT_SIZE / TEXT_VARIANTS[variant].fontSize);
  const maxFontScale = Math.min(variantMaxScale, useContext(MaxFontScaleContext));
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        TEXT_VARIANTS[variant],
        { color: getTextColor(colors, color), textAlign: align, flexShrink: 1 },
        weight && { fontFamily: FONTS[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </NativeText>
  );
}
