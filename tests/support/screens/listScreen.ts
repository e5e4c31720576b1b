import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { ListBuilder } from '../../../dev/sampleData/listBuilder';
import { COMPLETION_HOLD_MS } from '../../../src/screens/shared/useDisplayedItems';
import { advanceTime } from './renderApp';

export function addOneTaskPerSection(builder: ListBuilder) {
  builder.addTask('Book the boiler', { assignee: 'me' });
  builder.addTask('Return the parcel', { assignee: 'partner' });
  builder.addTask('Buy milk');
}

export function queryRow(title: string) {
  return screen.queryByRole('button', { name: new RegExp(`^${title}, assigned to`) });
}

/** Lets a completed row leave, and the other rows reach their new positions. */
export async function finishRowAnimations() {
  await advanceTime();
  await advanceTime(COMPLETION_HOLD_MS);
  await advanceTime(COMPLETION_HOLD_MS);
}

export function getAddField() {
  return screen.getByLabelText('Add a task');
}

export function typeDraft(text: string) {
  fireEvent.changeText(getAddField(), text);
}

export async function submitDraft(text?: string) {
  if (text !== undefined) typeDraft(text);
  fireEvent(getAddField(), 'submitEditing');
  await finishRowAnimations();
}

export function pressCircle(title: string) {
  fireEvent.press(screen.getByLabelText(`Complete ${title}`, { includeHiddenElements: true }));
}

/** Drags the row of `taskId` by `translationX` px and releases it. */
export async function swipeRow(taskId: string, translationX: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${taskId}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await finishRowAnimations();
}

export function getActionLabels(title: string): string[] {
  return queryRow(title)!.props.accessibilityActions.map(({ label }) => label);
}

/** Runs the custom action that the screen reader lists as `label`. */
export async function runRowAction(title: string, label: string) {
  const row = queryRow(title)!;
  const action = row.props.accessibilityActions.find((candidate) => candidate.label === label);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await finishRowAnimations();
}
