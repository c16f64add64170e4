import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useSettings } from '../../hooks/useRuntime';
import { usePalette } from '../../theme/PaletteContext';
import { RADIANS_PER_DEGREE } from '../../utils/angles';
import { formatWorldRotation } from './horizonGeometry';
import type { InstrumentLayout } from './instrumentLayout';
import { buildCenteredStyle } from './instrumentStyles';
import type { Reading, ReadingsSource } from './readings';
import { useAttitudeReadings } from './useAttitudeReadings';

const LONG_MARK_LENGTH = 13;
const SHORT_MARK_LENGTH = 7;
const MARKS = [
  { bankDeg: 10, length: SHORT_MARK_LENGTH },
  { bankDeg: 20, length: SHORT_MARK_LENGTH },
  { bankDeg: 30, length: LONG_MARK_LENGTH },
  { bankDeg: 45, length: SHORT_MARK_LENGTH },
  { bankDeg: 60, length: LONG_MARK_LENGTH },
];

export interface RollIndicatorProps {
  readings: ReadingsSource;
  layout: InstrumentLayout;
}

/** A sky pointer turns with the horizon under a fixed scale; a ground pointer is the reverse. */
export function RollIndicator({ readings, layout }: RollIndicatorProps) {
  const { rollDeg, horizonStyle } = useAttitudeReadings(readings);
  const palette = usePalette();
  const isSkyPointer = useSettings((settings) => settings.rollPointer === 'sky');
  const radius = layout.rollRadius / layout.scale;
  const scalePath = buildScalePath(radius);
  const indexPath = `M0 ${-radius - 1}l-8 -12h16z`;
  const pointerPath = `M0 ${3 - radius}l-11 18h22z`;
  // The outline has the sky's colour: it shows only where the marks lie on the ground.
  const outline = { stroke: palette.skyFill, strokeLinejoin: 'round' } as const;

  return (
    <Animated.View testID="roll-indicator" style={[StyleSheet.absoluteFill, horizonStyle]}>
      <RollLayer testID="roll-scale" rollDeg={rollDeg} isTurning={!isSkyPointer} layout={layout}>
        <Path d={scalePath} fill="none" strokeWidth={4.6} strokeLinecap="round" {...outline} />
        <Path d={indexPath} strokeWidth={3} {...outline} />
        <Path
          d={scalePath}
          fill="none"
          stroke={palette.markOnSky}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
        <Path d={indexPath} fill={palette.markOnSky} />
      </RollLayer>
      <RollLayer testID="roll-pointer" rollDeg={rollDeg} isTurning={isSkyPointer} layout={layout}>
        <Path
          d={pointerPath}
          fill={palette.textPrimary}
          stroke={palette.background}
          strokeWidth={2.2}
          strokeLinejoin="round"
        />
      </RollLayer>
    </Animated.View>
  );
}

interface RollLayerProps {
  rollDeg: Reading;
  layout: InstrumentLayout;
  isTurning: boolean;
  testID: string;
  /** SVG elements at `scale` 1, with the origin at the centre of rotation. */
  children: ReactNode;
}

function RollLayer({ rollDeg, layout, isTurning, testID, children }: RollLayerProps) {
  const { centerX, centerY, rollRadius, scale } = layout;
  const rollStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: formatWorldRotation(isTurning ? rollDeg.get() : 0) }],
  }));
  const extent = rollRadius / scale + LONG_MARK_LENGTH + 3;
  const size = 2 * extent * scale;
  // The artwork ends at 60°, so it needs only the top third of the view.
  return (
    <Animated.View
      testID={testID}
      style={[buildCenteredStyle(centerX, centerY, size, size), rollStyle]}
    >
      <Svg
        width={size}
        height={size / 3}
        viewBox={`${-extent} ${-extent} ${2 * extent} ${(2 * extent) / 3}`}
      >
        {children}
      </Svg>
    </Animated.View>
  );
}

function buildScalePath(radius: number): string {
  const formatPoint = (bankDeg: number, distance: number) => {
    const bankRad = bankDeg * RADIANS_PER_DEGREE;
    return `${distance * Math.sin(bankRad)} ${-distance * Math.cos(bankRad)}`;
  };
  const marks = MARKS.flatMap(({ bankDeg, length }) =>
    [-bankDeg, bankDeg].map(
      (deg) => `M${formatPoint(deg, radius)}L${formatPoint(deg, radius + length)}`,
    ),
  );
  const arc = `M${formatPoint(-60, radius)}A${radius} ${radius} 0 0 1 ${formatPoint(60, radius)}`;
  return arc + marks.join('');
}
