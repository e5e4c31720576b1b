import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AssigneeDot } from '../../components/AssigneeDot';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../domain/text/pluralize';
import { EMPTY_MESSAGES, type WidgetContent } from '../../widget/widgetContent';

interface FilterOptionProps {
  label: string;
  description: string;
  content: WidgetContent;
  isSelected: boolean;
  onSelect: () => void;
}

/** Shows the first task of each assignee, because the leading rows of All and Mine are the same. */
function FilterPreview({ rows, emptyReason }: WidgetContent): ReactElement {
  const sampleRows = rows.filter((row, index) => row.assignee !== rows[index - 1]?.assignee);
  const hiddenCount = rows.length - sampleRows.length;
  return (
    <View className="mt-3 gap-1.5 rounded-field bg-surfaceVariant px-3 py-2.5">
      {sampleRows.map(({ taskId, title, assignee }) => (
        <View key={taskId} className="flex-row items-center gap-2">
          <View className="size-4 rounded-full border-[1.5px] border-outline" />
          <Text variant="secondary" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <AssigneeDot assignee={assignee} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="textSecondary" className="pl-6">
          {hiddenCount} more
        </Text>
      )}
      {emptyReason && (
        <Text variant="secondary" color="textSecondary" className="py-2 text-center">
          {EMPTY_MESSAGES[emptyReason]}
        </Text>
      )}
    </View>
  );
}

export function FilterOption({
  label,
  description,
  content,
  isSelected,
  onSelect,
}: FilterOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${label}, ${description}, ${formatCount(content.rows.length, 'task')}`}
      onPress={onSelect}
    >
      <Card
        hasPadding={false}
        className={`border-2 p-3.5 ${isSelected ? 'border-accent' : 'border-surface'}`}
      >
        <View className="flex-row items-center gap-3 px-0.5">
          <View className="flex-1">
            <Text variant="row" weight="bold">
              {label}
            </Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </View>
          <Icon
            name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
            color={isSelected ? 'accent' : 'outline'}
            size={26}
          />
        </View>
        <FilterPreview {...content} />
      </Card>
    </Touchable>
  );
}
