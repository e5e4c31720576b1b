import { useEffect, useEffectEvent, useState } from 'react';

import { HIGHLIGHT_DURATION_MS } from '../../components/RowHighlight';
import { useListState } from '../../hooks/useApp';
import type { TabRoutes } from '../../navigation/routes';

/**
 * Scrolls to the latest completion of `params.taskId`, and returns its key while it is highlighted.
 * A notification can arrive before its completion has synced, so a later one is revealed too.
 */
export function useHighlightedKey(
  params: TabRoutes['Done'],
  listedKeys: readonly string[],
  scrollToKey: (key: string) => Promise<void>,
): string | null {
  const [highlightedKey, setHighlightedKey] = useState<string | null>(null);
  const completionId = useListState((state) =>
    params?.taskId ? state.tasks.get(params.taskId)?.completionId : null,
  );
  const targetKey = listedKeys.find((key) => key === completionId);

  const revealRow = useEffectEvent((key: string) => {
    void scrollToKey(key).then(() => setHighlightedKey(key));
  });

  // Each navigation creates new `params`, so the same task can be revealed again.
  useEffect(() => {
    if (targetKey !== undefined) revealRow(targetKey);
  }, [targetKey, params]);

  useEffect(() => {
    if (highlightedKey === null) return;
    const timer = setTimeout(() => setHighlightedKey(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedKey]);

  return highlightedKey;
}
