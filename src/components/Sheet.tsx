import { memo, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/scales';
import { ThemeVariables } from '../theme/ThemeVariables';
import { SheetPanel } from './SheetPanel';
import { useFloatingBottomMargin } from './useFloatingBottomMargin';

interface SheetProps {
  isVisible: boolean;
  /** Called for a scrim tap, a downward drag, Android's back button and VoiceOver's escape. */
  onClose: () => void;
  /** Called once the sheet's window can take the keyboard. */
  onShow?: () => void;
  accessibilityLabel: string;
  children: ReactNode;
}

/** Keeps the last visible children during the fade-out, after their state has been cleared. */
const RetainedContent = memo(
  function RetainedContent({ children }: Pick<SheetProps, 'isVisible' | 'children'>): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.isVisible,
);

/**
 * A floating bottom sheet. iOS cannot present a Modal while another is closing, so a flow with
 * several steps changes the children of one Sheet.
 */
export function Sheet({
  isVisible,
  onClose,
  onShow,
  accessibilityLabel,
  children,
}: SheetProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top + SPACING.gutter;
  const paddingBottom = useFloatingBottomMargin();
  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      onShow={onShow}
      aria-label={accessibilityLabel}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.fill, !isVisible && styles.closing]}>
        <ThemeVariables>
          <View
            className="flex-1 bg-scrim"
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
          >
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
              <View className="flex-1 justify-end px-3" style={{ paddingTop, paddingBottom }}>
                {/* Hidden, so that the screen reader starts at the heading. */}
                <Pressable
                  aria-hidden
                  testID="sheet-scrim"
                  onPress={onClose}
                  style={[StyleSheet.absoluteFill, styles.scrimButton]}
                />
                <SheetPanel isVisible={isVisible} onClose={onClose}>
                  <RetainedContent isVisible={isVisible}>{children}</RetainedContent>
                </SheetPanel>
              </View>
            </KeyboardAvoidingView>
          </View>
        </ThemeVariables>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrimButton: { outlineStyle: 'solid', outlineWidth: 0 },
  closing: { pointerEvents: 'none' },
});
