import { act, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { ListBuilder } from '../../../dev/sampleData/listBuilder';
import { finishRowAnimations } from '../../../tests/support/screens/listScreen';
import {
  advanceTime,
  getTask,
  pressByRole,
  renderApp,
} from '../../../tests/support/screens/renderApp';
import { HIGHLIGHT_DURATION_MS } from '../../components/RowHighlight';
import { DAY_MS, HOUR_MS } from '../../domain/dates/time';
import { APP_URL_PREFIX } from '../../domain/links';
import { DoneRow } from './DoneRow';

const TITLE = 'Feed the cat';

function addOccurrences(builder: ListBuilder, agesMs: number[]) {
  const taskId = builder.addTask(`${TITLE} daily`, { ageMs: 2 * DAY_MS });
  for (const ageMs of agesMs) builder.completeTask(taskId, { ageMs });
}

async function openDoneLink(taskId: string) {
  const [, emitLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => emitLink({ url: `${APP_URL_PREFIX}done?taskId=${taskId}` }));
  await finishRowAnimations();
}

async function renderLinkedTask(buildList: (builder: ListBuilder) => void) {
  const app = await renderApp({ buildList });
  const task = getTask(app.client, TITLE);
  await openDoneLink(task.id);
  return { ...app, task };
}

function getHighlightedLabels() {
  return screen
    .UNSAFE_queryAllByType(DoneRow)
    .map((row) => within(row))
    .filter((row) => row.queryByTestId('highlight-accent'))
    .map((row) => row.getByLabelText(/, done by /).props['aria-label']);
}

test('highlights the latest completion of the task', async () => {
  await renderLinkedTask((builder) => addOccurrences(builder, [DAY_MS, HOUR_MS]));

  expect(getHighlightedLabels()).toEqual([`${TITLE}, done by you, 8:41`]);
});

test('scrolls to a completion far below the viewport', async () => {
  await renderLinkedTask((builder) => {
    addOccurrences(builder, [DAY_MS]);
    for (let index = 0; index < 100; index++) {
      builder.completeTask(builder.addTask(`Task ${index}`));
    }
  });

  expect(getHighlightedLabels()).toEqual([`${TITLE}, done by you, 9:41`]);
});

test.each([
  ['no earlier completion', []],
  ['an earlier completion', [DAY_MS]],
])('highlights a completion that syncs later, for a task with %s', async (_name, agesMs) => {
  const { partnerClient, task } = await renderLinkedTask((builder) =>
    addOccurrences(builder, agesMs),
  );
  await advanceTime(HIGHLIGHT_DURATION_MS);

  partnerClient.commands.completeTask(task.id, task.nextDueAt);
  await finishRowAnimations();

  expect(getHighlightedLabels()).toEqual([`${TITLE}, done by Sam, 9:41`]);
});

test('removes the highlight after it has faded', async () => {
  await renderLinkedTask((builder) => addOccurrences(builder, [HOUR_MS]));

  await advanceTime(HIGHLIGHT_DURATION_MS);

  expect(getHighlightedLabels()).toEqual([]);
});

test('highlights the same completion for a second link', async () => {
  const { task } = await renderLinkedTask((builder) => addOccurrences(builder, [HOUR_MS]));
  await advanceTime(HIGHLIGHT_DURATION_MS);

  await openDoneLink(task.id);

  expect(getHighlightedLabels()).toHaveLength(1);
});

test('does not move on to the previous occurrence after Untick', async () => {
  await renderLinkedTask((builder) => addOccurrences(builder, [DAY_MS, HOUR_MS]));

  await pressByRole('button', `Untick ${TITLE}`);
  await finishRowAnimations();

  expect(getHighlightedLabels()).toEqual([]);
});
