import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useListState } from '../../hooks/useApp';
import type { TabRouteProps } from '../../navigation/routes';
import { selectRecurringSections } from '../../store/recurringSelectors';
import { LoadingList } from '../shared/LoadingList';
import { SlidingList } from '../shared/SlidingList';
import { TabScreen } from '../shared/TabScreen';
import { useDisplayedItems } from '../shared/useDisplayedItems';
import { EMPTY_LIST_KEY, useRowFocus } from '../shared/useRowFocus';
import { RecurringEmptyState } from './RecurringEmptyState';
import { RecurringHeader, RecurringSectionHeading } from './RecurringHeadings';
import { getRecurringKeys, parseRecurringKey } from './recurringItems';
import { RecurringRow } from './RecurringRow';

function getItemType(key: string): string {
  const { section, taskId } = parseRecurringKey(key);
  return taskId === null ? 'heading' : section;
}

export function RecurringScreen({ navigation }: TabRouteProps<'Recurring'>): ReactElement {
  const listRef = useRef<FlashListRef<string>>(null);
  const isLoadingList = useListState((state) => state.isLoadingList);
  const currentKeys = useListState(
    useShallow((state) => getRecurringKeys(selectRecurringSections(state))),
  );
  const items = useDisplayedItems(listRef, currentKeys);
  const { keys } = items;

  const taskIds = useMemo(() => keys.flatMap((key) => parseRecurringKey(key).taskId ?? []), [keys]);
  const scrollToTask = useCallback(
    async (taskId: string) => {
      const index = keys.findIndex((key) => parseRecurringKey(key).taskId === taskId);
      if (index >= 0) await listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    },
    [keys],
  );
  const { registerView, followRow } = useRowFocus(taskIds, scrollToTask);
  const openTask = useCallback(
    (taskId: string) => navigation.navigate('TaskEditor', { taskId }),
    [navigation],
  );

  function renderItem({ item: key }: { item: string }): ReactElement {
    const { section, taskId } = parseRecurringKey(key);
    if (taskId === null) return <RecurringSectionHeading section={section} />;
    return (
      <RecurringRow
        taskId={taskId}
        section={section}
        onOpen={openTask}
        followRow={followRow}
        registerView={registerView}
      />
    );
  }

  const emptyState = <RecurringEmptyState ref={(view) => registerView(EMPTY_LIST_KEY, view)} />;
  return (
    <TabScreen title="Recurring">
      {(scrollProps) => (
        <SlidingList
          {...scrollProps}
          ref={listRef}
          items={items}
          getItemType={getItemType}
          renderItem={renderItem}
          ListHeaderComponent={RecurringHeader}
          ListEmptyComponent={isLoadingList ? LoadingList : emptyState}
        />
      )}
    </TabScreen>
  );
}
