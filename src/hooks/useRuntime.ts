import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { FlightState } from '../estimation/flightState';
import type { AppRuntime } from '../runtime/appRuntime';
import type { AppServices } from '../services/appServices';
import type { Calibration } from '../stores/calibrationStore';
import type { Settings } from '../stores/settingsStore';
import type { ToastState } from '../stores/toastStore';
import { UNIT_SETS, type UnitSet } from '../utils/units';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime requires a RuntimeContext provider.');
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}

export function useSettings<Value>(selectValue: (settings: Settings) => Value): Value {
  return useStore(useRuntime().settingsStore, useShallow(selectValue));
}

export function useCalibration<Value>(selectValue: (calibration: Calibration) => Value): Value {
  return useStore(useRuntime().calibrationStore, useShallow(selectValue));
}

/**
 * Renders again when the selected value changes (compared shallowly). Select statuses and rounded
 * values only: a continuous value would render on every snapshot, and belongs in a shared value.
 */
export function useFlightState<Value>(selectValue: (state: FlightState) => Value): Value {
  return useStore(useRuntime().flightSession.stateStore, useShallow(selectValue));
}

export function useUnitSet(): UnitSet {
  return UNIT_SETS[useSettings((settings) => settings.units)];
}

export function useShowToast(): ToastState['showToast'] {
  return useRuntime().toastStore.getState().showToast;
}
