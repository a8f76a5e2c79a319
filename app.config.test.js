/** The native configuration, as the config plugins resolve it. */
const { execFileSync } = require('node:child_process');

function resolveNativeConfig(profile) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', GARLAND_BUILD_PROFILE: profile },
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

function listPermissions({ manifest }, isRemoved) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

const release = resolveNativeConfig('production');
const [application] = release.manifest.application;

test('Android asks only for the permissions that the app uses', () => {
  expect(listPermissions(release, false)).toEqual([
    'READ_CONTACTS',
    'READ_EXTERNAL_STORAGE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android removes the permissions that libraries add, INTERNET included', () => {
  expect(listPermissions(release, true)).toEqual([
    'INTERNET',
    'READ_MEDIA_IMAGES',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_CONTACTS',
  ]);
});

test('the development profile keeps INTERNET', () => {
  expect(listPermissions(resolveNativeConfig('development'), false)).toContain('INTERNET');
});

test('Android cloud backup is off, with no rules that limit a device transfer', () => {
  const backupAttributes = Object.entries(application.$).filter(([name]) =>
    /backup|extraction/i.test(name),
  );
  expect(backupAttributes).toEqual([['android:allowBackup', 'false']]);
});

test('Android opens list files from other apps', () => {
  const filters = application.activity[0]['intent-filter'];
  const mimeTypes = filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:mimeType']));
  expect(mimeTypes).toEqual(
    expect.arrayContaining(['application/x-giftlist', 'application/octet-stream']),
  );
});

test('each iOS permission has its own wording', () => {
  const descriptions = Object.entries(release.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Garland .*camera/),
    NSContactsUsageDescription: expect.stringMatching(/^Garland .*contacts/),
    NSFaceIDUsageDescription: expect.stringMatching(/^Garland .*Face ID/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Garland .*photo/),
  });
});

test('iOS opens a copy of a .giftlist file', () => {
  const { LSSupportsOpeningDocumentsInPlace, UTExportedTypeDeclarations } = release.infoPlist;
  expect(LSSupportsOpeningDocumentsInPlace).toBe(false);
  expect(UTExportedTypeDeclarations[0].UTTypeTagSpecification['public.filename-extension']).toEqual(
    ['giftlist'],
  );
});

test('iOS uses the scene life cycle', () => {
  expect(release.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});
