import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import appConfig from '../app.config';
import { dependencies } from '../package.json';

const PROJECT_ROOT = path.resolve(__dirname, '..');

function introspectNativeConfig() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output.toString())._internal.modResults;
}

/** Introspection omits the manifests that Gradle merges in from libraries. */
function readLibraryPermissions() {
  return Object.keys(dependencies).flatMap((packageName) => {
    const manifestPath = path.join(
      PROJECT_ROOT,
      `node_modules/${packageName}/android/src/main/AndroidManifest.xml`,
    );
    if (!existsSync(manifestPath)) return [];
    const manifestText = readFileSync(manifestPath, 'utf8');
    return [...manifestText.matchAll(/<uses-permission\s[^>]*?name="([^"]+)"/g)].map(
      (match) => match[1],
    );
  });
}

const { ios, android } = introspectNativeConfig();
const { infoPlist } = ios;
const { manifest } = android.manifest;

function getAndroidPermissions() {
  const entries = manifest['uses-permission'].map((element) => element.$);
  const names = new Set([
    ...entries.map((entry) => entry['android:name']),
    ...readLibraryPermissions(),
  ]);
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

function getAndroidColor(name) {
  return android.colors.resources.color.find((color) => color.$.name === name)._;
}

describe('iOS', () => {
  test('acceptance check 10: the Files app shows the documents directory', () => {
    expect(infoPlist).toMatchObject({
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    });
  });

  test('requests only location, microphone and motion, and says why', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) => /UsageDescription$/.test(key));
    expect(Object.fromEntries(usageEntries)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringContaining('speed, altitude and track'),
      NSMicrophoneUsageDescription: expect.stringContaining('cockpit audio'),
      NSMotionUsageDescription: expect.stringContaining('barometric altitude'),
    });
  });

  test('declares no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('declares no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('an iPad supports all four orientations', () => {
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test('the root view is black and system views are dark', () => {
    expect(infoPlist).toMatchObject({
      RCTRootViewBackgroundColor: 0xff000000,
      UIUserInterfaceStyle: 'Dark',
    });
  });
});

describe('Android', () => {
  test('requests the sampling permission and nothing unused', () => {
    expect(getAndroidPermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('the release manifest removes INTERNET', async () => {
    const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'levelwing-'));
    try {
      await appConfig.mods.android.dangerous({ modRequest: { platformProjectRoot } });
      const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      expect(readFileSync(manifestPath, 'utf8')).toContain(
        '<uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>',
      );
    } finally {
      rmSync(platformProjectRoot, { recursive: true });
    }
  });

  test('a paused activity hides its content', async () => {
    const contents = 'class MainActivity : ReactActivity() {\n}';
    const { modResults } = await appConfig.mods.android.mainActivity({
      modRequest: {},
      modResults: { language: 'kt', contents },
    });
    expect(modResults.contents).toMatch(/fun onPause\(\) \{[^}]*alpha = 0f/);
  });

  test('backup is off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('declares no service', () => {
    expect(manifest.application[0].service).toBeUndefined();
  });

  test.each(['splashscreen_background', 'activityBackground'])('%s is black', (colorName) => {
    expect(getAndroidColor(colorName)).toBe('#000000');
  });
});
