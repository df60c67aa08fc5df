// Writes both native projects in a scratch copy, and checks what the phones and the stores will read
// in them: `node scripts/check-native-projects.js`. It needs no network and no platform SDK.
import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plugins from 'expo/config-plugins.js';
import { bin, EXPO_ENV, ROOT, run } from './lib/shell.js';

const HOST = 'community.example.org';
const INPUTS = [
  ...['app.config.ts', 'package.json', 'plugins', 'assets/images'].map(
    (one) => `apps/mobile/${one}`,
  ),
  'packages/core/src/contract/app-link-paths.json',
];

async function checkIos(app) {
  const folder = path.join(app, 'ios/RareCommunity');
  const read = (file) => readFile(path.join(folder, file), 'utf8');
  const { parse } = (await import('@expo/plist')).default.default;
  const info = parse(await read('Info.plist'));
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  const delegate = await read('AppDelegate.swift');
  assert.match(delegate, /ExpoReactNativeFactoryProvider/);
  assert.match(delegate, /isExcludedFromBackup = true/);
  assert.ok(!info.UIBackgroundModes.includes('remote-notification'));
  assert.ok(info.UISupportedInterfaceOrientations.includes('UIInterfaceOrientationLandscapeLeft'));
  assert.deepEqual(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    [
      'NSCalendarsUsageDescription',
      'NSCalendarsWriteOnlyAccessUsageDescription',
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ],
  );
  assert.deepEqual(
    { ...parse(await read('RareCommunity.entitlements')) },
    {
      'com.apple.developer.associated-domains': [`applinks:${HOST}`],
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
  );
}

async function checkAndroid(app) {
  const { Manifest } = plugins.AndroidConfig;
  const file = await Manifest.readAndroidManifestAsync(
    path.join(app, 'android/app/src/main/AndroidManifest.xml'),
  );
  const asked = file.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), ['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  const { $: application } = Manifest.getMainApplicationOrThrow(file);
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:dataExtractionRules'], '@xml/no_backups');
  const links = Manifest.getMainActivityOrThrow(file)['intent-filter'].find(
    ({ $ }) => $?.['android:autoVerify'] === 'true',
  );
  assert.ok(
    links.data.some(
      ({ $ }) => $['android:host'] === HOST && $['android:pathPrefix'] === '/associations/',
    ),
  );
}

const scratch = await mkdtemp(path.join(tmpdir(), 'native-projects-'));
try {
  for (const input of INPUTS) {
    await cp(path.join(ROOT, input), path.join(scratch, input), { recursive: true });
  }
  await symlink(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'), 'junction');
  const app = path.join(scratch, 'apps/mobile');
  const template = path.join(ROOT, 'node_modules/expo/template.tgz');
  await run(...bin('expo', ['prebuild', '--no-install', '--template', template]), {
    cwd: app,
    env: { ...EXPO_ENV, CI: '1', EXPO_PUBLIC_API_URL: `https://${HOST}` },
  });
  await checkIos(app);
  await checkAndroid(app);
  console.log('Both native projects are as they should be.');
} finally {
  await rm(scratch, { recursive: true, force: true });
}
