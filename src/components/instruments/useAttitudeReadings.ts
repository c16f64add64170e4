import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { hasAttitude, useReading, type ReadingsSource } from './readings';

const ANGLE_RESOLUTION_DEG = 0.02;

/** The attitude's angles, and the styles that swap the horizon for its failure mark. */
export function useAttitudeReadings(readings: ReadingsSource) {
  const isKnown = useDerivedValue(() => hasAttitude(readings.get()));
  return {
    rollDeg: useReading(readings, 'rollDeg', ANGLE_RESOLUTION_DEG),
    pitchDeg: useReading(readings, 'pitchDeg', ANGLE_RESOLUTION_DEG),
    horizonStyle: useAnimatedStyle(() => ({ opacity: isKnown.get() ? 1 : 0 })),
    failureStyle: useAnimatedStyle(() => ({ opacity: isKnown.get() ? 0 : 1 })),
  };
}
