import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getInitial } from '../../domain/members/memberLabel';
import { MEMBER_COLORS } from '../../theme/colors';
import { SIZES } from '../../theme/scales';
import { useTheme } from '../../theme/useTheme';
import { getColumnCount } from './optionGrid';
import { RadioGrid } from './RadioGrid';

interface ColorPickerProps {
  label: string;
  colorIndex: number;
  /** The other member, whose color carries their initial. A solo list's partner has no `name`. */
  otherMember: { name: string | null; colorIndex: number };
  onChange: (colorIndex: number) => void;
}

function OwnerMark({ name }: { name: string | null }): ReactElement {
  if (name === null) return <Icon name="person" size={20} color="onMemberColor" />;
  return (
    <Text variant="secondary" weight="bold" color="onMemberColor" allowFontScaling={false}>
      {getInitial(name)}
    </Text>
  );
}

export function ColorPicker({
  label,
  colorIndex,
  otherMember,
  onChange,
}: ColorPickerProps): ReactElement {
  const { colorScheme, colors } = useTheme();
  const { width } = useWindowDimensions();
  const columnCount = getColumnCount(MEMBER_COLORS.length, SIZES.touchTarget, width);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-x-3">
        <Text className="flex-1">{label}</Text>
        <Text aria-hidden variant="secondary" color="textSecondary">
          {MEMBER_COLORS[colorIndex]?.name}
        </Text>
      </View>
      <RadioGrid accessibilityLabel={label} columnCount={columnCount}>
        {MEMBER_COLORS.map((memberColor, index) => {
          const color = memberColor[colorScheme];
          const isSelected = index === colorIndex;
          const isTaken = index === otherMember.colorIndex;
          return (
            <Touchable
              key={memberColor.name}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={`${label}, ${memberColor.name}`}
              accessibilityHint={isTaken ? 'Swaps your two colours' : undefined}
              onPress={() => onChange(index)}
              className="items-center"
            >
              <View
                className="size-touchTarget rounded-full border-2 p-0.5"
                style={{ borderColor: isSelected ? color : colors.surface }}
              >
                <View
                  className="flex-1 items-center justify-center rounded-full"
                  style={{ backgroundColor: color }}
                >
                  {isSelected && <Icon name="check" color="onMemberColor" />}
                  {isTaken && <OwnerMark name={otherMember.name} />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </RadioGrid>
    </View>
  );
}
