import { useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '../../theme/PaletteContext';

const DIAMETER = 24;
const DIMMED_OPACITY = 0.25;
const HALF_PERIOD_MS = 600;

export interface RecordIndicatorProps {
  isBlinking: boolean;
}

/** The red circle. It blinks on the UI thread. */
export function RecordIndicator({ isBlinking }: RecordIndicatorProps) {
  const palette = usePalette();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isBlinking) return;
    // The blink reports a state and moves nothing, so it also runs with Reduce Motion.
    const reduceMotion = ReduceMotion.Never;
    const fade = withTiming(DIMMED_OPACITY, { duration: HALF_PERIOD_MS, reduceMotion });
    opacity.set(withRepeat(fade, -1, true, undefined, reduceMotion));
    return () => opacity.set(1);
  }, [isBlinking, opacity]);

  const circleStyle = {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    backgroundColor: palette.recordIndicator,
  };
  return <Animated.View testID="record-indicator" style={[circleStyle, animatedStyle]} />;
}
