import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import type { Task } from '../../domain/tasks/task';
import { quoteTitle } from '../../hooks/operationMessages';
import { useClient, useFeedback, useListState } from '../../hooks/useApp';
import { selectFailingTaskIds } from '../../store/syncSelectors';

/** Offers Retry and Discard under a task whose change the server keeps refusing. */
export function SyncFailure({ task }: { task: Task }): ReactElement | null {
  const { sync, commands } = useClient();
  const feedback = useFeedback();
  const isFailing = useListState((state) => selectFailingTaskIds(state).has(task.id));
  if (!isFailing) return null;

  function retrySync(): void {
    sync.retryNow();
    feedback.showMessage(`Trying ${quoteTitle(task.title)} again`);
  }

  function discardChange(): void {
    commands.discardOperations(task.id);
    feedback.showMessage(`Discarded your change to ${quoteTitle(task.title)}`);
  }

  return (
    <View className="mx-card flex-row flex-wrap items-center gap-x-4 rounded-b-field bg-dangerContainer px-3">
      <View
        accessible
        role="alert"
        aria-label={`${task.title} can’t sync`}
        className="grow flex-row items-center gap-1.5"
      >
        <Icon name="sync-problem" size={18} color="danger" />
        <Text variant="secondary" color="danger">
          Can’t sync
        </Text>
      </View>
      <TextLink label="Retry" color="danger" onPress={retrySync} />
      <TextLink
        label="Discard"
        accessibilityLabel="Discard change"
        color="danger"
        onPress={discardChange}
      />
    </View>
  );
}
