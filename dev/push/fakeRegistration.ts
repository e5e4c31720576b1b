import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getFirestore,
  onSnapshot,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import { Platform } from 'react-native';

import type { PushService, PushSubscription } from '../../src/services/notifications';
import type { Unsubscribe } from '../../src/services/platform';
import { FIRESTORE_PORT, PROJECT_ID } from '../endpoints';
import {
  FAKE_TOKEN_KEY,
  PUSH_RECORDS_COLLECTION,
  pushRecordSchema,
  type PushRecord,
} from './pushRecord';

export type DeliveredContent = NonNullable<PushRecord['content']>;

type FakeRegistration = Pick<
  PushService,
  'register' | 'unregister' | 'onTokenChange' | 'onWidgetRefresh'
>;

/** Issues a token, and delivers what the fake Notifier records for it while the app is running. */
export function createFakeRegistration(
  host: string,
  presentNotification: (content: DeliveredContent) => void,
): FakeRegistration {
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'fakePush'));
  // `owner` is the emulator's administrator, so firestore.rules needs no allowance for this client.
  connectFirestoreEmulator(firestore, host, FIRESTORE_PORT, { mockUserToken: 'owner' });
  let registration: Promise<PushSubscription> | null = null;
  let unsubscribe: Unsubscribe | null = null;
  let widgetHandler: (() => Promise<void>) | null = null;

  function subscribeToRecords(token: string): Unsubscribe {
    const pendingRecords = query(
      collection(firestore, PUSH_RECORDS_COLLECTION),
      where('token', '==', token),
      where('isDelivered', '==', false),
    );
    return onSnapshot(pendingRecords, (snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type !== 'added') continue;
        void updateDoc(doc.ref, { isDelivered: true });
        const { content } = pushRecordSchema.parse(doc.data());
        if (content) presentNotification(content);
        else void widgetHandler?.();
      }
    });
  }

  async function registerDevice(): Promise<PushSubscription> {
    const token = (await AsyncStorage.getItem(FAKE_TOKEN_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(FAKE_TOKEN_KEY, token);
    unsubscribe = subscribeToRecords(token);
    return { id: token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  }

  return {
    register: () => (registration ??= registerDevice()),
    async unregister() {
      await registration;
      unsubscribe?.();
      await AsyncStorage.removeItem(FAKE_TOKEN_KEY);
      registration = null;
    },
    // A fake token never rotates.
    onTokenChange: () => () => {},
    onWidgetRefresh(handler) {
      widgetHandler = handler;
      return Promise.resolve();
    },
  };
}
