import { createStore } from 'zustand/vanilla';
import { FlightPipeline } from '../estimation/FlightPipeline';
import type { FlightState, PipelineSettings } from '../estimation/flightState';
import type { VectorSample } from '../estimation/samples';
import type { DeviceServices } from '../services/deviceServices';
import { EventChannel, type Unsubscribe } from '../utils/EventChannel';
import { SensorClock } from './SensorClock';

/** Limits snapshots to about the display's frame rate. */
const MINIMUM_PUBLISH_INTERVAL_S = 0.015;
/** Snapshots continue at this interval when the gyro is silent. */
const IDLE_PUBLISH_INTERVAL_MS = 50;
/** Half of that interval, so that a timer that fires early still publishes. */
const MINIMUM_IDLE_DURATION_S = 0.025;

export interface GLoadSample {
  readonly timestampS: number;
  readonly gLoad: number;
}

/** Feeds the device's sensors into the pipeline and publishes its snapshots. */
export class FlightSession {
  private readonly pipeline = new FlightPipeline();
  private readonly gLoadChannel = new EventChannel<GLoadSample>();
  private subscriptions: Unsubscribe[] = [];
  private publishedAtS = 0;

  /** The latest snapshot, replaced 20 to 67 times a second. */
  readonly stateStore = createStore<FlightState>()(() => this.pipeline.getFlightState(0));
  /** Reports the low-passed G load after every accelerometer sample. */
  readonly subscribeToGLoad = this.gLoadChannel.subscribe;

  constructor(private readonly services: DeviceServices) {}

  /** Starts the sensors on the first call, and the 10 s alignment on every call. */
  startAlignment(): void {
    if (this.subscriptions.length === 0) this.subscribeToDevice();
    this.pipeline.restartAlignment();
    this.publishState(this.publishedAtS);
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.subscriptions = [];
  }

  setSettings(settings: PipelineSettings): void {
    this.pipeline.setSettings(settings);
  }

  setMagneticVariation(magneticVariationDeg: number | null): void {
    this.pipeline.setMagneticVariation(magneticVariationDeg);
  }

  rotateFlatNose(): void {
    this.pipeline.rotateFlatNose();
  }

  private subscribeToDevice(): void {
    const { display, location, system } = this.services;
    const clock = new SensorClock(() => system.getMonotonicTimeMs());
    const idleTimer = setInterval(() => {
      this.publishStateIfDue(clock.getTimeS(), MINIMUM_IDLE_DURATION_S);
    }, IDLE_PUBLISH_INTERVAL_MS);

    this.subscriptions = [
      () => clearInterval(idleTimer),
      display.subscribeToRotation((rotationDeg) => this.pipeline.setScreenRotation(rotationDeg)),
      system.subscribeToForeground(() => clock.resynchronize()),
      location.subscribe((fix) => {
        this.pipeline.addGpsSample({ ...fix, timestampS: clock.getTimeS() });
      }),
      this.subscribeToSensors(clock),
    ];
  }

  private subscribeToSensors(clock: SensorClock): Unsubscribe {
    const convertSample = ({ timestampS, x, y, z }: VectorSample): VectorSample => ({
      timestampS: clock.convertTimestamp(timestampS),
      x,
      y,
      z,
    });
    const convertMagnetometerTimestamp = clock.createAuxiliaryConverter();
    const convertBarometerTimestamp = clock.createAuxiliaryConverter();
    return this.services.sensors.subscribe({
      onGyroSample: (sample) => {
        this.pipeline.addGyroSample(convertSample(sample));
        this.publishStateIfDue(clock.getTimeS(), MINIMUM_PUBLISH_INTERVAL_S);
      },
      onAccelerometerSample: (rawSample) => {
        const sample = convertSample(rawSample);
        const gLoad = this.pipeline.addAccelerometerSample(sample);
        if (gLoad !== null) this.gLoadChannel.emit({ timestampS: sample.timestampS, gLoad });
      },
      onMagnetometerSample: ({ timestampS, x, y, z }) => {
        this.pipeline.addMagnetometerSample({
          timestampS: convertMagnetometerTimestamp(timestampS),
          x,
          y,
          z,
        });
      },
      onBarometerSample: ({ timestampS, pressureHpa }) => {
        this.pipeline.addBarometerSample({
          timestampS: convertBarometerTimestamp(timestampS),
          pressureHpa,
        });
      },
    });
  }

  private publishStateIfDue(nowS: number, intervalS: number): void {
    // The absolute value covers a backward step of the clock after the device has slept.
    if (Math.abs(nowS - this.publishedAtS) >= intervalS) this.publishState(nowS);
  }

  private publishState(nowS: number): void {
    this.publishedAtS = nowS;
    this.stateStore.setState(this.pipeline.getFlightState(nowS), true);
  }
}
