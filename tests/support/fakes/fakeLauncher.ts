import { AppRegistry, AppState, type AppStateStatus } from 'react-native';

import pluginOptions from '../../../src/widget/pluginOptions.json';

// Import this module before anything that imports react-native-android-widget.

/** A node of the tree that the library sends to its native module. */
export interface NativeNode {
  type: string;
  props: Record<string, unknown>;
  children?: NativeNode[];
}

export const WIDGET_ID = 1;
export const LARGE_SIZE = { width: 350, height: 420 };

const widgetName = pluginOptions.widgets[0].name;
const widgetSizes = new Map<number, typeof LARGE_SIZE>();

export function getWidgetInfo(widgetId: number) {
  return { widgetName, widgetId, ...widgetSizes.get(widgetId) };
}

export const mockNativeModule = {
  drawWidgetById: jest.fn(),
  finishWidgetConfiguration: jest.fn(),
  getWidgetInfo: async (name: string) =>
    name === widgetName ? [...widgetSizes.keys()].map(getWidgetInfo) : [],
};

// The library stays real. It reads its native module once, while it loads.
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = mockNativeModule;
  return jest.requireActual('react-native-android-widget');
});

export const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation();
export const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();

beforeEach(() => {
  jest.clearAllMocks();
  widgetSizes.clear();
  AppState.currentState = 'background';
});

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  for (const [, handler] of jest.mocked(AppState.addEventListener).mock.calls) handler(state);
}

/** Runs the registered headless task with the data that RNWidgetProvider.java sends. */
export function runWidgetTask(widgetAction: string, widgetId = WIDGET_ID, clickData = {}) {
  const [, getTask] = registerHeadlessTask.mock.calls.findLast(
    ([key]) => key === 'RNWidgetBackgroundTask',
  )!;
  return getTask()({ ...getWidgetInfo(widgetId), widgetAction, ...clickData });
}

export function addWidget(size = LARGE_SIZE, widgetId = WIDGET_ID) {
  widgetSizes.set(widgetId, size);
  return runWidgetTask('WIDGET_ADDED', widgetId);
}

export function resizeWidget(size: typeof LARGE_SIZE) {
  widgetSizes.set(WIDGET_ID, size);
  return runWidgetTask('WIDGET_RESIZED');
}

export function removeWidget(widgetId = WIDGET_ID) {
  widgetSizes.delete(widgetId);
  return runWidgetTask('WIDGET_DELETED', widgetId);
}

export function getDrawing(widgetId = WIDGET_ID): { light: NativeNode; dark: NativeNode | null } {
  return mockNativeModule.drawWidgetById.mock.calls.findLast((call) => call[2] === widgetId)[0];
}

export function flattenTree(node: NativeNode): NativeNode[] {
  return [node, ...(node.children ?? []).flatMap(flattenTree)];
}

/** Returns each value of `propName` in the last drawing, in tree order. */
export function getDrawnValues(propName: string, widgetId = WIDGET_ID) {
  return flattenTree(getDrawing(widgetId).light).flatMap(({ props }) => props[propName] ?? []);
}

export function getDrawnTitles(widgetId = WIDGET_ID) {
  return getDrawnValues('accessibilityLabel', widgetId).flatMap(
    (label) => /^Complete (.*)/.exec(String(label))?.[1] ?? [],
  );
}

export function getClickArea(label: string) {
  const node = flattenTree(getDrawing().light).find(
    ({ props }) => props.accessibilityLabel === label,
  );
  if (!node) throw new Error(`The widget has no node with the label "${label}"`);
  return node.props;
}

export function tapClickArea({ clickAction, clickActionData }: NativeNode['props']) {
  const clickData = { clickAction, clickActionData: JSON.stringify(clickActionData) };
  return runWidgetTask('WIDGET_CLICK', WIDGET_ID, clickData);
}

export function tapComplete(title: string) {
  return tapClickArea(getClickArea(`Complete ${title}`));
}
