import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { FIXED_LAYOUT_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFloatingBottomMargin } from './useFloatingBottomMargin';

// VoiceOver knows a tab as a button inside a native view with the iOS-only `tabbar` role.
const CONTAINER_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export interface TabBarItem<Key extends string> {
  key: Key;
  label: string;
  icon: IconName;
}

interface TabBarProps<Key extends string> {
  items: readonly TabBarItem<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
}

/** Floats over the bottom of its parent. Screens clear it with `useTabBarInset`. */
export function TabBar<Key extends string>({
  items,
  activeKey,
  onSelect,
}: TabBarProps<Key>): ReactElement {
  const { shadows } = useTheme();
  const bottom = useFloatingBottomMargin();
  return (
    <View
      {...CONTAINER_ROLE_PROPS}
      collapsable={false}
      className="absolute inset-x-gutter min-h-tabBar flex-row rounded-full bg-surface px-2.5"
      style={[shadows.floating, { bottom }]}
    >
      {items.map(({ key, label, icon }) => {
        const isActive = key === activeKey;
        const color = isActive ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            aria-selected={isActive}
            accessibilityLabel={label}
            onPress={() => onSelect(key)}
            className="flex-1 items-center justify-center gap-0.5 pt-0.5"
          >
            <View
              className={`h-[30px] w-12 items-center justify-center overflow-hidden rounded-xl ${isActive ? 'bg-accentContainer' : 'bg-transparent'}`}
            >
              <Icon name={icon} color={color} />
            </View>
            <Text
              variant="label"
              weight={isActive ? 'bold' : 'medium'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
