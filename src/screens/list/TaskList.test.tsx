import { fireEvent } from '@testing-library/react-native';

import {
  addOneTaskPerSection,
  finishRowAnimations,
  queryRow,
  typeDraft,
} from '../../../tests/support/screens/listScreen';
import { advanceTime, getTask, renderApp } from '../../../tests/support/screens/renderApp';
import { HOLD_TIMEOUT_MS } from '../shared/useDisplayedItems';

describe.each([
  ['a touch', () => fireEvent(queryRow('Buy milk')!, 'touchStart')],
  ['a keystroke', () => typeDraft('M')],
])('after %s', (_interaction, startInteraction) => {
  async function deleteAsPartnerDuringInteraction() {
    const { partnerClient } = await renderApp({ buildList: addOneTaskPerSection });
    startInteraction();
    partnerClient.commands.deleteTask(getTask(partnerClient, 'Book the boiler').id);
    await finishRowAnimations();
  }

  test('a change by the partner moves no row', async () => {
    await deleteAsPartnerDuringInteraction();

    expect(queryRow('Book the boiler')).toBeOnTheScreen();
  });

  test('the rows follow once the hold has timed out', async () => {
    await deleteAsPartnerDuringInteraction();

    await advanceTime(HOLD_TIMEOUT_MS);
    await finishRowAnimations();

    expect(queryRow('Book the boiler')).toBeNull();
  });
});
