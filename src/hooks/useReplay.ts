import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { FlightLog } from '../recording/debrief/flightLog';
import { ReplayController, type ReplayState } from '../recording/debrief/ReplayController';
import { useRuntime } from './useRuntime';

/** Creates a replay of `log` that pauses when the screen or the app is left. */
export function useReplay(log: FlightLog): ReplayController {
  const { services, recordings } = useRuntime();
  const [replay] = useState(
    () =>
      new ReplayController(log, {
        audioPlayer: services.audioPlayer,
        getTimeMs: () => services.system.getMonotonicTimeMs(),
        isRecordingInProgress: () => recordings.recorder.stateStore.getState().status !== 'idle',
      }),
  );

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = services.system.subscribeToForeground(() => replay.pause());
      return () => {
        unsubscribe();
        replay.pause();
      };
    }, [replay, services]),
  );

  const isPlaying = useReplayState(replay, (state) => state.isPlaying);
  useEffect(() => {
    if (!isPlaying) return;
    let frameId = requestAnimationFrame(function advanceFrame() {
      frameId = requestAnimationFrame(advanceFrame);
      replay.advanceClock();
    });
    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, replay]);

  return replay;
}

/** Renders again when the selected value changes. Select only values that change rarely. */
export function useReplayState<Value>(
  replay: ReplayController,
  selectValue: (state: ReplayState) => Value,
): Value {
  return useStore(replay.store, useShallow(selectValue));
}

/** Follows the selected value in a shared value, without rendering. */
export function useReplayValue<Value>(
  replay: ReplayController,
  selectValue: (state: ReplayState) => Value,
): SharedValue<Value> {
  const sharedValue = useSharedValue(selectValue(replay.store.getState()));
  useEffect(() => {
    let currentValue = selectValue(replay.store.getState());
    sharedValue.set(currentValue);
    return replay.store.subscribe((state) => {
      const value = selectValue(state);
      if (value !== currentValue) sharedValue.set(value);
      currentValue = value;
    });
  }, [replay, selectValue, sharedValue]);
  return sharedValue;
}
