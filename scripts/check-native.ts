import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY, runAutolinking, runExpo } from './expo-cli';
import { runCheck } from './run-check';

const EXPECTED_PERMISSIONS = ['android.permission.INTERNET', 'com.android.vending.BILLING'];
const REQUIRED_NATIVE_PACKAGES = ['@nozbe/watermelondb', 'expo-iap'];

function copyProject(projectDirectory: string): void {
  const excludedPaths = ['android', 'ios', 'node_modules', 'dev', 'test'].map((name) =>
    path.join(MOBILE_DIRECTORY, name),
  );
  cpSync(MOBILE_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (sourcePath) => !excludedPaths.includes(sourcePath),
  });
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
}

function checkAndroidManifest(manifest: string): void {
  const permissions = (manifest.match(/<uses-permission[^>]*>/g) ?? [])
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => /android:name="([^"]+)"/.exec(element)?.[1]);
  console.log(`Android permissions: ${permissions.join(', ')}`);
  assert.deepEqual(permissions.sort(), EXPECTED_PERMISSIONS);
  assert(manifest.includes('android:allowBackup="false"'), 'android:allowBackup must be false');
}

function checkIosPropertyLists(infoPlist: string, privacyManifest: string): void {
  const usageKeys = infoPlist.match(/NS\w+UsageDescription/g);
  assert(usageKeys === null, `Info.plist must request no permission, received ${usageKeys}`);
  assert.match(
    privacyManifest,
    /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    'NSPrivacyTracking must be false',
  );
  console.log('iOS: no permissions, no tracking');
}

function checkAutolinking(projectDirectory: string, platform: string): void {
  const options = ['--platform', platform, '--json'];
  const expoModules: { packageName: string }[] = JSON.parse(
    runAutolinking(projectDirectory, ['resolve', ...options]),
  ).modules;
  const { dependencies } = JSON.parse(
    runAutolinking(projectDirectory, ['react-native-config', ...options]),
  );
  const packageNames = [
    ...expoModules.map(({ packageName }) => packageName),
    ...Object.keys(dependencies),
  ];
  const target = `${path.relative(ROOT_DIRECTORY, projectDirectory)} on ${platform}`;
  for (const packageName of REQUIRED_NATIVE_PACKAGES) {
    assert(packageNames.includes(packageName), `${target} must autolink ${packageName}`);
  }
  console.log(`${target} autolinks ${REQUIRED_NATIVE_PACKAGES.join(' and ')}`);
}

runCheck((projectDirectory) => {
  const readProjectFile = (filePath: string): string =>
    readFileSync(path.join(projectDirectory, filePath), 'utf8');

  copyProject(projectDirectory);
  runExpo(projectDirectory, ['prebuild', '--no-install']);
  checkAndroidManifest(readProjectFile('android/app/src/main/AndroidManifest.xml'));
  checkIosPropertyLists(
    readProjectFile('ios/WeddingRSVP/Info.plist'),
    readProjectFile('ios/WeddingRSVP/PrivacyInfo.xcprivacy'),
  );
  // Autolinking writes nothing, and its result depends on the workspace's real layout.
  for (const platform of ['ios', 'android']) {
    checkAutolinking(MOBILE_DIRECTORY, platform);
    checkAutolinking(path.join(MOBILE_DIRECTORY, 'dev/device'), platform);
  }
});
