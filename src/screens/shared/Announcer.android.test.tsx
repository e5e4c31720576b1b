import { screen } from '@testing-library/react-native';

import { addOneTaskPerSection, runRowAction } from '../../../tests/support/screens/listScreen';
import { renderApp } from '../../../tests/support/screens/renderApp';

test('writes an announcement into the live region that TalkBack watches', async () => {
  await renderApp({ isScreenReaderEnabled: true, buildList: addOneTaskPerSection });
  const liveRegion = screen.getByTestId('announcer');

  await runRowAction('Buy milk', 'Assign to partner');

  expect(liveRegion).toHaveProp('aria-live', 'polite');
  expect(liveRegion).toHaveTextContent('“Buy milk” is assigned to Sam');
});
