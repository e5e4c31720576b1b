import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { isJustCompleted } from '../../domain/task';
import { useClient } from '../../hooks/useApp';
import type { ListState } from '../../store/listState';
import { DURATIONS_MS } from '../../theme/scales';

/** How long a completed row stays, ticked and struck through, before the gap closes. */
export const COMPLETION_HOLD_MS = 400;
/** The longest that a finger on the list can keep rows from moving. */
export const TOUCH_HOLD_MS = 2000;

export type ListRef = RefObject<FlashListRef<string> | null>;

export interface DisplayedItems {
  keys: string[];
  /** True while the rows animate to their new positions. */
  isSliding: boolean;
  setIsTouching: (isTouching: boolean) => void;
}

function getHoldMs(keys: string[], { tasks, today }: ListState, isTouching: boolean): number {
  if (isTouching) return TOUCH_HOLD_MS;
  const hasCompletedRow = keys.some((key) => {
    const task = tasks.get(key);
    return task !== undefined && isJustCompleted(task, today);
  });
  return hasCompletedRow ? COMPLETION_HOLD_MS : 0;
}

/** Returns the item order to draw. It trails `currentKeys` during a touch and after a completion. */
export function useDisplayedItems(listRef: ListRef, currentKeys: string[]): DisplayedItems {
  const { listStore } = useClient();
  const isMotionReduced = useReducedMotion();
  const [keys, setKeys] = useState(currentKeys);
  const [isSliding, setIsSliding] = useState(false);
  const [isTouching, setIsTouching] = useState(false);

  useEffect(() => {
    function showCurrentKeys(): void {
      // For a change above the viewport, FlashList keeps the visible rows still instead.
      const hiddenKeys = keys.slice(0, Math.max(0, listRef.current?.getFirstVisibleIndex() ?? 0));
      const isChangeInView = hiddenKeys.every((key, index) => key === currentKeys[index]);
      if (isChangeInView) listRef.current?.prepareForLayoutAnimationRender();
      setIsSliding(isChangeInView && !isMotionReduced);
      setKeys(currentKeys);
    }

    const timer =
      keys === currentKeys
        ? setTimeout(() => setIsSliding(false), DURATIONS_MS.medium)
        : setTimeout(showCurrentKeys, getHoldMs(keys, listStore.getState(), isTouching));
    return () => clearTimeout(timer);
  }, [keys, currentKeys, isTouching, isMotionReduced, listRef, listStore]);

  return { keys, isSliding, setIsTouching };
}
