const BUNDLE_ID = 'app.pinfolk';

// The server's pages that open in the app when it is installed.
const LINKED_PATHS = ['/e/', '/door/'];
// Expo's template and libraries declare these.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/**
 * The Expo config that every entry point shares.
 * @param {{ apiUrl: string, assets: string }} entry `assets` is the way from the entry's folder to app/assets.
 */
module.exports = function describeApp({ apiUrl, assets }) {
  const { hostname } = new URL(apiUrl);

  return {
    name: 'Pinfolk',
    slug: 'pinfolk',
    version: require('./package.json').version,
    scheme: 'pinfolk',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assets}/icon.png`,
    extra: { apiUrl: apiUrl.replace(/\/+$/, '') },
    ios: { bundleIdentifier: BUNDLE_ID, associatedDomains: [`applinks:${hostname}`] },
    android: {
      package: BUNDLE_ID,
      // Tickets, guest lists and quiet places stay on the phone.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: `${assets}/adaptive-icon.png`, backgroundColor: '#00A9B4' },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: LINKED_PATHS.map((pathPrefix) => ({ scheme: 'https', host: hostname, pathPrefix })),
        },
      ],
    },
    plugins: [
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Pinfolk shows what is near you. Others see roughly where you are only if you go visible.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: 'Pinfolk uses the camera to scan tickets and connect codes.',
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-image-picker',
        { photosPermission: 'Pinfolk uses only the photos that you pick.', microphonePermission: false },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      // The app is in English only, so a right-to-left system language must not mirror it.
      ['expo-localization', { supportsRTL: false }],
      // The offline door list of an event with 100,000 tickets takes about 5 MB.
      ['@pinfolk/app/plugins/withAsyncStorageSize', { megabytes: 64 }],
      '@pinfolk/app/plugins/withoutPushEntitlement',
      ['expo-notifications', { icon: `${assets}/notification-icon.png`, color: '#00A9B4' }],
      [
        'expo-splash-screen',
        {
          image: `${assets}/splash.png`,
          imageWidth: 140,
          backgroundColor: '#4C97D9',
          dark: { backgroundColor: '#0B1026' },
        },
      ],
    ],
  };
};
