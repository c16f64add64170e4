import type {
  AccelerometerSample,
  BarometerSample,
  GyroSample,
  LocationFix,
  MagnetometerSample,
  ScreenRotationDeg,
} from '../estimation/samples';
import type { Unsubscribe } from '../utils/EventChannel';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface SensorListener {
  onGyroSample(sample: GyroSample): void;
  onAccelerometerSample(sample: AccelerometerSample): void;
  onMagnetometerSample(sample: MagnetometerSample): void;
  onBarometerSample(sample: BarometerSample): void;
}

/** Motion sensors. Timestamps increase within each stream; an absent sensor stays silent. */
export interface SensorSource {
  subscribe(listener: SensorListener): Unsubscribe;
  /** Shows any system prompt that `subscribe` would otherwise cause during alignment. */
  requestAccess(): Promise<void>;
}

/** Only `granted` delivers fixes. `servicesOff` is the system-wide location switch. */
export type LocationAccess = PermissionStatus | 'approximate' | 'servicesOff';

export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt if the system still allows it. */
  requestAccess(): Promise<LocationAccess>;
  /** Never prompts. Fixes start when access allows, and resume after an error. */
  subscribe(listener: (fix: LocationFix) => void): Unsubscribe;
}

export interface DisplayService {
  readonly isTablet: boolean;
  /** Reports the current rotation, then every change. */
  subscribeToRotation(listener: (screenRotationDeg: ScreenRotationDeg) => void): Unsubscribe;
  /** Phones: allows both landscape sides. Tablets are never locked. */
  allowBothLandscapeSides(): Promise<void>;
  /** Phones: locks the landscape side in use. Tablets are never locked. */
  lockCurrentLandscapeSide(): Promise<void>;
  /** Keeps the screen awake until the result is called. Each `tag` is held separately. */
  keepAwake(tag: string): Unsubscribe;
  /** Lowers the brightness until the result is called, while the app is active. */
  reduceBrightness(): Unsubscribe;
}

export interface BatteryState {
  /** From 0 to 1; null when unknown. */
  readonly level: number | null;
  readonly isCharging: boolean;
}

export interface BatterySource {
  /** Reports the current state, then every change. */
  subscribe(listener: (state: BatteryState) => void): Unsubscribe;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface HapticsService {
  playEffect(effect: HapticEffect): void;
}

export interface SystemService {
  readonly appVersion: string;
  /** Reports false when the app enters the background and true when it returns. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  openAppSettings(): void;
  /** Milliseconds on a clock that never steps. It may pause while the device sleeps. */
  getMonotonicTimeMs(): number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The capabilities that the instruments and settings need. */
export interface DeviceServices {
  readonly sensors: SensorSource;
  readonly location: LocationSource;
  readonly display: DisplayService;
  readonly battery: BatterySource;
  readonly haptics: HapticsService;
  readonly system: SystemService;
  readonly keyValueStorage: KeyValueStorage;
}
