import assert from 'node:assert/strict';
import { copyFileSync, mkdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import manifest from '../../package.json' with { type: 'json' };
import { runExpo } from '../../scripts/expo.js';
import english from '../../src/i18n/locales/en/permissions.json' with { type: 'json' };
import spanish from '../../src/i18n/locales/es/permissions.json' with { type: 'json' };
import { LAUNCH_FLAG } from '../../src/services/launchFlag.js';

const config = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
const { ios, android } = config._internal.modResults;
const { infoPlist } = ios;
const { application, 'uses-permission': permissions } = android.manifest.manifest;

test('the apps have their ids, and a build number that grows with the version', () => {
  const [major, minor, patch] = manifest.version.split('.').map(Number);
  const build = major * 1_000_000 + minor * 1000 + patch;
  assert.deepEqual(
    [config.scheme, config.ios.bundleIdentifier, config.android.package],
    ['brightshift', 'com.brightshift.app', 'com.brightshift.app'],
  );
  assert.deepEqual([infoPlist.CFBundleVersion, config.android.versionCode], [`${build}`, build]);
});

test('iOS has a reason, in both languages, for all that the app or a linked library can ask', () => {
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const keys = [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];
  assert.deepEqual(Object.fromEntries(reasons), english.ios);
  assert.deepEqual(Object.keys(english.ios).sort(), keys);
  assert.deepEqual(Object.keys(spanish.ios).sort(), keys);
});

test('Android asks only for what the app uses', () => {
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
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
});

test('iOS has the scene that it needs to launch, and may send in the background', () => {
  assert.ok(infoPlist.UIApplicationSceneManifest.UISceneConfigurations);
  assert.ok(infoPlist.UIBackgroundModes.includes('processing'));
  assert.equal(infoPlist.BGTaskSchedulerPermittedIdentifiers.length, 1);
});

test('Android has room for a long outbox, and no backup that could restore one', () => {
  const room = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  assert.deepEqual([room.value, application[0].$['android:allowBackup']], ['128', 'false']);
});

// Introspection knows neither the template nor source files, so these prebuild a scratch project.
describe('the generated sources', () => {
  const scratch = '.cache/prebuild';
  const read = (path) => readFileSync(`${scratch}/${path}`, 'utf8');

  const remove = () => rmSync(scratch, { recursive: true, force: true });

  after(remove);
  before(() => {
    remove();
    mkdirSync(scratch, { recursive: true });
    copyFileSync('package.json', `${scratch}/package.json`);
    writeFileSync(`${scratch}/app.config.js`, "export { default } from '../../app.config.js';");
    ['assets', 'src'].forEach((name) => symlinkSync(`../../${name}`, `${scratch}/${name}`));
    runExpo('prebuild', scratch, '--no-install');
  });

  test('Android’s HTTP client gets its limits before React Native makes one', () => {
    assert.match(
      read('android/app/src/main/java/com/brightshift/app/MainApplication.kt'),
      /setOkHttpClientFactory.+connectTimeout.+pingInterval.+loadReactNative\(this\)/s,
    );
  });

  test('nothing goes to the internet in cleartext, and a debug build still reaches its bundler', () => {
    const plist = read('ios/Brightshift/Info.plist');
    assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false/);
    assert.match(plist, /NSAllowsLocalNetworking<\/key>\s*<true/);
    assert.doesNotMatch(read('android/app/src/main/AndroidManifest.xml'), /usesCleartextTraffic/);
  });

  test('iOS starts the app’s code with no scene, once its factory exists, if work is unsent', () => {
    assert.match(
      read('ios/Brightshift/AppDelegate.swift'),
      new RegExp(`let factory = .+forKey: "${LAUNCH_FLAG}".+initializeReactHost`, 's'),
    );
  });

  test('iOS leaves the documents folder out of backups at every launch', () => {
    assert.match(
      read('ios/Brightshift/AppDelegate.swift'),
      /didFinishLaunchingWithOptions.+\.documentDirectory.+isExcludedFromBackup = true/s,
    );
  });
});
