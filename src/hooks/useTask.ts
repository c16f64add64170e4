import { useEffect, useRef, useState } from 'react';
import type { TaskOptions } from '../recording/debrief/task';

/** Limits a task to 25 renders. */
const PROGRESS_STEP = 0.04;

export type TaskState<Result> =
  | { readonly status: 'idle' }
  | { readonly status: 'running'; readonly progress: number }
  | { readonly status: 'done'; readonly result: Result }
  | { readonly status: 'failed'; readonly error: unknown };

/** Runs one chunked task at a time. Unmounting, or starting another task, cancels it. */
export function useTask<Result>() {
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function startTask(runTask: (options: TaskOptions) => Promise<Result>): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState = (nextState: TaskState<Result>) => {
      if (!signal.aborted) setState(nextState);
    };
    let shownProgress = 0;
    const onProgress = (progress: number) => {
      if (progress < 1 && progress - shownProgress < PROGRESS_STEP) return;
      shownProgress = progress;
      updateState({ status: 'running', progress });
    };
    updateState({ status: 'running', progress: 0 });
    runTask({ signal, onProgress }).then(
      (result) => updateState({ status: 'done', result }),
      (error: unknown) => updateState({ status: 'failed', error }),
    );
  }

  function resetTask(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startTask, resetTask };
}
