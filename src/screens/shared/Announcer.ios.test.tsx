import { AccessibilityInfo } from 'react-native';

import { addOneTaskPerSection, runRowAction } from '../../../tests/support/screens/listScreen';
import { renderApp } from '../../../tests/support/screens/renderApp';

test('queues an announcement behind what VoiceOver is saying', async () => {
  await renderApp({ isScreenReaderEnabled: true, buildList: addOneTaskPerSection });

  await runRowAction('Buy milk', 'Assign to partner');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    '“Buy milk” is assigned to Sam',
    { queue: true },
  );
});
