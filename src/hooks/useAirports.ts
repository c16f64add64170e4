import { useStore } from 'zustand';
import type { AirportState } from '../runtime/airportRuntime';
import { useRuntime } from './useRuntime';

export function useAirports<Value>(selectValue: (state: AirportState) => Value): Value {
  return useStore(useRuntime().airports.stateStore, selectValue);
}
