import { useCallback, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { useServices } from '../../hooks/useApp';

/** The key of the element that takes the focus when the last row has gone. */
export const EMPTY_LIST_KEY = 'empty';

interface RowFocus {
  /** The body of a ref callback: it returns the cleanup. */
  registerView: (key: string, view: View | null) => () => void;
  /** After the next change of `rowKeys`, focuses the row `key`, or its neighbor if it has gone. */
  followRow: (key: string) => void;
}

/** Returns `key` if it is still listed, or else the nearest of its former neighbors that is. */
function findFocusTarget(key: string, previousKeys: string[], keys: string[]): string {
  const index = previousKeys.indexOf(key);
  const candidates = [...previousKeys.slice(index), ...previousKeys.slice(0, index).reverse()];
  return candidates.find((candidate) => keys.includes(candidate)) ?? EMPTY_LIST_KEY;
}

/**
 * Moves the screen reader's focus when the row that it was on moves or leaves. `rowKeys` lists the
 * focusable rows in order, and must keep its identity until the list changes.
 */
export function useRowFocus(
  rowKeys: string[],
  scrollToKey: (key: string) => Promise<void>,
): RowFocus {
  const { screenReader } = useServices();
  const viewsRef = useRef(new Map<string, View | null>());
  const followedKeyRef = useRef<string | null>(null);
  const previousKeysRef = useRef(rowKeys);

  useEffect(() => {
    const previousKeys = previousKeysRef.current;
    const followedKey = followedKeyRef.current;
    previousKeysRef.current = rowKeys;
    if (followedKey === null || previousKeys === rowKeys) return;

    followedKeyRef.current = null;
    const targetKey = findFocusTarget(followedKey, previousKeys, rowKeys);
    // A row outside the viewport has no view until the list scrolls to it.
    void scrollToKey(targetKey).then(() => {
      const view = viewsRef.current.get(targetKey);
      if (view) screenReader.moveFocus(view);
    });
  }, [rowKeys, screenReader, scrollToKey]);

  const registerView = useCallback((key: string, view: View | null) => {
    const views = viewsRef.current;
    views.set(key, view);
    return () => {
      if (views.get(key) === view) views.delete(key);
    };
  }, []);

  const followRow = useCallback((key: string) => {
    followedKeyRef.current = key;
  }, []);

  return { registerView, followRow };
}
