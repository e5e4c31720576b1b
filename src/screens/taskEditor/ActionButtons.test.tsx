import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressByRole } from '../../../tests/support/screens/renderApp';
import { isEditorOpen, renderEditor, typeInto } from '../../../tests/support/screens/taskEditor';

test('completes a one-off task', async () => {
  const { getStoredTask } = await renderEditor('Buy milk');
  await pressByRole('button', 'Complete');
  expect(getStoredTask()).toMatchObject({ status: 'done', completedBy: 'maya' });
  expect(isEditorOpen()).toBe(false);
});

test('completes a coming-up task with Done early', async () => {
  const { getStoredTask } = await renderEditor('Water plants every Sunday', {
    completion: { actor: 'partner' },
  });
  await pressByRole('button', 'Done early');
  expect(getStoredTask()).toMatchObject({ nextDueAt: '2027-01-24', lastDoneBy: 'maya' });
});

test('skips an occurrence without giving credit', async () => {
  const { getStoredTask } = await renderEditor('Water plants every Sunday');
  await pressByRole('button', 'Skip once');
  expect(getStoredTask()).toMatchObject({ nextDueAt: '2027-01-17', lastDoneBy: null });
});

test('skips to the next date of an unsaved rule', async () => {
  const { getStoredTask } = await renderEditor('Water plants every Sunday');
  await pressByRole('checkbox', 'Friday');
  await pressByRole('button', 'Skip once');
  expect(getStoredTask().nextDueAt).toBe('2027-01-15');
});

test('skips one occurrence for a double tap', async () => {
  const { getStoredTask } = await renderEditor('Feed the fish every day');
  typeInto('Notes', 'A pinch');
  const button = screen.getByRole('button', { name: 'Skip once' });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
  expect(getStoredTask().nextDueAt).toBe('2027-01-14');
});

test.each([
  ['Tomorrow, Thu 14 Jan', '2027-01-14'],
  ['In three days, Sat 16 Jan', '2027-01-16'],
  ['Next week, Wed 20 Jan', '2027-01-20'],
])('postpones with "%s"', async (label, postponedUntil) => {
  const { getStoredTask } = await renderEditor('Pay the rent every month');
  await pressByRole('button', 'Postpone');
  await pressByRole('button', label);
  expect(getStoredTask()).toMatchObject({ postponedUntil, nextDueAt: '2027-01-13' });
});

test('hides Postpone when no option is later than the due date', async () => {
  await renderEditor('Pay the rent every month', { completion: {} });
  expect(screen.queryByRole('button', { name: 'Postpone' })).toBeNull();
});

test('offers no rescheduling for a one-off task', async () => {
  await renderEditor('Buy milk');
  expect(screen.queryByRole('button', { name: /Skip once|Postpone/ })).toBeNull();
});

test.each([[['Complete']], [['Skip once']], [['Postpone', 'Tomorrow']]])(
  'saves typed text before %j',
  async (labels) => {
    const { getStoredTask } = await renderEditor('Water plants every Sunday');
    typeInto('Notes', 'Use rainwater');
    for (const label of labels) await pressByRole('button', label);
    expect(getStoredTask().notes).toBe('Use rainwater');
  },
);

test('does not complete while the form is invalid', async () => {
  const { getStoredTask } = await renderEditor('Buy milk');
  typeInto('Title', '');
  await pressByRole('button', 'Complete');
  expect(getStoredTask().status).toBe('open');
  expect(screen.getByRole('alert', { name: 'Give the task a title.' })).toBeOnTheScreen();
});

test('deletes a task whose title was cleared', async () => {
  const { getStoredTask } = await renderEditor('Buy milk');
  typeInto('Title', '');
  await pressByRole('button', 'Delete');
  expect(getStoredTask()).toMatchObject({ status: 'deleted', title: 'Buy milk' });
});

test('restores the typed text with the Undo of a delete', async () => {
  const { getStoredTask } = await renderEditor('Buy milk');
  typeInto('Notes', 'Semi-skimmed');
  await pressByRole('button', 'Delete');
  await pressByRole('button', /^Undo/);
  expect(getStoredTask()).toMatchObject({ status: 'open', notes: 'Semi-skimmed' });
});
