import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { PickerSheet } from '../../components/PickerSheet';
import type { RepeatUnit } from '../../domain/repeat/repeatRule';
import { OptionRow } from './OptionRow';
import { SelectButton } from './SelectButton';
import { useSheetVisibility } from './useSheetVisibility';

const UNIT_OPTIONS: { value: RepeatUnit; label: string; icon: IconName }[] = [
  { value: 'day', label: 'Days', icon: 'today' },
  { value: 'week', label: 'Weeks', icon: 'date-range' },
  { value: 'month', label: 'Months', icon: 'calendar-month' },
];

interface UnitPickerProps {
  unit: RepeatUnit;
  isPlural: boolean;
  onChange: (unit: RepeatUnit) => void;
}

export function UnitPicker({ unit, isPlural, onChange }: UnitPickerProps): ReactElement {
  const { isVisible, openSheet, closeSheet } = useSheetVisibility();

  function selectUnit(value: RepeatUnit): void {
    onChange(value);
    closeSheet();
  }

  return (
    <View>
      <SelectButton label="Unit" value={isPlural ? `${unit}s` : unit} onPress={openSheet} />
      <PickerSheet title="Days, weeks or months" isVisible={isVisible} onClose={closeSheet}>
        <View role="radiogroup" collapsable={false} className="gap-rowGap">
          {UNIT_OPTIONS.map(({ value, ...option }) => (
            <OptionRow
              key={value}
              {...option}
              isSelected={value === unit}
              onPress={() => selectUnit(value)}
            />
          ))}
        </View>
      </PickerSheet>
    </View>
  );
}
