import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withDangerousMod,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';
import { version } from './package.json';

const APPLICATION_ID = 'app.levelwing';
/** Shown before the color mode is known, and behind the app while the screen turns. */
const BACKGROUND_COLOR = '#000000';

const PERMISSION_TEXTS = {
  location:
    'Levelwing uses GPS to show your speed, altitude and track, and to keep the horizon true in ' +
    'turns. Your position is saved only in flights that you record.',
  motion:
    'Levelwing reads the barometer to show barometric altitude and vertical speed, and the ' +
    'motion sensors to show your attitude. It reads no fitness data.',
  microphone:
    'Levelwing records cockpit audio while you record a flight, so that you can replay radio ' +
    'calls in a debrief.',
};

/**
 * Removes INTERNET from Android release builds. `blockedPermissions` would also remove it from
 * debug builds, which need it to reach Metro, so this writes a manifest for the release build type.
 */
const withOfflineAndroidRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': [
              { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
            ],
            queries: [],
          },
        },
      );
      return modConfig;
    },
  ]);

const PAUSE_OVERRIDES_KOTLIN = `  override fun onPause() {
    findViewById<android.view.View>(android.R.id.content).alpha = 0f
    super.onPause()
  }

  override fun onResume() {
    super.onResume()
    findViewById<android.view.View>(android.R.id.content).alpha = 1f
  }`;

/**
 * Hides the content of a paused Android activity, which stays visible under a system dialog and,
 * before Android 10, in split screen. A pause stops the sensors, Reanimated's frame callbacks and
 * Fabric's mounting, so neither the watchdog nor a render could remove the frozen horizon.
 */
const withHiddenPausedActivity: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    // It throws if `anchor` matches no line.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: PAUSE_OVERRIDES_KOTLIN,
      tag: 'hidden-paused-activity',
      anchor: /^class MainActivity\b.*\{/,
      offset: 1,
      comment: '  //',
    }).contents;
    return modConfig;
  });

const config: ExpoConfig = {
  name: 'Levelwing',
  slug: 'levelwing',
  version,
  platforms: ['ios', 'android'],
  // Phones are locked to landscape at run time; tablets turn freely.
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // Without it, expo-sensors samples at about 5 Hz on Android 12 and later.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // Libraries and the project template declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: PERMISSION_TEXTS.microphone, enableBackgroundPlayback: false },
    ],
    // Together these show the documents directory in the iOS Files app.
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // This plugin writes the same key as expo-sensors; `false` would delete it.
        motionUsagePermission: PERMISSION_TEXTS.motion,
      },
    ],
    ['expo-sensors', { motionPermission: PERMISSION_TEXTS.motion }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default withHiddenPausedActivity(withOfflineAndroidRelease(config));
