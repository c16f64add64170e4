import type { BatterySource, BatteryState } from '../../src/services/deviceServices';
import { EventChannel, type Unsubscribe } from '../../src/utils/EventChannel';

export class FakeBatterySource implements BatterySource {
  private readonly states = new EventChannel<BatteryState>();

  constructor(private state: BatteryState) {}

  setState(state: BatteryState): void {
    this.state = state;
    this.states.emit(state);
  }

  subscribe(listener: (state: BatteryState) => void): Unsubscribe {
    listener(this.state);
    return this.states.subscribe(listener);
  }
}
