import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePalette } from '../../theme/PaletteContext';
import { clampNumber } from '../../utils/numbers';
import { buildCenteredStyle } from './instrumentStyles';
import type { Reading } from './readings';

/** A shorter bar, in points, is sensor noise. */
const MINIMUM_LENGTH = 2;

export interface TrendBarProps {
  /** In points; up or right is positive. */
  length: Reading;
  maximumLength: number;
  thickness: number;
  originX: number;
  originY: number;
  isHorizontal?: boolean;
  testID: string;
}

/** A bar that grows to either side of its origin. */
export function TrendBar(props: TrendBarProps) {
  const { length, maximumLength, thickness, originX, originY, isHorizontal = false } = props;
  const palette = usePalette();
  const lengthStyle = useAnimatedStyle(() => {
    const barLength = clampNumber(length.get() ?? 0, -maximumLength, maximumLength);
    const fraction = Math.max(Math.abs(barLength), MINIMUM_LENGTH) / maximumLength;
    return {
      opacity: Math.abs(barLength) < MINIMUM_LENGTH ? 0 : 1,
      transform: isHorizontal
        ? [{ translateX: barLength / 2 }, { scaleX: fraction }]
        : [{ translateY: -barLength / 2 }, { scaleY: fraction }],
    };
  });
  const positionStyle = isHorizontal
    ? buildCenteredStyle(originX, originY, maximumLength, thickness)
    : buildCenteredStyle(originX, originY, thickness, maximumLength);
  return (
    <Animated.View
      testID={props.testID}
      style={[positionStyle, { backgroundColor: palette.textPrimary }, lengthStyle]}
    />
  );
}
