import type { DeviceServices } from './deviceServices';
import type { MapServices } from './mapServices';
import type { PlaybackServices } from './playbackServices';
import type { RecordingServices } from './recordingServices';

/** Every device capability. The entry point creates them and passes them to `App`. */
export type AppServices = DeviceServices & MapServices & RecordingServices & PlaybackServices;
