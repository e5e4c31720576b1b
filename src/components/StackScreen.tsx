import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TopBar, type TopBarProps } from './TopBar';
import { useFloatingBottomMargin } from './useFloatingBottomMargin';

/** The space kept between the caret and the keyboard: it fits an error line and a button. */
const KEYBOARD_OFFSET_PX = 140;

interface StackScreenProps extends TopBarProps {
  children: ReactNode;
  /** Stays below the top bar while the content scrolls. */
  banner?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function StackScreen({
  children,
  banner,
  scrollRef,
  ...topBarProps
}: StackScreenProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useFloatingBottomMargin();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop }}>
      <TopBar {...topBarProps} />
      {banner}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_OFFSET_PX}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View className="grow px-gutter pt-1.5" style={{ paddingBottom }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
