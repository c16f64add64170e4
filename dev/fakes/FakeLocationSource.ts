import type { LocationFix } from '../../src/estimation/samples';
import type { LocationAccess, LocationSource } from '../../src/services/deviceServices';
import type { EventChannel, Unsubscribe } from '../../src/utils/EventChannel';

export class FakeLocationSource implements LocationSource {
  /** The user's answer to the prompt that shows while `access` is `undetermined`. */
  promptResult: LocationAccess = 'granted';
  requestCount = 0;

  constructor(
    public access: LocationAccess,
    private readonly fixes: EventChannel<LocationFix>,
  ) {}

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  async requestAccess(): Promise<LocationAccess> {
    this.requestCount++;
    if (this.access === 'undetermined') this.access = this.promptResult;
    return this.access;
  }

  subscribe(listener: (fix: LocationFix) => void): Unsubscribe {
    return this.fixes.subscribe((fix) => {
      if (this.access === 'granted') listener(fix);
    });
  }
}
