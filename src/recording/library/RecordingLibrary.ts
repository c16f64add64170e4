import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileStorage } from '../../services/recordingServices';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { getRecordingDirectory } from '../format/recordingDirectory';
import { appendMetadataEvents } from '../format/recordingMetadata';
import type { Recording, RecordingIndex, StopReason } from '../recording';
import { collectAudioCaptures } from './audioCaptures';
import { moveRecordingDirectory, removeRecordingFiles } from './editRecording';
import { measureRecording, readRecording } from './readRecording';
import { recoverRecording } from './recoverRecording';

const TIME_SLICE_MS = 10;

export interface LibraryDependencies {
  readonly files: FileStorage;
  readonly indexStore: StoreApi<RecordingIndex> & { load(): Promise<void> };
  createUuid(): string;
  /** The name of a recording that has lost both its metadata and its index entry. */
  readonly recoveredName: string;
}

export interface LibraryState {
  /** `failed` if the latest refresh could not read every directory. */
  readonly status: 'loading' | 'ready' | 'failed';
}

/** Keeps the index equal to the files, which are the only record that matters. */
export class RecordingLibrary {
  readonly stateStore = createStore<LibraryState>()(() => ({ status: 'loading' }));
  private readonly files: FileStorage;
  private readonly recordings = new Map<string, Recording>();
  /** The recordings that this process is still writing. */
  private readonly activeIds = new Set<string>();
  /** The stop reason that each unfinished recording gets when it is recovered. */
  private readonly pendingRecoveries = new Map<string, StopReason | null>();
  private hasUnpublishedChanges = false;
  private indexLoad: Promise<void> | null = null;
  private runningRefresh: Promise<void> | null = null;

  constructor(private readonly dependencies: LibraryDependencies) {
    this.files = dependencies.files;
  }

  /** Loads the index, applies the changes made in the Files app, and recovers after a kill. */
  refresh(): Promise<void> {
    this.runningRefresh ??= this.runRefresh().finally(() => (this.runningRefresh = null));
    return this.runningRefresh;
  }

  addActiveRecording(recording: Recording): void {
    this.activeIds.add(recording.id);
    this.setRecording(recording.id, recording);
    this.publishIndex();
  }

  /** Call this once the recording's audio file is closed. */
  finishRecording(recording: Recording): void {
    this.activeIds.delete(recording.id);
    this.storeWithAudio(recording);
    this.publishIndex();
  }

  /** Throws if a write fails. The recording is then intact, under its old or its new name. */
  renameRecording(recordingId: string, name: string): void {
    const recording = { ...this.getFinishedRecording(recordingId), name };
    try {
      appendMetadataEvents(this.files, recording, [{ type: 'rename', name }]);
      this.setRecording(recordingId, recording);
      this.storeWithAudio(moveRecordingDirectory(this.files, recording));
    } finally {
      this.publishIndex();
    }
  }

  /** Throws if a file cannot be removed. The recording then stays in the index. */
  deleteRecording(recordingId: string): void {
    removeRecordingFiles(this.files, this.getFinishedRecording(recordingId));
    this.setRecording(recordingId, null);
    this.publishIndex();
  }

  private getFinishedRecording(recordingId: string): Recording {
    const recording = this.recordings.get(recordingId);
    if (recording !== undefined && recording.state !== 'recording') return recording;
    throw new Error(`recordingId "${recordingId}" is not that of a finished recording`);
  }

  private async runRefresh(): Promise<void> {
    await (this.indexLoad ??= this.loadIndex());
    const isComplete = await this.scanDirectories().catch(() => false);
    this.publishIndex();
    this.stateStore.setState({ status: isComplete ? 'ready' : 'failed' });

    for (const [recordingId, stopReason] of this.pendingRecoveries) {
      this.pendingRecoveries.delete(recordingId);
      const recording = this.recordings.get(recordingId);
      if (recording === undefined) continue;
      this.storeWithAudio(await recoverRecording(this.files, recording, stopReason));
      this.publishIndex();
    }
  }

