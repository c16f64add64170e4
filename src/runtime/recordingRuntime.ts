import { createRecordingIndexStore } from '../stores/recordingIndexStore';
import type { Unsubscribe } from '../utils/EventChannel';
import type { CoreRuntime } from './coreRuntime';

export function createRecordingRuntime({ services }: CoreRuntime) {
  const indexStore = createRecordingIndexStore({
    storage: services.keyValueStorage,
    onWriteError: () => {},
  });
  return {
    indexStore,
    start(): Unsubscribe {
      void indexStore.load();
      return () => {};
    },
  };
}
