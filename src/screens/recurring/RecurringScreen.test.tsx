import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ListBuilder } from '../../../dev/sampleData/listBuilder';
import { addSampleTasks } from '../../../dev/sampleData/sampleList';
import {
  advanceTime,
  getTask,
  pressByRole,
  pressTab,
  renderApp,
} from '../../../tests/support/screens/renderApp';
import { DAY_MS, SECOND_MS } from '../../domain/dates/time';
import * as descriptions from '../shared/describeTask';

const SECOND_TAP_DELAY_MS = 250;

async function renderRecurring(buildList: (builder: ListBuilder) => void = addSampleTasks) {
  const app = await renderApp({ buildList });
  await pressTab('Recurring');
  return app;
}

function getRow(title: string) {
  return screen.getByRole('button', { name: new RegExp(`^${title}, assigned to`) });
}

async function runActionByName(title: string, actionName: string) {
  fireEvent(getRow(title), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(SECOND_MS);
}

/** The List stays mounted behind this tab with circles of its own, which come first. */
function pressRecurringCircle(title: string) {
  fireEvent.press(screen.getAllByLabelText(`Complete ${title}`, { hidden: true }).at(-1)!);
}

test('counts the tasks of each section', async () => {
  await renderRecurring();
  expect(screen.getByText('3 ready, 3 coming up')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Ready, 3' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Coming up, 3' })).toBeOnTheScreen();
});

test('reads the rows in the order of their due dates', async () => {
  await renderRecurring();
  const rows = screen.getAllByRole('button', { name: /, assigned to / });
  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Take the bins out, assigned to Sam, Every Tuesday, taking turns, due since yesterday, ready. Last done by you, 5 Jan',
    'Water plants, assigned to you, Every Wednesday and Sunday, ready. Last done by you, Sunday',
    'Change sheets, assigned to either of you, 2 weeks after done, ready. Not done yet',
    'Vacuum the stairs, assigned to either of you, Every Saturday, due on Saturday. Last done by Sam, Saturday',
    'Wash the towels, assigned to either of you, 10 days after done, due on 23 Jan. Last done by Sam, today',
    'Pay the rent, assigned to you, Every month on the 1st, due on 1 Feb. Last done by you, 1 Jan',
  ]);
});

test('moves a completed row to Coming up', async () => {
  await renderRecurring();
  pressRecurringCircle('Change sheets');
  await advanceTime(SECOND_MS);
  expect(getRow('Change sheets')).toHaveAccessibleName(/due on 27 Jan. Last done by you, today$/);
});

test('completes one occurrence for a double tap', async () => {
  const { client } = await renderRecurring();
  pressRecurringCircle('Water plants');
  await advanceTime(SECOND_TAP_DELAY_MS);
  pressRecurringCircle('Water plants');
  await advanceTime();
  expect(getTask(client, 'Water plants').nextDueAt).toBe('2027-01-17');
});

test('keeps a completed row in Ready for the length of a double tap', async () => {
  await renderRecurring();
  pressRecurringCircle('Water plants');
  await advanceTime(SECOND_TAP_DELAY_MS);
  expect(getRow('Water plants')).toHaveAccessibleName(/, ready\./);
});

test('hides the circle from the screen reader', async () => {
  await renderRecurring();
  expect(screen.queryByLabelText('Complete Water plants')).toBeNull();
});

test('moves a task to Ready at midnight', async () => {
  await renderRecurring((builder) => builder.completeTask(builder.addTask('Feed the fish daily')));
  await advanceTime(DAY_MS);
  await advanceTime(SECOND_MS);
  expect(getRow('Feed the fish')).toHaveAccessibleName(/ready. Last done by you, yesterday$/);
});

test('exposes the row actions to the screen reader', async () => {
  await renderRecurring();
  const actions: { label: string }[] = getRow('Vacuum the stairs').props.accessibilityActions;
  expect(actions.map(({ label }) => label)).toEqual([
    'Complete',
    'Assign to me',
    'Assign to partner',
    'Assign to either',
    'Delete',
    'Skip once',
    'Postpone until next week',
  ]);
});

test('announces a postponement by the screen reader', async () => {
  const { getAnnouncement } = await renderRecurring();
  await runActionByName('Water plants', 'tomorrow');
  expect(getAnnouncement()).toBe('You postponed “Water plants”. Back tomorrow. Undo is available');
});

test.each(['skip', 'delete'])('moves the screen reader focus after "%s"', async (actionName) => {
  const { services } = await renderRecurring();
  await runActionByName('Water plants', actionName);
  await advanceTime(SECOND_MS);
  expect(services.screenReader.moveFocus).toHaveBeenCalledTimes(1);
});

test('opens the editor of a tapped row', async () => {
  await renderRecurring();
  fireEvent.press(getRow('Pay the rent'));
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pay the rent');
});

test('fills the add field with a tapped example', async () => {
  await renderRecurring((builder) => builder.addTask('Buy milk'));
  await pressByRole('button', 'Water plants every Sunday');
  expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('Water plants every Sunday');
});

describe('with 200 tasks', () => {
  function addComingUpTasks(builder: ListBuilder) {
    for (let index = 0; index < 200; index++) {
      builder.completeTask(builder.addTask(`Chore ${index}, every Sunday`));
    }
  }

  test('mounts only the rows near the viewport', async () => {
    await renderRecurring(addComingUpTasks);
    expect(screen.getAllByLabelText(/, assigned to /).length).toBeLessThan(40);
  });

  test('renders only the row of a changed task', async () => {
    const { client } = await renderRecurring(addComingUpTasks);
    // Each render of a row describes its task once.
    const describeTask = jest.spyOn(descriptions, 'describeTask');
    act(() => void client.commands.editTask(getTask(client, 'Chore 2').id, { title: 'Mop' }));
    await advanceTime(SECOND_MS);
    const renderedTitles = new Set(describeTask.mock.calls.map(([task]) => task.title));
    expect(renderedTitles).toEqual(new Set(['Mop']));
  });
});
