export type RecordingServices = object;
