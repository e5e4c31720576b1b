import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { NamedTheme } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';

const DOT_COLOR_CLASSES = ['bg-me', 'bg-partner'];

interface ThemeOptionProps {
  theme: NamedTheme;
  isSelected: boolean;
  onSelect: () => void;
}

/** A miniature of the List in `theme`, in the current mode and the members' colors. */
export function ThemeOption({ theme, isSelected, onSelect }: ThemeOptionProps): ReactElement {
  const palette = theme[useTheme().colorScheme];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${theme.name} theme`}
      onPress={onSelect}
      className="gap-1 pb-1"
    >
      <View
        className="mx-1 h-[68px] gap-1 rounded-iconButton p-2"
        style={{ backgroundColor: palette.background }}
      >
        {DOT_COLOR_CLASSES.map((colorClass) => (
          <View
            key={colorClass}
            className="h-3 items-end justify-center rounded pr-1"
            style={{ backgroundColor: palette.surface }}
          >
            <View className={`size-1 rounded-full ${colorClass}`} />
          </View>
        ))}
        <View
          className="mt-auto size-4 self-end rounded-md"
          style={{ backgroundColor: palette.accent }}
        />
        <View
          className={`absolute inset-0 rounded-iconButton ${isSelected ? 'border-[2.5px]' : 'border'}`}
          style={{ borderColor: isSelected ? palette.accent : palette.divider }}
        />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'regular'}
        color={isSelected ? 'accent' : 'textSecondary'}
        className="text-center"
      >
        {theme.name}
      </Text>
    </Touchable>
  );
}
