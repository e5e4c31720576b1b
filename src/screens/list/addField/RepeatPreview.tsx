import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { getHitSlop, Touchable } from '../../../components/Touchable';
import { describeRepeatRule, formatRepeatRule } from '../../../domain/repeat/repeatLabel';
import type { RepeatRule } from '../../../domain/repeat/repeatRule';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

const BADGE_HEIGHT_PX = 22;

interface RepeatPreviewProps {
  repeat: RepeatRule;
  isPlainText: boolean;
  onToggle: () => void;
}

/** The badge that a typed repeat phrase will become. Tapping it keeps the words as text. */
export function RepeatPreview({ repeat, isPlainText, onToggle }: RepeatPreviewProps): ReactElement {
  const description = `Repeat: ${describeRepeatRule(repeat)}`;
  useAnnouncement(description);
  return (
    <Touchable
      role="switch"
      aria-checked={!isPlainText}
      accessibilityLabel={description}
      accessibilityHint="Switch off to keep the words in the title"
      onPress={onToggle}
      hitSlop={getHitSlop(BADGE_HEIGHT_PX)}
      className="mx-3 mt-1.5 flex-row flex-wrap items-center gap-x-2 self-start"
    >
      {isPlainText ? (
        <Badge icon="title" label="Plain text" />
      ) : (
        <Badge icon="repeat" label={formatRepeatRule(repeat)} />
      )}
      <Text variant="caption" color="textSecondary">
        {isPlainText ? 'Tap to repeat' : 'Tap to keep as text'}
      </Text>
    </Touchable>
  );
}
