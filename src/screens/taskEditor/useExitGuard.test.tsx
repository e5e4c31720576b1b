import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressByRole } from '../../../tests/support/screens/renderApp';
import { isEditorOpen, renderEditor, typeInto } from '../../../tests/support/screens/taskEditor';
import { TAB_ROLE } from '../../components/TabBar';

async function closeWithTitle(title: string) {
  const editor = await renderEditor('Buy milk');
  typeInto('Title', title);
  await pressByRole('button', 'Close');
  return editor;
}

test('closes without asking when nothing would be saved', async () => {
  await closeWithTitle('Buy milk ');
  expect(isEditorOpen()).toBe(false);
});

test('returns to the typed text with Keep editing', async () => {
  await closeWithTitle('Buy oat milk');
  await pressByRole('button', 'Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy oat milk');
});

test('asks again after Keep editing', async () => {
  await closeWithTitle('Buy oat milk');
  await pressByRole('button', 'Keep editing');
  await pressByRole('button', 'Close');
  expect(screen.getByRole('heading', { name: 'Save your changes?' })).toBeOnTheScreen();
});

test.each([
  ['Save changes', 'Buy oat milk'],
  ['Discard changes', 'Buy milk'],
])('%s leaves the title "%s"', async (label, expectedTitle) => {
  const { getStoredTask } = await closeWithTitle('Buy oat milk');
  await pressByRole('button', label);
  expect(getStoredTask().title).toBe(expectedTitle);
  expect(isEditorOpen()).toBe(false);
});

test('says why invalid changes cannot be saved', async () => {
  await closeWithTitle('');
  expect(screen.getByText('They can’t be saved yet. Give the task a title.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
});

test('asks after the native stack cancels a swipe back', async () => {
  await renderEditor('Buy milk');
  typeInto('Title', 'Buy oat milk');
  fireEvent(screen.getByRole('heading', { name: 'Edit task' }), 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });
  expect(screen.getByRole('heading', { name: 'Save your changes?' })).toBeOnTheScreen();
});

test('resumes a notification tap after the changes are saved', async () => {
  const { services, getStoredTask } = await renderEditor('Buy milk weekly', { completion: {} });
  typeInto('Title', 'Buy oat milk');
  await act(async () => services.push.emitTap({ kind: 'reminder' }));
  await pressByRole('button', 'Save changes');
  expect(getStoredTask().title).toBe('Buy oat milk');
  expect(screen.getByRole(TAB_ROLE, { name: 'List' })).toBeSelected();
});
