import { fireEvent, screen } from '@testing-library/react-native';

import { createWeekdayRule } from '../../../tests/support/fixtures/repeatRules';
import { pressByRole } from '../../../tests/support/screens/renderApp';
import { isEditorOpen, renderEditor, typeInto } from '../../../tests/support/screens/taskEditor';
import { DAY_MS } from '../../domain/dates/time';

describe('Save', () => {
  test('sends only the changed field', async () => {
    const { editTask, taskId } = await renderEditor('Water plants every week');
    typeInto('Notes', ' Use rainwater ');
    await pressByRole('button', 'Save');
    expect(editTask.mock.calls).toStrictEqual([[taskId, { notes: 'Use rainwater' }]]);
  });

  test('hands the task to the chosen member', async () => {
    const { getStoredTask } = await renderEditor('Buy milk');
    await pressByRole('radio', 'Sam');
    await pressByRole('button', 'Save');
    expect(getStoredTask().assignee).toBe('sam');
  });

  test('closes the editor with an announcement', async () => {
    const { getAnnouncement } = await renderEditor('Buy milk');
    typeInto('Title', 'Buy oat milk');
    await pressByRole('button', 'Save');
    expect(isEditorOpen()).toBe(false);
    expect(getAnnouncement()).toBe('Saved “Buy oat milk”');
  });

  test('sends nothing for an unchanged form', async () => {
    const { editTask } = await renderEditor('Pay the rent every month');
    await pressByRole('button', 'Save');
    expect(editTask).not.toHaveBeenCalled();
    expect(isEditorOpen()).toBe(false);
  });

  test('keeps the due date of a renamed task', async () => {
    const { getStoredTask } = await renderEditor('Mop every 2 weeks', {
      ageMs: 5 * DAY_MS,
      completion: { ageMs: 2 * DAY_MS },
    });
    typeInto('Title', 'Mop the hall');
    await pressByRole('button', 'Save');
    expect(getStoredTask()).toMatchObject({ title: 'Mop the hall', nextDueAt: '2027-01-22' });
  });
});

describe('invalid input', () => {
  test.each([
    ['Title', 'Give the task a title.', ''],
    ['Title', 'A title can have up to 200 characters.', 'a'.repeat(201)],
    ['Notes', 'Notes can have up to 2,000 characters.', 'a'.repeat(2001)],
    ['Interval', 'Enter a whole number from 1 to 99.', '100'],
  ])('stays in %s under the error "%s"', async (label, message, text) => {
    const { editTask } = await renderEditor('Water plants every Sunday');
    typeInto(label, text);
    await pressByRole('button', 'Save');
    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(editTask).not.toHaveBeenCalled();
  });

  test('shows no error for a title that is cleared for retyping', async () => {
    await renderEditor('Buy milk');
    typeInto('Title', '');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('shows a limit as soon as it is exceeded', async () => {
    await renderEditor('Buy milk');
    typeInto('Title', 'a'.repeat(201));
    expect(screen.getByRole('alert', { name: /up to 200/ })).toBeOnTheScreen();
  });
});

describe('a repeat phrase in the title', () => {
  test('becomes the rule on Save', async () => {
    const { editTask, taskId } = await renderEditor('Buy milk');
    typeInto('Title', 'Buy milk every Friday');
    await pressByRole('button', 'Save');
    expect(editTask).toHaveBeenCalledWith(taskId, { repeat: createWeekdayRule([5]) });
  });

  test('moves to the repeat controls on Return', async () => {
    await renderEditor('Buy milk');
    typeInto('Title', 'Buy milk every Friday');
    fireEvent(screen.getByLabelText('Title'), 'submitEditing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy milk');
    expect(screen.getByRole('checkbox', { name: 'Friday' })).toBeChecked();
  });

  test('stays as text after a tap on its badge', async () => {
    const { editTask, taskId } = await renderEditor('Ask about yoga');
    typeInto('Title', 'Ask about yoga on Mondays');
    await pressByRole('button', /Keep as text/);
    await pressByRole('button', 'Save');
    expect(editTask).toHaveBeenCalledWith(taskId, { title: 'Ask about yoga on Mondays' });
  });
});
