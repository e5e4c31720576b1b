import { createWidgetDevice, startHeadlessProcess } from '../../tests/support/devices/widgetDevice';
import {
  addWidget,
  getDrawing,
  getDrawnTitles,
  getDrawnValues,
  LARGE_SIZE,
  mockNativeModule,
  removeWidget,
  runWidgetTask,
  setAppState,
  tapComplete,
  WIDGET_ID,
} from '../../tests/support/fakes/fakeLauncher';
import { DAY_MS } from '../domain/dates/time';
import { clearSession } from '../store/sessionTransitions';
import { THEMES } from '../theme/palettes';
import { REDRAW_DELAY_MS } from './redrawWorker';

const { drawWidgetById } = mockNativeModule;

function waitForRedraw() {
  return jest.advanceTimersByTimeAsync(REDRAW_DELAY_MS);
}

async function openAppWithWidget() {
  const widgetDevice = await createWidgetDevice();
  await addWidget();
  await waitForRedraw();
  setAppState('active');
  drawWidgetById.mockClear();
  const { client, services, getServerTask } = widgetDevice;

  function signOut() {
    return client.sync.runWhileStopped(async () => {
      await services.auth.signOut();
      client.listStore.setState(clearSession);
    });
  }

  return { ...widgetDevice, milkTaskId: getServerTask('Buy milk').id, signOut };
}

describe('with the app open', () => {
  test('draws nothing during the animation of a change', async () => {
    const { client, milkTaskId } = await openAppWithWidget();

    client.commands.completeTask(milkTaskId, null);
    await jest.advanceTimersByTimeAsync(REDRAW_DELAY_MS - 1);

    expect(drawWidgetById).not.toHaveBeenCalled();
  });

  test('draws a burst of changes once', async () => {
    const { client, milkTaskId } = await openAppWithWidget();

    for (const title of ['Buy oats', 'Buy eggs']) client.commands.editTask(milkTaskId, { title });
    await waitForRedraw();

    expect(drawWidgetById).toHaveBeenCalledTimes(1);
    expect(getDrawnTitles()).toContain('Buy eggs');
  });

  test('skips a change that the widget does not show', async () => {
    const { client, milkTaskId } = await openAppWithWidget();

    client.commands.editTask(milkTaskId, { notes: 'Two pints' });
    await waitForRedraw();

    expect(drawWidgetById).not.toHaveBeenCalled();
  });

  test('draws a pending change as soon as the app leaves the foreground', async () => {
    const { client, milkTaskId } = await openAppWithWidget();
    client.commands.completeTask(milkTaskId, null);
    await jest.advanceTimersByTimeAsync(0);

    setAppState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(getDrawnTitles()).not.toContain('Buy milk');
  });

  test('draws a synced change in the background without a timer', async () => {
    const { partnerClient, milkTaskId } = await openAppWithWidget();
    setAppState('background');
    await jest.advanceTimersByTimeAsync(0);

    partnerClient.commands.deleteTask(milkTaskId);
    await jest.advanceTimersByTimeAsync(0);

    expect(getDrawnTitles()).not.toContain('Buy milk');
  });

  test('follows the partner’s name', async () => {
    const { partnerClient } = await openAppWithWidget();

    partnerClient.updateProfile({ displayName: 'Alex' });
    await waitForRedraw();

    expect(getDrawnValues('accessibilityLabel')).toContain('Return the parcel, assigned to Alex');
  });

  test('follows the theme', async () => {
    const { client } = await openAppWithWidget();

    client.preferencesStore.setState({ themeIndex: 2 });
    await waitForRedraw();

    expect(getDrawing().dark?.props.backgroundColor).toBe(THEMES[2].dark.surface);
  });

  test('clears the tasks on sign-out', async () => {
    const { signOut } = await openAppWithWidget();

    await signOut();
    await waitForRedraw();

    expect(getDrawnTitles()).toEqual([]);
  });

  test('clears the tasks on leaving the list', async () => {
    const { server } = await openAppWithWidget();

    server.writeMember('maya', { listId: 'solo-list' });
    await waitForRedraw();

    expect(getDrawnValues('text')).toEqual(['All tasks', 'All done']);
  });

  test('shows that a joined list is loading', async () => {
    const { server, device } = await openAppWithWidget();
    device.network.injectFault({ requestDelayMs: Infinity });

    server.writeMember('maya', { listId: 'joined-list' });
    await waitForRedraw();

    expect(getDrawnValues('text')).toEqual(['All tasks', 'Loading your list…']);
  });
});

