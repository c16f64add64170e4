import type { FileStorage } from '../../src/services/recordingServices';
import { NO_GPS_VALUES, writeSyntheticRecording } from './writeSyntheticRecording';

/** Writes recordings that lack GPS, attitude, audio or a readable data file, and a long one. */
export function writeIncompleteRecordings(files: FileStorage): void {
  const getStartTime = (ageHours: number) => new Date(Date.now() - ageHours * 3600e3).toISOString();

  writeSyntheticRecording(files, {
    name: 'Loose mount',
    startedAt: getStartTime(1),
    durationS: 500,
    stopReason: 'appTerminated',
    changeRow: (t) => {
      if (t >= 100e3 && t < 150e3) return null;
      if (t >= 250e3 && t < 290e3) return { pitchDeg: null, rollDeg: null };
      return t >= 330e3 && t < 380e3 ? NO_GPS_VALUES : {};
    },
    events: [
      { type: 'attitude', t: 250e3, status: 'failed', reason: 'deviceMoved' },
      { type: 'attitude', t: 290e3, status: 'degraded', reason: 'converging' },
      { type: 'attitude', t: 370e3, status: 'valid', reason: null },
    ],
    audioSpansMs: [
      [0, 100e3],
      [151e3, 500e3],
    ],
  });

  writeSyntheticRecording(files, {
    name: 'No GPS reception',
    startedAt: getStartTime(2),
    durationS: 90,
    changeRow: () => NO_GPS_VALUES,
  });

  const edited = writeSyntheticRecording(files, {
    name: 'Edited in a spreadsheet',
    startedAt: getStartTime(3),
    durationS: 20,
  });
  files.appendText(edited.dataFilePath, '20100,37461100,,,,,,,,,,,,\n');

  writeSyntheticRecording(files, { name: 'Holding', startedAt: getStartTime(5), durationS: 3600 });
}
