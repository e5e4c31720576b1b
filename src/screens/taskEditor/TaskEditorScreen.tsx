import type { ReactElement } from 'react';

import { useListState } from '../../hooks/useApp';
import type { StackRouteProps } from '../../navigation/routes';
import { MissingTask } from './MissingTask';
import { TaskEditor } from './TaskEditor';

export function TaskEditorScreen({
  route,
  navigation,
}: StackRouteProps<'TaskEditor'>): ReactElement {
  const task = useListState((state) => state.tasks.get(route.params.taskId));

  function closeEditor(): void {
    navigation.goBack();
  }

  if (task === undefined) return <MissingTask onClose={closeEditor} />;
  return <TaskEditor key={task.id} task={task} onClose={closeEditor} />;
}
