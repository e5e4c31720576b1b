import { SECOND_MS } from '../domain/dates/time';
import type { WidgetFilter } from '../domain/preferences';
import { readCalendar } from '../store/listState';
import { startRedrawWorker } from './redrawWorker';
import type { CompletionTap } from './widgetActions';
import { selectHasList } from './widgetContent';
import type { WidgetContext } from './widgetContext';

/** Below the 15 s that expo-task-manager gives the task of a data-only push. */
const PULL_TIMEOUT_MS = 10 * SECOND_MS;
/** Together with `PULL_TIMEOUT_MS`, below the 30 s of the widget's headless task. */
export const PUSH_TIMEOUT_MS = 15 * SECOND_MS;
/** After a completion the next task takes its `rowIndex`, which ignores taps for this long. */
export const ROW_LOCK_DURATION_MS = 600;

/** Only `loadList` rejects. A method that waits for the network does so with a timeout. */
export interface WidgetController {
  /** Loads the stored data. It starts syncing only if a list exists, so it creates no account. */
  loadList(): Promise<void>;
  /** Pulls the partner's changes and redraws. `widgetId` is drawn even if nothing has changed. */
  refreshWidgets(widgetId?: number): Promise<void>;
  resizeWidget(): Promise<void>;
  removeWidget(widgetId: number): Promise<void>;
  completeTask(widgetId: number, tap: CompletionTap): Promise<void>;
  /** Call it after `loadList`. Resolves when the filter is stored and drawn, without the network. */
  setFilter(widgetId: number, filter: WidgetFilter): Promise<void>;
}

export function createWidgetController(context: WidgetContext): WidgetController {
  const { client, services, notifications, host } = context;
  const { listStore, preferencesStore, sync } = client;
  const { redrawWidgets, invalidateWidget } = startRedrawWorker(context);
  const lastTapTimesMs = new Map<string, number>();

  async function loadList(): Promise<void> {
    await client.loadStoredData();
    if (selectHasList(listStore.getState())) await client.start();
    // The client's midnight timer does not fire while the process is in the background.
    listStore.setState(readCalendar(services.clock));
  }

  /** React Native never marks a headless task as finished if it rejects. */
  async function runBackgroundTask(applyChange?: () => Promise<void> | void): Promise<void> {
    try {
      await loadList();
      await applyChange?.();
      await redrawWidgets();
      if (!selectHasList(listStore.getState())) return;
      await sync.pushChanges(PUSH_TIMEOUT_MS);
      await Promise.all([redrawWidgets(), notifications.flushReminders()]);
    } catch (error) {
      services.crashReporter.reportError(error);
    }
  }

  async function pullChanges(): Promise<void> {
    // In the foreground the listeners are live, and a pull would only reconnect them.
    if (!selectHasList(listStore.getState()) || host.isAppInForeground()) return;
    await Promise.all([redrawWidgets(), sync.pullChanges(PULL_TIMEOUT_MS)]);
  }

  function applyTap(widgetId: number, { taskId, occurrenceDate, rowIndex }: CompletionTap): void {
    const rowKey = `${widgetId}/${rowIndex}`;
    const nowMs = services.clock.getNowMs();
    if (Math.abs(nowMs - (lastTapTimesMs.get(rowKey) ?? 0)) < ROW_LOCK_DURATION_MS) return;
    lastTapTimesMs.set(rowKey, nowMs);
    client.commands.completeTask(taskId, occurrenceDate);
  }

  function removeFilter(widgetId: number): void {
    const widgetFilters = { ...preferencesStore.getState().widgetFilters };
    delete widgetFilters[widgetId];
    preferencesStore.setState({ widgetFilters });
  }

  return {
    loadList,
    refreshWidgets(widgetId) {
      if (widgetId !== undefined) invalidateWidget(widgetId);
      return runBackgroundTask(pullChanges);
    },
    resizeWidget: () => runBackgroundTask(),
    removeWidget: (widgetId) => runBackgroundTask(() => removeFilter(widgetId)),
    completeTask: (widgetId, tap) => runBackgroundTask(() => applyTap(widgetId, tap)),
    setFilter(widgetId, filter) {
      preferencesStore.setState(({ widgetFilters }) => ({
        widgetFilters: { ...widgetFilters, [widgetId]: filter },
      }));
      return redrawWidgets();
    },
  };
}
