import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

interface ExitGuard {
  /** True while a navigation away from the editor waits for the member's answer. */
  isExitBlocked: boolean;
  cancelExit: () => void;
  /**
   * Runs `finalAction`, then leaves without asking: by the blocked navigation if there is one.
   * Only the first call has an effect, so a double tap acts once.
   */
  exitEditor: (finalAction?: () => void) => void;
}

export function useExitGuard(hasUnsavedChanges: boolean): ExitGuard {
  const navigation = useNavigation();
  const isExitingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isExitingRef.current) {
      // React Navigation does not block the same action twice.
      navigation.dispatch(action);
      return;
    }
    Keyboard.dismiss();
    setBlockedAction(action);
  });

  function cancelExit(): void {
    setBlockedAction(null);
  }

  function exitEditor(finalAction?: () => void): void {
    if (isExitingRef.current) return;
    isExitingRef.current = true;
    finalAction?.();
    if (blockedAction) navigation.dispatch(blockedAction);
    else navigation.goBack();
  }

  return { isExitBlocked: blockedAction !== null, cancelExit, exitEditor };
}
