import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import type { Preferences } from '../../domain/preferences';
import { useClient, usePreferences } from '../../hooks/useApp';
import { THEMES } from '../../theme/palettes';
import { getColumnCount } from './optionGrid';
import { RadioGrid } from './RadioGrid';
import { ThemeOption } from './ThemeOption';

/** The width of the longest theme name, at the default text size. */
const MIN_OPTION_WIDTH_PX = 56;

const MODE_OPTIONS: SegmentOption<Preferences['mode']>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

export function ThemeSettings(): ReactElement {
  const { preferencesStore } = useClient();
  const { themeIndex, mode } = usePreferences();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = getColumnCount(THEMES.length, MIN_OPTION_WIDTH_PX * fontScale, width);
  return (
    <View>
      <SectionLabel label="Theme" />
      <Card hasPadding={false} className="gap-2 px-card py-3">
        <RadioGrid accessibilityLabel="Theme" columnCount={columnCount}>
          {THEMES.map((theme, index) => (
            <ThemeOption
              key={theme.name}
              theme={theme}
              isSelected={index === themeIndex}
              onSelect={() => preferencesStore.setState({ themeIndex: index })}
            />
          ))}
        </RadioGrid>
        <View className="-mx-1">
          <SegmentedControl
            accessibilityLabel="Mode"
            options={MODE_OPTIONS}
            value={mode}
            onChange={(selectedMode) => preferencesStore.setState({ mode: selectedMode })}
          />
        </View>
      </Card>
    </View>
  );
}
