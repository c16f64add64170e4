import type { BatteryState, LocationAccess } from '../src/services/deviceServices';
import type { FlightPlan, InitialState, Maneuver, SimulatedMount } from './simulator/flightPlan';

/** A flight and the state of the device that it is flown with. */
export interface Scenario {
  /** Its time starts when the app first subscribes to the sensors. Alignment ends at 10 s. */
  readonly flight: FlightPlan;
  /** Default: `granted`. */
  readonly locationAccess?: LocationAccess;
  /** Default: 82 %, not charging. */
  readonly battery?: BatteryState;
  /** Default: true. */
  readonly hasMapTiles?: boolean;
  readonly isMicrophoneDenied?: boolean;
  /** Default: enough for any recording. */
  readonly freeStorageBytes?: number;
  readonly hasSampleRecordings?: boolean;
  readonly hasIncompleteRecordings?: boolean;
  /** Default: the Files app shows the documents, as on iOS. */
  readonly recordingStorage?: 'android' | 'androidRevoked' | 'unreadable';
}

const PARKED_AT_PALO_ALTO: Partial<InitialState> = {
  latitudeDeg: 37.4611,
  longitudeDeg: -122.115,
  altitudeFt: 4,
  speedKt: 0,
  headingTrueDeg: 322,
  isOnGround: true,
};

export const FLAT_MOUNT: SimulatedMount = { kind: 'flat', screenRotationDeg: 90 };
export const UPRIGHT_MOUNT: SimulatedMount = { kind: 'upright', screenRotationDeg: 90 };
const LEANING_MOUNT: SimulatedMount = { ...UPRIGHT_MOUNT, pitchDeg: 25 };
const LEVEL_OFF: Maneuver = { durationS: 20 };

/** Each loop ends at its first altitude and turned by 135°, so the flight stays in one area. */
const LOCAL_FLIGHT: FlightPlan = {
  initialState: { headingTrueDeg: 60 },
  isLooping: true,
  maneuvers: [
    { durationS: 16, speedKt: 100 },
    { durationS: 30, turnRateDegPerS: 3, verticalSpeedFpm: 500, speedKt: 92 },
    { durationS: 15, verticalSpeedFpm: 500 },
    { durationS: 15, turnRateDegPerS: -6, speedKt: 105 },
    { durationS: 18, verticalSpeedFpm: -500, speedKt: 115 },
    { durationS: 27, turnRateDegPerS: 5, verticalSpeedFpm: -500 },
  ],
};

const PARKED_WITH_RECORDINGS: Scenario = {
  flight: { initialState: PARKED_AT_PALO_ALTO },
  hasSampleRecordings: true,
};

const AEROBATIC_SEQUENCE: readonly Maneuver[] = [
  { durationS: 20 },
  { durationS: 18, bodyRatesDegPerS: { pitch: 20 } },
  { durationS: 6 },
  { durationS: 11, rollDeg: 179, rollRateDegPerS: 60 },
  { durationS: 3, rollDeg: 0, rollRateDegPerS: 60 },
  { durationS: 20, turnRateDegPerS: 6 },
];

