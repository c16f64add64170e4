import * as Battery from 'expo-battery';
import type { BatterySource, BatteryState } from '../deviceServices';
import { warnOnRejection } from './warnOnRejection';

/** Android sends level events only at its low-battery thresholds. */
const POLL_INTERVAL_MS = 15_000;

export function createExpoBatterySource(): BatterySource {
  return {
    subscribe(listener) {
      let latestState: BatteryState | null = null;
      let isSubscribed = true;

      const reportChange = (state: BatteryState) => {
        const isUnchanged =
          state.level === latestState?.level && state.isCharging === latestState.isCharging;
        if (isUnchanged || !isSubscribed) return;
        latestState = state;
        listener(state);
      };
      const pollState = () => warnOnRejection('Battery query', readState().then(reportChange));

      void pollState();
      const timer = setInterval(pollState, POLL_INTERVAL_MS);
      const subscription = Battery.addBatteryStateListener(pollState);
      return () => {
        isSubscribed = false;
        clearInterval(timer);
        subscription.remove();
      };
    },
  };
}

async function readState(): Promise<BatteryState> {
  const { batteryLevel, batteryState } = await Battery.getPowerStateAsync();
  return {
    level: batteryLevel >= 0 ? batteryLevel : null,
    isCharging:
      batteryState === Battery.BatteryState.CHARGING || batteryState === Battery.BatteryState.FULL,
  };
}
