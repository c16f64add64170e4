import { useEffect, useEffectEvent } from 'react';
import { loadDebrief, type Debrief } from '../recording/debrief/loadDebrief';
import type { Recording } from '../recording/recording';
import { useServices } from './useRuntime';
import { useTask, type TaskState } from './useTask';

/** Loads `recording` once, when the caller mounts, and again on `retry`. */
export function useDebrief(recording: Recording): { state: TaskState<Debrief>; retry: () => void } {
  const { documentFiles } = useServices();
  const { state, startTask } = useTask<Debrief>();
  const retry = () => startTask((options) => loadDebrief(documentFiles, recording, options));
  const load = useEffectEvent(retry);
  useEffect(() => load(), []);
  return { state, retry };
}
