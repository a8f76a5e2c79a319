/** Native configuration. docs/privacy.md gives the reason for each permission. */
const { version } = require('./package.json');

const APPLICATION_ID = 'app.garland.giftlist';
const BRAND_COLOR = '#FFDE1A';
const LIST_FILE_UTI = `${APPLICATION_ID}.list`;
const LIST_FILE_MIME_TYPE = 'application/x-giftlist';

// A debug build loads its JavaScript from Metro, so it is the only build with INTERNET.
const isDevelopmentBuild = process.env.GARLAND_BUILD_PROFILE === 'development';

const blockedPermissions = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'android.permission.READ_MEDIA_IMAGES',
  ...(isDevelopmentBuild ? [] : ['android.permission.INTERNET']),
];

// Android merges the data attributes within a filter, so the MIME types and the path pattern need
// separate filters.
const intentFilters = [
  [LIST_FILE_MIME_TYPE, 'application/octet-stream', 'application/json'].map((mimeType) => ({
    scheme: 'content',
    mimeType,
  })),
  [{ scheme: 'content', host: '*', mimeType: '*/*', pathPattern: '.*\\\\.giftlist' }],
].map((data) => ({ action: 'VIEW', category: ['DEFAULT'], data }));

module.exports = {
  name: 'Garland',
  slug: 'garland',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // With true, the URL is security-scoped and the scope is lost before it reaches JavaScript.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Garland gift list',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [LIST_FILE_UTI],
        },
      ],
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: LIST_FILE_UTI,
          UTTypeDescription: 'Garland gift list',
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['giftlist'],
            'public.mime-type': [LIST_FILE_MIME_TYPE],
          },
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    blockedPermissions,
    intentFilters,
  },
  plugins: [
    // Without the scene life cycle, an app built with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-contacts',
      { contactsPermission: 'Garland copies the name and photo of the contacts you choose.' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Garland uses the camera to add a photo to a gift or a person.',
        photosPermission: 'Garland adds the photo you choose to a gift or a person.',
        microphonePermission: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Garland uses Face ID to unlock your lists.' },
    ],
    // The plugin's backup rules would keep the database and photos out of a device transfer.
    ['expo-secure-store', { configureAndroidBackup: false }],
  ],
};
