import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/SectionLabel';
import { TopBar } from '../../components/TopBar';
import { useFloatingBottomMargin } from '../../components/useFloatingBottomMargin';
import type { WidgetFilter } from '../../domain/preferences';
import { useListState } from '../../hooks/useApp';
import { usePartnerName } from '../../hooks/useMembers';
import { getWidgetContent } from '../../widget/widgetContent';
import { FilterOption } from './FilterOption';

const GROUP_LABEL = 'Tasks to show';

interface WidgetConfigurationScreenProps {
  initialFilter: WidgetFilter;
  onSave: (filter: WidgetFilter) => void;
  onCancel: () => void;
}

export function WidgetConfigurationScreen({
  initialFilter,
  onSave,
  onCancel,
}: WidgetConfigurationScreenProps): ReactElement {
  const [selectedFilter, setSelectedFilter] = useState(initialFilter);
  const listState = useListState((state) => state);
  const partnerName = usePartnerName() ?? 'your partner';
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useFloatingBottomMargin();
  const options = [
    { filter: 'all', label: 'All', description: 'Everything on the list' },
    { filter: 'mine', label: 'Mine', description: 'Tasks for you or for either of you' },
    { filter: 'theirs', label: 'Theirs', description: `Tasks for ${partnerName}` },
  ] as const;

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCancel();
      // The app's navigator shares this runtime, and must not receive the press too.
      return true;
    });
    return () => subscription.remove();
  }, [onCancel]);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop, paddingBottom }}>
      <TopBar title="Widget" backVariant="close" onBack={onCancel} />
      <ScrollView contentContainerClassName="px-gutter pb-3">
        <SectionLabel label={GROUP_LABEL} />
        <View role="radiogroup" collapsable={false} aria-label={GROUP_LABEL} className="gap-3">
          {options.map(({ filter, label, description }) => (
            <FilterOption
              key={filter}
              label={label}
              description={description}
              content={getWidgetContent(listState, filter)}
              isSelected={filter === selectedFilter}
              onSelect={() => setSelectedFilter(filter)}
            />
          ))}
        </View>
      </ScrollView>
      <View className="flex-row gap-rowGap px-gutter pt-3">
        <Button label="Cancel" variant="tonal" onPress={onCancel} className="flex-1" />
        <Button label="Save" onPress={() => onSave(selectedFilter)} className="flex-1" />
      </View>
    </View>
  );
}
