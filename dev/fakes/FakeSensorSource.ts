import type { LocationFix } from '../../src/estimation/samples';
import type { SensorListener, SensorSource } from '../../src/services/deviceServices';
import { EventChannel, type Unsubscribe } from '../../src/utils/EventChannel';
import type { FlightPlan } from '../simulator/flightPlan';
import { FlightSimulator } from '../simulator/FlightSimulator';
import type { FakeSystemService } from './FakeSystemService';

const TIMER_INTERVAL_MS = 10;

/** Runs the simulator in real time, from the first subscription on. */
export class FakeSensorSource implements SensorSource {
  readonly simulator: FlightSimulator;
  readonly fixes = new EventChannel<LocationFix>();
  /** Emits after each batch of samples. */
  readonly ticks = new EventChannel<void>();
  private readonly listeners = new Set<SensorListener>();
  private startMs: number | null = null;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(
    plan: FlightPlan,
    private readonly system: FakeSystemService,
  ) {
    this.simulator = new FlightSimulator(plan, {
      onGyroSample: (sample) => this.notify((listener) => listener.onGyroSample(sample)),
      onAccelerometerSample: (sample) =>
        this.notify((listener) => listener.onAccelerometerSample(sample)),
      onMagnetometerSample: (sample) =>
        this.notify((listener) => listener.onMagnetometerSample(sample)),
      onBarometerSample: (sample) => this.notify((listener) => listener.onBarometerSample(sample)),
      onGpsSample: ({ timestampS: _arrivalS, ...fix }) => {
        if (system.isForeground) this.fixes.emit(fix);
      },
    });
  }

  subscribe(listener: SensorListener): Unsubscribe {
    if (this.listeners.size === 0) {
      // Samples from a period without listeners are lost, as on a device.
      this.advanceSimulator();
      this.timer = setInterval(() => this.advanceSimulator(), TIMER_INTERVAL_MS);
    }
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) clearInterval(this.timer);
    };
  }

  async requestAccess(): Promise<void> {}

  /** Delivers the samples up to the system's monotonic time. */
  advanceSimulator(): void {
    const nowMs = this.system.getMonotonicTimeMs();
    this.startMs ??= nowMs;
    this.simulator.advanceTo((nowMs - this.startMs) / 1000);
    this.ticks.emit();
  }

  private notify(deliverSample: (listener: SensorListener) => void): void {
    if (this.system.isForeground) this.listeners.forEach(deliverSample);
  }
}
