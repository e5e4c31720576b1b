import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useTabBarInset } from '../../components/useTabBarInset';
import { useListState } from '../../hooks/useApp';
import type { TabRouteProps } from '../../navigation/routes';
import { SPACING } from '../../theme/scales';
import { TabScreen } from '../shared/TabScreen';
import { AddField, type AddFieldHandle } from './addField/AddField';
import { ListHeader } from './header/ListHeader';
import { ListDock } from './ListDock';
import { TaskList, type TaskListHandle } from './TaskList';
import { useListFilter } from './useListFilter';

export function ListScreen({ route, navigation }: TabRouteProps<'List'>): ReactElement {
  const taskListRef = useRef<TaskListHandle>(null);
  const addFieldRef = useRef<AddFieldHandle>(null);
  const revealTask = useCallback((taskId: string) => taskListRef.current?.revealTask(taskId), []);
  const { isFiltered, toggleFilter, actions, reportAddedTasks, showTask } =
    useListFilter(revealTask);
  // Until a joined list has loaded, its partner is unknown rather than absent.
  const isSolo = useListState((state) => state.session.partner === null && !state.isLoadingList);
  const title = isSolo ? 'My list' : 'Our list';

  const [dockHeight, setDockHeight] = useState(0);
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const bottomInset = Math.max(useTabBarInset(), keyboardHeight) + dockHeight + SPACING.gutter;

  const { taskId, draft } = route.params ?? {};
  useEffect(() => {
    if (taskId === undefined && draft === undefined) return;
    if (taskId !== undefined) showTask(taskId);
    if (draft !== undefined) addFieldRef.current?.startDraft(draft);
    navigation.setParams({ taskId: undefined, draft: undefined });
  }, [taskId, draft, showTask, navigation]);

  return (
    <TabScreen
      title={title}
      overlay={
        <ListDock onHeightChange={setDockHeight}>
          <AddField
            ref={addFieldRef}
            onType={() => taskListRef.current?.holdRows()}
            onAdd={reportAddedTasks}
          />
        </ListDock>
      }
    >
      {(scrollProps) => (
        <TaskList
          ref={taskListRef}
          isFiltered={isFiltered}
          actions={actions}
          header={
            <ListHeader
              title={title}
              isSolo={isSolo}
              isFiltered={isFiltered}
              onToggleFilter={toggleFilter}
            />
          }
          bottomInset={bottomInset}
          scrollProps={scrollProps}
          onClearFilter={toggleFilter}
        />
      )}
    </TabScreen>
  );
}
