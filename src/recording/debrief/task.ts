import { interpolateLinearly } from '../../utils/numbers';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

/** Observes and cancels a computation that runs in chunks. */
export interface TaskOptions {
  /** Aborting it rejects the task before its next chunk. */
  readonly signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  readonly onProgress?: (progress: number) => void;
}

/** Reports `progress` and lets sensor events run. Rejects if the task has been cancelled. */
export async function finishChunk(options: TaskOptions, progress: number): Promise<void> {
  options.onProgress?.(progress);
  await yieldToEventLoop();
  // React Native's AbortSignal lacks `throwIfAborted`.
  if (options.signal?.aborted) throw new Error('The task was cancelled through its signal');
}

/** Returns options for a step that spans `startProgress` to `endProgress` of the whole task. */
export function createStepOptions(
  { signal, onProgress }: TaskOptions,
  startProgress: number,
  endProgress: number,
): TaskOptions {
  return {
    signal,
    onProgress: (progress) =>
      onProgress?.(interpolateLinearly(startProgress, endProgress, progress)),
  };
}
