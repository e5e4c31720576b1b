import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import {
  getHeading,
  renderAccount,
  submitAddress,
} from '../../../tests/support/screens/accountScreen';

test('goes back one step for the back button', async () => {
  await renderAccount();
  await submitAddress();

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(getHeading('What’s your email?')).toBeOnTheScreen();
});