export const SCENARIOS = {
  default: { flight: LOCAL_FLIGHT },
  onTable: { flight: { initialState: PARKED_AT_PALO_ALTO, mount: FLAT_MOUNT } },
  tableRoll: {
    flight: {
      initialState: PARKED_AT_PALO_ALTO,
      mount: FLAT_MOUNT,
      maneuvers: [{ durationS: 14 }, { durationS: 4, rollDeg: 20 }],
    },
  },
  parked: { flight: { initialState: PARKED_AT_PALO_ALTO } },
  parkedPitch4: {
    flight: { initialState: PARKED_AT_PALO_ALTO, mount: { ...UPRIGHT_MOUNT, pitchDeg: 4 } },
  },
  takeoff: {
    flight: {
      initialState: PARKED_AT_PALO_ALTO,
      maneuvers: [
        { durationS: 15 },
        { durationS: 16, speedKt: 75, accelerationG: 0.2 },
        { durationS: 120, isOnGround: false, verticalSpeedFpm: 700 },
        { durationS: 30, turnRateDegPerS: -3, speedKt: 100 },
        LEVEL_OFF,
      ],
    },
  },
  track360: { flight: {} },
  startInTurn: {
    flight: {
      initialState: { rollDeg: 15.4 },
      maneuvers: [{ durationS: 40, turnRateDegPerS: 3 }, LEVEL_OFF],
    },
  },
  spiralDive: {
    flight: {
      initialState: { altitudeFt: 6500 },
      isLooping: true,
      maneuvers: [
        { durationS: 15, speedKt: 100 },
        { durationS: 20, rollDeg: 68, rollRateDegPerS: 10, pitchDeg: -24, speedKt: 140 },
        { durationS: 3, rollRateDegPerS: 30, pitchDeg: -24 },
        { durationS: 5 },
        { durationS: 119, verticalSpeedFpm: 1000, turnRateDegPerS: 1, speedKt: 90 },
      ],
    },
  },
  noseHighUpset: {
    flight: {
      isLooping: true,
      maneuvers: [
        { durationS: 15, speedKt: 100 },
        { durationS: 15, rollDeg: -25, pitchDeg: 38, speedKt: 65, accelerationG: 0.15 },
        { durationS: 100, verticalSpeedFpm: -750, speedKt: 100 },
      ],
    },
  },
  aerobatics: {
    flight: { initialState: { speedKt: 130 }, isLooping: true, maneuvers: AEROBATIC_SEQUENCE },
  },
  gSpike: {
    flight: { isLooping: true, maneuvers: [{ durationS: 25 }, { durationS: 0.3, gustLoadG: 2.5 }] },
  },
  heavyVibration: {
    flight: {
      ...LOCAL_FLIGHT,
      sensorErrors: { vibrationAmplitudeG: 1.2, vibrationAmplitudeDegPerS: 20 },
    },
  },
  deviceMoved: {
    flight: {
      mount: FLAT_MOUNT,
      maneuvers: [{ durationS: 20 }, { durationS: 2, mount: UPRIGHT_MOUNT }],
    },
  },
  untrimmedMount: { flight: { ...LOCAL_FLIGHT, mount: LEANING_MOUNT } },
  untrimmedMountParked: { flight: { initialState: PARKED_AT_PALO_ALTO, mount: LEANING_MOUNT } },
  pressurizedCabin: {
    flight: { initialState: { altitudeFt: 28_500, speedKt: 260 }, cabinAltitudeFt: 8000 },
  },
  belowSeaLevel: {
    flight: {
      initialState: { latitudeDeg: 31.3, longitudeDeg: 35.45, altitudeFt: -850 },
      magneticVariationDeg: 5,
    },
  },
  inland: {
    flight: {
      ...LOCAL_FLIGHT,
      initialState: { latitudeDeg: 38.9, longitudeDeg: -97.5, altitudeFt: 5500 },
      magneticVariationDeg: 3,
    },
  },
  antimeridian: {
    flight: {
      initialState: { latitudeDeg: -16.6, longitudeDeg: 179.985, headingTrueDeg: 90 },
    },
  },
  gpsLost: { flight: { ...LOCAL_FLIGHT, outages: [{ sensor: 'gps', startS: 15 }] } },
  gyroStopped: { flight: { ...LOCAL_FLIGHT, outages: [{ sensor: 'gyro', startS: 15 }] } },
  noGyro: { flight: { ...LOCAL_FLIGHT, outages: [{ sensor: 'gyro' }] } },
  noBarometer: { flight: { ...LOCAL_FLIGHT, outages: [{ sensor: 'barometer' }] } },
  noMagnetometer: { flight: { ...LOCAL_FLIGHT, outages: [{ sensor: 'magnetometer' }] } },
  locationDenied: { flight: LOCAL_FLIGHT, locationAccess: 'denied' },
  approximateLocation: { flight: LOCAL_FLIGHT, locationAccess: 'approximate' },
  locationServicesOff: { flight: LOCAL_FLIGHT, locationAccess: 'servicesOff' },
  lowBattery: { flight: LOCAL_FLIGHT, battery: { level: 0.08, isCharging: false } },
  charging: { flight: LOCAL_FLIGHT, battery: { level: 0.46, isCharging: true } },
  noMapTiles: { flight: LOCAL_FLIGHT, hasMapTiles: false },
  microphoneDenied: { flight: LOCAL_FLIGHT, isMicrophoneDenied: true },
  lowStorage: { flight: LOCAL_FLIGHT, freeStorageBytes: 60e6 },
  sampleRecordings: { flight: LOCAL_FLIGHT, hasSampleRecordings: true },
  incompleteRecordings: { flight: LOCAL_FLIGHT, hasIncompleteRecordings: true },
  androidRecordings: { ...PARKED_WITH_RECORDINGS, recordingStorage: 'android' },
  androidRevoked: { ...PARKED_WITH_RECORDINGS, recordingStorage: 'androidRevoked' },
  unreadableRecordings: { ...PARKED_WITH_RECORDINGS, recordingStorage: 'unreadable' },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
