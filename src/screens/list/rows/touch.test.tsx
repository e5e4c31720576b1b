import { fireEvent, screen } from '@testing-library/react-native';

import { MEMBER_ID, PARTNER_ID } from '../../../../tests/support/fixtures/factories';
import {
  addOneTaskPerSection,
  pressCircle,
  queryRow,
  swipeRow,
} from '../../../../tests/support/screens/listScreen';
import {
  advanceTime,
  getTask,
  pressByRole,
  renderApp,
} from '../../../../tests/support/screens/renderApp';

const RIGHT_PX = 120;
const LEFT_PX = -200;

async function renderList(options = {}) {
  const app = await renderApp({ buildList: addOneTaskPerSection, ...options });
  const swipeTask = (title, translationX) => swipeRow(getTask(app.client, title).id, translationX);
  async function deleteTask(title) {
    await swipeTask(title, LEFT_PX);
    await pressByRole('button', 'Delete');
  }
  return { ...app, swipeTask, deleteTask };
}

describe('the circle', () => {
  test('credits whoever taps it, whatever the assignee', async () => {
    const { partnerClient } = await renderList();

    pressCircle('Return the parcel');
    await advanceTime();

    expect(getTask(partnerClient, 'Return the parcel').completedBy).toBe(MEMBER_ID);
  });

  test('keeps the row on screen until its animation ends', async () => {
    await renderList();

    pressCircle('Buy milk');
    await advanceTime(100);

    expect(queryRow('Buy milk')).toBeOnTheScreen();
  });

  test('plays the success haptic', async () => {
    const { services } = await renderList();

    pressCircle('Buy milk');
    await advanceTime();

    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('completes one occurrence on a double tap', async () => {
    const { client } = await renderList({
      buildList: (list) => list.addTask('Feed the cat daily'),
    });

    pressCircle('Feed the cat');
    pressCircle('Feed the cat');
    await advanceTime();

    expect(getTask(client, 'Feed the cat').nextDueAt).toBe('2027-01-14');
  });
});

describe('a right swipe', () => {
  test('completes the task', async () => {
    const { swipeTask } = await renderList();

    await swipeTask('Buy milk', RIGHT_PX);

    expect(screen.getByText('Completed “Buy milk”')).toBeOnTheScreen();
    expect(queryRow('Buy milk')).toBeNull();
  });

  test('does nothing short of the threshold', async () => {
    const { client, swipeTask } = await renderList();

    await swipeTask('Buy milk', 40);

    expect(getTask(client, 'Buy milk').status).toBe('open');
  });

  test('plays a light haptic at the threshold', async () => {
    const { services, swipeTask } = await renderList();

    await swipeTask('Buy milk', RIGHT_PX);

    expect(services.haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });

  test('only closes a row that is open', async () => {
    const { client, swipeTask } = await renderList();
    await swipeTask('Buy milk', LEFT_PX);

    await swipeTask('Buy milk', 400);

    expect(getTask(client, 'Buy milk').status).toBe('open');
  });
});

describe('a left swipe', () => {
  test.each([
    ['Buy milk', 'Assign to me', MEMBER_ID],
    ['Buy milk', 'Assign to partner', PARTNER_ID],
    ['Book the boiler', 'Assign to either', 'either'],
  ])('on "%s" reveals "%s"', async (title, tileName, expectedAssignee) => {
    const { partnerClient, swipeTask } = await renderList();
    await swipeTask(title, LEFT_PX);

    await pressByRole('button', tileName);

    expect(getTask(partnerClient, title).assignee).toBe(expectedAssignee);
  });

  test('marks the current assignee', async () => {
    const { swipeTask } = await renderList();

    await swipeTask('Return the parcel', LEFT_PX);

    expect(screen.getByRole('button', { name: /^Assign/, selected: true })).toHaveAccessibleName(
      'Assign to partner',
    );
  });

  test('has no Them tile without a partner', async () => {
    const { swipeTask } = await renderList({ partnerName: null });

    await swipeTask('Buy milk', LEFT_PX);

    expect(screen.getAllByRole('button', { name: /^Assign to/ })).toHaveLength(2);
  });

  test('closes the row that was open', async () => {
    const { swipeTask } = await renderList();
    await swipeTask('Buy milk', LEFT_PX);

    await swipeTask('Book the boiler', LEFT_PX);

    expect(screen.getAllByRole('button', { name: 'Delete' })).toHaveLength(1);
  });

  test('does not open the editor with the press that ends it', async () => {
    const { swipeTask } = await renderList();
    await swipeTask('Buy milk', -20);

    fireEvent.press(queryRow('Buy milk')!);
    await advanceTime();

    expect(screen.queryByRole('heading', { name: 'Edit task' })).toBeNull();
  });
});

describe('Undo', () => {
  test('restores a deleted task unchanged', async () => {
    const { client, deleteTask } = await renderList();
    const { id, assignee, createdAt } = getTask(client, 'Return the parcel');
    await deleteTask('Return the parcel');

    await pressByRole('button', 'Undo');

    expect(getTask(client, 'Return the parcel')).toMatchObject({
      id,
      assignee,
      createdAt,
      status: 'open',
    });
  });

  test('reopens a completed task', async () => {
    const { partnerClient, swipeTask } = await renderList();
    await swipeTask('Buy milk', RIGHT_PX);

    await pressByRole('button', 'Undo');

    expect(getTask(partnerClient, 'Buy milk').status).toBe('open');
  });

  test('counts quick deletes together', async () => {
    const { deleteTask } = await renderList();
    await deleteTask('Buy milk');

    await deleteTask('Book the boiler');

    expect(screen.getByText('2 deleted')).toBeOnTheScreen();
  });

  test('restores the first of several quick deletes too', async () => {
    const { deleteTask } = await renderList();
    await deleteTask('Buy milk');
    await deleteTask('Book the boiler');

    await pressByRole('button', 'Undo');

    expect(queryRow('Buy milk')).toBeOnTheScreen();
  });

  test('of a delete survives a completion', async () => {
    const { deleteTask, swipeTask } = await renderList();
    await deleteTask('Buy milk');

    await swipeTask('Book the boiler', RIGHT_PX);

    expect(screen.getByText('Deleted “Buy milk”')).toBeOnTheScreen();
  });

  test.each([
    [4999, true],
    [5000, false],
  ])('is offered after %d ms: %s', async (elapsedMs, isOffered) => {
    await renderList();
    pressCircle('Buy milk');

    await advanceTime(elapsedMs);

    expect(screen.queryByRole('button', { name: 'Undo' }) !== null).toBe(isOffered);
  });

  test('says when a recurring task is back', async () => {
    await renderList({ buildList: (list) => list.addTask('Water plants every Sunday') });

    pressCircle('Water plants');
    await advanceTime();

    expect(screen.getByText('Completed “Water plants”. Back on Sunday')).toBeOnTheScreen();
  });
});
