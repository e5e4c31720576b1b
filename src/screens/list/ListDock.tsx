import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { EdgeFade } from '../../components/EdgeFade';
import { useTabBarInset } from '../../components/useTabBarInset';
import { SPACING } from '../../theme/scales';
import { SnackbarStack } from '../shared/SnackbarStack';

interface ListDockProps {
  /** Receives the height in px of the snackbars and `children`. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Holds the snackbars and the add field above the tab bar, or above the keyboard while it is up. */
export function ListDock({ onHeightChange, children }: ListDockProps): ReactElement {
  const tabBarInset = useTabBarInset();
  return (
    <KeyboardStickyView
      offset={{ opened: tabBarInset - SPACING.rowGap }}
      style={[styles.dock, { paddingBottom: tabBarInset }]}
    >
      <EdgeFade />
      <View
        className="gap-2.5 px-gutter"
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        <SnackbarStack />
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
