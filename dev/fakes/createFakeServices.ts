import type { Scenario } from '../scenarios';
import { createFakeDeviceServices } from './createFakeDeviceServices';
import { createFakeMapServices } from './createFakeMapServices';
import { createFakePlaybackServices } from './createFakePlaybackServices';
import { createFakeRecordingServices } from './createFakeRecordingServices';

/** A stand-in for every `AppServices` member, with the controls that tests use. */
export function createFakeServices(scenario: Scenario) {
  return {
    ...createFakeDeviceServices(scenario),
    ...createFakeMapServices(scenario),
    ...createFakeRecordingServices(scenario),
    ...createFakePlaybackServices(scenario),
  };
}
