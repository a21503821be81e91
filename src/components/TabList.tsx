import type { ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native';

import type { Option } from './Chip';
import { Touchable } from './Touchable';

/** iOS has no trait for a tab. VoiceOver says "tab" for the subviews of a tab bar. */
const ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar', collapsable: false } as const,
  default: { role: 'tablist' } as const,
});

export interface TabsProps<T extends string> {
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

interface TabListProps<Tab extends Option> extends Omit<TabsProps<Tab['value']>, 'options'> {
  options: readonly Tab[];
  renderTab: (option: Tab, isSelected: boolean) => ReactNode;
  style: StyleProp<ViewStyle>;
  tabStyle: StyleProp<ViewStyle>;
}

/** The roles and states of a row of tabs, without a look. */
export function TabList<Tab extends Option>(props: TabListProps<Tab>): ReactElement {
  const { options, value, onChange, renderTab } = props;
  return (
    <View {...ROLE_PROPS} style={props.style}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={props.tabStyle}
        >
          {renderTab(option, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}
