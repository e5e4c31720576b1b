import { selectOpenTasks } from '../../../src/store/taskSelectors';
import type { Client } from '../../../src/sync/client';

export function getOpenTitles(client: Client) {
  return selectOpenTasks(client.listStore.getState()).map((task) => task.title);
}
