import { useEffect } from 'react';

import { useClient, useFeedbackStore } from './useApp';

/** Removes every Undo when the member leaves the list that its operations belong to. */
export function useUndoScope(): void {
  const { listStore } = useClient();
  const feedbackStore = useFeedbackStore();
  useEffect(
    () =>
      listStore.subscribe(({ session }, previousState) => {
        const previousMember = previousState.session.member;
        if (previousMember === null || previousMember.listId === session.member?.listId) return;
        const snackbars = feedbackStore
          .getState()
          .snackbars.filter(({ kind }) => kind === 'message');
        feedbackStore.setState({ snackbars });
      }),
    [listStore, feedbackStore],
  );
}