  private async loadIndex(): Promise<void> {
    const { indexStore } = this.dependencies;
    await indexStore.load();
    for (const recording of indexStore.getState().recordings) {
      if (!this.recordings.has(recording.id)) this.recordings.set(recording.id, recording);
    }
  }

  /** Returns false if a directory could not be read. The others are scanned all the same. */
  private async scanDirectories(): Promise<boolean> {
    const idsByPath = new Map<string, string | null>();
    for (const { name, isDirectory } of this.files.listDirectory('')) {
      if (isDirectory) idsByPath.set(name, null);
    }
    for (const recording of this.recordings.values()) {
      // Indexed directories go last, so a renamed one is found before its old entry is dropped.
      idsByPath.delete(getRecordingDirectory(recording));
      idsByPath.set(getRecordingDirectory(recording), recording.id);
    }

    let isComplete = true;
    let sliceStartMs = Date.now();
    for (const [directoryPath, recordingId] of idsByPath) {
      try {
        if (recordingId === null) this.scanUnindexedDirectory(directoryPath);
        else this.scanIndexedRecording(recordingId);
      } catch {
        isComplete = false;
      }
      if (Math.abs(Date.now() - sliceStartMs) < TIME_SLICE_MS) continue;
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    return isComplete;
  }

  private scanUnindexedDirectory(directoryPath: string): void {
    const recording = readRecording(this.files, directoryPath, (startedAt) => ({
      id: this.dependencies.createUuid(),
      name: this.dependencies.recoveredName,
      startedAt,
    }));
    if (recording === null || this.activeIds.has(recording.id)) return;
    const indexed = this.recordings.get(recording.id);
    const isDuplicate = indexed !== undefined && measureRecording(this.files, indexed) !== null;
    if (!isDuplicate) this.storeScannedRecording(recording, indexed);
  }

  private scanIndexedRecording(recordingId: string): void {
    const indexed = this.recordings.get(recordingId);
    if (indexed === undefined || this.activeIds.has(recordingId)) return;
    if (this.pendingRecoveries.has(recordingId)) return;
    const measured = measureRecording(this.files, indexed);
    if (indexed.endedAt !== null && measured?.sizeBytes === indexed.sizeBytes) return;

    const recording = readRecording(this.files, getRecordingDirectory(indexed), () => indexed);
    this.setRecording(recordingId, null);
    if (recording !== null) this.storeScannedRecording(recording, indexed);
  }

  private storeScannedRecording(recording: Recording, indexed: Recording | undefined): void {
    this.storeWithAudio(recording);
    if (recording.state !== 'recording') return;
    // The index knows why a recording stopped even if its metadata is lost or was never written.
    const isStopKnown = indexed !== undefined && indexed.state !== 'recording';
    this.pendingRecoveries.set(recording.id, isStopKnown ? indexed.stopReason : 'appTerminated');
  }

  /**
   * After a failure the stored size differs from that of the directory, which makes the next
   * refresh try again.
   */
  private storeWithAudio(recording: Recording): void {
    try {
      const uncollectedBytes = collectAudioCaptures(this.files, recording);
      const measured = measureRecording(this.files, recording);
      const sizeBytes = (measured?.sizeBytes ?? 0) + uncollectedBytes;
      this.setRecording(recording.id, measured && { ...measured, sizeBytes });
    } catch {
      this.setRecording(recording.id, { ...recording, sizeBytes: 0 });
    }
  }

  private setRecording(recordingId: string, recording: Recording | null): void {
    if (recording !== null) this.recordings.set(recordingId, recording);
    else if (!this.recordings.delete(recordingId)) return;
    this.hasUnpublishedChanges = true;
  }

  private publishIndex(): void {
    if (!this.hasUnpublishedChanges) return;
    this.hasUnpublishedChanges = false;
    const recordings = [...this.recordings.values()].sort((first, second) =>
      first.startedAt < second.startedAt ? 1 : -1,
    );
    this.dependencies.indexStore.setState({ recordings });
  }
}
