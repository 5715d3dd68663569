// These must match `BUNDLE_ID` and `LINKED_PATHS` in app/describeApp.js.
const BUNDLE_ID = 'app.pinfolk';
const APPLE_PATH_RULES = [
  // The app hands this file to Safari, which offers to add it to the calendar.
  { '/': '/e/*/calendar.ics', exclude: true },
  { '/': '/e/*' },
  { '/': '/door/*' },
];

/** Returns the iOS association file. It lists no app until `APPLE_TEAM_ID` is set. */
export function presentAppleAssociation({ settings: { APPLE_TEAM_ID } }) {
  const app = { appIDs: [`${APPLE_TEAM_ID}.${BUNDLE_ID}`], components: APPLE_PATH_RULES };
  return { applinks: { details: APPLE_TEAM_ID ? [app] : [] } };
}

/** Returns the Android asset links file. It lists no app until `ANDROID_CERT_FINGERPRINTS` is set. */
export function presentAssetLinks({ settings: { ANDROID_CERT_FINGERPRINTS } }) {
  const statement = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: { namespace: 'android_app', package_name: BUNDLE_ID, sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS },
  };
  return ANDROID_CERT_FINGERPRINTS ? [statement] : [];
}
