import type { AttitudeState } from '../../estimation/attitude/types';
import type { FlightState } from '../../estimation/flightState';
import type { FileStorage } from '../../services/recordingServices';
import {
  FORMAT_VERSION,
  type MetadataEvent,
  type RecordedSettings,
} from '../format/metadataEvents';
import {
  applyEndEvent,
  chooseDirectoryPath,
  createUnfinishedRecording,
  type RecordingIdentity,
} from '../format/recordingDirectory';
import { appendMetadataEvents } from '../format/recordingMetadata';
import { RecordingTotals } from '../format/RecordingTotals';
import { createSampleRow, formatSampleLine, HEADER_LINE } from '../format/sampleRow';
import type { Recording, StopReason } from '../recording';

/** Buffers one recording's rows and events. Only the constructor, `flush` and `finish` write. */
export class RecordingWriter {
  readonly recording: Recording;
  private readonly totals = new RecordingTotals();
  private pendingLines = '';
  private pendingEvents: MetadataEvent[] = [];
  private latestSettings: RecordedSettings | null = null;
  private latestAttitude: AttitudeState | null = null;
  private writtenPeakG: number | null = null;

  /** Creates the directory and both files, or throws. */
  constructor(
    private readonly files: FileStorage,
    identity: RecordingIdentity,
  ) {
    const directoryPath = chooseDirectoryPath(files, identity);
    this.recording = createUnfinishedRecording(directoryPath, identity);
    files.createDirectory(directoryPath);
    try {
      appendMetadataEvents(files, this.recording, [
        { type: 'start', formatVersion: FORMAT_VERSION, ...identity },
      ]);
      files.appendText(this.recording.dataFilePath, HEADER_LINE);
    } catch (error) {
      files.remove(directoryPath);
      throw error;
    }
  }

  addSample(t: number, state: FlightState, settings: RecordedSettings): void {
    const row = createSampleRow(t, state);
    this.pendingLines += formatSampleLine(row);
    this.totals.addRow(row);

    const { status, reason } = state.attitude;
    if (status !== this.latestAttitude?.status || reason !== this.latestAttitude.reason) {
      this.addEvent({ type: 'attitude', t, status, reason });
    }
    if (!areSettingsEqual(settings, this.latestSettings)) {
      this.addEvent({ type: 'settings', t, settings });
    }
    this.latestAttitude = state.attitude;
    this.latestSettings = settings;
  }

  /** Takes the full-rate G load, whose peak can fall between two rows. */
  addGLoad(gLoad: number): void {
    this.totals.addGLoad(gLoad);
  }

  addEvent(event: MetadataEvent): void {
    this.pendingEvents.push(event);
  }

  /** Returns false if a write failed. */
  flush(): boolean {
    try {
      this.writeRows();
      this.writeEvents();
      return true;
    } catch {
      return false;
    }
  }

  /** Returns the ended recording. Its `stopReason` is null if `stopReason` is, or a write fails. */
  finish(stopReason: StopReason | null): Recording {
    const endEvent = this.totals.createEndEvent(this.flush() ? stopReason : null);
    this.addEvent(endEvent);
    // A failure here loses no row, and the index keeps the same figures.
    this.flush();
    return applyEndEvent(this.recording, endEvent);
  }

  private writeRows(): void {
    const lines = this.pendingLines;
    if (lines === '') return;
    // Never retried: rows appended to a partly written row would merge with it.
    this.pendingLines = '';
    // The user can delete the file in the Files app during the recording.
    const { dataFilePath } = this.recording;
    const header = this.files.getFileSize(dataFilePath) === null ? HEADER_LINE : '';
    this.files.appendText(dataFilePath, header + lines);
  }

  private writeEvents(): void {
    const { peakG } = this.totals;
    if (peakG !== null && peakG !== this.writtenPeakG) this.addEvent({ type: 'peakG', peakG });
    this.writtenPeakG = peakG;

    const events = this.pendingEvents;
    if (events.length === 0) return;
    this.pendingEvents = [];
    appendMetadataEvents(this.files, this.recording, events);
  }
}

function areSettingsEqual(settings: RecordedSettings, other: RecordedSettings | null): boolean {
  const keys = Object.keys(settings) as (keyof RecordedSettings)[];
  return other !== null && keys.every((key) => settings[key] === other[key]);
}
