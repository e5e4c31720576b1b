import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Skeleton } from '../../components/Skeleton';
import { StackScreen } from '../../components/StackScreen';
import { useListState } from '../../hooks/useApp';

/** Stands in for the editor of a task that is not on the list, or has not loaded yet. */
export function MissingTask({ onClose }: { onClose: () => void }): ReactElement {
  const isLoadingList = useListState((state) => state.isLoadingList);
  return (
    <StackScreen title="Edit task" backVariant="close" onBack={onClose}>
      {isLoadingList ? (
        <View accessible role="progressbar" aria-label="Loading the task" className="gap-section">
          <Skeleton className="h-32 rounded-card" />
          <Skeleton className="h-touchTarget rounded-field" />
          <Skeleton className="h-20 rounded-card" />
        </View>
      ) : (
        <EmptyState
          illustration={<IconTile icon="search-off" />}
          title="This task isn’t on your list"
          message="It may have been finished or deleted."
          className="grow justify-center pb-24"
        >
          <Button label="Go back" variant="tonal" onPress={onClose} className="mt-5 min-w-40" />
        </EmptyState>
      )}
    </StackScreen>
  );
}
