import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'modules', 'targets'];
const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const APP_INFO_PATH = 'ios/Cornersun/Info.plist';
const APP_ENTITLEMENTS_PATH = 'ios/Cornersun/Cornersun.entitlements';
const APP_MANIFEST_PATH = 'ios/Cornersun/PrivacyInfo.xcprivacy';
const WIDGET_ENTITLEMENTS_PATH = 'ios/.targets/CornersunWidget/generated.entitlements';
const WIDGET_MANIFEST_PATH = 'targets/widget/PrivacyInfo.xcprivacy';

// Prebuild replaces ios/, so it runs in a copy of the project.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'cornersun-prebuild-'));

beforeAll(() => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--platform=ios', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readText(filePath: string) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function readPlist(filePath: string) {
  return plist.parse(readText(filePath));
}

/** Returns the Debug and Release values of a build setting of the target `bundleIdentifier`. */
function readBuildSetting(bundleIdentifier: string, settingName: string) {
  return readText('ios/Cornersun.xcodeproj/project.pbxproj')
    .split('isa = XCBuildConfiguration;')
    .filter((block) => block.includes(`PRODUCT_BUNDLE_IDENTIFIER = ${bundleIdentifier};`))
    .map((block) => block.match(`${settingName} = (.*);`)?.[1]);
}

function readApiReasons(manifestPath: string) {
  return Object.fromEntries(
    readPlist(manifestPath).NSPrivacyAccessedAPITypes.map((entry) => [
      entry.NSPrivacyAccessedAPIType,
      entry.NSPrivacyAccessedAPITypeReasons,
    ]),
  );
}

describe('Info.plist', () => {
  test('has a scene manifest', () => {
    expect(readPlist(APP_INFO_PATH)).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations',
    );
  });

  test('has no background mode', () => {
    expect(readPlist(APP_INFO_PATH)).not.toHaveProperty('UIBackgroundModes');
  });

  test.each([
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ])('has the app’s own text for %s', (key) => {
    expect(readPlist(APP_INFO_PATH)[key]).toMatch(/^Cornersun /);
  });

  test('registers the scheme of the widget link', () => {
    expect(readPlist(APP_INFO_PATH).CFBundleURLTypes[0].CFBundleURLSchemes).toContain('cornersun');
  });
});

describe('the privacy manifests', () => {
  test.each([APP_MANIFEST_PATH, WIDGET_MANIFEST_PATH])(
    '%s declares no tracking and no collected data',
    (manifestPath) => {
      expect(readPlist(manifestPath)).toMatchObject({
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [],
      });
    },
  );

  test('the app declares each required-reason API', () => {
    expect(readApiReasons(APP_MANIFEST_PATH)).toEqual({
      NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
      NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
      NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
      NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
    });
  });

  test('the widget declares its use of the app group’s user defaults', () => {
    expect(readApiReasons(WIDGET_MANIFEST_PATH)).toEqual({
      NSPrivacyAccessedAPICategoryUserDefaults: ['1C8F.1'],
    });
  });
});

describe('the app group', () => {
  test.each([APP_ENTITLEMENTS_PATH, WIDGET_ENTITLEMENTS_PATH])('is declared in %s', (filePath) => {
    expect(readPlist(filePath)[APP_GROUPS_KEY]).toEqual(['group.app.cornersun']);
  });

  test.each(['src/lib/device/widgetStorage.ts', 'targets/widget/AppGroup.swift'])(
    'is the one that %s opens',
    (sourcePath) => {
      expect(readFileSync(sourcePath, 'utf8')).toMatch(/['"]group\.app\.cornersun['"]/);
    },
  );
});

test.each(['app.cornersun', 'app.cornersun.widget'])(
  '%s has deployment target 16.4',
  (bundleIdentifier) => {
    expect(readBuildSetting(bundleIdentifier, 'IPHONEOS_DEPLOYMENT_TARGET')).toEqual([
      '16.4',
      '16.4',
    ]);
  },
);

test('the app is entitled to its CloudKit container', () => {
  expect(readPlist(APP_ENTITLEMENTS_PATH)).toMatchObject({
    'com.apple.developer.icloud-container-identifiers': ['iCloud.app.cornersun'],
    'com.apple.developer.icloud-services': ['CloudKit'],
  });
});

test.each([
  ['camera-frames', 'CameraFrames'],
  ['cloud-sync', 'CloudSync'],
  ['file-coordination', 'FileCoordination'],
  ['gregorian-calendar', 'GregorianCalendar'],
  ['store-billing', 'StoreBilling'],
])('autolinking finds the pod and the module class of %s', (packageName, podName) => {
  const output = execFileSync('npx', [
    'expo-modules-autolinking',
    'resolve',
    '--platform=apple',
    '--json',
  ]);

  const linkedPackage = JSON.parse(output.toString()).modules.find(
    (entry) => entry.packageName === packageName,
  );
  expect(linkedPackage).toMatchObject({
    pods: [{ podName }],
    modules: [{ class: `${podName}Module` }],
  });
});
