import { getAudioFileName } from '../../src/recording/format/fileNames';
import { FORMAT_VERSION, type MetadataEvent } from '../../src/recording/format/metadataEvents';
import {
  applyEndEvent,
  chooseDirectoryPath,
  createUnfinishedRecording,
} from '../../src/recording/format/recordingDirectory';
import { appendMetadataEvents } from '../../src/recording/format/recordingMetadata';
import {
  formatSampleLine,
  HEADER_LINE,
  SAMPLE_INTERVAL_MS,
  type SampleRow,
} from '../../src/recording/format/sampleRow';
import type { Recording, StopReason } from '../../src/recording/recording';
import type { FileStorage } from '../../src/services/recordingServices';
import { DEGREES_PER_RADIAN, wrapDegrees360 } from '../../src/utils/angles';
import { SAMPLE_SETTINGS } from './writeSampleRecording';

/** The row's values without a GPS fix. */
export const NO_GPS_VALUES: Partial<SampleRow> = {
  lat: null,
  lon: null,
  gpsAltM: null,
  gsKt: null,
  trackDeg: null,
  headingDeg: null,
  iasEstKt: null,
};

export interface SyntheticRecording {
  readonly durationS: number;
  readonly name?: string;
  readonly startedAt?: string;
  readonly stopReason?: StopReason;
  /** Returns the values that replace those of the row at `t`, or null to leave the row out. */
  readonly changeRow?: (t: number) => Partial<SampleRow> | null;
  readonly events?: readonly MetadataEvent[];
  readonly audioSpansMs?: readonly (readonly [startMs: number, endMs: number])[];
}

/** Writes a recording from formulas. It is far quicker than a simulated flight, and exact. */
export function writeSyntheticRecording(
  files: FileStorage,
  definition: SyntheticRecording,
): Recording {
  const { name = 'Local flight', startedAt = '2027-01-09T17:42:00.000Z' } = definition;
  const { durationS, stopReason = 'user', changeRow = () => ({}) } = definition;
  const identity = { id: `synthetic-${startedAt}`, name, startedAt };
  const directoryPath = chooseDirectoryPath(files, identity);
  const recording = createUnfinishedRecording(directoryPath, identity);
  files.createDirectory(directoryPath);

  const lines = [HEADER_LINE];
  for (let t = 0; t <= durationS * 1000; t += SAMPLE_INTERVAL_MS) {
    const changes = changeRow(t);
    if (changes !== null) lines.push(formatSampleLine({ ...computeRow(t), ...changes }));
  }
  files.appendText(recording.dataFilePath, lines.join(''));

  const audioEvents = (definition.audioSpansMs ?? []).flatMap(([startMs, endMs], index) => {
    const capturePath = 'ExpoAudio/recording-synthetic.aac';
    const fileName = getAudioFileName(startedAt, index + 1, capturePath);
    files.appendText(`${directoryPath}/${fileName}`, `audio ${index + 1}`);
    return [
      { type: 'audioStart', t: startMs, fileName, capturePath },
      { type: 'audioEnd', t: endMs, fileName },
    ] as const;
  });
  const endEvent = {
    type: 'end',
    t: durationS * 1000,
    state: stopReason === 'appTerminated' ? 'interrupted' : 'complete',
    stopReason,
    peakG: null,
    trackOutline: '',
  } as const;
  appendMetadataEvents(files, recording, [
    { type: 'start', formatVersion: FORMAT_VERSION, ...identity },
    { type: 'settings', t: 0, settings: SAMPLE_SETTINGS },
    { type: 'attitude', t: 0, status: 'valid', reason: null },
    ...(definition.events ?? []),
    ...audioEvents,
    endEvent,
  ]);
  return applyEndEvent(recording, endEvent);
}

/** A right-hand orbit over Palo Alto of 10 minutes. GPS values change once a second. */
function computeRow(t: number): SampleRow {
  const timeS = t / 1000;
  const fixTimeS = Math.floor(timeS);
  const orbitRad = (2 * Math.PI * fixTimeS) / 600;
  const trackDeg = wrapDegrees360(orbitRad * DEGREES_PER_RADIAN);
  const speedKt = 100 + 10 * Math.sin(fixTimeS / 70);
  return {
    t,
    lat: 37.5 + 0.044 * Math.sin(orbitRad),
    lon: -122.17 - 0.0555 * Math.cos(orbitRad),
    gpsAltM: 1000 + 200 * Math.sin(fixTimeS / 100),
    baroAltM: 990 + 200 * Math.sin(timeS / 100),
    gsKt: speedKt,
    trackDeg,
    pitchDeg: 2 + 2 * Math.cos(timeS / 100),
    rollDeg: 3 + 18 * Math.sin(timeS / 11),
    headingDeg: wrapDegrees360(trackDeg - 13),
    vsFpm: 394 * Math.cos(timeS / 100),
    iasEstKt: speedKt + 4,
    slipG: 0.01 * Math.sin(timeS),
    gLoad: 1.03 + 0.06 * Math.sin(timeS / 5) * Math.sin(timeS * 1.3),
  };
}
