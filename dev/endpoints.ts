import firebaseConfig from '../firebase.dev.json';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every hosted service. */
export const PROJECT_ID = 'demo-eitherway';
export const LOOPBACK_HOST = '127.0.0.1';

export const AUTH_PORT = firebaseConfig.emulators.auth.port;
export const FIRESTORE_PORT = firebaseConfig.emulators.firestore.port;
export const FUNCTIONS_PORT = firebaseConfig.emulators.functions.port;
export const SMTP_PORT = 2525;
/** The HTTP port on which smtpSink.ts serves the messages that it has received. */
export const MAILBOX_PORT = 2580;

/** Returns the URL of the emulated `serveLinkPage` function, which stands in for LINK_ORIGIN. */
export function getLinkOrigin(host: string): string {
  return `http://${host}:${FUNCTIONS_PORT}/${PROJECT_ID}/us-central1/serveLinkPage`;
}
