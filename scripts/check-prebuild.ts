// Generates both native projects in a temporary directory, and checks what they ask of the phone.
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoCli } from './expo-cli';
import { dependencies } from '../package.json';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const EXPECTED_PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// A build phase of the development client removes this key from a release build.
const DEVELOPMENT_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

function generateNativeProjects(projectDirectory: string): void {
  for (const name of ['app.config.ts', 'assets', 'package.json']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpoCli(['prebuild', '--no-install'], projectDirectory);
}

// Gradle merges each library's manifest into the app's, so both are read.
async function checkAndroidPermissions(projectDirectory: string): Promise<void> {
  const libraryDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}/android`);
  const manifestPaths = ['android/app', ...libraryDirectories]
    .map((directory) => path.join(projectDirectory, directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const manifests = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  const declarations = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);

  const permissions = new Set(declarations.map((attributes) => attributes['android:name']));
  for (const attributes of declarations) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function checkIosProject(projectDirectory: string): void {
  const readFile = (name: string): string =>
    readFileSync(path.join(projectDirectory, 'ios/Haulbook', name), 'utf8');
  const infoPlist = plist.parse(readFile('Info.plist'));
  const purposeKeys = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));

  assert.deepEqual(purposeKeys.sort(), [...EXPECTED_PURPOSE_KEYS, DEVELOPMENT_PURPOSE_KEY].sort());
  assert.deepEqual(infoPlist.UIBackgroundModes, ['location']);
  assert.deepEqual(Object.keys(plist.parse(readFile('Haulbook.entitlements'))), []);
  for (const key of EXPECTED_PURPOSE_KEYS) {
    assert.match(readFile('Supporting/en.lproj/InfoPlist.strings'), new RegExp(`"${key}" = ".*Haulbook`));
    assert.match(
      readFile('Supporting/ja.lproj/InfoPlist.strings'),
      new RegExp(`"${key}" = ".*\\p{Script=Hiragana}`, 'u'),
    );
  }
}

async function checkPrebuild(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'haulbook-prebuild-'));
  try {
    generateNativeProjects(projectDirectory);
    await checkAndroidPermissions(projectDirectory);
    checkIosProject(projectDirectory);
    console.log('The permissions, background modes, entitlements and purpose strings are as expected.');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkPrebuild();
