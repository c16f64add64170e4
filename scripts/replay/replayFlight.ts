import type { AttitudeState } from '../../src/estimation/attitude/types';
import { FlightPipeline, NEUTRAL_PIPELINE_SETTINGS } from '../../src/estimation/FlightPipeline';
import type { FlightLog } from './flightLog';

export interface Estimate extends Pick<
  AttitudeState,
  'status' | 'reason' | 'rollDeg' | 'pitchDeg'
> {
  readonly timestampS: number;
}

/** Returns a function that passes on the samples up to a time, each of them once. */
export function createSampleFeed<Sample extends { readonly timestampS: number }>(
  samples: readonly Sample[],
  addSample: (sample: Sample) => void,
): (untilS: number) => void {
  let index = 0;
  return (untilS) => {
    // The negation passes on a NaN timestamp, which would otherwise block the stream.
    while (index < samples.length && !(samples[index].timestampS > untilS)) {
      addSample(samples[index++]);
    }
  };
}

/** Feeds `log` through the app's pipeline and returns the panel's attitude after each IMU row. */
export function replayFlight(log: FlightLog): Estimate[] {
  const pipeline = new FlightPipeline();
  pipeline.setScreenRotation(log.screenRotationDeg);
  pipeline.setSettings({
    ...NEUTRAL_PIPELINE_SETTINGS,
    trims: { pitchZeroDeg: log.pitchZeroDeg, rollOffsetDeg: 0 },
  });
  const feeds = [
    createSampleFeed(log.gps, (sample) => pipeline.addGpsSample(sample)),
    createSampleFeed(log.barometer, (sample) => pipeline.addBarometerSample(sample)),
    createSampleFeed(log.magnetometer, (sample) => pipeline.addMagnetometerSample(sample)),
  ];

  let nowS = log.imu.find(({ gyro }) => Number.isFinite(gyro.timestampS))?.gyro.timestampS ?? 0;
  return log.imu.map(({ gyro, accelerometer }) => {
    if (Number.isFinite(gyro.timestampS)) nowS = gyro.timestampS;
    for (const feedUntil of feeds) feedUntil(nowS);
    pipeline.addAccelerometerSample(accelerometer);
    pipeline.addGyroSample(gyro);
    const { status, reason, rollDeg, pitchDeg } = pipeline.getFlightState(nowS).attitude;
    return { timestampS: nowS, status, reason, rollDeg, pitchDeg };
  });
}
