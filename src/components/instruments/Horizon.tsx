import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteContext';
import { computeHorizonOffset, formatWorldRotation } from './horizonGeometry';
import { buildCenteredStyle } from './instrumentStyles';
import type { Reading } from './readings';

/** The hatch is drawn smaller by this factor and magnified, which keeps its bitmap small. */
const HATCH_MAGNIFICATION = 2;

export interface HorizonProps {
  rollDeg: Reading;
  pitchDeg: Reading;
  centerX: number;
  centerY: number;
  /** Distance from the centre to the farthest visible point. */
  radius: number;
  pointsPerPitchDeg: number;
  /** See `HorizonLimits`. */
  horizontalLimit: number;
  verticalLimit: number;
  scale: number;
  testID: string;
}

/** Sky, ground and the line between them. It fills its parent, which must clip it. */
export function Horizon(props: HorizonProps) {
  const { rollDeg, pitchDeg, centerX, centerY, radius, pointsPerPitchDeg, scale } = props;
  const { horizontalLimit, verticalLimit } = props;
  const palette = usePalette();
  // One mark colour serves both halves only where their fills are close in brightness.
  const areFillsSimilar = palette.markOnSky === palette.markOnGround;
  const lineWidth = (areFillsSimilar ? 3.5 : 2) * scale;
  const size = 2 * radius;

  const attitudeStyle = useAnimatedStyle(() => {
    const offset = computeHorizonOffset(
      (pitchDeg.get() ?? 0) * pointsPerPitchDeg,
      rollDeg.get() ?? 0,
      { horizontal: horizontalLimit, vertical: verticalLimit },
    );
    return { transform: [{ rotate: formatWorldRotation(rollDeg.get()) }, { translateY: offset }] };
  });

  const groundStyle = { top: radius, width: size, height: size };
  const lineCanvasHeight = lineWidth + 4;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.skyFill }]}>
      <Animated.View
        testID={props.testID}
        style={[buildCenteredStyle(centerX, centerY, size, size), attitudeStyle]}
      >
        <View
          testID={`${props.testID}-ground`}
          style={[styles.ground, groundStyle, { backgroundColor: palette.groundFill }]}
        >
          {areFillsSimilar && <GroundHatch size={size} spacing={22 * scale} />}
        </View>
        {/* iOS smooths no edge of a view inside a rotated parent, so the line is an image. */}
        <View style={buildCenteredStyle(radius, radius, size, lineCanvasHeight)}>
          <Svg width={size} height={lineCanvasHeight}>
            <Path
              d={`M0 ${lineCanvasHeight / 2}h${size}`}
              stroke={palette.markOnGround}
              strokeWidth={lineWidth}
            />
          </Svg>
        </View>
      </Animated.View>
    </View>
  );
}

interface GroundHatchProps {
  size: number;
  spacing: number;
}

function GroundHatch({ size, spacing }: GroundHatchProps) {
  const palette = usePalette();
  const drawnSize = size / HATCH_MAGNIFICATION;
  const path = Array.from(
    { length: Math.ceil((2 * size) / spacing) },
    (_, index) => `M${index * spacing} 0l${-size} ${size}`,
  ).join('');
  return (
    <View style={[buildCenteredStyle(size / 2, size / 2, drawnSize, drawnSize), styles.hatch]}>
      <Svg width={drawnSize} height={drawnSize} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} stroke={palette.markOnGround} strokeOpacity={0.17} strokeWidth={1.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', left: 0 },
  hatch: { transform: [{ scale: HATCH_MAGNIFICATION }] },
});
