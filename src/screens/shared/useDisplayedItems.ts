import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';

import { isJustCompleted } from '../../domain/tasks/task';
import { useClient } from '../../hooks/useApp';
import type { TimeoutHandle } from '../../services/platform';
import type { ListState } from '../../store/listState';
import { DURATIONS_MS } from '../../theme/scales';

/** How long a completed row stays, checked and struck through, before the gap closes. */
export const COMPLETION_HOLD_MS = 400;
/** Ends a hold that nothing releases, such as that of a touch which the system cancels. */
export const HOLD_TIMEOUT_MS = 2000;

export type ListRef = RefObject<FlashListRef<string> | null>;

export interface RowHold {
  /** Keeps the rows in their positions until `releaseRows`, or for `HOLD_TIMEOUT_MS`. */
  holdRows: () => void;
  releaseRows: () => void;
}

export interface DisplayedItems extends RowHold {
  keys: string[];
  /** True while the rows animate to their new positions. */
  isSliding: boolean;
}

function useRowHold(): RowHold & { isHeld: boolean } {
  const [isHeld, setIsHeld] = useState(false);
  const timerRef = useRef<TimeoutHandle>(undefined);
  const releaseRows = useCallback(() => setIsHeld(false), []);
  const holdRows = useCallback(() => {
    setIsHeld(true);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(releaseRows, HOLD_TIMEOUT_MS);
  }, [releaseRows]);
  return { isHeld, holdRows, releaseRows };
}

function getCompletionDelayMs(keys: string[], { tasks, today }: ListState): number {
  const hasCompletedRow = keys.some((key) => {
    const task = tasks.get(key);
    return task !== undefined && isJustCompleted(task, today);
  });
  return hasCompletedRow ? COMPLETION_HOLD_MS : 0;
}

/** Returns the item order to draw. It trails `currentKeys` during a hold and after a completion. */
export function useDisplayedItems(listRef: ListRef, currentKeys: string[]): DisplayedItems {
  const { listStore } = useClient();
  const [keys, setKeys] = useState(currentKeys);
  const [isSliding, setIsSliding] = useState(false);
  const { isHeld, holdRows, releaseRows } = useRowHold();

  useEffect(() => {
    function showCurrentKeys(): void {
      // For a change above the viewport, FlashList keeps the visible rows still instead.
      const hiddenKeys = keys.slice(0, Math.max(0, listRef.current?.getFirstVisibleIndex() ?? 0));
      const isChangeInView = hiddenKeys.every((key, index) => key === currentKeys[index]);
      if (isChangeInView) listRef.current?.prepareForLayoutAnimationRender();
      setIsSliding(isChangeInView);
      setKeys(currentKeys);
    }

    if (isHeld || keys === currentKeys) return;
    const timer = setTimeout(showCurrentKeys, getCompletionDelayMs(keys, listStore.getState()));
    return () => clearTimeout(timer);
  }, [keys, currentKeys, isHeld, listRef, listStore]);

  useEffect(() => {
    const timer = setTimeout(() => setIsSliding(false), DURATIONS_MS.medium);
    return () => clearTimeout(timer);
  }, [keys]);

  return { keys, isSliding, holdRows, releaseRows };
}
