import type { FileStorage } from '../../services/recordingServices';
import type { Recording } from '../recording';
import { FlightAnalyzer, type FlightAnalysis } from './FlightAnalyzer';
import { readFlightLog, type FlightLog } from './flightLog';
import type { PlotSeries, TimedValue } from './PeakDownsampler';
import { createStepOptions, finishChunk, type TaskOptions } from './task';

const READING_PROGRESS = 0.7;
const CHUNK_ROW_COUNT = 1000;

export interface Debrief extends FlightAnalysis {
  readonly log: FlightLog;
}

/** Reads and analyses a recording in chunks. A defective file rejects with a `DataFileError`. */
export async function loadDebrief(
  files: FileStorage,
  recording: Recording,
  options: TaskOptions = {},
): Promise<Debrief> {
  const log = await readFlightLog(
    files,
    recording,
    createStepOptions(options, 0, READING_PROGRESS),
  );
  const { samples } = log;
  const analyzer = new FlightAnalyzer(log);
  const analysisOptions = createStepOptions(options, READING_PROGRESS, 1);
  for (let rowIndex = 0; rowIndex < samples.rowCount; rowIndex++) {
    if (rowIndex % CHUNK_ROW_COUNT === 0) {
      await finishChunk(analysisOptions, rowIndex / samples.rowCount);
    }
    analyzer.addRow(samples.getRow(rowIndex));
  }
  return { log, ...analyzer.finishAnalysis() };
}

/** Returns the value of the largest magnitude, with its sign. */
export function findPeak({ minimum, maximum }: PlotSeries): TimedValue | null {
  if (minimum === null || maximum === null) return null;
  return -minimum.value > maximum.value ? minimum : maximum;
}
