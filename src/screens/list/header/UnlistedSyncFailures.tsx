import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { isReady, type Task } from '../../../domain/tasks/task';
import { useListState } from '../../../hooks/useApp';
import type { ListState } from '../../../store/listState';
import { selectFailingTaskIds } from '../../../store/syncSelectors';
import { SyncFailure } from '../../shared/SyncFailure';

function selectUnlistedFailingTasks(state: ListState): Task[] {
  return [...selectFailingTaskIds(state)]
    .flatMap((taskId) => state.tasks.get(taskId) ?? [])
    .filter((task) => !isReady(task, state.today));
}

/** Shows the tasks that cannot sync and have no row, because the failing change unlisted them. */
export function UnlistedSyncFailures(): ReactElement[] {
  const tasks = useListState(useShallow(selectUnlistedFailingTasks));
  return tasks.map((task) => (
    <View key={task.id}>
      <Card>
        <Text variant="row" color="textSecondary" numberOfLines={2}>
          {task.title}
        </Text>
      </Card>
      <SyncFailure task={task} />
    </View>
  ));
}
