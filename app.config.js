const { version } = require('./package.json');

const APPLICATION_ID = 'au.com.attesta.app';

module.exports = {
  name: 'Attesta',
  slug: 'attesta',
  scheme: 'attesta',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '2',
    supportsTablet: true,
    infoPlist: {
      // Plain HTTP is allowed only on the local network, where the emulators run.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
      NSCameraUsageDescription:
        'Attesta uses the camera to photograph your client’s income documents.',
      NSPhotoLibraryUsageDescription:
        'Attesta uploads the photos of income documents that you choose.',
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    permissions: ['android.permission.CAMERA'],
    // Libraries and the template declare these. The system pickers need none of them.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    './plugins/with-http-cache-disabled',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    '@react-native-community/datetimepicker',
    'expo-font',
    [
      'expo-local-authentication',
      {
        faceIDPermission:
          'Attesta uses Face ID to keep your clients’ files locked.',
      },
    ],
    // Its backup rules also keep files and databases out of Android's device-to-device transfer.
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#f7f9ff',
        dark: { backgroundColor: '#0d0f1c' },
      },
    ],
    ['react-native-permissions', { iosPermissions: ['Camera'] }],
  ],
};
