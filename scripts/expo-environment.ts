/**
 * Keeps the Expo CLI on this computer. Without `EXPO_UNSTABLE_HEADLESS` it advertises the dev
 * server by mDNS; the variable is internal, so check it again when upgrading Expo.
 */
export const EXPO_ENVIRONMENT = {
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  BROWSER: 'none',
};

/** Without `EXPO_UNSTABLE_WEB_MODAL`, a browser shows a `formSheet` route as a full page. */
export const PREVIEW_ENVIRONMENT = { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_WEB_MODAL: '1' };
