import { execFileSync } from 'node:child_process';

/** What the config plugins would write into the iOS and Android projects. */
const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: __dirname, env: { ...process.env, EXPO_OFFLINE: '1' }, stdio: 'pipe' },
  ).toString(),
)._internal.modResults;

test('iOS explains only what the app uses, and needs no push capability', () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios.entitlements).toEqual({});
});

test('Android removes the microphone and library-reading permissions that modules bring', () => {
  const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const named = (removed: boolean) =>
    permissions
      .filter((permission) => (permission['tools:node'] === 'remove') === removed)
      .map((permission) => permission['android:name'].split('.').at(-1))
      .sort();
  expect(named(false)).toEqual([
    'BILLING',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(named(true)).toEqual(
    expect.arrayContaining(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES']),
  );
});

test('both can reach a plain http server on the local network', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
});
