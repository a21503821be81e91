import { Children, type ReactElement, type Ref, useState } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type Spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

interface LayoutProps extends ViewProps {
  gap?: Spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
  ref?: Ref<View>;
}

/** Children from top to bottom. */
export function Stack({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...props
}: LayoutProps): ReactElement {
  const layout = {
    gap: gap === 'none' ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && { flex: 1, minWidth: 0 }, style]} {...props} />;
}

/** Children from left to right. */
export function Inline({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactElement {
  const direction: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap={gap} align={align} style={[direction, style]} {...props} />;
}

interface GridProps extends Pick<ViewProps, 'children'> {
  minColumnWidth: number;
  /** Defaults to the number of children, so that one row fills the width. */
  maxColumnCount?: number;
}

/** Equal columns: as many as fit at the user's text size. */
export function Grid({ minColumnWidth, maxColumnCount, children }: GridProps): ReactElement {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 2 * SPACING.lg);
  const cells = Children.toArray(children);
  const columnWidth = minColumnWidth * Math.max(1, window.fontScale * 0.8);
  const fittingCount = Math.floor((width + SPACING.md) / (columnWidth + SPACING.md));
  const columnCount = Math.max(1, Math.min(fittingCount, maxColumnCount ?? cells.length));
  return (
    <View
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
    >
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 }}>
        {cells.map((cell, index) => (
          <View
            key={(cell as ReactElement).key ?? index}
            // Rounded down, so that rounding errors cannot wrap the last column.
            style={{ width: `${Math.floor(10_000 / columnCount) / 100}%`, padding: SPACING.md / 2 }}
          >
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().border, opacity: 0.6 }} />;
}
