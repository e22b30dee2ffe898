const AMBER = '#FFAC32';
const APP_ID = 'jp.sabacho.app';

const mapKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const PURPOSES = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location confirms that you are at a field when you check in.',
    NSMotionUsageDescription:
      'Motion data can help the phone find your position when you check in.',
    NSPhotoLibraryUsageDescription: 'Choose a photo for your player profile.',
  },
  ja: {
    NSLocationWhenInUseUsageDescription:
      'チェックインの際、フィールドにいることを確認するために位置情報を使用します。',
    NSMotionUsageDescription:
      'チェックインの際、現在地の取得を補助するために使用することがあります。',
    NSPhotoLibraryUsageDescription: 'プロフィール写真を選ぶために使用します。',
  },
};

const locale = (language, name) => ({
  ios: { CFBundleDisplayName: name, ...PURPOSES[language] },
  android: { app_name: name },
});

export default {
  name: 'Sabacho',
  slug: 'sabacho',
  scheme: 'sabacho',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: locale('en', 'Sabacho'), ja: locale('ja', 'サバ帳') },
  ios: { bundleIdentifier: APP_ID, buildNumber: '1', config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: AMBER },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  extra: { hasAndroidMapKey: Boolean(mapKey) },
  plugins: [
    '@sentry/react-native',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PURPOSES) }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: AMBER }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PURPOSES.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The library links Core Motion, and the App Store rejects an upload without this string.
        motionUsagePermission: PURPOSES.en.NSMotionUsageDescription,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PURPOSES.en.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapKey }],
  ],
};
