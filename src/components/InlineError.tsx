import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface InlineErrorProps {
  /** Without a message the component takes no space, so render it unconditionally. */
  message: string | null | undefined;
  className?: string;
}

export function InlineError({ message, className = '' }: InlineErrorProps): ReactElement {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);

  // TalkBack reads only changes to a mounted region. While empty it is out of flow, to add no gap.
  return (
    <View aria-live="polite" collapsable={false} className={message ? className : 'absolute'}>
      {message ? (
        <View accessible role="alert" aria-label={message} className="flex-row items-center gap-2">
          <Icon name="error-outline" size={18} color="danger" />
          <Text variant="secondary" color="danger" className="shrink">
            {message}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
