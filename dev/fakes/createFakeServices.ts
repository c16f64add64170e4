import { Dimensions } from 'react-native';
import type { Scenario } from '../scenarios';
import { createFakeDeviceServices } from './createFakeDeviceServices';
import { createFakeMapServices } from './createFakeMapServices';
import { createFakePlaybackServices } from './createFakePlaybackServices';
import { createFakeRecordingServices } from './createFakeRecordingServices';

const MINIMUM_TABLET_HEIGHT = 600;

/** Phones are locked to landscape, so a tall window is a tablet's. Follows a resized browser. */
function isTabletWindow(): boolean {
  return Dimensions.get('window').height >= MINIMUM_TABLET_HEIGHT;
}

/** A stand-in for every `AppServices` member, with the controls that tests use. */
export function createFakeServices(scenario: Scenario) {
  return {
    ...createFakeDeviceServices(scenario, isTabletWindow),
    ...createFakeMapServices(scenario),
    ...createFakeRecordingServices(scenario),
    ...createFakePlaybackServices(),
  };
}
