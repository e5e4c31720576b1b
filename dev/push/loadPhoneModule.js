/** Loads the phone's services on demand, because expo-notifications warns when a browser loads it. */
export function loadPhoneModule() {
  return require('./phoneNotificationServices');
}
