import { magvar } from 'magvar';
import type { Unsubscribe } from '../utils/EventChannel';
import type { CoreRuntime } from './coreRuntime';

export function createAirportRuntime({ flightSession }: CoreRuntime) {
  return {
    start: (): Unsubscribe =>
      flightSession.stateStore.subscribe(({ gps: { position } }, previousState) => {
        if (!position || position.latitudeDeg === previousState.gps.position?.latitudeDeg) return;
        flightSession.setMagneticVariation(magvar(position.latitudeDeg, position.longitudeDeg));
      }),
  };
}
