// These must match `BUNDLE_ID` and `LINKED_PATHS` in app/describeApp.js.
const BUNDLE_ID = 'app.pinfolk';
const LINKED_PATHS = ['/e/*', '/door/*'];

/** Returns the iOS association file. It lists no app until `APPLE_TEAM_ID` is set. */
export function presentAppleAssociation({ settings: { APPLE_TEAM_ID } }) {
  const app = { appIDs: [`${APPLE_TEAM_ID}.${BUNDLE_ID}`], components: LINKED_PATHS.map((path) => ({ '/': path })) };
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
