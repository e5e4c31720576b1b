import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPermissionsAsync, PermissionStatus, requestPermissionsAsync } from 'expo-notifications';

import type { PermissionState } from '../notifications';
import { createChannels } from './notificationChannels';

const HAS_REQUESTED_KEY = 'eitherway/hasRequestedNotificationPermission';

export async function getPermission(): Promise<PermissionState> {
  const { status, canAskAgain } = await getPermissionsAsync();
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  // Android 13 and later report `denied` with `canAskAgain` both before the first dialog and after
  // one refusal, so only our own record distinguishes the two.
  const hasRequested = (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) !== null;
  return canAskAgain && !hasRequested ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<PermissionState> {
  await createChannels();
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
  return getPermission();
}
