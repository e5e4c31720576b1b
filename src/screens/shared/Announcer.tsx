import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, Text, View } from 'react-native';

import { useFeedbackState } from '../../hooks/useApp';

/** Speaks each announcement: through VoiceOver's queue on iOS, and a live region elsewhere. */
export function Announcer(): ReactElement | null {
  const announcement = useFeedbackState((state) => state.announcement);

  useEffect(() => {
    if (announcement && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(announcement.text, { queue: true });
    }
  }, [announcement]);

  if (Platform.OS === 'ios') return null;
  // TalkBack ignores a region that is covered or has no size.
  // The key makes it read a repeated text again.
  return (
    <View
      testID="announcer"
      aria-live="polite"
      collapsable={false}
      className="absolute top-1/2 size-px overflow-hidden"
    >
      {announcement && <Text key={announcement.id}>{announcement.text}</Text>}
    </View>
  );
}
