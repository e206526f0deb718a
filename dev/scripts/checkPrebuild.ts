import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runChildProcess, runScript } from '@dev/backend/childProcesses';
import { PLACEHOLDER_BUILD_ENVIRONMENT } from './placeholderBuildEnvironment';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const HEALTHKIT_ENTITLEMENT = /<key>com\.apple\.developer\.healthkit<\/key>\s*<true\/>/;

const matchUsageDescription = (name: string) =>
  new RegExp(`<key>NS${name}UsageDescription</key>\\s*<string>[^<]+</string>`);
const matchArrayItem = (key: string, item: string) =>
  new RegExp(`<key>${key}</key>\\s*<array>\\s*<string>${item}</string>`);
const matchPermission = (name: string) =>
  new RegExp(`<uses-permission android:name="android\\.permission\\.${name}"(?![^>]*"remove")`);

/** What each file must contain after prebuild, by path from the project root. */
const EXPECTED_PATTERNS: Record<string, RegExp[]> = {
  'ios/Turfprint.xcodeproj/project.pbxproj': [
    /isa = PBXNativeTarget;[^}]*name = TurfprintWatch;/,
    /isa = PBXFileSystemSynchronizedRootGroup;[^]*?path = watch;/,
    /TurfprintWatch\.app in Embed Watch Content/,
    /SDKROOT = watchos;/,
    /PRODUCT_BUNDLE_IDENTIFIER = "?com\.turfprint\.app\.watch"?;/,
    /INFOPLIST_KEY_WKCompanionAppBundleIdentifier = "?com\.turfprint\.app"?;/,
    /INFOPLIST_FILE = "?\.\.\/targets\/watch\/Info\.plist"?;/,
    /CODE_SIGN_ENTITLEMENTS = "?\.targets\/TurfprintWatch\/generated\.entitlements"?;/,
  ],
  'ios/.targets/TurfprintWatch/generated.entitlements': [HEALTHKIT_ENTITLEMENT],
  'targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json': [/"platform": "watchos"/],
  'targets/watch/Info.plist': [
    matchArrayItem('WKBackgroundModes', 'workout-processing'),
    matchArrayItem('UIBackgroundModes', 'location'),
    ...['HealthShare', 'HealthUpdate', 'LocationWhenInUse'].map(matchUsageDescription),
  ],
  'ios/Turfprint/Turfprint.entitlements': [HEALTHKIT_ENTITLEMENT],
  'ios/Turfprint/Info.plist': ['HealthShare', 'HealthUpdate', 'LocationWhenInUse'].map(matchUsageDescription),
  'android/app/src/main/AndroidManifest.xml': [
    ...[
      'ACCESS_FINE_LOCATION',
      'health.READ_EXERCISE',
      'health.READ_EXERCISE_ROUTES',
      'health.READ_HEART_RATE',
    ].map(matchPermission),
    /SYSTEM_ALERT_WINDOW" tools:node="remove"/,
    /android:allowBackup="false"/,
    /<activity android:name="\.PrivacyPolicyActivity"[^>]*>\s*<intent-filter>\s*<action [^>]*ACTION_SHOW_PERMISSIONS_RATIONALE"/,
    /<activity-alias [^>]*android:targetActivity="\.PrivacyPolicyActivity"/,
  ],
  'android/app/src/main/java/com/turfprint/app/PrivacyPolicyActivity.java': [
    /POLICY_URL = "https:\/\/turfprint\.example\/privacy";/,
  ],
  'android/app/src/main/res/values/strings.xml': [/"ExpoLocalization_supportsRTL"[^>]*>false</],
  'android/gradle.properties': [/^android\.minSdkVersion=26$/m, /^AsyncStorage_db_size_in_MB=\d+$/m],
};

function copyProject(outputDirectory: string): void {
  const filePaths = execFileSync('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard'], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  }).split('\0');
  for (const filePath of filePaths.filter(Boolean)) {
    const sourcePath = path.join(PROJECT_ROOT, filePath);
    if (existsSync(sourcePath)) cpSync(sourcePath, path.join(outputDirectory, filePath));
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
}

function listMismatches(outputDirectory: string): string[] {
  return Object.entries(EXPECTED_PATTERNS).flatMap(([filePath, patterns]) => {
    const text = readFileSync(path.join(outputDirectory, filePath), 'utf8');
    return patterns
      .filter((pattern) => !pattern.test(text))
      .map((pattern) => `${filePath} must match ${pattern}`);
  });
}

runScript(async () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'turfprint-prebuild-'));
  try {
    copyProject(outputDirectory);
    await runChildProcess('npx', ['expo', 'prebuild', '--no-install'], {
      cwd: outputDirectory,
      env: { ...process.env, ...PLACEHOLDER_BUILD_ENVIRONMENT },
    });
    const mismatches = listMismatches(outputDirectory);
    assert(mismatches.length === 0, mismatches.join('\n'));
    console.log('expo prebuild yields the watch target and the permissions of both platforms.');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
});
