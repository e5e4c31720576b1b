/** The prefix of the app's own links. app.json registers its scheme. */
export const APP_URL_PREFIX = 'eitherway://';