describe('with the app closed', () => {
  test.each(['push', 'periodic update'])('pulls the partner’s change on a %s', async (trigger) => {
    const { client, device, partnerClient, milkTaskId } = await openAppWithWidget();
    setAppState('background');
    client.stop();
    partnerClient.commands.editTask(milkTaskId, { title: 'Buy oat milk' });
    await jest.advanceTimersByTimeAsync(0);
    const { push } = startHeadlessProcess(device).services;

    await (trigger === 'push' ? push.emitWidgetRefresh() : runWidgetTask('WIDGET_UPDATE'));

    expect(getDrawnTitles()).toContain('Buy oat milk');
  });

  test('shows a task that came due while timers were suspended, offline too', async () => {
    const { device } = await createWidgetDevice();
    await addWidget();
    await tapComplete('Water plants');
    device.network.setConnected(false);
    device.clockSettings.skewMs = DAY_MS;

    void runWidgetTask('WIDGET_UPDATE');
    await jest.advanceTimersByTimeAsync(0);

    expect(getDrawnTitles()).toContain('Water plants');
  });

  test('redraws an unchanged widget when the system asks', async () => {
    await createWidgetDevice();
    await addWidget();

    await runWidgetTask('WIDGET_UPDATE');

    expect(drawWidgetById).toHaveBeenCalledTimes(2);
  });
});

describe('placement', () => {
  test.each([
    [[], true],
    [[WIDGET_ID], true],
    [[WIDGET_ID, 2], false],
  ])('removing %j of two widgets leaves hasWidget %s', async (removedIds, expected) => {
    const { server } = await createWidgetDevice();
    await Promise.all([addWidget(), addWidget(LARGE_SIZE, 2)]);

    for (const widgetId of removedIds) await removeWidget(widgetId);

    expect(server.members.get('maya')?.hasWidget).toBe(expected);
  });

  test('uploads hasWidget only when it changes', async () => {
    const { client, device } = await openAppWithWidget();
    client.stop();
    const updateProfile = jest.spyOn(device.services.database, 'updateProfile');
    startHeadlessProcess(device);

    await runWidgetTask('WIDGET_UPDATE');
    await waitForRedraw();

    expect(updateProfile).not.toHaveBeenCalled();
  });

  test('sets hasWidget for the member that follows a sign-out', async () => {
    const { server, signOut } = await openAppWithWidget();

    await signOut();
    await waitForRedraw();

    expect(server.members.get('maya2')?.hasWidget).toBe(true);
  });

  test('leaves a hasWidget that another phone has cleared', async () => {
    const { server } = await openAppWithWidget();

    server.writeMember('maya', { hasWidget: false });
    await waitForRedraw();

    expect(server.members.get('maya')?.hasWidget).toBe(false);
  });

  test('restores hasWidget when the app returns to the foreground', async () => {
    const { server, device } = await openAppWithWidget();
    server.writeMember('maya', { hasWidget: false });
    await waitForRedraw();

    device.enterForeground();
    await waitForRedraw();

    expect(server.members.get('maya')?.hasWidget).toBe(true);
  });

  test('removes the filter with its widget', async () => {
    const { client } = await openAppWithWidget();
    client.preferencesStore.setState({ widgetFilters: { [WIDGET_ID]: 'mine', 2: 'theirs' } });

    await removeWidget();

    expect(client.preferencesStore.getState().widgetFilters).toEqual({ 2: 'theirs' });
  });
});
