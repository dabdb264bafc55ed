import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { freePort } from '../server/support/redis';
import { startServer } from '../server/support/server';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const APP = join(ROOT, 'app');

const require = createRequire(join(APP, 'package.json'));
const { XML } = require('expo/config-plugins');
const { default: plist } = require('@expo/plist');

const scratch = mkdtempSync(join(tmpdir(), 'morning-board-native-'));
after(() => rmSync(scratch, { recursive: true }));

const CLI = require.resolve('expo/bin/cli');
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const expo = (cwd, ...args) => promisify(execFile)(process.execPath, [CLI, ...args], { cwd, env });

describe('the generated native projects', () => {
  const project = join(scratch, 'app');
  const read = (path) => readFileSync(join(project, path), 'utf8');
  const readXml = (path) => XML.parseXMLAsync(read(`android/app/src/main/${path}`));
  const readPlist = (name) => plist.parse(read(`ios/MorningBoard/${name}`));
  let manifest, application, info;

  before(async () => {
    // Prebuild writes beside the configuration, so it runs on a copy.
    for (const path of ['app.config.ts', 'package.json', 'plugins', 'Assets/Images']) {
      cpSync(join(APP, path), join(project, path), { recursive: true });
    }
    symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
    await expo(project, 'prebuild', '--no-install');
    ({ manifest } = await readXml('AndroidManifest.xml'));
    [application] = manifest.application;
    info = readPlist('Info.plist');
  });

  const nameOf = ({ $ }) => $['android:name'];
  const isBlocked = ({ $ }) => $['tools:node'] === 'remove';
  const metaData = (name) =>
    application['meta-data'].find((entry) => nameOf(entry) === name)?.$['android:value'];

  test('Android asks only for what the board needs', () => {
    const asked = manifest['uses-permission'].filter((entry) => !isBlocked(entry)).map(nameOf);
    assert.deepEqual(asked.sort(), [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CALENDAR',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  test("every permission in a linked package's manifest is either needed or blocked", async () => {
    // Gradle merges these in later, so the generated manifest does not show them.
    const { packages } = JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8'));
    const manifests = Object.keys(packages)
      .filter((path) => path.includes('node_modules'))
      .map((path) => join(ROOT, path, 'android/src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path));
    assert.notEqual(manifests.length, 0);

    const decided = manifest['uses-permission'].map(nameOf);
    for (const path of manifests) {
      const library = await XML.parseXMLAsync(readFileSync(path, 'utf8'));
      for (const permission of library.manifest['uses-permission'] ?? []) {
        assert.ok(decided.includes(nameOf(permission)), `${path} adds ${nameOf(permission)}`);
      }
    }
  });

  test('Android blocks remote push, and never starts Firebase messaging', () => {
    const blocked = manifest['uses-permission'].filter(isBlocked).map(nameOf);
    assert.ok(blocked.includes('com.google.android.c2dm.permission.RECEIVE'));
    assert.equal(metaData('firebase_messaging_auto_init_enabled'), 'false');
    assert.doesNotMatch(read('android/app/build.gradle'), /google-services/);
  });

  test('Android allows no cleartext outside debug builds', () => {
    assert.equal(application.$['android:usesCleartextTraffic'], 'false');
    assert.equal(application.$['android:networkSecurityConfig'], undefined);
  });

  test('an Android debug build may reach the development server in the clear', async () => {
    const debug = await XML.parseXMLAsync(read('android/app/src/debug/AndroidManifest.xml'));
    assert.equal(debug.manifest.application[0].$['android:usesCleartextTraffic'], 'true');
  });

  test('Android neither backs up the data nor moves it to a new phone', async () => {
    assert.equal(application.$['android:allowBackup'], 'false');
    const resource = application.$['android:dataExtractionRules'].replace('@', 'res/');
    const rules = (await readXml(`${resource}.xml`))['data-extraction-rules'];
    for (const route of ['cloud-backup', 'device-transfer']) {
      const excluded = rules[route][0].exclude.map(({ $ }) => `${$.domain}:${$.path}`);
      assert.deepEqual(excluded, ['root:.', 'file:.', 'database:.', 'sharedpref:.', 'external:.']);
    }
  });

  test('iOS can ask for location only while in use, and has the texts that its libraries need', () => {
    const usages = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usages.sort(), [
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSLocalNetworkUsageDescription', // expo-dev-client removes it from release builds
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription', // Apple demands it of any app that links Core Motion
      'NSRemindersFullAccessUsageDescription',
      'NSRemindersUsageDescription',
    ]);
    assert.match(info.NSMotionUsageDescription, /does not use motion data/);
  });

  test('iOS starts through a scene, whose delegate Expo ships', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const shipped = join(ROOT, 'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');
    assert.ok(readFileSync(shipped, 'utf8').includes(`@objc(${scene.UISceneDelegateClassName})`));

    const delegate = read('ios/MorningBoard/AppDelegate.swift');
    assert.match(delegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(delegate, /UIWindow\(frame|startReactNative/);
  });

  test('Reanimated is a release that keeps finished animations after a pause', () => {
    const { version } = require('react-native-reanimated/package.json');
    assert.ok(version.localeCompare('4.5.5', 'en', { numeric: true }) >= 0, version);
  });

  test('iOS has no background mode and no push entitlement', () => {
    assert.equal(info.UIBackgroundModes, undefined);
    assert.deepEqual(Object.keys(readPlist('MorningBoard.entitlements')), []);
  });

  test('iOS allows cleartext only to the local network, and drops that from release builds', () => {
    assert.deepEqual(
      { ...info.NSAppTransportSecurity },
      { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    );
    assert.match(
      read('ios/MorningBoard.xcodeproj/project.pbxproj'),
      /!= Debug .*NSAppTransportSecurity\.NSAllowsLocalNetworking -bool NO/,
    );
  });

  test("iOS leaves MMKV's folder out of backups, before the app starts", () => {
    assert.match(
      read('ios/MorningBoard/AppDelegate.swift'),
      /"mmkv".*isExcludedFromBackup = true.*setResourceValues.*reactNativeFactory = factory/s,
    );
  });

  test('neither platform looks for over-the-air updates', () => {
    assert.equal(metaData('expo.modules.updates.ENABLED'), 'false');
    assert.equal(readPlist('Supporting/Expo.plist').EXUpdatesEnabled, false);
  });

  test('both platforms embed the fonts', () => {
    const faces = ['400Regular', '500Medium', '600SemiBold'].map(
      (weight) => `FamiljenGrotesk_${weight}.ttf`,
    );
    assert.deepEqual(info.UIAppFonts, [...faces, 'Ionicons.ttf']);
    assert.deepEqual(readdirSync(join(project, 'android/app/src/main/assets/fonts')).sort(), faces);
    assert.match(
      read('android/app/src/main/java/app/morningboard/MainApplication.kt'),
      /addCustomFont\(this, "ionicons"/,
    );
  });
});

describe('the phone bundles', () => {
  const HERMES_MAGIC = 0x1f1903c103bc1fc6n;
  const output = join(scratch, 'bundles');

  before(() => expo(APP, 'export', '-p', 'ios', '-p', 'android', '--output-dir', output));

  for (const platform of ['ios', 'android']) {
    test(`${platform} compiles to Hermes bytecode and carries the map`, () => {
      const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
      const { bundle, assets } = fileMetadata[platform];
      assert.equal(readFileSync(join(output, bundle)).readBigUInt64LE(), HERMES_MAGIC);
      assert.ok(assets.some(({ ext }) => ext === 'pmtiles'));
    });
  }
});

test('the development server passes a debug build to the backend', async (t) => {
  const backend = await startServer({ flags: ['--demo'] });
  t.after(() => backend.stop('SIGKILL'));
  const port = await freePort();
  const metro = spawn(process.execPath, [CLI, 'start', '--localhost', '--port', String(port)], {
    cwd: APP,
    // Unless headless, it downloads its debugger.
    env: { ...env, CI: '1', EXPO_UNSTABLE_HEADLESS: '1', BACKEND_PORT: String(backend.port) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  t.after(() => metro.kill('SIGKILL'));
  let output = '';
  while (!output.includes('Waiting on')) output += await once(metro.stdout, 'data');

  const ask = (path, init) => fetch(`http://localhost:${port}${path}`, init);
  const assets = await ask('/backend/assets?q=gold');
  assert.equal((await assets.json())[0].symbol, 'GOLD');
  assert.equal(assets.headers.get('x-sample-data'), '1');
  assert.equal((await ask('/backend/weather?lat=north')).status, 400);
  assert.equal((await ask('/backend/push/devices', { method: 'POST' })).status, 201);

  await backend.stop('SIGKILL');
  const unanswered = await ask('/backend/health');
  assert.equal(unanswered.status, 503);
  assert.match((await unanswered.json()).message, /Run npm start/);
});
