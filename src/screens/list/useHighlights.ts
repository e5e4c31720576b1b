import { useCallback, useEffect, useState } from 'react';

import { HIGHLIGHT_DURATION_MS } from '../../components/RowHighlight';
import { useClient } from '../../hooks/useApp';

export type HighlightColor = 'accent' | 'partner';

interface Highlights {
  colorsByTaskId: ReadonlyMap<string, HighlightColor>;
  highlightTasks: (taskIds: readonly string[], color: HighlightColor) => void;
}

const NO_HIGHLIGHTS: Highlights['colorsByTaskId'] = new Map();

/** Tracks the rows that are briefly tinted. The partner's changes are tinted as they arrive. */
export function useHighlights(): Highlights {
  const { listStore } = useClient();
  const [colorsByTaskId, setColorsByTaskId] = useState(NO_HIGHLIGHTS);

  const highlightTasks = useCallback((taskIds: readonly string[], color: HighlightColor) => {
    if (taskIds.length === 0) return;
    const entries = taskIds.map((taskId) => [taskId, color] as const);
    setColorsByTaskId((colors) => new Map([...colors, ...entries]));
  }, []);

  useEffect(
    () =>
      listStore.subscribe(({ remotelyChangedTaskIds }, previousState) => {
        if (remotelyChangedTaskIds === previousState.remotelyChangedTaskIds) return;
        highlightTasks(remotelyChangedTaskIds, 'partner');
      }),
    [listStore, highlightTasks],
  );

  useEffect(() => {
    if (colorsByTaskId === NO_HIGHLIGHTS) return;
    const timer = setTimeout(() => setColorsByTaskId(NO_HIGHLIGHTS), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [colorsByTaskId]);

  return { colorsByTaskId, highlightTasks };
}
