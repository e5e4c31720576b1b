import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useListState } from '../../hooks/useApp';
import { useDisplayedItems, type DisplayedItems, type ListRef } from '../shared/useDisplayedItems';
import { selectDoneItems, type DoneItem } from './doneItems';

interface DoneItems extends DisplayedItems {
  itemsByKey: ReadonlyMap<string, DoneItem>;
}

/** Returns the displayed items. One that has left the store stays for as long as its key does. */
export function useDoneItems(listRef: ListRef): DoneItems {
  const currentItems = useListState(selectDoneItems);
  const currentKeys = useListState(useShallow((state) => [...selectDoneItems(state).keys()]));
  const displayedItems = useDisplayedItems(listRef, currentKeys);
  const [itemsByKey, setItemsByKey] = useState(currentItems);
  if (displayedItems.keys === currentKeys && itemsByKey !== currentItems) {
    setItemsByKey(currentItems);
  }
  return { ...displayedItems, itemsByKey };
}
