import type { BatteryState, DeviceServices } from '../../src/services/deviceServices';
import type { Scenario } from '../scenarios';
import type { FlightSimulator } from '../simulator/FlightSimulator';
import { FakeBatterySource } from './FakeBatterySource';
import { FakeDisplayService } from './FakeDisplayService';
import { FakeHapticsService } from './FakeHapticsService';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLocationSource } from './FakeLocationSource';
import { FakeSensorSource } from './FakeSensorSource';
import { FakeSystemService } from './FakeSystemService';

const DEFAULT_BATTERY_STATE: BatteryState = { level: 0.82, isCharging: false };

/** The device services with the controls and records that tests use. */
export interface FakeDeviceServices extends DeviceServices {
  readonly simulator: FlightSimulator;
  readonly sensors: FakeSensorSource;
  readonly location: FakeLocationSource;
  readonly display: FakeDisplayService;
  readonly battery: FakeBatterySource;
  readonly haptics: FakeHapticsService;
  readonly system: FakeSystemService;
  readonly keyValueStorage: FakeKeyValueStorage;
}

export function createFakeDeviceServices(
  scenario: Scenario,
  getIsTablet = () => false,
): FakeDeviceServices {
  const system = new FakeSystemService();
  const sensors = new FakeSensorSource(scenario.flight, system);
  const { simulator } = sensors;

  const getScreenRotation = () => simulator.getTruth().mount.screenRotationDeg;
  const display = new FakeDisplayService(getIsTablet, getScreenRotation());
  sensors.ticks.subscribe(() => display.setRotation(getScreenRotation()));

  return {
    simulator,
    sensors,
    location: new FakeLocationSource(scenario.locationAccess ?? 'granted', sensors.fixes),
    display,
    battery: new FakeBatterySource(scenario.battery ?? DEFAULT_BATTERY_STATE),
    haptics: new FakeHapticsService(),
    system,
    keyValueStorage: new FakeKeyValueStorage(),
  };
}
