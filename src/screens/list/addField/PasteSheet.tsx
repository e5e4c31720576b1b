import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AssigneeDot } from '../../../components/AssigneeDot';
import { Badge } from '../../../components/Badge';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Text } from '../../../components/Text';
import type { DraftEntry } from '../../../domain/forms/taskDraft';
import type { AssigneeRole } from '../../../domain/members/assignee';
import { formatRepeatRule } from '../../../domain/repeat/repeatLabel';
import { SECTION_LABELS } from '../rows/SectionHeading';

const MAX_PREVIEW_COUNT = 5;

interface PasteSheetProps {
  isVisible: boolean;
  entries: DraftEntry[];
  assignee: AssigneeRole;
  onConfirm: () => void;
  onClose: () => void;
}

export function PasteSheet({
  entries,
  assignee,
  onConfirm,
  ...sheetProps
}: PasteSheetProps): ReactElement {
  const hiddenCount = entries.length - MAX_PREVIEW_COUNT;
  return (
    <ConfirmSheet
      {...sheetProps}
      icon="playlist-add"
      title={`Add ${entries.length} tasks?`}
      message={`Each line becomes a task in ${SECTION_LABELS[assignee]}.`}
      actions={[{ label: `Add ${entries.length} tasks`, onPress: onConfirm }]}
    >
      <View className="gap-2.5 rounded-row bg-background p-card">
        {entries.slice(0, MAX_PREVIEW_COUNT).map(({ title, repeat }, index) => (
          <View key={index} accessible className="flex-row items-center gap-2.5">
            <AssigneeDot assignee={assignee} />
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
              <Text variant="secondary" weight="medium" numberOfLines={1}>
                {title}
              </Text>
              {repeat && <Badge icon="repeat" label={formatRepeatRule(repeat)} />}
            </View>
          </View>
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption" color="textSecondary" className="pl-6">
            and {hiddenCount} more
          </Text>
        )}
      </View>
    </ConfirmSheet>
  );
}
