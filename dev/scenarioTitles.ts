import type { ScenarioName } from './scenarios';

export const SCENARIO_SECTIONS = ['Flight', 'Ground', 'Mount', 'Failures', 'Device'] as const;

type MenuEntry = readonly [section: (typeof SCENARIO_SECTIONS)[number], title: string];

export const SCENARIO_TITLES: Readonly<Record<ScenarioName, MenuEntry>> = {
  default: ['Flight', 'Local flight'],
  track360: ['Flight', '100 kt on 360'],
  takeoff: ['Flight', 'Take-off'],
  startInTurn: ['Flight', 'Start in a turn'],
  spiralDive: ['Flight', 'Spiral dive'],
  noseHighUpset: ['Flight', 'Nose-high upset'],
  aerobatics: ['Flight', 'Aerobatics'],
  gSpike: ['Flight', '3.5 g spike'],
  pressurizedCabin: ['Flight', 'Pressurised cabin'],
  belowSeaLevel: ['Flight', 'Below sea level'],
  inland: ['Flight', 'Inland'],
  antimeridian: ['Flight', 'Antimeridian'],
  onTable: ['Ground', 'On a table'],
  tableRoll: ['Ground', 'Table, 20° roll'],
  parked: ['Ground', 'Parked'],
  parkedPitch4: ['Ground', 'Parked, 4° pitch'],
  untrimmedMount: ['Mount', '25° in flight'],
  untrimmedMountParked: ['Mount', '25° parked'],
  deviceMoved: ['Mount', 'Device moved'],
  heavyVibration: ['Mount', 'Heavy vibration'],
  gpsLost: ['Failures', 'GPS lost'],
  gyroStopped: ['Failures', 'Gyro stopped'],
  noGyro: ['Failures', 'No gyro'],
  noBarometer: ['Failures', 'No barometer'],
  noMagnetometer: ['Failures', 'No magnetometer'],
  noMapTiles: ['Failures', 'No map tiles'],
  locationDenied: ['Device', 'Location denied'],
  approximateLocation: ['Device', 'Approximate location'],
  locationServicesOff: ['Device', 'Location off'],
  microphoneDenied: ['Device', 'Microphone denied'],
  lowBattery: ['Device', 'Low battery'],
  charging: ['Device', 'Charging'],
  lowStorage: ['Device', 'Low storage'],
  sampleRecordings: ['Device', 'Sample recordings'],
};
