import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { formatCount } from '../../../domain/text/pluralize';
import { useClient, useFeedback, useListState } from '../../../hooks/useApp';
import { selectIsOffline } from '../../../store/syncSelectors';

function useConnectionAnnouncements(): void {
  const { listStore } = useClient();
  const feedback = useFeedback();
  useEffect(
    () =>
      listStore.subscribe((state, previousState) => {
        const isOffline = selectIsOffline(state);
        if (isOffline === selectIsOffline(previousState)) return;
        feedback.announceText(isOffline ? 'Offline. Your changes will sync later' : 'Back online');
      }),
    [listStore, feedback],
  );
}

export function OfflineIndicator(): ReactElement | null {
  const isOffline = useListState(selectIsOffline);
  const queueLength = useListState((state) => state.queue.length);
  useConnectionAnnouncements();
  if (!isOffline) return null;

  const hasQueue = queueLength > 0;
  return (
    <View
      accessible
      role="status"
      aria-label={hasQueue ? `Offline, ${formatCount(queueLength, 'change')} to sync` : 'Offline'}
    >
      <Badge
        size="large"
        tone="warning"
        icon="cloud-off"
        label={hasQueue ? `Offline · ${queueLength} to sync` : 'Offline'}
      />
    </View>
  );
}
