import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { runExpo } from '../../scripts/expo.js';

test('the production export for iOS and Android holds nothing from dev/', () => {
  runExpo(
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    '--output-dir',
    '.cache/release',
  );
  for (const platform of ['ios', 'android']) {
    const folder = `.cache/release/_expo/static/js/${platform}`;
    const [bundle, map] = readdirSync(folder)
      .sort()
      .map((name) => readFileSync(`${folder}/${name}`, 'utf8'));
    const ownSources = JSON.parse(map).sources.filter((source) => !source.includes('node_modules'));
    assert.ok(ownSources.some((source) => source.endsWith('src/services/signedMediaStore.js')));
    assert.deepEqual(
      ownSources.filter((source) => /(^|\/)(dev|test|e2e|bench)\//.test(source)),
      [],
    );
    assert.equal(/lakeshore|demo-brightshift/i.test(bundle), false);
  }
});

test('the native projects ask only for what the app uses, with no backup or cleartext', () => {
  const config = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
  const { ios, android } = config._internal.modResults;
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));

  assert.deepEqual(
    [config.scheme, config.ios.bundleIdentifier, config.android.package],
    ['brightshift', 'com.brightshift.app', 'com.brightshift.app'],
  );
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    [
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ],
  );
  // Android 9 and older need the two storage permissions for the camera.
  assert.deepEqual(asked.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
  assert.deepEqual(
    [application[0].$['android:allowBackup'], application[0].$['android:usesCleartextTraffic']],
    ['false', undefined],
  );
});
