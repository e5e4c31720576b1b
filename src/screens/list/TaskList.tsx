import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { useListState } from '../../hooks/useApp';
import type { TaskActions } from '../../hooks/useTaskActions';
import { selectTaskSections } from '../../store/taskSelectors';
import { SlidingList } from '../shared/SlidingList';
import type { TabScrollProps } from '../shared/TabScreen';
import { useDisplayedItems, type RowHold } from '../shared/useDisplayedItems';
import { EMPTY_LIST_KEY, useRowFocus } from '../shared/useRowFocus';
import { EmptyList } from './EmptyList';
import { getItemKeys, isSectionKey } from './itemKeys';
import { SectionHeading } from './rows/SectionHeading';
import { TaskRow, type RowCallbacks } from './rows/TaskRow';
import { useHighlights } from './useHighlights';

export interface TaskListHandle extends Pick<RowHold, 'holdRows'> {
  /** Highlights the task, and scrolls to it as soon as it is listed. */
  revealTask(taskId: string): void;
}

interface TaskListProps {
  isFiltered: boolean;
  actions: TaskActions;
  header: ReactElement;
  /** The height in px that the add field, the tab bar and the keyboard cover. */
  bottomInset: number;
  scrollProps: TabScrollProps;
  onClearFilter: () => void;
  ref: Ref<TaskListHandle>;
}

function getItemType(key: string): string {
  return isSectionKey(key) ? 'heading' : 'task';
}

export function TaskList(props: TaskListProps): ReactElement {
  const { isFiltered, actions, header, bottomInset, scrollProps, onClearFilter, ref } = props;
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<string>>(null);
  const currentKeys = useListState(
    useShallow((state) => getItemKeys(selectTaskSections(state), isFiltered)),
  );
  const items = useDisplayedItems(listRef, currentKeys);
  const { keys, holdRows, releaseRows } = items;
  const { colorsByTaskId, highlightTasks } = useHighlights();
  const [swipedTaskId, setSwipedTaskId] = useState<string | null>(null);
  const scrollTargetRef = useRef<string | null>(null);

  const scrollToKey = useCallback(
    async (key: string) => {
      const index = keys.indexOf(key);
      if (index < 0) return;
      const position = { index, viewPosition: 1, viewOffset: bottomInset };
      await listRef.current?.scrollToIndex({ ...position, animated: !isMotionReduced });
    },
    [keys, bottomInset, isMotionReduced],
  );
  const taskIds = useMemo(() => keys.filter((key) => !isSectionKey(key)), [keys]);
  const { registerView, followRow } = useRowFocus(taskIds, scrollToKey);

  useImperativeHandle(ref, () => ({
    holdRows,
    revealTask(taskId) {
      releaseRows();
      scrollTargetRef.current = taskId;
      highlightTasks([taskId], 'accent');
    },
  }));

  useEffect(() => {
    const taskId = scrollTargetRef.current;
    if (taskId === null || !keys.includes(taskId) || !colorsByTaskId.has(taskId)) return;
    scrollTargetRef.current = null;
    void scrollToKey(taskId);
  }, [keys, colorsByTaskId, scrollToKey]);

  useEffect(() => navigation.addListener('blur', () => setSwipedTaskId(null)), [navigation]);

  const callbacks = useMemo(
    (): RowCallbacks => ({
      actions,
      registerView,
      followRow,
      openTask: (taskId) => navigation.navigate('TaskEditor', { taskId }),
      startSwipe: setSwipedTaskId,
      endSwipe(openTaskId) {
        setSwipedTaskId(openTaskId);
        releaseRows();
      },
    }),
    [actions, registerView, followRow, navigation, releaseRows],
  );

  function renderItem({ item: key }: { item: string }): ReactElement {
    if (isSectionKey(key)) return <SectionHeading assignee={key} />;
    return (
      <TaskRow
        taskId={key}
        isSwiped={key === swipedTaskId}
        highlightColor={colorsByTaskId.get(key)}
        callbacks={callbacks}
      />
    );
  }

  return (
    <SlidingList
      {...scrollProps}
      ref={listRef}
      items={items}
      getItemType={getItemType}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyList
          ref={(view) => registerView(EMPTY_LIST_KEY, view)}
          isFiltered={isFiltered}
          onClearFilter={onClearFilter}
        />
      }
      ListFooterComponent={<View style={{ height: bottomInset }} />}
      contentContainerStyle={[scrollProps.contentContainerStyle, { paddingBottom: 0 }]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => setSwipedTaskId(null)}
    />
  );
}
