import { createNotificationDevice } from '../../../tests/support/devices/notificationDevice';
import { createTaskFields } from '../../../tests/support/fixtures/factories';
import { createWeekdayRule } from '../../../tests/support/fixtures/repeatRules';
import { DEFAULT_PROFILE } from '../../domain/members/member';
import { RESCHEDULE_DELAY_MS } from './reminderWorker';

const WEDNESDAY = '2027-01-13';
const SUNDAY_TASK = createTaskFields({ repeat: createWeekdayRule([0]) });

beforeEach(() => jest.useFakeTimers({ now: Date.parse(`${WEDNESDAY}T07:00Z`) }));
afterEach(() => jest.clearAllTimers());

/** Starts a phone that has never been online, with the reminder on and a task due today. */
async function startDevice() {
  const environment = createNotificationDevice();
  const { device, client, controller, services } = environment;
  device.network.setConnected(false);
  await controller.start();
  client.preferencesStore.setState({ isReminderEnabled: true });
  const [taskId] = client.commands.addTasks([SUNDAY_TASK]);
  await jest.advanceTimersByTimeAsync(RESCHEDULE_DELAY_MS);
  const { setReminders } = services.reminders;

  async function getFirstReminderMs() {
    await jest.advanceTimersByTimeAsync(RESCHEDULE_DELAY_MS);
    return setReminders.mock.lastCall[0][0];
  }

  return { ...environment, taskId, setReminders, getFirstReminderMs };
}

test('schedules no reminder by default', async () => {
  const { client, controller, services } = createNotificationDevice();
  await controller.start();

  client.commands.addTasks([SUNDAY_TASK]);
  await controller.flushReminders();

  expect(services.reminders.setReminders.mock.calls).toEqual([[[]]]);
});

test('reminds on the day that a task is due', async () => {
  const { getFirstReminderMs } = await startDevice();

  expect(await getFirstReminderMs()).toBe(Date.parse(`${WEDNESDAY}T09:00Z`));
});

test('moves to the next due date after a completion', async () => {
  const { client, taskId, getFirstReminderMs } = await startDevice();

  client.commands.completeTask(taskId, WEDNESDAY);

  expect(await getFirstReminderMs()).toBe(Date.parse('2027-01-17T09:00Z'));
});

test('follows a change of hour', async () => {
  const { client, getFirstReminderMs } = await startDevice();

  client.preferencesStore.setState({ reminderHour: 18 });

  expect(await getFirstReminderMs()).toBe(Date.parse(`${WEDNESDAY}T18:00Z`));
});

test('follows a change of time zone', async () => {
  const { device, getFirstReminderMs } = await startDevice();

  device.clockSettings.timeZone = 'Europe/Berlin';
  device.enterForeground();

  expect(await getFirstReminderMs()).toBe(Date.parse(`${WEDNESDAY}T08:00Z`));
});

test('cancels the reminders when the last recurring task is deleted', async () => {
  const { client, taskId, getFirstReminderMs } = await startDevice();

  client.commands.deleteTask(taskId);

  expect(await getFirstReminderMs()).toBeUndefined();
});

test('cancels the reminders when the master switch goes off', async () => {
  const { client, getFirstReminderMs } = await startDevice();

  client.updateProfile({ notify: { ...DEFAULT_PROFILE.notify, isEnabled: false } });

  expect(await getFirstReminderMs()).toBeUndefined();
});

test('cancels the reminders when the permission is revoked', async () => {
  const { device, services, getFirstReminderMs } = await startDevice();

  services.push.getPermission.mockResolvedValue('denied');
  device.enterForeground();

  expect(await getFirstReminderMs()).toBeUndefined();
});

test('does not reschedule for a change that leaves the times the same', async () => {
  const { client, controller, setReminders } = await startDevice();

  client.commands.addTasks([SUNDAY_TASK]);
  await controller.flushReminders();

  expect(setReminders).toHaveBeenCalledTimes(1);
});

test('does not reschedule during the touch that changed the list', async () => {
  const { client, taskId, setReminders } = await startDevice();

  client.commands.completeTask(taskId, WEDNESDAY);
  await jest.advanceTimersByTimeAsync(RESCHEDULE_DELAY_MS - 1);

  expect(setReminders).toHaveBeenCalledTimes(1);
});

test('reschedules without the delay for a background task', async () => {
  const { client, controller, taskId, setReminders } = await startDevice();

  client.commands.deleteTask(taskId);
  await controller.flushReminders();

  expect(setReminders).toHaveBeenLastCalledWith([]);
});

test('applies a failed schedule again', async () => {
  const { client, controller, taskId, setReminders } = await startDevice();
  setReminders.mockClear().mockRejectedValueOnce(new Error('Scheduling failed'));
  client.commands.deleteTask(taskId);
  await controller.flushReminders();

  await controller.flushReminders();

  expect(setReminders.mock.calls).toEqual([[[]], [[]]]);
});
