import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getHitSlop, Touchable } from '../../../components/Touchable';
import { formatCount } from '../../../domain/text/pluralize';
import { useListState } from '../../../hooks/useApp';
import { useDisplayName, usePartnerName } from '../../../hooks/useMembers';
import { selectTaskSections } from '../../../store/taskSelectors';
import { SIZES } from '../../../theme/scales';
import { FIXED_LAYOUT_FONT_SCALE } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';

const CHIP_CLASS = 'min-h-chip shrink flex-row items-center gap-2 rounded-full pl-1.5 pr-3.5';

interface FilterProps {
  isFiltered: boolean;
  onToggleFilter: () => void;
}

function ChipText({
  name,
  detail,
  isSelected = false,
}: {
  name: string;
  detail: string | null;
  isSelected?: boolean;
}): ReactElement {
  const textProps = {
    variant: 'secondary',
    maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE,
  } as const;
  return (
    <>
      <Text
        {...textProps}
        weight="medium"
        color={isSelected ? 'onMemberColor' : 'textPrimary'}
        numberOfLines={1}
        className="shrink"
      >
        {name}
      </Text>
      {detail !== null && (
        <Text
          {...textProps}
          color={isSelected ? 'onMemberColor' : 'textSecondary'}
          className="shrink-0"
        >
          {detail}
        </Text>
      )}
    </>
  );
}

function formatChipCount(taskCount: number): string | null {
  return taskCount > 0 ? String(taskCount) : null;
}

function FilterChip({ isFiltered, onToggleFilter }: FilterProps): ReactElement {
  const { shadows } = useTheme();
  const name = useDisplayName();
  const taskCount = useListState((state) => selectTaskSections(state).me.length);
  return (
    <Touchable
      role="switch"
      aria-checked={isFiltered}
      accessibilityLabel={`${name}, ${formatCount(taskCount, 'task')}. Show only mine and Either`}
      onPress={onToggleFilter}
      hitSlop={getHitSlop(SIZES.chip)}
      className={`${CHIP_CLASS} ${isFiltered ? 'bg-me' : 'bg-surface'}`}
      style={shadows.row}
    >
      {isFiltered ? (
        <View className="size-8 items-center justify-center rounded-full bg-onMemberColor">
          <Icon name="filter-list" size={20} color="me" />
        </View>
      ) : (
        <Avatar name={name} member="me" />
      )}
      <ChipText
        name={name}
        detail={isFiltered ? '+ Either' : formatChipCount(taskCount)}
        isSelected={isFiltered}
      />
    </Touchable>
  );
}

function PartnerChip({ name }: { name: string }): ReactElement {
  const { shadows } = useTheme();
  const taskCount = useListState((state) => selectTaskSections(state).partner.length);
  return (
    <View
      accessible
      aria-label={`${name}, ${formatCount(taskCount, 'task')}`}
      className={`${CHIP_CLASS} bg-surface`}
      style={shadows.row}
    >
      <Avatar name={name} member="partner" />
      <ChipText name={name} detail={formatChipCount(taskCount)} />
    </View>
  );
}

function JoinChip(): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityLabel="Have a code?"
      onPress={() => navigation.navigate('Invite', { shouldFocusCode: true })}
      hitSlop={getHitSlop(SIZES.chip)}
      className="min-h-chip flex-row items-center gap-2 rounded-full border border-dashed border-outline px-3"
    >
      <Icon name="login" size={20} />
      <Text
        variant="secondary"
        weight="medium"
        color="textSecondary"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        Have a code?
      </Text>
    </Touchable>
  );
}

export function MemberChips({
  isSolo,
  ...filterProps
}: FilterProps & { isSolo: boolean }): ReactElement {
  const partnerName = usePartnerName();
  return (
    <View className="flex-row gap-2">
      <FilterChip {...filterProps} />
      {partnerName !== null && <PartnerChip name={partnerName} />}
      {isSolo && <JoinChip />}
    </View>
  );
}
