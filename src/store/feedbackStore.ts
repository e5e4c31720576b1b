import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS } from '../domain/dates/time';
import type { AppliedOperation } from './taskCommands';

export const DEFAULT_SNACKBAR_DURATION_MS = 5 * SECOND_MS;

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarContent {
  /** A snackbar replaces only one of its own kind, so nothing displaces the Undo of a delete. */
  kind: 'message' | 'undo' | 'undoDelete';
  text: string;
  action?: SnackbarAction;
  /** The operations that an Undo reverts. */
  operations?: AppliedOperation[];
}

export interface SnackbarEntry extends SnackbarContent {
  id: number;
  /** Null for a snackbar that stays until it is dismissed. */
  durationMs: number | null;
}

export interface FeedbackActions {
  showSnackbar(content: SnackbarContent): void;
  dismissSnackbar(id: number): void;
  /** Shows `text` in a snackbar and announces it. */
  showMessage(text: string, action?: SnackbarAction): void;
  /** Speaks `text` through the screen reader. */
  announceText(text: string): void;
}

export interface FeedbackState {
  snackbars: SnackbarEntry[];
  announcement: { id: number; text: string } | null;
  isScreenReaderEnabled: boolean;
  snackbarDurationMs: number;
  actions: FeedbackActions;
}

export type FeedbackStore = StoreApi<FeedbackState>;

export function createFeedbackStore(): FeedbackStore {
  let lastId = 0;
  return createStore((setState, getState) => {
    const actions: FeedbackActions = {
      showSnackbar(content) {
        const { snackbars, isScreenReaderEnabled, snackbarDurationMs } = getState();
        const isPersistent = isScreenReaderEnabled && content.kind !== 'message';
        const durationMs = isPersistent ? null : snackbarDurationMs;
        const otherEntries = snackbars.filter((entry) => entry.kind !== content.kind);
        const entries = [{ ...content, id: ++lastId, durationMs }, ...otherEntries];
        // A message stays on top, so that an Undo does not move when the message comes or goes.
        const messages = entries.filter((entry) => entry.kind === 'message');
        const undoOffers = entries.filter((entry) => entry.kind !== 'message');
        setState({ snackbars: [...messages, ...undoOffers] });
      },
      dismissSnackbar(id) {
        setState({ snackbars: getState().snackbars.filter((entry) => entry.id !== id) });
      },
      showMessage(text, action) {
        actions.showSnackbar({ kind: 'message', text, action });
        actions.announceText(text);
      },
      announceText(text) {
        setState({ announcement: { id: ++lastId, text } });
      },
    };
    return {
      snackbars: [],
      announcement: null,
      isScreenReaderEnabled: false,
      snackbarDurationMs: DEFAULT_SNACKBAR_DURATION_MS,
      actions,
    };
  });
}
