import { Dimensions } from 'react-native';
import { SCENARIOS, type Scenario, type ScenarioName } from '../scenarios';
import { createFakeDeviceServices } from './createFakeDeviceServices';
import { createFakeMapServices } from './createFakeMapServices';
import { createFakeRecordingServices } from './createFakeRecordingServices';
import { FakeAudioPlayer } from './FakeAudioPlayer';

const MINIMUM_TABLET_HEIGHT = 600;

/** Phones are locked to landscape, so a tall window is a tablet's. Follows a resized browser. */
function isTabletWindow(): boolean {
  return Dimensions.get('window').height >= MINIMUM_TABLET_HEIGHT;
}

/** A stand-in for every `AppServices` member, with the controls that tests use. */
export function createFakeServices(scenarioOrName: Scenario | ScenarioName) {
  const scenario = typeof scenarioOrName === 'string' ? SCENARIOS[scenarioOrName] : scenarioOrName;
  return {
    ...createFakeDeviceServices(scenario, isTabletWindow),
    ...createFakeMapServices(scenario),
    ...createFakeRecordingServices(scenario),
    audioPlayer: new FakeAudioPlayer(),
  };
}
