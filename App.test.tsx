import { screen } from '@testing-library/react-native';

import { pressByRole, renderApp } from './tests/support/renderApp';

test.each(['Recurring', 'Done', 'Settings'])('opens %s from its tab', async (name) => {
  await renderApp();

  await pressByRole('tab', name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});
