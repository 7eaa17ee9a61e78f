import { execSync } from 'node:child_process';
import { join } from 'node:path';

// What Expo would write into the native projects, worked out with no platform SDK.
const { android, ios } = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    cwd: join(__dirname, '..'),
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  }),
)._internal.modResults;
const { manifest } = android.manifest;

test('the app asks for no permission that it does not use', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'])).toEqual(['android.permission.INTERNET']);
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test("guest data stays out of Android's cloud backup", () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("Android's storage is raised past its 6 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});
