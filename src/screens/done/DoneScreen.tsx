import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';

import { useFeedbackState, useListState, useServices } from '../../hooks/useApp';
import { useTaskActions } from '../../hooks/useTaskActions';
import type { TabRouteProps } from '../../navigation/routes';
import type { DoneEntry } from '../../store/doneSelectors';
import { LoadingList } from '../shared/LoadingList';
import { SlidingList } from '../shared/SlidingList';
import { TabScreen } from '../shared/TabScreen';
import { EMPTY_LIST_KEY, useRowFocus } from '../shared/useRowFocus';
import { DoneEmptyState } from './DoneEmptyState';
import { DayHeading, DoneHeader } from './DoneHeadings';
import { DoneRow } from './DoneRow';
import { useDoneItems } from './useDoneItems';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useHighlightedKey } from './useHighlightedKey';

export function DoneScreen({ route, navigation }: TabRouteProps<'Done'>): ReactElement {
  const actions = useTaskActions();
  const acceptTap = useDoubleTapGuard();
  const is24HourFormat = useServices().clock.is24HourFormat();
  const isLoadingList = useListState((state) => state.isLoadingList);
  const isScreenReaderEnabled = useFeedbackState((state) => state.isScreenReaderEnabled);
  const listRef = useRef<FlashListRef<string>>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const items = useDoneItems(listRef);
  const { keys, itemsByKey } = items;

  const scrollToKey = useCallback(
    async (key: string) => {
      const index = keys.indexOf(key);
      if (index >= 0) await listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    },
    [keys],
  );
  const entryKeys = useMemo(
    () => keys.filter((key) => itemsByKey.get(key)?.type === 'entry'),
    [keys, itemsByKey],
  );
  const { registerView, followRow } = useRowFocus(entryKeys, scrollToKey);
  const highlightedKey = useHighlightedKey(route.params, hasLayout ? entryKeys : [], scrollToKey);

  function clearTaskParameter(): void {
    if (route.params?.taskId) navigation.setParams({ taskId: undefined });
  }

  function uncompleteEntry({ task, completionId }: DoneEntry): void {
    // By a double tap's second touch, the next row's Untick is under the finger.
    if (!acceptTap()) return;
    clearTaskParameter();
    // Following scrolls the neighbor to the center, which would move the list under a finger.
    if (isScreenReaderEnabled) followRow(completionId);
    actions.uncompleteTask(task, completionId);
  }

  function renderItem({ item: key }: { item: string }): ReactElement | null {
    const item = itemsByKey.get(key);
    if (item === undefined) return null;
    if (item.type === 'heading') return <DayHeading date={item.date} />;
    return (
      <DoneRow
        ref={(view) => registerView(key, view)}
        entry={item.entry}
        is24HourFormat={is24HourFormat}
        isHighlighted={key === highlightedKey}
        onUncomplete={uncompleteEntry}
      />
    );
  }

  const emptyState = <DoneEmptyState ref={(view) => registerView(EMPTY_LIST_KEY, view)} />;
  return (
    <TabScreen title="Done">
      {(scrollProps) => (
        <SlidingList
          {...scrollProps}
          ref={listRef}
          items={items}
          getItemType={(key) => itemsByKey.get(key)?.type}
          renderItem={renderItem}
          ListHeaderComponent={<DoneHeader hasEntries={keys.length > 0} />}
          ListEmptyComponent={isLoadingList ? LoadingList : emptyState}
          onLoad={() => setHasLayout(true)}
          onScrollBeginDrag={clearTaskParameter}
        />
      )}
    </TabScreen>
  );
}
