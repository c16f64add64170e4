import type { StoreApi } from 'zustand/vanilla';
import type { FlightState } from '../../estimation/flightState';
import type { DeviceServices } from '../../services/deviceServices';
import type { RecordingServices } from '../../services/recordingServices';
import type { Unsubscribe } from '../../utils/EventChannel';
import type { RecordedSettings } from '../format/metadataEvents';

export interface RecorderDependencies {
  readonly services: RecordingServices & Pick<DeviceServices, 'display' | 'location' | 'system'>;
  readonly flight: {
    readonly stateStore: StoreApi<FlightState>;
    subscribeToGLoad(
      listener: (sample: { timestampS: number; gLoad: number }) => void,
    ): Unsubscribe;
  };
  getRecordedSettings(state: FlightState): RecordedSettings;
  isAudioEnabled(): boolean;
  getDefaultName(): string;
}
