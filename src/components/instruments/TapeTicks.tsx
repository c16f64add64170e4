import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteContext';
import type { Rect } from './instrumentLayout';
import { buildRectStyle } from './instrumentStyles';
import { roundToStep, type Reading } from './readings';
import type { TapeGraduation } from './tapeScales';

const MINOR_TICK_FRACTION = 0.55;

export interface TapeTicksProps {
  value: Reading;
  graduation: TapeGraduation;
  pointsPerUnit: number;
  /** The visible area. Its extent across the tape is the length of a major tick. */
  window: Rect;
  /** Position of `value` along the tape, in the coordinates of `window`'s parent. */
  center: number;
  /** The side of `window` from which the ticks start. `top` makes the tape horizontal. */
  edge: 'left' | 'right' | 'top';
  strokeWidth: number;
}

/** A strip slightly longer than the window, which moves back by one label step as it passes. */
export function TapeTicks(props: TapeTicksProps) {
  const { value, graduation, pointsPerUnit, window, center, edge } = props;
  const { visibleRange, labelStep, tickStep, minimum = -Infinity } = graduation;
  const palette = usePalette();
  const isHorizontal = edge === 'top';
  const halfRange = (Math.ceil(visibleRange / 2 / labelStep) + 2) * labelStep;

  const movementStyle = useAnimatedStyle(() => {
    const currentValue = value.get() ?? 0;
    const middleValue = Math.max(roundToStep(currentValue, labelStep), minimum + halfRange);
    const offset = (middleValue - currentValue) * pointsPerUnit;
    return {
      opacity: value.get() === null ? 0 : 1,
      transform: [isHorizontal ? { translateX: offset } : { translateY: -offset }],
    };
  });

  const halfLength = halfRange * pointsPerUnit + props.strokeWidth;
  const strip = isHorizontal
    ? { ...window, left: center - window.left - halfLength, top: 0, width: 2 * halfLength }
    : { ...window, left: 0, top: center - window.top - halfLength, height: 2 * halfLength };
  const majorLength = isHorizontal ? window.height : window.width;
  const path = Array.from({ length: (2 * halfRange) / tickStep + 1 }, (_, index) => {
    const position = props.strokeWidth + index * tickStep * pointsPerUnit;
    const length = majorLength * ((index * tickStep) % labelStep === 0 ? 1 : MINOR_TICK_FRACTION);
    if (isHorizontal) return `M${position} 0v${length}`;
    return `M${edge === 'left' ? 0 : majorLength - length} ${position}h${length}`;
  }).join('');

  return (
    <View style={[buildRectStyle(window), styles.window]}>
      <Animated.View style={[buildRectStyle(strip), movementStyle]}>
        <Svg width={strip.width} height={strip.height}>
          <Path d={path} stroke={palette.textPrimary} strokeWidth={props.strokeWidth} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
});
