import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

// The native projects as Expo generates them, which needs no platform SDK. It is done on a copy.
const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
let infoPlist;
let manifest;

beforeAll(async () => {
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets', 'plugins'])
    cpSync(join(__dirname, '..', name), join(project, name), { recursive: true });
  const expo = dirname(require.resolve('expo/package.json'));
  symlinkSync(dirname(expo), join(project, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [join(__dirname, '../../scripts/expo-on-loopback.js'), 'prebuild', '--no-install'],
    {
      cwd: project,
      env: { ...process.env, CI: '1' },
      stdio: 'pipe',
    },
  );
  infoPlist = read('ios/SeatingPlanner/Info.plist');
  const path = join(project, 'android/app/src/main/AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path));
}, 180_000);
afterAll(() => rmSync(project, { recursive: true }));

test('the iOS app uses scenes, without which iOS 27 ends it at launch', () => {
  expect(infoPlist).toMatch(/<key>UIApplicationSceneManifest<.*>EXExpoAppSceneDelegate</s);
  expect(read('ios/SeatingPlanner/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

test('the app asks for no permission that it does not use', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'])).toEqual(['android.permission.INTERNET']);
  expect(infoPlist).not.toContain('UsageDescription');
});

test("guest data stays out of Android's cloud backup", () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("Android's storage is raised past its 6 MB", () => {
  expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
});

test("Android's dialogs follow a change of appearance, which does not restart the app", () => {
  expect(read('android/app/src/main/res/values/styles.xml')).toMatch(
    /name="AppTheme" parent="[\w.]*DayNight/,
  );
  expect(manifest.application[0].activity[0].$['android:configChanges']).toContain('uiMode');
});
