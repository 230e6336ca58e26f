// Checks all that can be checked of the phone apps without a platform SDK: node scripts/checkPhones.mjs
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { APP_DIR, expo } from './expo.mjs';

const PLATFORMS = ['android', 'ios'];
const CONFIG_FILES = ['package.json', 'app.config.ts', 'react-native.config.js', 'assets', 'plugins'];
const SETTINGS = { SERVER_URL: 'https://maps.example.org', GOOGLE_MAPS_API_KEY: 'test-map-key', APP_ID: '' };
const FIREBASE_FILES = {
  'google-services.json': '{"project_info":{"project_id":"test"}}',
  'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
};
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO = 'ios/SharedRouteMap/Info.plist';

const scratch = mkdtempSync(path.join(tmpdir(), 'route-map-phones-'));
after(() => rmSync(scratch, { recursive: true, force: true }));

/** A copy of the app's config, so that a developer's own native projects and credentials stay out of it. */
function copyOfApp(env, files = {}) {
  const cwd = mkdtempSync(path.join(scratch, 'app-'));
  for (const name of CONFIG_FILES)
    cpSync(path.join(APP_DIR, name), path.join(cwd, name), { recursive: true });
  for (const [name, text] of Object.entries(files)) writeFileSync(path.join(cwd, name), text);
  symlinkSync(path.join(APP_DIR, '../node_modules'), path.join(cwd, 'node_modules'), 'junction');
  return {
    prebuild: (platform = 'all') => expo(['prebuild', '--no-install', '--platform', platform], { cwd, env }),
    has: (file) => existsSync(path.join(cwd, file)),
    read: (file) => readFileSync(path.join(cwd, file), 'utf8'),
    async linked(platform) {
      const args = ['react-native-config', '--json', '--platform', platform];
      return Object.keys(JSON.parse(await expo(args, { cwd, env, program: 'autolinking' })).dependencies);
    },
  };
}

test('without Firebase files, the native projects are complete and hold no Firebase', async () => {
  const app = copyOfApp(SETTINGS);
  await app.prebuild();

  const manifest = app.read(MANIFEST);
  assert.match(manifest, /geo\.API_KEY" android:value="test-map-key"/);
  assert.match(manifest, /android:scheme="sharedroutemap"/);
  assert.match(manifest, /usesCleartextTraffic="false"/);
  assert.match(manifest, /ACCESS_FINE_LOCATION/);
  assert.doesNotMatch(manifest, /ACCESS_BACKGROUND_LOCATION/);
  for (const [, rules] of manifest.matchAll(/"@xml\/(\w+)"/g)) {
    assert.doesNotMatch(app.read(`android/app/src/main/res/xml/${rules}.xml`), /<include/);
  }
  assert.match(app.read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /monochrome/);
  assert.ok(app.has('android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png'));

  const info = app.read(INFO);
  assert.match(info, /<string>sharedroutemap<\/string>/);
  assert.match(info, /NSLocationWhenInUseUsageDescription<\/key>\s*<string>Your location/);
  assert.match(info, /UIBackgroundModes<\/key>\s*<array>[^]*?<string>processing/);
  assert.doesNotMatch(info, /NSLocationAlways|NSFaceID|NSMotion|InsecureHTTP|ArbitraryLoads<\/key>\s*<true/);
  assert.doesNotMatch(app.read('ios/SharedRouteMap/SharedRouteMap.entitlements'), /aps-environment/);

  assert.doesNotMatch(app.read('android/app/build.gradle'), /google-services|crashlytics/);
  assert.doesNotMatch(app.read('ios/SharedRouteMap/AppDelegate.swift'), /Firebase/);
  for (const platform of PLATFORMS) {
    const linked = await app.linked(platform);
    assert.ok(linked.includes('react-native-maps'));
    assert.doesNotMatch(linked.join(), /firebase/);
  }
});

test('with Firebase files and a server on plain HTTP, Crashlytics is linked and cleartext is allowed', async () => {
  const app = copyOfApp({ ...SETTINGS, SERVER_URL: 'http://192.168.1.20:3000' }, FIREBASE_FILES);
  await app.prebuild();

  assert.match(app.read(MANIFEST), /usesCleartextTraffic="true"/);
  assert.match(app.read(INFO), /192\.168\.1\.20<\/key>\s*<dict>\s*<key>NSExceptionAllowsInsecureHTTPLoads/);
  assert.match(
    app.read('android/app/build.gradle'),
    /google-services[^]*crashlytics|crashlytics[^]*google-services/,
  );
  assert.ok(app.has('android/app/google-services.json'));
  assert.match(app.read('ios/SharedRouteMap/AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
  assert.match(app.read('ios/Podfile.properties.json'), /"ios.useFrameworks": "dynamic"/);
  for (const platform of PLATFORMS) {
    assert.ok((await app.linked(platform)).includes('@react-native-firebase/crashlytics'));
  }
});

test('a missing setting stops the build with its name', async () => {
  await assert.rejects(
    copyOfApp({ ...SETTINGS, GOOGLE_MAPS_API_KEY: '' }).prebuild('android'),
    /Set GOOGLE_MAPS_API_KEY/,
  );
  await assert.rejects(copyOfApp({ ...SETTINGS, SERVER_URL: '' }).prebuild('ios'), /Set SERVER_URL/);
});

test('the app bundles for Android and iOS, with the phone map and without the browser one', async () => {
  const out = path.join(scratch, 'bundles');
  // Hermes has no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await expo(
    ['export', ...PLATFORMS.flatMap((name) => ['--platform', name]), '--output-dir', out, ...bytecode],
    {
      env: { SERVER_URL: '', GOOGLE_MAPS_API_KEY: '' },
    },
  );
  const { fileMetadata } = JSON.parse(readFileSync(path.join(out, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    const bundle = readFileSync(path.join(out, fileMetadata[platform].bundle));
    assert.ok(bundle.includes('RNMapsMapView'), `${platform} lacks react-native-maps`);
    assert.ok(!bundle.includes('maplibregl'), `${platform} holds MapLibre`);
  }
});
