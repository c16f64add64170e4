import { useStore } from 'zustand';
import type { Recording } from '../recording/recording';
import type { RecorderState } from '../recording/recorder/Recorder';
import { useRuntime } from './useRuntime';

/** Every recording, newest first. */
export function useRecordings(): readonly Recording[] {
  return useStore(useRuntime().recordings.indexStore, (index) => index.recordings);
}

/** Returns null if the recording has been deleted. */
export function useRecording(recordingId: string): Recording | null {
  return useRecordings().find(({ id }) => id === recordingId) ?? null;
}

export function useRecorderState<Value>(selectValue: (state: RecorderState) => Value): Value {
  return useStore(useRuntime().recordings.recorder.stateStore, selectValue);
}
