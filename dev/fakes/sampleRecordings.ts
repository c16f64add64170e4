import type { FlightPlan, Maneuver } from '../simulator/flightPlan';
import type { FakeFileStorage } from './FakeFileStorage';
import { writeSampleRecording, type SampleRecording } from './writeSampleRecording';

const HOUR_MS = 3600e3;
/** Below the usual 100 Hz, so that the flights are quicker to simulate. */
const SAMPLE_RATE_HZ = 40;

const ON_RUNWAY_31_AT_PALO_ALTO: FlightPlan['initialState'] = {
  latitudeDeg: 37.4585,
  longitudeDeg: -122.1125,
  altitudeFt: 4,
  speedKt: 0,
  headingTrueDeg: 322,
  isOnGround: true,
};

const TAKEOFF: readonly Maneuver[] = [
  { durationS: 15 },
  { durationS: 16, speedKt: 65, accelerationG: 0.2 },
  { durationS: 35, isOnGround: false, verticalSpeedFpm: 700, speedKt: 75 },
];

const CIRCUIT: readonly Maneuver[] = [
  ...TAKEOFF,
  { durationS: 15, turnRateDegPerS: 6, verticalSpeedFpm: 700 },
  { durationS: 12, verticalSpeedFpm: 700 },
  { durationS: 15, turnRateDegPerS: 6, speedKt: 90 },
  { durationS: 70 },
  { durationS: 15, turnRateDegPerS: 6, verticalSpeedFpm: -600, speedKt: 75 },
  { durationS: 14, verticalSpeedFpm: -600 },
  { durationS: 15, turnRateDegPerS: 6, verticalSpeedFpm: -600, speedKt: 65 },
  { durationS: 25, verticalSpeedFpm: -500 },
];

const COASTAL_DEPARTURE: readonly Maneuver[] = [
  ...TAKEOFF,
  { durationS: 30, turnRateDegPerS: -3, verticalSpeedFpm: 700, speedKt: 85 },
  { durationS: 110, verticalSpeedFpm: 700 },
  { durationS: 25, turnRateDegPerS: 3, verticalSpeedFpm: 500 },
  { durationS: 80, speedKt: 112 },
  { durationS: 20, turnRateDegPerS: -3 },
  { durationS: 45, verticalSpeedFpm: -400 },
  { durationS: 25, turnRateDegPerS: 4, verticalSpeedFpm: -500, speedKt: 95 },
  { durationS: 40, verticalSpeedFpm: -500 },
];

const STEEP_TURNS: readonly Maneuver[] = [
  { durationS: 32, speedKt: 105 },
  { durationS: 36, rollDeg: 45 },
  { durationS: 12 },
  { durationS: 30, rollDeg: -52 },
  { durationS: 20 },
  { durationS: 0.6, gustLoadG: 2.2 },
];

const SAMPLES: readonly (Omit<SampleRecording, 'startedAt'> & { ageHours: number })[] = [
  {
    name: 'Departure to the coast',
    ageHours: 1.3,
    flight: { initialState: ON_RUNWAY_31_AT_PALO_ALTO, maneuvers: COASTAL_DEPARTURE },
    durationS: 430,
  },
  {
    name: 'Steep turns',
    ageHours: 4.1,
    flight: { initialState: { headingTrueDeg: 75 }, maneuvers: STEEP_TURNS },
    durationS: 119.5,
    stopReason: 'gLimit',
  },
  {
    name: 'Circuits',
    ageHours: 48.7,
    flight: { initialState: ON_RUNWAY_31_AT_PALO_ALTO, maneuvers: CIRCUIT },
    durationS: 235,
    stopReason: 'appTerminated',
  },
  {
    name: 'Engine run-up after the annual inspection, with the new mount on the glare shield',
    ageHours: 49.2,
    flight: { initialState: ON_RUNWAY_31_AT_PALO_ALTO },
    durationS: 25,
    hasAudio: false,
  },
];

/** Writes four short flights of the last three days. */
export function writeSampleRecordings(files: FakeFileStorage): void {
  for (const { ageHours, ...sample } of SAMPLES) {
    const startedAt = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
    const flight = { ...sample.flight, sensorErrors: { sampleRateHz: SAMPLE_RATE_HZ } };
    writeSampleRecording(files, { ...sample, startedAt, flight });
  }
}
