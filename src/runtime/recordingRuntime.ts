import type { Unsubscribe } from '../utils/EventChannel';
import type { CoreRuntime } from './coreRuntime';

export function createRecordingRuntime(_core: CoreRuntime) {
  return { start: (): Unsubscribe => () => {} };
}
