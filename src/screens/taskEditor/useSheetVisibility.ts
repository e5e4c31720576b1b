import { useState } from 'react';
import { Keyboard } from 'react-native';

interface SheetVisibility {
  isVisible: boolean;
  openSheet: () => void;
  closeSheet: () => void;
}

export function useSheetVisibility(): SheetVisibility {
  const [isVisible, setIsVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  return { isVisible, openSheet, closeSheet: () => setIsVisible(false) };
}
