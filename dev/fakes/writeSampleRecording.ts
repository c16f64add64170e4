import { FlightPipeline, NEUTRAL_PIPELINE_SETTINGS } from '../../src/estimation/FlightPipeline';
import { getAudioFileName } from '../../src/recording/format/fileNames';
import type { RecordedSettings } from '../../src/recording/format/metadataEvents';
import { SAMPLE_INTERVAL_MS } from '../../src/recording/format/sampleRow';
import { collectAudioCaptures } from '../../src/recording/library/audioCaptures';
import { measureRecording } from '../../src/recording/library/readRecording';
import { RecordingWriter } from '../../src/recording/recorder/RecordingWriter';
import type { Recording, StopReason } from '../../src/recording/recording';
import { DEFAULT_MOUNT, type FlightPlan } from '../simulator/flightPlan';
import { FlightSimulator } from '../simulator/FlightSimulator';
import { AUDIO_BYTES_PER_SECOND } from './FakeAudioRecorder';
import type { FakeFileStorage } from './FakeFileStorage';

/** The recording starts this long after the flight, when alignment has ended. */
const RECORDING_START_S = 11;

export const SAMPLE_SETTINGS: RecordedSettings = {
  units: 'ft_kt',
  headingRef: 'magnetic',
  headingSource: 'gps',
  altSource: 'gps',
  qnhHpa: 1013.25,
  windFromDeg: 0,
  windSpeed: 0,
  pitchZeroDeg: 0,
  rollOffsetDeg: 0,
  magHeadingOffsetDeg: 0,
  magVarDeg: 13,
};

export interface SampleRecording {
  readonly name: string;
  readonly startedAt: string;
  readonly flight: FlightPlan;
  readonly durationS: number;
  /** Default: `user`. */
  readonly stopReason?: StopReason;
  /** Default: true. */
  readonly hasAudio?: boolean;
}

/** Flies `sample.flight` through the real pipeline and writer, without timers. */
export function writeSampleRecording(files: FakeFileStorage, sample: SampleRecording): Recording {
  const { name, startedAt, flight, durationS, stopReason = 'user', hasAudio = true } = sample;
  const writer = new RecordingWriter(files, { id: `sample-${startedAt}`, name, startedAt });
  const { pipeline, simulator } = createSimulatedPipeline(flight);

  for (let t = -RECORDING_START_S * 1000; t <= durationS * 1000; t += SAMPLE_INTERVAL_MS) {
    const timeS = RECORDING_START_S + t / 1000;
    simulator.advanceTo(timeS);
    const state = pipeline.getFlightState(timeS);
    if (t >= 0) writer.addSample(t, state, SAMPLE_SETTINGS);
  }

  if (hasAudio) {
    const capturePath = 'ExpoAudio/recording-sample.aac';
    const fileName = getAudioFileName(startedAt, 1, capturePath);
    files.setFile(capturePath, new Uint8Array(durationS * AUDIO_BYTES_PER_SECOND));
    writer.addEvent({ type: 'audioStart', t: 0, fileName, capturePath });
    writer.addEvent({ type: 'audioEnd', t: durationS * 1000, fileName });
  }
  const recording = writer.finish(stopReason);
  collectAudioCaptures(files, recording);
  return measureRecording(files, recording) ?? recording;
}

export function createSimulatedPipeline(flight: FlightPlan) {
  const pipeline = new FlightPipeline();
  pipeline.setSettings({ ...NEUTRAL_PIPELINE_SETTINGS, headingReference: 'magnetic' });
  pipeline.setMagneticVariation(SAMPLE_SETTINGS.magVarDeg);
  pipeline.setScreenRotation((flight.mount ?? DEFAULT_MOUNT).screenRotationDeg);
  pipeline.restartAlignment();
  const simulator = new FlightSimulator(flight, {
    onGyroSample: (sample) => pipeline.addGyroSample(sample),
    onAccelerometerSample: (sample) => pipeline.addAccelerometerSample(sample),
    onBarometerSample: (sample) => pipeline.addBarometerSample(sample),
    onGpsSample: (sample) => pipeline.addGpsSample(sample),
  });
  return { pipeline, simulator };
}
