import type { Preferences } from '../domain/preferences';
import type { ListState } from '../store/listState';
import type { ColorPreferences } from '../theme/createTheme';
import { getWidgetContent, getWidgetFilter, type WidgetContent } from './widgetContent';
import { getVisibleRowCount, type WidgetSize } from './widgetMetrics';

export interface PlacedWidget {
  widgetId: number;
  size: WidgetSize;
}

/** Everything that one widget draws, so equal models need no redraw. `rows` has those that fit. */
export interface WidgetModel extends WidgetContent {
  taskCount: number;
  size: WidgetSize;
  appearance: ColorPreferences & Pick<Preferences, 'mode'>;
}

export function createWidgetModel(
  state: ListState,
  preferences: Preferences,
  { widgetId, size }: PlacedWidget,
): WidgetModel {
  const { themeIndex, myColorIndex, partnerColorIndex, mode } = preferences;
  const content = getWidgetContent(state, getWidgetFilter(preferences, widgetId));
  const taskCount = content.rows.length;
  return {
    ...content,
    rows: content.rows.slice(0, getVisibleRowCount(size, taskCount)),
    taskCount,
    size,
    appearance: { themeIndex, myColorIndex, partnerColorIndex, mode },
  };
}
