import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderApp } from '../../tests/support/screens/renderApp';
import { TAB_ROLE } from '../components/TabBar';

test.each([
  [false, true],
  [true, false],
])('with the keyboard up (%s), shows the tab bar: %s', async (isVisible, isExpected) => {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selector) => selector({ isVisible, height: 300 }));

  await renderApp();

  expect(screen.queryByRole(TAB_ROLE, { name: 'Recurring' }) !== null).toBe(isExpected);
});
