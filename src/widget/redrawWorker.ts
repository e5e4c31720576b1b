import type { TimeoutHandle } from '../services/platform';
import { createPlacementReporter } from './placementReporter';
import type { WidgetContext } from './widgetContext';
import { createWidgetModel } from './widgetModel';

/** Outlasts a row's completion animation. */
export const REDRAW_DELAY_MS = 500;

export interface RedrawWorker {
  /** Draws each placed widget whose model has changed, without the delay. It never rejects. */
  redrawWidgets(): Promise<void>;
  /** Makes the next redraw include `widgetId` even if its model is unchanged. */
  invalidateWidget(widgetId: number): void;
}

/** Keeps the placed widgets in step with both stores, for the life of the process. */
export function startRedrawWorker(context: WidgetContext): RedrawWorker {
  const { client, services, host } = context;
  const { listStore, preferencesStore } = client;
  const reportPlacement = createPlacementReporter(context);
  const drawnModels = new Map<number, string>();
  let lastRedraw = Promise.resolve();
  let isRedrawQueued = false;
  let timer: TimeoutHandle | undefined;

  async function drawChangedWidgets(): Promise<void> {
    isRedrawQueued = false;
    const [widgets] = await Promise.all([host.getPlacedWidgets(), client.loadStoredData()]);
    reportPlacement(widgets.length > 0);
    // A row that has left the widget must stay completed if the process is killed.
    await client.waitForWrites();
    for (const widget of widgets) {
      const model = createWidgetModel(listStore.getState(), preferencesStore.getState(), widget);
      const serializedModel = JSON.stringify(model);
      if (drawnModels.get(widget.widgetId) === serializedModel) continue;
      await host.drawWidget(widget.widgetId, model);
      drawnModels.set(widget.widgetId, serializedModel);
    }
  }

  function redrawWidgets(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (isRedrawQueued) return lastRedraw;
    isRedrawQueued = true;
    lastRedraw = lastRedraw.then(drawChangedWidgets).catch(services.crashReporter.reportError);
    return lastRedraw;
  }

  // React Native suspends timers in the background, which is when the widgets are visible.
  function scheduleRedraw(): void {
    if (host.isAppInForeground()) timer ??= setTimeout(() => void redrawWidgets(), REDRAW_DELAY_MS);
    else void redrawWidgets();
  }

  listStore.subscribe(scheduleRedraw);
  preferencesStore.subscribe(scheduleRedraw);
  host.onAppBackground(() => void redrawWidgets());
  return { redrawWidgets, invalidateWidget: (widgetId) => void drawnModels.delete(widgetId) };
}
