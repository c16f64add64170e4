import type { Unsubscribe } from '../utils/EventChannel';
import type { CoreRuntime } from './coreRuntime';

export function createAirportRuntime(_core: CoreRuntime) {
  return { start: (): Unsubscribe => () => {} };
}
