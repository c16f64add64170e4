import { useEffect, useState } from 'react';
import type { FlightState } from '../estimation/flightState';
import { useRuntime } from './useRuntime';

/**
 * Folds every snapshot into a value that depends on the past, such as a status with hysteresis.
 * It renders only when `reduceState`, which must be stable, returns a different value.
 */
export function useFlightStateReducer<Value>(
  reduceState: (previousValue: Value, state: FlightState) => Value,
  initialValue: Value,
): Value {
  const { stateStore } = useRuntime().flightSession;
  const [firstValue] = useState(() => reduceState(initialValue, stateStore.getState()));
  const [value, setValue] = useState(firstValue);

  useEffect(() => {
    let latestValue = firstValue;
    return stateStore.subscribe((state) => {
      const nextValue = reduceState(latestValue, state);
      if (nextValue !== latestValue) setValue(nextValue);
      latestValue = nextValue;
    });
  }, [stateStore, reduceState, firstValue]);

  return value;
}
