import { advanceClock, launchPair } from '../../tests/support/devices/syncDevice';
import { NOW_MS, TODAY } from '../../tests/support/fixtures/factories';
import { createCalendarRule } from '../../tests/support/fixtures/repeatRules';
import { DAY_MS, MINUTE_MS } from '../domain/dates/time';
import { selectTaskSections } from '../store/taskSelectors';

const MS_UNTIL_MIDNIGHT = Date.UTC(2027, 0, 14) - NOW_MS;

test.each([
  [499, TODAY],
  [500, '2027-01-14'],
])(
  '%i ms after a launch at 23:59:59.5 in New York has the date %s',
  async (delayMs, expectedDate) => {
    const { maya } = await launchPair();
    jest.setSystemTime(new Date('2027-01-13T23:59:59.500-05:00'));
    maya.clockSettings.timeZone = 'America/New_York';
    await maya.launchApp();

    await advanceClock(delayMs);

    expect(maya.getState().today).toBe(expectedDate);
  },
);

test('returns a daily task to the List at midnight, offline', async () => {
  const { maya } = await launchPair();
  maya.network.setConnected(false);
  maya.completeTask(maya.addTask({ repeat: createCalendarRule(1, 'day') }));

  await advanceClock(MS_UNTIL_MIDNIGHT);

  expect(selectTaskSections(maya.getState()).either).toHaveLength(1);
});

test('updates the date on foreground after the timers were suspended', async () => {
  const { maya } = await launchPair();
  jest.setSystemTime(NOW_MS + 2 * DAY_MS);

  maya.enterForeground();

  expect(maya.getState().today).toBe('2027-01-15');
});

test('follows a time zone change within a minute', async () => {
  const { maya } = await launchPair();

  maya.clockSettings.timeZone = 'Pacific/Honolulu';
  await advanceClock(MINUTE_MS);

  expect(maya.getState()).toMatchObject({ today: '2027-01-12', timeZone: 'Pacific/Honolulu' });
});

test('leaves the store alone during the day', async () => {
  const { maya } = await launchPair();
  const state = maya.getState();

  await advanceClock(MS_UNTIL_MIDNIGHT - 1);

  expect(maya.getState()).toBe(state);
});

test('removes expired history from the storage on a new day', async () => {
  const { maya } = await launchPair();
  maya.completeTask(maya.addTask({ title: 'Finished' }));
  await advanceClock();

  jest.setSystemTime(NOW_MS + 33 * DAY_MS);
  await advanceClock(MINUTE_MS);

  expect([...maya.storedEntries.values()].join()).not.toContain('Finished');
});
