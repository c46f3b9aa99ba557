/** Generates both native projects in a temporary directory and checks them. It needs no platform SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listAutolinkedPackages } from './autolinking';
import { PLATFORMS } from './native-bundle';

const PREBUILD_INPUTS = ['package.json', 'tsconfig.json', 'app.config.ts', 'assets', 'config', 'src'];

const REQUIRED_PACKAGES = [
  '@nozbe/watermelondb',
  'expo-iap',
  'react-native-google-mobile-ads',
  'react-native-video',
];

/** Entries whose absence crashes the app at launch or lets the ads SDK collect data. */
const REQUIRED_TEXTS_BY_PATH = {
  'ios/TrigCalculator/Info.plist': [
    'UIApplicationSceneManifest',
    'GADApplicationIdentifier',
    'GADDelayAppMeasurementInit',
  ],
  'android/app/src/main/AndroidManifest.xml': [
    'com.google.android.gms.ads.APPLICATION_ID',
    'DELAY_APP_MEASUREMENT_INIT" android:value="true"',
    'com.google.android.gms.permission.AD_ID" tools:node="remove"',
  ],
  'android/app/proguard-rules.pro': ['com.google.android.gms.internal.consent_sdk'],
};

function generateNativeProjects(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) cpSync(input, path.join(projectDirectory, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'inherit',
  });
}

function checkAutolinking(projectDirectory: string): void {
  for (const platform of PLATFORMS) {
    const linkedPackages = listAutolinkedPackages(platform, projectDirectory);
    for (const packageName of REQUIRED_PACKAGES) {
      assert(linkedPackages.includes(packageName), `Autolinking for ${platform} omits ${packageName}`);
    }
    console.log(`${platform}: autolinking lists ${REQUIRED_PACKAGES.join(', ')}`);
  }
}

function checkGeneratedFiles(projectDirectory: string): void {
  for (const [filePath, requiredTexts] of Object.entries(REQUIRED_TEXTS_BY_PATH)) {
    const content = readFileSync(path.join(projectDirectory, filePath), 'utf8');
    for (const text of requiredTexts) assert(content.includes(text), `${filePath} does not contain ${text}`);
  }
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'trig-calculator-prebuild-'));
try {
  generateNativeProjects(temporaryDirectory);
  checkAutolinking(temporaryDirectory);
  checkGeneratedFiles(temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
