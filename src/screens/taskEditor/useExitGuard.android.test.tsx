import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderEditor, typeInto } from '../../../tests/support/screens/taskEditor';

test('asks before the back button discards changes', async () => {
  await renderEditor('Buy milk');
  typeInto('Title', 'Buy oat milk');
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(screen.getByRole('heading', { name: 'Save your changes?' })).toBeOnTheScreen();
});
