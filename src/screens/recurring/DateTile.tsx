import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { getDateTile } from '../../domain/dates/dateLabel';
import { createUtcMoment } from '../../domain/dates/localDate';
import type { LocalDate } from '../../domain/dates/time';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme/typography';

interface DateTileProps {
  date: LocalDate;
  today: LocalDate;
}

export function DateTile({ date, today }: DateTileProps): ReactElement {
  const { label, day } = getDateTile(date, today);
  const year = createUtcMoment(date).year();
  return (
    <View className="min-h-touchTarget min-w-chip items-center justify-center rounded-iconButton bg-surfaceVariant px-1 py-1">
      <Text
        variant="label"
        weight="bold"
        color="textSecondary"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        className="-mb-0.5 uppercase"
      >
        {label}
      </Text>
      <Text variant="barTitle" role="none" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
        {day}
      </Text>
      {year !== createUtcMoment(today).year() && (
        <Text
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          className="-mt-0.5"
        >
          {year}
        </Text>
      )}
    </View>
  );
}
